import io
import json
import zipfile
from datetime import timedelta

import pytest
import time_machine

from tests.support.full_account import PERSONAL_TEXTS, create_full_account
from tresswise.database import get_utc_now


@pytest.fixture
def account(processor):
    return create_full_account(processor)


def download_archive(client):
    return zipfile.ZipFile(io.BytesIO(client.get("/me/export").data))


def read_documents(archive):
    names = [name for name in archive.namelist() if name.endswith(".json")]
    return "".join(archive.read(name).decode() for name in names)


def test_archive_holds_everything_that_the_user_entered(account):
    documents = read_documents(download_archive(account.client))

    assert [text for text in PERSONAL_TEXTS.values() if text not in documents] == []


def test_archive_holds_every_photo(account):
    archive = download_archive(account.client)

    for photo in account.photos.values():
        assert archive.read(f"photos/{photo['id']}.jpg") == account.client.get(photo["url"]).data


def test_archive_names_products_and_ingredients(account):
    names = json.loads(download_archive(account.client).read("names.json"))

    assert names[account.ingredient_id] == "AQUA"
    assert names[account.product_id].startswith("Testbrand Product")


def test_archive_holds_nothing_of_another_user(account, other_client):
    assert sorted(download_archive(other_client).namelist()) == [
        "README.txt",
        "data/auth_sessions.json",
        "data/users.json",
        "names.json",
    ]
    assert PERSONAL_TEXTS["email"] not in read_documents(download_archive(other_client))


@pytest.mark.parametrize(("minutes", "expected_status"), [(4, 200), (6, 401)])
def test_link_lasts_five_minutes(client, guest_client, minutes, expected_status):
    signed_url = client.post("/me/export-link").json["signedUrl"]

    with time_machine.travel(get_utc_now() + timedelta(minutes=minutes)):
        assert guest_client.get(signed_url).status_code == expected_status
