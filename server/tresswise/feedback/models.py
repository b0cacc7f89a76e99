import enum
import uuid

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.accounts.models import User
from tresswise.database import CreatedAtMixin, IdMixin, Model
from tresswise.media.models import MediaFile


class FeedbackCategory(enum.StrEnum):
    IDEA = "idea"
    BUG = "bug"
    OTHER = "other"


class Feedback(IdMixin, CreatedAtMixin, Model):
    __tablename__ = "feedback"

    # Null for a guest's feedback.
    user_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    category: Mapped[FeedbackCategory]
    message: Mapped[str]
    screenshot_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("media_files.id"), index=True
    )
    is_resolved: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User | None] = relationship()
    screenshot: Mapped[MediaFile | None] = relationship()
