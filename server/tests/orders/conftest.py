from datetime import timedelta

import pytest
import time_machine

from tests.support.factories import ProductFactory
from tresswise.database import get_utc_now


@pytest.fixture(autouse=True)
def configured_gateway(migrated_app, processor):
    """Every test here has a processor, and access tokens that outlast its moves of the clock."""
    migrated_app.config["JWT_ACCESS_TOKEN_EXPIRES"] = timedelta(days=30)


@pytest.fixture
def product(app):
    return ProductFactory(name="Curl Cream", price_minor=1200, stock=20)


@pytest.fixture
def clock():
    with time_machine.travel(get_utc_now()) as traveller:
        yield traveller
