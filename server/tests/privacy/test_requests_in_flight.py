"""Requests whose token was accepted just before the account was purged."""

import flask_jwt_extended
import pytest
import sqlalchemy as sa

from tests.support.factories import ProductFactory
from tresswise.accounts.models import User
from tresswise.database import db

WRITES = [
    ("PATCH", "/me", {"displayName": "Sam"}),
    ("DELETE", "/me", None),
    ("PUT", "/exclusions", {"groups": ["wheat"], "ingredientIds": []}),
    ("POST", "/feedback", {"category": "idea", "message": "More oils, please."}),
    ("POST", "/hair-tests", {"type": "porosity", "value": "low"}),
    ("POST", "/journey", None),
]


@pytest.fixture(autouse=True)
def purge_after_authentication(app, monkeypatch):
    get_current_user = flask_jwt_extended.get_current_user

    def get_user_and_purge():
        with db.engine.begin() as connection:
            connection.execute(sa.delete(User))
        return get_current_user()

    monkeypatch.setattr(flask_jwt_extended, "get_current_user", get_user_and_purge)


@pytest.mark.parametrize(("method", "path", "body"), WRITES)
def test_write_is_refused_as_signed_out(client, method, path, body):
    assert client.open(path, method=method, json=body).status_code == 401


@pytest.mark.parametrize("path", ["/home", "/shelf", "/journey", "/cart", "/orders", "/me/export"])
def test_read_finds_an_empty_account(client, path):
    ProductFactory()

    assert client.get(path).status_code == 200
