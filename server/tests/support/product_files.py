"""Builds product files, and runs the commands that read them."""

import csv
import io
import json

import openpyxl
import sqlalchemy as sa

from tresswise.database import db
from tresswise.products.models import Product

HEADER = ["barcode", "brand", "name", "category", "ingredients", "price", "stock"]
SHAMPOO = ["0012345678905", "Élan", "Daily Wash", "shampoo", "Aqua, Glycerin", "12.50", "20"]
MASK = ["2000000000015", "Nord", "Repair Mask", "mask", "Aqua, Panthenol", "7.05", "3"]


def build_csv(*rows, delimiter=","):
    file = io.StringIO()
    csv.writer(file, delimiter=delimiter).writerows(rows)
    return file.getvalue().encode()


def build_xlsx(*sheets):
    workbook = openpyxl.Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


def run_import(app, content, *options):
    """Return the JSON lines that `flask products import` prints."""
    arguments = ["products", "import", "-", "--json", *options]
    result = app.test_cli_runner().invoke(args=arguments, input=content, catch_exceptions=False)
    return [json.loads(line) for line in result.stdout.splitlines()]


def build_counts(created=0, updated=0, unchanged=0, rejected=0):
    return {
        "createdCount": created,
        "updatedCount": updated,
        "unchangedCount": unchanged,
        "rejectedCount": rejected,
    }


def list_products():
    query = sa.select(Product).order_by(Product.name).execution_options(populate_existing=True)
    return db.session.scalars(query).all()
