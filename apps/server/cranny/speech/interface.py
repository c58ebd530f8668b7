from collections.abc import Collection
from typing import Protocol

from cranny.localization import Locale


class InvalidAudioError(ValueError):
    """The file is not a decodable recording in a supported container."""


class AudioTooLongError(ValueError):
    """The recording exceeds the maximum duration."""


class NoSpeechError(ValueError):
    """The recording is silent or contains no recognisable words."""


class TranscriberUnavailableError(RuntimeError):
    """A remote transcriber failed, timed out or returned a malformed response."""


class Transcriber(Protocol):
    @property
    def languages(self) -> Collection[Locale]:
        """The locales that `transcribe` accepts."""

    def transcribe_audio(self, audio: bytes, locale: Locale) -> str:
        """Return the words spoken in the file `audio`, or raise one of this module's errors."""
