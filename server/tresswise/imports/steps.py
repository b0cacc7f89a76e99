"""The steps of an import job. Each is one transaction, so an interrupted one leaves no trace."""

import dataclasses
import uuid

import sqlalchemy as sa
from flask import current_app

from tresswise.database import db
from tresswise.imports.auditing import audit_price_changes
from tresswise.imports.models import ImportBatch, ImportIssue, ImportJob, ImportStatus
from tresswise.imports.product_files import ProductRow, read_product_file
from tresswise.imports.products import BatchReport, Outcome, import_batch, split_batches
from tresswise.imports.tables import ImportFileError


def lock_job(job_id: uuid.UUID, *, skip_locked: bool = False) -> ImportJob | None:
    return db.session.scalar(
        sa.select(ImportJob)
        .where(ImportJob.id == job_id)
        .with_for_update(key_share=True, skip_locked=skip_locked)
        .execution_options(populate_existing=True)
    )


def check_file(job: ImportJob) -> None:
    """Do the dry run, and store the file's rows for the import."""
    try:
        product_file = read_product_file(job.content or b"", current_app.config["STORE_CURRENCY"])
    except ImportFileError as error:
        fail_job(job, str(error))
        return
    for batch_index, rows in enumerate(split_batches(product_file.rows)):
        _record_report(job, import_batch(rows, is_dry_run=True))
        row_dicts = [dataclasses.asdict(row) for row in rows]
        db.session.add(ImportBatch(job_id=job.id, batch_index=batch_index, rows=row_dicts))
    job.content = None
    job.notes = product_file.notes
    job.row_count = len(product_file.rows)
    job.status = ImportStatus.CHECKED


def import_next_batch(job: ImportJob) -> None:
    batch = db.session.scalar(
        sa.select(ImportBatch)
        .where(ImportBatch.job_id == job.id)
        .order_by(ImportBatch.batch_index)
        .limit(1)
    )
    if batch:
        rows = [ProductRow(**row) for row in batch.rows]
        report = import_batch(rows, is_dry_run=False)
        _record_report(job, report)
        audit_price_changes(job, report.price_changes)
        db.session.delete(batch)
    if job.processed_count == job.row_count:
        job.status = ImportStatus.COMPLETED


def fail_job(job: ImportJob, message: str) -> None:
    job.status = ImportStatus.FAILED
    job.error_message = message
    job.content = None
    db.session.execute(sa.delete(ImportBatch).where(ImportBatch.job_id == job.id))


def _record_report(job: ImportJob, report: BatchReport) -> None:
    job.created_count += report.counts[Outcome.CREATED]
    job.updated_count += report.counts[Outcome.UPDATED]
    job.unchanged_count += report.counts[Outcome.UNCHANGED]
    job.rejected_count += report.counts[Outcome.REJECTED]
    db.session.add_all(ImportIssue(job_id=job.id, **issue._asdict()) for issue in report.issues)
