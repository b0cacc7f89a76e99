"""Each thread makes real commits on its own database connection."""

import functools
import time
import uuid
from collections import Counter

import pytest

from tests.support import shop
from tests.support.clients import create_signed_in_client
from tests.support.concurrency import run_concurrently
from tests.support.factories import ProductFactory, UserFactory
from tests.support.processor import post_webhook
from tresswise.database import db
from tresswise.orders.operations import mark_order_shipped
from tresswise.orders.state_machine import InvalidTransitionError


def create_clients(count):
    return [create_signed_in_client(user) for user in UserFactory.create_batch(count)]


def test_50_buyers_racing_for_3_units_buy_exactly_3(processor):
    product = ProductFactory(stock=3)
    bodies = {client: shop.prepare_checkout(client, product) for client in create_clients(50)}

    def buy_product(client):
        response = shop.post_order(client, bodies[client])
        if response.status_code != 201:
            return response.json["code"]
        processor.submit_card(shop.open_payment_page(client, response.json))
        return client.post(f"/orders/{response.json['id']}/refresh").json["status"]

    outcomes = run_concurrently([functools.partial(buy_product, client) for client in bodies])

    assert Counter(outcomes) == {"paid": 3, "insufficient_stock": 47}
    assert (len(processor.charges), shop.get_stock(product)) == (3, 0)


def test_carts_in_opposite_order_do_not_deadlock():
    products = ProductFactory.create_batch(2)
    purchases = []
    for index, client in enumerate(create_clients(10)):
        shop.prepare_checkout(client, products[index % 2])
        body = shop.prepare_checkout(client, products[1 - index % 2])
        purchases.append(functools.partial(shop.post_order, client, body))

    responses = run_concurrently(purchases)

    assert {response.status_code for response in responses} == {201}
    assert [shop.get_stock(product) for product in products] == [10, 10]


def test_repeated_taps_make_one_order_and_one_charge(client, processor, product):
    body, key = shop.prepare_checkout(client, product), uuid.uuid4()

    def tap_pay():
        return shop.open_payment_page(client, shop.post_order(client, body, key).json)

    page_urls = run_concurrently([tap_pay] * 6)
    for page_url in page_urls:
        processor.submit_card(page_url)
    processor.deliver_webhooks()

    assert [order["status"] for order in client.get("/orders").json["items"]] == ["paid"]
    assert (len(processor.charges), shop.get_stock(product)) == (1, 19)


def test_checkouts_from_several_devices_hold_the_stock_once(client, product):
    body = shop.prepare_checkout(client, product)

    run_concurrently([lambda: shop.post_order(client, body)] * 5)

    statuses = Counter(order["status"] for order in client.get("/orders").json["items"])
    assert statuses == {"pending_payment": 1, "cancelled": 4}
    assert shop.get_stock(product) == 19


def test_repeated_cancellation_refunds_and_returns_stock_once(client, processor, product):
    order = shop.create_paid_order(client, processor, product)

    responses = run_concurrently([lambda: client.post(f"/orders/{order['id']}/cancel")] * 6)

    assert {response.status_code for response in responses} == {200}
    assert (len(processor.refunds), shop.get_stock(product)) == (1, 20)


@pytest.mark.parametrize("ship_delay_seconds", [0, 0.005, 0.01, 0.02, 0.05])
def test_cancel_racing_with_ship_has_one_winner(
    app, client, processor, product, ship_delay_seconds
):
    order = shop.create_paid_order(client, processor, product)

    def ship_order():
        with app.app_context():
            time.sleep(ship_delay_seconds)
            try:
                mark_order_shipped(order["id"], "RR123GB")
            except InvalidTransitionError:
                return False
            db.session.commit()
            return True

    def cancel_order():
        return client.post(f"/orders/{order['id']}/cancel").status_code == 200

    is_shipped, is_cancelled = run_concurrently([ship_order, cancel_order])

    assert is_shipped != is_cancelled
    outcome = (
        shop.fetch_order(client, order)["status"],
        len(processor.refunds),
        shop.get_stock(product),
    )
    assert outcome == (("shipped", 0, 19) if is_shipped else ("cancelled", 1, 20))


@pytest.mark.parametrize("repetition", range(5))
def test_cancel_racing_with_payment_ends_refunded(
    client, guest_client, processor, product, repetition
):
    order = shop.create_unpaid_order(client, product)
    processor.submit_card(shop.open_payment_page(client, order))

    run_concurrently(
        [
            lambda: client.post(f"/orders/{order['id']}/cancel"),
            lambda: post_webhook(processor.webhooks[0], client=guest_client),
        ]
    )

    assert shop.fetch_order(client, order)["status"] == "cancelled"
    assert (len(processor.refunds), shop.get_stock(product)) == (1, 20)
