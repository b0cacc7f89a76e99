import uuid
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import CreatedAtMixin, IdMixin, Model


class Editor(IdMixin, CreatedAtMixin, Model):
    """A member of staff. A shopper's account with the same address is unrelated."""

    __tablename__ = "editors"

    # Lower case.
    email: Mapped[str] = mapped_column(unique=True)


class EditorSession(IdMixin, Model):
    """One signed-in browser. Deleting the row revokes its cookie."""

    __tablename__ = "editor_sessions"

    editor_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("editors.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
