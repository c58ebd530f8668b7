"""The API and the back office: `gunicorn --config deploy/gunicorn_api.py`."""

wsgi_app = "cranny.production:create_api_app()"
bind = "127.0.0.1:8000"
# Each worker loads its own models. ONNX Runtime does not survive a fork, so nothing is preloaded.
workers = 2
worker_class = "gthread"
threads = 8
timeout = 60
# Longer than the proxy's idle timeout, so that the proxy never reuses a closing connection.
keepalive = 75
control_socket_disable = True
