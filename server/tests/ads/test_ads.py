import pytest
import sqlalchemy as sa

from tests.support.content_factories import AdFactory
from tests.support.matching import create_coily_profile


def test_only_active_ads_are_listed(guest_client):
    AdFactory(title="Current")
    AdFactory(title="Retired", active=False)

    assert [ad["title"] for ad in guest_client.get("/ads").json["ads"]] == ["Current"]


def test_ads_do_not_depend_on_the_user(guest_client, client, user):
    create_coily_profile(user)
    AdFactory.create_batch(3)

    assert client.get("/ads").json == guest_client.get("/ads").json


@pytest.mark.parametrize("target_path", ["https://example.com", "//example.com", "javascript:x"])
def test_target_must_be_a_route_of_the_app(app, target_path):
    with pytest.raises(sa.exc.IntegrityError):
        AdFactory(target_path=target_path)
