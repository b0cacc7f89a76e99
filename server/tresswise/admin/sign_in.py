"""Every address gets a code, so only the owner of a mailbox learns whether it is an editor's."""

import uuid

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_limiter.util import get_remote_address
from marshmallow import ValidationError

from tresswise.admin.security import SESSION_ID_KEY
from tresswise.auth.codes import redeem_sign_in_code, send_sign_in_code
from tresswise.auth.schemas import INVALID_EMAIL_MESSAGE, CodeRequestSchema, CodeVerificationSchema
from tresswise.database import db
from tresswise.editors.operations import find_editor, revoke_editor_session, start_editor_session
from tresswise.errors import ApiError

EMAIL_KEY = "sign_in_email"

blueprint = Blueprint("admin_sign_in", __name__, url_prefix="/admin")


@blueprint.route("/sign-in", methods=["GET", "POST"])
def request_code() -> ResponseReturnValue:
    if request.method != "POST":
        return render_template("sign_in/email.html")
    try:
        email = CodeRequestSchema().load({"email": request.form.get("email", "")})["email"]
        send_sign_in_code(email, get_remote_address())
    except ValidationError:
        return render_template("sign_in/email.html", error=INVALID_EMAIL_MESSAGE), 422
    except ApiError as error:
        return render_template("sign_in/email.html", error=error.message), error.status
    db.session.commit()
    session[EMAIL_KEY] = email
    return redirect(url_for(".verify_code"))


@blueprint.route("/sign-in/code", methods=["GET", "POST"])
def verify_code() -> ResponseReturnValue:
    email = session.get(EMAIL_KEY)
    if email is None:
        return redirect(url_for(".request_code"))
    if request.method != "POST":
        return render_template("sign_in/code.html", email=email)
    try:
        values = {"email": email, "code": request.form.get("code", "")}
        redeem_sign_in_code(**CodeVerificationSchema().load(values))
    except ValidationError:
        return render_template("sign_in/code.html", email=email, error="Enter the six digits."), 422
    except ApiError as error:
        return render_template("sign_in/code.html", email=email, error=error.message), error.status

    end_current_session()
    editor = find_editor(email)
    if editor:
        session[SESSION_ID_KEY] = str(start_editor_session(editor).id)
    else:
        flash(f"{email} isn't an editor. Ask whoever runs the shop to add you.", "critical")
    db.session.commit()
    return redirect(url_for("admin.index" if editor else ".request_code"))


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_current_session()
    db.session.commit()
    return redirect(url_for(".request_code"))


def end_current_session() -> None:
    """Also discards the CSRF secret, so that one set before sign-in does not outlive it."""
    if session_id := session.get(SESSION_ID_KEY):
        revoke_editor_session(uuid.UUID(session_id))
    session.clear()
