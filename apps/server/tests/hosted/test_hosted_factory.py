from cranny.hosted.factory import create_hosted_advisor, create_hosted_transcriber
from cranny.hosted.settings import HostedSettings


def test_only_the_named_model_is_created():
    settings = HostedSettings(api_key="key", advisor_model="", transcription_model="speech-model")

    assert create_hosted_advisor(settings) is None
    assert set(create_hosted_transcriber(settings).languages) == {"en", "de"}
