import io
from datetime import timedelta, timezone
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file
from pydantic import Field

from cranny.accounts.authentication import auth, get_current_user
from cranny.rate_limits import limiter, scale_limit
from cranny.reports.service import render_report
from cranny.schemas import ApiModel

blueprint = APIBlueprint("reports", __name__)


class ReportQuery(ApiModel):
    utc_offset_minutes: int = Field(default=0, ge=-840, le=840, description="60 for UTC+1.")


@blueprint.get("/identifications/<uuid:identification_id>/report")
@limiter.limit(scale_limit(10, "minute"))
@blueprint.auth_required(auth)
@blueprint.input(ReportQuery, location="query")
@blueprint.output(FileSchema(), content_type="application/pdf")
def get_report(identification_id: UUID, query_data: ReportQuery) -> Response:
    time_zone = timezone(timedelta(minutes=query_data.utc_offset_minutes))
    report = render_report(get_current_user(), identification_id, time_zone)
    response = send_file(io.BytesIO(report), download_name="cranny-report.pdf")
    response.cache_control.no_store = True
    return response
