import pytest

from tests.support.care_factories import JourneyFactory, ShelfItemFactory, create_opened_shampoo
from tests.support.factories import IngredientClassFactory, IngredientFactory, ProductFactory
from tests.support.matching import create_coily_profile, create_small_library, get_match


@pytest.fixture
def journey(user):
    create_small_library()
    create_coily_profile(user)
    return JourneyFactory(user_id=user.id)


def list_flagged_products(client):
    return client.get("/journey").json["flaggedProducts"]


def test_the_avoid_list_groups_ingredients_by_class_with_a_reason(client):
    waxes = IngredientClassFactory(name="Wax", journey_avoid=True, avoid_reason="Hard to rinse.")
    IngredientFactory(inci_name="CERA ALBA", common_name="Beeswax", ingredient_class=waxes)
    IngredientFactory(inci_name="PEG-8 BEESWAX", ingredient_class=waxes, journey_avoid=False)

    (group,) = client.get("/journey/avoid-list").json["groups"]

    assert (group["name"], group["reason"]) == ("Wax", "Hard to rinse.")
    assert [each["displayName"] for each in group["ingredients"]] == ["Beeswax"]


def test_an_owned_product_is_flagged_with_its_avoided_ingredients(user, client, journey):
    create_opened_shampoo(user, days_left=30, label_text="Aqua, Dimethicone")
    create_opened_shampoo(user, days_left=30, label_text="Aqua")

    (flagged,) = list_flagged_products(client)

    assert [each["displayName"] for each in flagged["avoidedIngredients"]] == ["Dimethicone"]


def test_a_disliked_product_is_not_flagged(user, client, journey):
    product = ProductFactory(label_text="Dimethicone")
    ShelfItemFactory(user_id=user.id, product_id=product.id, status="disliked")

    assert list_flagged_products(client) == []


def test_the_replacement_is_the_best_approved_match_of_the_category(user, client, journey):
    create_opened_shampoo(user, days_left=30, label_text="Dimethicone")
    ProductFactory(name="Not approved", label_text="Shea Butter, Glycerin, Dimethicone")
    ProductFactory(name="Other category", label_text="Shea Butter", category="mask")
    ProductFactory(name="Best", label_text="Glycerin")
    ProductFactory(name="Plain", label_text="Aqua")

    assert list_flagged_products(client)[0]["replacement"]["name"] == "Best"


def test_a_disliked_product_is_never_the_replacement(user, client, journey):
    create_opened_shampoo(user, days_left=30, label_text="Dimethicone")
    ShelfItemFactory(user_id=user.id, status="disliked")

    assert list_flagged_products(client)[0]["replacement"] is None


@pytest.mark.parametrize("status", ["paused", "completed"])
def test_pausing_or_ending_restores_the_score(client, journey, status):
    product = ProductFactory(label_text="Glycerin, Dimethicone")
    reduced_score = get_match(client, product)["score"]

    client.patch("/journey", json={"status": status})

    assert get_match(client, product)["score"] == reduced_score + 15
