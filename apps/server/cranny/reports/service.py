"""Builds the PDF report for a landlord or pest controller."""

from datetime import datetime, tzinfo
from pathlib import Path
from typing import Any
from uuid import UUID

from babel.dates import format_date
from babel.numbers import format_decimal, format_percent
from pydantic import RootModel

from cranny.accounts.models import User
from cranny.assets.service import render_picture
from cranny.content_files import CONTENT_DIRECTORY, read_content_file
from cranny.conversations.models import Message
from cranny.database import db, get_utc_now
from cranny.localization import BABEL_LOCALES, Locale, LocalizedText
from cranny.media.images import normalize_photo
from cranny.media.service import load_photo, parse_media_url
from cranny.pests.models import Pest
from cranny.plans.schemas import ResultOut
from cranny.plans.service import get_result
from cranny.reports.description import build_description, fetch_messages_until_result
from cranny.typesetting import render_pdf

TEMPLATE_PATH = Path(__file__).with_name("report.typ")
PLATE_WIDTH_PIXELS = 512
# Over 300 dpi in print. Typst keeps the decoded photos of recent reports in memory.
PHOTO_EDGE_PIXELS = 800
LABELS = read_content_file(
    CONTENT_DIRECTORY / "report_labels.yaml", RootModel[dict[str, LocalizedText]]
).root


def render_report(user: User, identification_id: UUID, time_zone: tzinfo) -> bytes:
    result = get_result(user, identification_id)
    photos = {
        f"photo-{index}.jpg": normalize_photo(load_photo(parse_media_url(url)), PHOTO_EDGE_PIXELS)
        for index, url in enumerate(result.image_urls)
    }
    plate = render_picture(
        db.session.get_one(Pest, result.pest_id).plate_asset_id, PLATE_WIDTH_PIXELS
    )
    data = build_report_data(result, fetch_messages_until_result(result), user.locale, time_zone)
    return render_pdf(
        TEMPLATE_PATH, data | {"photos": list(photos)}, photos | {"plate.webp": plate}
    )


def build_report_data(
    result: ResultOut, messages: list[Message], locale: Locale, time_zone: tzinfo
) -> dict[str, Any]:
    labels = {key: text.get(locale) for key, text in LABELS.items()}
    plan, follow_up = result.plan, result.plan.follow_up

    def format_day(time: datetime) -> str:
        return format_date(time.astimezone(time_zone), locale=BABEL_LOCALES[locale])

    def append_confidence(name: str, confidence: float) -> str:
        return f"{name} ({format_percent(confidence, locale=BABEL_LOCALES[locale])})"

    facts = {
        "first_reported": format_day(messages[0].created_at),
        "description": build_description(messages),
        "confidence": append_confidence(labels[result.confidence_band], result.confidence),
        "matched_traits": ", ".join(result.matched_traits),
        "alternatives": ", ".join(
            append_confidence(other.pest.name, other.confidence) for other in result.alternatives
        ),
    }
    return {
        "locale": locale,
        "labels": labels,
        "date": format_day(get_utc_now()),
        "name": result.pest.name,
        "scientific_name": result.pest.scientific_name,
        "summary": result.pest.summary,
        "facts": [(labels[key], value) for key, value in facts.items() if value],
        "legal_title": plan.legal_title,
        "legal_notice": plan.legal_notice,
        "verdict": follow_up.verdict_title if follow_up else None,
        "periods": [
            {
                "date": format_day(period.end),
                "count": period.count,
                "rate": period.count_per_day,
                "formatted_rate": format_decimal(
                    period.count_per_day, "0.0", BABEL_LOCALES[locale]
                ),
            }
            for period in (follow_up.periods if follow_up else [])
        ],
        "steps": [
            {
                "title": step.title,
                "detail": step.detail,
                "is_done": step.is_done,
                "status": labels["done"].format(date=format_day(step.changed_at))
                if step.is_done and step.changed_at
                else labels["not_done"],
            }
            for step in plan.steps
        ],
        "professional_help": plan.professional_help,
    }
