import uuid
from datetime import timedelta

import pytest
import time_machine

from tests.support.factories import ProductFactory
from tests.support.shop import create_paid_order, create_unpaid_order, get_stock
from tresswise.database import db, get_utc_now
from tresswise.orders.models import Order, OrderStatus
from tresswise.orders.operations import mark_order_delivered, mark_order_shipped
from tresswise.privacy.tasks import (
    delete_orders_past_retention,
    erase_expired_order_addresses,
    purge_deleted_accounts,
)


@pytest.fixture
def paid_order_id(client, processor):
    return uuid.UUID(create_paid_order(client, processor, ProductFactory())["id"])


@pytest.fixture
def shipped_order_id(paid_order_id):
    mark_order_shipped(paid_order_id, "TRACK-1")
    db.session.commit()
    return paid_order_id


def run_task_after(task, *, days):
    with time_machine.travel(get_utc_now() + timedelta(days=days)):
        task()


def load_order(order_id):
    db.session.expunge_all()
    return db.session.get(Order, order_id)


def test_unpaid_order_is_cancelled_and_its_stock_returned(client, processor):
    product = ProductFactory(stock=5)
    order = create_unpaid_order(client, product)

    client.delete("/me")

    assert get_stock(product) == 5
    assert load_order(uuid.UUID(order["id"])).status == OrderStatus.CANCELLED


@pytest.mark.parametrize(("days", "has_address"), [(29, True), (30, False)])
def test_order_in_transit_keeps_its_address_until_day_thirty(
    client, shipped_order_id, days, has_address
):
    client.delete("/me")

    run_task_after(erase_expired_order_addresses, days=days)

    order = load_order(shipped_order_id)
    assert order.user_id is None
    assert (bool(order.address), bool(order.tracking_number)) == (has_address, has_address)


def test_delivery_ends_the_need_for_the_address(client, shipped_order_id):
    client.delete("/me")
    mark_order_delivered(shipped_order_id)
    db.session.commit()

    erase_expired_order_addresses()

    assert load_order(shipped_order_id).address is None


def test_order_that_was_never_shipped_is_refunded_when_its_address_goes(client, paid_order_id):
    client.delete("/me")

    run_task_after(erase_expired_order_addresses, days=30)

    order = load_order(paid_order_id)
    assert [refund.amount_minor for refund in order.refunds] == [order.total_minor]


@pytest.mark.parametrize(("days", "is_kept"), [(99, True), (101, False)])
def test_anonymized_order_is_removed_after_the_retention_period(
    app, client, shipped_order_id, days, is_kept
):
    app.config["ORDER_RETENTION_DAYS"] = 100
    client.delete("/me")
    run_task_after(erase_expired_order_addresses, days=30)

    run_task_after(delete_orders_past_retention, days=days)

    assert (load_order(shipped_order_id) is not None) is is_kept


def test_order_with_a_refund_still_owed_is_kept(client, paid_order_id, stopped_worker):
    client.post(f"/orders/{paid_order_id}/cancel")
    client.delete("/me")
    purge_deleted_accounts()

    run_task_after(delete_orders_past_retention, days=4000)

    assert load_order(paid_order_id).user_id is None


def test_order_of_an_existing_account_is_kept(shipped_order_id):
    run_task_after(delete_orders_past_retention, days=4000)

    assert load_order(shipped_order_id).address is not None
