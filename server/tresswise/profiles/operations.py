"""Profile versions. Every writer calls `lock_user` first, so version numbers never collide."""

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.profiles.models import (
    HairFeature,
    HairProfile,
    HairTestLevel,
    HairTestResult,
    HairTestType,
    VersionCause,
)
from tresswise.scans.models import SCANNED_FEATURES, HairScan

VERSIONED_FIELDS = (*HairFeature, "chemically_treated")


def get_current_profile(user: User) -> HairProfile | None:
    return db.session.scalar(
        sa.select(HairProfile)
        .where(HairProfile.user_id == user.id)
        .order_by(HairProfile.version.desc())
        .limit(1)
    )


def load_test_levels(user: User) -> dict[str, HairTestLevel]:
    """Map every test type to its latest value, which is unknown for a test never taken."""
    query = sa.select(HairTestResult.type, HairTestResult.value).where(
        HairTestResult.user_id == user.id
    )
    levels = dict(db.session.execute(query).tuples().all())
    return {
        test_type.value: levels.get(test_type, HairTestLevel.UNKNOWN) for test_type in HairTestType
    }


def list_changed_fields(earlier: HairProfile, later: HairProfile) -> list[str]:
    return [name for name in VERSIONED_FIELDS if getattr(earlier, name) != getattr(later, name)]


def build_profile(user: User, scan: HairScan, cause: VersionCause, version: int) -> HairProfile:
    return HairProfile(
        user_id=user.id,
        scan_id=scan.id,
        version=version,
        cause=cause,
        chemically_treated=user.chemically_treated,
        **{name: getattr(scan, name) for name in SCANNED_FEATURES},
        **load_test_levels(user),
    )


def add_scan_version(user: User, scan: HairScan) -> None:
    """Base the profile on a new `scan`, even if its values equal the current version's."""
    current = get_current_profile(user)
    version = current.version + 1 if current else 1
    db.session.add(build_profile(user, scan, VersionCause.SCAN, version))


def add_version_if_changed(user: User, cause: VersionCause) -> None:
    """Add a version if the scan, test results or treatment differ from the current version."""
    current = get_current_profile(user)
    if current is None:
        return
    candidate = build_profile(user, current.scan, cause, current.version + 1)
    if list_changed_fields(current, candidate):
        db.session.add(candidate)
