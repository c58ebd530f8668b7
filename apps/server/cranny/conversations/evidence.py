"""Runs the photo classifier and the hosted model on a message."""

from uuid import UUID

from cranny.accounts.models import User
from cranny.advisor.types import Turn
from cranny.hosted.interface import HostedAdvisor
from cranny.media.service import load_photo
from cranny.pests.catalogue import Catalogue
from cranny.services import get_services


def get_hosted_advisor(user: User) -> HostedAdvisor | None:
    return get_services().hosted_advisor if user.has_hosted_consent else None


def collect_evidence(user: User, text: str, media_ids: list[UUID], catalogue: Catalogue) -> Turn:
    """Raises HostedRefusalError when the hosted model refuses the message."""
    photos = [load_photo(media_id) for media_id in media_ids]
    photo_evidence = get_services().photo_classifier.classify_photos(photos) if photos else None
    hosted_likelihoods = None
    if hosted_advisor := get_hosted_advisor(user):
        pest_names = {
            sheet.id: f"{sheet.name.en} ({sheet.scientific_name})"
            for sheet in catalogue.sheets.values()
        }
        hosted_likelihoods = hosted_advisor.assess_evidence(text, photos, pest_names)
    return Turn(text, photo_evidence, hosted_likelihoods)
