import io
from datetime import timedelta

import pytest
import sqlalchemy as sa
import time_machine
from sqlalchemy.exc import OperationalError

from tests.support.editor_factories import EditorFactory
from tests.support.product_files import HEADER, MASK, SHAMPOO, build_csv, list_products
from tresswise.database import db, get_utc_now
from tresswise.imports import products, tasks
from tresswise.imports.models import ImportJob, ImportStatus
from tresswise.imports.operations import (
    confirm_import_job,
    create_import_job,
    discard_import_job,
    list_import_issues,
)

FILE = build_csv(HEADER, SHAMPOO, ["3.6E+12", *MASK[1:]], MASK)


@pytest.fixture(autouse=True)
def one_row_batches(monkeypatch):
    monkeypatch.setattr(products, "BATCH_SIZE", 1)


@pytest.fixture
def job_id(app):
    return upload_file(FILE)


def upload_file(content):
    job = create_import_job(io.BytesIO(content), "products.csv", EditorFactory().id)
    db.session.commit()
    return job.id


def confirm_job(job_id):
    confirm_import_job(job_id)
    db.session.commit()


def get_job(job_id):
    return db.session.get(ImportJob, job_id, populate_existing=True)


def fail_saving(monkeypatch, error):
    def raise_error(_products):
        raise error

    monkeypatch.setattr(products, "save_products", raise_error)


def test_upload_gives_a_dry_run_report(job_id):
    job = get_job(job_id)

    assert (job.status, job.created_count, job.rejected_count) == (ImportStatus.CHECKED, 2, 1)
    assert [issue.row_number for issue in list_import_issues(job_id, limit=10)] == [3]
    assert list_products() == []


def test_confirmed_job_imports_every_batch(job_id):
    confirm_job(job_id)

    job = get_job(job_id)
    assert (job.status, job.created_count, job.rejected_count) == (ImportStatus.COMPLETED, 2, 1)
    assert len(list_import_issues(job_id, limit=10)) == 1
    assert len(list_products()) == 2


def test_second_confirmation_changes_nothing(job_id):
    confirm_job(job_id)
    confirm_job(job_id)

    assert get_job(job_id).created_count == 2


def test_file_without_rows_completes(app):
    job_id = upload_file(build_csv(HEADER))

    confirm_job(job_id)

    assert get_job(job_id).status == ImportStatus.COMPLETED


def test_unusable_file_fails_with_its_cause(app):
    job = get_job(upload_file(b"a,b"))

    assert job.status == ImportStatus.FAILED
    assert "No header row was found" in job.error_message


def test_progress_advances_by_batch(job_id, stopped_worker):
    confirm_job(job_id)

    tasks.advance_import_job(str(job_id))

    job = get_job(job_id)
    assert (job.is_running, job.processed_count, job.row_count) == (True, 1, 3)


def test_job_interrupted_by_an_outage_is_resumed(job_id, monkeypatch):
    with monkeypatch.context() as outage:
        fail_saving(outage, OperationalError("COPY", None, ConnectionError()))
        confirm_job(job_id)
    assert get_job(job_id).is_running

    with time_machine.travel(get_utc_now() + timedelta(minutes=2)):
        tasks.resume_stalled_import_jobs()

    assert (get_job(job_id).status, len(list_products())) == (ImportStatus.COMPLETED, 2)


def test_unexpected_error_fails_the_job(job_id, monkeypatch):
    fail_saving(monkeypatch, RuntimeError())

    confirm_job(job_id)

    assert get_job(job_id).error_message == tasks.UNEXPECTED_ERROR_MESSAGE


def test_discarded_job_imports_nothing_more(job_id, stopped_worker):
    confirm_job(job_id)
    discard_import_job(job_id)
    db.session.commit()

    tasks.advance_import_job(str(job_id))

    assert list_products() == []


def test_old_job_is_deleted(job_id):
    with time_machine.travel(get_utc_now() + timedelta(days=31)):
        tasks.delete_old_import_jobs()

    assert get_job(job_id) is None


def test_completed_import_refreshes_the_planner_statistics(job_id):
    confirm_job(job_id)

    query = sa.text("SELECT reltuples FROM pg_class WHERE relname = 'product_contributions'")
    assert db.session.scalar(query) == 2
