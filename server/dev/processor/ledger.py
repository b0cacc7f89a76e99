"""The fake processor's payments and refunds, and the webhooks that their changes send."""

import json
import threading
import uuid
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any

from redis import Redis

from tresswise.database import get_utc_now

MERCHANT_ID = "tresswise_development"
OPEN_STATUS = "requires_payment_method"

Record = dict[str, Any]


class ProcessorError(Exception):
    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code


class Ledger:
    def __init__(self, store: Redis | dict, send_webhook: Callable[[bytes], None]) -> None:
        self.store = store
        self.send_webhook = send_webhook
        self.lock = threading.Lock()

    def find_record(self, record_id: str) -> Record | None:
        stored_json = self.store.get(f"dev:processor:{record_id}")
        return json.loads(stored_json) if stored_json else None  # type: ignore[arg-type]

    def save_record(self, record_id: str, record: Record) -> None:
        self.store[f"dev:processor:{record_id}"] = json.dumps(record)

    def get_record(self, record_id: str) -> Record:
        record = self.find_record(record_id)
        if record is None:
            raise ProcessorError(404, "HE_02", f"{record_id} does not exist")
        return record

    def get_payment(self, payment_id: str) -> Record:
        payment = self.get_record(payment_id)
        has_expired = datetime.fromisoformat(payment["expires_on"]) <= get_utc_now()
        if has_expired and payment["status"] == OPEN_STATUS:
            payment["status"] = "expired"
        return payment

    def create_payment(self, request: Record, page_url: str) -> Record:
        payment_id = request["payment_id"]
        expires_on = get_utc_now() + timedelta(seconds=request["session_expiry"])
        payment = {
            "payment_id": payment_id,
            "merchant_id": MERCHANT_ID,
            "processor_merchant_id": MERCHANT_ID,
            "status": OPEN_STATUS,
            "amount": request["amount"],
            "net_amount": request["amount"],
            "amount_capturable": 0,
            "amount_received": None,
            "currency": request["currency"],
            "description": request["description"],
            "payment_method": "card",
            "attempt_count": 1,
            "return_url": request["return_url"],
            "expires_on": expires_on.isoformat(),
            "payment_link": {"link": page_url, "payment_link_id": f"plink_{uuid.uuid4().hex}"},
            "refunds": [],
        }
        with self.lock:
            if self.find_record(payment_id):
                raise ProcessorError(400, "HE_01", f"{payment_id} already exists")
            self.save_record(payment_id, payment)
        return payment

    def finish_payment(self, payment_id: str, status: str) -> Record:
        """Move an open payment to `status`: succeeded, failed or cancelled."""
        with self.lock:
            payment = self.get_payment(payment_id)
            if payment["status"] != OPEN_STATUS:
                raise ProcessorError(400, "IR_16", f"{payment_id} has status {payment['status']}")
            payment["status"] = status
            if status == "succeeded":
                payment["amount_received"] = payment["amount"]
            self.save_record(payment_id, payment)
        self.publish_event(f"payment_{status}", "payment_details", payment)
        return payment

    def create_refund(self, request: Record) -> Record:
        with self.lock:
            payment = self.get_payment(request["payment_id"])
            refunded_amount = sum(refund["amount"] for refund in payment["refunds"])
            if payment["status"] != "succeeded":
                raise ProcessorError(400, "IR_14", f"The payment has status {payment['status']}")
            if refunded_amount + request["amount"] > payment["amount_received"]:
                raise ProcessorError(400, "IR_13", "The refund exceeds the captured amount")
            if self.find_record(request["refund_id"]):
                raise ProcessorError(400, "HE_01", f"{request['refund_id']} already exists")

            refund = {
                "refund_id": request["refund_id"],
                "payment_id": payment["payment_id"],
                "amount": request["amount"],
                "currency": payment["currency"],
                "status": "succeeded",
                "connector": "fauxpay",
            }
            payment["refunds"].append(refund)
            self.save_record(refund["refund_id"], refund)
            self.save_record(payment["payment_id"], payment)
        self.publish_event("refund_succeeded", "refund_details", refund)
        return refund

    def publish_event(self, event_type: str, content_type: str, record: Record) -> None:
        event = {
            "merchant_id": MERCHANT_ID,
            "event_id": f"evt_{uuid.uuid4().hex}",
            "event_type": event_type,
            "content": {"type": content_type, "object": record},
            "timestamp": get_utc_now().isoformat(),
        }
        self.send_webhook(json.dumps(event).encode())
