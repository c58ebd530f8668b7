from apiflask import APIBlueprint
from sqlalchemy import select
from sqlalchemy.exc import ProgrammingError

from cranny.accounts.authentication import auth
from cranny.database import db
from cranny.errors import ApiError, ErrorCode
from cranny.localization import Locale
from cranny.pests.catalogue import get_catalogue
from cranny.rate_limits import limiter
from cranny.schemas import ApiModel
from cranny.services import get_services

blueprint = APIBlueprint("system", __name__)


class HealthOut(ApiModel):
    status: str


class CapabilitiesOut(ApiModel):
    has_hosted_model: bool
    transcription_languages: list[Locale]
    hosted_transcription_languages: list[Locale]


@blueprint.get("/health")
@blueprint.output(HealthOut)
@limiter.exempt
def get_health() -> HealthOut:
    db.session.execute(select(1))
    return HealthOut(status="ok")


@blueprint.get("/ready")
@blueprint.output(HealthOut)
@limiter.exempt
def get_readiness() -> HealthOut:
    """Fails until the content is loaded. Without Redis the API works, and is `degraded`."""
    try:
        has_content = bool(get_catalogue().sheets)
    except ProgrammingError:
        has_content = False
    if not has_content:
        message = "The database has no content. Run `flask db upgrade` and `flask content load`."
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, message)
    return HealthOut(status="ok" if limiter.storage.check() else "degraded")


@blueprint.get("/capabilities")
@blueprint.auth_required(auth)
@blueprint.output(CapabilitiesOut)
def get_capabilities() -> CapabilitiesOut:
    services = get_services()
    hosted_transcriber = services.hosted_transcriber
    hosted_languages = sorted(hosted_transcriber.languages) if hosted_transcriber else []
    return CapabilitiesOut(
        has_hosted_model=bool(services.hosted_advisor or hosted_transcriber),
        transcription_languages=sorted(services.transcriber.languages),
        hosted_transcription_languages=hosted_languages,
    )
