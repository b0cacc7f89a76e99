from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.content_factories import AdFactory
from tests.support.factories import ProductFactory
from tests.support.matching import create_coily_profile
from tresswise.products.operations import save_products

# Repeated labels make ties, whose order must not depend on commerce either.
LABELS = ["Aqua", "Aqua", "Aqua, Shea Butter", "Aqua, Shea Butter", "Glycerin, Aqua"]

commercial_terms = st.fixed_dictionaries(
    {
        "price_minor": st.integers(1, 1_000_000),
        "stock": st.integers(0, 1000),
        "brand": st.text(st.characters(categories=["L", "N"]), max_size=12),
    }
)


def get_rankings(client):
    catalog_products = client.get("/products").json["products"]
    home_products = [item for row in client.get("/home").json["rows"] for item in row["products"]]
    return [(item["id"], item["match"]["score"]) for item in catalog_products + home_products]


def test_price_brand_stock_and_ads_change_no_score_or_order(client, user, small_library):
    create_coily_profile(user)
    products = [ProductFactory(label_text=label) for label in LABELS]
    expected_rankings = get_rankings(client)
    assert len(expected_rankings) == 2 * len(LABELS)

    @settings(max_examples=25, deadline=None, suppress_health_check=[HealthCheck.too_slow])
    @given(
        st.lists(commercial_terms, min_size=len(LABELS), max_size=len(LABELS)),
        st.integers(0, len(LABELS) - 1),
    )
    def check_rankings(all_terms, advertised_index):
        for product, terms in zip(products, all_terms, strict=True):
            for name, value in terms.items():
                setattr(product, name, value)
        save_products(products)
        AdFactory(target_path=f"/products/{products[advertised_index].id}")

        assert get_rankings(client) == expected_rankings

    check_rankings()
