"""Finds a user's rows by following foreign keys, so a new table is exported and purged too."""

import uuid

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db

# Rebuilt from a private product's label, which is exported itself.
DERIVED_TABLE_NAMES = {"product_contributions", "product_ingredients", "stale_products"}


def build_ownership_conditions(user_id: uuid.UUID) -> dict[sa.Table, sa.ColumnElement[bool]]:
    """Map each table that can hold the user's rows to its WHERE clause, parents first.

    A row belongs to the user when it references them, or else when it is deleted in cascade with
    a row that belongs to them.
    """
    users = db.metadata.tables[User.__tablename__]
    conditions = {users: users.c.id == user_id}
    for table in db.metadata.sorted_tables:
        direct_references = [
            key.parent == user_id for key in table.foreign_keys if key.column.table is users
        ]
        parent_references = [
            key.parent.in_(sa.select(key.column).where(conditions[key.column.table]))
            for key in table.foreign_keys
            if key.ondelete == "CASCADE" and key.column.table in conditions
        ]
        if references := direct_references or parent_references:
            conditions[table] = sa.or_(*references)
    return conditions


def delete_owned_rows(user_id: uuid.UUID) -> None:
    """Delete what deleting the user would delete in cascade, and keep the user's own row."""
    for table in reversed(db.metadata.sorted_tables):
        for key in table.foreign_keys:
            if key.column.table.name == User.__tablename__ and key.ondelete == "CASCADE":
                db.session.execute(sa.delete(table).where(key.parent == user_id))
