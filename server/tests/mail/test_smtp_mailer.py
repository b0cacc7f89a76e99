import socket
import ssl
from email import message_from_bytes

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from tresswise.mail.mailer import MailDeliveryError, SmtpMailer

SENDER = "Tresswise <hello@tresswise.test>"


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content))
        return "250 OK"


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"mailer", b"p@ss"), handled=False)


@pytest.fixture
def authority(tmp_path, monkeypatch):
    """A certificate authority that the default TLS context trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def start_server():
    controllers = []

    def start_controller(certificate, tls_option="tls_context"):
        options = {}
        if certificate:
            options[tls_option] = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
            certificate.configure_cert(options[tls_option])
        with socket.create_server(("127.0.0.1", 0)) as probe:
            port = probe.getsockname()[1]
        controller = Controller(
            RecordingHandler(), "127.0.0.1", port, authenticator=check_credentials, **options
        )
        controller.start()
        controllers.append(controller)
        return controller

    yield start_controller
    for controller in controllers:
        controller.stop()


def send_email(url):
    SmtpMailer(url, SENDER).send_email("sam@example.com", "Subject", "Body")


def test_message_is_sent_with_starttls_and_credentials(authority, start_server):
    server = start_server(authority.issue_cert("127.0.0.1"))

    send_email(f"smtp://mailer:p%40ss@127.0.0.1:{server.port}")

    (message,) = server.handler.messages
    assert (message["From"], message["To"]) == (SENDER, "sam@example.com")


def test_message_is_sent_with_implicit_tls(authority, start_server):
    server = start_server(authority.issue_cert("127.0.0.1"), "ssl_context")

    send_email(f"smtps://127.0.0.1:{server.port}")

    assert len(server.handler.messages) == 1


@pytest.mark.parametrize("fault", ["untrusted", "wrong_host", "no_tls"])
def test_nothing_is_sent_without_a_verified_certificate(authority, start_server, fault):
    certificates = {
        "untrusted": trustme.CA().issue_cert("127.0.0.1"),
        "wrong_host": authority.issue_cert("mail.example.com"),
        "no_tls": None,
    }
    server = start_server(certificates[fault])

    with pytest.raises(MailDeliveryError):
        send_email(f"smtp://127.0.0.1:{server.port}")
    assert server.handler.messages == []
