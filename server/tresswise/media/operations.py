import uuid

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db
from tresswise.errors import ApiError, NotFoundError
from tresswise.media.images import CleanImage, clean_image
from tresswise.media.models import MediaFile, MediaPurpose
from tresswise.media.signatures import is_valid_signature
from tresswise.services import get_services

MAX_STORED_BYTES_PER_USER = 500 * 1024 * 1024


def add_media_row(image: CleanImage, purpose: MediaPurpose, owner: User | None) -> MediaFile:
    media_file = MediaFile(
        owner_id=owner.id if owner else None,
        purpose=purpose,
        byte_count=len(image.content),
        width=image.width,
        height=image.height,
    )
    db.session.add(media_file)
    db.session.flush()
    return media_file


def store_image(content: bytes, purpose: MediaPurpose, owner: User | None) -> MediaFile:
    """Store an image within the caller's transaction. A rollback leaves its file behind."""
    image = clean_image(content)
    media_file = add_media_row(image, purpose, owner)
    get_services().media_store.write_file(media_file.storage_key, image.content)
    return media_file


def store_user_upload(content: bytes, purpose: MediaPurpose, owner: User) -> MediaFile:
    """Commits the row before it writes the file, so no crash leaves a photo that no purge finds."""
    image = clean_image(content)
    lock_user(owner)
    if count_stored_bytes(owner) + len(image.content) > MAX_STORED_BYTES_PER_USER:
        raise ApiError(
            409, "media_quota_exceeded", "Your account has reached its 500 MB limit for photos."
        )
    media_file = add_media_row(image, purpose, owner)
    db.session.commit()

    # Holds off a purge until the file exists.
    lock_user(owner)
    get_services().media_store.write_file(media_file.storage_key, image.content)
    return media_file


def count_stored_bytes(owner: User) -> int:
    query = sa.select(sa.func.sum(MediaFile.byte_count)).where(MediaFile.owner_id == owner.id)
    return db.session.scalar(query) or 0


def get_owned_media_file(owner: User, url: str) -> MediaFile:
    """Resolve a `url` returned by POST /media. It is only parsed, never fetched."""
    try:
        media_id = uuid.UUID(url.removeprefix("/media/").removesuffix(".jpg"))
    except ValueError:
        media_file = None
    else:
        media_file = db.session.get(MediaFile, media_id)
    if media_file is None or media_file.owner_id != owner.id:
        raise ApiError(422, "unknown_media", "We couldn't find that photo. Please add it again.")
    return media_file


def get_readable_media_file(media_id: uuid.UUID, user: User | None, signature: str) -> MediaFile:
    media_file = db.session.get(MediaFile, media_id)
    if media_file is None:
        raise NotFoundError
    if media_file.owner_id is None or (user and user.id == media_file.owner_id):
        return media_file
    owner = db.session.get(User, media_file.owner_id)
    if not owner or owner.deletion_requested_at or not is_valid_signature(media_file, signature):
        raise NotFoundError
    return media_file


def read_media_file(media_file: MediaFile) -> bytes:
    try:
        return get_services().media_store.read_file(media_file.storage_key)
    except FileNotFoundError as error:
        raise NotFoundError from error


def delete_media_file(media_file: MediaFile) -> None:
    """Delete the row and then the file, so that a row still in use keeps its file."""
    db.session.delete(media_file)
    db.session.flush()
    get_services().media_store.delete_file(media_file.storage_key)
