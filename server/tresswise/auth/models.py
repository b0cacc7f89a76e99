import uuid
from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tresswise.accounts.models import UserOwnedMixin
from tresswise.database import CreatedAtMixin, IdMixin, Model, get_utc_now


class SignInCode(Model):
    """The latest unused code sent to an email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class AuthSession(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    # Increases with each rotation; a refresh token names the generation that it belongs to.
    generation: Mapped[int] = mapped_column(default=1)
    rotated_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
    rotation_idempotency_key: Mapped[uuid.UUID | None]
