"""Applies validated rows to the catalog, one batch at a time."""

import enum
import uuid
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from typing import Any, NamedTuple

import sqlalchemy as sa

from tresswise.database import db
from tresswise.imports.product_files import ProductRow
from tresswise.ingredients.library import get_library
from tresswise.products.models import Product, ProductCategory
from tresswise.products.operations import save_products

BATCH_SIZE = 500
IMPORT_LOCK_NAME = "product_import"
REQUIRED_TITLES = {"name": "name", "category": "category", "label_text": "ingredient list"}


class Outcome(enum.StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REJECTED = "rejected"


class RowIssue(NamedTuple):
    row_number: int
    message: str
    is_warning: bool


class PriceChange(NamedTuple):
    product: Product
    previous_price_minor: int | None


@dataclass
class BatchReport:
    counts: Counter[Outcome] = field(default_factory=Counter)
    issues: list[RowIssue] = field(default_factory=list)
    price_changes: list[PriceChange] = field(default_factory=list)


def split_batches(rows: list[ProductRow]) -> Iterator[list[ProductRow]]:
    for start in range(0, len(rows), BATCH_SIZE):
        yield rows[start : start + BATCH_SIZE]


def import_batch(rows: Sequence[ProductRow], *, is_dry_run: bool) -> BatchReport:
    """Create or update the products of `rows`. With `is_dry_run`, only report."""
    stored_products = _load_products(rows, lock=not is_dry_run)
    by_gtin = {product.gtin: product for product in stored_products if not product.owner_id}
    by_id = {str(product.id): product for product in stored_products}
    report = BatchReport()
    changed_products = []
    for row in rows:
        barcode_match = by_gtin.get(row.gtin) if row.gtin else None
        id_match = by_id.get(row.product_id or "")
        product = barcode_match or id_match
        if error := row.error or _find_error(row, barcode_match, id_match):
            report.counts[Outcome.REJECTED] += 1
            report.issues.append(RowIssue(row.number, error, is_warning=False))
            continue
        report.issues += (RowIssue(row.number, text, is_warning=True) for text in row.warnings)
        changes = _find_changes(row, product)
        if not changes:
            report.counts[Outcome.UNCHANGED] += 1
            continue
        report.counts[Outcome.UPDATED if product else Outcome.CREATED] += 1
        if not is_dry_run:
            if product and "price_minor" in changes:
                report.price_changes.append(PriceChange(product, product.price_minor))
            product = product or Product(id=uuid.UUID(row.product_id or uuid.uuid4().hex))
            for name, value in changes.items():
                setattr(product, name, ProductCategory(value) if name == "category" else value)
            changed_products.append(product)
    if changed_products:
        save_products(changed_products)
    return report


def _load_products(rows: Sequence[ProductRow], *, lock: bool) -> Sequence[Product]:
    gtins = [gtin for row in rows if (gtin := row.gtin)]
    ids = [uuid.UUID(row.product_id) for row in rows if row.product_id]
    query = (
        sa.select(Product)
        .where((Product.gtin.in_(gtins) & Product.owner_id.is_(None)) | Product.id.in_(ids))
        .order_by(Product.id)
        .execution_options(populate_existing=True)
    )
    if lock:
        # Simultaneous imports take turns, or both would create the same new barcode.
        db.session.execute(
            sa.select(sa.func.pg_advisory_xact_lock(sa.func.hashtext(IMPORT_LOCK_NAME)))
        )
        get_library(lock=True)  # `save_products` locks the library before the products.
        query = query.with_for_update(key_share=True)
    return db.session.scalars(query).all()


def _find_error(
    row: ProductRow, barcode_match: Product | None, id_match: Product | None
) -> str | None:
    if id_match and id_match.owner_id:
        return "The Tresswise ID is not that of a catalogue product."
    if id_match and barcode_match and id_match is not barcode_match:
        return "The barcode belongs to another product than the Tresswise ID does."
    missing_titles = [title for key, title in REQUIRED_TITLES.items() if key not in row.values]
    if missing_titles and not (id_match or barcode_match):
        return f"This product is new, and has no {' or '.join(missing_titles)}."
    return None


def _find_changes(row: ProductRow, product: Product | None) -> dict[str, Any]:
    if product is None:
        return row.values
    changes = {
        name: value
        for name, value in row.values.items()
        if not _is_equivalent(value, getattr(product, name))
    }
    if row.gtin == product.gtin:  # The same barcode, perhaps without its leading zeros.
        changes.pop("barcode", None)
    if row.is_stock_unedited:  # Writing it back would undo the sales since the export.
        changes.pop("stock", None)
    return changes


def _is_equivalent(value: object, stored_value: object) -> bool:
    """Ignore the spacing and kind of line break, which spreadsheets alter."""
    if isinstance(value, str) and isinstance(stored_value, str) and value != stored_value:
        return [line.split() for line in value.splitlines()] == [
            line.split() for line in stored_value.splitlines()
        ]
    return value == stored_value
