import logging
from datetime import timedelta

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db, get_utc_now
from tresswise.jobs import periodic_task
from tresswise.mail.mailer import MailDeliveryError
from tresswise.mail.models import OutgoingEmail
from tresswise.services import get_services

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 60
RETRY_PERIOD = timedelta(days=3)


@periodic_task(timedelta(minutes=1))
def send_due_emails() -> None:
    while email := lock_next_due_email():
        attempt_delivery(email)
        db.session.commit()


def lock_next_due_email() -> OutgoingEmail | None:
    return db.session.scalar(
        sa.select(OutgoingEmail)
        .where(OutgoingEmail.next_attempt_at <= get_utc_now())
        .order_by(OutgoingEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def attempt_delivery(email: OutgoingEmail) -> None:
    recipient = db.session.scalar(sa.select(User.email).where(User.id == email.user_id))
    email.next_attempt_at = None
    if recipient is None:
        return

    email.attempt_count += 1
    try:
        get_services().mailer.send_email(recipient, email.subject, email.body)
    except MailDeliveryError as error:
        logger.warning("Attempt %d of email %s: %s", email.attempt_count, email.id, error)
        if get_utc_now() < email.created_at + RETRY_PERIOD:
            delay_minutes = min(2 ** (email.attempt_count - 1), MAX_RETRY_DELAY_MINUTES)
            email.next_attempt_at = get_utc_now() + timedelta(minutes=delay_minutes)
    else:
        email.sent_at = get_utc_now()
