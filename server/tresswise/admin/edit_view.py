"""The base of the pages that create and edit records, with their audit entries."""

from collections.abc import Sequence
from typing import Any, ClassVar

import sqlalchemy as sa
from flask import abort, flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_form_data
from psycopg.errors import UniqueViolation

from tresswise.admin.forms import RecordForm, Snapshot, compute_version, find_changed_values
from tresswise.admin.list_view import ListView
from tresswise.admin.security import get_current_editor
from tresswise.audit.models import AuditEntry, FieldChange, SubjectType
from tresswise.audit.operations import Subject, list_changes, record_audit_entry
from tresswise.database import db

HISTORY_LENGTH = 5


class EditView(ListView):
    form: type[RecordForm]
    subject_type: ClassVar[SubjectType]
    # What the pages call one record: "shipping rate".
    noun: ClassVar[str]

    can_create = True
    can_edit = True
    edit_template = "edit.html"

    def get_record_name(self, record: Any) -> str:
        raise NotImplementedError

    def is_deletable(self, record: Any) -> bool:
        return False

    def lock_dependencies(self) -> None:
        """Take the locks that must precede the record's own."""

    def save_record(self, form: Any, record: Any) -> None:
        form.write_record(record)
        db.session.add(record)

    def handle_change(self, record: Any, changes: Sequence[FieldChange]) -> None:
        """Runs before the commit, when a save has changed a value."""

    def create_form(self, obj: Any = None) -> RecordForm:
        return self.form(get_form_data())

    def take_snapshot(self, record: Any) -> Snapshot:
        return self.form(record=record).take_snapshot()

    def lock_requested_record(self) -> Any:
        self.lock_dependencies()
        return self.get_requested_record(lock=True)

    def audit_action(self, action: str, record: Any, changes: Sequence[FieldChange] = ()) -> None:
        subject = Subject(
            self.subject_type, str(self.get_pk_value(record)), self.get_record_name(record)
        )
        record_audit_entry(get_current_editor().email, action, subject, changes)

    def list_history(self, record: Any) -> Sequence[AuditEntry]:
        return db.session.scalars(
            sa.select(AuditEntry)
            .where(AuditEntry.subject_id == str(self.get_pk_value(record)))
            .order_by(AuditEntry.created_at.desc())
            .limit(HISTORY_LENGTH)
        ).all()

    def redirect_to_record(self, record: Any) -> ResponseReturnValue:
        return redirect(self.get_url(".edit_view", id=self.get_pk_value(record)))

    @expose("/new/", methods=("GET", "POST"))
    def create_view(self) -> ResponseReturnValue:
        if not self.can_create:
            abort(404)
        form = self.create_form()
        if request.method != "POST":
            return self.render(self.edit_template, form=form, record=None)

        self.lock_dependencies()
        record = self.model_class()
        if form.validate() and self.commit_form(form, record, "Created", before={}):
            flash(f"{self.noun.capitalize()} created.", "positive")
            return self.redirect_to_record(record)
        return self.render(self.edit_template, form=form, record=None), 422

    @expose("/edit/", methods=("GET", "POST"))
    def edit_view(self) -> ResponseReturnValue:
        is_submitted = request.method == "POST"
        record = self.lock_requested_record() if is_submitted else self.get_requested_record()
        snapshot = self.take_snapshot(record)
        form = self.form(get_form_data(), record)
        page = {"form": form, "record": record, "version": compute_version(snapshot)}
        if not is_submitted:
            return self.render(self.edit_template, **page)

        # The page keeps what was typed and gets the current version, so a second save overwrites.
        if changed_values := find_changed_values(request.form.get("version", ""), snapshot):
            return self.render(self.edit_template, changed_values=changed_values, **page), 409
        if form.validate() and self.commit_form(form, record, "Edited", before=snapshot):
            flash(f"{self.noun.capitalize()} saved.", "positive")
            return self.redirect_to_record(record)
        return self.render(self.edit_template, **page), 422

    def commit_form(self, form: RecordForm, record: Any, action: str, before: Snapshot) -> bool:
        """Return False when another transaction took a unique value after validation."""
        try:
            self.save_record(form, record)
            db.session.flush()
        except sa.exc.IntegrityError as error:
            if not isinstance(error.orig, UniqueViolation):
                raise
            db.session.rollback()
            flash(f"Someone has just saved the same {self.noun}.", "critical")
            return False
        if changes := list_changes(before, self.take_snapshot(record)):
            self.audit_action(action, record, changes)
            self.handle_change(record, changes)
        db.session.commit()
        return True

    @expose("/delete/", methods=("POST",))
    def delete_view(self) -> ResponseReturnValue:
        record = self.lock_requested_record()
        if not self.is_deletable(record):
            abort(404)
        self.audit_action("Deleted", record, list_changes(self.take_snapshot(record), {}))
        db.session.delete(record)
        db.session.commit()
        flash(f"{self.noun.capitalize()} deleted.", "positive")
        return redirect(self.get_url(".index_view"))
