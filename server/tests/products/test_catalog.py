import pytest

from tests.support.factories import ProductFactory
from tests.support.matching import create_coily_profile, list_product_names
from tests.support.queries import count_queries
from tresswise.database import db
from tresswise.products.operations import save_products

pytestmark = pytest.mark.usefixtures("small_library")


@pytest.fixture
def products(small_library):
    return [
        ProductFactory(name="Basic", label_text="Aqua, Dimethicone", price_minor=500),
        ProductFactory(name="Rich", label_text="Shea Butter", category="mask", price_minor=3000),
        ProductFactory(name="Mystery", label_text="Aqua, Glycerin, Zorblex", price_minor=None),
    ]


def test_best_match_comes_first(client, user, products):
    create_coily_profile(user)

    assert list_product_names(client) == ["Rich", "Mystery", "Basic"]


def test_guest_order_is_alphabetical(guest_client, products):
    assert list_product_names(guest_client) == ["Basic", "Mystery", "Rich"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"category": "mask"}, ["Rich"]),
        ({"minMatch": 51}, ["Rich", "Mystery"]),
        ({"journeyApproved": True}, ["Rich"]),
        ({"maxPriceMinor": 500}, ["Basic"]),
        ({"minPriceMinor": 501}, ["Rich"]),
        ({"category": "oil"}, []),
    ],
)
def test_filter(client, user, products, query, expected_names):
    create_coily_profile(user)

    assert list_product_names(client, **query) == expected_names


def test_price_filter_follows_a_price_change(guest_client, products):
    products[1].price_minor = 100
    save_products([products[1]])
    db.session.commit()

    assert list_product_names(guest_client, maxPriceMinor=100) == ["Rich"]


def test_pages_cover_tied_products_exactly_once(client, user):
    create_coily_profile(user)
    products = ProductFactory.create_batch(5)

    pages = [client.get(f"/products?pageSize=2&page={page}").json for page in (1, 2, 3)]

    listed_ids = [item["id"] for page in pages for item in page["products"]]
    assert sorted(listed_ids) == sorted(str(product.id) for product in products)
    assert [(page["nextPage"], page["totalCount"]) for page in pages] == [
        (2, 5),
        (3, None),
        (None, None),
    ]


def test_inactive_product_is_unlisted_and_not_for_sale(guest_client):
    product = ProductFactory(active=False)

    assert list_product_names(guest_client) == []
    assert guest_client.get(f"/products/{product.id}").json["priceMinor"] is None


def test_private_product_is_hidden_from_other_users(user, client, other_client):
    product = ProductFactory(name="Secret", barcode="96385074", owner_id=user.id, price_minor=None)

    assert client.get(f"/products/{product.id}").status_code == 200
    assert other_client.get(f"/products/{product.id}").status_code == 404
    assert other_client.get("/products/by-barcode?barcode=96385074").status_code == 404
    assert list_product_names(other_client, search="secret") == []


def test_query_count_does_not_grow_with_products(client, user):
    create_coily_profile(user)
    ProductFactory()
    expected_count = count_queries(lambda: client.get("/products"))

    ProductFactory.create_batch(8)

    assert count_queries(lambda: client.get("/products")) == expected_count


def test_page_size_is_limited(guest_client):
    assert guest_client.get("/products?pageSize=51").status_code == 422
