"""Evaluation and calibration of the text advisor."""
