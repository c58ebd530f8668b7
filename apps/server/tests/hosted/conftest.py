"""A loopback mock of an OpenAI-compatible API."""

import threading

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from cranny.hosted.settings import HostedSettings


class MockApi:
    def __init__(self):
        self.requests = []
        self.response = Response(status=500)
        self.closed = threading.Event()
        self.server = make_server("127.0.0.1", 0, self._handle_request, threaded=True)

    def create_settings(self, **overrides):
        return HostedSettings(
            base_url=f"http://127.0.0.1:{self.server.port}/v1",
            api_key="test-key",
            advisor_model="test-advisor",
            transcription_model="test-transcriber",
            **overrides,
        )

    def respond_with(self, body, status=200):
        self.response = Response(body, status=status, content_type="application/json")

    def respond_with_endless_whitespace(self):
        def generate_whitespace():
            while not self.closed.wait(0.02):
                yield b" "

        self.respond_with(generate_whitespace())

    def _handle_request(self, environment, start_response):
        request = Request(environment)
        request.get_data()
        self.requests.append(request)
        return self.response(environment, start_response)


@pytest.fixture
def mock_api():
    api = MockApi()
    threading.Thread(target=api.server.serve_forever, args=(0.01,), daemon=True).start()
    yield api
    api.closed.set()
    api.server.shutdown()
    api.server.server_close()
