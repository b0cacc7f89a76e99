import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import ProductFactory, UserFactory
from tests.support.queries import count_queries
from tests.support.shop import create_unpaid_order
from tresswise.database import db


def add_product(client, product, **body):
    return client.post("/cart/items", json={"productId": str(product.id), **body})


def test_subtotal_is_the_sum_of_the_lines(client):
    add_product(client, ProductFactory(price_minor=1250), quantity=2)

    cart = add_product(client, ProductFactory(price_minor=399)).json

    assert (cart["itemCount"], cart["subtotalMinor"], cart["canCheckOut"]) == (3, 2899, True)


def test_concurrent_additions_are_all_counted(client):
    product = ProductFactory()
    body = {"productId": str(product.id)}

    run_concurrently([lambda: client.post("/cart/items", json=body)] * 6)

    assert client.get("/cart").json["itemCount"] == 6


@pytest.mark.parametrize("quantity", [0, 11, -1, 1.5, "2", True, None])
def test_quantity_outside_1_to_10_is_refused(client, quantity):
    response = client.put(f"/cart/items/{ProductFactory().id}", json={"quantity": quantity})

    assert response.status_code == 422


def test_eleventh_unit_is_refused(client):
    product = ProductFactory()
    add_product(client, product, quantity=10)

    assert add_product(client, product).json["code"] == "quantity_limit"
    assert client.get("/cart").json["itemCount"] == 10


@pytest.mark.parametrize("values", [{"price_minor": None}, {"active": False}])
def test_product_that_is_not_for_sale_is_refused(client, values):
    assert add_product(client, ProductFactory(**values)).json["code"] == "not_for_sale"


def test_another_users_private_product_is_not_found(client):
    product = ProductFactory(owner_id=UserFactory().id, price_minor=None)

    assert add_product(client, product).status_code == 404


@pytest.mark.parametrize(
    ("column", "value", "expected_problem"),
    [
        ("stock", 3, "Only 3 available"),
        ("stock", 0, "Out of stock"),
        ("active", False, "No longer for sale"),
    ],
)
def test_line_that_cannot_be_supplied_blocks_checkout(client, column, value, expected_problem):
    product = ProductFactory()
    add_product(client, product, quantity=5)
    setattr(product, column, value)
    db.session.commit()

    cart = client.get("/cart").json

    assert (cart["lines"][0]["stockProblem"], cart["canCheckOut"]) == (expected_problem, False)


def test_units_held_by_the_users_own_unpaid_order_count_as_available(client, processor):
    order = create_unpaid_order(client, ProductFactory(stock=3), quantity=3)

    cart = client.get("/cart").json

    assert (cart["canCheckOut"], cart["unpaidOrderId"]) == (True, order["id"])


def test_removal_leaves_the_other_lines(client):
    removed_product, kept_product = ProductFactory.create_batch(2)
    add_product(client, removed_product)
    add_product(client, kept_product)

    cart = client.delete(f"/cart/items/{removed_product.id}").json

    assert [line["product"]["name"] for line in cart["lines"]] == [kept_product.name]


def test_cart_belongs_to_one_user(client, other_client, guest_client):
    add_product(client, ProductFactory())

    assert other_client.get("/cart").json["lines"] == []
    assert guest_client.get("/cart").status_code == 401


def test_query_count_does_not_grow_with_lines(client):
    add_product(client, ProductFactory())
    small_query_count = count_queries(lambda: client.get("/cart"))
    for product in ProductFactory.create_batch(4):
        add_product(client, product)

    assert count_queries(lambda: client.get("/cart")) == small_query_count
