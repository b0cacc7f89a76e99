import json
import os
import re
from datetime import timedelta
from pathlib import Path

import httpx
import jsonschema
import pytest

from dev.processor.app import DECLINED_CARD
from tests.support.processor import FakeProcessor
from tresswise.config import ConfigurationError
from tresswise.payments import hyperswitch
from tresswise.payments.gateway import GatewayError, PaymentRequest, PaymentStatus
from tresswise.payments.models import create_payment_reference
from tresswise.production import create_payment_gateway

SETTINGS = {
    "HYPERSWITCH_URL": "https://processor.test",
    "HYPERSWITCH_API_KEY": "key",
    "HYPERSWITCH_WEBHOOK_SECRET": "0123456789abcdef" * 4,
}


def create_gateway(status_code, **response_options):
    transport = httpx.MockTransport(
        lambda _request: httpx.Response(status_code, **response_options)
    )
    http_client = hyperswitch.create_http_client(
        "https://processor.test", "key", transport=transport
    )
    return hyperswitch.HyperswitchGateway(http_client, webhook_secret="secret")


def create_payment(processor, reference):
    request = PaymentRequest(
        reference, 1690, "EUR", "Order", "tresswise://orders", timedelta(minutes=30)
    )
    return processor.gateway.create_payment(request)


def test_signature_is_hex_hmac_sha512():
    """The second test vector of RFC 4231."""
    signature = hyperswitch.sign_webhook(b"what do ya want for nothing?", "Jefe")

    assert signature.startswith("164b7a7bfcf819e2e395fbe73b56e0a387bd64222e831fd610270cd7ea250554")


@pytest.mark.parametrize("status", ["processing", "requires_capture", "review", "a_future_status"])
def test_inconclusive_status_is_neither_paid_nor_declined(status):
    gateway = create_gateway(200, json={"status": status, "net_amount": 1690, "currency": "EUR"})

    assert gateway.fetch_payment("pay_1").status == PaymentStatus.PROCESSING


def test_unknown_payment_is_none():
    assert FakeProcessor().gateway.fetch_payment("pay_unknown") is None


@pytest.mark.parametrize("status_code", [200, 401, 404, 429, 502])
def test_reply_that_is_not_from_hyperswitch_is_a_gateway_error(status_code):
    with pytest.raises(GatewayError):
        create_gateway(status_code, html="<h1>Proxy</h1>").submit_refund("ref_1", "pay_1", 100)


def test_production_has_no_gateway_without_its_url():
    assert create_payment_gateway({}, "EUR") is None


def test_production_requires_the_webhook_secret():
    with pytest.raises(ConfigurationError, match="HYPERSWITCH_WEBHOOK_SECRET"):
        create_payment_gateway({**SETTINGS, "HYPERSWITCH_WEBHOOK_SECRET": ""}, "EUR")


@pytest.mark.parametrize("currency", ["EUR", "JPY", "KWD"])
def test_production_accepts_a_currency_with_matching_decimals(currency):
    assert isinstance(create_payment_gateway(SETTINGS, currency), hyperswitch.HyperswitchGateway)


def test_production_refuses_a_currency_that_would_be_charged_in_other_units():
    with pytest.raises(ConfigurationError, match="ISK"):
        create_payment_gateway(SETTINGS, "ISK")


def convert_nullable(schema):
    """Rewrite OpenAPI 3.0's `nullable` as JSON Schema."""
    if not isinstance(schema, dict):
        return [convert_nullable(item) for item in schema] if isinstance(schema, list) else schema
    converted = {key: convert_nullable(value) for key, value in schema.items()}
    return {"anyOf": [converted, {"type": "null"}]} if schema.get("nullable") is True else converted


@pytest.mark.skipif("HYPERSWITCH_OPENAPI_PATH" not in os.environ, reason="See docs/orders.md")
def test_requests_replies_and_webhooks_match_the_published_description():
    document = convert_nullable(
        json.loads(Path(os.environ["HYPERSWITCH_OPENAPI_PATH"]).read_text())
    )
    # The description gives this field a minimum of 100, and also says that it is 0 once captured.
    for name in ("PaymentsResponse", "PaymentsCreateResponseOpenApi"):
        del document["components"]["schemas"][name]["properties"]["amount_capturable"]["minimum"]

    def validate_body(body, schema):
        jsonschema.Draft7Validator({**schema, "components": document["components"]}).validate(body)
        schema_name = schema["$ref"].rpartition("/")[2]
        assert set(body) <= set(document["components"]["schemas"][schema_name]["properties"])

    processor = FakeProcessor()
    paid_reference, voided_reference = create_payment_reference(), create_payment_reference()
    processor.submit_card(create_payment(processor, paid_reference))
    processor.submit_card(create_payment(processor, create_payment_reference()), DECLINED_CARD)
    create_payment(processor, voided_reference)
    processor.gateway.void_payment(voided_reference)
    for _ in range(2):
        processor.gateway.submit_refund("ref_1", paid_reference, 1690)
    processor.gateway.fetch_payment(paid_reference)

    for request, response in processor.exchanges:
        path = re.sub(
            r"/ref_\w+", "/{refund_id}", re.sub(r"/pay_\w+", "/{payment_id}", request.url.path)
        )
        operation = document["paths"][path][request.method.lower()]
        assert set(request.url.params) <= {item["name"] for item in operation["parameters"]}
        if request.content:
            schema = operation["requestBody"]["content"]["application/json"]["schema"]
            validate_body(json.loads(request.content), schema)
        if response.is_success:
            schema = operation["responses"]["200"]["content"]["application/json"]["schema"]
            validate_body(response.json(), schema)
    for webhook in processor.webhooks:
        schema = {"$ref": "#/components/schemas/OutgoingWebhook"}
        validate_body(json.loads(webhook), schema)
