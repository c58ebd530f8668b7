import io

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file
from pydantic import Field

from cranny.assets.service import PICTURE_WIDTHS, render_asset
from cranny.rate_limits import limiter
from cranny.schemas import ApiModel

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60

blueprint = APIBlueprint("assets", __name__)


class AssetQuery(ApiModel):
    width: int = Field(default=PICTURE_WIDTHS[-1], ge=1, description="The least width in pixels.")


@blueprint.get("/assets/<slug:asset_id>")
@blueprint.input(AssetQuery, location="query")
@blueprint.output(FileSchema(), content_type="*/*")
@limiter.exempt
def get_asset(asset_id: str, query_data: AssetQuery) -> Response:
    content, content_type = render_asset(asset_id, query_data.width)
    response = send_file(io.BytesIO(content), content_type, max_age=ONE_YEAR_SECONDS)
    response.cache_control.immutable = True
    return response
