"""Runs the production entry point under gunicorn, with proxies before PostgreSQL and Redis."""

import logging
import secrets
import socket
import subprocess
import sys
from types import SimpleNamespace
from urllib.parse import urlsplit

import httpx
import pytest

from dev.environment import DEFAULTS
from tests.support.tcp_proxy import TcpProxy
from tresswise import production
from tresswise.config import ConfigurationError
from tresswise.logs import RedactingFormatter

REQUEST_LIMIT = 20


def start_proxy(url, default_port):
    """Return the proxy, and `url` with the proxy's address."""
    parts = urlsplit(url)
    proxy = TcpProxy(parts.hostname, parts.port or default_port)
    credentials, separator, _address = parts.netloc.rpartition("@")
    return proxy, parts._replace(netloc=f"{credentials}{separator}127.0.0.1:{proxy.port}").geturl()


@pytest.fixture(scope="module")
def production_environ(test_environ, tmp_path_factory):
    with socket.create_server(("127.0.0.1", 0)) as reserved:
        unused_port = reserved.getsockname()[1]
    return {
        **test_environ,
        "SECRET_KEY": secrets.token_hex(32),
        "SMTP_URL": f"smtp://127.0.0.1:{unused_port}",
        "MAIL_SENDER": "hello@tresswise.test",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
    }


@pytest.fixture(scope="module")
def server(migrated_app, production_environ, tmp_path_factory):
    postgres_proxy, database_url = start_proxy(production_environ["DATABASE_URL"], 5432)
    redis_proxy, redis_url = start_proxy(production_environ["REDIS_URL"], 6379)
    environ = {
        **production_environ,
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "TRUSTED_PROXY_COUNT": "1",
        "REQUEST_LIMIT_PER_ADDRESS": f"{REQUEST_LIMIT}/hour",
    }
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        process = subprocess.Popen(
            [
                *(sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"),
                "tresswise.production:create_app()",
            ],
            env=environ,
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
            proxies = {"postgres": postgres_proxy, "redis": redis_proxy}
            yield SimpleNamespace(client=client, proxies=proxies, log_path=log_path)
        process.terminate()
        process.wait()
    postgres_proxy.close()
    redis_proxy.close()


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "SMTP_URL", "MEDIA_DIRECTORY"])
def test_missing_setting_is_refused_by_name(production_environ, name):
    with pytest.raises(ConfigurationError, match=name):
        production.create_app({**production_environ, name: ""})


@pytest.mark.parametrize("secret_key", [DEFAULTS["SECRET_KEY"], "0123456789abcdef", "a" * 64])
def test_default_or_weak_secret_is_refused(production_environ, secret_key):
    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        production.create_app({**production_environ, "SECRET_KEY": secret_key})


@pytest.mark.parametrize("service", ["postgres", "redis"])
@pytest.mark.parametrize("path", ["/products", "/ready"])
def test_outage_gives_a_503_until_the_service_returns(app, server, service, path):
    assert server.client.get(path).is_success

    with server.proxies[service].simulate_outage():
        reply = server.client.get(path)

    assert (reply.status_code, reply.json()["code"]) == (503, "service_unavailable")
    assert server.client.get(path).is_success


def test_request_rate_is_limited_by_the_address_that_the_proxy_reports(app, server):
    def get_status(forwarded_for):
        return server.client.get("/ads", headers={"X-Forwarded-For": forwarded_for}).status_code

    # The client controls every address in the header but the last.
    statuses = [get_status(f"192.0.2.{index}, 198.51.100.1") for index in range(REQUEST_LIMIT + 1)]

    assert statuses == [200] * REQUEST_LIMIT + [429]
    assert get_status("198.51.100.2") == 200


def test_development_pages_are_absent(app, server):
    assert server.client.get("/dev/inbox").status_code == 404


def test_security_headers_are_set(app, server):
    headers = server.client.get("/ads").headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "no-store"
    assert "default-src 'none'" in headers["Content-Security-Policy"]
    assert "max-age" in headers["Strict-Transport-Security"]


def test_failed_sign_in_email_is_logged_without_its_address(app, server):
    server.client.post("/auth/code", json={"email": "private.person@example.com"})

    log_text = server.log_path.read_text()
    assert "Sign-in code not sent" in log_text
    assert "private.person" not in log_text


@pytest.mark.parametrize("text", ["sam+hair@example.co.uk", "eyJhbGci.eyJzdWIi.c2ln"])
def test_exception_text_is_redacted(text):
    error = ValueError(f"Key ({text}) already exists")
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})

    assert RedactingFormatter().format(record).endswith("Key ([redacted]) already exists")
