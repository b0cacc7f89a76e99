from datetime import timedelta

import httpx
import pytest

from dev.processor.app import DECLINED_CARD
from tests.support import shop
from tests.support.factories import ProductFactory
from tresswise.orders.tasks import expire_unpaid_orders, reconcile_payments


@pytest.fixture
def order(client, product, clock):
    return shop.create_unpaid_order(client, product, quantity=2)


@pytest.fixture
def page_url(client, order):
    return shop.open_payment_page(client, order)


def get_status(client, order):
    return shop.fetch_order(client, order)["status"]


def test_approved_card_pays_the_order(client, processor, product, order, page_url):
    processor.submit_card(page_url)
    processor.deliver_webhooks()

    (charge,) = processor.charges
    paid_order = shop.fetch_order(client, order)
    assert (paid_order["status"], paid_order["paymentRef"]) == ("paid", charge["payment_id"])
    assert (charge["amount_received"], charge["currency"]) == (2890, "EUR")
    assert shop.get_stock(product) == 18


def test_success_removes_only_the_purchased_quantities(client, processor, product, page_url):
    client.put(f"/cart/items/{product.id}", json={"quantity": 5})
    client.put(f"/cart/items/{ProductFactory().id}", json={"quantity": 1})

    processor.submit_card(page_url)
    processor.deliver_webhooks()

    assert [line["quantity"] for line in client.get("/cart").json["lines"]] == [3, 1]


def test_decline_fails_the_order_returns_stock_and_keeps_the_cart(
    client, processor, product, order, page_url
):
    processor.submit_card(page_url, DECLINED_CARD)
    processor.deliver_webhooks()

    assert get_status(client, order) == "failed"
    assert shop.get_stock(product) == 20
    assert client.get("/cart").json["itemCount"] == 2


def test_unknown_card_leaves_the_page_open(processor, page_url):
    response = processor.submit_card(page_url, "1234")

    assert "Use one of the test cards" in response.text
    assert processor.webhooks == []


def test_page_returns_to_the_app(processor, page_url):
    assert processor.submit_card(page_url).location.startswith(shop.RETURN_URL)


def test_reopened_payment_uses_the_same_page(client, order, page_url):
    assert shop.open_payment_page(client, order) == page_url


def test_retry_after_a_lost_reply_from_the_processor_charges_once(client, processor, order):
    def lose_reply(_request):
        raise httpx.ReadTimeout("The reply was lost")

    processor.before_reply = lose_reply
    assert shop.request_payment_page(client, order).json["code"] == "payment_unavailable"
    processor.before_reply = None

    processor.submit_card(shop.open_payment_page(client, order))
    processor.deliver_webhooks()

    assert (get_status(client, order), len(processor.charges)) == ("paid", 1)


def test_paid_order_gets_no_payment_page(client, processor, order, page_url):
    processor.submit_card(page_url)
    processor.deliver_webhooks()

    assert shop.request_payment_page(client, order).json["code"] == "invalid_order_status"


def test_overdue_order_gets_no_payment_page(client, order, clock):
    clock.shift(timedelta(minutes=31))

    assert shop.request_payment_page(client, order).json["code"] == "order_expired"


def test_refresh_settles_the_order_without_a_webhook(client, processor, order, page_url):
    processor.submit_card(page_url)

    assert client.post(f"/orders/{order['id']}/refresh").json["status"] == "paid"


def test_refresh_reports_a_payment_that_is_with_the_bank(client, processor, order, page_url):
    processor.force_payment(page_url, status="processing")

    refreshed_order = client.post(f"/orders/{order['id']}/refresh").json

    assert refreshed_order["status"] == "pending_payment"
    assert refreshed_order["isPaymentProcessing"] is True


def test_reconciliation_settles_an_order_with_no_webhook_and_no_app(
    client, processor, order, page_url, clock
):
    processor.submit_card(page_url)
    clock.shift(timedelta(minutes=2))

    reconcile_payments()

    assert get_status(client, order) == "paid"


def test_reconciliation_stops_checking_a_settled_payment(processor, page_url, clock):
    processor.submit_card(page_url)
    processor.deliver_webhooks()
    processor.exchanges.clear()
    clock.shift(timedelta(hours=7))

    reconcile_payments()

    assert processor.exchanges == []


@pytest.mark.parametrize(
    ("minutes", "expected_status", "expected_stock"),
    [(29, "pending_payment", 18), (31, "failed", 20)],
)
def test_unpaid_order_expires_after_30_minutes(
    client, product, order, clock, minutes, expected_status, expected_stock
):
    clock.shift(timedelta(minutes=minutes))

    expire_unpaid_orders()
    expire_unpaid_orders()

    assert (get_status(client, order), shop.get_stock(product)) == (expected_status, expected_stock)


def test_order_with_an_abandoned_page_expires(client, order, page_url, clock):
    clock.shift(timedelta(minutes=31))

    expire_unpaid_orders()

    assert shop.fetch_order(client, order)["events"][-1]["type"] == "expired"


def test_expiry_first_asks_whether_the_order_was_paid(client, processor, order, page_url, clock):
    processor.submit_card(page_url)
    clock.shift(timedelta(minutes=31))

    expire_unpaid_orders()

    assert get_status(client, order) == "paid"


def test_cancelling_an_unpaid_order_closes_its_page(client, processor, order, page_url):
    client.post(f"/orders/{order['id']}/cancel")

    processor.submit_card(page_url)

    assert processor.charges == []


def expire_order(client, processor, order, page_url, clock):
    clock.shift(timedelta(minutes=31))
    expire_unpaid_orders()


def cancel_order(client, processor, order, page_url, clock):
    client.post(f"/orders/{order['id']}/cancel")


def decline_payment(client, processor, order, page_url, clock):
    processor.submit_card(page_url, DECLINED_CARD)


@pytest.mark.parametrize("is_webhook_lost", [False, True])
@pytest.mark.parametrize("close_order", [expire_order, cancel_order, decline_payment])
def test_success_after_the_order_closed_is_refunded(
    client, processor, product, order, page_url, clock, close_order, is_webhook_lost
):
    close_order(client, processor, order, page_url, clock)
    processor.deliver_webhooks()
    closed_status = get_status(client, order)

    processor.force_success(page_url)
    if is_webhook_lost:
        clock.shift(timedelta(hours=1))
        reconcile_payments()
    else:
        processor.deliver_webhooks()

    assert get_status(client, order) == closed_status
    assert [refund["amount"] for refund in processor.refunds] == [2890]
    assert shop.get_stock(product) == 20
