import enum
import uuid

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import CreatedAtMixin, IdMixin, Model


class MediaPurpose(enum.StrEnum):
    SCAN = "scan"
    CHECK_IN = "check_in"
    FEEDBACK = "feedback"
    # An editor's upload, such as a product photo. It has no owner and anyone may read it.
    PUBLIC = "public"


class MediaFile(IdMixin, CreatedAtMixin, Model):
    __tablename__ = "media_files"
    __table_args__ = (
        sa.CheckConstraint("(purpose = 'public') = (owner_id IS NULL)", name="owner_of_private"),
    )

    # No cascade: the row must outlive its stored file, which only `delete_media_file` removes.
    owner_id: Mapped[uuid.UUID | None] = mapped_column(sa.ForeignKey("users.id"), index=True)
    purpose: Mapped[MediaPurpose]
    byte_count: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]

    @property
    def storage_key(self) -> str:
        return f"{self.id}.jpg"

    @property
    def url(self) -> str:
        return f"/media/{self.storage_key}"
