"""The media store interface, on disk or in an S3-compatible bucket."""

import contextlib
from collections.abc import Iterator
from pathlib import Path
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

# Both attempts end within the app's 15 seconds. boto3's defaults would wait for minutes.
S3_CLIENT_CONFIG = Config(connect_timeout=3, read_timeout=5, retries={"total_max_attempts": 2})


class MediaStoreError(Exception):
    """The store is unreachable, full or refuses access."""


class MediaStore(Protocol):
    """Every method can raise MediaStoreError."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes:
        """Raise FileNotFoundError when `key` is absent."""

    def delete_file(self, key: str) -> None:
        """Do nothing when `key` is absent."""


@contextlib.contextmanager
def convert_store_errors() -> Iterator[None]:
    try:
        yield
    except FileNotFoundError:
        raise
    except (OSError, BotoCoreError, ClientError) as error:
        raise MediaStoreError(str(error)) from error


class DiskMediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    @convert_store_errors()
    def write_file(self, key: str, content: bytes) -> None:
        path = self._get_path(key)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        path.write_bytes(content)

    @convert_store_errors()
    def read_file(self, key: str) -> bytes:
        return self._get_path(key).read_bytes()

    @convert_store_errors()
    def delete_file(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        return self.directory / key[:2] / key


class S3MediaStore:
    """Takes its credentials and region from boto3's standard environment variables."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self.bucket = bucket
        self.client = boto3.client("s3", endpoint_url=endpoint_url, config=S3_CLIENT_CONFIG)

    @convert_store_errors()
    def write_file(self, key: str, content: bytes) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    @convert_store_errors()
    def read_file(self, key: str) -> bytes:
        try:
            return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error

    @convert_store_errors()
    def delete_file(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)
