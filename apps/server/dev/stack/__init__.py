"""Starts the production processes on loopback, for tests and benchmarks."""
