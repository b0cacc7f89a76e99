import pytest

from tests.support.concurrency import run_concurrently
from tests.support.scans import create_scan, get_profile_version


@pytest.fixture
def scan_path(client):
    return f"/scans/{create_scan(client).json['id']}"


def test_correction_changes_the_profile_in_one_version(client, scan_path):
    client.patch(scan_path, json={"curlPattern": "4B", "damage": "high"})

    profile = client.get("/profile").json
    assert (profile["curlPattern"], profile["damage"], profile["version"]) == ("4B", "high", 2)


def test_corrected_scan_remembers_what_was_detected(client, scan_path):
    scan = client.patch(scan_path, json={"curlPattern": "4B"}).json

    assert scan["userCorrected"] is True
    assert (scan["curlPattern"], scan["detected"]["curlPattern"]) == ("4B", "3A")


def test_confirmation_clears_the_check(client, scan_path):
    scan = client.patch(scan_path, json={"thickness": "fine"}).json

    assert scan["needsCheck"]["thickness"] is False
    assert scan["isConfirmed"] == {"curlPattern": False, "thickness": True, "damage": False}


def test_confirmation_is_not_a_correction(client, scan_path):
    scan = client.patch(scan_path, json={"thickness": "fine"}).json

    assert scan["userCorrected"] is False
    assert get_profile_version(client) == 1


def test_concurrent_corrections_of_different_features_are_all_kept(client, scan_path):
    corrections = [{"curlPattern": "1"}, {"thickness": "coarse"}, {"damage": "none"}]

    run_concurrently([lambda body=body: client.patch(scan_path, json=body) for body in corrections])

    profile = client.get("/profile").json
    assert (profile["curlPattern"], profile["thickness"], profile["damage"]) == (
        "1",
        "coarse",
        "none",
    )
    assert profile["version"] == 4


def test_concurrent_equal_corrections_make_one_version(client, scan_path):
    run_concurrently([lambda: client.patch(scan_path, json={"damage": "high"})] * 4)

    assert get_profile_version(client) == 2


def test_superseded_scan_cannot_be_corrected(client, scan_path):
    create_scan(client)

    response = client.patch(scan_path, json={"damage": "high"})

    assert (response.status_code, response.json["code"]) == (409, "scan_superseded")
    assert client.get(scan_path).json["isCurrent"] is False


def test_another_user_cannot_correct_the_scan(other_client, scan_path):
    assert other_client.patch(scan_path, json={"damage": "high"}).status_code == 404


@pytest.mark.parametrize("value", ["5A", None, 3, ["3A"]])
def test_invalid_curl_pattern_is_refused(client, scan_path, value):
    response = client.patch(scan_path, json={"curlPattern": value})

    assert list(response.json["details"]["fields"]) == ["curlPattern"]
