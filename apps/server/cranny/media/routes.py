from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from cranny.accounts.authentication import auth, get_current_user
from cranny.media import service
from cranny.rate_limits import limiter, scale_limit
from cranny.schemas import ApiModel, FileIn

blueprint = APIBlueprint("media", __name__)


class MediaOut(ApiModel):
    url: str


@blueprint.post("/media")
@limiter.limit(scale_limit(30, "minute"))
@blueprint.auth_required(auth)
@blueprint.input(FileIn, location="files")
@blueprint.output(MediaOut)
def upload_photo(files_data: FileIn) -> MediaOut:
    return MediaOut(url=service.upload_photo(get_current_user(), files_data.file.read()))


@blueprint.get("/media/<uuid:media_id>")
@blueprint.auth_required(auth)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(media_id: UUID) -> Response:
    return Response(service.load_own_photo(get_current_user(), media_id), mimetype="image/jpeg")
