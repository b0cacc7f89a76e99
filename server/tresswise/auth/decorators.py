"""View decorators that authenticate the caller and record that in the OpenAPI document."""

from collections.abc import Callable
from typing import Any

import flask_jwt_extended
from flask_jwt_extended import jwt_required

from tresswise.accounts.models import User
from tresswise.api import Blueprint

View = Callable[..., Any]

BEARER_TOKEN: dict[str, list[str]] = {"bearerToken": []}


def require_user(view: View) -> View:
    return jwt_required()(Blueprint.doc(security=[BEARER_TOKEN])(view))


def allow_guest(view: View) -> View:
    """Accept a request with no token. An expired token still gets a 401, so that it is renewed."""
    return jwt_required(optional=True)(Blueprint.doc(security=[BEARER_TOKEN, {}])(view))


def require_refresh_token(view: View) -> View:
    return jwt_required(refresh=True)(Blueprint.doc(security=[BEARER_TOKEN])(view))


def get_current_user() -> User:
    """Return the caller of a `require_user` view."""
    return flask_jwt_extended.get_current_user()


def get_optional_user() -> User | None:
    """Return the caller of an `allow_guest` view, or None for a guest."""
    return flask_jwt_extended.get_current_user()
