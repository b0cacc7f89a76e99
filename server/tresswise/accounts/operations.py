from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.profiles.models import VersionCause
from tresswise.profiles.operations import add_version_if_changed


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(sa.select(User).where(User.email == email)).one()


def lock_user(user: User) -> None:
    """Serialize this user's concurrent writes until the transaction ends, and reload the row.

    Raises a 401 when the account's deletion was requested after the token was checked.
    """
    db.session.flush()
    locked_user = db.session.get(
        User, user.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None or locked_user.deletion_requested_at:
        raise ApiError.from_status(401)


def update_user(user: User, changes: dict[str, Any]) -> None:
    lock_user(user)
    for name, value in changes.items():
        setattr(user, name, value)
    if "chemically_treated" in changes:
        add_version_if_changed(user, VersionCause.TREATMENT)
