"""Adds the starter classes, ingredients and aliases that the database lacks."""

import csv
import tomllib
import uuid
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.database import db
from tresswise.ingredients.models import Ingredient, IngredientAlias, IngredientClass
from tresswise.ingredients.operations import publish_library_change
from tresswise.starter_content import STARTER_CONTENT_DIRECTORY

JOURNEY_OVERRIDES = {"": None, "yes": True, "no": False}


def read_csv_rows(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)


def split_cell(cell: str) -> list[str]:
    return cell.split("|") if cell else []


def load_classes() -> dict[str, uuid.UUID]:
    """Return the ID of every class by its key."""
    text = (STARTER_CONTENT_DIRECTORY / "ingredient_classes.toml").read_text(encoding="utf-8")
    values = [
        {**row, "key": key, "avoid_reason": row["avoid_reason"] or None}
        for key, row in tomllib.loads(text).items()
    ]
    db.session.execute(insert(IngredientClass).on_conflict_do_nothing(), values)
    class_ids = db.session.execute(sa.select(IngredientClass.key, IngredientClass.id))
    return dict(class_ids.tuples().all())


def convert_ingredient_row(row: dict[str, str], class_ids: dict[str, uuid.UUID]) -> dict[str, Any]:
    overrides = (pair.split("=") for pair in split_cell(row["good_for"]))
    return {
        "inci_name": row["inci_name"],
        "common_name": row["common_name"] or None,
        "function": row["function"],
        "explanation": row["explanation"] or None,
        "class_id": class_ids[row["class"]] if row["class"] else None,
        "safety_score": int(row["safety_score"]) if row["safety_score"] else None,
        "safety_basis": row["safety_basis"] or None,
        "banned_in_eu": row["banned_in_eu"] == "yes",
        "exclusion_groups": split_cell(row["exclusion_groups"]),
        "journey_avoid": JOURNEY_OVERRIDES[row["journey_avoid"]],
        "avoid_reason": row["avoid_reason"] or None,
        "good_for": {feature_value: float(effect) for feature_value, effect in overrides},
    }


def load_ingredients() -> None:
    """Change no existing row, and add aliases only to new ingredients, so edits survive."""
    paths = sorted((STARTER_CONTENT_DIRECTORY / "ingredients").glob("*.csv"))
    rows = [row for path in paths for row in read_csv_rows(path)]
    class_ids = load_classes()

    inserted_rows = db.session.execute(
        insert(Ingredient)
        .on_conflict_do_nothing()
        .returning(Ingredient.inci_name, Ingredient.id)
        .execution_options(render_nulls=True),
        [convert_ingredient_row(row, class_ids) for row in rows],
    )
    new_ids = dict(inserted_rows.tuples().all())
    if not new_ids:
        return

    aliases = [(alias, row["inci_name"]) for row in rows for alias in split_cell(row["aliases"])]
    for row in read_csv_rows(STARTER_CONTENT_DIRECTORY / "label_aliases.csv"):
        aliases.append((row["alias"], row["inci_name"]))
    alias_values = [
        {"name": alias, "ingredient_id": new_ids[inci_name]}
        for alias, inci_name in aliases
        if inci_name in new_ids
    ]
    if alias_values:
        db.session.execute(insert(IngredientAlias).on_conflict_do_nothing(), alias_values)
    publish_library_change(has_new_names=True)
