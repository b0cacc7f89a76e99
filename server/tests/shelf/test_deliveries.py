from tests.support.factories import ProductFactory
from tresswise.database import db
from tresswise.orders.models import Order, OrderItem


def create_order(user, status="delivered"):
    """An order of two packs of one product."""
    item = OrderItem(
        line_index=0, product=ProductFactory(), name="Wash", brand="", quantity=2, price_minor=500
    )
    order = Order(
        user=user,
        status=status,
        items=[item],
        country="GB",
        shipping_minor=0,
        total_minor=1000,
        currency="GBP",
    )
    db.session.add(order)
    db.session.commit()
    return order


def add_delivery(client, order):
    return client.post("/shelf/deliveries", json={"orderId": str(order.id)})


def test_each_unit_becomes_an_unopened_item(user, client):
    order = create_order(user)

    items = add_delivery(client, order).json["items"]

    assert [(item["orderId"], item["openedAt"]) for item in items] == [(str(order.id), None)] * 2


def test_a_repeated_request_adds_nothing(user, client):
    order = create_order(user)
    add_delivery(client, order)

    assert len(add_delivery(client, order).json["items"]) == 2


def test_an_order_in_transit_is_refused(user, client):
    assert add_delivery(client, create_order(user, "shipped")).json["code"] == "order_not_delivered"


def test_the_order_of_another_user_is_not_found(user, other_client):
    assert add_delivery(other_client, create_order(user)).status_code == 404
