import pytest

from tests.support.concurrency import run_concurrently
from tests.support.profile_factories import HairProfileFactory
from tests.support.scans import create_scan, get_profile_version, record_test


def test_tests_never_taken_are_unknown(client):
    levels = client.get("/hair-tests").json

    assert levels == {"porosity": "unknown", "elasticity": "unknown", "density": "unknown"}


def test_changed_result_makes_one_version(client, user):
    HairProfileFactory(user_id=user.id, porosity="low")

    record_test(client, "porosity", "high")

    profile = client.get("/profile").json
    assert (profile["porosity"], profile["version"]) == ("high", 2)


def test_equal_result_makes_no_version(client, user):
    HairProfileFactory(user_id=user.id, porosity="low")

    record_test(client, "porosity", "low")

    assert get_profile_version(client) == 1


def test_skipped_first_test_is_unknown(client):
    create_scan(client)

    record_test(client, "porosity", "unknown")

    profile = client.get("/profile").json
    assert (profile["porosity"], profile["version"]) == ("unknown", 1)


def test_skip_keeps_a_known_result(client, user):
    HairProfileFactory(user_id=user.id, porosity="low")

    levels = record_test(client, "porosity", "unknown").json

    assert levels["porosity"] == "low"
    assert client.get("/profile").json["porosity"] == "low"


def test_result_recorded_before_any_scan_joins_the_first_profile(client):
    record_test(client, "density", "high")

    create_scan(client)

    profile = client.get("/profile").json
    assert (profile["density"], profile["version"]) == ("high", 1)


def test_rescan_keeps_the_results(client, user):
    HairProfileFactory(user_id=user.id, elasticity="low")

    create_scan(client)

    assert client.get("/profile").json["elasticity"] == "low"


def test_results_are_not_shared_between_users(client, other_client):
    record_test(client, "density", "high")

    assert other_client.get("/hair-tests").json["density"] == "unknown"


def test_concurrent_results_make_one_version_each(client):
    create_scan(client)
    test_types = ["porosity", "elasticity", "density"]

    run_concurrently([lambda name=name: record_test(client, name, "high") for name in test_types])

    profile = client.get("/profile").json
    assert [profile[name] for name in test_types] == ["high"] * 3
    assert profile["version"] == 4


def test_concurrent_equal_results_make_one_version(client):
    create_scan(client)

    run_concurrently([lambda: record_test(client, "porosity", "high")] * 4)

    assert get_profile_version(client) == 2


def test_result_concurrent_with_the_first_scan_is_kept(client):
    run_concurrently([lambda: create_scan(client), lambda: record_test(client, "density", "low")])

    assert client.get("/profile").json["density"] == "low"


@pytest.mark.parametrize(
    ("test_type", "value", "expected_field"), [("shine", "low", "type"), ("density", "3A", "value")]
)
def test_invalid_result_is_refused(client, test_type, value, expected_field):
    response = record_test(client, test_type, value)

    assert list(response.json["details"]["fields"]) == [expected_field]
