import uuid
from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.journeys import operations, schemas
from tresswise.journeys.models import JourneyState
from tresswise.journeys.overview import list_avoided_groups, load_journey_overview

blueprint = Blueprint("journey", __name__, url_prefix="/journey")


@blueprint.get("")
@require_user
@blueprint.response(200, schemas.JourneyOverviewSchema)
def get_journey() -> dict[str, Any]:
    """Get the user's Journeys, and the owned products that contain an avoided ingredient."""
    return load_journey_overview(get_current_user())


@blueprint.post("")
@require_user
@blueprint.response(201, schemas.JourneyOverviewSchema)
def start_journey() -> dict[str, Any]:
    """Start a Journey today, unless one is active or paused."""
    user = get_current_user()
    operations.start_journey(user)
    db.session.commit()
    return load_journey_overview(user)


@blueprint.patch("")
@require_user
@blueprint.arguments(schemas.JourneyUpdateSchema, as_kwargs=True)
@blueprint.response(200, schemas.JourneyOverviewSchema)
def update_journey(status: JourneyState) -> dict[str, Any]:
    """Pause, resume or end the Journey."""
    user = get_current_user()
    operations.change_journey_status(user, status)
    db.session.commit()
    return load_journey_overview(user)


@blueprint.put("/check-ins/<uuid:check_in_id>")
@require_user
@blueprint.arguments(schemas.CheckInUpdateSchema, as_kwargs=True)
@blueprint.response(200, schemas.JourneyOverviewSchema)
def save_check_in(check_in_id: uuid.UUID, note: str, photo_url: str | None) -> dict[str, Any]:
    """Create or edit a check-in. The client chooses the ID, so a retry adds no duplicate."""
    user = get_current_user()
    operations.save_check_in(user, check_in_id, note, photo_url)
    db.session.commit()
    return load_journey_overview(user)


@blueprint.delete("/check-ins/<uuid:check_in_id>")
@require_user
@blueprint.response(200, schemas.JourneyOverviewSchema)
def delete_check_in(check_in_id: uuid.UUID) -> dict[str, Any]:
    """Delete a check-in."""
    user = get_current_user()
    operations.delete_check_in(user, check_in_id)
    db.session.commit()
    return load_journey_overview(user)


@blueprint.get("/avoid-list")
@require_user
@blueprint.response(200, schemas.AvoidListSchema)
def get_avoid_list() -> dict[str, Any]:
    """Get the ingredients that a Journey avoids, in groups with a reason each."""
    return {"groups": list_avoided_groups()}
