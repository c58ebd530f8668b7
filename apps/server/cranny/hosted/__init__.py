"""Optional models behind an OpenAI-compatible API."""
