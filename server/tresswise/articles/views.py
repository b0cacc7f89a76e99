import uuid
from typing import Any

from tresswise.api import Blueprint
from tresswise.articles import operations, schemas
from tresswise.articles.models import Article
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.matching.context import load_match_context

blueprint = Blueprint("articles", __name__, url_prefix="/articles")


@blueprint.get("")
@blueprint.arguments(schemas.ArticleQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ArticlePageSchema)
def list_articles(page: int, tag: str, is_trend: bool) -> dict[str, Any]:
    """List published articles, newest first."""
    return operations.load_article_page(page, tag, is_trend)


@blueprint.get("/suggested")
@require_user
@blueprint.response(200, schemas.ArticleListSchema)
def list_suggested_articles() -> dict[str, Any]:
    """List the articles that suit the user's hair profile."""
    feature_values = load_match_context(get_current_user()).feature_values
    return {"articles": operations.list_suggested_articles(feature_values)}


@blueprint.get("/<uuid:article_id>")
@blueprint.response(200, schemas.ArticleSchema)
def get_article(article_id: uuid.UUID) -> Article:
    """Get a published article with its text."""
    return operations.get_published_article(article_id)
