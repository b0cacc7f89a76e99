from typing import Any

import sqlalchemy as sa

from tresswise.ads.models import Ad
from tresswise.ads.schemas import AdListSchema
from tresswise.api import Blueprint
from tresswise.database import db

MAX_AD_COUNT = 10

blueprint = Blueprint("ads", __name__, url_prefix="/ads")


@blueprint.get("")
@blueprint.response(200, AdListSchema)
def list_ads() -> dict[str, Any]:
    """List the active house banners, newest first. Every caller gets the same list."""
    query = sa.select(Ad).where(Ad.active).order_by(Ad.created_at.desc()).limit(MAX_AD_COUNT)
    return {"ads": db.session.scalars(query).all()}
