"""Writes the catalog in the form that the import reads."""

import codecs
import csv
from collections.abc import Iterator
from decimal import Decimal
from typing import IO

import openpyxl
import sqlalchemy as sa
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE

from tresswise.database import db
from tresswise.imports.formulas import escape_formula
from tresswise.money import convert_to_major_units
from tresswise.products.models import Product

TEXT_NUMBER_FORMAT = "@"
HEADERS = (
    "barcode",
    "brand",
    "name",
    "category",
    "ingredients",
    "pack_size_ml",
    "price",
    "currency",
    "stock",
    "active",
    "source_credit",
    "stock_at_export",
    "tresswise_id",
)

Cell = str | int | Decimal | None


def export_csv(file: IO[bytes], currency: str) -> None:
    # The byte-order mark makes Excel read the file as UTF-8.
    writer = csv.writer(codecs.getwriter("utf-8-sig")(file))
    for row in _generate_rows(currency):
        writer.writerow(escape_formula(cell) if isinstance(cell, str) else cell for cell in row)


def export_xlsx(file: IO[bytes], currency: str) -> None:
    workbook = openpyxl.Workbook(write_only=True)
    sheet = workbook.create_sheet("Products")
    sheet.freeze_panes = "A2"
    for row in _generate_rows(currency):
        cells = []
        for value in row:
            if isinstance(value, str):
                cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub(" ", value))
                cell.data_type = "s"  # openpyxl would store text that starts with = as a formula.
                cell.number_format = TEXT_NUMBER_FORMAT
            else:
                cell = WriteOnlyCell(sheet, value)  # type: ignore[arg-type]
            cells.append(cell)
        sheet.append(cells)
    workbook.save(file)


def _generate_rows(currency: str) -> Iterator[tuple[Cell, ...]]:
    """Yield the header, then every product except users' private ones."""
    yield HEADERS
    products = db.session.execute(
        sa.select(Product.__table__)
        .where(Product.owner_id.is_(None))
        .order_by(Product.brand, Product.name, Product.id)
        .execution_options(yield_per=1000)
    )
    for product in products:
        price = product.price_minor and convert_to_major_units(product.price_minor, currency)
        yield (
            product.barcode,
            product.brand,
            product.name,
            str(product.category),
            product.label_text,
            product.pack_size_ml,
            price,
            currency if price else None,
            product.stock,
            "yes" if product.active else "no",
            product.source_credit,
            product.stock,
            str(product.id),
        )
