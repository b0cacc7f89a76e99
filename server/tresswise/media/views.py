import uuid

from flask import Response, request
from werkzeug.datastructures import FileStorage

from tresswise.api import Blueprint
from tresswise.auth.decorators import allow_guest, get_current_user, get_optional_user, require_user
from tresswise.config import MULTIPART_OVERHEAD_BYTES
from tresswise.database import db
from tresswise.media import operations, schemas
from tresswise.media.images import MAX_UPLOAD_BYTES
from tresswise.media.models import MediaFile, MediaPurpose
from tresswise.rate_limits import consume_rate_limit

UPLOAD_LIMIT_PER_USER = "120/hour"

blueprint = Blueprint("media", __name__, url_prefix="/media")


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("")
@require_user
@blueprint.arguments(schemas.UploadFileSchema, location="files", as_kwargs=True)
@blueprint.arguments(schemas.UploadFormSchema, location="form", as_kwargs=True)
@blueprint.response(201, schemas.UploadedImageSchema)
def upload_image(file: FileStorage, purpose: str) -> MediaFile:
    """Store an image of at most 3 MB: a JPEG of up to 50 megapixels, or a PNG or WebP of 16."""
    user = get_current_user()
    consume_rate_limit(UPLOAD_LIMIT_PER_USER, "uploads_per_user", str(user.id))
    media_file = operations.store_user_upload(file.read(), MediaPurpose(purpose), user)
    db.session.commit()
    return media_file


@blueprint.get("/<uuid:media_id>.jpg")
@allow_guest
@blueprint.arguments(schemas.SignatureQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/jpeg")
def download_image(media_id: uuid.UUID, signature: str) -> Response:
    """Get an image. A personal one needs its owner's token or a current signature."""
    media_file = operations.get_readable_media_file(media_id, get_optional_user(), signature)
    response = Response(operations.read_media_file(media_file), mimetype="image/jpeg")
    if media_file.purpose == MediaPurpose.PUBLIC:
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
