"""A shopper's steps through the API, from an empty cart to a paid order."""

import uuid

from tresswise.database import db
from tresswise.shipping.models import ShippingRate

SHIPPING_MINOR = 490
RETURN_URL = "tresswise://orders"
LONDON_ADDRESS = {
    "name": "Amara Okafor",
    "line1": "14 Larkspur Row",
    "city": "London",
    "postalCode": "E8 3PB",
    "country": "GB",
}


def save_shipping_rate(country="GB", price_minor=SHIPPING_MINOR):
    db.session.merge(ShippingRate(country=country, price_minor=price_minor, min_days=2, max_days=4))
    db.session.commit()


def prepare_checkout(client, product, quantity=1):
    """Fill the cart and the address book, and return the body of POST /orders."""
    save_shipping_rate()
    client.put(f"/cart/items/{product.id}", json={"quantity": quantity})
    address_id = client.post("/addresses", json=LONDON_ADDRESS).json["id"]
    quote = client.get("/checkout", query_string={"addressId": address_id}).json
    return {"addressId": address_id, "expectedTotalMinor": quote["totalMinor"]}


def post_order(client, body, idempotency_key=None):
    headers = {"Idempotency-Key": str(idempotency_key or uuid.uuid4())}
    return client.post("/orders", json=body, headers=headers)


def create_unpaid_order(client, product, quantity=1):
    response = post_order(client, prepare_checkout(client, product, quantity))
    assert response.status_code == 201, response.json
    return response.json


def request_payment_page(client, order):
    return client.post(f"/orders/{order['id']}/payment", json={"returnUrl": RETURN_URL})


def open_payment_page(client, order):
    return request_payment_page(client, order).json["pageUrl"]


def fetch_order(client, order):
    return client.get(f"/orders/{order['id']}").json


def create_paid_order(client, processor, product, quantity=1):
    order = create_unpaid_order(client, product, quantity)
    processor.submit_card(open_payment_page(client, order))
    processor.deliver_webhooks()
    return fetch_order(client, order)


def get_stock(product):
    db.session.refresh(product)
    return product.stock
