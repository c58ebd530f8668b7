from apiflask import APIBlueprint
from sqlalchemy import select

from cranny.accounts.authentication import auth
from cranny.database import db
from cranny.localization import Locale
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
