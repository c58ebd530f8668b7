"""The SQLAlchemy session, the model base class and shared column types."""

from collections.abc import Hashable
from datetime import UTC, datetime
from functools import cache
from typing import Any, Literal

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import (
    URL,
    DateTime,
    Dialect,
    MetaData,
    Select,
    Text,
    TypeDecorator,
    func,
    insert,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {str: Text, Literal: Text, datetime: DateTime(timezone=True)}


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


class PydanticJson(TypeDecorator[Any]):
    """A JSONB column that holds a value of `value_type`. Assign a new value to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: Any) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter = TypeAdapter[Any](value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self._adapter.validate_python(value)


def serialize_json(value: object) -> str:
    """Also accepts UUIDs, times and pydantic models, which it writes as PydanticJson does."""
    return to_json(value, by_alias=False).decode()


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def parse_database_url(database_url: str) -> URL:
    """Selects psycopg2, since SQLAlchemy reads a plain `postgresql://` URL as psycopg 3."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def init_database(app: Flask, database_url: str) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=parse_database_url(database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_size": 8,
            "max_overflow": 7,
            "connect_args": {"connect_timeout": 5},
            # Parameters contain users' text, which must stay out of logged exceptions.
            "hide_parameters": True,
            "json_serializer": serialize_json,
            "json_deserializer": from_json,
        },
    )
    db.init_app(app)


@cache
def select_table_version(updated_at: InstrumentedAttribute[datetime]) -> Select[Any]:
    """Selects a value that changes whenever a row of the table is added, updated or deleted.

    It is a sum, not a maximum, because transactions can commit out of timestamp order.
    """
    return select(func.sum(func.extract("epoch", updated_at)))


def get_table_version(updated_at: InstrumentedAttribute[datetime]) -> Hashable:
    version: Hashable = db.session.scalar(select_table_version(updated_at))
    return version


def get_column_values(record: Base) -> dict[str, Any]:
    return {column.name: getattr(record, column.name) for column in record.__table__.columns}


def insert_record(record: Base) -> None:
    """Costs less than half of a flush, but applies no defaults and leaves `record` untracked."""
    db.session.connection().execute(insert(type(record)), get_column_values(record))


def lock_key(key: str) -> None:
    """Makes other transactions that lock `key` wait until this one ends."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
