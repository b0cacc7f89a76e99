"""Request rate limits, counted in Redis."""

import hashlib
import hmac
import math
import time

import limits
from flask import current_app
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from tresswise.accounts.models import User
from tresswise.errors import ApiError

limiter = Limiter(key_func=get_remote_address)


def get_sender_key(user: User | None) -> str:
    """Count a signed-in user by account, and a guest by client address."""
    return str(user.id) if user else get_remote_address()


def hash_subject(subject: str) -> str:
    """Keep email addresses out of Redis."""
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, subject.encode(), hashlib.sha256).hexdigest()


def consume_rate_limit(limit: str, scope: str, subject: str, *, cost: int = 1) -> None:
    """Atomically count `cost` uses of `limit`, such as "5/hour", and raise a 429 beyond it."""
    item = limits.parse(limit)
    key = hash_subject(subject)
    if not limiter.limiter.hit(item, scope, key, cost=cost):
        reset_time = limiter.limiter.get_window_stats(item, scope, key).reset_time
        raise ApiError.from_status(429, retry_after_seconds=math.ceil(reset_time - time.time()))


def reset_rate_limit(limit: str, scope: str, subject: str) -> None:
    limiter.limiter.clear(limits.parse(limit), scope, hash_subject(subject))
