import pytest

from tests.support.factories import ProductFactory
from tresswise.products.barcodes import expand_upc_e, has_valid_check_digit


@pytest.mark.parametrize(
    ("stored", "scanned"),
    [
        ("0042100005264", "042100005264"),
        ("0042100005264", "04252614"),
        ("04252614", "0042100005264"),
        ("96385074", "0000096385074"),
        ("4006381333931", "4 006381 333931"),
    ],
)
def test_equivalent_barcodes_find_the_same_product(guest_client, stored, scanned):
    product = ProductFactory(barcode=stored)

    reply = guest_client.get("/products/by-barcode", query_string={"barcode": scanned})

    assert reply.json["id"] == str(product.id)


def test_unknown_barcode_has_its_own_error_code(guest_client):
    assert guest_client.get("/products/by-barcode?barcode=123456").json["code"] == "unknown_barcode"


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [
        ("01234505", "012000003455"),
        ("01234531", "012300000451"),
        ("01234543", "012340000053"),
        ("01234565", "012345000065"),
    ],
)
def test_upc_e_expansion(upc_e, upc_a):
    assert expand_upc_e(upc_e) == upc_a


@pytest.mark.parametrize(("barcode", "is_valid"), [("96385074", True), ("96385075", False)])
def test_check_digit(barcode, is_valid):
    assert has_valid_check_digit(barcode) is is_valid
