"""Real WebSockets to a second app instance, which shares only PostgreSQL and Redis with `app`."""

import queue
import threading

import pytest
import socketio
import sqlalchemy as sa
from werkzeug.serving import make_server

from tests.support import shop
from tests.support.factories import UserFactory
from tresswise.app import create_app
from tresswise.auth.models import AuthSession
from tresswise.auth.tokens import start_session
from tresswise.database import db
from tresswise.orders.operations import cancel_order
from tresswise.realtime import disconnect_user, emit_to_user

EVENT_TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def server_url(migrated_app):
    socket_app = create_app(migrated_app.config, migrated_app.extensions["services"])
    migrated_app.extensions["celery"].set_default()
    migrated_app.extensions["celery"].set_current()
    server = make_server("127.0.0.1", 0, socket_app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(server_url):
    """Return a function that connects, and returns a queue of (event name, payload)."""
    sockets = []

    def connect(token):
        events = queue.Queue()
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        socket.on("*", lambda name, payload: events.put((name, payload)))
        socket.on("disconnect", lambda _reason: events.put(("disconnect", None)))
        socket.connect(
            server_url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=EVENT_TIMEOUT_SECONDS,
        )
        sockets.append(socket)
        return events

    yield connect
    for socket in sockets:
        socket.disconnect()


def sign_in(user):
    tokens = start_session(user)
    db.session.commit()
    return tokens


def read_event(events):
    return events.get(timeout=EVENT_TIMEOUT_SECONDS)


def assert_connected_without_events(user, events):
    """Events keep their order, so any earlier one would arrive before the marker."""
    emit_to_user(user.id, "marker", {})
    db.session.commit()
    assert read_event(events) == ("marker", {})


def test_owner_receives_the_status_change(client, user, product, connect_socket):
    order = shop.create_unpaid_order(client, product)
    events = connect_socket(sign_in(user).access_token)

    client.post(f"/orders/{order['id']}/cancel")

    assert read_event(events) == ("order_updated", {"orderId": order["id"], "status": "cancelled"})


def test_other_user_receives_nothing(client, processor, product, connect_socket):
    other_user = UserFactory()
    events = connect_socket(sign_in(other_user).access_token)

    shop.create_paid_order(client, processor, product)

    assert_connected_without_events(other_user, events)


def test_event_for_a_user_without_sessions_reaches_nobody(user, connect_socket):
    events = connect_socket(sign_in(user).access_token)

    emit_to_user(UserFactory().id, "order_updated", {})

    assert_connected_without_events(user, events)


def test_rolled_back_change_sends_nothing(client, user, product, connect_socket):
    order = shop.create_unpaid_order(client, product)
    events = connect_socket(sign_in(user).access_token)

    cancel_order(order["id"])
    db.session.rollback()

    assert_connected_without_events(user, events)


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
def test_invalid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(token)


def test_refresh_token_is_refused(user, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(sign_in(user).refresh_token)


def test_token_of_a_revoked_session_is_refused(user, connect_socket):
    access_token = sign_in(user).access_token
    db.session.execute(sa.delete(AuthSession))
    db.session.commit()

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(access_token)


def test_sign_out_closes_only_that_sessions_sockets(guest_client, user, connect_socket):
    tokens = sign_in(user)
    signed_out_events = connect_socket(tokens.access_token)
    other_device_events = connect_socket(sign_in(user).access_token)

    guest_client.post("/auth/sign-out", headers={"Authorization": f"Bearer {tokens.refresh_token}"})

    assert read_event(signed_out_events) == ("disconnect", None)
    assert_connected_without_events(user, other_device_events)


def test_disconnect_user_closes_every_socket(user, connect_socket):
    event_queues = [connect_socket(sign_in(user).access_token) for _ in range(2)]

    disconnect_user(user.id)
    db.session.commit()

    assert [read_event(events) for events in event_queues] == [("disconnect", None)] * 2
