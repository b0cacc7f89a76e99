"""The one error body of the API, and the handlers that produce it."""

import logging
from typing import Any

import redis.exceptions
import sqlalchemy.exc
from flask import Flask, Response, jsonify
from sqlalchemy.orm.exc import ObjectDeletedError
from werkzeug.exceptions import HTTPException

from tresswise.media.stores import MediaStoreError

logger = logging.getLogger(__name__)

HTTP_ERRORS = {
    400: ("bad_request", "We couldn't read that request."),
    401: ("unauthorized", "Please sign in again."),
    403: ("forbidden", "You don't have access to this."),
    404: ("not_found", "We couldn't find that."),
    405: ("method_not_allowed", "That action isn't available here."),
    413: ("payload_too_large", "That's too large to send."),
    429: ("rate_limited", "Too many tries. Please wait a little and try again."),
    500: ("internal_error", "Something went wrong on our side. Please try again."),
    503: ("service_unavailable", "Tresswise is briefly unavailable. Please try again soon."),
}
OUTAGE_EXCEPTIONS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.exceptions.ConnectionError,
    redis.exceptions.TimeoutError,
    MediaStoreError,
)
OUTAGE_RETRY_SECONDS = 5


class ApiError(Exception):
    """A refusal with a stable `code` for programs and a `message` for the app's users."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        details: dict[str, Any] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.details = details or {}
        self.retry_after_seconds = retry_after_seconds

    @classmethod
    def from_status(cls, status: int, *, retry_after_seconds: int | None = None) -> "ApiError":
        code, message = HTTP_ERRORS.get(status, HTTP_ERRORS[400 if status < 500 else 500])
        return ApiError(status, code, message, retry_after_seconds=retry_after_seconds)


class NotFoundError(ApiError):
    """The record does not exist, or belongs to another user."""

    def __init__(self) -> None:
        super().__init__(404, *HTTP_ERRORS[404])


class InvalidFieldsError(ApiError):
    """`fields` maps each camelCase field name to its messages."""

    def __init__(self, fields: dict[str, Any]) -> None:
        super().__init__(
            422, "validation_failed", "Please check what you entered.", details={"fields": fields}
        )


def build_error_response(error: ApiError) -> Response:
    response = jsonify(code=error.code, message=error.message, details=error.details)
    response.status_code = error.status
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_http_exception(exception: HTTPException) -> Response:
    response = build_error_response(ApiError.from_status(exception.code or 500))
    if valid_methods := getattr(exception, "valid_methods", None):
        response.allow.update(valid_methods)
    return response


def handle_outage(exception: Exception) -> Response:
    logger.error("A backing service is unavailable: %r", exception)
    return build_error_response(ApiError.from_status(503, retry_after_seconds=OUTAGE_RETRY_SECONDS))


def handle_deleted_record(_exception: ObjectDeletedError) -> Response:
    """A concurrent transaction, such as an account's purge, deleted a row that was in use."""
    return build_error_response(NotFoundError())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(ObjectDeletedError, handle_deleted_record)
    for exception_class in OUTAGE_EXCEPTIONS:
        app.register_error_handler(exception_class, handle_outage)
