import uuid
from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.exclusions import operations, schemas

blueprint = Blueprint("exclusions", __name__, url_prefix="/exclusions")


@blueprint.get("")
@require_user
@blueprint.response(200, schemas.ExclusionsSchema)
def get_exclusions() -> dict[str, Any]:
    """Get the groups and ingredients that the user avoids."""
    return operations.load_exclusions(get_current_user())


@blueprint.put("")
@require_user
@blueprint.arguments(schemas.ExclusionsUpdateSchema, as_kwargs=True)
@blueprint.response(200, schemas.ExclusionsSchema)
def replace_exclusions(groups: list[str], ingredient_ids: list[uuid.UUID]) -> dict[str, Any]:
    """Replace the groups and ingredients that the user avoids."""
    user = get_current_user()
    operations.replace_exclusions(user, groups, ingredient_ids)
    db.session.commit()
    return operations.load_exclusions(user)
