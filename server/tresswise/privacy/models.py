import uuid
from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import IdMixin, Model, get_utc_now

DELETION_PERIOD = timedelta(days=30)


class DeletionRequest(IdMixin, Model):
    """The record that a user asked for deletion. Once completed, it identifies nobody."""

    __tablename__ = "deletion_requests"

    user_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    requested_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    completed_at: Mapped[datetime | None]

    @property
    def deadline(self) -> datetime:
        return self.requested_at + DELETION_PERIOD
