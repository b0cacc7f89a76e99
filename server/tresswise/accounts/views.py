from typing import Any

from tresswise.accounts import operations
from tresswise.accounts.models import User
from tresswise.accounts.schemas import UserSchema, UserUpdateSchema
from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@require_user
@blueprint.response(200, UserSchema)
def get_account() -> User:
    """Get the signed-in user's account."""
    return get_current_user()


@blueprint.patch("/me")
@require_user
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_account(changes: dict[str, Any]) -> User:
    """Change the given fields of the account."""
    user = get_current_user()
    operations.update_user(user, changes)
    db.session.commit()
    return user
