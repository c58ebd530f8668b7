"""The production entry with its own Redis, an SMTP server and a mock of Expo."""

import os
import secrets
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from typing import Self

import requests

from cranny.settings import SERVER_DIRECTORY
from dev.stack.expo_mock import ExpoMock
from dev.stack.processes import HOST, Process, create_redis_process, find_free_port
from dev.stack.smtp_server import SmtpServer


class HttpProcess(Process):
    url: str


class ProductionStack:
    """Entering starts the outside services. Leaving ends everything that the stack started.

    `settings` and later changes to `environment` apply to processes started afterwards.
    """

    def __init__(self, database_url: str, directory: Path, **settings: str) -> None:
        self._directory = directory
        self._cleanup = ExitStack()
        redis_port = find_free_port()
        self.redis = create_redis_process(redis_port, directory)
        self.smtp = SmtpServer()
        self.expo = ExpoMock()
        # Nothing else is inherited, so a developer's own settings never reach a real service.
        self.environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "TRUSTED_PROXY_COUNT": "1",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "MODEL_DIRECTORY": str(directory / "models"),
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Cranny <cranny@example.com>",
            "EXPO_PUSH_URL": self.expo.url,
            "STRIPE_SECRET_KEY": f"sk_test_{secrets.token_hex(16)}",
            "STRIPE_WEBHOOK_SECRET": f"whsec_{secrets.token_hex(16)}",
            # Answers 404. Pass the address of a Stripe mock to take payments.
            "STRIPE_API_URL": self.expo.url,
            **settings,
        }

    def __enter__(self) -> Self:
        with ExitStack() as cleanup:
            cleanup.enter_context(self.expo)
            cleanup.enter_context(self.smtp)
            cleanup.enter_context(self.redis)
            self._cleanup = cleanup.pop_all()
        return self

    def __exit__(self, *exception: object) -> None:
        self._cleanup.close()

    def run_command(self, *arguments: str) -> str:
        """Runs `flask ARGUMENTS` and returns its output."""
        return self.run_python("-m", "flask", "--app", "cranny.production", *arguments)

    def run_python(self, *arguments: str) -> str:
        result = subprocess.run(
            [sys.executable, *arguments],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            text=True,
        )
        if result.returncode:
            raise RuntimeError(f"{' '.join(arguments)} failed:\n{result.stderr}")
        return result.stdout

    def start_api(self, worker_count: int = 1, *arguments: str) -> HttpProcess:
        """`arguments` are passed to gunicorn."""
        return self._start_gunicorn("api", "--workers", str(worker_count), *arguments)

    def start_sockets(self) -> HttpProcess:
        return self._start_gunicorn("sockets")

    def start_worker(self) -> Process:
        return self._start_celery(" ready.", "worker", "--concurrency", "2")

    def start_scheduler(self) -> Process:
        return self._start_celery("beat: Starting", "beat")

    def _start_gunicorn(self, name: str, *options: str) -> HttpProcess:
        address = f"{HOST}:{find_free_port()}"
        url = f"http://{address}"
        arguments = ["--config", f"deploy/gunicorn_{name}.py", "--bind", address, *options]
        process = HttpProcess(
            [sys.executable, "-m", "gunicorn", *arguments],
            self._create_log_path(name),
            lambda _: is_healthy(url),
            self.environment,
        )
        process.url = url
        process.start()
        self._cleanup.callback(process.kill)
        return process

    def _start_celery(self, ready_text: str, command: str, *options: str) -> Process:
        process = Process(
            [
                sys.executable,
                "-m",
                "celery",
                "--quiet",
                "--app",
                "cranny.worker",
                command,
                *options,
            ],
            self._create_log_path(command),
            lambda started: ready_text in started.read_log(),
            self.environment,
        )
        process.start()
        self._cleanup.callback(process.kill)
        return process

    def _create_log_path(self, name: str) -> Path:
        return self._directory / f"{name}-{secrets.token_hex(3)}.log"


def is_healthy(url: str) -> bool:
    try:
        return requests.get(f"{url}/health", timeout=5).ok
    except requests.RequestException:
        return False
