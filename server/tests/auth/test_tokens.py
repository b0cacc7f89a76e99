import uuid
from datetime import timedelta

import pytest
import time_machine

from tresswise.auth.tokens import start_session
from tresswise.database import db, get_utc_now


@pytest.fixture
def tokens(user):
    token_pair = start_session(user)
    db.session.commit()
    return token_pair


def create_headers(token):
    return {"Authorization": f"Bearer {token}"}


def refresh_tokens(client, refresh_token, idempotency_key=None):
    key_header = {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}
    return client.post("/auth/refresh", headers={**create_headers(refresh_token), **key_header})


def advance_clock(**duration):
    return time_machine.travel(get_utc_now() + timedelta(**duration))


def test_access_token_expires_after_fifteen_minutes(guest_client, tokens):
    with advance_clock(minutes=16):
        reply = guest_client.get("/me", headers=create_headers(tokens.access_token))

    assert (reply.status_code, reply.json["code"]) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(guest_client, tokens):
    assert guest_client.get("/me", headers=create_headers(tokens.refresh_token)).status_code == 401


def test_refresh_token_lasts_ninety_days_from_its_last_use(guest_client, tokens):
    with advance_clock(days=89):
        renewed_token = refresh_tokens(guest_client, tokens.refresh_token).json["refreshToken"]

    with advance_clock(days=180):
        assert refresh_tokens(guest_client, renewed_token).status_code == 401
    with advance_clock(days=178):
        assert refresh_tokens(guest_client, renewed_token).status_code == 200


def test_reuse_of_a_refresh_token_revokes_the_session(guest_client, tokens):
    renewed = refresh_tokens(guest_client, tokens.refresh_token, uuid.uuid4()).json

    with advance_clock(minutes=1):
        reuse = refresh_tokens(guest_client, tokens.refresh_token, uuid.uuid4())
        account = guest_client.get("/me", headers=create_headers(renewed["accessToken"]))

    assert (reuse.status_code, account.status_code) == (401, 401)


def test_immediate_retry_is_within_the_grace_period(guest_client, tokens):
    refresh_tokens(guest_client, tokens.refresh_token)

    assert refresh_tokens(guest_client, tokens.refresh_token).status_code == 200


def test_late_retry_succeeds_with_the_same_idempotency_key(guest_client, tokens):
    idempotency_key = uuid.uuid4()
    refresh_tokens(guest_client, tokens.refresh_token, idempotency_key)

    with advance_clock(days=2):
        reply = refresh_tokens(guest_client, tokens.refresh_token, idempotency_key)

    assert reply.status_code == 200


def test_sign_out_revokes_the_access_token_at_once(guest_client, tokens):
    guest_client.post("/auth/sign-out", headers=create_headers(tokens.refresh_token))

    assert guest_client.get("/me", headers=create_headers(tokens.access_token)).status_code == 401
