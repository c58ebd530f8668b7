"""Speech to text for dictated messages."""
