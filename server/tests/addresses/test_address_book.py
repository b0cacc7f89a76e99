import pytest

from tests.support.shop import LONDON_ADDRESS, save_shipping_rate
from tresswise.addresses.countries import COUNTRY_NAMES
from tresswise.addresses.operations import MAX_ADDRESS_COUNT

US_ADDRESS = {
    "name": "Jo Lee",
    "line1": "1 Fern Street",
    "city": "Oakland",
    "region": "CA",
    "postalCode": "94607",
    "country": "US",
}


def get_field_labels(client, country):
    fields = client.get(f"/countries/{country}").json["addressFields"]
    return {field["name"]: field["label"] for field in fields}


def test_countries_say_whether_the_store_ships_there(guest_client):
    save_shipping_rate("GB")

    countries = guest_client.get("/countries").json["items"]

    assert [country["name"] for country in countries if country["hasShipping"]] == [
        "United Kingdom"
    ]


def test_accented_country_names_sort_with_their_base_letter(guest_client):
    names = [country["name"] for country in guest_client.get("/countries").json["items"]]

    assert names.index("Åland Islands") < names.index("Bahamas")


def test_united_states_has_a_state_and_a_zip_code(guest_client):
    labels = get_field_labels(guest_client, "US")

    assert labels == {"city": "City", "region": "State", "postalCode": "ZIP code"}


def test_hong_kong_has_no_postal_code(guest_client):
    assert get_field_labels(guest_client, "HK") == {"city": "District", "region": "Area"}


def test_unknown_country_is_not_found(guest_client):
    assert guest_client.get("/countries/ZZ").status_code == 404


def test_every_country_accepts_an_address_built_from_its_own_fields(client):
    for country in COUNTRY_NAMES:
        address = {"name": "Jo Lee", "line1": "1 Fern Street", "country": country}
        for field in client.get(f"/countries/{country}").json["addressFields"]:
            option_code = field["options"][0]["code"] if field["options"] else None
            address[field["name"]] = option_code or field["example"] or "Ferndale"

        response = client.post("/addresses", json=address)

        assert response.status_code == 201, (country, response.json)
        client.delete(f"/addresses/{response.json['id']}")


@pytest.mark.parametrize(
    "name", ["山田 花子", "محمد الأحمد", "Zoë O’Neill-Ñúñez", "Thảo", "<b>Jo</b>"]
)
def test_name_is_kept_as_typed(client, name):
    assert client.post("/addresses", json={**LONDON_ADDRESS, "name": name}).json["name"] == name


def test_pasted_line_break_becomes_a_space(client):
    response = client.post("/addresses", json={**LONDON_ADDRESS, "line1": "14\nLarkspur  Row"})

    assert response.json["line1"] == "14 Larkspur Row"


def test_region_is_accepted_by_name(client):
    response = client.post("/addresses", json={**US_ADDRESS, "region": "california"})

    assert response.json["region"] == "CA"


@pytest.mark.parametrize(
    ("address", "expected_lines"),
    [
        (US_ADDRESS, ["1 Fern Street", "Oakland, California 94607", "United States"]),
        (
            {"line1": "Torstraße 1", "city": "Berlin", "postalCode": "10119", "country": "de"},
            ["Torstraße 1", "10119 Berlin", "Germany"],
        ),
        (
            {
                "line1": "1-2-3",
                "city": "渋谷区",
                "region": "東京都",
                "postalCode": "1500001",
                "country": "JP",
            },
            ["1-2-3", "渋谷区, Tokyo", "150-0001", "Japan"],
        ),
        (
            {"line1": "5 Palm Road", "city": "Al Barsha", "region": "Dubai", "country": "AE"},
            ["5 Palm Road", "Al Barsha", "Dubai", "United Arab Emirates"],
        ),
    ],
)
def test_lines_follow_the_countrys_layout(client, address, expected_lines):
    assert client.post("/addresses", json={"name": "Jo", **address}).json["lines"] == expected_lines


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("region", "", "Required."),
        ("region", "Narnia", "Choose one from the list."),
        ("postalCode", "946", "Check this. It should look like 95014."),
        ("name", "  ", "Required."),
        ("country", "XX", "Choose a country from the list."),
    ],
)
def test_invalid_field_is_named(client, field_name, value, expected_message):
    response = client.post("/addresses", json={**US_ADDRESS, field_name: value})

    assert response.status_code == 422
    assert response.json["details"]["fields"] == {field_name: [expected_message]}


def test_repeated_request_makes_one_address(client):
    client.post("/addresses", json=LONDON_ADDRESS)
    client.post("/addresses", json=LONDON_ADDRESS)

    assert len(client.get("/addresses").json["items"]) == 1


def test_address_book_is_bounded(client):
    for index in range(MAX_ADDRESS_COUNT):
        client.post("/addresses", json={**LONDON_ADDRESS, "line1": f"{index} High Street"})

    assert client.post("/addresses", json=LONDON_ADDRESS).json["code"] == "address_book_full"


def test_update_replaces_every_field(client):
    address_id = client.post("/addresses", json=US_ADDRESS).json["id"]

    client.put(f"/addresses/{address_id}", json=LONDON_ADDRESS)

    (address,) = client.get("/addresses").json["items"]
    assert (address["country"], address["region"]) == ("GB", None)


def test_another_users_address_is_not_found(client, other_client):
    address_id = client.post("/addresses", json=LONDON_ADDRESS).json["id"]

    assert other_client.get("/addresses").json["items"] == []
    assert other_client.put(f"/addresses/{address_id}", json=US_ADDRESS).status_code == 404
    assert other_client.delete(f"/addresses/{address_id}").status_code == 404
    assert other_client.get(f"/checkout?addressId={address_id}").status_code == 404
