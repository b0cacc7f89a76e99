"""Reads the settings from environment variables. docs/deployment.md lists them."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from babel.numbers import is_currency
from sqlalchemy import URL, make_url

MAX_JSON_BODY_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
CONNECT_TIMEOUT_SECONDS = 3


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def require_variable(environ: Mapping[str, str], name: str) -> str:
    value = environ.get(name, "").strip()
    if not value:
        raise ConfigurationError(f"The environment variable {name} is required")
    return value


def parse_database_url(value: str) -> URL:
    """Select the psycopg 3 driver, which a plain postgresql:// address does not."""
    return make_url(value).set(drivername="postgresql+psycopg")


def load_config(environ: Mapping[str, str]) -> dict[str, Any]:
    redis_url = require_variable(environ, "REDIS_URL")
    currency = environ.get("STORE_CURRENCY", "EUR").upper()
    if not is_currency(currency):
        raise ConfigurationError(f"STORE_CURRENCY={currency!r} is not an ISO 4217 code")

    return {
        "SECRET_KEY": require_variable(environ, "SECRET_KEY"),
        "SQLALCHEMY_DATABASE_URI": parse_database_url(require_variable(environ, "DATABASE_URL")),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            # Statement parameters include email addresses, which must stay out of logged errors.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # A prepared statement gets a generic plan, which ignores how selective a filter is.
                "prepare_threshold": None,
            },
        },
        "DATABASE_SETUP_HINT": "Check DATABASE_URL, then run `flask db upgrade`.",
        "REDIS_URL": redis_url,
        "STORE_CURRENCY": currency,
        # The payment page may only return to these. The scheme is set in app.json.
        "APP_URL_SCHEMES": environ.get("APP_URL_SCHEMES", "tresswise").split(","),
        "ORDER_RETENTION_DAYS": int(environ.get("ORDER_RETENTION_DAYS", "3650")),
        "TRUSTED_PROXY_COUNT": int(environ.get("TRUSTED_PROXY_COUNT", "0")),
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        # The cookie is the admin's; the API sets none.
        "SESSION_COOKIE_NAME": "tresswise_admin",
        "SESSION_COOKIE_PATH": "/admin",
        "SESSION_COOKIE_SECURE": True,
        "SESSION_COOKIE_HTTPONLY": True,
        "SESSION_COOKIE_SAMESITE": "Lax",
        # A CSRF token lasts as long as its session, so that a long edit can still be saved.
        "WTF_CSRF_TIME_LIMIT": None,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "socket_timeout": CONNECT_TIMEOUT_SECONDS,
        },
        "RATELIMIT_APPLICATION": environ.get("REQUEST_LIMIT_PER_ADDRESS", "1200/minute"),
        "CODE_LIMIT_PER_ADDRESS": environ.get("CODE_LIMIT_PER_ADDRESS", "30/hour"),
        "CODE_LIMIT_PER_EMAIL": environ.get("CODE_LIMIT_PER_EMAIL", "5/hour"),
    }
