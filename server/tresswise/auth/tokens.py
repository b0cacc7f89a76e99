"""Access tokens and rotating refresh tokens, both tied to an AuthSession row."""

import functools
import uuid
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

import sqlalchemy as sa
from flask import Response
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token

from tresswise.accounts.models import User
from tresswise.auth.models import AuthSession
from tresswise.database import db, get_utc_now
from tresswise.errors import ApiError, build_error_response

ROTATION_GRACE_PERIOD = timedelta(seconds=30)

jwt = JWTManager()


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@functools.cache
def build_session_user_query() -> sa.Select[tuple[User]]:
    """Every signed-in request runs it, so it is built once."""
    return sa.select(User).join(AuthSession).where(AuthSession.id == sa.bindparam("session_id"))


@jwt.user_lookup_loader
def find_token_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    """Return None when the token's session is revoked."""
    return db.session.scalar(build_session_user_query(), {"session_id": uuid.UUID(claims["sid"])})


@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.unauthorized_loader
@jwt.user_lookup_error_loader
def reject_token(*_arguments: Any) -> Response:
    return build_error_response(ApiError.from_status(401))


def issue_tokens(session: AuthSession) -> TokenPair:
    subject = str(session.user_id)
    claims = {"sid": str(session.id)}
    return TokenPair(
        access_token=create_access_token(subject, additional_claims=claims),
        refresh_token=create_refresh_token(
            subject, additional_claims={**claims, "generation": session.generation}
        ),
    )


def start_session(user: User) -> TokenPair:
    session = AuthSession(user_id=user.id)
    db.session.add(session)
    db.session.flush()
    return issue_tokens(session)


def rotate_tokens(claims: dict[str, Any], idempotency_key: uuid.UUID | None) -> TokenPair | None:
    """Exchange a refresh token. Reuse of an old one revokes the session and returns None."""
    session = db.session.get(AuthSession, uuid.UUID(claims["sid"]), with_for_update=True)
    if session is None:
        return None

    if claims["generation"] == session.generation:
        session.generation += 1
        session.rotated_at = get_utc_now()
        session.rotation_idempotency_key = idempotency_key
    elif not is_retry_of_last_rotation(session, claims["generation"], idempotency_key):
        db.session.delete(session)
        return None
    return issue_tokens(session)


def is_retry_of_last_rotation(
    session: AuthSession, generation: int, idempotency_key: uuid.UUID | None
) -> bool:
    """A client that lost the reply retries at once, or much later with the same key."""
    if generation != session.generation - 1:
        return False
    has_same_key = idempotency_key is not None and (
        idempotency_key == session.rotation_idempotency_key
    )
    return has_same_key or get_utc_now() - session.rotated_at <= ROTATION_GRACE_PERIOD


def revoke_session(session_id: uuid.UUID) -> None:
    db.session.execute(sa.delete(AuthSession).where(AuthSession.id == session_id))
