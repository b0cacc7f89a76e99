"""Selects the users who may be sent a reminder now."""

from collections.abc import Sequence
from zoneinfo import ZoneInfo

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db, get_utc_now

# Several hourly runs fall in this range, so a missed run loses no reminder.
REMINDER_LOCAL_HOURS = range(9, 12)
REMINDER_FOOTER = "You can turn these reminders off in Tresswise, under Settings."


def list_reminder_recipients(*conditions: sa.ColumnExpressionArgument[bool]) -> Sequence[User]:
    """Return the users who meet `conditions` and for whom it is morning."""
    now = get_utc_now()
    time_zones = [
        time_zone
        for time_zone in db.session.scalars(sa.select(User.time_zone).distinct())
        if now.astimezone(ZoneInfo(time_zone)).hour in REMINDER_LOCAL_HOURS
    ]
    return db.session.scalars(
        sa.select(User).where(
            User.time_zone.in_(time_zones), User.deletion_requested_at.is_(None), *conditions
        )
    ).all()
