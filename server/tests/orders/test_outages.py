import contextlib
from datetime import timedelta
from unittest import mock

import pytest
import redis

from tests.support import shop
from tests.support.processor import post_webhook
from tresswise.mail.tasks import send_due_emails
from tresswise.orders.tasks import expire_unpaid_orders, reconcile_payments
from tresswise.payments.tasks import submit_due_refunds
from tresswise.realtime import get_socket_registry


@pytest.fixture
def order(client, product, clock):
    return shop.create_unpaid_order(client, product)


@pytest.fixture
def page_url(client, order):
    return shop.open_payment_page(client, order)


def get_status(client, order):
    return shop.fetch_order(client, order)["status"]


@contextlib.contextmanager
def simulate_redis_outage():
    """Fail every Redis connection in the process: rate limits, jobs and live events."""
    error = redis.ConnectionError("Redis is unavailable")
    with (
        mock.patch.object(redis.Connection, "connect", side_effect=error),
        mock.patch.object(redis.Connection, "send_packed_command", side_effect=error),
    ):
        yield


def test_webhook_during_a_processor_outage_asks_to_be_sent_again(processor, page_url):
    processor.submit_card(page_url)
    processor.is_available = False

    assert post_webhook(processor.webhooks[0]).status_code == 503


def test_order_paid_before_a_processor_outage_does_not_expire(
    client, processor, order, page_url, clock
):
    processor.submit_card(page_url)
    processor.is_available = False
    clock.shift(timedelta(hours=3))
    expire_unpaid_orders()
    reconcile_payments()

    processor.is_available = True
    clock.shift(timedelta(minutes=1))
    expire_unpaid_orders()

    assert get_status(client, order) == "paid"


def test_order_paid_before_an_outage_of_days_is_refunded(client, processor, order, page_url, clock):
    processor.submit_card(page_url)
    processor.is_available = False
    clock.shift(timedelta(days=5))
    expire_unpaid_orders()
    reconcile_payments()

    processor.is_available = True
    clock.shift(timedelta(hours=7))
    reconcile_payments()

    assert (get_status(client, order), len(processor.refunds)) == ("failed", 1)


def test_order_without_a_page_expires_during_a_processor_outage(client, processor, order, clock):
    processor.is_available = False
    shop.request_payment_page(client, order)
    clock.shift(timedelta(minutes=31))

    expire_unpaid_orders()

    assert get_status(client, order) == "failed"


def test_payment_is_recorded_while_redis_is_down(
    client, services, processor, order, page_url, stopped_worker
):
    processor.submit_card(page_url)

    with simulate_redis_outage():
        with pytest.raises(redis.ConnectionError):
            get_socket_registry().ping()
        processor.deliver_webhooks()
    send_due_emails()

    assert get_status(client, order) == "paid"
    assert len(services.mailer.sent_emails) == 1


def test_refund_owed_while_redis_is_down_is_sent_later(
    client, processor, order, page_url, stopped_worker
):
    client.post(f"/orders/{order['id']}/cancel")
    processor.submit_card(page_url)

    with simulate_redis_outage():
        processor.deliver_webhooks()
    submit_due_refunds()

    assert len(processor.refunds) == 1


def test_confirmation_is_sent_after_a_mail_outage(
    client, services, processor, order, page_url, clock
):
    services.mailer.is_available = False
    processor.submit_card(page_url)
    processor.deliver_webhooks()
    assert get_status(client, order) == "paid"

    services.mailer.is_available = True
    clock.shift(timedelta(minutes=5))
    send_due_emails()

    assert len(services.mailer.sent_emails) == 1
