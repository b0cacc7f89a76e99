from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.accounts.models import UserOwnedMixin
from tresswise.database import CreatedAtMixin, IdMixin, Model, get_utc_now


class OutgoingEmail(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    """An outbox row. It stays after delivery, so that its key prevents a second send."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (
        sa.Index(None, "next_attempt_at", postgresql_where=sa.text("next_attempt_at IS NOT NULL")),
    )

    deduplication_key: Mapped[str] = mapped_column(unique=True)
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once the email is sent or abandoned.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_utc_now)
    sent_at: Mapped[datetime | None]
