import pytest

from tests.support.admin_browser import AdminBrowser
from tests.support.editor_factories import EditorFactory


@pytest.fixture
def editor(app):
    return EditorFactory()


@pytest.fixture
def admin(editor):
    """A browser in which `editor` is signed in."""
    browser = AdminBrowser()
    browser.sign_in(editor.email)
    return browser
