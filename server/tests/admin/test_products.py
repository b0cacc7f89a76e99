import io

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import ProductFactory
from tests.support.images import create_image_bytes
from tests.support.matching import create_coily_profile
from tests.support.queries import count_queries
from tresswise.database import db
from tresswise.orders.stock import adjust_stock
from tresswise.products.models import Product
from tresswise.products.operations import save_products

NEW_PRODUCT = {"name": "Shea Cream", "category": "leave_in", "label_text": "Shea Butter, Aqua"}


def create_product(admin, **values):
    return admin.open("/admin/products/new/").submit("Save", {**NEW_PRODUCT, **values})


def open_product(admin, product):
    return admin.open("/admin/products/edit/", id=product.id)


def test_a_new_product_is_matched_in_the_app(admin, client, user, small_library):
    create_coily_profile(user)

    page = create_product(admin, opening_stock="4", price_minor="9")

    product = client.get(f"/products/{page.record_id}").json
    assert product["match"]["score"] > 50
    assert product["isInStock"]


@pytest.mark.parametrize(
    ("currency", "text", "price_minor", "shown_price"),
    [("EUR", "12.5", 1250, "€12.50"), ("EUR", "12,50", 1250, "€12.50"), ("JPY", "980", 980, "980")],
)
def test_a_price_is_typed_and_shown_in_the_store_currency(
    app, admin, currency, text, price_minor, shown_price
):
    app.config["STORE_CURRENCY"] = currency

    page = create_product(admin, price_minor=text)

    assert db.session.get(Product, page.record_id).price_minor == price_minor
    assert shown_price in admin.open("/admin/products/").text


@pytest.mark.parametrize(
    ("values", "message"),
    [
        ({"name": "  "}, "Fill this in."),
        ({"name": "x" * 201}, "Use at most 200 characters."),
        ({"category": ""}, "Choose one."),
        ({"price_minor": "-3"}, "is not a positive number"),
        ({"barcode": "3.6E+12"}, "A spreadsheet rounded the barcode"),
        ({"pack_size_ml": "big"}, "Enter a whole number from 1 to 25,000."),
        ({"opening_stock": "-1"}, "Enter a whole number from 0 to 1,000,000."),
    ],
)
def test_invalid_input_is_explained_and_the_rest_is_kept(admin, values, message):
    page = create_product(admin, **values)

    assert page.status_code == 422
    assert message in page.text
    assert page.get_form("Save").values["label_text"] == [NEW_PRODUCT["label_text"]]
    assert db.session.query(Product).count() == 0


def test_a_barcode_belongs_to_one_product(admin):
    ProductFactory(name="First", barcode="0036000291452")

    assert "“First” already has this barcode" in create_product(admin, barcode="036000291452").text


def test_the_label_preview_marks_what_is_not_recognized(admin, small_library):
    page = admin.post("/admin/products/label-preview/", text="Aqua, Glycerin, Zzyzx Gum")

    assert "2 of 3 recognised" in page.text
    assert "Zzyzx Gum Unrecognised" in page.text


def test_an_uploaded_photo_is_public(admin, guest_client):
    page = create_product(admin, photo=(io.BytesIO(create_image_bytes()), "pack.jpg"))

    url = guest_client.get(f"/products/{page.record_id}").json["image"]["signedUrl"]
    assert guest_client.get(url).mimetype == "image/jpeg"


def test_a_photo_can_be_removed(admin, guest_client):
    page = create_product(admin, photo=(io.BytesIO(create_image_bytes()), "pack.jpg"))

    page.submit("Save", should_remove_photo="y")

    assert guest_client.get(f"/products/{page.record_id}").json["image"] is None


@pytest.mark.parametrize("byte_count", [10, 4 * 2**20])
def test_an_unusable_photo_is_a_field_error(admin, byte_count):
    page = create_product(admin, photo=(io.BytesIO(b"x" * byte_count), "pack.jpg"))

    assert page.status_code == 422
    assert "We can't use that file" in page.text


def test_saving_an_open_form_does_not_undo_a_sale(admin):
    product = ProductFactory(stock=20)
    page = open_product(admin, product)
    adjust_stock(product.id, -3)
    db.session.commit()

    page.submit("Save", name="Renamed")

    assert (product.name, product.stock) == ("Renamed", 17)


def test_a_stock_change_is_a_delta(admin):
    product = ProductFactory(stock=20)
    page = admin.open("/admin/stock/")
    adjust_stock(product.id, -3)
    db.session.commit()

    page.submit("Apply", delta="+10")

    assert product.stock == 27


@pytest.mark.parametrize("delta", ["-21", "many", "0", "9" * 30])
def test_an_impossible_stock_change_is_refused(admin, delta):
    product = ProductFactory(stock=20)

    page = open_product(admin, product).submit("Apply", delta=delta)

    assert 'role="alert"' in page.html
    assert product.stock == 20


@pytest.fixture
def conflict(admin):
    """A product, and the reply to renaming it in a form that predates a price change."""
    product = ProductFactory(name="Original", price_minor=1200)
    stale_page = open_product(admin, product)
    product.price_minor = 1500
    save_products([product])
    db.session.commit()
    return product, stale_page.submit("Save", name="Renamed")


def test_a_stale_form_is_refused_and_shows_the_other_change(conflict):
    product, page = conflict

    assert page.status_code == 409
    assert "It now has: Price (EUR) €15.00 What you typed" in page.text
    assert (product.name, product.price_minor) == ("Original", 1500)


def test_a_refused_form_keeps_its_text_and_can_be_saved_again(conflict):
    product, page = conflict

    page.submit("Save", price_minor="15")

    assert (product.name, product.price_minor) == ("Renamed", 1500)


def test_of_two_simultaneous_saves_one_is_refused(admin):
    page = open_product(admin, ProductFactory())

    replies = run_concurrently(
        [lambda: page.submit("Save", name="First"), lambda: page.submit("Save", name="Second")]
    )

    assert sorted(reply.status_code for reply in replies) == [200, 409]


def test_a_private_product_appears_nowhere(admin, user):
    product = ProductFactory(
        name="Mystery", label_text="Mystery Gum", owner_id=user.id, price_minor=None
    )

    for path in ("", "products/", "stock/", "unrecognized/", "imports/export.csv"):
        assert "mystery" not in admin.open(f"/admin/{path}").html.lower()
    assert "Mystery" not in admin.open("/admin/unrecognized/resolve/", entry="mystery gum").text
    assert open_product(admin, product).status_code == 404
    assert admin.post("/admin/stock/adjust/", {"id": product.id}, delta=1).status_code == 404


@pytest.mark.parametrize("search", ["creme", "ACME crè", "36000291452"])
def test_search_finds_a_product_by_name_brand_or_barcode(admin, search):
    ProductFactory(name="Crème", brand="Acme", barcode="036000291452")
    ProductFactory(name="Unrelated")

    text = admin.open("/admin/products/", search=search).text

    assert "Crème" in text
    assert "Unrelated" not in text


def test_the_list_takes_no_query_for_each_product(admin):
    ProductFactory()
    query_count = count_queries(lambda: admin.open("/admin/products/"))

    ProductFactory.create_batch(8)

    assert count_queries(lambda: admin.open("/admin/products/")) == query_count


def test_a_product_form_has_no_field_that_could_rank_it(admin):
    field_names = set(admin.open("/admin/products/new/").get_form("Save").values)

    assert field_names - {"csrf_token", "version"} <= {
        *("name", "brand", "category", "barcode", "pack_size_ml", "source_credit"),
        *("label_text", "price_minor", "opening_stock", "active", "photo"),
    }
