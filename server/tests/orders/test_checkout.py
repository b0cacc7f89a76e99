import uuid

import pytest

from tests.support import shop
from tests.support.factories import ProductFactory
from tests.support.queries import count_queries
from tresswise.database import db
from tresswise.orders.views import PAGE_SIZE


def list_orders(client):
    return client.get("/orders").json["items"]


def test_quote_adds_the_countrys_rate_to_the_cart(client, product):
    assert shop.prepare_checkout(client, product, quantity=2)["expectedTotalMinor"] == 2890


def test_order_reserves_stock_and_keeps_the_cart(client, product):
    order = shop.create_unpaid_order(client, product, quantity=2)

    assert (order["status"], order["totalMinor"]) == ("pending_payment", 2890)
    assert shop.get_stock(product) == 18
    assert client.get("/cart").json["itemCount"] == 2


def test_shortage_in_one_line_reserves_nothing(client, product):
    client.put(f"/cart/items/{product.id}", json={"quantity": 1})
    body = shop.prepare_checkout(client, ProductFactory(stock=3), quantity=5)

    response = shop.post_order(client, body)

    assert (response.status_code, response.json["message"]) == (409, "Only 3 available")
    assert (shop.get_stock(product), list_orders(client)) == (20, [])


def test_country_without_a_rate_is_refused(client, product):
    body = shop.prepare_checkout(client, product)
    address = {"name": "Jo", "line1": "Laugavegur 22", "city": "Reykjavík", "country": "IS"}
    address_id = client.post("/addresses", json=address).json["id"]

    response = shop.post_order(client, {**body, "addressId": address_id})

    assert (response.status_code, response.json["message"]) == (409, "We can't ship here yet")


def test_empty_cart_is_refused(client, product):
    body = shop.prepare_checkout(client, product)
    client.delete(f"/cart/items/{product.id}")

    assert shop.post_order(client, body).json["code"] == "cart_empty"


@pytest.mark.parametrize("new_price_minor", [1500, 900])
def test_changed_price_needs_confirmation_of_the_new_total(client, product, new_price_minor):
    body = shop.prepare_checkout(client, product)
    product.price_minor = new_price_minor
    db.session.commit()

    refusal = shop.post_order(client, body).json
    confirmed_total = refusal["details"]["totalMinor"]
    order = shop.post_order(client, {**body, "expectedTotalMinor": confirmed_total}).json

    assert refusal["code"] == "total_changed"
    assert order["totalMinor"] == new_price_minor + shop.SHIPPING_MINOR


def test_order_keeps_its_own_address_names_and_prices(client, product):
    body = shop.prepare_checkout(client, product)
    order = shop.post_order(client, body).json

    client.delete(f"/addresses/{body['addressId']}")
    product.name, product.price_minor = "Renamed", 9900
    shop.save_shipping_rate(price_minor=2000)

    order = shop.fetch_order(client, order)
    assert order["address"]["line1"] == "14 Larkspur Row"
    assert (order["items"][0]["name"], order["items"][0]["priceMinor"]) == ("Curl Cream", 1200)
    assert order["totalMinor"] == 1690


def test_retry_after_payment_returns_the_same_order(client, processor, product):
    body, key = shop.prepare_checkout(client, product), uuid.uuid4()
    order = shop.post_order(client, body, key).json
    processor.submit_card(shop.open_payment_page(client, order))

    repeated_order = shop.post_order(client, body, key).json

    assert (repeated_order["id"], repeated_order["status"]) == (order["id"], "paid")


def test_key_reused_for_another_address_is_refused(client, product):
    body, key = shop.prepare_checkout(client, product), uuid.uuid4()
    shop.post_order(client, body, key)
    other_address = client.post("/addresses", json={**shop.LONDON_ADDRESS, "name": "Jo"}).json

    response = shop.post_order(client, {**body, "addressId": other_address["id"]}, key)

    assert response.json["code"] == "idempotency_key_reused"


def test_new_order_replaces_the_unpaid_one_and_takes_over_its_stock(client):
    product = ProductFactory(stock=3)
    shop.create_unpaid_order(client, product, quantity=3)

    shop.create_unpaid_order(client, product, quantity=2)

    assert [order["status"] for order in list_orders(client)] == ["pending_payment", "cancelled"]
    assert shop.get_stock(product) == 1


def test_refused_order_leaves_the_unpaid_one(client, product):
    body = shop.prepare_checkout(client, product)
    order = shop.post_order(client, body).json

    shop.post_order(client, {**body, "expectedTotalMinor": 1})

    assert shop.fetch_order(client, order)["status"] == "pending_payment"


def test_checking_out_again_does_not_replace_an_order_paid_unnoticed(client, processor, product):
    body = shop.prepare_checkout(client, product)
    processor.submit_card(shop.open_payment_page(client, shop.post_order(client, body).json))

    response = shop.post_order(client, body)

    assert response.json["code"] == "cart_empty"
    assert [order["status"] for order in list_orders(client)] == ["paid"]


def test_order_that_may_be_paid_is_not_replaced_during_an_outage(client, processor, product):
    body = shop.prepare_checkout(client, product)
    processor.submit_card(shop.open_payment_page(client, shop.post_order(client, body).json))
    processor.is_available = False

    assert shop.post_order(client, body).json["code"] == "payment_unavailable"
    assert [order["status"] for order in list_orders(client)] == ["pending_payment"]


def test_order_whose_payment_is_with_the_bank_is_not_replaced(client, processor, product):
    body = shop.prepare_checkout(client, product)
    page_url = shop.open_payment_page(client, shop.post_order(client, body).json)
    processor.force_payment(page_url, status="processing")

    assert shop.post_order(client, body).json["code"] == "payment_processing"
    assert [order["status"] for order in list_orders(client)] == ["pending_payment"]


def test_checkout_is_unavailable_without_a_gateway(client, services, product):
    services.payment_gateway = None

    response = shop.post_order(client, shop.prepare_checkout(client, product))

    assert (response.status_code, response.json["code"]) == (503, "checkout_unavailable")
    assert client.get("/checkout").json["isPaymentAvailable"] is False
    assert shop.get_stock(product) == 20


def test_return_url_must_lead_to_the_app(client, product):
    order = shop.create_unpaid_order(client, product)

    response = client.post(
        f"/orders/{order['id']}/payment", json={"returnUrl": "https://example.com"}
    )

    assert response.status_code == 422


def test_another_users_order_is_not_found(client, other_client, product):
    order = shop.create_unpaid_order(client, product)
    path = f"/orders/{order['id']}"

    assert list_orders(other_client) == []
    assert other_client.get(path).status_code == 404
    assert other_client.post(f"{path}/cancel").status_code == 404
    assert other_client.post(f"{path}/refresh").status_code == 404
    assert shop.request_payment_page(other_client, order).status_code == 404


def test_pages_hold_every_order_once_newest_first(client, product):
    body = shop.prepare_checkout(client, product)
    order_ids = [shop.post_order(client, body).json["id"] for _ in range(PAGE_SIZE + 1)]

    first_page = client.get("/orders").json
    last_page = client.get(f"/orders?cursor={first_page['nextCursor']}").json

    assert [order["id"] for order in first_page["items"] + last_page["items"]] == order_ids[::-1]
    assert last_page["nextCursor"] is None


def test_query_count_does_not_grow_with_orders(client, processor, product):
    shop.create_paid_order(client, processor, product)
    small_query_count = count_queries(lambda: client.get("/orders"))
    for other_product in ProductFactory.create_batch(3):
        shop.create_paid_order(client, processor, other_product)

    assert count_queries(lambda: client.get("/orders")) == small_query_count
