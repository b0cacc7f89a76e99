import pytest

from tests.support.care_factories import (
    JourneyFactory,
    ShelfItemFactory,
    create_opened_shampoo,
    get_past_date,
)
from tests.support.factories import ProductFactory
from tests.support.matching import create_coily_profile, create_small_library
from tests.support.queries import count_queries
from tresswise.products.models import ProductCategory


@pytest.fixture
def profile(user):
    create_small_library()
    return create_coily_profile(user)


def get_row(client, category="shampoo"):
    return next(row for row in client.get("/home").json["rows"] if row["category"] == category)


def list_names(row):
    return [product["name"] for product in row["products"]]


def test_there_is_a_row_for_each_category(client):
    assert [row["category"] for row in client.get("/home").json["rows"]] == list(ProductCategory)


def test_nothing_is_recommended_without_a_profile(client):
    ProductFactory()

    assert client.get("/home").json["hasProfile"] is False
    assert get_row(client)["products"] == []


def test_a_row_lists_products_on_sale_by_match(client, profile):
    ProductFactory(name="Plain", label_text="Aqua")
    ProductFactory(name="Rich", label_text="Shea Butter")
    ProductFactory(name="Not for sale", label_text="Shea Butter", price_minor=None)

    assert list_names(get_row(client)) == ["Rich", "Plain"]


@pytest.mark.parametrize("days_left", [30, 15])
def test_more_than_14_days_left_replaces_the_row(user, client, profile, days_left):
    ProductFactory()
    create_opened_shampoo(user, days_left=days_left, name="Mine")

    row = get_row(client)

    assert (row["products"], row["finishFirst"]["product"]["name"]) == ([], "Mine")


def test_recommendations_return_at_14_days(user, client, profile):
    create_opened_shampoo(user, days_left=14, name="Mine")

    row = get_row(client)

    assert (list_names(row), row["finishFirst"]) == (["Mine"], None)


def test_other_categories_keep_their_recommendations(user, client, profile):
    ProductFactory(name="Mask", category="mask")
    create_opened_shampoo(user, days_left=30)

    assert list_names(get_row(client, "mask")) == ["Mask"]


def test_the_hint_names_the_item_with_the_most_days_left(user, client):
    for days_left in (20, 40, 30):
        create_opened_shampoo(user, days_left=days_left)

    assert get_row(client)["finishFirst"]["forecast"]["daysLeft"] == 40


def test_the_shelf_names_the_same_item_as_home(user, client):
    create_opened_shampoo(user, days_left=30)

    item_ids = client.get("/shelf").json["finishFirstItemIds"]

    assert item_ids == [get_row(client)["finishFirst"]["id"]]


def test_nobody_is_told_to_finish_a_product_with_an_excluded_ingredient(user, client, profile):
    ProductFactory(name="Unscented")
    create_opened_shampoo(user, days_left=30, label_text="Aqua, Linalool")
    client.put("/exclusions", json={"groups": ["fragrance"], "ingredientIds": []})

    row = get_row(client)

    assert (list_names(row), row["finishFirst"]) == (["Unscented"], None)


@pytest.mark.parametrize("status", ["disliked", "in_use"])
def test_a_disliked_or_unopened_product_is_not_recommended(user, client, profile, status):
    ProductFactory(name="Other")
    ShelfItemFactory(user_id=user.id, status=status)

    assert list_names(get_row(client)) == ["Other"]


def test_only_approved_products_are_recommended_during_a_journey(user, client, profile):
    ProductFactory(name="Approved")
    ProductFactory(name="Silicone", label_text="Shea Butter, Dimethicone")
    JourneyFactory(user_id=user.id)

    assert list_names(get_row(client)) == ["Approved"]


def test_a_row_skips_any_number_of_better_matches_that_are_excluded(user, client):
    library = create_small_library()
    create_coily_profile(user)
    ProductFactory.create_batch(7, label_text="Shea Butter")
    ProductFactory(name="Plain", label_text="Aqua")
    client.put("/exclusions", json={"groups": [], "ingredientIds": [library["SHEA BUTTER"].id]})

    assert list_names(get_row(client)) == ["Plain"]


def test_the_journey_chip_has_the_day_count(user, client):
    JourneyFactory(user_id=user.id, started_at=get_past_date(12))

    journey = client.get("/home").json["journey"]

    assert journey == {"status": "active", "dayCount": 12, "isCheckInDue": True}


def test_the_query_count_does_not_grow_with_products_or_items(user, client, profile):
    JourneyFactory(user_id=user.id)
    create_opened_shampoo(user, days_left=5)
    initial_count = count_queries(lambda: client.get("/home"))
    for category in ProductCategory:
        ProductFactory.create_batch(2, category=category)
        create_opened_shampoo(user, days_left=5, category=category)

    assert count_queries(lambda: client.get("/home")) == initial_count <= 10
