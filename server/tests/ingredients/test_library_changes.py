from tests.support.factories import ProductFactory
from tests.support.matching import create_coily_profile
from tresswise.database import db
from tresswise.ingredients.library import IngredientLibrary
from tresswise.ingredients.models import IngredientAlias
from tresswise.ingredients.operations import publish_library_change
from tresswise.products.tasks import reindex_stale_products


def get_listed_score(client):
    return client.get("/products").json["products"][0]["match"]["score"]


def reverse_coily_rule(ingredient):
    ingredient.good_for = {"curl_4": -2}
    publish_library_change([ingredient.id])
    db.session.commit()


def test_rule_change_reaches_listed_scores(client, user, small_library):
    create_coily_profile(user)
    ProductFactory(label_text="Shea Butter")

    reverse_coily_rule(small_library["SHEA BUTTER"])

    assert get_listed_score(client) < 50


def test_periodic_task_applies_a_change_whose_job_was_lost(
    client, user, small_library, stopped_worker
):
    create_coily_profile(user)
    ProductFactory(label_text="Shea Butter")
    reverse_coily_rule(small_library["SHEA BUTTER"])
    assert get_listed_score(client) > 50

    reindex_stale_products()

    assert get_listed_score(client) < 50


def test_new_alias_resolves_the_entry_in_existing_products(guest_client, small_library):
    product = ProductFactory(label_text="Aqua, Karite")

    db.session.add(IngredientAlias(name="Karite", ingredient=small_library["SHEA BUTTER"]))
    publish_library_change(has_new_names=True)
    db.session.commit()

    entries = guest_client.get(f"/products/{product.id}").json["ingredients"]
    assert [entry["inciName"] for entry in entries] == ["AQUA", "SHEA BUTTER"]


def test_alias_of_an_ingredient_added_during_the_load_is_left_out():
    assert IngredientLibrary([], {"Water": "AQUA"}).names == {}
