import io
import re

import pytest
import sqlalchemy as sa

from tests.support.factories import ProductFactory
from tests.support.images import upload_image
from tresswise.database import db

PUBLIC_ENDPOINTS = {
    "admin_assets.static",
    "admin_assets.download_heading_font",
    "admin_sign_in.request_code",
    "admin_sign_in.verify_code",
    "admin_sign_in.sign_out",
}


def list_admin_requests(app):
    """Return the endpoint, method and path of every admin route."""
    return [
        (rule.endpoint, method, re.sub("<.*>", "csv", rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.rule.startswith("/admin")
        for method in sorted(rule.methods)
    ]


def list_list_paths(app):
    return [
        path
        for endpoint, method, path in list_admin_requests(app)
        if method == "GET" and endpoint.endswith((".index_view", ".index"))
    ]


@pytest.mark.parametrize("client_name", ["guest_client", "client"])
def test_every_route_sends_a_guest_or_shopper_to_sign_in(app, request, client_name):
    client = request.getfixturevalue(client_name)

    locations = {
        (method, path): client.open(path, method=method).location
        for endpoint, method, path in list_admin_requests(app)
        if endpoint not in PUBLIC_ENDPOINTS
    }

    assert ("POST", "/admin/orders/ship/") in locations
    assert set(locations.values()) == {"/admin/sign-in"}


@pytest.mark.parametrize("form", [{}, {"csrf_token": "wrong"}])
def test_every_post_without_its_csrf_token_is_refused(app, admin, form):
    paths = [path for _, method, path in list_admin_requests(app) if method == "POST"]

    responses = [admin.client.post(path, data=form) for path in paths]

    assert "/admin/sign-out" in paths
    assert {response.status_code for response in responses} == {400}
    assert all("This page has expired" in response.text for response in responses)


@pytest.mark.parametrize("record_id", ["", "x", "6f1f6f0e-0000-4000-8000-000000000000"])
def test_no_route_fails_on_an_unknown_record(app, admin, record_id):
    for endpoint, method, path in list_admin_requests(app):
        if endpoint in PUBLIC_ENDPOINTS:
            continue
        if method == "GET":
            assert admin.client.get(path, query_string={"id": record_id}).status_code < 500, path
        elif method == "POST":
            assert admin.post(path, {"id": record_id}).status_code < 500, path


@pytest.mark.parametrize(
    "query",
    [
        {"page": -1},
        {"page": 10**30},
        {"sort": 99, "desc": "x"},
        {"sort": 0, "desc": 1},
        {"search": "\x00"},
        {"search": "%_\\' 12"},
        {"tab": "unknown"},
        {"endpoint": "x", "_method": "PUT"},
    ],
)
def test_no_list_fails_on_odd_arguments(app, admin, query):
    ProductFactory()

    for path in list_list_paths(app):
        assert admin.open(path, **query).status_code < 500, path


def test_pages_name_no_other_host_and_have_no_inline_code(app, admin):
    for path in list_list_paths(app):
        response = admin.client.get(path)

        assert response.status_code == 200, path
        assert "script-src 'self'; style-src 'self'" in response.headers["Content-Security-Policy"]
        assert not re.search(r'(src|href)="(https?:)?//|<style| style=| on\w+=', response.text)


@pytest.mark.parametrize(
    ("method", "path", "status_code"),
    [("GET", "/admin/nowhere", 404), ("GET", "/admin/orders/ship/", 405)],
)
def test_an_error_is_a_page(admin, method, path, status_code):
    response = admin.client.open(path, method=method)

    assert (response.status_code, response.mimetype) == (status_code, "text/html")
    assert "Go to Today" in response.text


def test_a_database_outage_is_a_page(admin, monkeypatch):
    def fail_query(*args, **kwargs):
        raise sa.exc.OperationalError("SELECT", {}, OSError())

    monkeypatch.setattr(db.session, "scalar", fail_query)

    response = admin.client.get("/admin/")

    assert (response.status_code, response.mimetype) == (503, "text/html")


def test_only_upload_routes_accept_a_large_body(admin):
    def post_megabyte(path):
        return admin.post(path, file=(io.BytesIO(b"x" * 2**20), "products.csv")).status_code

    assert post_megabyte("/admin/imports/upload/") == 200
    assert post_megabyte("/admin/ads/new/") == 413


@pytest.mark.parametrize("purpose", ["scan", "check_in"])
def test_an_editor_cannot_fetch_a_personal_photo(admin, client, purpose):
    url = upload_image(client, purpose=purpose).json["url"]

    assert admin.client.get(url).status_code == 404
