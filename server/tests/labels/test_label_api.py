import json

import pytest

pytestmark = pytest.mark.usefixtures("small_library")


def analyze_label(client, text):
    return client.post("/labels/analyze", json={"text": text})


def test_entries_come_in_label_order_with_their_journey_flag(guest_client):
    entries = analyze_label(guest_client, "Dimethicone, aqua").json["ingredients"]

    assert [(item["rawText"], item["inciName"], item["journeyAvoid"]) for item in entries] == [
        ("Dimethicone", "DIMETHICONE", True),
        ("aqua", "AQUA", False),
    ]


def test_unrecognized_entry_is_listed_as_not_rated(guest_client):
    reply = analyze_label(guest_client, "Aqua, Zorblex Extract").json

    entry = reply["ingredients"][1]
    assert (entry["inciName"], entry["safetyScore"]) == (None, None)
    assert reply["journeyStatus"] == "unchecked"


def test_label_over_the_limit_is_refused_with_the_limit(guest_client):
    reply = analyze_label(guest_client, "a" * 10_001)

    assert reply.json["details"]["fields"] == {"text": ["Use at most 10,000 characters."]}


def test_command_prints_the_reply_of_the_api(app, guest_client):
    result = app.test_cli_runner().invoke(args=["labels", "parse"], input='{"text": "Aqua"}\n')

    assert json.loads(result.stdout) == analyze_label(guest_client, "Aqua").json


def test_command_continues_after_an_invalid_line(app):
    lines = 'not json\n{"text": 5}\n{"text": "Aqua"}\n'

    result = app.test_cli_runner().invoke(args=["labels", "parse"], input=lines)

    codes = [json.loads(line).get("code") for line in result.stdout.splitlines()]
    assert codes == ["bad_request", "validation_failed", None]


def test_characters_a_minute_are_limited(guest_client):
    statuses = [analyze_label(guest_client, "a" * 10_000).status_code for _ in range(51)]

    assert statuses == [200] * 50 + [429]
