"""The external systems that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from tresswise.mail.mailer import Mailer
from tresswise.media.stores import MediaStore
from tresswise.payments.gateway import PaymentGateway
from tresswise.scans.analysis.interface import ScanAnalyzer


@dataclass
class Services:
    mailer: Mailer
    media_store: MediaStore
    scan_analyzer: ScanAnalyzer
    # None makes checkout unavailable.
    payment_gateway: PaymentGateway | None = None


def get_services() -> Services:
    return current_app.extensions["services"]
