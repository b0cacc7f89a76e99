"""The production entry point: real services, configured by environment variables."""

import gc
import os
from collections.abc import Mapping
from pathlib import Path

from babel.numbers import get_currency_precision
from flask import Flask

from tresswise import app as app_factory
from tresswise.config import ConfigurationError, load_config, require_variable
from tresswise.logs import configure_logging
from tresswise.mail.mailer import SmtpMailer
from tresswise.media.stores import DiskMediaStore, MediaStore, S3MediaStore
from tresswise.payments import hyperswitch
from tresswise.payments.gateway import PaymentGateway
from tresswise.scans.analysis.onnx_analyzer import OnnxScanAnalyzer
from tresswise.services import Services

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("insecure", "change", "example", "secret")
# At Python's default of 700, a long reply's objects survive into the oldest generation. That
# triggers full collections, each of which pauses a request to traverse the ingredient library.
GC_ALLOCATION_THRESHOLD = 50_000


def validate_secret(name: str, value: str) -> None:
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(word in value.lower() for word in PLACEHOLDER_WORDS)
    ):
        raise ConfigurationError(
            f"{name} must be a random value of at least {MIN_SECRET_LENGTH} characters; "
            "generate one with `openssl rand -hex 32`"
        )


def create_media_store(environ: Mapping[str, str]) -> MediaStore:
    if bucket := environ.get("MEDIA_S3_BUCKET"):
        return S3MediaStore(bucket, endpoint_url=environ.get("MEDIA_S3_ENDPOINT_URL"))
    return DiskMediaStore(Path(require_variable(environ, "MEDIA_DIRECTORY")))


def create_payment_gateway(environ: Mapping[str, str], currency: str) -> PaymentGateway | None:
    url = environ.get("HYPERSWITCH_URL")
    if not url:
        return None
    if hyperswitch.get_minor_unit_digits(currency) != get_currency_precision(currency):
        raise ConfigurationError(
            f"STORE_CURRENCY={currency!r} is not supported: Hyperswitch gives it a different "
            "number of decimals than the prices in the app, so every charge would be wrong"
        )
    webhook_secret = require_variable(environ, "HYPERSWITCH_WEBHOOK_SECRET")
    validate_secret("HYPERSWITCH_WEBHOOK_SECRET", webhook_secret)
    return hyperswitch.HyperswitchGateway(
        hyperswitch.create_http_client(url, require_variable(environ, "HYPERSWITCH_API_KEY")),
        webhook_secret=webhook_secret,
        profile_id=environ.get("HYPERSWITCH_PROFILE_ID") or None,
    )


def create_app(environ: Mapping[str, str] = os.environ) -> Flask:
    configure_logging(environ.get("LOG_LEVEL", "INFO"))
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    config = load_config(environ)
    validate_secret("SECRET_KEY", config["SECRET_KEY"])
    services = Services(
        mailer=SmtpMailer(
            require_variable(environ, "SMTP_URL"), sender=require_variable(environ, "MAIL_SENDER")
        ),
        media_store=create_media_store(environ),
        scan_analyzer=OnnxScanAnalyzer(),
        payment_gateway=create_payment_gateway(environ, config["STORE_CURRENCY"]),
    )
    return app_factory.create_app(config, services)
