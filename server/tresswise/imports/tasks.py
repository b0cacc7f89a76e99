import uuid
from datetime import timedelta

import sqlalchemy as sa
from celery import shared_task

from tresswise.database import db, get_utc_now
from tresswise.errors import OUTAGE_EXCEPTIONS
from tresswise.imports.models import ImportJob, ImportStatus
from tresswise.imports.steps import check_file, fail_job, import_next_batch, lock_job
from tresswise.jobs import enqueue_after_commit, periodic_task
from tresswise.products.tasks import refresh_catalog_statistics

STALL_TIMEOUT = timedelta(minutes=1)
RETENTION_PERIOD = timedelta(days=30)
UNEXPECTED_ERROR_MESSAGE = (
    "The import stopped unexpectedly. Upload the file again: finished rows are not repeated."
)


@shared_task
def advance_import_job(job_id: str) -> None:
    """Run one step and enqueue the next, so that other jobs, such as emails, run in between."""
    job = lock_job(uuid.UUID(job_id), skip_locked=True)
    if job is None or not job.is_running:
        return
    try:
        if job.status == ImportStatus.CHECKING:
            check_file(job)
        else:
            import_next_batch(job)
        db.session.flush()
    except OUTAGE_EXCEPTIONS:
        raise  # `resume_stalled_import_jobs` repeats the step.
    except Exception:
        db.session.rollback()
        fail_job(job, UNEXPECTED_ERROR_MESSAGE)
        db.session.commit()
        raise
    if job.is_running:
        enqueue_after_commit(advance_import_job, job_id)
    elif job.status == ImportStatus.COMPLETED:
        enqueue_after_commit(refresh_catalog_statistics)
    db.session.commit()


@periodic_task(timedelta(minutes=1))
def resume_stalled_import_jobs() -> None:
    job_ids = db.session.scalars(
        sa.select(ImportJob.id).where(
            ImportJob.status.in_([ImportStatus.CHECKING, ImportStatus.IMPORTING]),
            ImportJob.updated_at < get_utc_now() - STALL_TIMEOUT,
        )
    )
    for job_id in job_ids:
        enqueue_after_commit(advance_import_job, str(job_id))
    db.session.commit()


@periodic_task(timedelta(hours=6))
def delete_old_import_jobs() -> None:
    cutoff = get_utc_now() - RETENTION_PERIOD
    db.session.execute(sa.delete(ImportJob).where(ImportJob.updated_at < cutoff))
    db.session.commit()
