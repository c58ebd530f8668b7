"""Chooses a transcriber for a user and maps its errors to the API's."""

import structlog

from cranny.accounts.models import User
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.services import get_services
from cranny.speech.interface import (
    AudioTooLongError,
    InvalidAudioError,
    NoSpeechError,
    Transcriber,
    TranscriberUnavailableError,
)

logger = structlog.get_logger()


def transcribe_recording(user: User, audio: bytes) -> str:
    transcribers = _select_transcribers(user)
    if not transcribers:
        raise ApiError(
            422,
            ErrorCode.UNSUPPORTED_LANGUAGE,
            f"No speech model that this user may use covers the locale {user.locale!r}.",
        )
    # Models take up to seconds, during which the request holds no lock and no connection.
    db.session.commit()
    for transcriber in transcribers:
        try:
            return transcriber.transcribe_audio(audio, user.locale)
        except InvalidAudioError as error:
            raise ApiError(422, ErrorCode.INVALID_AUDIO, f"The {error}.") from error
        except AudioTooLongError as error:
            raise ApiError(422, ErrorCode.AUDIO_TOO_LONG, f"The {error}.") from error
        except NoSpeechError as error:
            raise ApiError(422, ErrorCode.NO_SPEECH, f"The {error}.") from error
        except TranscriberUnavailableError as error:
            logger.warning("transcriber_unavailable", reason=str(error))
    raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The hosted speech model is unavailable.")


def _select_transcribers(user: User) -> list[Transcriber]:
    """Return the transcribers for the user's locale, in order of preference."""
    services = get_services()
    hosted_transcriber = services.hosted_transcriber if user.has_hosted_consent else None
    return [
        transcriber
        for transcriber in (hosted_transcriber, services.transcriber)
        if transcriber and user.locale in transcriber.languages
    ]
