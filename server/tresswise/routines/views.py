from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.routines.operations import build_routine
from tresswise.routines.schemas import RoutineSchema

blueprint = Blueprint("routine", __name__, url_prefix="/routine")


@blueprint.get("")
@require_user
@blueprint.response(200, RoutineSchema)
def get_routine() -> dict[str, Any]:
    """Get the user's wash-day steps, each with an owned or recommended product."""
    return build_routine(get_current_user())
