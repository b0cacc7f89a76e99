from tests.support.scans import create_scan, record_test
from tresswise.profiles.queries import HISTORY_PAGE_SIZE


def test_history_is_empty_before_the_first_scan(client):
    assert client.get("/profile/history").json == {"entries": [], "nextBeforeVersion": None}


def test_history_lists_each_versions_cause_newest_first(client):
    scan_id = create_scan(client).json["id"]
    client.patch(f"/scans/{scan_id}", json={"damage": "high"})
    record_test(client, "porosity", "low")
    client.patch("/me", json={"chemicallyTreated": True})

    entries = client.get("/profile/history").json["entries"]

    assert [(entry["profile"]["version"], entry["profile"]["cause"]) for entry in entries] == [
        (4, "treatment"),
        (3, "test"),
        (2, "correction"),
        (1, "scan"),
    ]


def test_entry_lists_what_changed_since_the_previous_version(client):
    scan_id = create_scan(client).json["id"]
    client.patch(f"/scans/{scan_id}", json={"curlPattern": "3B"})

    entries = client.get("/profile/history").json["entries"]

    assert [entry["changes"] for entry in entries] == [
        [{"feature": "curlPattern", "previousValue": "3A", "value": "3B"}],
        [],
    ]


def test_history_continues_on_the_next_page(client):
    create_scan(client)
    for index in range(HISTORY_PAGE_SIZE):
        record_test(client, "porosity", "high" if index % 2 else "low")

    first_page = client.get("/profile/history").json
    last_page = client.get(f"/profile/history?beforeVersion={first_page['nextBeforeVersion']}").json

    assert first_page["entries"][-1]["changes"][0]["previousValue"] == "unknown"
    assert [entry["profile"]["version"] for entry in last_page["entries"]] == [1]
    assert last_page["nextBeforeVersion"] is None


def test_history_omits_other_users_versions(client, other_client):
    create_scan(client)

    assert other_client.get("/profile/history").json["entries"] == []
