"""Results of the at-home tests."""

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db, get_utc_now
from tresswise.profiles.models import HairTestLevel, HairTestResult, HairTestType, VersionCause
from tresswise.profiles.operations import add_version_if_changed


def record_test_result(user: User, test_type: HairTestType, value: HairTestLevel) -> None:
    """Store `value`. Unknown means that the test was skipped, which keeps an earlier result."""
    lock_user(user)
    result = db.session.scalar(sa.select(HairTestResult).filter_by(user_id=user.id, type=test_type))
    if result is None:
        db.session.add(HairTestResult(user_id=user.id, type=test_type, value=value))
    elif value != HairTestLevel.UNKNOWN:
        result.value = value
        result.taken_at = get_utc_now()
    add_version_if_changed(user, VersionCause.TEST)
