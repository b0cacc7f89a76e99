"""Validates the rows of a product file. Does not touch the database."""

import html
import re
import unicodedata
from dataclasses import dataclass, field
from typing import Any

from babel.numbers import get_currency_symbol, is_currency

from tresswise.imports import cells
from tresswise.imports.cells import CellError, quote_cell
from tresswise.imports.tables import Columns, ImportFileError, Table, TableRow, read_table
from tresswise.labels.normalization import normalize_name
from tresswise.labels.parser import MAX_LABEL_LENGTH
from tresswise.products.barcodes import convert_to_gtin
from tresswise.products.models import MAX_BRAND_LENGTH, MAX_NAME_LENGTH

MAX_SOURCE_CREDIT_LENGTH = 300
OPEN_BEAUTY_FACTS_CREDIT = (
    "Contains information from Open Beauty Facts (world.openbeautyfacts.org), "
    "made available under the Open Database License (ODbL)."
)

TEXT_FIELDS = {"name", "brand", "label_text", "source_credit"}
COLUMNS: Columns = {
    "barcode": ["barcode", "gtin", "ean", "ean 13", "upc", "code"],
    "name": ["name", "product name", "product name en", "product", "title"],
    "brand": ["brand", "brands", "brand name"],
    "category": ["category", "categories tags", "categories en", "categories", "main category"],
    "label_text": [
        "ingredients",
        "ingredients text",
        "ingredients text en",
        "ingredient list",
        "label text",
        "inci",
    ],
    "price": ["price"],
    "currency": ["currency"],
    "pack_size": ["pack size ml", "pack size", "size ml", "size", "volume ml", "volume"],
    "quantity": ["quantity"],
    "stock": ["stock"],
    "stock_at_export": ["stock at export"],
    "active": ["active"],
    "source_credit": ["source credit"],
    "id": ["tresswise id"],
}


@dataclass
class ProductRow:
    """`values` holds JSON values for the `Product` attributes whose cells are not empty."""

    number: int
    values: dict[str, Any] = field(default_factory=dict)
    product_id: str | None = None
    is_stock_unedited: bool = False
    warnings: list[str] = field(default_factory=list)
    error: str | None = None

    @property
    def gtin(self) -> str | None:
        return convert_to_gtin(self.values["barcode"]) if "barcode" in self.values else None


@dataclass(frozen=True)
class ProductFile:
    rows: list[ProductRow]
    notes: list[str]


def read_product_file(content: bytes, currency: str) -> ProductFile:
    table = read_table(content, {**COLUMNS, "price": ["price", f"price {currency.lower()}"]})
    if not {"barcode", "id"} & table.column_indexes.keys():
        raise ImportFileError('The file has no "barcode" column, by which products are matched.')
    _check_price_headers(table, currency)
    is_open_beauty_facts = any(
        normalize_name(header).startswith("ingredients text") for header in table.headers
    )
    rows = [_convert_row(row, currency, is_open_beauty_facts) for row in table.rows]
    _reject_duplicates(rows)

    notes = []
    if table.ignored_headers:
        notes.append(f"Columns not imported: {', '.join(map(quote_cell, table.ignored_headers))}.")
    if is_open_beauty_facts:
        notes.append("The columns are Open Beauty Facts', so the products will credit it.")
    return ProductFile(rows, notes)


def _check_price_headers(table: Table, currency: str) -> None:
    for header in table.headers:
        match = re.fullmatch(r"price[\s_(\[]*([a-z]{3}|[$£€¥₹])[)\]]?", header, re.IGNORECASE)
        unit = match[1].upper() if match else currency
        is_foreign = unit not in (currency, get_currency_symbol(currency, "en")[-1])
        if is_foreign and (len(unit) == 1 or is_currency(unit)):
            raise ImportFileError(f'"{header}" is not in the store\'s currency, {currency}.')


def _convert_row(table_row: TableRow, currency: str, is_open_beauty_facts: bool) -> ProductRow:
    if table_row.error:
        return ProductRow(table_row.number, error=table_row.error)
    texts = {
        key: unicodedata.normalize("NFC" if key in TEXT_FIELDS else "NFKC", text)
        for key, text in table_row.cells.items()
    }
    if is_open_beauty_facts:
        texts = _adapt_open_beauty_facts_cells(texts)
    row = ProductRow(table_row.number)
    try:
        _read_identity(row, texts)
        _read_description(row, texts)
        _read_sale_details(row, texts, currency)
    except CellError as error:
        return ProductRow(table_row.number, error=str(error))
    return row


def _adapt_open_beauty_facts_cells(texts: dict[str, str]) -> dict[str, str]:
    adapted = {"source_credit": OPEN_BEAUTY_FACTS_CREDIT, **texts}
    for key in texts.keys() & {"name", "brand"}:
        adapted[key] = html.unescape(texts[key])
    return adapted


def _read_identity(row: ProductRow, texts: dict[str, str]) -> None:
    if "id" in texts:
        row.product_id = cells.parse_id(texts["id"])
    if "barcode" in texts:
        barcode = row.values["barcode"] = cells.parse_barcode(texts["barcode"])
        if not cells.is_barcode_valid(barcode):
            row.warnings.append(f"The barcode {barcode} has a wrong check digit.")
    elif row.product_id is None:
        raise CellError("The barcode is empty.")


def _read_description(row: ProductRow, texts: dict[str, str]) -> None:
    for key, title, max_length in (
        ("name", "name", MAX_NAME_LENGTH),
        ("brand", "brand", MAX_BRAND_LENGTH),
        ("source_credit", "source credit", MAX_SOURCE_CREDIT_LENGTH),
    ):
        if key in texts:
            row.values[key] = cells.parse_text(" ".join(texts[key].split()), title, max_length)
    if "label_text" in texts:
        label_text = "\n".join(texts["label_text"].splitlines())
        row.values["label_text"] = cells.parse_text(label_text, "ingredient list", MAX_LABEL_LENGTH)
    if "category" in texts:
        row.values["category"] = cells.parse_category(texts["category"])
    if size_text := texts.get("pack_size") or texts.get("quantity"):
        # A "quantity" without a unit may as well be a stock count.
        is_size = "pack_size" in texts or not size_text.isdigit()
        if is_size and (pack_size_ml := cells.parse_pack_size(size_text)):
            row.values["pack_size_ml"] = pack_size_ml
        else:
            row.warnings.append(
                f"The size {quote_cell(size_text)} is not a volume; it is left out."
            )


def _read_sale_details(row: ProductRow, texts: dict[str, str], currency: str) -> None:
    if "price" in texts:
        if texts.get("currency", currency).upper() != currency:
            raise CellError(
                f"The currency {quote_cell(texts['currency'])} is not the store's, {currency}."
            )
        row.values["price_minor"] = cells.parse_price(texts["price"], currency)
    if "stock" in texts:
        row.values["stock"] = cells.parse_stock(texts["stock"])
        if "stock_at_export" in texts:
            exported_stock = cells.parse_stock(texts["stock_at_export"])
            row.is_stock_unedited = exported_stock == row.values["stock"]
    if "active" in texts:
        row.values["active"] = cells.parse_boolean(texts["active"], "active")


def _reject_duplicates(rows: list[ProductRow]) -> None:
    """Keep the first row of a product; applying both would change it on every run."""
    first_numbers: dict[str, int] = {}
    for row in rows:
        for title, key in (("barcode", row.gtin), ("Tresswise ID", row.product_id)):
            if key and not row.error and first_numbers.setdefault(key, row.number) != row.number:
                row.error = f"Row {first_numbers[key]} has the same {title}."
