"""Mounts the back office at /admin."""

from datetime import timedelta

from flask import Flask, Response, abort, request
from flask_admin import Admin
from flask_admin.theme import Bootstrap4Theme
from flask_wtf.csrf import generate_csrf

from cranny.admin import commands, formatting
from cranny.admin.error_pages import render_error_page
from cranny.admin.models import AuditEntry, Editor
from cranny.admin.views import sign_in
from cranny.admin.views.appointments import AppointmentView
from cranny.admin.views.base import RecordListView
from cranny.admin.views.feedback import CorrectionView, UnansweredQuestionView
from cranny.admin.views.guides import GuideView
from cranny.admin.views.legal_pages import LegalPageView
from cranny.admin.views.orders import OrderView, RefundView, ShippingQueueView, WithdrawalView
from cranny.admin.views.overview import OverviewView
from cranny.admin.views.pests import PestView
from cranny.admin.views.products import ProductView
from cranny.admin.views.team import AuditLogView, EditorView
from cranny.admin.views.variants import VariantView
from cranny.appointments.models import Appointment
from cranny.conversations.models import Message
from cranny.database import Base, db
from cranny.guides.models import Article
from cranny.orders.models import Order, Refund, Withdrawal
from cranny.pests.models import Pest
from cranny.plans.models import Correction
from cranny.settings import Settings
from cranny.shop.models import Product, Variant

URL_PREFIX = "/admin"
MAX_PAGE_INDEX = 1_000_000

# Menu, name, path, view and model.
LISTS: list[tuple[str, str, str, type[RecordListView], type[Base]]] = [
    ("Orders", "To ship", "orders_to_ship", ShippingQueueView, Order),
    ("Orders", "All orders", "orders", OrderView, Order),
    ("Orders", "Withdrawals", "withdrawals", WithdrawalView, Withdrawal),
    ("Orders", "Refunds", "refunds", RefundView, Refund),
    ("Shop", "Products", "products", ProductView, Product),
    ("Shop", "Prices and stock", "variants", VariantView, Variant),
    ("Content", "Pests", "pests", PestView, Pest),
    ("Content", "Guides", "guides", GuideView, Article),
    ("Customers", "Appointments", "appointments", AppointmentView, Appointment),
    ("Customers", "Corrections", "corrections", CorrectionView, Correction),
    ("Customers", "Unanswered questions", "questions", UnansweredQuestionView, Message),
    ("Team", "Editors", "editors", EditorView, Editor),
    ("Team", "Audit log", "audit_log", AuditLogView, AuditEntry),
]


def register_back_office(app: Flask, settings: Settings) -> None:
    app.config.update(
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.secure_cookies,
        PERMANENT_SESSION_LIFETIME=timedelta(hours=12),
        # A CSRF token lasts as long as its session, so that a long edit can still be saved.
        WTF_CSRF_TIME_LIMIT=None,
    )
    app.jinja_env.globals["generate_csrf"] = generate_csrf
    app.jinja_env.filters.update(
        euros=formatting.format_euros,
        label=formatting.format_label,
        local_time=formatting.format_time,
        thumbnail=formatting.format_asset_thumbnail,
    )
    app.before_request(reject_invalid_parameters)
    app.after_request(replace_json_error)
    app.after_request(forbid_framing)
    app.register_blueprint(sign_in.blueprint)
    app.register_blueprint(commands.blueprint)
    admin = Admin(
        app,
        name="Cranny",
        index_view=OverviewView(name="Overview", url=URL_PREFIX),
        theme=Bootstrap4Theme(base_template="back_office/base.html"),
    )
    for menu, name, path, view_class, model in LISTS:
        admin.add_view(view_class(model, db, name, menu, endpoint=f"office_{path}", url=path))
    admin.add_view(
        LegalPageView("Legal pages", "Content", endpoint="office_legal_pages", url="legal_pages")
    )


def reject_invalid_parameters() -> None:
    """Rejects values that Flask-Admin and WTForms would pass on, and PostgreSQL refuse."""
    if not request.path.startswith(URL_PREFIX):
        return
    if "\x00" in "".join(request.values.values()):
        abort(400, "The request contains a NUL character.")
    if not 0 <= request.args.get("page", 0, type=int) <= MAX_PAGE_INDEX:
        abort(404)


def replace_json_error(response: Response) -> Response:
    if response.status_code >= 400 and response.is_json and request.path.startswith(URL_PREFIX):
        render_error_page(response)
    return response


def forbid_framing(response: Response) -> Response:
    response.headers["X-Frame-Options"] = "DENY"
    return response
