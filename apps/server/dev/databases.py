"""Creates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, text

from cranny.database import parse_database_url


def rename_database_url(database_url: str, database_name: str) -> str:
    url = parse_database_url(database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yields a connection to the maintenance database and the quoted name in `database_url`."""
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    with engine.connect() as connection:
        yield connection, engine.dialect.identifier_preparer.quote(str(url.database))


def create_database_if_missing(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, quoted_name):
        names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if parse_database_url(database_url).database not in names:
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, quoted_name):
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
