"""Tests call the API through HTTP against PostgreSQL and Redis, with real commits."""

import os
from urllib.parse import urlsplit

import flask_migrate
import pytest
from redis import Redis

from dev.databases import recreate_database
from dev.environment import DEFAULTS
from dev.fixed_analyzer import FixedScanAnalyzer
from tests.support.clients import IsolatedClient, create_signed_in_client
from tests.support.factories import UserFactory
from tests.support.fakes import MemoryMailer, MemoryMediaStore
from tests.support.matching import create_small_library
from tests.support.processor import FakeProcessor
from tresswise.app import create_app
from tresswise.config import load_config, parse_database_url
from tresswise.database import db
from tresswise.services import Services
from tresswise.starter_content.operations import load_starter_content


def create_fake_services():
    return Services(
        mailer=MemoryMailer(),
        media_store=MemoryMediaStore(),
        scan_analyzer=FixedScanAnalyzer(),
    )


@pytest.fixture(scope="session")
def test_environ():
    """The development servers, with a database and a Redis database of the tests' own."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL", DEFAULTS["DATABASE_URL"]))
    default_url = server_url.set(database="tresswise_test").render_as_string(hide_password=False)
    redis_url = urlsplit(os.environ.get("REDIS_URL", DEFAULTS["REDIS_URL"]))
    return {
        "DATABASE_URL": os.environ.get("TEST_DATABASE_URL", default_url),
        "REDIS_URL": os.environ.get("TEST_REDIS_URL", redis_url._replace(path="/14").geturl()),
        "SECRET_KEY": DEFAULTS["SECRET_KEY"],
    }


@pytest.fixture(scope="session")
def migrated_app(test_environ):
    config = {**load_config(test_environ), "TESTING": True}
    recreate_database(config["SQLALCHEMY_DATABASE_URI"])
    app = create_app(config, create_fake_services())
    app.test_client_class = IsolatedClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """An empty database, new fakes, an application context, and jobs that run when enqueued."""
    migrated_app.extensions["services"] = create_fake_services()
    migrated_app.extensions["celery"].conf.task_always_eager = True
    original_config = dict(migrated_app.config)
    Redis.from_url(migrated_app.config["REDIS_URL"]).flushdb()

    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    migrated_app.config.update(original_config)


@pytest.fixture
def stopped_worker(app):
    """Leave enqueued jobs in Redis. A test runs a task by calling it."""
    app.extensions["celery"].conf.task_always_eager = False


@pytest.fixture
def services(app):
    return app.extensions["services"]


@pytest.fixture
def processor(services):
    """Configure a payment gateway. Without this fixture, checkout is unavailable."""
    fake_processor = FakeProcessor()
    services.payment_gateway = fake_processor.gateway
    return fake_processor


@pytest.fixture
def guest_client(app):
    return app.test_client()


@pytest.fixture
def user(app):
    return UserFactory()


@pytest.fixture
def client(user):
    return create_signed_in_client(user)


@pytest.fixture
def other_client(app):
    return create_signed_in_client(UserFactory())


@pytest.fixture
def starter_content(app):
    load_starter_content()
    db.session.commit()


@pytest.fixture
def small_library(app):
    return create_small_library()
