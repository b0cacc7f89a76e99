from datetime import date

import sqlalchemy as sa

from tests.support.factories import IngredientClassFactory, IngredientFactory
from tresswise.database import db
from tresswise.ingredients.models import Ingredient
from tresswise.starter_content.operations import load_starter_content


def get_ingredient(client, ingredient):
    return client.get(f"/ingredients/{ingredient.id}").json


def test_ingredient_inherits_the_rules_that_it_does_not_override(guest_client):
    silicones = IngredientClassFactory(
        journey_avoid=True, avoid_reason="Builds up.", good_for={"curl_1": 1, "curl_4": 1}
    )
    ingredient = IngredientFactory(ingredient_class=silicones, good_for={"curl_1": -1})

    reply = get_ingredient(guest_client, ingredient)

    assert (reply["journeyAvoid"], reply["avoidReason"]) == (True, "Builds up.")
    assert reply["goodFor"] == {"curl_1": -1, "curl_4": 1}


def test_review_is_shown_only_when_complete(guest_client):
    partial = {"reviewer_name": "Reviewer", "reviewer_credential": "MIT"}
    unreviewed = IngredientFactory(**partial)
    reviewed = IngredientFactory(**partial, reviewed_on=date(2027, 1, 4))

    assert get_ingredient(guest_client, unreviewed)["review"] is None
    assert get_ingredient(guest_client, reviewed)["review"]["reviewedOn"] == "2027-01-04"


def test_rubric_runs_from_safest_down(guest_client):
    scores = [row["score"] for row in guest_client.get("/safety-rubric").json["rows"]]

    assert (scores[0], scores[-1]) == (10, 1)


def test_loading_starter_content_again_keeps_an_editors_change(guest_client, starter_content):
    glycerin = db.session.scalar(sa.select(Ingredient).filter_by(inci_name="GLYCERIN"))
    glycerin.safety_score = 3

    load_starter_content()
    db.session.commit()

    assert get_ingredient(guest_client, glycerin)["safetyScore"] == 3
