"""A mailer that keeps messages in Redis, and the page that shows them."""

import json
from typing import Any, cast

from flask import Blueprint, Response, make_response, render_template, request
from redis import Redis

from tresswise.database import get_utc_now
from tresswise.services import get_services

INBOX_KEY = "dev:inbox"
MAX_MESSAGE_COUNT = 200

blueprint = Blueprint("inbox", __name__, url_prefix="/dev", template_folder="templates")


class InboxMailer:
    def __init__(self, redis_url: str) -> None:
        self.redis = Redis.from_url(redis_url)

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        sent_at = f"{get_utc_now():%d %b %Y, %H:%M:%S} UTC"
        message = {"recipient": recipient, "subject": subject, "body": body, "sentAt": sent_at}
        self.redis.lpush(INBOX_KEY, json.dumps(message))
        self.redis.ltrim(INBOX_KEY, 0, MAX_MESSAGE_COUNT - 1)

    def list_messages(self) -> list[dict[str, Any]]:
        """Return the newest message first."""
        return [json.loads(item) for item in cast(list, self.redis.lrange(INBOX_KEY, 0, -1))]


def list_messages() -> list[dict[str, Any]]:
    return cast(InboxMailer, get_services().mailer).list_messages()


@blueprint.get("/inbox")
def show_inbox() -> Response:
    response = make_response(render_template("inbox.html", messages=list_messages()))
    response.headers["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    return response


@blueprint.get("/inbox.json")
def list_recipient_messages() -> list[dict[str, Any]]:
    recipient = request.args["recipient"]
    return [message for message in list_messages() if message["recipient"] == recipient]
