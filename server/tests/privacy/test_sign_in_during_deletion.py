import re
import time
from concurrent.futures import ThreadPoolExecutor

import sqlalchemy as sa

from tresswise.auth import tokens
from tresswise.database import db

LOCK_WAIT_QUERY = sa.text(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_until_blocked(request_future):
    while not request_future.done():
        with db.engine.connect() as connection:
            if connection.scalar(LOCK_WAIT_QUERY):
                return
        time.sleep(0.01)


def test_session_that_starts_during_the_request_is_revoked(
    user, client, guest_client, services, stopped_worker, monkeypatch
):
    guest_client.post("/auth/code", json={"email": user.email})
    code = re.search(r"\d{6}", services.mailer.sent_emails[-1].body).group()
    start_session = tokens.start_session

    with ThreadPoolExecutor() as executor:

        def start_session_during_deletion(signed_in_user):
            wait_until_blocked(executor.submit(client.delete, "/me"))
            return start_session(signed_in_user)

        monkeypatch.setattr(tokens, "start_session", start_session_during_deletion)
        reply = guest_client.post("/auth/verify", json={"email": user.email, "code": code})

    headers = {"Authorization": f"Bearer {reply.json['accessToken']}"}
    assert guest_client.get("/me", headers=headers).status_code == 401
