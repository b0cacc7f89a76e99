import uuid

import pytest

from tests.support.care_factories import JourneyFactory, get_past_date
from tests.support.clients import create_signed_in_client
from tests.support.clock import sign_in_at
from tests.support.concurrency import run_concurrently
from tests.support.images import upload_image
from tests.support.queries import count_queries
from tresswise.journeys import operations

CHECK_IN_URL = f"/journey/check-ins/{uuid.uuid4()}"


@pytest.fixture
def journey(user):
    return JourneyFactory(user_id=user.id, started_at=get_past_date(9))


def add_check_in(client, **body):
    return client.put(f"/journey/check-ins/{uuid.uuid4()}", json={"note": "Soft", **body})


def list_check_ins(client):
    return client.get("/journey").json["journey"]["checkIns"]


def test_a_check_in_records_the_day_and_the_week(client, journey):
    add_check_in(client, note="Less frizz")

    (check_in,) = list_check_ins(client)
    assert (check_in["note"], check_in["dayCount"], check_in["weekNumber"]) == ("Less frizz", 9, 2)


def test_a_check_in_can_be_a_photo_alone(client, guest_client, journey):
    add_check_in(client, note="", photoUrl=upload_image(client, purpose="check_in").json["url"])

    (check_in,) = list_check_ins(client)
    assert guest_client.get(check_in["photo"]["signedUrl"]).mimetype == "image/jpeg"


@pytest.mark.parametrize("note", ["  ", "x" * 1001])
def test_an_empty_or_overlong_note_is_refused(client, journey, note):
    response = add_check_in(client, note=note)

    assert list(response.json["details"]["fields"]) == ["note"]


def test_the_photo_of_another_user_is_refused(client, other_client, journey):
    response = add_check_in(client, photoUrl=upload_image(other_client).json["url"])

    assert response.json["code"] == "unknown_media"


def test_saving_the_same_id_edits_the_check_in(client, journey):
    client.put(CHECK_IN_URL, json={"note": "First", "photoUrl": upload_image(client).json["url"]})
    client.put(CHECK_IN_URL, json={"note": "Second"})

    assert [(each["note"], each["photo"]) for each in list_check_ins(client)] == [("Second", None)]


def test_concurrent_retries_create_one_check_in(user, client, journey):
    clients = [create_signed_in_client(user) for _ in range(4)]

    responses = run_concurrently(
        [lambda each=each: each.put(CHECK_IN_URL, json={"note": "Soft"}) for each in clients]
    )

    assert {response.status_code for response in responses} == {200}
    assert len(list_check_ins(client)) == 1


def test_a_check_in_can_be_deleted(client, journey):
    client.put(CHECK_IN_URL, json={"note": "Soft"})

    assert client.delete(CHECK_IN_URL).json["journey"]["checkIns"] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_user_cannot_change_a_check_in(client, other_client, journey, method):
    client.put(CHECK_IN_URL, json={"note": "Mine"})
    other_client.post("/journey")

    response = other_client.open(CHECK_IN_URL, method=method, json={"note": "Theirs"})

    assert response.status_code == 404
    assert list_check_ins(client)[0]["note"] == "Mine"


@pytest.mark.parametrize(
    ("iso_time", "expected_days"),
    [("2027-03-03T12:00Z", 5), ("2027-03-07T23:59Z", 1), ("2027-03-08T00:00Z", 0)],
)
def test_the_next_check_in_is_due_when_the_next_week_starts(user, iso_time, expected_days):
    with sign_in_at(user, "2027-03-01T12:00Z") as client:
        client.post("/journey")
        add_check_in(client)

    with sign_in_at(user, iso_time) as client:
        assert client.get("/journey").json["journey"]["daysUntilCheckIn"] == expected_days


def test_no_check_in_is_due_while_paused(client, journey):
    overview = client.patch("/journey", json={"status": "paused"}).json

    assert overview["journey"]["isCheckInDue"] is False


def test_check_ins_of_an_earlier_journey_remain_readable(client, journey):
    add_check_in(client, note="Before")
    client.patch("/journey", json={"status": "completed"})

    overview = client.post("/journey").json

    assert overview["journey"]["checkIns"] == []
    assert overview["earlierJourneys"][0]["checkIns"][0]["note"] == "Before"


def test_check_ins_beyond_the_limit_are_refused(client, journey, monkeypatch):
    monkeypatch.setattr(operations, "MAX_CHECK_IN_COUNT", 1)
    add_check_in(client)

    assert add_check_in(client).json["code"] == "check_in_limit_reached"


def test_the_query_count_does_not_grow_with_check_ins(client, journey):
    add_check_in(client)
    initial_count = count_queries(lambda: client.get("/journey"))
    for _ in range(4):
        add_check_in(client, photoUrl=upload_image(client).json["url"])

    assert count_queries(lambda: client.get("/journey")) == initial_count
