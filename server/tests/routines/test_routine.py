from datetime import date

import pytest
import sqlalchemy as sa

from tests.support.care_factories import JourneyFactory, ShelfItemFactory, create_opened_shampoo
from tests.support.factories import ProductFactory
from tests.support.matching import create_coily_profile, create_small_library
from tests.support.profile_factories import HairProfileFactory
from tests.support.queries import count_queries
from tresswise.database import db
from tresswise.matching.features import FEATURE_VALUES
from tresswise.routines.models import RoutineAdvice
from tresswise.starter_content.routine_loader import load_routine_advice


@pytest.fixture(autouse=True)
def advice(app):
    load_routine_advice()
    db.session.commit()


@pytest.fixture
def profile(user):
    create_small_library()
    return create_coily_profile(user)


def list_steps(client):
    return client.get("/routine").json["steps"]


def get_shampoo_step(client):
    return next(step for step in list_steps(client) if step["step"] == "shampoo")


def update_advice(key, **values):
    db.session.execute(sa.update(RoutineAdvice).where(RoutineAdvice.key == key).values(values))
    db.session.commit()


def test_there_is_no_routine_without_a_profile(client):
    assert client.get("/routine").json == {"hasProfile": False, "steps": []}


@pytest.mark.parametrize(
    ("curl_pattern", "damage", "expected_steps"),
    [
        ("1", "none", "shampoo conditioner drying"),
        ("1", "medium", "shampoo mask conditioner drying"),
        ("2B", "none", "shampoo conditioner styler drying"),
        ("4C", "low", "pre_wash shampoo mask conditioner leave_in styler drying"),
    ],
)
def test_the_steps_follow_the_profile(user, client, curl_pattern, damage, expected_steps):
    HairProfileFactory(user_id=user.id, curl_pattern=curl_pattern, damage=damage)

    assert [step["step"] for step in list_steps(client)] == expected_steps.split()


def test_advice_of_higher_priority_replaces_the_general_advice(client, profile):
    assert get_shampoo_step(client)["frequency"] == "Every 1 to 2 weeks"


def test_a_tip_is_added_for_a_feature_of_the_profile(user, client):
    HairProfileFactory(user_id=user.id, density="high")

    (tip,) = get_shampoo_step(client)["tips"]

    assert "dense hair" in tip


def test_a_step_uses_an_owned_product_first(user, client, profile):
    ProductFactory(label_text="Shea Butter")
    create_opened_shampoo(user, days_left=5, name="Mine")

    step = get_shampoo_step(client)

    assert (step["owned"]["product"]["name"], step["recommended"]) == ("Mine", None)


def test_an_opened_pack_comes_before_a_better_unopened_one(user, client, profile):
    ShelfItemFactory(user_id=user.id, product_id=ProductFactory(label_text="Shea Butter").id)
    create_opened_shampoo(user, days_left=5, name="Opened")

    assert get_shampoo_step(client)["owned"]["product"]["name"] == "Opened"


def test_a_gap_gets_the_best_match_that_is_not_disliked(user, client, profile):
    disliked = ProductFactory(label_text="Shea Butter")
    ShelfItemFactory(user_id=user.id, product_id=disliked.id, status="disliked")
    ProductFactory(name="Best", label_text="Glycerin")
    ProductFactory(name="Plain")

    assert get_shampoo_step(client)["recommended"]["name"] == "Best"


def test_an_owned_product_with_an_excluded_ingredient_is_replaced(user, client, profile):
    ProductFactory(name="Unscented")
    create_opened_shampoo(user, days_left=30, label_text="Aqua, Linalool")
    client.put("/exclusions", json={"groups": ["fragrance"], "ingredientIds": []})

    step = get_shampoo_step(client)

    assert (step["owned"], step["recommended"]["name"]) == (None, "Unscented")


def test_a_poor_match_that_runs_low_is_replaced(user, client):
    create_small_library()
    HairProfileFactory(user_id=user.id, curl_pattern="1", porosity="low")
    ProductFactory(name="Light")
    create_opened_shampoo(user, days_left=5, label_text="Shea Butter, Glycerin")

    assert get_shampoo_step(client)["recommended"]["name"] == "Light"


def test_a_journey_conflict_that_runs_low_is_replaced(user, client, profile):
    JourneyFactory(user_id=user.id)
    ProductFactory(name="Approved")
    create_opened_shampoo(user, days_left=14, label_text="Shea Butter, Dimethicone")

    assert get_shampoo_step(client)["recommended"]["name"] == "Approved"


def test_finish_it_first_holds_back_the_recommendation_as_on_home(user, client, profile):
    JourneyFactory(user_id=user.id)
    ProductFactory()
    create_opened_shampoo(user, days_left=15, name="Mine", label_text="Shea Butter, Dimethicone")

    step = get_shampoo_step(client)

    assert (step["finishFirst"]["product"]["name"], step["recommended"]) == ("Mine", None)


def test_an_edit_survives_loading_the_starter_content_again(client, profile):
    update_advice("shampoo.curl_4", frequency="Every ten days")

    load_routine_advice()
    db.session.commit()

    assert get_shampoo_step(client)["frequency"] == "Every ten days"


def test_a_step_names_a_reviewer_only_when_all_of_its_text_is_reviewed(client, profile):
    review = {"reviewer_name": "A", "reviewer_credential": "B", "reviewed_on": date(2027, 1, 1)}

    update_advice("shampoo.curl_4", **review)
    assert get_shampoo_step(client)["reviews"] == []

    update_advice("shampoo.all", **review)
    assert [each["reviewerName"] for each in get_shampoo_step(client)["reviews"]] == ["A"]


def test_the_starter_advice_names_only_real_feature_values():
    feature_values = set(db.session.scalars(sa.select(RoutineAdvice.feature_value)))

    assert feature_values - set(FEATURE_VALUES) == {None}


def test_the_query_count_does_not_grow_with_the_shelf(user, client, profile):
    create_opened_shampoo(user, days_left=5)
    initial_count = count_queries(lambda: client.get("/routine"))
    for category in ("mask", "oil", "styler"):
        create_opened_shampoo(user, days_left=5, category=category)

    assert count_queries(lambda: client.get("/routine")) == initial_count
