"""Reads the admin's pages and submits their forms as a browser would."""

import re
from dataclasses import dataclass, field
from html.parser import HTMLParser

from flask import current_app

from tresswise.services import get_services


@dataclass
class HtmlForm:
    action: str
    values: dict[str, list[str]] = field(default_factory=dict)
    button_text: str = ""


class PageParser(HTMLParser):
    def __init__(self, url):
        super().__init__()
        self.url = url
        self.forms = []
        self.texts = []
        self.open_tag = None
        self.control_name = None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        self.open_tag = tag
        if tag == "form":
            self.forms.append(HtmlForm(attributes.get("action", self.url)))
        elif tag in ("select", "textarea"):
            self.control_name = attributes["name"]
        elif tag == "option":
            values = self.forms[-1].values
            if "selected" in attributes or self.control_name not in values:
                values[self.control_name] = [attributes["value"]]
        elif tag == "input":
            is_choice = attributes.get("type") in ("checkbox", "radio")
            if "checked" in attributes or not is_choice:
                values = self.forms[-1].values.setdefault(attributes["name"], [])
                values.append(attributes.get("value") or "")

    def handle_endtag(self, tag):
        self.open_tag = None

    def handle_data(self, text):
        self.texts.append(text)
        if self.open_tag == "textarea":
            lines = text.removeprefix("\r\n").split("\n")
            self.forms[-1].values[self.control_name] = ["\r\n".join(lines)]
        elif self.open_tag == "button":
            self.forms[-1].button_text = text.strip()


class Page:
    def __init__(self, client, response):
        self.client = client
        self.status_code = response.status_code
        self.html = response.text
        self.path = response.request.path
        self.record_id = response.request.args.get("id")
        parser = PageParser(response.request.full_path)
        parser.feed(self.html)
        self.forms = parser.forms
        self.text = " ".join(" ".join(parser.texts).split())

    def get_form(self, button_text):
        return next(form for form in self.forms if form.button_text == button_text)

    def submit(self, button_text, changes=None, **more_changes):
        """Press the button after changing fields. None unticks a checkbox."""
        form = self.get_form(button_text)
        values = {**form.values, **(changes or {}), **more_changes}
        data = {name: value for name, value in values.items() if value is not None}
        return Page(self.client, self.client.post(form.action, data=data, follow_redirects=True))


class AdminBrowser:
    def __init__(self):
        self.client = current_app.test_client()

    def open(self, path, **query):
        return Page(self.client, self.client.get(path, query_string=query, follow_redirects=True))

    def post(self, path, query=None, **values):
        """Post what no form on a page offers, with a valid CSRF token."""
        (csrf_token,) = self.open("/admin/").get_form("Sign out").values["csrf_token"]
        data = {**values, "csrf_token": csrf_token}
        response = self.client.post(path, query_string=query, data=data, follow_redirects=True)
        return Page(self.client, response)

    def request_code(self, email):
        return self.open("/admin/sign-in").submit("Send code", email=email)

    def sign_in(self, email):
        code_page = self.request_code(email)
        code = re.search(r"\d{6}", get_services().mailer.sent_emails[-1].body)[0]
        return code_page.submit("Sign in", code=code)
