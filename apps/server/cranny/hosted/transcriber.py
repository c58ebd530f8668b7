from collections.abc import Collection
from typing import get_args

import openai
from pydantic import BaseModel, ValidationError

from cranny.hosted.client import send_request
from cranny.hosted.settings import HostedSettings
from cranny.localization import Locale
from cranny.speech.audio import decode_recording
from cranny.speech.interface import NoSpeechError, TranscriberUnavailableError


class _Transcription(BaseModel):
    text: str


class OpenAICompatibleTranscriber:
    def __init__(self, settings: HostedSettings) -> None:
        self._settings = settings

    @property
    def languages(self) -> Collection[Locale]:
        return get_args(Locale)

    def transcribe_audio(self, audio: bytes, locale: Locale) -> str:
        # Decoding rejects silent, invalid and overlong audio before it leaves the server.
        file_type = decode_recording(audio).file_type
        uses_language_list = self._settings.transcription_language_field == "languages"
        try:
            response = send_request(
                self._settings,
                lambda client: client.audio.transcriptions.with_raw_response.create(
                    file=(f"dictation.{file_type.extension}", audio, file_type.content_type),
                    model=self._settings.transcription_model,
                    response_format="json",
                    languages=[locale] if uses_language_list else openai.omit,
                    language=openai.omit if uses_language_list else locale,
                ),
            )
            text = _Transcription.model_validate_json(response.content).text.strip()
        except (openai.OpenAIError, TimeoutError, ValidationError) as error:
            raise TranscriberUnavailableError(
                f"hosted transcription failed with {type(error).__name__}"
            ) from error
        if not text:
            raise NoSpeechError("audio contains no recognisable words")
        return text
