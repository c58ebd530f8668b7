"""Photo classification on the CPU."""
