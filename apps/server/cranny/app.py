"""The application factory."""

from apiflask import APIFlask
from flask import Response
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix
from werkzeug.routing import BaseConverter

from cranny import commands
from cranny.accounts import deletion_page
from cranny.accounts import routes as account_routes
from cranny.addresses import routes as address_routes
from cranny.admin.setup import register_back_office
from cranny.appointments import routes as appointment_routes
from cranny.assets import routes as asset_routes
from cranny.conversations import routes as conversation_routes
from cranny.database import db, init_database
from cranny.guides import routes as guide_routes
from cranny.legal import routes as legal_routes
from cranny.media import routes as media_routes
from cranny.notifications import routes as notification_routes
from cranny.orders import payment_routes
from cranny.orders import routes as order_routes
from cranny.pests import routes as pest_routes
from cranny.plans import routes as plan_routes
from cranny.rate_limits import limiter
from cranny.reports import routes as report_routes
from cranny.request_size import limit_request_size
from cranny.services import Services
from cranny.settings import SERVER_DIRECTORY, Settings
from cranny.shop import routes as shop_routes
from cranny.speech import routes as speech_routes
from cranny.system import routes as system_routes
from cranny.system.error_handlers import register_error_handlers
from cranny.system.openapi import complete_document
from cranny.vision import commands as model_commands

BLUEPRINTS = [
    system_routes.blueprint,
    account_routes.blueprint,
    deletion_page.blueprint,
    address_routes.blueprint,
    appointment_routes.blueprint,
    asset_routes.blueprint,
    pest_routes.blueprint,
    guide_routes.blueprint,
    media_routes.blueprint,
    speech_routes.blueprint,
    conversation_routes.blueprint,
    plan_routes.blueprint,
    report_routes.blueprint,
    notification_routes.blueprint,
    shop_routes.blueprint,
    order_routes.blueprint,
    payment_routes.blueprint,
    legal_routes.blueprint,
    commands.blueprint,
    model_commands.blueprint,
]


class SlugConverter(BaseConverter):
    regex = r"[a-z0-9-]+"


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask("cranny", title="Cranny API", version="1.0.0", docs_path=None)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        # After a timeout, each process counts in its own memory until Redis answers again.
        RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
    )
    app.extensions["settings"] = settings
    app.extensions["services"] = services
    app.url_map.converters["slug"] = SlugConverter
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    app.before_request(limit_request_size)
    app.after_request(add_default_headers)
    init_database(app, settings.database_url)
    limiter.init_app(app)
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
    register_error_handlers(app)
    app.spec_processor(complete_document)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    register_back_office(app, settings)
    return app


def add_default_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
