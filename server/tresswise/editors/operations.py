import uuid
from datetime import timedelta

import sqlalchemy as sa

from tresswise.database import db, get_utc_now
from tresswise.editors.models import Editor, EditorSession

IDLE_TIMEOUT = timedelta(hours=12)


def find_editor(email: str) -> Editor | None:
    return db.session.scalar(sa.select(Editor).where(Editor.email == email))


def start_editor_session(editor: Editor) -> EditorSession:
    now = get_utc_now()
    db.session.execute(sa.delete(EditorSession).where(EditorSession.expires_at <= now))
    editor_session = EditorSession(editor_id=editor.id, expires_at=now + IDLE_TIMEOUT)
    db.session.add(editor_session)
    db.session.flush()
    return editor_session


def renew_editor_session(session_id: uuid.UUID) -> Editor | None:
    """Restart the idle timeout and return the editor, or None if the session has ended."""
    now = get_utc_now()
    editor_id = db.session.scalar(
        sa.update(EditorSession)
        .where(EditorSession.id == session_id, EditorSession.expires_at > now)
        .values(expires_at=now + IDLE_TIMEOUT)
        .returning(EditorSession.editor_id)
    )
    return db.session.get(Editor, editor_id) if editor_id else None


def revoke_editor_session(session_id: uuid.UUID) -> None:
    db.session.execute(sa.delete(EditorSession).where(EditorSession.id == session_id))


def revoke_all_editor_sessions(editor: Editor) -> None:
    db.session.execute(sa.delete(EditorSession).where(EditorSession.editor_id == editor.id))
