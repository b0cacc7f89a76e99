"""Calls every route of openapi.json as a guest and as another user, naming a victim's records."""

import io
import uuid
import zipfile

import pytest

from tests.support.full_account import PERSONAL_TEXTS, create_full_account
from tests.support.openapi import OPERATIONS
from tests.support.shop import RETURN_URL, save_shipping_rate
from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.privacy.export import load_records

OTHER_ADDRESS = {
    "name": "X",
    "line1": "Y",
    "city": "Leeds",
    "postalCode": "LS1 4AP",
    "country": "GB",
}


def build_targeted_requests(victim):
    """Requests that name one of the victim's records. Each must be refused."""
    order_path = f"/orders/{victim.order_id}"
    return {
        "GET /media/{media_id}.jpg": (victim.photos["scan"]["url"], None),
        "POST /scans": ("/scans", {"photoUrls": [victim.photos["scan"]["url"]]}),
        "GET /scans/{scan_id}": (f"/scans/{victim.scan_id}", None),
        "PATCH /scans/{scan_id}": (f"/scans/{victim.scan_id}", {"damage": "high"}),
        "GET /products/{product_id}": (f"/products/{victim.private_product_id}", None),
        "GET /products/by-barcode": ("/products/by-barcode?barcode=96385074", None),
        "PUT /journey/check-ins/{check_in_id}": (
            f"/journey/check-ins/{victim.check_in_id}",
            {"note": "Overwritten"},
        ),
        "POST /shelf/items": ("/shelf/items", {"productId": victim.private_product_id}),
        "PATCH /shelf/items/{item_id}": (
            f"/shelf/items/{victim.shelf_item_id}",
            {"status": "disliked"},
        ),
        "POST /shelf/deliveries": ("/shelf/deliveries", {"orderId": victim.order_id}),
        "POST /cart/items": ("/cart/items", {"productId": victim.private_product_id}),
        "PUT /cart/items/{product_id}": (
            f"/cart/items/{victim.private_product_id}",
            {"quantity": 1},
        ),
        "PUT /addresses/{address_id}": (f"/addresses/{victim.address_id}", OTHER_ADDRESS),
        "GET /checkout": (f"/checkout?addressId={victim.address_id}", None),
        "POST /orders": ("/orders", {"addressId": victim.address_id, "expectedTotalMinor": 1690}),
        "GET /orders/{order_id}": (order_path, None),
        "POST /orders/{order_id}/cancel": (f"{order_path}/cancel", None),
        "POST /orders/{order_id}/payment": (f"{order_path}/payment", {"returnUrl": RETURN_URL}),
        "POST /orders/{order_id}/refresh": (f"{order_path}/refresh", None),
        "POST /feedback": (
            "/feedback",
            {"category": "bug", "message": "X", "screenshotUrl": victim.photos["feedback"]["url"]},
        ),
    }


def build_other_requests(victim):
    """Requests that may succeed, but must neither show nor change anything of the victim's."""
    return {
        "DELETE /addresses/{address_id}": (f"/addresses/{victim.address_id}", None),
        "DELETE /cart/items/{product_id}": (f"/cart/items/{victim.product_id}", None),
        "DELETE /journey/check-ins/{check_in_id}": (
            f"/journey/check-ins/{victim.check_in_id}",
            None,
        ),
        "DELETE /shelf/items/{item_id}": (f"/shelf/items/{victim.shelf_item_id}", None),
        "GET /articles/{article_id}": (f"/articles/{uuid.uuid4()}", None),
        "GET /countries/{code}": ("/countries/GB", None),
        "GET /ingredients": ("/ingredients?search=aqua", None),
        "GET /ingredients/{ingredient_id}": (f"/ingredients/{victim.ingredient_id}", None),
        "PATCH /journey": ("/journey", {"status": "paused"}),
        "PATCH /me": ("/me", {"displayName": "Someone else"}),
        "POST /addresses": ("/addresses", OTHER_ADDRESS),
        "POST /auth/code": ("/auth/code", {"email": PERSONAL_TEXTS["email"]}),
        "POST /auth/verify": ("/auth/verify", {"email": "nobody@example.com", "code": "123456"}),
        "POST /hair-tests": ("/hair-tests", {"type": "porosity", "value": "low"}),
        "POST /labels/analyze": ("/labels/analyze", {"text": "Aqua"}),
        "POST /shelf/private-products": (
            "/shelf/private-products",
            {"name": "Mine", "category": "oil", "labelText": "Aqua", "barcode": "96385074"},
        ),
        "PUT /exclusions": ("/exclusions", {"groups": [], "ingredientIds": []}),
        **{route: (route.split()[1], None) for route in ROUTES_WITHOUT_INPUT},
    }


