import uuid

import pytest

from tests.support.factories import IngredientFactory, ProductFactory
from tests.support.matching import create_coily_profile, get_match
from tresswise.matching import queries


@pytest.fixture(autouse=True)
def profile(user, small_library):
    create_coily_profile(user)


@pytest.fixture(params=["group", "ingredient"])
def linalool_exclusion(request, small_library):
    if request.param == "group":
        return {"groups": ["fragrance"], "ingredientIds": []}
    return {"groups": [], "ingredientIds": [str(small_library["LINALOOL"].id)]}


def list_recommended_names(client):
    return [item["name"] for row in client.get("/home").json["rows"] for item in row["products"]]


def test_affected_product_names_the_cause(client, linalool_exclusion):
    product = ProductFactory(label_text="Shea Butter, Linalool")

    client.put("/exclusions", json=linalool_exclusion)

    entries = client.get(f"/products/{product.id}").json["ingredients"]
    assert [entry["inciName"] for entry in entries if entry["isExcluded"]] == ["LINALOOL"]


def test_affected_product_is_flagged_in_the_catalog(client, linalool_exclusion):
    ProductFactory(label_text="Shea Butter, Linalool")
    ProductFactory(label_text="Aqua")

    client.put("/exclusions", json=linalool_exclusion)

    products = client.get("/products").json["products"]
    assert [item["hasExcludedIngredient"] for item in products] == [True, False]


def test_affected_product_is_never_recommended(client, linalool_exclusion):
    ProductFactory(name="Scented", label_text="Shea Butter, Linalool")
    ProductFactory(name="Unscented", label_text="Aqua")

    client.put("/exclusions", json=linalool_exclusion)

    assert list_recommended_names(client) == ["Unscented"]


def test_recommendation_is_found_when_every_first_candidate_is_excluded(
    client, linalool_exclusion, monkeypatch
):
    monkeypatch.setattr(queries, "CANDIDATE_COUNT", 1)
    ProductFactory(name="Scented", label_text="Shea Butter, Linalool")
    ProductFactory(name="Unscented", label_text="Aqua")

    client.put("/exclusions", json=linalool_exclusion)

    assert list_recommended_names(client) == ["Unscented"]


def test_exclusion_leaves_the_match_unchanged(client, linalool_exclusion):
    product = ProductFactory(label_text="Shea Butter, Linalool")
    match_before = get_match(client, product)

    client.put("/exclusions", json=linalool_exclusion)

    assert get_match(client, product) == match_before


def test_product_banned_in_the_eu_is_flagged_and_never_recommended(client):
    IngredientFactory(inci_name="ZINC PYRITHIONE", banned_in_eu=True)
    product = ProductFactory(label_text="Shea Butter, Zinc Pyrithione")

    assert client.get(f"/products/{product.id}").json["isBannedInEu"] is True
    assert list_recommended_names(client) == []


def test_unknown_ingredient_is_refused_and_changes_nothing(client):
    client.put("/exclusions", json={"groups": ["wheat"], "ingredientIds": []})

    reply = client.put("/exclusions", json={"groups": [], "ingredientIds": [str(uuid.uuid4())]})

    assert reply.status_code == 422
    assert client.get("/exclusions").json["groups"] == ["wheat"]


@pytest.mark.parametrize("entry", ["Glycerin (from wheat)", "Hydrolyzed Zorblex Wheat Protein"])
def test_origin_stated_on_the_label_is_excluded(client, entry):
    product = ProductFactory(label_text=f"Shea Butter, {entry}")

    client.put("/exclusions", json={"groups": ["wheat"], "ingredientIds": []})

    entries = client.get(f"/products/{product.id}").json["ingredients"]
    assert [item["rawText"] for item in entries if item["isExcluded"]] == [entry]
    assert list_recommended_names(client) == []
