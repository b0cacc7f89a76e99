"""Six-digit sign-in codes, shared by the app and the admin."""

import logging
import secrets
from datetime import timedelta

import sqlalchemy as sa
from flask import current_app
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from tresswise.auth.models import SignInCode
from tresswise.database import db, get_utc_now
from tresswise.errors import ApiError
from tresswise.mail.mailer import MailDeliveryError
from tresswise.rate_limits import consume_rate_limit, reset_rate_limit
from tresswise.services import get_services

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
# Bounds guessing when each new code brings five new attempts.
FAILED_ATTEMPT_LIMIT_PER_EMAIL = "20/day"


def send_sign_in_code(email: str, client_address: str) -> None:
    """Email a new code, which replaces the earlier one. No account is read or created."""
    config = current_app.config
    consume_rate_limit(config["CODE_LIMIT_PER_ADDRESS"], "codes_per_address", client_address)
    consume_rate_limit(config["CODE_LIMIT_PER_EMAIL"], "codes_per_email", email)

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": generate_password_hash(code),
        "expires_at": get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    email_code(email, code)


def email_code(email: str, code: str) -> None:
    # Sent during the request, because a queued message would store the code unhashed.
    body = (
        f"Your Tresswise sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    try:
        get_services().mailer.send_email(email, "Your Tresswise sign-in code", body)
    except MailDeliveryError as error:
        logger.warning("Sign-in code not sent: %s", error)
        raise ApiError(
            503, "mail_unavailable", "We couldn't send your code. Check the address and try again."
        ) from None


def redeem_sign_in_code(email: str, code: str) -> None:
    """Use up the code or raise ApiError. Commits a wrong attempt, so that it stays counted."""
    stored_code = db.session.scalar(
        sa.select(SignInCode).where(SignInCode.email == email).with_for_update()
    )
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        raise ApiError(422, "code_expired", "That code has expired. Ask for a new one.")
    if stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise ApiError(422, "code_attempts_exceeded", "Too many tries. Ask for a new code.")

    consume_rate_limit(FAILED_ATTEMPT_LIMIT_PER_EMAIL, "attempts_per_email", email)
    if not check_password_hash(stored_code.code_hash, code):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(
            422,
            "code_invalid",
            "That code isn't right. Check it and try again.",
            details={"remainingAttemptCount": MAX_ATTEMPTS_PER_CODE - stored_code.attempt_count},
        )

    reset_rate_limit(FAILED_ATTEMPT_LIMIT_PER_EMAIL, "attempts_per_email", email)
    db.session.delete(stored_code)
