"""Rebuilds the rows that derive from a product: its parsed label, contributions and terms."""

from collections.abc import Iterable, Sequence
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, insert

from tresswise.database import build_any_id, db
from tresswise.ingredients.library import IngredientLibrary, LabelIngredient
from tresswise.matching.contributions import summarize_label
from tresswise.matching.models import product_contributions
from tresswise.products.models import Product, ProductIngredient, SearchTerm
from tresswise.products.search import build_search_text, list_search_terms

product_ingredients = db.metadata.tables[ProductIngredient.__tablename__]


def index_products(products: Sequence[Product], library: IngredientLibrary) -> None:
    """The caller holds the row locks of `products`."""
    ingredient_rows = []
    contribution_rows = []
    listed_terms: set[str] = set()
    for product in products:
        label = library.parse_label(product.label_text)
        terms = list_search_terms(product.name, product.brand)
        ingredient_rows += build_ingredient_rows(product, label)
        contribution_rows.append(build_contribution_row(product, label, terms))
        if product.is_listed:
            listed_terms.update(terms)

    any_product_id = build_any_id(product.id for product in products)
    for table, rows in (
        (product_ingredients, ingredient_rows),
        (product_contributions, contribution_rows),
    ):
        db.session.execute(sa.delete(table).where(table.c.product_id == any_product_id))
        copy_rows(table, rows)

    # Sorted, so that concurrent transactions lock new terms in the same order.
    term_rows = sa.select(sa.func.unnest(sa.literal(sorted(listed_terms), ARRAY(sa.Text))))
    db.session.execute(insert(SearchTerm).from_select(["term"], term_rows).on_conflict_do_nothing())


def build_ingredient_rows(product: Product, label: list[LabelIngredient]) -> list[dict[str, Any]]:
    return [
        {
            "product_id": product.id,
            "label_index": index,
            "ingredient_id": entry.facts.id if entry.facts else None,
            "raw_text": entry.raw_text,
            "is_corrected": entry.is_corrected,
            "is_may_contain": entry.is_may_contain,
            "sources": sorted(entry.sources),
        }
        for index, entry in enumerate(label)
    ]


def build_contribution_row(
    product: Product, label: list[LabelIngredient], terms: list[str]
) -> dict[str, Any]:
    summary = summarize_label(label)
    return {
        "product_id": product.id,
        **summary.contributions,
        "journey_avoid_count": summary.journey_avoid_count,
        "exclusion_group_mask": summary.exclusion_group_mask,
        "is_banned_in_eu": summary.is_banned_in_eu,
        "is_fully_recognized": summary.is_fully_recognized,
        "is_scored": summary.is_scored,
        "is_listed": product.is_listed,
        "price_minor": product.price_minor,
        "category": str(product.category),
        "search_text": build_search_text(terms),
    }


def copy_rows(table: sa.Table, rows: Iterable[dict[str, Any]]) -> None:
    """Insert through COPY, which is several times faster than INSERT for an import's volume."""
    column_names = table.columns.keys()
    statement = f"COPY {table.name} ({', '.join(column_names)}) FROM STDIN"
    connection: Any = db.session.connection().connection.driver_connection
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[name] for name in column_names])
