import enum
import uuid
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.accounts.models import UserOwnedMixin
from tresswise.database import CreatedAtMixin, IdMixin, Model, ReviewMixin, get_utc_now
from tresswise.scans.models import CurlPattern, Damage, HairScan, Thickness


class HairFeature(enum.StrEnum):
    """In the order of the profile's cards. Each value names a column of HairProfile."""

    CURL_PATTERN = "curl_pattern"
    POROSITY = "porosity"
    DENSITY = "density"
    THICKNESS = "thickness"
    ELASTICITY = "elasticity"
    DAMAGE = "damage"


class HairTestType(enum.StrEnum):
    POROSITY = "porosity"
    ELASTICITY = "elasticity"
    DENSITY = "density"


class HairTestLevel(enum.StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    UNKNOWN = "unknown"


class VersionCause(enum.StrEnum):
    SCAN = "scan"
    CORRECTION = "correction"
    TEST = "test"
    TREATMENT = "treatment"


class HairTestResult(IdMixin, UserOwnedMixin, Model):
    """The user's latest result of one test. Earlier results remain in the profile's versions."""

    __tablename__ = "hair_test_results"
    __table_args__ = (sa.UniqueConstraint("user_id", "type"),)

    type: Mapped[HairTestType]
    value: Mapped[HairTestLevel]
    taken_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class HairProfile(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    """One immutable version of a user's profile. The highest `version` is the current one."""

    __tablename__ = "hair_profiles"
    __table_args__ = (sa.UniqueConstraint("user_id", "version"),)

    version: Mapped[int]
    cause: Mapped[VersionCause]
    scan_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("hair_scans.id", ondelete="CASCADE"), index=True
    )
    curl_pattern: Mapped[CurlPattern]
    thickness: Mapped[Thickness]
    damage: Mapped[Damage]
    porosity: Mapped[HairTestLevel]
    elasticity: Mapped[HairTestLevel]
    density: Mapped[HairTestLevel]
    chemically_treated: Mapped[bool | None]

    scan: Mapped[HairScan] = relationship()


class FeatureGuide(IdMixin, ReviewMixin, Model):
    """The editable text of the profile card for one value of one feature."""

    __tablename__ = "feature_guides"
    __table_args__ = (sa.UniqueConstraint("feature", "value"),)

    feature: Mapped[HairFeature]
    value: Mapped[str]
    title: Mapped[str]
    meaning: Mapped[str]
    # One tip per line.
    care: Mapped[str]

    @property
    def care_tips(self) -> list[str]:
        return [line.strip() for line in self.care.splitlines() if line.strip()]
