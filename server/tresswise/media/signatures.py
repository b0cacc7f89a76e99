"""Short-lived URLs for image components, which cannot renew a bearer token."""

from flask import current_app
from itsdangerous import TimestampSigner

from tresswise.media.models import MediaFile, MediaPurpose

SIGNATURE_LIFETIME_SECONDS = 60 * 60


def create_signer() -> TimestampSigner:
    return TimestampSigner(current_app.config["SECRET_KEY"], salt="media-url")


def build_signed_url(media_file: MediaFile) -> str:
    if media_file.purpose == MediaPurpose.PUBLIC:
        return media_file.url
    signed_id = create_signer().sign(str(media_file.id)).decode()
    return f"{media_file.url}?signature={signed_id.partition('.')[2]}"


def is_valid_signature(media_file: MediaFile, signature: str) -> bool:
    signed_id = f"{media_file.id}.{signature}"
    return create_signer().validate(signed_id, max_age=SIGNATURE_LIFETIME_SECONDS)
