import pytest
import sqlalchemy as sa

from tests.support.images import upload_image
from tresswise.database import db
from tresswise.feedback.models import Feedback


def submit_feedback(client, **overrides):
    return client.post("/feedback", json={"category": "idea", "message": "Hello", **overrides})


def load_feedback():
    return db.session.scalars(sa.select(Feedback)).one()


def test_feedback_is_stored_with_its_sender_and_screenshot(client, user):
    screenshot = upload_image(client, purpose="feedback").json

    submit_feedback(client, message="<b>Bold</b> idea", screenshotUrl=screenshot["url"])

    feedback = load_feedback()
    assert (feedback.user_id, feedback.message) == (user.id, "<b>Bold</b> idea")
    assert str(feedback.screenshot_id) == screenshot["id"]


def test_guest_can_send_feedback(guest_client):
    submit_feedback(guest_client)

    assert load_feedback().user_id is None


@pytest.mark.parametrize(
    ("message", "expected_status"), [(" ", 422), ("é" * 2000, 201), ("é" * 2001, 422)]
)
def test_message_has_one_to_two_thousand_characters(client, message, expected_status):
    assert submit_feedback(client, message=message).status_code == expected_status


def test_scan_photo_cannot_become_a_screenshot(client):
    url = upload_image(client, purpose="scan").json["url"]

    assert submit_feedback(client, screenshotUrl=url).status_code == 422


def test_feedback_is_rate_limited(client):
    statuses = [submit_feedback(client).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [429]
