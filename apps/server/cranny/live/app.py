"""The production Socket.IO process. It relays events from Redis and serves nothing else."""

from flask import Flask

from cranny.database import init_database
from cranny.live.sockets import RedisTokenCheckingManager, attach_socket_server
from cranny.production_settings import ProductionSettings, read_settings
from cranny.system.logs import configure_logging

# Keep-alive probes reveal a Redis connection that died silently, which an idle subscriber misses.
REDIS_OPTIONS = {"socket_connect_timeout": 5, "socket_timeout": None, "socket_keepalive": True}


def create_socket_app() -> Flask:
    settings = read_settings(ProductionSettings)
    configure_logging(settings.log_level)
    app = Flask(__name__)
    app.extensions["settings"] = settings
    init_database(app, settings.database_url)
    manager = RedisTokenCheckingManager(settings.redis_url, redis_options=REDIS_OPTIONS)
    attach_socket_server(app, manager, async_mode="gevent")
    app.add_url_rule("/health", "health", lambda: {"status": "ok"})
    return app
