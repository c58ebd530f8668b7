"""Formats values for lists and pages."""

from datetime import datetime

from markupsafe import Markup

from cranny.assets.service import get_asset_url
from cranny.localization import format_price
from cranny.services import get_settings


def format_time(time: datetime) -> str:
    return f"{time.astimezone(get_settings().back_office_time_zone):%Y-%m-%d %H:%M}"


def format_label(identifier: str) -> str:
    return identifier.replace("_", " ").replace("-", " ").capitalize()


def format_euros(cents: int | None) -> str:
    return "" if cents is None else format_price(cents, "en")


def format_boolean(value: bool) -> str:
    return "Yes" if value else "No"


def format_link(url: str, text: str) -> Markup:
    return Markup('<a href="{}">{}</a>').format(url, text)


def format_thumbnail(url: str) -> Markup:
    return Markup('<img class="thumbnail" src="{}" alt="" loading="lazy">').format(url)


def format_asset_thumbnail(asset_id: str) -> Markup:
    return format_thumbnail(f"{get_asset_url(asset_id)}?width=192")
