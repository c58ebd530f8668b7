"""Queues order mail in the caller's transaction. A template's first line is the subject."""

from functools import partial
from pathlib import Path
from typing import Any

from babel.dates import format_datetime, get_timezone
from babel.numbers import format_decimal
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from cranny.database import db, get_utc_now
from cranny.legal.service import list_legal_pages
from cranny.localization import BABEL_LOCALES, format_price
from cranny.notifications.outbox import queue_mail
from cranny.orders.archive import calculate_deletion_date
from cranny.orders.models import ArchivedMail, ArchivedMailKind, Order, Withdrawal
from cranny.orders.presenter import present_order
from cranny.shop.presenter import get_country_name
from cranny.shop.shipping import SHIPPING_COUNTRIES

SHOP_TIME_ZONE = get_timezone("Europe/Berlin")
TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates" / "mail"),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def render_mail(template_name: str, order: Order, **values: Any) -> tuple[str, str]:
    """Returns the subject and the plain-text body."""
    locale = BABEL_LOCALES[order.locale]
    text = TEMPLATES.get_template(f"{order.locale}/{template_name}.txt").render(
        order=present_order(order, order.locale),
        format_price=partial(format_price, locale=order.locale),
        format_time=partial(format_datetime, format="long", tzinfo=SHOP_TIME_ZONE, locale=locale),
        format_number=partial(format_decimal, locale=locale),
        get_country_name=partial(get_country_name, locale=order.locale),
        **values,
    )
    subject, body = text.split("\n\n", maxsplit=1)
    return subject, body.strip()


def queue_order_mail(template_name: str, order: Order, **values: Any) -> None:
    if order.email:
        queue_mail(order.email, *render_mail(template_name, order, **values))


def queue_archived_mail(
    kind: ArchivedMailKind, order: Order, recipient: str, **values: Any
) -> None:
    subject, body = render_mail(kind, order, **values)
    queue_mail(recipient, subject, body)
    db.session.add(
        ArchivedMail(
            order_id=order.id,
            kind=kind,
            recipient=recipient,
            subject=subject,
            body=body,
            delete_on=calculate_deletion_date(get_utc_now().date()),
        )
    )


def queue_confirmation(order: Order) -> None:
    """Confirms the contract with the legal pages that apply, and records whether they inform."""
    if order.email is None or order.address is None:
        return
    pages = [
        page
        for page in list_legal_pages(order.locale).items
        if page.content and page.id != "privacy"
    ]
    order.has_withdrawal_instructions = any(page.id == "withdrawal" for page in pages)
    queue_archived_mail(
        "confirmation",
        order,
        order.email,
        legal_pages=pages,
        vat_percent=order.lines[0].vat_percent,
        country=SHIPPING_COUNTRIES.get(order.address.country),
    )


def queue_withdrawal_receipt(
    order: Order, withdrawal: Withdrawal, name: str, recipient: str
) -> None:
    queue_archived_mail("withdrawal", order, recipient, withdrawal=withdrawal, name=name)
