import sqlalchemy as sa
from flask import Response, abort, flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_redirect_target

from tresswise.accounts.models import User
from tresswise.admin.formatting import format_date
from tresswise.admin.list_view import ListView, Tab
from tresswise.admin.security import get_current_editor
from tresswise.audit.models import SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db
from tresswise.feedback.models import Feedback
from tresswise.media.models import MediaPurpose
from tresswise.media.operations import read_media_file

# Feedback disappears as soon as its sender asks for deletion.
IS_VISIBLE = ~sa.exists().where(
    User.id == Feedback.user_id, User.deletion_requested_at.is_not(None)
)
IS_NEW_FEEDBACK = IS_VISIBLE & ~Feedback.is_resolved


class FeedbackView(ListView):
    model_class = Feedback
    scope = IS_VISIBLE
    search_hint = "Words in the message"
    search_columns = (Feedback.message,)

    column_list = ("category", "message", "screenshot_id", "action")
    column_labels = {"category": "Kind", "screenshot_id": "Screenshot"}
    column_default_sort = ("created_at", True)

    def get_tabs(self) -> dict[str, Tab]:
        return {
            "new": Tab("New", ~Feedback.is_resolved),
            "resolved": Tab("Resolved", Feedback.is_resolved == sa.true()),
        }

    @expose("/screenshot/")
    def download_screenshot(self) -> Response:
        screenshot = self.get_requested_record().screenshot
        if screenshot is None or screenshot.purpose != MediaPurpose.FEEDBACK:
            abort(404)
        return Response(read_media_file(screenshot), mimetype="image/jpeg")

    @expose("/resolve/", methods=("POST",))
    def set_resolved(self) -> ResponseReturnValue:
        feedback = self.get_requested_record(lock=True)
        feedback.is_resolved = "is_resolved" in request.form
        action = "Resolved" if feedback.is_resolved else "Reopened"
        name = f"Feedback of {format_date(feedback.created_at)}"
        # Without the ID, the entry cannot be tied to a sender.
        subject = Subject(SubjectType.FEEDBACK, id="", name=name)
        record_audit_entry(get_current_editor().email, action, subject)
        db.session.commit()
        flash(f"Feedback {action.lower()}.", "positive")
        return redirect(get_redirect_target() or self.get_url(".index_view"))
