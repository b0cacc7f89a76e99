import uuid
from datetime import date, datetime
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import CreatedAtMixin, IdMixin, Model, get_utc_now


class User(IdMixin, CreatedAtMixin, Model):
    __tablename__ = "users"

    # Lower case. Null after a deletion request, which frees the address for a new account.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    gender: Mapped[str | None]
    # Null until the user completes Profile Setup.
    chemically_treated: Mapped[bool | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    order_emails_enabled: Mapped[bool] = mapped_column(default=True)
    journey_emails_enabled: Mapped[bool] = mapped_column(default=True)
    run_out_emails_enabled: Mapped[bool] = mapped_column(default=True)
    deletion_requested_at: Mapped[datetime | None]

    def get_local_date(self) -> date:
        return get_utc_now().astimezone(ZoneInfo(self.time_zone)).date()


class UserOwnedMixin:
    """A row that is deleted with its user."""

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
