import uuid

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.scans import create_scan, get_profile_version, upload_photos
from tresswise.scans.analysis.interface import BlurryPhotoError, NoHairError


class RejectingAnalyzer:
    def __init__(self, error_class):
        self.error_class = error_class

    def analyze(self, photos):
        raise self.error_class


def test_scan_returns_the_values_and_their_confidence(client):
    response = create_scan(client)

    assert response.status_code == 201
    assert [response.json[key] for key in ("curlPattern", "thickness", "damage")] == [
        "3A",
        "fine",
        "low",
    ]
    assert response.json["confidence"] == {"curlPattern": 0.82, "thickness": 0.44, "damage": 0.67}


def test_only_values_below_half_confidence_need_a_check(client):
    scan = create_scan(client).json

    assert scan["needsCheck"] == {"curlPattern": False, "thickness": True, "damage": False}


def test_scan_keeps_its_photos_in_order_with_their_hair_regions(client):
    photo_urls = upload_photos(client, 3)

    photos = client.post("/scans", json={"photoUrls": photo_urls}).json["photos"]

    assert [f"/media/{photo['image']['id']}.jpg" for photo in photos] == photo_urls
    assert photos[0]["hairRegion"][0][0] == [0.5, 0.12]


def test_scan_can_be_read_again(client):
    created_scan = create_scan(client).json

    scan = client.get(f"/scans/{created_scan['id']}").json

    assert scan["confidence"] == created_scan["confidence"]
    assert scan["photos"][0]["hairRegion"] == created_scan["photos"][0]["hairRegion"]


def test_another_users_scan_is_not_found(client, other_client):
    scan_id = create_scan(client).json["id"]

    assert other_client.get(f"/scans/{scan_id}").status_code == 404


def test_guest_cannot_scan(guest_client):
    assert guest_client.post("/scans", json={"photoUrls": ["/media/a.jpg"]}).status_code == 401


@pytest.mark.parametrize("photo_count", [0, 4])
def test_photo_count_outside_one_to_three_is_refused(client, photo_count):
    response = create_scan(client, photo_count)

    assert response.json["details"]["fields"] == {"photoUrls": ["Send 1 to 3 photos."]}


def test_another_users_photo_is_refused(client, other_client):
    response = client.post("/scans", json={"photoUrls": upload_photos(other_client)})

    assert (response.status_code, response.json["code"]) == (422, "unknown_media")


def test_url_that_is_not_an_upload_is_refused(client):
    response = client.post("/scans", json={"photoUrls": ["https://photos.invalid/hair.jpg"]})

    assert (response.status_code, response.json["code"]) == (422, "unknown_media")


@pytest.mark.parametrize(
    ("error_class", "expected_code"), [(NoHairError, "no_hair"), (BlurryPhotoError, "blurry_photo")]
)
def test_rejected_photos_get_the_analyzers_code(client, services, error_class, expected_code):
    services.scan_analyzer = RejectingAnalyzer(error_class)

    response = create_scan(client)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_rejected_rescan_leaves_the_profile_unchanged(client, services):
    create_scan(client)
    services.scan_analyzer = RejectingAnalyzer(NoHairError)

    create_scan(client)

    assert get_profile_version(client) == 1


def test_rescan_with_equal_values_still_makes_a_version(client):
    create_scan(client)

    create_scan(client)

    assert get_profile_version(client) == 2


def test_concurrent_scans_make_one_version_each(client):
    body = {"photoUrls": upload_photos(client)}

    responses = run_concurrently([lambda: client.post("/scans", json=body)] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert get_profile_version(client) == 4


def test_requests_with_one_idempotency_key_make_one_scan(client):
    body = {"photoUrls": upload_photos(client)}
    headers = {"Idempotency-Key": str(uuid.uuid4())}

    responses = run_concurrently([lambda: client.post("/scans", json=body, headers=headers)] * 3)

    assert len({response.json["id"] for response in responses}) == 1
    assert get_profile_version(client) == 1


def test_idempotency_keys_are_not_shared_between_users(client, other_client):
    headers = {"Idempotency-Key": str(uuid.uuid4())}

    scan_ids = {
        caller.post("/scans", json={"photoUrls": upload_photos(caller)}, headers=headers).json["id"]
        for caller in (client, other_client)
    }

    assert len(scan_ids) == 2
