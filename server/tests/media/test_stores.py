from urllib.parse import urlsplit

import pytest
from moto.server import ThreadedMotoServer

from tests.support.tcp_proxy import TcpProxy
from tresswise.media.stores import DiskMediaStore, MediaStoreError, S3MediaStore


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield "http://{}:{}".format(*server.get_host_and_port())
    server.stop()


@pytest.fixture(params=["disk", "s3"])
def store(request, tmp_path, monkeypatch):
    if request.param == "disk":
        return DiskMediaStore(tmp_path)
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    s3_store = S3MediaStore("media", request.getfixturevalue("s3_endpoint_url"))
    s3_store.client.create_bucket(Bucket="media")
    return s3_store


def test_written_file_is_read_back(store):
    store.write_file("written.jpg", b"content")

    assert store.read_file("written.jpg") == b"content"


def test_deletion_is_idempotent(store):
    store.write_file("deleted.jpg", b"content")

    store.delete_file("deleted.jpg")
    store.delete_file("deleted.jpg")

    with pytest.raises(FileNotFoundError):
        store.read_file("deleted.jpg")


@pytest.mark.parametrize("store", ["s3"], indirect=True)
def test_unreachable_bucket_raises_the_store_error(store, s3_endpoint_url):
    proxy = TcpProxy("127.0.0.1", urlsplit(s3_endpoint_url).port)
    proxied_store = S3MediaStore(store.bucket, f"http://127.0.0.1:{proxy.port}")

    with proxy.simulate_outage(), pytest.raises(MediaStoreError):
        proxied_store.read_file("written.jpg")
    proxy.close()
