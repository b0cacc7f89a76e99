import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import IngredientFactory, ProductFactory
from tests.support.product_files import (
    HEADER,
    MASK,
    SHAMPOO,
    build_counts,
    build_csv,
    list_products,
    run_import,
)
from tresswise.database import db
from tresswise.imports import products
from tresswise.imports.product_files import read_product_file

FILE = build_csv(HEADER, SHAMPOO, MASK)


def test_imported_product_is_found_with_its_parsed_label(app, guest_client):
    IngredientFactory(inci_name="AQUA")

    assert run_import(app, FILE) == [build_counts(created=2)]

    product_id = list_products()[0].id
    product = guest_client.get(f"/products/{product_id}").json
    assert (product["name"], product["priceMinor"]) == ("Daily Wash", 1250)
    assert [entry["inciName"] for entry in product["ingredients"]] == ["AQUA", None]


def test_dry_run_saves_nothing(app):
    assert run_import(app, FILE, "--dry-run") == [build_counts(created=2)]
    assert list_products() == []


def test_second_run_changes_nothing(app):
    run_import(app, FILE)

    assert run_import(app, FILE) == [build_counts(unchanged=2)]


@pytest.mark.parametrize("header", [["barcode", "price"], ["barcode", "price", "name", "stock"]])
def test_absent_column_or_empty_cell_erases_nothing(app, header):
    run_import(app, FILE)

    lines = run_import(app, build_csv(header, [SHAMPOO[0], "9,99"]))

    product = list_products()[0]
    assert lines == [build_counts(updated=1)]
    assert (product.price_minor, product.name, product.stock) == (999, "Daily Wash", 20)


def test_barcode_without_its_leading_zeros_is_the_same_product(app):
    run_import(app, FILE)

    lines = run_import(app, build_csv(HEADER, [SHAMPOO[0].lstrip("0"), *SHAMPOO[1:]]))

    assert lines == [build_counts(unchanged=1)]


def test_bad_row_is_reported_and_does_not_stop_the_others(app):
    incomplete_row = ["2000000000022", "Nord", "", "oil"]

    lines = run_import(app, build_csv(["Catalogue"], HEADER, SHAMPOO, [], incomplete_row, MASK))

    message = "This product is new, and has no name or ingredient list."
    assert lines == [
        {"rowNumber": 5, "level": "rejected", "message": message},
        build_counts(created=2, rejected=1),
    ]


def test_wrong_check_digit_is_a_warning(app):
    warning, counts = run_import(app, build_csv(HEADER, ["2000000000010", *MASK[1:]]))

    assert (warning["level"], counts) == ("warning", build_counts(created=1))


def test_private_product_with_the_same_barcode_is_left_alone(app, user):
    ProductFactory(name="Mine", barcode=MASK[0], owner_id=user.id, price_minor=None)

    run_import(app, build_csv(HEADER, MASK))

    assert [product.name for product in list_products()] == ["Mine", "Repair Mask"]


def test_private_product_cannot_be_changed_through_its_id(app, user):
    product = ProductFactory(owner_id=user.id, price_minor=None)

    lines = run_import(app, build_csv(["tresswise_id", "name"], [product.id, "Changed"]))

    assert lines[-1] == build_counts(rejected=1)


def test_import_continues_from_a_partly_imported_file(app, monkeypatch):
    monkeypatch.setattr(products, "BATCH_SIZE", 1)
    run_import(app, build_csv(HEADER, SHAMPOO))

    assert run_import(app, FILE) == [build_counts(created=1, unchanged=1)]


def test_simultaneous_imports_create_each_product_once(app):
    rows = read_product_file(FILE, "EUR").rows

    def import_rows():
        with app.app_context():
            report = products.import_batch(rows, is_dry_run=False)
            db.session.commit()
            return report.counts[products.Outcome.CREATED]

    assert sorted(run_concurrently([import_rows, import_rows])) == [0, 2]


def test_unusable_file_exits_with_its_cause(app):
    result = app.test_cli_runner().invoke(args=["products", "import", "-"], input=b"a,b\n1,2")

    assert result.exit_code == 1
    assert "No header row was found" in result.output
