"""Adds the starter routine advice that the database lacks. Edited rows are left as they are."""

import tomllib

from sqlalchemy.dialects.postgresql import insert

from tresswise.database import db
from tresswise.routines.models import RoutineAdvice
from tresswise.starter_content import STARTER_CONTENT_DIRECTORY

# The table name, in place of a feature value, of the advice that applies to every profile.
ALL_PROFILES = "all"


def load_routine_advice() -> None:
    text = (STARTER_CONTENT_DIRECTORY / "routine_advice.toml").read_text(encoding="utf-8")
    values = [
        {
            **row,
            "key": f"{step}.{feature_value}",
            "step": step,
            "feature_value": None if feature_value == ALL_PROFILES else feature_value,
        }
        for step, rows in tomllib.loads(text).items()
        for feature_value, row in rows.items()
    ]
    db.session.execute(insert(RoutineAdvice).on_conflict_do_nothing(), values)
