from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.profiles.models import VersionCause
from tresswise.profiles.operations import add_version_if_changed


def get_or_create_user(email: str) -> User:
    db.session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return db.session.scalars(sa.select(User).where(User.email == email)).one()


def lock_user(user: User) -> None:
    """Serialize this user's concurrent writes until the transaction ends, and reload the row."""
    db.session.flush()
    db.session.refresh(user, with_for_update={"key_share": True})


def update_user(user: User, changes: dict[str, Any]) -> None:
    lock_user(user)
    for name, value in changes.items():
        setattr(user, name, value)
    if "chemically_treated" in changes:
        add_version_if_changed(user, VersionCause.TREATMENT)
