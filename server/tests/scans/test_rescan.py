"""The fixed analyzer reports 3A (0.82), fine (0.44) and low damage (0.67)."""

from tests.support.scans import create_scan


def rescan_after_answering(client, **answers):
    client.patch(f"/scans/{create_scan(client).json['id']}", json=answers)
    return create_scan(client).json


def test_low_confidence_guess_does_not_replace_an_answer(client):
    scan = rescan_after_answering(client, thickness="coarse")

    assert client.get("/profile").json["thickness"] == "coarse"
    assert scan["needsCheck"]["thickness"] is False


def test_answer_survives_several_rescans(client):
    rescan_after_answering(client, thickness="coarse")

    assert create_scan(client).json["thickness"] == "coarse"


def test_confident_result_replaces_an_answer(client):
    scan = rescan_after_answering(client, curlPattern="4B", damage="high")

    assert (scan["curlPattern"], scan["damage"]) == ("3A", "low")
    assert not any(scan["isConfirmed"].values())


def test_chosen_letter_is_kept_within_the_detected_family(client):
    assert rescan_after_answering(client, curlPattern="3C")["curlPattern"] == "3C"


def test_unanswered_guess_is_asked_again(client):
    assert rescan_after_answering(client)["needsCheck"]["thickness"] is True
