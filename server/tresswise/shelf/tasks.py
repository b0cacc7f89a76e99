from datetime import timedelta

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.jobs import periodic_task
from tresswise.mail.operations import queue_email
from tresswise.mail.reminders import REMINDER_FOOTER, list_reminder_recipients
from tresswise.matching.context import MatchContext
from tresswise.shelf.entries import ShelfEntry, load_shelf
from tresswise.shelf.models import ShelfItem, ShelfStatus


@periodic_task(timedelta(hours=1))
def send_run_out_reminders() -> None:
    has_opened_item = sa.exists().where(
        ShelfItem.user_id == User.id,
        ShelfItem.status == ShelfStatus.IN_USE,
        ShelfItem.opened_at.is_not(None),
    )
    for user in list_reminder_recipients(User.run_out_emails_enabled, has_opened_item):
        queue_run_out_reminders(user)
        db.session.commit()


def queue_run_out_reminders(user: User) -> None:
    """Remind once per pack, and only if no other pack in its category is there to follow it."""
    in_use_entries = [
        entry for entry in load_shelf(user, MatchContext()) if entry.status == ShelfStatus.IN_USE
    ]
    stocked_categories = {
        entry.product.category
        for entry in in_use_entries
        if entry.forecast is None or not entry.forecast.is_running_low
    }
    for entry in in_use_entries:
        is_stocked = entry.product.category in stocked_categories
        if entry.forecast and not entry.forecast.is_overdue and not is_stocked:
            queue_email(
                user,
                deduplication_key=f"run-out:{entry.id}",
                subject="A product on your shelf is running low",
                body=build_run_out_body(entry),
            )


def build_run_out_body(entry: ShelfEntry) -> str:
    return (
        f"By our estimate, your {entry.product.name} will run out around "
        f"{entry.expected_empty_at:%-d %B}.\n\n"
        "If there is more left than that, correct the amount on your shelf in Tresswise. "
        f"Otherwise, Home has matches ready for when you need one.\n\n{REMINDER_FOOTER}"
    )
