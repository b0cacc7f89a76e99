"""The development entry point: the real scan model, with stand-ins for mail and payment."""

from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_cors import CORS

from dev import inbox
from dev.environment import get_environment
from dev.processor.wiring import create_development_gateway, mount_fake_processor
from tresswise import app as app_factory
from tresswise.config import load_config
from tresswise.media.stores import DiskMediaStore
from tresswise.scans.analysis.interface import ScanAnalyzer
from tresswise.scans.analysis.onnx_analyzer import OnnxScanAnalyzer
from tresswise.services import Services


def build_development_app(environ: Mapping[str, str], scan_analyzer: ScanAnalyzer) -> Flask:
    services = Services(
        mailer=inbox.InboxMailer(environ["REDIS_URL"]),
        media_store=DiskMediaStore(Path(environ["MEDIA_DIRECTORY"])),
        scan_analyzer=scan_analyzer,
        payment_gateway=create_development_gateway(environ),
    )
    app = app_factory.create_app(load_config(environ), services)
    app.config["SESSION_COOKIE_SECURE"] = False  # Development has no HTTPS.
    app.config["DATABASE_SETUP_HINT"] = (
        "With PostgreSQL and Redis running, run `poetry run python -m dev.prepare` in server/."
    )
    app.register_blueprint(inbox.blueprint)
    mount_fake_processor(app, environ)
    preview_origins = [
        f"http://{host}:{environ['PREVIEW_PORT']}" for host in ("localhost", "127.0.0.1")
    ]
    CORS(app, origins=preview_origins, expose_headers=["Retry-After"], max_age=600)
    return app


def create_app() -> Flask:
    return build_development_app(get_environment(), OnnxScanAnalyzer())
