from apiflask import APIBlueprint, FileSchema
from flask import Response
from pydantic import Field

from cranny.assets.service import PICTURE_WIDTHS, render_asset
from cranny.http_caching import create_immutable_response
from cranny.rate_limits import limiter
from cranny.schemas import ApiModel

blueprint = APIBlueprint("assets", __name__)


class AssetQuery(ApiModel):
    width: int = Field(default=PICTURE_WIDTHS[-1], ge=1, description="The least width in pixels.")


@blueprint.get("/assets/<slug:asset_id>")
@blueprint.input(AssetQuery, location="query")
@blueprint.output(FileSchema(), content_type="*/*")
@limiter.exempt
def get_asset(asset_id: str, query_data: AssetQuery) -> Response:
    content, content_type = render_asset(asset_id, query_data.width)
    return create_immutable_response(content, content_type)
