import re

import pytest
import sqlalchemy as sa
from redis import Redis

from tests.support.clients import create_signed_in_client
from tests.support.full_account import EMAIL, PERSONAL_TEXTS, create_full_account
from tests.support.images import upload_image
from tresswise.database import db
from tresswise.privacy.models import DeletionRequest
from tresswise.privacy.tasks import purge_deleted_accounts

# The tables that hold nothing about any shopper. Every other table must be filled by
# create_full_account and be emptied by a deletion, so a new table fails here until it is covered.
SHARED_TABLES = {
    "ads",
    "articles",
    "audit_entries",
    "common_ingredients",
    "dismissed_label_entries",
    "editor_sessions",
    "editors",
    "feature_guides",
    "import_batches",
    "import_issues",
    "import_jobs",
    "ingredient_aliases",
    "ingredient_classes",
    "ingredient_library_version",
    "ingredients",
    "routine_advice",
    "search_terms",
    "shipping_rates",
}
# These keep the catalog's rows, and lose those of a private product.
PRODUCT_TABLES = {"products", "product_contributions", "product_ingredients"}
ORDER_TABLES = {"orders", "order_items", "order_events", "payments", "payment_events", "refunds"}


@pytest.fixture
def account(processor):
    return create_full_account(processor)


def dump_database():
    """Return every row of every table as text, by table name."""
    db.session.rollback()
    table_names = set(sa.inspect(db.engine).get_table_names()) - {"alembic_version"}
    return {
        name: db.session.scalars(sa.text(f'SELECT record::text FROM "{name}" AS record')).all()
        for name in table_names
    }


def find_traces(account, text):
    identifiers = [
        str(account.user_id),
        account.scan_id,
        account.private_product_id,
        account.address_id,
        *(photo["id"] for photo in account.photos.values()),
    ]
    return [value for value in [*PERSONAL_TEXTS.values(), *identifiers] if value in text]


def join_rows(tables):
    return "\n".join(row for rows in tables.values() for row in rows)


def test_full_account_fills_every_table_that_can_hold_personal_data(account):
    empty_tables = {name for name, rows in dump_database().items() if not rows}

    assert empty_tables - SHARED_TABLES == {"deletion_requests"}


def test_only_the_record_and_anonymized_orders_remain(account):
    account.client.delete("/me")

    filled_tables = {name for name, rows in dump_database().items() if rows}
    assert filled_tables - SHARED_TABLES - PRODUCT_TABLES == {"deletion_requests", *ORDER_TABLES}


def test_database_holds_no_trace(account):
    assert set(PERSONAL_TEXTS.values()) <= set(find_traces(account, join_rows(dump_database())))

    account.client.delete("/me")

    assert find_traces(account, join_rows(dump_database())) == []


def test_media_store_and_redis_hold_no_trace(app, account, services):
    account.client.delete("/me")

    assert services.media_store.files == {}
    assert find_traces(account, str(Redis.from_url(app.config["REDIS_URL"]).keys())) == []


def test_another_account_is_untouched(account, other_client):
    photo_url = upload_image(other_client).json["url"]

    account.client.delete("/me")

    assert other_client.get(photo_url).status_code == 200


def test_request_is_recorded_with_its_time(client):
    reply = client.delete("/me")

    record = db.session.scalars(sa.select(DeletionRequest)).one()
    assert reply.status_code == 202
    assert record.requested_at.isoformat() == reply.json["requestedAt"]
    assert record.completed_at >= record.requested_at


def test_every_token_and_link_stops_working_before_the_purge(
    user, client, guest_client, stopped_worker
):
    second_device = create_signed_in_client(user)
    photo_url = upload_image(client).json["signedUrl"]
    export_url = client.post("/me/export-link").json["signedUrl"]

    client.delete("/me")

    assert second_device.get("/me").status_code == 401
    assert guest_client.get(photo_url).status_code == 404
    assert guest_client.get(export_url).status_code == 401


def test_same_email_starts_an_empty_account_before_the_purge(
    account, guest_client, services, stopped_worker
):
    account.client.delete("/me")

    guest_client.post("/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", services.mailer.sent_emails[-1].body).group()
    new_user = guest_client.post("/auth/verify", json={"email": EMAIL, "code": code}).json["user"]

    assert new_user["id"] != str(account.user_id)
    assert new_user["displayName"] is None


def test_purge_that_is_killed_midway_is_finished_by_the_next_run(
    account, services, stopped_worker, monkeypatch
):
    account.client.delete("/me")
    delete_file = services.media_store.delete_file

    def delete_file_and_exit(key):
        delete_file(key)
        raise SystemExit

    with monkeypatch.context() as patch, pytest.raises(SystemExit):  # noqa: PT012
        patch.setattr(services.media_store, "delete_file", delete_file_and_exit)
        purge_deleted_accounts()
    assert len(services.media_store.files) == 2

    purge_deleted_accounts()

    assert services.media_store.files == {}
    assert find_traces(account, join_rows(dump_database())) == []


def test_one_failing_purge_does_not_hold_up_another(
    client, other_client, services, stopped_worker, monkeypatch
):
    upload_image(client)
    client.delete("/me")
    other_client.delete("/me")

    def fail_deletion(_key):
        raise OSError("The media store is unavailable")

    monkeypatch.setattr(services.media_store, "delete_file", fail_deletion)
    purge_deleted_accounts()

    requests = db.session.scalars(sa.select(DeletionRequest).order_by("requested_at"))
    assert [request.completed_at is not None for request in requests] == [False, True]
