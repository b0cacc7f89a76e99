"""Schemathesis generates valid and invalid requests for every operation of openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.content_factories import AdFactory, ArticleFactory
from tests.support.full_account import create_full_account
from tests.support.openapi import OPENAPI_DOCUMENT
from tresswise.rate_limits import limiter

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


@pytest.fixture
def account(processor):
    return create_full_account(processor)


@pytest.fixture
def existing_ids(account):
    """Path parameters that reach real records, where generated ones would all give a 404."""
    AdFactory()
    return {
        "address_id": account.address_id,
        "article_id": str(ArticleFactory().id),
        "check_in_id": account.check_in_id,
        "ingredient_id": account.ingredient_id,
        "item_id": account.shelf_item_id,
        "media_id": account.photos["scan"]["id"],
        "order_id": account.order_id,
        "product_id": account.product_id,
        "scan_id": account.scan_id,
    }


@schema.parametrize()
@settings(
    max_examples=20,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_replies_conform_to_the_document(case, app, account, existing_ids):
    for name in (case.path_parameters or {}).keys() & existing_ids.keys():
        case.path_parameters[name] = existing_ids[name]
    headers = {"Authorization": account.client.environ_base["HTTP_AUTHORIZATION"]}
    limiter.reset()

    with app.app_context():
        response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
