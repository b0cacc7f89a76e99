import json

import pytest
import sqlalchemy as sa

from dev.processor.app import DECLINED_CARD
from tests.support import shop
from tests.support.concurrency import run_concurrently
from tests.support.processor import post_webhook
from tresswise.database import db
from tresswise.payments.models import PaymentEvent


@pytest.fixture
def order(client, product):
    return shop.create_unpaid_order(client, product)


@pytest.fixture
def page_url(client, order):
    return shop.open_payment_page(client, order)


def list_event_types(client, order):
    return [event["type"] for event in shop.fetch_order(client, order)["events"]]


def test_duplicate_webhooks_pay_once(client, guest_client, services, processor, order, page_url):
    processor.submit_card(page_url)
    (webhook,) = processor.webhooks

    responses = run_concurrently([lambda: post_webhook(webhook, client=guest_client)] * 6)

    assert {response.status_code for response in responses} == {204}
    assert list_event_types(client, order) == ["placed", "payment_succeeded"]
    assert db.session.scalar(sa.select(sa.func.count(PaymentEvent.id))) == 1
    assert (len(services.mailer.sent_emails), processor.refunds) == (1, [])


def test_duplicate_declines_return_stock_once(guest_client, processor, product, page_url):
    processor.submit_card(page_url, DECLINED_CARD)
    (webhook,) = processor.webhooks

    run_concurrently([lambda: post_webhook(webhook, client=guest_client)] * 6)

    assert shop.get_stock(product) == 20


def test_older_webhooks_after_the_success_change_nothing(client, processor, order, page_url):
    processor.force_payment(page_url, status="processing")
    processor.force_payment(page_url, status="failed")
    processor.force_success(page_url)

    processor.webhooks.reverse()
    processor.deliver_webhooks()

    assert list_event_types(client, order) == ["placed", "payment_succeeded"]


def test_stale_reply_from_the_processor_does_not_undo_a_success(client, processor, order, page_url):
    def succeed_meanwhile(_request):
        processor.before_reply = None
        processor.force_success(page_url)
        processor.deliver_webhooks()

    processor.force_payment(page_url, status="failed")
    processor.before_reply = succeed_meanwhile
    processor.deliver_webhooks()
    post_webhook(
        json.dumps(
            {"content": {"type": "payment_details", "object": processor.charges[0]}}
        ).encode()
    )

    assert list_event_types(client, order) == ["placed", "payment_succeeded"]
    assert processor.refunds == []


def test_webhook_before_the_page_is_committed_pays_the_order(client, processor, order):
    def pay_before_reply(request):
        processor.before_reply = None
        processor.ledger.finish_payment(json.loads(request.content)["payment_id"], "succeeded")
        processor.deliver_webhooks()

    processor.before_reply = pay_before_reply
    shop.request_payment_page(client, order)

    assert list_event_types(client, order) == ["placed", "payment_succeeded"]


def test_webhook_signed_with_another_secret_is_refused(client, processor, order, page_url):
    processor.submit_card(page_url)

    response = post_webhook(processor.webhooks[0], secret="another-secret")

    assert response.status_code == 400
    assert list_event_types(client, order) == ["placed"]


@pytest.mark.parametrize("headers", [{}, {"X-Webhook-Signature-512": "é"}])
def test_webhook_without_a_usable_signature_is_refused(guest_client, processor, page_url, headers):
    processor.submit_card(page_url)

    response = guest_client.post("/payments/webhook", data=processor.webhooks[0], headers=headers)

    assert response.status_code == 400


def test_signed_claim_that_the_processor_does_not_confirm_changes_nothing(
    client, processor, order, page_url
):
    (payment,) = processor.list_records("pay_")

    processor.ledger.publish_event(
        "payment_succeeded", "payment_details", {**payment, "status": "succeeded"}
    )
    processor.deliver_webhooks()

    assert list_event_types(client, order) == ["placed"]


@pytest.mark.parametrize(
    ("values", "expected_refund"),
    [
        ({"amount_received": 100}, (100, "EUR")),
        ({"amount_received": 9999}, (9999, "EUR")),
        ({"currency": "USD"}, (1690, "USD")),
    ],
)
def test_wrong_amount_or_currency_fails_the_order_and_is_refunded(
    client, processor, product, order, page_url, values, expected_refund
):
    processor.force_success(page_url, **values)
    processor.deliver_webhooks()

    assert list_event_types(client, order) == ["placed", "payment_mismatched"]
    assert [(refund["amount"], refund["currency"]) for refund in processor.refunds] == [
        expected_refund
    ]
    assert shop.get_stock(product) == 20


@pytest.mark.parametrize(
    "content",
    [
        {"type": "payment_details", "object": {"payment_id": "pay_of_another_store"}},
        {"type": "dispute_details", "object": {"dispute_id": "dp_1"}},
    ],
)
def test_webhook_about_something_else_is_acknowledged(content):
    assert post_webhook(json.dumps({"content": content}).encode()).status_code == 204


@pytest.mark.parametrize("body", [b"", b"[]", b'{"content": {}}'])
def test_malformed_signed_webhook_is_refused(body):
    assert post_webhook(body).status_code == 400
