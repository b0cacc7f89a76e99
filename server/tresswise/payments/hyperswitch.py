"""A client for version 1 of the API of Hyperswitch, an open-source payment switch."""

import contextlib
import hashlib
import hmac
import json
from typing import Any

import httpx
from werkzeug.datastructures import Headers

from tresswise.payments.gateway import (
    GatewayError,
    InvalidWebhookError,
    PaymentRequest,
    PaymentState,
    PaymentStatus,
    RefundState,
    RefundStatus,
    WebhookSubject,
)

# Below the app's 15 seconds, so that the shopper gets this server's answer.
REQUEST_TIMEOUT = httpx.Timeout(10, connect=3)
SIGNATURE_HEADER = "X-Webhook-Signature-512"
MIN_SESSION_SECONDS = 60
NOT_FOUND_CODE = "HE_02"

# Any other status, such as "processing" or "review", means that the result is still to come.
PAYMENT_STATUSES = {
    "requires_payment_method": PaymentStatus.OPEN,
    "requires_confirmation": PaymentStatus.OPEN,
    "requires_customer_action": PaymentStatus.OPEN,
    "succeeded": PaymentStatus.SUCCEEDED,
    "partially_captured": PaymentStatus.SUCCEEDED,
    "failed": PaymentStatus.DECLINED,
    "cancelled": PaymentStatus.VOIDED,
    "cancelled_post_capture": PaymentStatus.VOIDED,
    "expired": PaymentStatus.VOIDED,
}
REFUND_STATUSES = {"succeeded": RefundStatus.SUCCEEDED, "failed": RefundStatus.FAILED}

# Hyperswitch counts these currencies in whole units or thousandths, and all others in hundredths.
WHOLE_UNIT_CURRENCIES = "BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF"
THOUSANDTH_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND"
MINOR_UNIT_DIGITS = {
    **dict.fromkeys(WHOLE_UNIT_CURRENCIES.split(), 0),
    **dict.fromkeys(THOUSANDTH_CURRENCIES.split(), 3),
}


class RequestRefusedError(GatewayError):
    """Hyperswitch answered 400 or 404 with its own error code."""

    def __init__(self, code: str) -> None:
        super().__init__(f"Hyperswitch refused the request with code {code}")
        self.code = code


def get_minor_unit_digits(currency: str) -> int:
    return MINOR_UNIT_DIGITS.get(currency, 2)


def create_http_client(url: str, api_key: str, **options: Any) -> httpx.Client:
    return httpx.Client(
        base_url=url, headers={"api-key": api_key}, timeout=REQUEST_TIMEOUT, **options
    )


def sign_webhook(body: bytes, secret: str) -> str:
    return hmac.new(secret.encode(), body, hashlib.sha512).hexdigest()


def parse_refund(refund: dict[str, Any]) -> RefundState:
    status = REFUND_STATUSES.get(refund["status"], RefundStatus.PENDING)
    return RefundState(status, refund.get("error_code"))


class HyperswitchGateway:
    def __init__(
        self, http_client: httpx.Client, *, webhook_secret: str, profile_id: str | None = None
    ) -> None:
        self.http_client = http_client
        self.webhook_secret = webhook_secret
        self.profile_id = profile_id

    def create_payment(self, request: PaymentRequest) -> str:
        body = {
            "payment_id": request.reference,
            "amount": request.amount_minor,
            "currency": request.currency,
            "description": request.description,
            "capture_method": "automatic",
            "payment_link": True,
            "return_url": request.return_url,
            "session_expiry": max(int(request.lifetime.total_seconds()), MIN_SESSION_SECONDS),
            "profile_id": self.profile_id,
        }
        payment_link = self.send_request("POST", "/payments", json=body).get("payment_link")
        if not payment_link:
            raise GatewayError(f"Hyperswitch returned no payment_link for {request.reference}")
        return payment_link["link"]

    def fetch_payment(self, reference: str) -> PaymentState | None:
        payment = self.fetch_record(f"/payments/{reference}")
        if payment is None:
            return None
        return PaymentState(
            status=PAYMENT_STATUSES.get(payment["status"], PaymentStatus.PROCESSING),
            amount_minor=payment.get("amount_received") or payment["net_amount"],
            currency=payment["currency"],
        )

    def void_payment(self, reference: str) -> None:
        with contextlib.suppress(RequestRefusedError):
            self.send_request(
                "POST", f"/payments/{reference}/cancel", json={"cancellation_reason": "abandoned"}
            )

    def submit_refund(
        self, reference: str, payment_reference: str, amount_minor: int
    ) -> RefundState:
        if refund := self.fetch_record(f"/refunds/{reference}"):
            return parse_refund(refund)

        body = {"refund_id": reference, "payment_id": payment_reference, "amount": amount_minor}
        try:
            return parse_refund(self.send_request("POST", "/refunds", json=body))
        except RequestRefusedError as refusal:
            # A concurrent request with this reference also causes a refusal.
            if refund := self.fetch_record(f"/refunds/{reference}"):
                return parse_refund(refund)
            return RefundState(RefundStatus.FAILED, refusal.code)

    def verify_webhook(self, body: bytes, headers: Headers) -> WebhookSubject | None:
        signature = headers.get(SIGNATURE_HEADER, "")
        expected_signature = sign_webhook(body, self.webhook_secret)
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidWebhookError(f"{SIGNATURE_HEADER} does not match the body")

        try:
            content = json.loads(body)["content"]
            if content["type"] == "payment_details":
                return WebhookSubject("payment", content["object"]["payment_id"])
            if content["type"] == "refund_details":
                return WebhookSubject("refund", content["object"]["refund_id"])
        except (KeyError, TypeError, ValueError) as error:
            raise InvalidWebhookError("The body is not an OutgoingWebhook") from error
        return None

    def fetch_record(self, path: str) -> dict[str, Any] | None:
        try:
            # force_sync makes Hyperswitch ask the bank's side instead of its own database.
            return self.send_request("GET", path, params={"force_sync": "true"})
        except RequestRefusedError as refusal:
            if refusal.code == NOT_FOUND_CODE:
                return None
            raise

    def send_request(self, method: str, path: str, **options: Any) -> dict[str, Any]:
        try:
            response = self.http_client.request(method, path, **options)
            if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
                raise RequestRefusedError(response.json()["error"]["code"])
            return response.raise_for_status().json()
        except (httpx.HTTPError, KeyError, ValueError) as error:
            raise GatewayError(f"{method} {path} failed: {error!r}") from error
