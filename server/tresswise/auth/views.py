import uuid
from dataclasses import asdict
from typing import Any

from flask_jwt_extended import get_jwt
from flask_limiter.util import get_remote_address

from tresswise.accounts.operations import get_or_create_user
from tresswise.api import Blueprint
from tresswise.auth import codes, schemas, tokens
from tresswise.auth.decorators import get_current_user, require_refresh_token
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.realtime import disconnect_user

RESEND_AFTER_SECONDS = 30

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@blueprint.arguments(schemas.CodeRequestSchema, as_kwargs=True)
@blueprint.response(202, schemas.CodeReceiptSchema)
def request_code(email: str) -> dict[str, int]:
    """Email a sign-in code. The reply is the same whether or not the account exists."""
    codes.send_sign_in_code(email, get_remote_address())
    db.session.commit()
    return {"resend_after_seconds": RESEND_AFTER_SECONDS}


@blueprint.post("/verify")
@blueprint.arguments(schemas.CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, schemas.SignInSchema)
def verify_code(email: str, code: str) -> dict[str, Any]:
    """Exchange a code for tokens, creating the account on first use.

    Error codes: `code_invalid`, `code_expired`, `code_attempts_exceeded`.
    """
    codes.redeem_sign_in_code(email, code)
    user = get_or_create_user(email)
    token_pair = tokens.start_session(user)
    db.session.commit()
    return {**asdict(token_pair), "user": user}


@blueprint.post("/refresh")
@require_refresh_token
@blueprint.arguments(schemas.RefreshHeadersSchema, location="headers", as_kwargs=True)
@blueprint.response(200, schemas.TokenPairSchema)
def refresh_tokens(idempotency_key: uuid.UUID | None) -> tokens.TokenPair:
    """Exchange the refresh token, sent as the bearer token, for a new pair."""
    token_pair = tokens.rotate_tokens(get_jwt(), idempotency_key)
    db.session.commit()
    if token_pair is None:
        raise ApiError.from_status(401)
    return token_pair


@blueprint.post("/sign-out")
@require_refresh_token
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the session of the refresh token, sent as the bearer token."""
    session_id = uuid.UUID(get_jwt()["sid"])
    tokens.revoke_session(session_id)
    disconnect_user(get_current_user().id, session_id=session_id)
    db.session.commit()
