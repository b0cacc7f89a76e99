import pytest
import sqlalchemy as sa

from tests.support.content_factories import ArticleFactory
from tests.support.factories import IngredientClassFactory, IngredientFactory
from tresswise.articles.models import Article
from tresswise.audit.models import AuditEntry
from tresswise.database import db
from tresswise.ingredients.models import Ingredient, IngredientClass
from tresswise.profiles.models import FeatureGuide
from tresswise.routines.models import RoutineAdvice

REVIEW = {"reviewer_name": "A. Example", "reviewer_credential": "MIT", "reviewed_on": "2025-03-04"}


def record_review(admin, section, record, **changes):
    page = admin.open(f"/admin/{section}/review/", id=record.id)
    return page.submit("Record review", {**REVIEW, **changes})


def create_ingredient_in_class():
    return IngredientFactory(ingredient_class=IngredientClassFactory())


@pytest.fixture(params=["ingredients", "rules", "articles"])
def reviewed(request, admin, guest_client):
    """A reviewed record's edit page, a text field of it, and a getter of the app's review."""
    if request.param == "articles":
        record = ArticleFactory()
        url, key, field_name = f"/articles/{record.id}", "review", "body"
    elif request.param == "ingredients":
        record = create_ingredient_in_class()
        url, key, field_name = f"/ingredients/{record.id}", "review", "explanation"
    else:
        ingredient = create_ingredient_in_class()
        record = ingredient.ingredient_class
        url, key, field_name = f"/ingredients/{ingredient.id}", "classReview", "benefit"
    page = record_review(admin, request.param, record)
    return page, field_name, lambda: guest_client.get(url).json[key]


def test_the_app_shows_a_recorded_review(reviewed):
    _, _, fetch_review = reviewed

    assert fetch_review() == {
        "reviewerName": "A. Example",
        "reviewerCredential": "MIT",
        "reviewedOn": "2025-03-04",
    }


def test_a_later_edit_clears_the_review(reviewed):
    page, field_name, fetch_review = reviewed

    page.submit("Save", {field_name: "Changed"})

    assert fetch_review() is None


def test_a_review_can_be_removed(reviewed):
    page, _, fetch_review = reviewed

    page.submit("Remove")

    assert fetch_review() is None


def test_publishing_a_reviewed_draft_keeps_the_review(admin):
    article = ArticleFactory(published_at=None)

    record_review(admin, "articles", article).submit("Save", is_published="y")

    assert article.published_at
    assert article.review


def test_a_review_does_not_attach_to_text_that_changed_meanwhile(admin):
    article = ArticleFactory()
    review_page = admin.open("/admin/articles/review/", id=article.id)
    admin.open("/admin/articles/edit/", id=article.id).submit("Save", body="Changed")

    assert review_page.submit("Record review", REVIEW).status_code == 409
    assert article.review is None


@pytest.mark.parametrize("changes", [{"reviewer_credential": ""}, {"reviewed_on": "2999-01-01"}])
def test_an_incomplete_or_future_review_is_refused(admin, changes):
    article = ArticleFactory()

    assert record_review(admin, "articles", article, **changes).status_code == 422
    assert article.review is None


def test_saving_starter_content_unchanged_is_not_an_edit(admin, starter_content):
    queries = {
        "articles": sa.select(Article),
        "guides": sa.select(FeatureGuide),
        "routine": sa.select(RoutineAdvice),
        "rules": sa.select(IngredientClass),
        "ingredients": sa.select(Ingredient).where(Ingredient.aliases.any()).limit(10),
    }

    for section, query in queries.items():
        for record in db.session.scalars(query).all():
            page = admin.open(f"/admin/{section}/edit/", id=record.id).submit("Save")
            assert page.status_code == 200, page.text

    assert db.session.scalars(sa.select(AuditEntry.changes)).all() == []
