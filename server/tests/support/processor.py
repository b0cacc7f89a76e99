"""The real Hyperswitch client, connected in process to the fake processor."""

import httpx
from flask import current_app

from dev.processor.app import API_KEY, APPROVED_CARD, create_processor_app
from dev.processor.ledger import Ledger
from tresswise.payments import hyperswitch

WEBHOOK_SECRET = "webhook-secret-of-the-tests"


class FakeProcessor(httpx.BaseTransport):
    """Holds its webhooks until a test delivers them."""

    def __init__(self):
        self.webhooks = []
        self.exchanges = []
        self.is_available = True
        # Called with each request after the processor has acted on it, before the reply returns.
        self.before_reply = None
        self.ledger = Ledger({}, self.webhooks.append)
        self.app = create_processor_app(self.ledger)
        self.gateway = hyperswitch.HyperswitchGateway(
            hyperswitch.create_http_client("http://processor.test", API_KEY, transport=self),
            webhook_secret=WEBHOOK_SECRET,
        )

    def handle_request(self, request):
        if not self.is_available:
            raise httpx.ConnectError("The processor is unavailable")
        response = httpx.WSGITransport(self.app).handle_request(request)
        response.read()
        self.exchanges.append((request, response))
        if self.before_reply:
            self.before_reply(request)
        return response

    def list_records(self, id_prefix):
        record_ids = [key.rpartition(":")[2] for key in self.ledger.store]
        return [self.ledger.get_record(key) for key in record_ids if key.startswith(id_prefix)]

    @property
    def charges(self):
        return [payment for payment in self.list_records("pay_") if payment["amount_received"]]

    @property
    def refunds(self):
        return self.list_records("ref_")

    def submit_card(self, page_url, card_number=APPROVED_CARD):
        return self.app.test_client().post(page_url, data={"card_number": card_number})

    def force_payment(self, page_url, **values):
        """Overwrite a payment's record, as a bank's late answer does, and queue a webhook."""
        payment = {**self.ledger.get_record(page_url.rpartition("/")[2]), **values}
        self.ledger.save_record(payment["payment_id"], payment)
        self.ledger.publish_event(f"payment_{payment['status']}", "payment_details", payment)

    def force_success(self, page_url, **values):
        amount = self.ledger.get_record(page_url.rpartition("/")[2])["amount"]
        self.force_payment(page_url, **{"status": "succeeded", "amount_received": amount, **values})

    def deliver_webhooks(self):
        while self.webhooks:
            assert post_webhook(self.webhooks.pop(0)).status_code == 204


def post_webhook(body, *, secret=WEBHOOK_SECRET, client=None):
    headers = {hyperswitch.SIGNATURE_HEADER: hyperswitch.sign_webhook(body, secret)}
    return (client or current_app.test_client()).post(
        "/payments/webhook", data=body, headers=headers, content_type="application/json"
    )
