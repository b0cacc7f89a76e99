"""Adds the starter classes, ingredients and aliases that the database lacks."""

import csv
import tomllib
import uuid
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.audit.models import AuditEntry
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


def insert_missing_ingredients(values: list[dict[str, Any]]) -> dict[str, uuid.UUID]:
    """Return the ID of each new ingredient by its INCI name."""
    inserted_rows = db.session.execute(
        insert(Ingredient)
        .on_conflict_do_nothing()
        .returning(Ingredient.inci_name, Ingredient.id)
        .execution_options(render_nulls=True),
        values,
    )
    return dict(inserted_rows.tuples().all())


def rate_unrated_ingredients(values: list[dict[str, Any]]) -> dict[str, uuid.UUID]:
    """Fill in the "Not rated" rows that no editor has touched, such as those from CosIng."""
    rated_values = {row["inci_name"]: row for row in values if row["safety_score"]}
    is_edited = sa.exists().where(AuditEntry.subject_id == sa.cast(Ingredient.id, sa.Text))
    query = sa.select(Ingredient.inci_name, Ingredient.id).where(
        Ingredient.inci_name.in_(rated_values), Ingredient.safety_score.is_(None), ~is_edited
    )
    ids = dict(db.session.execute(query).tuples().all())
    if ids:
        changes = [{**rated_values[inci_name], "id": ids[inci_name]} for inci_name in ids]
        db.session.execute(sa.update(Ingredient), changes)
    return ids


def insert_aliases(rows: list[dict[str, str]], ingredient_ids: dict[str, uuid.UUID]) -> None:
    aliases = [(alias, row["inci_name"]) for row in rows for alias in split_cell(row["aliases"])]
    for row in read_csv_rows(STARTER_CONTENT_DIRECTORY / "label_aliases.csv"):
        aliases.append((row["alias"], row["inci_name"]))
    values = [
        {"name": alias, "ingredient_id": ingredient_ids[inci_name]}
        for alias, inci_name in aliases
        if inci_name in ingredient_ids
    ]
    if values:
        db.session.execute(insert(IngredientAlias).on_conflict_do_nothing(), values)


def load_ingredients() -> None:
    """Only new and newly rated ingredients get aliases, so an editor's removal of one survives."""
    paths = sorted((STARTER_CONTENT_DIRECTORY / "ingredients").glob("*.csv"))
    rows = [row for path in paths for row in read_csv_rows(path)]
    class_ids = load_classes()
    values = [convert_ingredient_row(row, class_ids) for row in rows]

    changed_ids = rate_unrated_ingredients(values) | insert_missing_ingredients(values)
    if changed_ids:
        insert_aliases(rows, changed_ids)
        publish_library_change(changed_ids.values(), has_new_names=True)
