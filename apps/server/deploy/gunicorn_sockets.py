"""Socket.IO: `gunicorn --config deploy/gunicorn_sockets.py`."""

wsgi_app = "cranny.live.app:create_socket_app()"
bind = "127.0.0.1:8001"
workers = 1
worker_class = "gevent"
worker_connections = 10_000
# Sockets never finish by themselves, and the app reconnects and catches up.
graceful_timeout = 2
control_socket_disable = True
