import uuid
from collections.abc import Sequence
from typing import Any

import sqlalchemy as sa

from tresswise.articles.models import Article
from tresswise.database import db, get_utc_now

PAGE_SIZE = 20
SUGGESTION_COUNT = 4
NEWEST_FIRST = (Article.published_at.desc(), Article.title, Article.id)


def select_published_articles() -> sa.Select[tuple[Article]]:
    return sa.select(Article).where(Article.published_at <= get_utc_now())


def get_published_article(article_id: uuid.UUID) -> Article:
    return db.first_or_404(select_published_articles().where(Article.id == article_id))


def list_published_tags() -> Sequence[str]:
    tag = sa.func.unnest(Article.tags).label("tag")
    query = select_published_articles().with_only_columns(tag).distinct().order_by(tag)
    return db.session.scalars(query).all()


def load_article_page(page: int, tag: str | None, is_trend: bool) -> dict[str, Any]:
    query = select_published_articles().order_by(*NEWEST_FIRST)
    if tag:
        query = query.where(Article.tags.contains([tag]))
    if is_trend:
        query = query.where(Article.is_trend)
    articles = db.session.scalars(query.offset((page - 1) * PAGE_SIZE).limit(PAGE_SIZE + 1)).all()
    return {
        "articles": articles[:PAGE_SIZE],
        "next_page": page + 1 if len(articles) > PAGE_SIZE else None,
        "tags": list_published_tags(),
    }


def list_suggested_articles(feature_values: Sequence[str]) -> Sequence[Article]:
    """Articles for the user's curl family, then for their other features, then general ones."""
    curl_values = [value for value in feature_values if value.startswith("curl_")]
    is_for_user = Article.feature_values.overlap(list(feature_values))
    return db.session.scalars(
        select_published_articles()
        .where(is_for_user | (sa.func.cardinality(Article.feature_values) == 0))
        .order_by(
            Article.feature_values.overlap(curl_values).desc(), is_for_user.desc(), *NEWEST_FIRST
        )
        .limit(SUGGESTION_COUNT)
    ).all()
