"""The mailer interface and its SMTP implementation."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

from tresswise.config import ConfigurationError

SMTP_TIMEOUT_SECONDS = 10
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}


class MailDeliveryError(Exception):
    """The mail server is unreachable or refused the message."""


class Mailer(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    """Sends over verified TLS: STARTTLS for smtp:// addresses, implicit TLS for smtps://."""

    def __init__(self, url: str, sender: str) -> None:
        self.url = urlsplit(url)
        if self.url.scheme not in DEFAULT_PORTS or not self.url.hostname:
            raise ConfigurationError(
                "SMTP_URL must have the form smtp[s]://user:password@host:port"
            )
        self.host = self.url.hostname
        self.port = self.url.port or DEFAULT_PORTS[self.url.scheme]
        self.sender = sender

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message.set_content(body)
        try:
            self._deliver_message(message)
        except OSError as error:
            # The text of an SMTP exception can quote the recipient, which must not be logged.
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None

    def _deliver_message(self, message: EmailMessage) -> None:
        tls_context = ssl.create_default_context()
        with self._open_connection(tls_context) as connection:
            if self.url.scheme == "smtp":
                connection.starttls(context=tls_context)
            if self.url.username:
                connection.login(unquote(self.url.username), unquote(self.url.password or ""))
            connection.send_message(message)

    def _open_connection(self, tls_context: ssl.SSLContext) -> smtplib.SMTP:
        if self.url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context
            )
        return smtplib.SMTP(self.host, self.port, timeout=SMTP_TIMEOUT_SECONDS)
