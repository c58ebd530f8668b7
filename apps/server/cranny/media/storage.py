"""Where users' photos are kept."""

from pathlib import Path
from typing import Protocol


class MediaStorage(Protocol):
    """Every method raises OSError when the store fails."""

    def save_file(self, key: str, content: bytes) -> None: ...

    def load_file(self, key: str) -> bytes:
        """Raises FileNotFoundError for a missing file."""

    def delete_file(self, key: str) -> None:
        """Deletes the file. A missing file is not an error."""


class DirectoryStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)

    def save_file(self, key: str, content: bytes) -> None:
        (self._directory / key).write_bytes(content)

    def load_file(self, key: str) -> bytes:
        return (self._directory / key).read_bytes()

    def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)
