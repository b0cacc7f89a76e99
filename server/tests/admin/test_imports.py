import io

import pytest

from tests.support.factories import ProductFactory
from tresswise.database import db
from tresswise.imports.tasks import advance_import_job
from tresswise.products.models import Product

PRODUCT_FILE = b"""barcode,name,category,ingredients,price
036000291452,Cream,conditioner,Aqua,9.50
3.6E+12,Rounded,shampoo,Aqua,4.00
"""


def upload_file(admin, content=PRODUCT_FILE, name="products.csv"):
    return admin.open("/admin/imports/").submit("Check file", file=(io.BytesIO(content), name))


def count_products():
    return db.session.query(Product).count()


def test_an_upload_reports_and_saves_nothing(admin):
    page = upload_file(admin)

    assert "1 to add 0 to update 0 unchanged 1 rejected" in page.text
    assert "3 Rejected A spreadsheet rounded the barcode" in page.text
    assert count_products() == 0


def test_confirming_imports_the_products(admin):
    page = upload_file(admin).submit("Import 1 product")

    assert "Import complete 1 added" in page.text
    assert count_products() == 1


def test_a_running_import_shows_its_progress(admin, stopped_worker):
    job_id = upload_file(admin).record_id
    advance_import_job(job_id)

    page = admin.open("/admin/imports/job/", id=job_id).submit("Import 1 product")

    assert "Importing… 0 of 2 rows" in page.text


def test_confirming_twice_is_logged_once(admin):
    report_page = upload_file(admin)

    report_page.submit("Import 1 product")
    report_page.submit("Import 1 product")

    assert admin.open("/admin/audit/").text.count("Import · Started") == 1


def test_an_imported_price_change_is_logged_under_the_editor(admin, editor):
    ProductFactory(barcode="036000291452", price_minor=1200)

    upload_file(admin).submit("Import 1 product")

    text = admin.open("/admin/audit/", search=editor.email).text
    assert "Imported from products.csv Price (EUR) €12.00 → €9.50" in text


def test_a_discarded_file_imports_nothing(admin):
    page = upload_file(admin).submit("Discard file")

    assert "products.csv" not in page.text
    assert count_products() == 0


def test_an_unreadable_file_is_explained(admin):
    assert "We couldn't import this file" in upload_file(admin, b"no columns here").text


def test_a_file_over_the_limit_is_refused_before_it_is_read(admin):
    response = admin.client.post(
        "/admin/imports/upload/",
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"CONTENT_LENGTH": str(101 * 2**20)},
    )

    assert (response.status_code, response.mimetype) == (413, "text/html")


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_an_export_imports_again_as_unchanged(admin, extension):
    ProductFactory(barcode="036000291452")
    content = admin.client.get(f"/admin/imports/export.{extension}").data

    page = upload_file(admin, content, f"export.{extension}")

    assert "0 to add 0 to update 1 unchanged 0 rejected" in page.text
