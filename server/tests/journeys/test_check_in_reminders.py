import uuid
from datetime import date

import pytest

from tests.support.care_factories import JourneyFactory
from tests.support.clock import sign_in_at, travel_to
from tests.support.factories import UserFactory
from tresswise.journeys.tasks import send_check_in_reminders


def create_user_on_journey(status="active", **user_values):
    user = UserFactory(**user_values)
    JourneyFactory(user_id=user.id, started_at=date(2027, 3, 1), status=status)
    return user


def run_task_at(*iso_times):
    for iso_time in iso_times:
        with travel_to(iso_time):
            send_check_in_reminders()


def test_one_reminder_is_sent_each_week(services):
    create_user_on_journey()

    run_task_at("2027-03-08T09:00Z", "2027-03-08T10:00Z", "2027-03-09T09:00Z", "2027-03-15T09:00Z")

    assert [email.subject for email in services.mailer.sent_emails] == [
        "Week 2 of your Natural Hair Journey",
        "Week 3 of your Natural Hair Journey",
    ]


def test_the_reminder_is_sent_in_the_local_morning(services):
    create_user_on_journey(time_zone="America/Los_Angeles")

    run_task_at("2027-03-08T09:00Z")
    assert services.mailer.sent_emails == []

    run_task_at("2027-03-08T17:00Z")
    assert len(services.mailer.sent_emails) == 1


@pytest.mark.parametrize("iso_time", ["2027-03-07T09:00Z", "2027-05-31T09:00Z"])
def test_no_reminder_is_sent_in_the_first_week_or_after_day_90(services, iso_time):
    create_user_on_journey()

    run_task_at(iso_time)

    assert services.mailer.sent_emails == []


@pytest.mark.parametrize("values", [{"journey_emails_enabled": False}, {"status": "paused"}])
def test_no_reminder_is_sent_when_disabled_or_paused(services, values):
    create_user_on_journey(**values)

    run_task_at("2027-03-08T09:00Z")

    assert services.mailer.sent_emails == []


def test_no_reminder_follows_the_check_in_of_the_week(services):
    with sign_in_at(create_user_on_journey(), "2027-03-08T07:00Z") as client:
        client.put(f"/journey/check-ins/{uuid.uuid4()}", json={"note": "Soft"})

    run_task_at("2027-03-08T09:00Z")

    assert services.mailer.sent_emails == []
