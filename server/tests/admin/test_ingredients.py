import pytest

from tests.support.factories import IngredientFactory, ProductFactory
from tests.support.matching import create_coily_profile
from tresswise.products.tasks import reindex_stale_products


@pytest.fixture
def shea_butter(small_library):
    return small_library["SHEA BUTTER"]


def open_ingredient(admin, ingredient):
    return admin.open("/admin/ingredients/edit/", id=ingredient.id)


def open_class_of(admin, ingredient):
    return admin.open("/admin/rules/edit/", id=ingredient.class_id)


def get_catalog_score(client):
    (product,) = client.get("/products").json["products"]
    return product["match"]["score"]


def list_inci_names(client, product):
    return [
        entry["inciName"] for entry in client.get(f"/products/{product.id}").json["ingredients"]
    ]


def test_a_rule_change_reaches_matches_through_a_job(
    admin, client, user, shea_butter, stopped_worker
):
    create_coily_profile(user)
    ProductFactory(label_text="Shea Butter")

    open_class_of(admin, shea_butter).submit("Save", {"good_for-curl_4": "-1"})
    score_before_job = get_catalog_score(client)
    reindex_stale_products()

    assert get_catalog_score(client) < 50 < score_before_job


def test_an_ingredients_zero_overrides_its_class_and_an_empty_cell_inherits(
    admin, client, shea_butter
):
    open_ingredient(admin, shea_butter).submit("Save", {"good_for-curl_4": "0"})

    good_for = client.get(f"/ingredients/{shea_butter.id}").json["goodFor"]
    assert good_for == {"curl_4": 0, "curl_1": -2}


@pytest.mark.parametrize("effect", ["2.5", "nan", "inf", "lots"])
def test_an_effect_outside_the_scale_is_refused(admin, shea_butter, effect):
    page = open_class_of(admin, shea_butter).submit("Save", {"good_for-curl_4": effect})

    assert "Use numbers from −2 to 2" in page.text
    assert shea_butter.ingredient_class.good_for["curl_4"] == 2


def test_the_rules_page_shows_every_effect(admin, shea_butter):
    assert f"{shea_butter.ingredient_class.name} −2 +2" in admin.open("/admin/rules/").text


def test_an_editor_can_add_a_class(admin):
    admin.open("/admin/rules/new/").submit("Save", {"name": "Clay", "good_for-curl_2": "0.5"})

    assert "Clay +0.5" in admin.open("/admin/rules/").text


def test_avoiding_a_class_on_the_journey_needs_a_reason(admin, shea_butter):
    page = open_class_of(admin, shea_butter).submit("Save", journey_avoid="y")

    assert "Tell shoppers why" in page.text


@pytest.mark.parametrize(
    ("rubric_key", "score", "is_banned"), [("mild_irritant", 7, False), ("banned", 1, True)]
)
def test_the_rubric_row_sets_the_score(admin, client, shea_butter, rubric_key, score, is_banned):
    open_ingredient(admin, shea_butter).submit("Save", rubric_key=rubric_key)

    ingredient = client.get(f"/ingredients/{shea_butter.id}").json
    assert (ingredient["safetyScore"], ingredient["bannedInEu"]) == (score, is_banned)


def test_a_new_alias_updates_products(admin, client, shea_butter):
    product = ProductFactory(label_text="Aqua, Karite")

    open_ingredient(admin, shea_butter).submit("Save", alias_lines="Karite\n\nKarite")

    assert list_inci_names(client, product) == ["AQUA", "SHEA BUTTER"]


def test_a_removed_alias_updates_products(admin, client, shea_butter):
    page = open_ingredient(admin, shea_butter).submit("Save", alias_lines="Karite")
    product = ProductFactory(label_text="Aqua, Karite")

    page.submit("Save", alias_lines="")

    assert list_inci_names(client, product) == ["AQUA", None]


@pytest.mark.parametrize("field_name", ["inci_name", "alias_lines"])
def test_a_name_cannot_be_taken_from_another_ingredient(admin, shea_butter, field_name):
    page = open_ingredient(admin, shea_butter).submit("Save", {field_name: "glycerin."})

    assert "is already a name of GLYCERIN" in page.text


def test_search_finds_an_ingredient_by_its_alias(admin, shea_butter):
    open_ingredient(admin, shea_butter).submit("Save", alias_lines="Karite")

    text = admin.open("/admin/ingredients/", search="karite").text

    assert "SHEA BUTTER" in text
    assert "GLYCERIN" not in text


def test_unrecognized_entries_are_listed_by_frequency(admin, small_library):
    ProductFactory(label_text="Aqua, Abzorb, Karite")
    ProductFactory(label_text="Aqua, KARITE")

    assert "karite 2 products abzorb 1 product" in admin.open("/admin/").text


def test_resolving_an_entry_as_an_alias_updates_every_product(admin, client, shea_butter):
    products = [ProductFactory(label_text=text) for text in ("Aqua, Karite", "Aqua, KARITE")]

    page = admin.open("/admin/unrecognized/resolve/", entry="karite")
    page.submit("Add as alias", ingredient_id=shea_butter.id)

    assert [list_inci_names(client, item) for item in products] == [["AQUA", "SHEA BUTTER"]] * 2


def test_a_resolved_entry_leaves_the_list_before_the_job_runs(admin, shea_butter, stopped_worker):
    ProductFactory(label_text="Aqua, Karite")

    page = admin.open("/admin/unrecognized/resolve/", entry="karite")

    assert "Nothing to resolve" in page.submit("Add as alias", ingredient_id=shea_butter.id).text


@pytest.mark.parametrize(
    ("changes", "inci_name"), [({}, "ABZORB"), ({"inci_name": "Kaolin"}, "KAOLIN")]
)
def test_resolving_an_entry_as_a_new_ingredient_updates_products(admin, client, changes, inci_name):
    IngredientFactory(inci_name="AQUA")
    product = ProductFactory(label_text="Aqua, Abzorb")

    admin.open("/admin/ingredients/new/", entry="abzorb").submit("Save", changes, function="Clay")

    assert list_inci_names(client, product) == ["AQUA", inci_name]


def test_a_dismissed_entry_leaves_the_list_until_it_is_restored(admin, small_library):
    ProductFactory(label_text="Aqua, Abzorb")

    assert "Nothing to resolve" in admin.open("/admin/unrecognized/").submit("Dismiss").text
    admin.open("/admin/unrecognized/dismissed/").submit("Restore")
    assert "abzorb 1" in admin.open("/admin/unrecognized/").text


def test_an_entrys_page_searches_for_the_ingredient(admin, small_library):
    text = admin.open("/admin/unrecognized/resolve/", entry="karite", search="shea").text

    assert "SHEA BUTTER" in text
    assert "GLYCERIN" not in text
