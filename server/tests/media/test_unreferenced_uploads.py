from datetime import timedelta

import pytest
import time_machine

from tests.support.images import upload_image
from tresswise.database import get_utc_now
from tresswise.media.tasks import delete_unreferenced_uploads


def run_cleanup_after(*, hours):
    with time_machine.travel(get_utc_now() + timedelta(hours=hours)):
        delete_unreferenced_uploads()


@pytest.mark.parametrize(("hours", "expected_file_count"), [(23, 1), (25, 0)])
def test_unused_upload_is_deleted_after_a_day(client, services, hours, expected_file_count):
    upload_image(client)

    run_cleanup_after(hours=hours)

    assert len(services.media_store.files) == expected_file_count


def test_photo_of_a_scan_is_kept(client):
    url = upload_image(client).json["url"]
    client.post("/scans", json={"photoUrls": [url]})

    run_cleanup_after(hours=25)

    assert client.get(url).status_code == 200


def test_file_of_an_interrupted_upload_is_deleted(client, services, monkeypatch):
    write_file = services.media_store.write_file

    def write_file_and_fail(key, content):
        write_file(key, content)
        raise OSError("The connection was lost")

    monkeypatch.setattr(services.media_store, "write_file", write_file_and_fail)
    with pytest.raises(OSError, match="connection was lost"):
        upload_image(client)

    run_cleanup_after(hours=25)

    assert services.media_store.files == {}
