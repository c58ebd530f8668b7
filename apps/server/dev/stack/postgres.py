"""A temporary PostgreSQL cluster on loopback, with the default durability settings."""

import os
import shutil
import signal
import subprocess
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from dev.stack.processes import HOST, Process, find_free_port

DEBIAN_DIRECTORY = Path("/usr/lib/postgresql")


class PostgresProcess(Process):
    url: str

    def stop(self) -> None:
        """Aborts every session without a checkpoint, so the next start runs crash recovery."""
        self._popen.send_signal(signal.SIGQUIT)
        self._popen.wait()


def find_postgres_directory() -> Path | None:
    """Returns the directory of the server binaries, which is often not on PATH."""
    directories = []
    if postgres_path := shutil.which("postgres"):
        directories.append(Path(postgres_path).resolve().parent)
    if shutil.which("pg_config"):
        result = subprocess.run(["pg_config", "--bindir"], capture_output=True, text=True)
        directories += map(Path, result.stdout.splitlines())
    directories += sorted(DEBIAN_DIRECTORY.glob("*/bin"), reverse=True)
    return next((path for path in directories if (path / "initdb").exists()), None)


@contextmanager
def run_postgres() -> Iterator[PostgresProcess]:
    binary_directory = find_postgres_directory()
    if binary_directory is None:
        raise FileNotFoundError(f"initdb is not on PATH, in pg_config or in {DEBIAN_DIRECTORY}")
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    with tempfile.TemporaryDirectory(prefix="cranny-postgres-") as directory:
        if user:
            shutil.chown(directory, user)
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [binary_directory / "initdb", *initdb_options, "--no-sync", "data"],
            cwd=directory,
            user=user,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        port = find_free_port()
        process = PostgresProcess(
            [str(binary_directory / "postgres"), "-Ddata", f"-h{HOST}", f"-p{port}", "-k", ""],
            Path(directory) / "postgres.log",
            lambda started: "ready to accept connections" in started.read_log(),
            {"LC_ALL": "C"},
            working_directory=Path(directory),
            user=user,
        )
        process.url = f"postgresql://postgres@{HOST}:{port}/postgres"
        with process:
            yield process
