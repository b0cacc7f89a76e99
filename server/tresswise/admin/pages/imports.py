import tempfile

import sqlalchemy as sa
from flask import Response, flash, redirect, request, send_file
from flask.typing import ResponseReturnValue
from flask_admin import BaseView, expose

from tresswise.admin.formatting import format_count, get_store_currency
from tresswise.admin.list_view import get_requested_page_index, get_requested_uuid
from tresswise.admin.security import get_current_editor
from tresswise.audit.models import FieldChange, SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db, get_utc_now
from tresswise.errors import NotFoundError
from tresswise.imports import operations
from tresswise.imports.exports import export_csv, export_xlsx
from tresswise.imports.models import ImportJob, ImportStatus
from tresswise.imports.steps import lock_job
from tresswise.imports.tables import MAX_FILE_BYTES, MAX_ROW_COUNT, ImportFileError

RECENT_JOB_COUNT = 20
ISSUE_PAGE_SIZE = 100
EXPORTERS = {"csv": export_csv, "xlsx": export_xlsx}


def lock_requested_job() -> ImportJob:
    job = lock_job(get_requested_uuid())
    if job is None:
        raise NotFoundError
    return job


def audit_job_action(action: str, job: ImportJob) -> None:
    counts = {"New products": job.created_count, "Updated products": job.updated_count}
    record_audit_entry(
        get_current_editor().email,
        action,
        Subject(SubjectType.IMPORT, str(job.id), job.file_name),
        [FieldChange(label=key, before="", after=format_count(counts[key])) for key in counts],
    )


class ImportView(BaseView):
    def render_index(self, error: str | None = None) -> str:
        jobs = db.session.scalars(
            sa.select(ImportJob).order_by(ImportJob.created_at.desc()).limit(RECENT_JOB_COUNT)
        )
        return self.render(
            "imports/index.html",
            jobs=jobs.all(),
            error=error,
            max_file_bytes=MAX_FILE_BYTES,
            max_row_count=MAX_ROW_COUNT,
        )

    @expose("/")
    def index(self) -> str:
        return self.render_index()

    @expose("/upload/", methods=("POST",))
    def upload_file(self) -> ResponseReturnValue:
        file = request.files.get("file")
        if file is None or not file.filename:
            return self.render_index("Choose a file."), 422
        try:
            job = operations.create_import_job(file.stream, file.filename, get_current_editor().id)
        except ImportFileError as error:
            return self.render_index(str(error)), 422
        db.session.commit()
        return redirect(self.get_url(".show_job", id=job.id))

    @expose("/job/")
    def show_job(self) -> str:
        job = db.get_or_404(ImportJob, get_requested_uuid())
        page = get_requested_page_index()
        issues = operations.list_import_issues(
            job.id, limit=ISSUE_PAGE_SIZE + 1, offset=page * ISSUE_PAGE_SIZE
        )
        return self.render(
            "imports/job.html",
            job=job,
            issues=issues[:ISSUE_PAGE_SIZE],
            page=page,
            has_next_page=len(issues) > ISSUE_PAGE_SIZE,
        )

    @expose("/confirm/", methods=("POST",))
    def confirm_job(self) -> ResponseReturnValue:
        job = lock_requested_job()
        if job.status == ImportStatus.CHECKED:
            audit_job_action("Started", job)
            # The import's price changes are logged under the editor who confirms it.
            job.editor_id = get_current_editor().id
            operations.confirm_import_job(job.id)
        db.session.commit()
        return redirect(self.get_url(".show_job", id=job.id))

    @expose("/discard/", methods=("POST",))
    def discard_job(self) -> ResponseReturnValue:
        job = lock_requested_job()
        if job.status == ImportStatus.COMPLETED:
            flash("The import had already finished.")
            return redirect(self.get_url(".show_job", id=job.id))
        if job.status == ImportStatus.IMPORTING:
            audit_job_action("Stopped", job)
            flash("Import stopped. The products already imported stay.", "positive")
        else:
            flash("File discarded.", "positive")
        operations.discard_import_job(job.id)
        db.session.commit()
        return redirect(self.get_url(".index"))

    @expose("/export.<any(csv, xlsx):extension>")
    def export_products(self, extension: str) -> Response:
        file = tempfile.TemporaryFile()  # noqa: SIM115 (the response closes it)
        EXPORTERS[extension](file, get_store_currency())
        file.seek(0)
        name = f"tresswise-products-{get_utc_now():%Y-%m-%d}.{extension}"
        return send_file(file, as_attachment=True, download_name=name)
