import csv

import openpyxl
import pytest
import sqlalchemy as sa

from tests.support.factories import ProductFactory
from tests.support.product_files import build_counts, list_products, run_import
from tresswise.database import db
from tresswise.products.models import Product

FORMULAS = ["=1+1", "+1", "-1", "@SUM(A1)", "'=1+1"]
EXPORTED_FIELDS = (
    "id barcode brand name category label_text pack_size_ml price_minor stock active source_credit"
)


@pytest.fixture
def export(app, tmp_path):
    def export_file(suffix):
        path = tmp_path / f"products.{suffix}"
        app.test_cli_runner().invoke(args=["products", "export", str(path)], catch_exceptions=False)
        return path

    return export_file


def describe_products():
    return [[getattr(each, name) for name in EXPORTED_FIELDS.split()] for each in list_products()]


def set_stock(stock):
    db.session.execute(sa.update(Product).values(stock=stock))
    db.session.commit()


@pytest.mark.parametrize("suffix", ["csv", "xlsx"])
def test_export_restores_an_empty_catalog(app, export, suffix):
    ProductFactory(barcode="0012345678905", label_text='Aqua,\n"Urea"; Mica', price_minor=123400)
    ProductFactory(brand="", active=False, price_minor=None, source_credit="Élan Labs")
    for formula in FORMULAS:
        ProductFactory(name=formula)
    expected = describe_products()
    content = export(suffix).read_bytes()
    db.session.execute(sa.delete(Product))
    db.session.commit()

    run_import(app, content)

    assert describe_products() == expected


@pytest.mark.parametrize("suffix", ["csv", "xlsx"])
def test_importing_an_export_changes_nothing(app, export, suffix):
    ProductFactory(name="Two  spaces", label_text="Aqua,\r\nUrea")

    assert run_import(app, export(suffix).read_bytes()) == [build_counts(unchanged=1)]


def test_old_export_does_not_undo_a_sale(app, export):
    ProductFactory(stock=20)
    content = export("csv").read_bytes()
    set_stock(17)

    run_import(app, content)

    assert list_products()[0].stock == 17


def test_stock_edited_in_an_export_is_applied(app, export):
    ProductFactory(stock=20)
    content = export("csv").read_bytes().replace(b",20,yes,", b",50,yes,")

    run_import(app, content)

    assert list_products()[0].stock == 50


@pytest.mark.parametrize("formula", FORMULAS)
def test_csv_cell_is_not_a_formula(export, formula):
    ProductFactory(name=formula)

    with export("csv").open(encoding="utf-8-sig", newline="") as file:
        assert next(csv.DictReader(file))["name"] == f"'{formula}"


def test_xlsx_cell_is_not_a_formula(export):
    ProductFactory(name="=1+1")

    cell = openpyxl.load_workbook(export("xlsx")).active["C2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_private_product_is_not_exported(export, user):
    ProductFactory(name="Mine", owner_id=user.id, price_minor=None)

    assert b"Mine" not in export("csv").read_bytes()
