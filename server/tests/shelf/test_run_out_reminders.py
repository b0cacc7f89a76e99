from datetime import date

import pytest

from tests.support.care_factories import ShelfItemFactory
from tests.support.clock import travel_to
from tests.support.factories import UserFactory
from tresswise.shelf.tasks import send_run_out_reminders


def create_user_with_shampoo(**user_values):
    """The shampoo is expected to be empty on 20 April, so 14 days are left on 6 April."""
    user = UserFactory(**user_values)
    ShelfItemFactory(user_id=user.id, opened_at=date(2027, 3, 1))
    return user


def run_task_at(*iso_times):
    for iso_time in iso_times:
        with travel_to(iso_time):
            send_run_out_reminders()


def test_one_reminder_is_sent_from_14_days_before_the_expected_date(services):
    create_user_with_shampoo()

    run_task_at("2027-04-06T09:00Z", "2027-04-06T10:00Z", "2027-04-12T09:00Z")

    (email,) = services.mailer.sent_emails
    assert "will run out around 20 April" in email.body


@pytest.mark.parametrize("iso_time", ["2027-04-05T09:00Z", "2027-04-21T09:00Z"])
def test_no_reminder_is_sent_earlier_or_once_overdue(services, iso_time):
    create_user_with_shampoo()

    run_task_at(iso_time)

    assert services.mailer.sent_emails == []


def test_the_reminder_is_sent_in_the_local_morning(services):
    create_user_with_shampoo(time_zone="Asia/Tokyo")

    run_task_at("2027-04-06T09:00Z")
    assert services.mailer.sent_emails == []

    run_task_at("2027-04-07T00:00Z")
    assert len(services.mailer.sent_emails) == 1


def test_no_reminder_is_sent_when_disabled(services):
    create_user_with_shampoo(run_out_emails_enabled=False)

    run_task_at("2027-04-06T09:00Z")

    assert services.mailer.sent_emails == []


def test_no_reminder_is_sent_to_a_user_with_a_spare_pack(services):
    ShelfItemFactory(user_id=create_user_with_shampoo().id)

    run_task_at("2027-04-06T09:00Z")

    assert services.mailer.sent_emails == []
