from datetime import date

import pytest
import sqlalchemy as sa

from tests.support.profile_factories import HairProfileFactory
from tests.support.scans import create_scan, get_profile_version
from tresswise.database import db
from tresswise.profiles.models import FeatureGuide, HairFeature, HairProfile
from tresswise.starter_content.feature_guide_loader import load_feature_guides


@pytest.fixture
def feature_guides(app):
    load_feature_guides()
    db.session.commit()


def get_guide(feature, value):
    return db.session.scalars(sa.select(FeatureGuide).filter_by(feature=feature, value=value)).one()


def get_cards(client):
    return {card["feature"]: card for card in client.get("/profile").json["cards"]}


def test_user_without_a_scan_has_no_profile(client):
    response = client.get("/profile")

    assert (response.status_code, response.json["code"]) == (404, "no_profile")


def test_profile_has_six_cards(client):
    create_scan(client)

    assert {feature: card["value"] for feature, card in get_cards(client).items()} == {
        "curlPattern": "3A",
        "porosity": "unknown",
        "density": "unknown",
        "thickness": "fine",
        "elasticity": "unknown",
        "damage": "low",
    }


def test_card_of_an_unconfirmed_estimate_needs_a_check(client):
    create_scan(client)

    assert [name for name, card in get_cards(client).items() if card["needsCheck"]] == ["thickness"]


def test_card_carries_the_unreviewed_guide_of_its_value(client, user, feature_guides):
    HairProfileFactory(user_id=user.id, curl_pattern="4C")

    guide = get_cards(client)["curlPattern"]["guide"]

    assert (guide["title"], len(guide["careTips"]), guide["review"]) == ("Tight coils", 2, None)


def test_card_names_the_reviewer_of_a_reviewed_guide(client, user, feature_guides):
    HairProfileFactory(user_id=user.id, damage="low")
    guide = get_guide("damage", "low")
    guide.reviewer_name, guide.reviewer_credential = "Reviewer", "Credential"
    guide.reviewed_on = date(2027, 1, 4)
    db.session.commit()

    assert get_cards(client)["damage"]["guide"]["review"]["reviewerName"] == "Reviewer"


def test_starter_guides_cover_every_value_of_every_feature(feature_guides):
    expected_keys = {
        (feature, value)
        for feature in HairFeature
        for value in HairProfile.__table__.columns[feature].type.enums
    }

    keys = db.session.execute(sa.select(FeatureGuide.feature, FeatureGuide.value)).tuples()

    assert set(keys) == expected_keys


def test_loading_the_guides_again_keeps_an_editors_text(feature_guides):
    get_guide("damage", "low").title = "Edited"
    db.session.commit()

    load_feature_guides()

    db.session.expire_all()
    assert get_guide("damage", "low").title == "Edited"


def test_changed_treatment_makes_one_version(client):
    create_scan(client)

    client.patch("/me", json={"chemicallyTreated": True})

    profile = client.get("/profile").json
    assert (profile["chemicallyTreated"], profile["version"]) == (True, 2)


def test_account_update_with_the_same_treatment_makes_no_version(client):
    create_scan(client)

    client.patch("/me", json={"chemicallyTreated": False, "displayName": "Amara"})

    assert get_profile_version(client) == 1
