"""Child processes that can be stopped, killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self, TypeVar

from cranny.settings import SERVER_DIRECTORY

ResultT = TypeVar("ResultT")

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 10


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def wait_until(get_result: Callable[[], ResultT | None], timeout_seconds: float = 60) -> ResultT:
    """Returns the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} had no result within {timeout_seconds} s")
        time.sleep(0.02)
    return result


class Process:
    """A command and its children. As a context manager, it starts on entry and stops on exit."""

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        is_ready: Callable[["Process"], bool],
        environment: Mapping[str, str] | None = None,
        *,
        working_directory: Path = SERVER_DIRECTORY,
        user: str | None = None,
    ) -> None:
        self._command = command
        self._log_path = log_path
        self._is_ready = is_ready
        self._environment = environment
        self._working_directory = working_directory
        self._user = user

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception: object) -> None:
        self.stop()

    @property
    def pid(self) -> int:
        return self._popen.pid

    def read_log(self) -> str:
        """Returns the output since the last start."""
        return self._log_path.read_text()

    def start(self) -> None:
        with self._log_path.open("wb") as log:
            self._popen = subprocess.Popen(
                self._command,
                cwd=self._working_directory,
                user=self._user,
                env=self._environment,
                stdout=log,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        try:
            wait_until(self._check_startup, START_TIMEOUT_SECONDS)
        except BaseException:
            self.kill()
            raise

    def stop(self) -> None:
        if self._popen.poll() is None:
            self._popen.terminate()
            try:
                self._popen.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                self.kill()

    def kill(self) -> None:
        """Ends the process and its children without a shutdown, like a crash."""
        if self._popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            self._popen.wait()

    def _check_startup(self) -> bool:
        if self._popen.poll() is not None:
            raise RuntimeError(f"{' '.join(self._command)} exited:\n{self.read_log()}")
        return self._is_ready(self)


def create_redis_process(port: int, directory: Path) -> Process:
    """A Redis without persistence, so a restart loses every queued task."""
    options = ["--bind", HOST, "--port", str(port), "--dir", str(directory), "--save", ""]
    return Process(
        ["redis-server", *options], directory / "redis.log", lambda _: is_port_open(port)
    )
