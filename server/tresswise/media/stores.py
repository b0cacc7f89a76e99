"""The media store interface, on disk or in an S3-compatible bucket."""

from pathlib import Path
from typing import Protocol

import boto3


class MediaStore(Protocol):
    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes:
        """Raise FileNotFoundError when `key` is absent."""

    def delete_file(self, key: str) -> None:
        """Do nothing when `key` is absent."""


class DiskMediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self._get_path(key)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        path.write_bytes(content)

    def read_file(self, key: str) -> bytes:
        return self._get_path(key).read_bytes()

    def delete_file(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        return self.directory / key[:2] / key


class S3MediaStore:
    """Takes its credentials and region from boto3's standard environment variables."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self.bucket = bucket
        self.client = boto3.client("s3", endpoint_url=endpoint_url)

    def write_file(self, key: str, content: bytes) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def read_file(self, key: str) -> bytes:
        try:
            return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
        except self.client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error

    def delete_file(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)
