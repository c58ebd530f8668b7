"""Commands that fit the committed models."""
