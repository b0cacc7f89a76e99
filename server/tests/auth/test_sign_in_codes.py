import re
from datetime import timedelta

import pytest
import sqlalchemy as sa
import time_machine

from tests.support.concurrency import run_concurrently
from tresswise.auth.models import SignInCode
from tresswise.database import db, get_utc_now

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(guest_client, services):
    def request_and_read_code(email=EMAIL):
        assert guest_client.post("/auth/code", json={"email": email}).status_code == 202
        return re.search(r"\d{6}", services.mailer.sent_emails[-1].body).group()

    return request_and_read_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_emailed_code_signs_in_a_new_user(guest_client, request_code):
    reply = verify_code(guest_client, request_code()).json

    account = guest_client.get("/me", headers={"Authorization": f"Bearer {reply['accessToken']}"})
    assert account.json["email"] == EMAIL
    assert account.json["chemicallyTreated"] is None


def test_email_case_and_spaces_do_not_matter(guest_client, request_code, user):
    code = request_code(f"  {user.email.upper()} ")

    assert verify_code(guest_client, code, user.email.title()).json["user"]["id"] == str(user.id)


def test_reply_does_not_reveal_whether_the_account_exists(guest_client, user):
    known = guest_client.post("/auth/code", json={"email": user.email})
    unknown = guest_client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert db.session.scalar(sa.select(SignInCode.code_hash)).startswith("scrypt:")
    assert db.session.scalar(sa.select(SignInCode.code_hash)) != code


def test_code_works_once_under_concurrent_requests(app, request_code):
    code = request_code()

    replies = run_concurrently([lambda: verify_code(app.test_client(), code)] * 4)

    assert sorted(reply.status_code for reply in replies) == [200, 422, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 422)])
def test_code_lasts_ten_minutes(guest_client, request_code, minutes, expected_status):
    code = request_code()

    with time_machine.travel(get_utc_now() + timedelta(minutes=minutes)):
        assert verify_code(guest_client, code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_total(app, request_code):
    wrong_code = get_wrong_code(request_code())

    replies = run_concurrently([lambda: verify_code(app.test_client(), wrong_code)] * 9)

    error_codes = [reply.json["code"] for reply in replies]
    assert error_codes.count("code_invalid") == 5
    assert error_codes.count("code_attempts_exceeded") == 4


def test_correct_code_is_refused_after_five_wrong_attempts(guest_client, request_code):
    code = request_code()
    for _ in range(5):
        verify_code(guest_client, get_wrong_code(code))

    assert verify_code(guest_client, code).json["code"] == "code_attempts_exceeded"


def test_failed_attempts_are_limited_across_new_codes(guest_client, request_code):
    for _ in range(4):
        wrong_code = get_wrong_code(request_code())
        for _ in range(5):
            verify_code(guest_client, wrong_code)

    assert verify_code(guest_client, request_code()).json["code"] == "rate_limited"


def test_sends_are_limited_per_email(guest_client, request_code):
    for _ in range(5):
        request_code()

    reply = guest_client.post("/auth/code", json={"email": EMAIL})

    assert reply.status_code == 429
    assert 0 < int(reply.headers["Retry-After"]) <= 3601


def test_sends_are_limited_per_client_address(app, guest_client, request_code):
    app.config["CODE_LIMIT_PER_ADDRESS"] = "1/hour"
    request_code("first@example.com")

    reply = guest_client.post(
        "/auth/code", json={"email": EMAIL}, headers={"X-Forwarded-For": "203.0.113.9"}
    )

    assert reply.status_code == 429


def test_mail_outage_keeps_the_earlier_code_valid(guest_client, request_code, services):
    code = request_code()
    services.mailer.is_available = False

    assert guest_client.post("/auth/code", json={"email": EMAIL}).json["code"] == "mail_unavailable"
    assert verify_code(guest_client, code).status_code == 200


@pytest.mark.parametrize("email", ["", "sam", "a@example.com\nBcc: b@example.com", "a\0@b.co", 7])
def test_invalid_email_gets_a_field_error(guest_client, email):
    reply = guest_client.post("/auth/code", json={"email": email})

    assert reply.status_code == 422
    assert list(reply.json["details"]["fields"]) == ["email"]
