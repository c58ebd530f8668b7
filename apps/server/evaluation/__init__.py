"""Commands that measure the advisor and the models on labelled data."""
