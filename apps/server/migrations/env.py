from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from cranny.database import PydanticJson, db


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Writes PydanticJson columns as JSONB, so that migrations do not import the models."""
    if item_type == "type" and isinstance(item, PydanticJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
