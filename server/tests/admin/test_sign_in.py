from datetime import timedelta

import time_machine

from tests.support.admin_browser import AdminBrowser
from tresswise.database import get_utc_now


def is_signed_in(browser):
    return browser.open("/admin/").path == "/admin/"


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["editors", *arguments])


def test_an_editor_signs_in_with_the_emailed_code(editor):
    page = AdminBrowser().sign_in(editor.email.upper())

    assert page.path == "/admin/"
    assert editor.email in page.text


def test_the_code_request_does_not_reveal_who_is_an_editor(editor):
    editor_text = AdminBrowser().request_code(editor.email).text
    stranger_text = AdminBrowser().request_code("stranger@example.com").text

    assert editor_text.replace(editor.email, "stranger@example.com") == stranger_text


def test_a_shoppers_valid_code_opens_nothing(user):
    browser = AdminBrowser()

    assert "isn't an editor" in browser.sign_in(user.email).text
    assert not is_signed_in(browser)


def test_a_wrong_code_is_refused(editor, services):
    browser = AdminBrowser()
    code_page = browser.request_code(editor.email)
    wrong_code = "111111" if "000000" in services.mailer.sent_emails[-1].body else "000000"

    assert "That code isn't right" in code_page.submit("Sign in", code=wrong_code).text
    assert not is_signed_in(browser)


def test_the_cookie_is_secure_http_only_and_same_site(admin):
    cookie = admin.client.get_cookie("tresswise_admin", path="/admin")

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_signing_out_revokes_a_copy_of_the_cookie(admin):
    page = admin.open("/admin/")
    cookie = admin.client.get_cookie("tresswise_admin", path="/admin")
    other_browser = AdminBrowser()
    other_browser.client.set_cookie(cookie.key, cookie.value, path="/admin")
    assert is_signed_in(other_browser)

    page.submit("Sign out")

    assert not is_signed_in(other_browser)


def test_a_session_in_use_does_not_end(admin):
    for hour_count in (11, 22):
        with time_machine.travel(get_utc_now() + timedelta(hours=hour_count)):
            assert is_signed_in(admin)


def test_a_session_ends_after_twelve_idle_hours(admin):
    with time_machine.travel(get_utc_now() + timedelta(hours=12, minutes=1)):
        assert not is_signed_in(admin)


def test_the_add_command_lets_an_address_sign_in(app):
    run_command(app, "add", "New@Example.com")

    assert run_command(app, "list").output == "new@example.com\n"
    assert AdminBrowser().sign_in("new@example.com").path == "/admin/"


def test_the_add_command_refuses_an_invalid_address(app):
    assert run_command(app, "add", "nobody").exit_code == 2
    assert run_command(app, "list").output == ""


def test_the_remove_command_ends_access_at_once(app, admin, editor):
    run_command(app, "remove", editor.email)

    assert not is_signed_in(admin)


def test_the_sign_out_command_ends_sessions_but_not_access(app, admin, editor):
    run_command(app, "sign-out", editor.email)

    assert not is_signed_in(admin)
    assert admin.sign_in(editor.email).path == "/admin/"
