"""Live events over Socket.IO, passed between processes through Redis.

An event only tells the app to fetch again, so a lost one loses nothing. Each socket joins the room
of its sign-in session, and events go only to sessions that still exist.
"""

import uuid
from datetime import timedelta
from typing import Any, cast

import sqlalchemy as sa
from flask import Flask, current_app, request, session
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from redis import Redis
from socketio import RedisManager

from tresswise.auth.models import AuthSession
from tresswise.config import CONNECT_TIMEOUT_SECONDS
from tresswise.database import db, run_after_commit
from tresswise.errors import OUTAGE_EXCEPTIONS

# Bounds the entries left by a process that was killed.
SOCKET_REGISTRY_LIFETIME = timedelta(days=7)


def init_realtime(app: Flask) -> None:
    redis_url = app.config["REDIS_URL"]
    redis_options = {"socket_connect_timeout": CONNECT_TIMEOUT_SECONDS}
    app.extensions["socket_registry"] = Redis.from_url(
        redis_url,
        socket_timeout=CONNECT_TIMEOUT_SECONDS,
        socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )
    socketio = SocketIO(
        app,
        async_mode="threading",
        client_manager=RedisManager(redis_url, redis_options=redis_options),
        transports=["websocket"],
        # Sockets authenticate with a token and never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=4096,
    )
    socketio.on_event("connect", accept_connection)
    socketio.on_event("disconnect", unregister_socket)


def get_socketio() -> SocketIO:
    return current_app.extensions["socketio"]


def get_socket_registry() -> Redis:
    """One hash for each user maps socket IDs to session IDs, across all processes."""
    return current_app.extensions["socket_registry"]


def build_registry_key(user_id: uuid.UUID) -> str:
    return f"sockets:{user_id}"


def get_socket_id() -> str:
    return request.sid  # type: ignore[attr-defined]


def find_token_session(auth: object) -> AuthSession | None:
    """`decode_token` also accepts refresh tokens and tokens of revoked sessions."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return None
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    if claims["type"] != "access":
        return None
    return db.session.get(AuthSession, uuid.UUID(claims["sid"]))


def accept_connection(auth: object = None) -> bool:
    try:
        auth_session = find_token_session(auth)
        if auth_session:
            register_socket(auth_session)
    except OUTAGE_EXCEPTIONS:
        # A refusal makes the app try again; an exception would leave it waiting.
        return False
    return auth_session is not None


def register_socket(auth_session: AuthSession) -> None:
    registry_key = session["registry_key"] = build_registry_key(auth_session.user_id)
    get_socket_registry().hset(registry_key, get_socket_id(), str(auth_session.id))
    get_socket_registry().expire(registry_key, SOCKET_REGISTRY_LIFETIME)
    join_room(str(auth_session.id))


def unregister_socket(_reason: str) -> None:
    get_socket_registry().hdel(session["registry_key"], get_socket_id())


def emit_to_user(user_id: uuid.UUID, event_name: str, payload: dict[str, Any]) -> None:
    """Send an event to the user's open apps once the current transaction commits."""
    session_ids = db.session.scalars(
        sa.select(AuthSession.id).where(AuthSession.user_id == user_id)
    )
    # Socket.IO takes an empty list of rooms to mean every client.
    if rooms := [str(session_id) for session_id in session_ids]:
        run_after_commit(lambda: get_socketio().emit(event_name, payload, to=rooms))


def disconnect_user(user_id: uuid.UUID, *, session_id: uuid.UUID | None = None) -> None:
    """After the commit, close the user's sockets in every process: all, or one session's."""

    def close_sockets() -> None:
        registry_key = build_registry_key(user_id)
        sockets = cast(dict[bytes, bytes], get_socket_registry().hgetall(registry_key))
        for socket_id, socket_session_id in sockets.items():
            if session_id is None or socket_session_id.decode() == str(session_id):
                get_socketio().server.disconnect(socket_id.decode())
                get_socket_registry().hdel(registry_key, socket_id.decode())

    run_after_commit(close_sockets)
