"""Everything that the server holds about one user, as a ZIP archive."""

import io
import json
import uuid
import zipfile
from collections.abc import Iterator
from datetime import date
from typing import Any

import sqlalchemy as sa
from flask import current_app
from itsdangerous import BadSignature, URLSafeTimedSerializer

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.ingredients.library import get_library
from tresswise.media.models import MediaFile
from tresswise.media.stores import MediaStore
from tresswise.privacy.personal_data import DERIVED_TABLE_NAMES, build_ownership_conditions
from tresswise.products.models import Product
from tresswise.schemas import convert_to_camel_case
from tresswise.services import get_services

LINK_LIFETIME_SECONDS = 5 * 60
# These would let a reader of the archive act on the account or on a payment.
CREDENTIAL_COLUMN_NAMES = {"rotation_idempotency_key", "page_url"}

README_TEXT = """Your Tresswise data

data/ has one JSON file for each kind of record that we hold about you.
photos/ has the images that you uploaded, named by the IDs that the records use.
names.json gives the product or ingredient behind each ID in the records.

Times are in UTC. Amounts that end in "Minor" are in the currency's smallest unit, such as cents.
"""

Records = dict[str, list[dict[str, Any]]]


def create_serializer() -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(current_app.config["SECRET_KEY"], salt="data-export")


def sign_export_link(user: User) -> str:
    return create_serializer().dumps(str(user.id))


def get_signed_user(signature: str) -> User:
    try:
        user_id = create_serializer().loads(signature, max_age=LINK_LIFETIME_SECONDS)
    except BadSignature as error:
        raise ApiError.from_status(401) from error
    user = db.session.get(User, uuid.UUID(user_id))
    if user is None or user.deletion_requested_at:
        raise ApiError.from_status(401)
    return user


def load_records(user: User) -> Records:
    records = {}
    for table, condition in build_ownership_conditions(user.id).items():
        if table.name in DERIVED_TABLE_NAMES:
            continue
        columns = [
            column.label(convert_to_camel_case(column.name))
            for column in table.columns
            if column.name not in CREDENTIAL_COLUMN_NAMES
        ]
        rows = db.session.execute(sa.select(*columns).where(condition)).mappings()
        records[table.name] = [dict(row) for row in rows]
    return records


def load_names(records: Records) -> dict[str, str]:
    rows = [row for table_rows in records.values() for row in table_rows]
    product_ids = {row["productId"] for row in rows if "productId" in row}
    products = db.session.scalars(sa.select(Product).where(Product.id.in_(product_ids)))
    ingredients = get_library().list_facts(
        ingredient_id for row in rows for ingredient_id in row.get("ingredientIds", [])
    )
    return {
        **{str(product.id): f"{product.brand} {product.name}".strip() for product in products},
        **{str(facts.id): facts.inci_name for facts in ingredients},
    }


def encode_json(value: object) -> str:
    def convert_value(item: object) -> str:
        return item.isoformat() if isinstance(item, date) else str(item)

    return json.dumps(value, default=convert_value, ensure_ascii=False, indent=2)


class ChunkBuffer(io.RawIOBase):
    """An unseekable target for ZipFile, emptied as the archive is sent."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, content: Any) -> int:
        self.chunks.append(bytes(content))
        return len(content)

    def drain_content(self) -> bytes:
        content, self.chunks = b"".join(self.chunks), []
        return content


def stream_archive(
    documents: dict[str, str], storage_keys: list[str], store: MediaStore
) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for path, text in documents.items():
            archive.writestr(path, text)
        for key in storage_keys:
            try:
                archive.writestr(f"photos/{key}", store.read_file(key))
            except FileNotFoundError:
                # An upload that was interrupted has a row and no file.
                continue
            yield buffer.drain_content()
    yield buffer.drain_content()


def build_archive(user: User) -> Iterator[bytes]:
    """Read the database now; the iterator then holds one photo in memory at a time."""
    records = load_records(user)
    documents = {
        "README.txt": README_TEXT,
        "names.json": encode_json(load_names(records)),
        **{f"data/{name}.json": encode_json(rows) for name, rows in records.items() if rows},
    }
    media_files = db.session.scalars(sa.select(MediaFile).where(MediaFile.owner_id == user.id))
    storage_keys = [media_file.storage_key for media_file in media_files]
    return stream_archive(documents, storage_keys, get_services().media_store)
