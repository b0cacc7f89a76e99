import enum
import uuid

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.accounts.models import UserOwnedMixin
from tresswise.database import CreatedAtMixin, IdMixin, Model
from tresswise.media.models import MediaFile
from tresswise.scans.analysis.interface import HairRegion

SCANNED_FEATURES = ("curl_pattern", "thickness", "damage")
CHECK_CONFIDENCE_THRESHOLD = 0.5


class CurlPattern(enum.StrEnum):
    TYPE_1 = "1"
    TYPE_2A = "2A"
    TYPE_2B = "2B"
    TYPE_2C = "2C"
    TYPE_3A = "3A"
    TYPE_3B = "3B"
    TYPE_3C = "3C"
    TYPE_4A = "4A"
    TYPE_4B = "4B"
    TYPE_4C = "4C"


class Thickness(enum.StrEnum):
    FINE = "fine"
    MEDIUM = "medium"
    COARSE = "coarse"


class Damage(enum.StrEnum):
    NONE = "none"
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class ScanPhoto(Model):
    __tablename__ = "scan_photos"

    scan_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("hair_scans.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    media_file_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("media_files.id"), index=True)
    hair_region: Mapped[HairRegion] = mapped_column(JSONB)

    image: Mapped[MediaFile] = relationship(lazy="joined")


class HairScan(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    __tablename__ = "hair_scans"
    __table_args__ = (sa.UniqueConstraint("user_id", "idempotency_key"),)

    idempotency_key: Mapped[uuid.UUID | None]
    # The analyzer's values, until the user corrects them.
    curl_pattern: Mapped[CurlPattern]
    thickness: Mapped[Thickness]
    damage: Mapped[Damage]
    # The analyzer's values and its confidence in them, keyed by SCANNED_FEATURES. Never changed.
    detected: Mapped[dict[str, str]] = mapped_column(JSONB)
    confidence: Mapped[dict[str, float]] = mapped_column(JSONB)
    is_styled: Mapped[bool] = mapped_column(default=False)
    # The features that the user has answered, whether or not the answer changed the value.
    confirmed_features: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)

    photos: Mapped[list[ScanPhoto]] = relationship(
        order_by=ScanPhoto.index, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def user_corrected(self) -> bool:
        return any(getattr(self, name) != self.detected[name] for name in SCANNED_FEATURES)

    @property
    def is_confirmed(self) -> dict[str, bool]:
        return {name: name in self.confirmed_features for name in SCANNED_FEATURES}

    @property
    def needs_check(self) -> dict[str, bool]:
        return {
            name: self.confidence[name] < CHECK_CONFIDENCE_THRESHOLD and not is_confirmed
            for name, is_confirmed in self.is_confirmed.items()
        }
