import pytest


def test_update_changes_only_the_given_fields(client):
    client.patch("/me", json={"displayName": " 美咲 ", "gender": "non-binary"})
    client.patch("/me", json={"orderEmailsEnabled": False})

    account = client.get("/me").json
    assert (account["displayName"], account["gender"]) == ("美咲", "non-binary")
    assert account["orderEmailsEnabled"] is False


def test_blank_display_name_clears_it(client):
    client.patch("/me", json={"displayName": "Sam"})

    assert client.patch("/me", json={"displayName": "  "}).json["displayName"] is None


@pytest.mark.parametrize(
    "changes",
    [{"timeZone": "Mars/Olympus"}, {"displayName": "x" * 61}, {"email": "other@example.com"}],
)
def test_invalid_change_names_its_field(client, changes):
    reply = client.patch("/me", json=changes)

    assert reply.status_code == 422
    assert reply.json["details"]["fields"].keys() == changes.keys()
