import io
from datetime import timedelta

import pytest
import time_machine
from PIL import ExifTags, Image

from tests.support.images import create_image_bytes, upload_image
from tresswise.database import get_utc_now
from tresswise.media import operations
from tresswise.media.images import MAX_UPLOAD_BYTES
from tresswise.media.stores import DiskMediaStore


def upload_and_download(client, content):
    return client.get(upload_image(client, content).json["url"]).data


def test_exif_rotation_is_applied(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored = upload_and_download(client, create_image_bytes((64, 48), exif=exif))

    assert Image.open(io.BytesIO(stored)).size == (48, 64)


def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private-artist"
    content = create_image_bytes(exif=exif, comment="private-comment", xmp=b"private-xmp")

    assert b"private" not in upload_and_download(client, content)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_other_formats_are_stored_as_jpeg(client, image_format):
    stored = upload_and_download(client, create_image_bytes(image_format=image_format))

    assert Image.open(io.BytesIO(stored)).format == "JPEG"


def test_multi_picture_jpeg_from_a_phone_is_accepted(client):
    second_frame = Image.new("RGB", (8, 8))
    content = create_image_bytes(image_format="MPO", save_all=True, append_images=[second_frame])

    assert upload_image(client, content).status_code == 201


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413), (2 * MAX_UPLOAD_BYTES, 413)],
)
def test_size_limit_is_three_megabytes(client, byte_count, expected_status):
    content = create_image_bytes().ljust(byte_count, b"\0")

    assert upload_image(client, content).status_code == expected_status


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"not an image",
        create_image_bytes((800, 600))[:2000],
        create_image_bytes((8, 8), "GIF"),
    ],
    ids=["empty", "text", "truncated", "gif"],
)
def test_unreadable_file_is_refused_and_not_stored(client, services, content):
    reply = upload_image(client, content)

    assert (reply.status_code, reply.json["code"]) == (422, "invalid_image")
    assert services.media_store.files == {}


def test_twelve_megapixel_jpeg_is_stored_at_half_scale(client):
    reply = upload_image(client, create_image_bytes((4000, 3000))).json

    assert (reply["width"], reply["height"]) == (2000, 1500)


def test_large_jpeg_is_stored_at_the_maximum_size(client):
    reply = upload_image(client, create_image_bytes((6000, 4500))).json

    assert (reply["width"], reply["height"]) == (2048, 1536)


def test_store_outage_gives_a_503(client, services, tmp_path):
    (tmp_path / "file").touch()
    services.media_store = DiskMediaStore(tmp_path / "file")

    reply = upload_image(client)

    assert (reply.status_code, reply.json["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("side", [7000, 9000])
def test_decompression_bomb_is_refused_from_its_header(client, side):
    output = io.BytesIO()
    Image.new("1", (side, side)).save(output, "PNG")
    header_only = output.getvalue()[:200]

    assert upload_image(client, header_only).json["code"] == "image_too_large"


def test_storage_quota_is_enforced(client, monkeypatch):
    monkeypatch.setattr(operations, "MAX_STORED_BYTES_PER_USER", 1000)

    assert upload_image(client).status_code == 201
    assert upload_image(client).json["code"] == "media_quota_exceeded"


def test_shopper_cannot_upload_a_public_image(client):
    assert upload_image(client, purpose="public").status_code == 422


def test_image_is_hidden_from_everyone_but_its_owner(client, other_client, guest_client):
    url = upload_image(client).json["url"]

    assert other_client.get(url).status_code == 404
    assert guest_client.get(url).status_code == 404


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (61, 404)])
def test_signed_url_lasts_one_hour(client, guest_client, minutes, expected_status):
    signed_url = upload_image(client).json["signedUrl"]

    with time_machine.travel(get_utc_now() + timedelta(minutes=minutes)):
        assert guest_client.get(signed_url).status_code == expected_status


def test_signature_opens_only_its_own_image(client, guest_client):
    first, second = upload_image(client).json, upload_image(client).json

    forged_url = first["signedUrl"].replace(first["id"], second["id"])

    assert guest_client.get(forged_url).status_code == 404
