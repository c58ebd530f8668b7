"""Builds the hosted models that the settings switch on.

The imports are local so that a process without hosted models does not hold the SDK in memory.
"""

from cranny.hosted.interface import HostedAdvisor
from cranny.hosted.settings import HostedSettings
from cranny.speech.interface import Transcriber


def create_hosted_advisor(settings: HostedSettings) -> HostedAdvisor | None:
    if not settings.advisor_model:
        return None
    from cranny.hosted.advisor import OpenAICompatibleAdvisor

    return OpenAICompatibleAdvisor(settings)


def create_hosted_transcriber(settings: HostedSettings) -> Transcriber | None:
    if not settings.transcription_model:
        return None
    from cranny.hosted.transcriber import OpenAICompatibleTranscriber

    return OpenAICompatibleTranscriber(settings)
