import pytest

from tests.support.care_factories import ShelfItemFactory, create_opened_shampoo, get_past_date
from tests.support.clients import create_signed_in_client
from tests.support.clock import sign_in_at
from tests.support.concurrency import run_concurrently
from tests.support.factories import ProductFactory, UserFactory
from tests.support.queries import count_queries
from tresswise.shelf import operations


def add_item(client, product, opened_at=None):
    return client.post("/shelf/items", json={"productId": str(product.id), "openedAt": opened_at})


def update_item(client, item, **changes):
    return client.patch(f"/shelf/items/{item.id}", json=changes)


def list_items(client):
    return client.get("/shelf").json["items"]


def test_an_unopened_item_has_no_estimate(client):
    (item,) = add_item(client, ProductFactory()).json["items"]

    assert (item["status"], item["expectedEmptyAt"], item["forecast"]) == ("in_use", None, None)


def test_an_opened_item_has_an_expected_empty_date(user):
    with sign_in_at(user, "2027-03-21T12:00Z") as client:
        (item,) = add_item(client, ProductFactory(), "2027-03-01").json["items"]

    assert (item["expectedEmptyAt"], item["forecast"]["daysLeft"]) == ("2027-04-20", 30)


@pytest.mark.parametrize(
    ("time_zone", "expected_status"), [("Pacific/Auckland", 201), ("Europe/London", 422)]
)
def test_a_date_after_the_local_day_is_refused(app, time_zone, expected_status):
    with sign_in_at(UserFactory(time_zone=time_zone), "2027-03-01T12:00Z") as client:
        assert add_item(client, ProductFactory(), "2027-03-02").status_code == expected_status


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [
        ({"openedAt": "2999-01-01"}, "openedAt"),
        ({"openedAt": "0001-01-01"}, "openedAt"),
        ({"status": "used_up", "usedUpAt": "2999-01-01"}, "usedUpAt"),
        ({"status": "used_up", "usedUpAt": "2001-01-01"}, "usedUpAt"),
        ({"openedAt": None, "remainingPercent": 50}, "openedAt"),
        ({"remainingPercent": 0}, "remainingPercent"),
        ({"packSizeMl": 0}, "packSizeMl"),
        ({"status": "lost"}, "status"),
    ],
)
def test_an_invalid_change_names_its_field_and_writes_nothing(user, client, changes, field_name):
    item = create_opened_shampoo(user, days_left=30)
    initial_items = list_items(client)

    response = update_item(client, item, **changes)

    assert list(response.json["details"]["fields"]) == [field_name]
    assert list_items(client) == initial_items


def test_a_used_up_item_is_dated_today_and_has_no_forecast(user, client):
    item = create_opened_shampoo(user, days_left=30)

    (updated,) = update_item(client, item, status="used_up").json["items"]

    assert (updated["usedUpAt"], updated["forecast"]) == (str(get_past_date(0)), None)


def test_using_up_an_item_changes_the_forecast_of_the_next(user, client):
    previous = ShelfItemFactory(user_id=user.id, opened_at=get_past_date(100))
    create_opened_shampoo(user, days_left=50)

    forecast = update_item(client, previous, status="used_up").json["items"][0]["forecast"]

    assert (forecast["daysLeft"], forecast["usedUpCount"]) == (87, 1)


def test_a_used_up_item_can_return_to_use(user, client):
    item = create_opened_shampoo(user, days_left=30)
    update_item(client, item, status="used_up")

    (updated,) = update_item(client, item, status="in_use").json["items"]

    assert (updated["usedUpAt"], updated["forecast"]["daysLeft"]) == (None, 30)


def test_a_correction_revives_an_overdue_item(user, client):
    item = create_opened_shampoo(user, days_left=-10)

    forecast = update_item(client, item, remainingPercent=40).json["items"][0]["forecast"]

    assert (forecast["isOverdue"], forecast["remainingPercent"]) == (False, 40)


def test_marking_an_item_unopened_discards_its_correction(user, client):
    item = create_opened_shampoo(user, days_left=30)
    update_item(client, item, remainingPercent=10)
    update_item(client, item, openedAt=None)

    (updated,) = update_item(client, item, openedAt=str(get_past_date(0))).json["items"]

    assert updated["forecast"]["remainingPercent"] == 100


def test_the_pack_size_can_be_corrected(user, client):
    item = create_opened_shampoo(user, days_left=30)

    (updated,) = update_item(client, item, packSizeMl=500).json["items"]

    assert updated["forecast"]["daysLeft"] == 80


def test_a_used_up_product_can_be_added_again(user, client):
    product = ProductFactory()
    update_item(client, ShelfItemFactory(user_id=user.id, product_id=product.id), status="used_up")

    items = add_item(client, product).json["items"]

    assert [item["status"] for item in items] == ["in_use", "used_up"]


def test_concurrent_additions_of_one_pack_create_one_item(user, client):
    body = {"productId": str(ProductFactory().id)}
    clients = [create_signed_in_client(user) for _ in range(4)]

    run_concurrently([lambda each=each: each.post("/shelf/items", json=body) for each in clients])

    assert len(list_items(client)) == 1


def test_removing_an_item_keeps_its_catalog_product(user, client):
    item = ShelfItemFactory(user_id=user.id)
    product_id = item.product_id

    assert client.delete(f"/shelf/items/{item.id}").json["items"] == []
    assert client.get(f"/products/{product_id}").status_code == 200


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_user_cannot_change_an_item(user, other_client, method):
    item = ShelfItemFactory(user_id=user.id)

    assert other_client.open(f"/shelf/items/{item.id}", method=method, json={}).status_code == 404


def test_items_beyond_the_limit_are_refused(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_SHELF_ITEM_COUNT", 1)
    add_item(client, ProductFactory())

    assert add_item(client, ProductFactory()).json["code"] == "shelf_full"


def test_the_query_count_does_not_grow_with_items(user, client):
    create_opened_shampoo(user, days_left=30)
    initial_count = count_queries(lambda: client.get("/shelf"))
    ShelfItemFactory.create_batch(5, user_id=user.id, opened_at=get_past_date(5))

    assert count_queries(lambda: client.get("/shelf")) == initial_count
