"""Serves the fake processor from the development API, and points the real client at it."""

import logging
import threading
from collections.abc import Mapping

import httpx
from flask import Flask, has_request_context, request
from redis import Redis
from werkzeug.middleware.dispatcher import DispatcherMiddleware
from werkzeug.middleware.proxy_fix import ProxyFix

from dev.processor.app import API_KEY, create_processor_app
from dev.processor.ledger import Ledger
from tresswise.payments import hyperswitch

logger = logging.getLogger(__name__)

MOUNT_PATH = "/dev/processor"
WEBHOOK_SECRET = "development-webhook-secret"


def get_api_url(environ: Mapping[str, str]) -> str:
    return f"http://127.0.0.1:{environ['API_PORT']}"


def forward_client_host(processor_request: httpx.Request) -> None:
    """Make the payment page's URL use the address at which the phone reached the API."""
    if has_request_context():
        processor_request.headers["X-Forwarded-Host"] = request.host


def create_development_gateway(environ: Mapping[str, str]) -> hyperswitch.HyperswitchGateway:
    http_client = hyperswitch.create_http_client(
        get_api_url(environ) + MOUNT_PATH,
        API_KEY,
        event_hooks={"request": [forward_client_host]},
        trust_env=False,
    )
    return hyperswitch.HyperswitchGateway(http_client, webhook_secret=WEBHOOK_SECRET)


def post_webhook(url: str, body: bytes, secret: str) -> None:
    headers = {
        "Content-Type": "application/json",
        hyperswitch.SIGNATURE_HEADER: hyperswitch.sign_webhook(body, secret),
    }
    try:
        httpx.post(url, content=body, headers=headers, trust_env=False).raise_for_status()
    except httpx.HTTPError as error:
        logger.warning("The fake processor's webhook failed: %s", error)


def mount_fake_processor(app: Flask, environ: Mapping[str, str]) -> None:
    webhook_url = f"{get_api_url(environ)}/payments/webhook"
    ledger = Ledger(
        Redis.from_url(environ["REDIS_URL"]),
        send_webhook=lambda body: threading.Thread(
            target=post_webhook, args=(webhook_url, body, WEBHOOK_SECRET), daemon=True
        ).start(),
    )
    processor = ProxyFix(create_processor_app(ledger), x_host=1)
    app.wsgi_app = DispatcherMiddleware(app.wsgi_app, {MOUNT_PATH: processor})  # type: ignore[method-assign]
