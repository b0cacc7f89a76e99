"""The fake processor's HTTP API and payment page."""

import contextlib
from urllib.parse import urlencode

from flask import Blueprint, Flask, current_app, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue

from dev.processor.ledger import OPEN_STATUS, Ledger, ProcessorError, Record
from tresswise.money import format_money

API_KEY = "development-api-key"
APPROVED_CARD = "4242 4242 4242 4242"
DECLINED_CARD = "4000 0000 0000 0002"
STATUSES_BY_CARD_DIGITS = {
    APPROVED_CARD.replace(" ", ""): "succeeded",
    DECLINED_CARD.replace(" ", ""): "failed",
}

api = Blueprint("api", __name__)
page = Blueprint("page", __name__)


def get_ledger() -> Ledger:
    return current_app.extensions["ledger"]


@api.before_request
def require_api_key() -> None:
    if request.headers.get("api-key") != API_KEY:
        raise ProcessorError(401, "IR_01", "The api-key header is missing or invalid")


@api.post("/payments")
def create_payment() -> Record:
    body = request.get_json()
    page_url = url_for("page.show_page", payment_id=body["payment_id"], _external=True)
    return get_ledger().create_payment(body, page_url)


@api.get("/payments/<payment_id>")
def get_payment(payment_id: str) -> Record:
    return get_ledger().get_payment(payment_id)


@api.post("/payments/<payment_id>/cancel")
def cancel_payment(payment_id: str) -> Record:
    return get_ledger().finish_payment(payment_id, "cancelled")


@api.post("/refunds")
def create_refund() -> Record:
    return get_ledger().create_refund(request.get_json())


@api.get("/refunds/<refund_id>")
def get_refund(refund_id: str) -> Record:
    return get_ledger().get_record(refund_id)


def build_return_url(payment: Record) -> str:
    return f"{payment['return_url']}?{urlencode({'status': payment['status']})}"


@page.get("/pay/<payment_id>")
def show_page(payment_id: str, error: str | None = None) -> str:
    payment = get_ledger().get_payment(payment_id)
    return render_template(
        "payment.html",
        payment=payment,
        amount=format_money(payment["amount"], payment["currency"]),
        is_open=payment["status"] == OPEN_STATUS,
        return_url=build_return_url(payment),
        test_cards={"Approves": APPROVED_CARD, "Declines": DECLINED_CARD},
        error=error,
    )


@page.post("/pay/<payment_id>")
def submit_card(payment_id: str) -> ResponseReturnValue:
    status = STATUSES_BY_CARD_DIGITS.get("".join(request.form["card_number"].split()))
    if status is None:
        return show_page(payment_id, error="Use one of the test cards below."), 422
    # A second submission, or one after the page has closed, charges nothing.
    with contextlib.suppress(ProcessorError):
        get_ledger().finish_payment(payment_id, status)
    return redirect(build_return_url(get_ledger().get_payment(payment_id)), 303)


def build_error_response(error: ProcessorError) -> ResponseReturnValue:
    body = {"type": "invalid_request", "message": str(error), "code": error.code}
    return {"error": body}, error.status


def create_processor_app(ledger: Ledger) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.extensions["ledger"] = ledger
    app.register_blueprint(api)
    app.register_blueprint(page)
    app.register_error_handler(ProcessorError, build_error_response)
    return app
