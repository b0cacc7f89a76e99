"""Records a trichologist's review of a record, and clears it at the next edit."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from typing import Any

import wtforms
from flask import flash, request
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_form_data
from wtforms.validators import DataRequired

from tresswise.admin.edit_view import EditView
from tresswise.admin.fields import TextField
from tresswise.admin.forms import RecordForm, compute_version, find_changed_values
from tresswise.audit.models import FieldChange
from tresswise.audit.operations import list_changes
from tresswise.database import db, get_utc_now

# The furthest that an editor's clock can be ahead of UTC.
MAX_UTC_OFFSET = timedelta(hours=14)


class ReviewForm(RecordForm):
    reviewer_name = TextField("Trichologist's name", max_length=120, is_required=True)
    reviewer_credential = TextField(
        "Credential", max_length=120, is_required=True, description="As it follows their name."
    )
    reviewed_on = wtforms.DateField("Reviewed on", [DataRequired("Enter a date.")])

    def validate_reviewed_on(self, field: wtforms.DateField) -> None:
        if field.data and field.data > (get_utc_now() + MAX_UTC_OFFSET).date():
            raise wtforms.ValidationError("A review can't be in the future.")


class ReviewedEditView(EditView):
    """For a model with ReviewMixin."""

    can_review = True
    # The labels of the fields whose change keeps the review.
    unreviewed_labels: Collection[str] = ()

    def handle_change(self, record: Any, changes: Sequence[FieldChange]) -> None:
        if record.review and any(item["label"] not in self.unreviewed_labels for item in changes):
            self.withdraw_review(record, "Review cleared by an edit")
            flash("The trichologist's review was cleared, because it was of the earlier version.")

    def withdraw_review(self, record: Any, action: str) -> None:
        changes = list_changes(ReviewForm(record=record).take_snapshot(), {})
        self.audit_action(action, record, changes)
        record.clear_review()

    @expose("/review/", methods=("GET", "POST"))
    def record_review(self) -> ResponseReturnValue:
        is_submitted = request.method == "POST"
        record = self.lock_requested_record() if is_submitted else self.get_requested_record()
        snapshot = self.take_snapshot(record)
        form = ReviewForm(get_form_data(), record)
        page = {
            "form": form,
            "record": record,
            "snapshot": snapshot,
            "version": compute_version(snapshot),
        }
        if not is_submitted:
            return self.render("review.html", **page)
        if changed_values := find_changed_values(request.form.get("version", ""), snapshot):
            return self.render("review.html", changed_values=changed_values, **page), 409
        if not form.validate():
            return self.render("review.html", **page), 422

        changes = list_changes(ReviewForm(record=record).take_snapshot(), form.take_snapshot())
        form.write_record(record)
        self.audit_action("Review recorded", record, changes)
        db.session.commit()
        flash("Review recorded. The app shows it until the next edit.", "positive")
        return self.redirect_to_record(record)

    @expose("/review/remove/", methods=("POST",))
    def remove_review(self) -> ResponseReturnValue:
        record = self.lock_requested_record()
        if record.review:
            self.withdraw_review(record, "Review removed")
            db.session.commit()
        flash("Review removed.", "positive")
        return self.redirect_to_record(record)
