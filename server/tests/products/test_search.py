import pytest

from tests.support.factories import ProductFactory
from tests.support.matching import list_product_names


@pytest.fixture(autouse=True)
def products(app):
    ProductFactory(name="Crème Nourrissante", brand="L'Aubépine")
    ProductFactory(name="Coil Conditioner", brand="Fernwood")
    ProductFactory(name="Argan Oil", brand="Fernwood")
    ProductFactory(name="椿油シャンプー", brand="Søstre")


@pytest.mark.parametrize(
    ("search", "expected_name"),
    [
        ("CREME", "Crème Nourrissante"),
        ("l’aubépine", "Crème Nourrissante"),
        ("laubepine", "Crème Nourrissante"),
        ("fernwood argan", "Argan Oil"),
        ("ar", "Argan Oil"),
        ("oil", "Argan Oil"),
        ("sostre", "椿油シャンプー"),
        ("シャンプー", "椿油シャンプー"),
        ("conditoner", "Coil Conditioner"),
        ("condt", "Coil Conditioner"),
        ("fernwod agran", "Argan Oil"),
    ],
)
def test_search_finds_the_product(guest_client, search, expected_name):
    assert list_product_names(guest_client, search=search) == [expected_name]


def test_reply_names_the_corrected_spelling(guest_client):
    assert guest_client.get("/products?search=conditoner").json["correctedSearch"] == "conditioner"


@pytest.mark.parametrize("search", ["toothpaste", "cr%me", "' OR 1=1 --"])
def test_unrelated_text_finds_nothing(guest_client, search):
    assert list_product_names(guest_client, search=search) == []
