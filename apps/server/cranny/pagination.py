"""Keyset pagination, newest first. A page costs the same at any depth and table size."""

from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from cranny.database import db
from cranny.schemas import ApiModel

RowT = TypeVar("RowT")

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")
    limit: int = Field(default=30, ge=1, le=100)


def fetch_page(
    statement: Select[RowT],
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> tuple[list[RowT], str | None]:
    """Returns one page of `statement` and the cursor of the next page, if there is one."""
    if query.cursor:
        microseconds, last_id = query.cursor.split("_")
        last_time = EPOCH + int(microseconds) * MICROSECOND
        position = tuple_(literal(last_time), literal(UUID(last_id)))
        statement = statement.where(tuple_(time_column, id_column) < position)
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = list(db.session.scalars(statement).unique())
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    elapsed = getattr(last_row, time_column.key) - EPOCH
    return rows[: query.limit], f"{elapsed // MICROSECOND}_{getattr(last_row, id_column.key).hex}"
