"""One page of the catalog: best match first, or alphabetical without a hair profile."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

import sqlalchemy as sa

from tresswise.database import db
from tresswise.matching.context import MatchContext
from tresswise.matching.models import product_contributions
from tresswise.matching.queries import IS_JOURNEY_APPROVED, build_match_order, build_product_score
from tresswise.products.models import ProductCategory
from tresswise.products.search import (
    MAX_QUERY_WORD_COUNT,
    build_word_condition,
    correct_word,
    split_words,
)
from tresswise.products.summaries import ProductSummary, summarize_products

columns = product_contributions.c


@dataclass(frozen=True)
class CatalogFilters:
    search: str = ""
    category: ProductCategory | None = None
    min_match: int | None = None
    journey_approved: bool = False
    min_price_minor: int | None = None
    max_price_minor: int | None = None


@dataclass(frozen=True)
class CatalogPage:
    products: list[ProductSummary]
    total_count: int | None
    next_page: int | None
    corrected_search: str | None


def build_filter_conditions(
    filters: CatalogFilters, context: MatchContext
) -> list[sa.ColumnElement[bool]]:
    conditions: list[sa.ColumnElement[bool]] = [columns.is_listed]
    if filters.category:
        conditions.append(columns.category == filters.category.value)
    if filters.min_match and context.has_profile:
        conditions.append(build_product_score(context) >= filters.min_match)
    if filters.journey_approved:
        conditions.append(IS_JOURNEY_APPROVED)
    if filters.min_price_minor is not None:
        conditions.append(columns.price_minor >= filters.min_price_minor)
    if filters.max_price_minor is not None:
        conditions.append(columns.price_minor <= filters.max_price_minor)
    return conditions


def count_products(query: sa.Select) -> int:
    count_query = query.with_only_columns(sa.func.count(), maintain_column_froms=True)
    return db.session.execute(count_query).scalar_one()


def load_catalog_page(
    filters: CatalogFilters, context: MatchContext, *, page: int, page_size: int
) -> CatalogPage:
    alphabetical_order = [columns.search_text, columns.product_id]
    order = build_match_order(context) if context.has_profile else alphabetical_order

    def list_page_ids(query: sa.Select) -> Sequence[uuid.UUID]:
        """One ID beyond `page_size` shows that another page follows."""
        page_query = query.order_by(*order).offset((page - 1) * page_size).limit(page_size + 1)
        return db.session.scalars(page_query).all()

    filtered = sa.select(columns.product_id).where(*build_filter_conditions(filters, context))
    words = split_words(filters.search)[:MAX_QUERY_WORD_COUNT]
    query = filtered.where(*map(build_word_condition, words))
    product_ids = list_page_ids(query)

    corrected_search = None
    if not product_ids and (corrected_words := [correct_word(word) for word in words]) != words:
        query = filtered.where(*map(build_word_condition, corrected_words))
        product_ids = list_page_ids(query)
        corrected_search = " ".join(corrected_words) if product_ids else None

    return CatalogPage(
        products=summarize_products(product_ids[:page_size], context),
        total_count=count_products(query) if page == 1 else None,
        next_page=page + 1 if len(product_ids) > page_size else None,
        corrected_search=corrected_search,
    )
