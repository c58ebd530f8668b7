"""Adds, removes and signs in editors. Callers pass normalised e-mail addresses."""

from contextlib import suppress
from uuid import UUID, uuid4

from flask import g, session
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cranny.accounts.codes import redeem_code, send_code
from cranny.admin.models import AuditEntry, Editor
from cranny.database import db
from cranny.errors import ApiError, ErrorCode


def add_editor(email: str) -> None:
    db.session.execute(insert(Editor).values(email=email).on_conflict_do_nothing())
    db.session.commit()


def remove_editor(editor_id: UUID) -> None:
    if editor_id == g.editor.id:
        raise ApiError(409, ErrorCode.CONFLICT, "You cannot remove yourself.")
    db.session.execute(delete(Editor).filter_by(id=editor_id))
    db.session.commit()


def find_editor(email: str) -> Editor | None:
    return db.session.scalar(select(Editor).filter_by(email=email))


def request_sign_in_code(email: str) -> None:
    """Mails a code to an editor. The outcome never reveals whether `email` is an editor's."""
    if find_editor(email):
        with suppress(ApiError):
            send_code(email, "back_office", "en")


def sign_in(email: str, code: str) -> bool:
    editor = find_editor(email)
    if editor is None:
        return False
    try:
        redeem_code(email, "back_office", code)
    except ApiError:
        return False
    db.session.add(AuditEntry(editor_email=email, action="Sign in", record="", changes=""))
    db.session.commit()
    session.clear()
    session["editor_key"] = editor.session_key
    return True


def sign_out() -> None:
    """Ends every session of the signed-in editor."""
    g.editor.session_key = uuid4()
    db.session.commit()
    session.clear()


def find_signed_in_editor() -> Editor | None:
    if "editor" not in g:
        statement = select(Editor).filter_by(session_key=session.get("editor_key"))
        g.editor = db.session.scalar(statement)
    editor: Editor | None = g.editor
    return editor
