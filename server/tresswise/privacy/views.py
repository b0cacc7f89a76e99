from flask import Response

from tresswise.api import Blueprint
from tresswise.auth.decorators import allow_guest, get_current_user, get_optional_user, require_user
from tresswise.database import db
from tresswise.privacy import export, operations, schemas
from tresswise.privacy.models import DeletionRequest
from tresswise.rate_limits import consume_rate_limit

EXPORT_LIMIT_PER_USER = "10/hour"

blueprint = Blueprint("privacy", __name__)


@blueprint.delete("/me")
@require_user
@blueprint.response(202, schemas.DeletionRequestSchema)
def delete_account() -> DeletionRequest:
    """Ask for the account's deletion. Every token stops working at once."""
    deletion_request = operations.request_deletion(get_current_user())
    db.session.commit()
    return deletion_request


@blueprint.post("/me/export-link")
@require_user
@blueprint.response(200, schemas.ExportLinkSchema)
def create_export_link() -> dict[str, str]:
    """Get a link to the archive for the phone's downloader, which cannot renew a token."""
    return {"signed_url": f"/me/export?signature={export.sign_export_link(get_current_user())}"}


@blueprint.get("/me/export")
@allow_guest
@blueprint.arguments(schemas.ExportQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/zip")
def download_export(signature: str) -> Response:
    """Download all of the user's data and photos. Needs their token or a current signature."""
    user = get_optional_user() or export.get_signed_user(signature)
    consume_rate_limit(EXPORT_LIMIT_PER_USER, "exports_per_user", str(user.id))
    return Response(
        export.build_archive(user),
        mimetype="application/zip",
        headers={"Content-Disposition": "attachment; filename=tresswise-data.zip"},
    )
