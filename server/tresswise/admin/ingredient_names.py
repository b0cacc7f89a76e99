"""Keeps every INCI name and alias pointing at one ingredient."""

import uuid
from collections.abc import Collection

import sqlalchemy as sa

from tresswise.database import db
from tresswise.ingredients.library import get_library
from tresswise.ingredients.models import Ingredient, IngredientLibraryVersion
from tresswise.labels.normalization import build_name_key

MAX_INGREDIENT_NAME_LENGTH = 600


def lock_library() -> None:
    """Precedes the lock of an ingredient or class, which is the order that reindexing takes."""
    db.session.execute(sa.select(IngredientLibraryVersion.id).with_for_update())


def find_name_error(names: Collection[str], ingredient: Ingredient | None) -> str | None:
    """Return why `ingredient` cannot take one of `names`."""
    if not names:
        return None
    inci_names_by_key = {build_name_key(name): inci for name, inci in get_library().names.items()}
    for name in names:
        key = build_name_key(name)
        if len(name) > MAX_INGREDIENT_NAME_LENGTH:
            return f"A name has at most {MAX_INGREDIENT_NAME_LENGTH} characters."
        if not key:
            return f"“{name}” needs a letter or a digit."
        owner = inci_names_by_key.get(key)
        if owner and not (ingredient and owner == ingredient.inci_name):
            return f"“{name}” is already a name of {owner}."
    return None


def find_displaced_ingredient_ids(new_names: Collection[str]) -> set[uuid.UUID]:
    """Return the ingredients that `new_names` are read as until they are added."""
    return {
        entry.facts.id
        for name in new_names
        for entry in get_library().parse_label(name)
        if entry.facts
    }
