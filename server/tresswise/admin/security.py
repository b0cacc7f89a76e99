"""The checks and headers of every request below /admin, so that no page can omit them."""

import uuid

from flask import Response, abort, g, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import validate_csrf
from wtforms import ValidationError

from tresswise.config import MULTIPART_OVERHEAD_BYTES
from tresswise.database import db
from tresswise.editors.models import Editor
from tresswise.editors.operations import renew_editor_session
from tresswise.errors import ApiError
from tresswise.imports.tables import MAX_FILE_BYTES
from tresswise.schemas import UNSTORABLE_CHARACTER

SESSION_ID_KEY = "editor_session_id"
PUBLIC_BLUEPRINTS = {"admin_assets", "admin_sign_in"}

# Well above the limit for a photo, so that a large one gets a field error and the form survives.
MAX_PRODUCT_FORM_BYTES = 32 * 1024 * 1024
BODY_LIMITS_BY_ENDPOINT = {
    "admin_products.create_view": MAX_PRODUCT_FORM_BYTES,
    "admin_products.edit_view": MAX_PRODUCT_FORM_BYTES,
    "admin_imports.upload_file": MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
}

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; font-src 'self'; "
    "connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)


def get_current_editor() -> Editor:
    return g.editor


def is_admin_request() -> bool:
    return request.path == "/admin" or request.path.startswith("/admin/")


def guard_admin_request() -> ResponseReturnValue | None:
    if not is_admin_request():
        return None
    if request.blueprint not in PUBLIC_BLUEPRINTS:
        session_id = session.get(SESSION_ID_KEY)
        g.editor = renew_editor_session(uuid.UUID(session_id)) if session_id else None
        db.session.commit()
        if g.editor is None:
            return redirect(url_for("admin_sign_in.request_code"))
    if request.endpoint in BODY_LIMITS_BY_ENDPOINT:
        request.max_content_length = BODY_LIMITS_BY_ENDPOINT[request.endpoint]
    if request.method not in ("GET", "HEAD", "OPTIONS"):
        verify_csrf_token()
    validate_query_string()
    return None


def validate_query_string() -> None:
    for name, value in request.args.items():
        # Flask-Admin passes a list's arguments to `url_for`, which reserves these names.
        is_reserved = name in ("self", "endpoint") or name.startswith("_")
        if is_reserved or UNSTORABLE_CHARACTER.search(value):
            abort(400)


def verify_csrf_token() -> None:
    try:
        validate_csrf(request.form.get("csrf_token"))
    except ValidationError:
        raise ApiError(
            400, "csrf_failed", "This page has expired. Go back, reload it and try again."
        ) from None


def finish_admin_response(response: Response) -> Response:
    """Set the policy, and turn the JSON body of the application's error handlers into a page."""
    if not is_admin_request():
        return response
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    if response.status_code >= 400 and (error := response.get_json(silent=True)):
        response.set_data(
            render_template("error.html", status=response.status_code, message=error["message"])
        )
        response.mimetype = "text/html"
    return response
