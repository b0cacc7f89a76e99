"""What the admin's import pages call."""

import uuid
from collections.abc import Sequence
from typing import IO

import sqlalchemy as sa

from tresswise.database import db
from tresswise.imports.models import ImportIssue, ImportJob, ImportStatus
from tresswise.imports.steps import lock_job
from tresswise.imports.tables import MAX_FILE_BYTES, check_file_size
from tresswise.imports.tasks import advance_import_job
from tresswise.jobs import enqueue_after_commit
from tresswise.schemas import UNSTORABLE_CHARACTER

MAX_FILE_NAME_LENGTH = 200


def create_import_job(file: IO[bytes], file_name: str, editor_id: uuid.UUID) -> ImportJob:
    """Store `file` and enqueue its dry run. Raise ImportFileError when it is too large."""
    content = file.read(MAX_FILE_BYTES + 1)
    check_file_size(len(content))
    file_name = UNSTORABLE_CHARACTER.sub("", file_name)[:MAX_FILE_NAME_LENGTH]
    job = ImportJob(file_name=file_name, content=content, editor_id=editor_id)
    db.session.add(job)
    db.session.flush()
    enqueue_after_commit(advance_import_job, str(job.id))
    return job


def confirm_import_job(job_id: uuid.UUID) -> None:
    """Start the import of a checked file. Does nothing in any other status."""
    job = lock_job(job_id)
    if job is None or job.status != ImportStatus.CHECKED:
        return
    job.status = ImportStatus.IMPORTING
    job.created_count = job.updated_count = job.unchanged_count = job.rejected_count = 0
    db.session.execute(sa.delete(ImportIssue).where(ImportIssue.job_id == job.id))
    enqueue_after_commit(advance_import_job, str(job.id))


def discard_import_job(job_id: uuid.UUID) -> None:
    """Delete the job, stopping it if it is running. Products already imported stay."""
    db.session.execute(sa.delete(ImportJob).where(ImportJob.id == job_id))


def list_import_issues(job_id: uuid.UUID, *, limit: int, offset: int = 0) -> Sequence[ImportIssue]:
    """Return rejections and then warnings, each in row order."""
    return db.session.scalars(
        sa.select(ImportIssue)
        .where(ImportIssue.job_id == job_id)
        .order_by(ImportIssue.is_warning, ImportIssue.row_number, ImportIssue.message)
        .limit(limit)
        .offset(offset)
    ).all()
