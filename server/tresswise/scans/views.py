import uuid

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.rate_limits import consume_rate_limit
from tresswise.scans import operations, schemas
from tresswise.scans.models import HairScan

SCAN_LIMIT_PER_USER = "60/hour"

blueprint = Blueprint("scans", __name__, url_prefix="/scans")


@blueprint.post("")
@require_user
@blueprint.arguments(schemas.ScanCreationSchema, as_kwargs=True)
@blueprint.arguments(schemas.ScanCreationHeadersSchema, location="headers", as_kwargs=True)
@blueprint.response(201, schemas.ScanSchema)
def create_scan(photo_urls: list[str], idempotency_key: uuid.UUID | None) -> HairScan:
    """Analyze one to three uploaded photos and make a new profile version.

    Unusable photos get a 422 with the code `no_hair`, `blurry_photo` or `invalid_image`.
    """
    user = get_current_user()
    consume_rate_limit(SCAN_LIMIT_PER_USER, "scans_per_user", str(user.id))
    scan = operations.create_scan(user, photo_urls, idempotency_key)
    db.session.commit()
    return scan


@blueprint.get("/<uuid:scan_id>")
@require_user
@blueprint.response(200, schemas.ScanSchema)
def get_scan(scan_id: uuid.UUID) -> HairScan:
    """Get one of the user's scans."""
    return operations.get_owned_scan(get_current_user(), scan_id)


@blueprint.patch("/<uuid:scan_id>")
@require_user
@blueprint.arguments(schemas.ScanCorrectionSchema)
@blueprint.response(200, schemas.ScanSchema)
def correct_scan(values: dict[str, str], scan_id: uuid.UUID) -> HairScan:
    """Confirm or correct values of the current scan. An older scan gets 409 `scan_superseded`."""
    scan = operations.correct_scan(get_current_user(), scan_id, values)
    db.session.commit()
    return scan
