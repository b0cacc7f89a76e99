from datetime import date

import pytest

from tests.support.care_factories import JourneyFactory, get_past_date
from tests.support.clients import create_signed_in_client
from tests.support.clock import sign_in_at, travel_to
from tests.support.concurrency import run_concurrently
from tests.support.factories import UserFactory
from tresswise.matching.context import load_match_context


def get_journey_at(user, iso_time):
    with sign_in_at(user, iso_time) as client:
        return client.get("/journey").json["journey"]


def start_at(user, iso_time):
    with sign_in_at(user, iso_time) as client:
        return client.post("/journey").json["journey"]


def change_status_at(user, iso_time, status):
    with sign_in_at(user, iso_time) as client:
        return client.patch("/journey", json={"status": status}).json["journey"]


def test_a_new_user_has_no_journey(client):
    assert client.get("/journey").json["journey"] is None


def test_a_journey_starts_at_day_zero_on_the_local_date(app):
    user = UserFactory(time_zone="Pacific/Auckland")

    journey = start_at(user, "2027-03-01T12:00Z")

    assert (journey["startedAt"], journey["dayCount"]) == ("2027-03-02", 0)


@pytest.mark.parametrize(
    ("time_zone", "started_at", "before_midnight", "at_midnight"),
    [
        ("UTC", "2027-03-01T23:50Z", "2027-03-01T23:59Z", "2027-03-02T00:00Z"),
        ("Asia/Kolkata", "2027-03-01T10:00Z", "2027-03-01T18:29Z", "2027-03-01T18:30Z"),
        ("Pacific/Honolulu", "2027-03-01T20:00Z", "2027-03-02T09:59Z", "2027-03-02T10:00Z"),
        pytest.param(
            *("America/New_York", "2027-03-14T05:00Z", "2027-03-15T03:59Z", "2027-03-15T04:00Z"),
            id="23-hour day",
        ),
        pytest.param(
            *("America/New_York", "2027-11-07T04:00Z", "2027-11-08T04:59Z", "2027-11-08T05:00Z"),
            id="25-hour day",
        ),
    ],
)
def test_the_count_rises_at_local_midnight(
    app, time_zone, started_at, before_midnight, at_midnight
):
    user = UserFactory(time_zone=time_zone)
    start_at(user, started_at)

    assert get_journey_at(user, before_midnight)["dayCount"] == 0
    assert get_journey_at(user, at_midnight)["dayCount"] == 1


def test_the_count_is_frozen_while_paused(user):
    start_at(user, "2027-03-01T12:00Z")
    change_status_at(user, "2027-03-11T12:00Z", "paused")

    journey = get_journey_at(user, "2027-12-01T12:00Z")

    assert (journey["status"], journey["dayCount"]) == ("paused", 10)


def test_only_active_days_count_over_several_pauses(user):
    start_at(user, "2027-03-01T12:00Z")
    change_status_at(user, "2027-03-11T12:00Z", "paused")
    change_status_at(user, "2027-04-01T12:00Z", "active")
    change_status_at(user, "2027-04-06T12:00Z", "paused")
    change_status_at(user, "2027-06-01T12:00Z", "active")

    assert get_journey_at(user, "2027-06-03T12:00Z")["dayCount"] == 17


def test_a_move_west_neither_lowers_the_count_below_zero_nor_counts_a_day_twice(app):
    user = UserFactory(time_zone="Pacific/Auckland")
    start_at(user, "2027-03-01T12:00Z")
    with sign_in_at(user, "2027-03-01T13:00Z") as client:
        client.patch("/me", json={"timeZone": "UTC"})

    assert change_status_at(user, "2027-03-01T14:00Z", "paused")["dayCount"] == 0
    change_status_at(user, "2027-03-01T15:00Z", "active")
    assert get_journey_at(user, "2027-03-02T12:00Z")["dayCount"] == 0


def test_a_journey_completes_at_day_90(user):
    start_at(user, "2027-01-01T12:00Z")

    assert get_journey_at(user, "2027-03-31T23:59Z")["status"] == "active"
    journey = get_journey_at(user, "2027-08-01T12:00Z")
    assert (journey["status"], journey["dayCount"]) == ("completed", 90)
    assert journey["completedAt"] == "2027-04-01"


@pytest.mark.parametrize(
    ("iso_time", "expected"), [("2027-03-31T23:59Z", True), ("2027-04-01T00:00Z", False)]
)
def test_matching_treats_a_journey_as_inactive_from_day_90(user, iso_time, expected):
    JourneyFactory(user_id=user.id, started_at=date(2027, 1, 1))

    with travel_to(iso_time):
        assert load_match_context(user).is_journey_active is expected


def test_ending_early_keeps_the_day_count(user):
    start_at(user, "2027-03-01T12:00Z")
    change_status_at(user, "2027-03-21T12:00Z", "completed")

    journey = get_journey_at(user, "2027-05-01T12:00Z")

    assert (journey["dayCount"], journey["completedAt"]) == (20, "2027-03-21")


def test_a_completed_journey_cannot_be_paused(user, client):
    JourneyFactory(user_id=user.id, started_at=get_past_date(90))

    response = client.patch("/journey", json={"status": "paused"})

    assert (response.status_code, response.json["code"]) == (409, "journey_completed")


def test_a_status_change_needs_a_journey(client):
    assert client.patch("/journey", json={"status": "paused"}).status_code == 404


def test_starting_again_leaves_an_unfinished_journey_unchanged(user, client):
    JourneyFactory(user_id=user.id, started_at=get_past_date(12))

    assert client.post("/journey").json["journey"]["dayCount"] == 12


def test_a_new_journey_can_follow_one_that_reached_day_90(user, client):
    JourneyFactory(user_id=user.id, started_at=get_past_date(100))

    journey = client.post("/journey").json["journey"]

    assert (journey["status"], journey["dayCount"]) == ("active", 0)


def test_concurrent_starts_create_one_journey(user):
    clients = [create_signed_in_client(user) for _ in range(4)]

    responses = run_concurrently([lambda each=each: each.post("/journey") for each in clients])

    assert len({response.json["journey"]["id"] for response in responses}) == 1
