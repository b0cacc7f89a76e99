import pytest
import sqlalchemy as sa

from tests.support.factories import ProductFactory
from tests.support.shop import LONDON_ADDRESS, create_paid_order, create_unpaid_order, fetch_order
from tresswise.audit.models import AuditEntry
from tresswise.database import db
from tresswise.payments.gateway import RefundStatus
from tresswise.payments.models import Refund


@pytest.fixture
def order(client, processor):
    return create_paid_order(client, processor, ProductFactory())


def open_order(admin, order):
    return admin.open("/admin/orders/details/", id=order["id"])


def test_an_order_shows_its_address(admin, order):
    assert "Amara Okafor 14 Larkspur Row" in open_order(admin, order).text


def test_shipping_reaches_the_shoppers_order(admin, client, order):
    open_order(admin, order).submit("Mark shipped", tracking_number=" RM123 ")

    shipped_order = fetch_order(client, order)
    assert (shipped_order["status"], shipped_order["trackingNumber"]) == ("shipped", "RM123")


def test_a_shipped_order_can_be_marked_delivered(admin, client, order):
    page = open_order(admin, order).submit("Mark shipped", tracking_number="RM123")

    page.submit("Mark delivered")

    assert fetch_order(client, order)["status"] == "delivered"


def test_shipping_needs_a_tracking_number(admin, client, order):
    assert open_order(admin, order).submit("Mark shipped", tracking_number=" ").status_code == 422
    assert fetch_order(client, order)["status"] == "paid"


def test_an_order_cancelled_meanwhile_is_not_shipped(admin, client, order):
    stale_page = open_order(admin, order)
    client.post(f"/orders/{order['id']}/cancel")

    page = stale_page.submit("Mark shipped", tracking_number="RM123")

    assert "This order has been cancelled." in page.text
    assert db.session.query(AuditEntry).count() == 0


def test_delivery_cannot_skip_shipping(admin, client, order):
    admin.post("/admin/orders/deliver/", {"id": order["id"]})

    assert fetch_order(client, order)["status"] == "paid"


def test_only_paid_orders_wait_to_be_shipped(admin, order, other_client):
    unpaid_order = create_unpaid_order(other_client, ProductFactory())

    for page in (admin.open("/admin/"), admin.open("/admin/orders/", tab="to-ship")):
        assert order["number"] in page.text
        assert unpaid_order["number"] not in page.text


def test_search_finds_an_order_by_number_name_or_email(admin, user, order):
    for search in (order["number"], "okafor", user.email):
        assert "1–1 of 1" in admin.open("/admin/orders/", search=search).text
    assert "No matches" in admin.open("/admin/orders/", search="nobody").text


def test_the_audit_log_names_the_editor_and_nothing_of_the_shopper(admin, editor, user, order):
    open_order(admin, order).submit("Mark shipped", tracking_number="RM123")

    stored_text = str(db.session.execute(sa.select(AuditEntry.__table__)).one())

    assert editor.email in stored_text
    assert order["number"] in stored_text
    for value in ("RM123", user.email, str(user.id), LONDON_ADDRESS["name"], "Larkspur"):
        assert value not in stored_text


def test_a_failed_refund_is_on_the_dashboard_and_can_be_retried(admin, client, order, request):
    request.getfixturevalue("stopped_worker")
    client.post(f"/orders/{order['id']}/cancel")
    refund = db.session.scalars(sa.select(Refund)).one()
    refund.status = RefundStatus.FAILED
    db.session.commit()
    assert f"Failed refunds 1 {order['number']}" in admin.open("/admin/").text

    admin.open("/admin/refunds/").submit("Try again")

    assert refund.status == RefundStatus.PENDING
