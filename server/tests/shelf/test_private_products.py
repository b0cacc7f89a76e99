import pytest

from tests.support.matching import create_coily_profile, create_small_library, list_product_names
from tresswise.shelf import operations

BARCODE = "4006381333931"


def save_label(client, **overrides):
    body = {"name": "Salon mask", "category": "mask", "labelText": "Aqua, Glycerin", **overrides}
    return client.post("/shelf/private-products", json=body)


def test_a_saved_label_is_on_the_shelf_with_a_match(user, client):
    create_small_library()
    create_coily_profile(user)

    (item,) = save_label(client).json["items"]

    assert (item["product"]["name"], item["product"]["isPrivate"]) == ("Salon mask", True)
    assert item["product"]["match"]["score"] > 50


def test_another_user_cannot_find_or_shelve_it(client, other_client):
    product_id = save_label(client, barcode=BARCODE).json["items"][0]["product"]["id"]

    assert list_product_names(other_client) == []
    assert other_client.get(f"/products/by-barcode?barcode={BARCODE}").status_code == 404
    assert other_client.post("/shelf/items", json={"productId": product_id}).status_code == 404


def test_its_owner_finds_it_by_barcode(client):
    save_label(client, barcode=BARCODE)

    assert client.get(f"/products/by-barcode?barcode={BARCODE}").json["name"] == "Salon mask"


def test_a_repeated_request_adds_no_duplicate(client):
    save_label(client, barcode=None)

    assert len(save_label(client, barcode=None).json["items"]) == 1


def test_saving_the_same_barcode_updates_the_product(client):
    save_label(client, barcode=BARCODE)

    items = save_label(client, barcode=BARCODE, name="Renamed").json["items"]

    assert [item["product"]["name"] for item in items] == ["Renamed"]


def test_it_is_deleted_with_its_last_item(client):
    (item,) = save_label(client).json["items"]

    client.delete(f"/shelf/items/{item['id']}")

    assert client.get(f"/products/{item['product']['id']}").status_code == 404


@pytest.mark.parametrize(
    "overrides",
    [{"name": " "}, {"category": "soap"}, {"labelText": ""}, {"openedAt": "2999-01-01"}],
)
def test_invalid_input_names_its_field_and_saves_no_product(client, overrides):
    response = save_label(client, barcode=BARCODE, **overrides)

    assert response.json["details"]["fields"].keys() == overrides.keys()
    assert client.get(f"/products/by-barcode?barcode={BARCODE}").status_code == 404


def test_products_beyond_the_limit_are_refused(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_PRIVATE_PRODUCT_COUNT", 1)
    save_label(client)

    assert save_label(client, name="Another").json["code"] == "private_product_limit_reached"