# DELETE /me is last, because it ends the caller's session.
ROUTES_WITHOUT_INPUT = [
    "GET /addresses",
    "GET /ads",
    "GET /articles",
    "GET /articles/suggested",
    "GET /cart",
    "GET /countries",
    "GET /exclusions",
    "GET /hair-tests",
    "GET /health",
    "GET /home",
    "GET /journey",
    "GET /journey/avoid-list",
    "GET /me",
    "GET /me/export",
    "GET /orders",
    "GET /products",
    "GET /profile",
    "GET /profile/history",
    "GET /ready",
    "GET /routine",
    "GET /safety-rubric",
    "GET /shelf",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /journey",
    "POST /me/export-link",
    "POST /media",
    "POST /payments/webhook",
    "DELETE /me",
]


@pytest.fixture
def victim(processor):
    return create_full_account(processor)


@pytest.fixture(params=["guest", "other_user"])
def caller(request, victim, guest_client, other_client):
    if request.param == "guest":
        return guest_client
    # With a Journey and a cart of their own, the other user passes the earlier checks.
    save_shipping_rate()
    other_client.post("/journey")
    other_client.put(f"/cart/items/{victim.product_id}", json={"quantity": 1})
    return other_client


def send_requests(client, requests):
    return {
        route: client.open(
            path,
            method=route.split()[0],
            json=body,
            headers={"Idempotency-Key": str(uuid.uuid4())},
        )
        for route, (path, body) in requests.items()
    }


def build_all_requests(victim):
    return {**build_targeted_requests(victim), **build_other_requests(victim)}


def read_content(reply):
    if reply.mimetype != "application/zip":
        return reply.data
    archive = zipfile.ZipFile(io.BytesIO(reply.data))
    return b"".join(archive.read(name) for name in archive.namelist())


def test_every_documented_route_is_walked(victim):
    assert build_all_requests(victim).keys() == OPERATIONS.keys()


def test_request_for_the_victims_record_is_refused(victim, caller):
    replies = send_requests(caller, build_targeted_requests(victim))

    assert [route for route, reply in replies.items() if reply.status_code < 400] == []
    # A malformed request would be refused whoever owned the record.
    error_codes = {route: reply.json["code"] for route, reply in replies.items()}
    assert [route for route, code in error_codes.items() if code == "validation_failed"] == []


def test_no_reply_shows_the_victims_data(victim, caller):
    secrets = [*PERSONAL_TEXTS.values(), str(victim.user_id), victim.scan_id, victim.order_id]

    replies = send_requests(caller, build_all_requests(victim))

    leaks = [
        (route, secret)
        for route, reply in replies.items()
        for secret in secrets
        if secret.encode() in read_content(reply)
    ]
    assert leaks == []


def test_no_request_changes_the_victims_data(victim, caller):
    user = db.session.get(User, victim.user_id)
    records_before = load_records(user)

    send_requests(caller, build_all_requests(victim))

    assert load_records(user) == records_before


def test_guest_is_refused_by_every_route_that_documents_a_required_token(victim, guest_client):
    replies = send_requests(guest_client, build_all_requests(victim))

    protected_routes = [
        route for route, item in OPERATIONS.items() if item.get("security") == [{"bearerToken": []}]
    ]
    assert {replies[route].status_code for route in protected_routes} == {401}
