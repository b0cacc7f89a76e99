"""Finds ingredients by INCI name, common name or alias, in the cached library."""

import functools
import itertools
import uuid

import sqlalchemy as sa

from tresswise.database import db
from tresswise.ingredients.library import IngredientLibrary, get_library
from tresswise.labels.normalization import split_words
from tresswise.products.models import CommonIngredient

MAX_RESULT_COUNT = 20


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


@functools.lru_cache(maxsize=1)
def build_search_texts(library: IngredientLibrary) -> dict[uuid.UUID, str]:
    """Give each ingredient a text such as "| aqua | water |". Rated and short names go first."""
    ingredients = sorted(
        library.facts_by_id.values(),
        key=lambda facts: (facts.safety_score is None, len(facts.display_name), facts.inci_name),
    )
    texts = {facts.id: f"| {normalize_text(facts.display_name)} |" for facts in ingredients}
    for name, inci_name in library.names.items():
        texts[library.facts_by_inci_name[inci_name].id] += f" {normalize_text(name)} |"
    return texts


def search_ingredient_ids(text: str) -> list[uuid.UUID]:
    """Rank a whole name, then the start of a word, then any part; common ingredients first."""
    query = normalize_text(text)
    if not query:
        return []
    texts = build_search_texts(get_library())
    common_ids = db.session.scalars(
        sa.select(CommonIngredient.ingredient_id).order_by(CommonIngredient.product_count.desc())
    )
    common_texts = [(key, texts[key]) for key in common_ids if key in texts]

    found_ids: list[uuid.UUID] = []
    for pattern in (f"| {query} |", f" {query}", query):
        for ingredient_id, search_text in itertools.chain(common_texts, texts.items()):
            if pattern in search_text and ingredient_id not in found_ids:
                found_ids.append(ingredient_id)
                if len(found_ids) == MAX_RESULT_COUNT:
                    return found_ids
    return found_ids
