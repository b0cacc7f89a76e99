"""An account with a row in every table that can hold personal data, made through the API."""

import uuid
from types import SimpleNamespace

from tests.support.clients import create_signed_in_client
from tests.support.factories import IngredientFactory, ProductFactory, UserFactory
from tests.support.images import upload_image
from tests.support.shop import LONDON_ADDRESS, create_paid_order
from tresswise.database import db
from tresswise.orders.operations import mark_order_delivered, mark_order_shipped
from tresswise.products.models import StaleProduct

EMAIL = "marisol.quill@example.com"
PERSONAL_TEXTS = {
    "email": EMAIL,
    "display_name": "Marisol Quill",
    "gender": "genderfluid",
    "check_in_note": "Softer since the harbor trip",
    "private_product": "Grandmother's rosewater rinse",
    "feedback": "The timer woke my cat",
    "tracking_number": "TRACK-7Q41Z",
    "recipient": LONDON_ADDRESS["name"],
    "street": LONDON_ADDRESS["line1"],
    "postal_code": LONDON_ADDRESS["postalCode"],
}


def send_request(client, method, path, body=None):
    response = client.open(path, method=method, json=body)
    assert response.status_code < 300, (path, response.json)
    return response.json


def create_full_account(processor):
    user = UserFactory(
        email=EMAIL, display_name=PERSONAL_TEXTS["display_name"], gender=PERSONAL_TEXTS["gender"]
    )
    client = create_signed_in_client(user)
    ingredient = IngredientFactory(inci_name="AQUA")
    product = ProductFactory()
    photos = {
        purpose: upload_image(client, purpose=purpose).json
        for purpose in ("scan", "check_in", "feedback")
    }
    check_in_id = str(uuid.uuid4())

    send_request(client, "POST", "/auth/code", {"email": EMAIL})
    scan = send_request(client, "POST", "/scans", {"photoUrls": [photos["scan"]["url"]]})
    send_request(client, "POST", "/hair-tests", {"type": "porosity", "value": "high"})
    exclusions = {"groups": ["wheat"], "ingredientIds": [str(ingredient.id)]}
    send_request(client, "PUT", "/exclusions", exclusions)
    send_request(client, "POST", "/journey")
    check_in = {"note": PERSONAL_TEXTS["check_in_note"], "photoUrl": photos["check_in"]["url"]}
    send_request(client, "PUT", f"/journey/check-ins/{check_in_id}", check_in)
    private_product = {
        "name": PERSONAL_TEXTS["private_product"],
        "category": "mask",
        "labelText": "Aqua",
        "barcode": "96385074",
    }
    send_request(client, "POST", "/shelf/private-products", private_product)
    (shelf_item,) = send_request(client, "GET", "/shelf")["items"]
    feedback = {
        "category": "bug",
        "message": PERSONAL_TEXTS["feedback"],
        "screenshotUrl": photos["feedback"]["url"],
    }
    send_request(client, "POST", "/feedback", feedback)

    refunded_order = create_paid_order(client, processor, product)
    send_request(client, "POST", f"/orders/{refunded_order['id']}/cancel")
    order = create_paid_order(client, processor, product)
    mark_order_shipped(uuid.UUID(order["id"]), PERSONAL_TEXTS["tracking_number"])
    mark_order_delivered(uuid.UUID(order["id"]))
    db.session.commit()
    send_request(client, "PUT", f"/cart/items/{product.id}", {"quantity": 1})
    db.session.add(StaleProduct(product_id=shelf_item["product"]["id"]))
    db.session.commit()

    return SimpleNamespace(
        user_id=user.id,
        client=client,
        photos=photos,
        product_id=str(product.id),
        ingredient_id=str(ingredient.id),
        scan_id=scan["id"],
        check_in_id=check_in_id,
        shelf_item_id=shelf_item["id"],
        private_product_id=shelf_item["product"]["id"],
        address_id=send_request(client, "GET", "/addresses")["items"][0]["id"],
        order_id=order["id"],
    )
