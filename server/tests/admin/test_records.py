"""The dashboard, feedback, deletion requests and the audit log."""

from datetime import UTC, datetime

import pytest
import time_machine

from tests.support.factories import IngredientClassFactory, IngredientFactory, ProductFactory
from tests.support.images import upload_image
from tresswise.database import db, get_utc_now
from tresswise.feedback.models import Feedback, FeedbackCategory
from tresswise.privacy.models import DeletionRequest


def create_feedback(message="More oils", **values):
    feedback = Feedback(category=FeedbackCategory.IDEA, message=message, **values)
    db.session.add(feedback)
    db.session.commit()
    return feedback


def test_low_stock_counts_only_products_on_sale(admin):
    ProductFactory(name="Scarce", stock=5)
    ProductFactory(stock=6)
    ProductFactory(stock=0, price_minor=None)
    ProductFactory(stock=0, active=False)

    assert "Low stock 1 Scarce" in admin.open("/admin/").text


@pytest.mark.parametrize("path", ["/admin/", "/admin/feedback/"])
def test_feedback_is_plain_text(admin, path):
    create_feedback("<b>Bold</b> {{ 1 + 1 }}")

    assert "<b>Bold</b> {{ 1 + 1 }}" in admin.open(path).text


def test_resolved_feedback_leaves_the_dashboard(admin):
    create_feedback()

    admin.open("/admin/feedback/").submit("Resolve")

    assert "No feedback is waiting" in admin.open("/admin/").text
    assert "More oils" in admin.open("/admin/feedback/", tab="resolved").text


@pytest.mark.parametrize(("purpose", "status_code"), [("feedback", 200), ("scan", 404)])
def test_editors_see_only_a_photo_uploaded_as_a_screenshot(admin, client, purpose, status_code):
    feedback = create_feedback(screenshot_id=upload_image(client, purpose=purpose).json["id"])

    response = admin.client.get(f"/admin/feedback/screenshot/?id={feedback.id}")

    assert response.status_code == status_code


def test_feedback_disappears_when_its_sender_asks_for_deletion(admin, user):
    user.deletion_requested_at = get_utc_now()
    create_feedback(user_id=user.id)

    assert "More oils" not in admin.open("/admin/feedback/").text


@pytest.mark.parametrize(("day", "status"), [(28, "3 days left"), (31, "Due today")])
@pytest.mark.parametrize("path", ["/admin/", "/admin/deletions/"])
def test_a_deletion_request_shows_its_deadline(request, app, path, day, status):
    db.session.add(DeletionRequest(requested_at=datetime(2025, 3, 1, 12, tzinfo=UTC)))
    db.session.commit()

    with time_machine.travel(datetime(2025, 3, day, 9, tzinfo=UTC)):
        text = request.getfixturevalue("admin").open(path).text

    assert "31 Mar 2025" in text
    assert status in text


def test_the_log_shows_who_changed_a_price(admin, editor):
    product = ProductFactory(name="Cream", price_minor=1200)

    admin.open("/admin/products/edit/", id=product.id).submit("Save", price_minor="13.50")

    text = admin.open("/admin/audit/", search=editor.email).text
    assert "Cream Product · Edited Price (EUR) €12.00 → €13.50" in text


def test_the_log_shows_a_changed_score(admin):
    ingredient = IngredientFactory(safety_basis="well_tolerated")

    admin.open("/admin/ingredients/edit/", id=ingredient.id).submit("Save", rubric_key="")

    assert "Safety score 9 · Well tolerated → Not rated" in admin.open("/admin/audit/").text


def test_the_log_shows_a_changed_rule(admin):
    rule = IngredientClassFactory(good_for={"porosity_high": 1})

    admin.open("/admin/rules/edit/", id=rule.id).submit("Save", {"good_for-porosity_high": "-0.5"})

    assert "Porosity: high +1 → −0.5" in admin.open("/admin/audit/", tab="rules").text
