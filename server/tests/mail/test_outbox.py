from datetime import timedelta

import time_machine

from tresswise.database import db, get_utc_now
from tresswise.mail.operations import queue_email
from tresswise.mail.tasks import send_due_emails


def queue_greeting(user):
    queue_email(user, deduplication_key="greeting", subject="Hello", body="Welcome")


def test_email_is_sent_once_for_each_key(user, services):
    for _ in range(2):
        queue_greeting(user)
        db.session.commit()

    assert [email.recipient for email in services.mailer.sent_emails] == [user.email]


def test_rolled_back_email_is_not_sent(user, services):
    queue_greeting(user)
    db.session.rollback()

    send_due_emails()

    assert services.mailer.sent_emails == []


def test_email_is_retried_after_a_mail_outage(user, services):
    services.mailer.is_available = False
    queue_greeting(user)
    db.session.commit()
    services.mailer.is_available = True

    with time_machine.travel(get_utc_now() + timedelta(minutes=2)):
        send_due_emails()

    assert len(services.mailer.sent_emails) == 1
