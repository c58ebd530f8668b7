from apiflask import APIBlueprint

from cranny.accounts.authentication import auth, get_current_user
from cranny.rate_limits import limiter, scale_limit
from cranny.schemas import ApiModel, FileIn
from cranny.speech import service

blueprint = APIBlueprint("speech", __name__)


class TranscriptOut(ApiModel):
    text: str


@blueprint.post("/transcribe")
@limiter.limit(scale_limit(20, "minute"))
@blueprint.auth_required(auth)
@blueprint.input(FileIn, location="files")
@blueprint.output(TranscriptOut)
def transcribe_recording(files_data: FileIn) -> TranscriptOut:
    """Transcribes up to 60 s of speech in the user's language. The audio is not stored."""
    audio = files_data.file.read()
    return TranscriptOut(text=service.transcribe_recording(get_current_user(), audio))
