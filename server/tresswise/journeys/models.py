import enum
import uuid
from datetime import date

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.accounts.models import UserOwnedMixin
from tresswise.database import CreatedAtMixin, IdMixin, Model
from tresswise.media.models import MediaFile


class JourneyState(enum.StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    COMPLETED = "completed"


class Journey(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    """Dates are the user's calendar days. Read the status through `calculate_progress`."""

    __tablename__ = "journeys"
    __table_args__ = (
        sa.Index(
            "ix_journeys_one_unfinished",
            "user_id",
            unique=True,
            postgresql_where=sa.text("status <> 'completed'"),
        ),
    )

    started_at: Mapped[date]
    # The status set by the last action. It stays `active` when day 90 arrives.
    status: Mapped[JourneyState]
    status_changed_at: Mapped[date]
    day_count_at_status_change: Mapped[int] = mapped_column(default=0)

    check_ins: Mapped[list["CheckIn"]] = relationship(
        back_populates="journey",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by=lambda: (CheckIn.day_count, CheckIn.created_at),
    )


class CheckIn(IdMixin, CreatedAtMixin, Model):
    __tablename__ = "journey_check_ins"

    journey_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("journeys.id", ondelete="CASCADE"), index=True
    )
    checked_in_at: Mapped[date]
    day_count: Mapped[int]
    note: Mapped[str]
    photo_id: Mapped[uuid.UUID | None] = mapped_column(sa.ForeignKey("media_files.id"), index=True)

    journey: Mapped[Journey] = relationship(back_populates="check_ins")
    photo: Mapped[MediaFile | None] = relationship()
