from datetime import timedelta

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.jobs import periodic_task
from tresswise.journeys.models import Journey, JourneyState
from tresswise.journeys.overview import summarize_latest_journey
from tresswise.journeys.progress import JOURNEY_DAY_COUNT, get_week_number
from tresswise.mail.operations import queue_email
from tresswise.mail.reminders import REMINDER_FOOTER, list_reminder_recipients


@periodic_task(timedelta(hours=1))
def send_check_in_reminders() -> None:
    has_active_journey = sa.exists().where(
        Journey.user_id == User.id, Journey.status == JourneyState.ACTIVE
    )
    for user in list_reminder_recipients(User.journey_emails_enabled, has_active_journey):
        queue_check_in_reminder(user)
        db.session.commit()


def queue_check_in_reminder(user: User) -> None:
    """Remind once in each week without a check-in, except the week in which the Journey starts."""
    journey = summarize_latest_journey(user)
    if journey is None or not journey["is_check_in_due"]:
        return
    week_number = get_week_number(journey["day_count"])
    if week_number == 1:
        return
    queue_email(
        user,
        deduplication_key=f"journey-week:{journey['id']}:{week_number}",
        subject=f"Week {week_number} of your Natural Hair Journey",
        body=(
            f"You are on day {journey['day_count']} of {JOURNEY_DAY_COUNT}.\n\n"
            "How does your hair feel this week? Open the Journey tab in Tresswise to add a note, "
            f"and a photo if you like.\n\n{REMINDER_FOOTER}"
        ),
    )
