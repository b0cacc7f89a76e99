from dev.seed.product_generator import generate_products
from dev.seed.products import SEED_PRODUCT_COUNT, seed_products
from tresswise.database import db
from tresswise.ingredients.library import get_library
from tresswise.products.barcodes import has_valid_check_digit
from tresswise.products.models import ProductCategory

PRODUCTS = list(generate_products(SEED_PRODUCT_COUNT))


def test_every_run_generates_the_same_labels():
    labels = [product.label_text for product in generate_products(SEED_PRODUCT_COUNT)]

    assert labels == [product.label_text for product in PRODUCTS]


def test_no_brand_repeats_a_name():
    assert len({(product.brand, product.name) for product in PRODUCTS}) == len(PRODUCTS)


def test_barcodes_are_distinct_in_store_ean_13s():
    barcodes = {product.barcode for product in PRODUCTS}

    assert len(barcodes) == len(PRODUCTS)
    assert all(len(code) == 13 and code[0] == "2" for code in barcodes)
    assert all(map(has_valid_check_digit, barcodes))


def test_every_seeded_ingredient_is_rated(starter_content):
    library = get_library()

    entries = [entry for item in PRODUCTS for entry in library.parse_label(item.label_text)]

    assert [item.raw_text for item in entries if not (item.facts and item.facts.safety_score)] == []


def test_seed_fills_every_category_of_the_catalog(starter_content, guest_client):
    seed_products()
    db.session.commit()

    pages = [guest_client.get(f"/products?category={name}").json for name in ProductCategory]

    assert all(page["products"] for page in pages)
