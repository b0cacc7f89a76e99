from datetime import timedelta

import pytest
import sqlalchemy as sa

from tests.support import shop
from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.errors import ApiError, InvalidFieldsError
from tresswise.orders.models import Order, OrderEventType, OrderStatus
from tresswise.orders.operations import cancel_order, mark_order_delivered, mark_order_shipped
from tresswise.orders.state_machine import InvalidTransitionError, apply_event
from tresswise.orders.stock import adjust_stock
from tresswise.orders.tasks import expire_unpaid_orders
from tresswise.products.models import MAX_STOCK


@pytest.fixture
def order(client, processor, product, clock):
    return shop.create_paid_order(client, processor, product, quantity=2)


def post_cancellation(client, order):
    return client.post(f"/orders/{order['id']}/cancel")


def list_subjects(services):
    return [email.subject for email in services.mailer.sent_emails]


def anonymize_orders():
    db.session.execute(sa.update(Order).values(address_values=None, idempotency_key=None))
    db.session.execute(sa.delete(User))
    db.session.commit()


def test_timeline_records_every_status(client, order):
    mark_order_shipped(order["id"], " RR123GB ")
    mark_order_delivered(order["id"])
    db.session.commit()

    delivered_order = shop.fetch_order(client, order)
    statuses = [event["status"] for event in delivered_order["events"]]
    assert statuses == ["pending_payment", "paid", "shipped", "delivered"]
    assert delivered_order["trackingNumber"] == "RR123GB"


@pytest.mark.parametrize(
    ("status", "event_type"),
    [
        ("pending_payment", "shipped"),
        ("paid", "delivered"),
        ("paid", "payment_declined"),
        ("paid", "expired"),
        ("shipped", "shipped"),
        ("shipped", "cancelled"),
        *[
            (status, event_type)
            for status in ("delivered", "cancelled", "failed")
            for event_type in ("payment_succeeded", "cancelled", "shipped")
        ],
    ],
)
def test_invalid_transition_changes_nothing(status, event_type):
    order = Order(status=OrderStatus(status))

    with pytest.raises(InvalidTransitionError):
        apply_event(order, OrderEventType(event_type))

    assert (order.status, order.events) == (status, [])


def test_shipping_needs_a_tracking_number(order):
    with pytest.raises(InvalidFieldsError):
        mark_order_shipped(order["id"], "  ")


def test_cancel_at_59_minutes_refunds_and_returns_stock(client, processor, product, order, clock):
    clock.shift(timedelta(minutes=59))

    assert post_cancellation(client, order).json["status"] == "cancelled"
    assert [refund["amount"] for refund in processor.refunds] == [2890]
    assert shop.get_stock(product) == 20


def test_cancel_at_61_minutes_is_refused(client, processor, product, order, clock):
    clock.shift(timedelta(minutes=61))

    assert post_cancellation(client, order).json["code"] == "cancellation_closed"
    assert shop.fetch_order(client, order)["canCancel"] is False
    assert (processor.refunds, shop.get_stock(product)) == ([], 18)


def test_cancellation_period_starts_at_payment(client, processor, product, clock):
    order = shop.create_unpaid_order(client, product)
    clock.shift(timedelta(minutes=20))
    processor.submit_card(shop.open_payment_page(client, order))
    processor.deliver_webhooks()

    clock.shift(timedelta(minutes=59))

    assert post_cancellation(client, order).status_code == 200


def test_shipped_order_cannot_be_cancelled(client, order):
    mark_order_shipped(order["id"], "RR123GB")
    db.session.commit()

    assert (
        post_cancellation(client, order).json["message"] == "This order has already been shipped."
    )


def test_each_status_sends_one_email(services, order):
    mark_order_shipped(order["id"], "RR123GB")
    db.session.commit()
    mark_order_delivered(order["id"])
    db.session.commit()

    endings = ["is confirmed", "is on its way", "has arrived"]
    assert list_subjects(services) == [f"Your order {order['number']} {end}" for end in endings]
    assert "RR123GB" in services.mailer.sent_emails[1].body


def test_confirmation_email_lists_items_total_and_address(services, order):
    body = services.mailer.sent_emails[0].body

    assert "2 × Curl Cream: €24.00\nShipping: €4.90\nTotal: €28.90" in body
    assert "14 Larkspur Row" in body


def test_no_email_is_sent_when_order_emails_are_off(client, user, services, processor, product):
    user.order_emails_enabled = False

    shop.create_paid_order(client, processor, product)

    assert list_subjects(services) == []


def test_stock_cannot_exceed_what_an_import_reads_back(product):
    with pytest.raises(ApiError, match="can't change"):
        adjust_stock(product.id, MAX_STOCK)


def test_stock_delta_keeps_a_sale_made_meanwhile(client, product):
    shop.create_unpaid_order(client, product, quantity=2)

    assert adjust_stock(product.id, 5).stock == 23


def test_stock_cannot_go_below_zero(product):
    with pytest.raises(ApiError, match="Stock is 20, so it can't change by -21"):
        adjust_stock(product.id, -21)


def test_anonymized_order_can_be_shipped_and_delivered(order):
    anonymize_orders()

    mark_order_shipped(order["id"], "RR123GB")

    assert mark_order_delivered(order["id"]).status == "delivered"


def test_anonymized_order_is_refunded(processor, order):
    anonymize_orders()

    cancel_order(order["id"])
    db.session.commit()

    assert len(processor.refunds) == 1


def test_anonymized_unpaid_order_expires(client, product, clock):
    shop.create_unpaid_order(client, product)
    anonymize_orders()
    clock.shift(timedelta(minutes=31))

    expire_unpaid_orders()

    assert shop.get_stock(product) == 20
