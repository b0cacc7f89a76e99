"""The application factory."""

import importlib
import importlib.util
from collections.abc import Mapping
from pathlib import Path
from types import ModuleType
from typing import Any

from flask import Flask
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from tresswise.admin.setup import init_admin
from tresswise.api import create_api
from tresswise.auth.tokens import jwt
from tresswise.database import db
from tresswise.errors import register_error_handlers
from tresswise.jobs import create_celery
from tresswise.rate_limits import limiter
from tresswise.realtime import init_realtime
from tresswise.security_headers import add_security_headers
from tresswise.services import Services

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"

# Each package may define models.py, tasks.py, views.py (`blueprint`) and commands.py (`cli`).
FEATURE_PACKAGES = [
    "accounts",
    "addresses",
    "admin",
    "ads",
    "articles",
    "audit",
    "auth",
    "carts",
    "editors",
    "exclusions",
    "feedback",
    "health",
    "imports",
    "ingredients",
    "journeys",
    "labels",
    "mail",
    "matching",
    "media",
    "orders",
    "payments",
    "privacy",
    "products",
    "profiles",
    "recommendations",
    "routines",
    "scans",
    "shelf",
    "shipping",
    "starter_content",
]


def import_feature_modules(module_name: str) -> list[ModuleType]:
    paths = [f"tresswise.{package}.{module_name}" for package in FEATURE_PACKAGES]
    return [importlib.import_module(path) for path in paths if importlib.util.find_spec(path)]


def register_features(app: Flask) -> None:
    import_feature_modules("models")
    import_feature_modules("tasks")
    api = create_api(app)
    for views in import_feature_modules("views"):
        api.register_blueprint(views.blueprint)
    for commands in import_feature_modules("commands"):
        app.cli.add_command(commands.cli)


def create_app(config: Mapping[str, Any], services: Services) -> Flask:
    app = Flask("tresswise", static_folder=None)
    app.config.update(config)
    app.json.sort_keys = False  # type: ignore[attr-defined]
    app.extensions["services"] = services

    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
        )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    jwt.init_app(app)
    limiter.init_app(app)
    app.extensions["celery"] = create_celery(app)
    init_realtime(app)

    register_features(app)
    init_admin(app)
    register_error_handlers(app)
    app.after_request(add_security_headers)
    return app
