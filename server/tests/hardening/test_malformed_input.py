import pytest

from tresswise.config import MAX_JSON_BODY_BYTES


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        (rb'{"displayName": "a\u0000b"}', 422),
        (rb'{"displayName": "\ud800"}', 422),
        (b'{"displayName": ' + b"9" * 5000 + b"}", 400),
        (b"[" * 100_000, 400),
        (b'{"displayName": "\xff"}', 400),
        (b"{", 400),
        (b"[]", 422),
        (b" " * (MAX_JSON_BODY_BYTES + 1), 413),
    ],
    ids=["nul", "surrogate", "huge_integer", "deep", "not_utf8", "cut_off", "array", "too_large"],
)
def test_malformed_body_gets_a_client_error(client, body, expected_status):
    reply = client.patch("/me", data=body, content_type="application/json")

    assert reply.status_code == expected_status
    assert reply.json.keys() == {"code", "message", "details"}


@pytest.mark.parametrize("query", ["search=%00", f"page={10**30}", f"maxPriceMinor={2**63}"])
def test_malformed_query_gets_a_field_error(guest_client, query):
    assert guest_client.get(f"/products?{query}").json["code"] == "validation_failed"


def test_unknown_path_gets_the_error_body(guest_client):
    assert guest_client.get("/nowhere").json["code"] == "not_found"
