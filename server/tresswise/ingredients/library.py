"""A per-process snapshot of every ingredient's effective rules, with its label parser."""

import functools
import threading
import uuid
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.database import db
from tresswise.ingredients.models import (
    Ingredient,
    IngredientAlias,
    IngredientClass,
    IngredientLibraryVersion,
)
from tresswise.labels.parser import LabelParser

VERSION_ROW_ID = 1

# Without it, every thread that needs a new version would load a copy of its own.
_load_lock = threading.Lock()


@dataclass(frozen=True, slots=True)
class IngredientFacts:
    """An ingredient, with its class's defaults applied."""

    id: uuid.UUID
    inci_name: str
    display_name: str
    function: str
    safety_score: int | None
    banned_in_eu: bool
    exclusion_groups: tuple[str, ...]
    journey_avoid: bool
    avoid_reason: str | None
    good_for: Mapping[str, float]
    benefit: str
    drawback: str


@dataclass(frozen=True, slots=True)
class LabelIngredient:
    """One entry of a label. `facts` is None when the entry is unrecognized."""

    raw_text: str
    facts: IngredientFacts | None
    is_corrected: bool
    is_may_contain: bool
    # The exclusion groups that this label gives as the entry's origin: "Glycerin (from coconut)".
    sources: frozenset[str]

    @property
    def exclusion_groups(self) -> frozenset[str]:
        return self.sources.union(self.facts.exclusion_groups) if self.facts else self.sources


class IngredientLibrary:
    def __init__(self, ingredients: Iterable[IngredientFacts], aliases: Mapping[str, str]) -> None:
        """`aliases` maps each alias to an INCI name."""
        self.facts_by_inci_name = {facts.inci_name: facts for facts in ingredients}
        self.facts_by_id = {facts.id: facts for facts in self.facts_by_inci_name.values()}
        # An alias that was committed after `ingredients` were read can name an unknown ingredient.
        names = [pair for pair in aliases.items() if pair[1] in self.facts_by_inci_name]
        names += [(name, name) for name in sorted(self.facts_by_inci_name)]
        # Of two names with the same lookup key the later wins, so those of rated ingredients go
        # last. A bare name from an inventory then cannot shadow a rated ingredient's alias.
        names.sort(key=lambda pair: self.facts_by_inci_name[pair[1]].safety_score is not None)
        self.names = dict(names)

    @functools.cached_property
    def parser(self) -> LabelParser:
        return LabelParser(self.names)

    @functools.cached_property
    def journey_avoided_by_id(self) -> dict[uuid.UUID, IngredientFacts]:
        return {key: facts for key, facts in self.facts_by_id.items() if facts.journey_avoid}

    def list_facts(self, ingredient_ids: Iterable[uuid.UUID]) -> list[IngredientFacts]:
        """Skip the ID of a deleted ingredient."""
        return [self.facts_by_id[key] for key in ingredient_ids if key in self.facts_by_id]

    def parse_label(self, text: str) -> list[LabelIngredient]:
        """Return the entries in label order. A repeated ingredient keeps its first index."""
        return [
            LabelIngredient(
                raw_text=entry.raw_text,
                facts=self.facts_by_inci_name.get(entry.inci_name or ""),
                is_corrected=entry.is_corrected,
                is_may_contain=entry.is_may_contain,
                sources=entry.sources,
            )
            for entry in self.parser.parse(text)
        ]


@functools.cache
def get_empty_class() -> IngredientClass:
    return IngredientClass(benefit="", drawback="", journey_avoid=False, good_for={})


def build_ingredient_facts(ingredient: Ingredient) -> IngredientFacts:
    defaults = ingredient.ingredient_class or get_empty_class()
    journey_avoid = (
        defaults.journey_avoid if ingredient.journey_avoid is None else ingredient.journey_avoid
    )
    return IngredientFacts(
        id=ingredient.id,
        inci_name=ingredient.inci_name,
        display_name=ingredient.common_name or ingredient.inci_name.capitalize(),
        function=ingredient.function,
        safety_score=ingredient.safety_score,
        banned_in_eu=ingredient.banned_in_eu,
        exclusion_groups=tuple(ingredient.exclusion_groups),
        journey_avoid=journey_avoid,
        avoid_reason=(ingredient.avoid_reason or defaults.avoid_reason) if journey_avoid else None,
        good_for=defaults.good_for | ingredient.good_for,
        benefit=defaults.benefit,
        drawback=defaults.drawback,
    )


@functools.lru_cache(maxsize=1)
def load_library(_version_token: uuid.UUID | None) -> IngredientLibrary:
    ingredients = db.session.scalars(
        sa.select(Ingredient).execution_options(populate_existing=True, yield_per=1000)
    )
    all_facts = [build_ingredient_facts(ingredient) for ingredient in ingredients]
    aliases = db.session.execute(
        sa.select(IngredientAlias.name, Ingredient.inci_name).join(IngredientAlias.ingredient)
    )
    return IngredientLibrary(all_facts, dict(aliases.tuples().all()))


def get_library(*, lock: bool = False) -> IngredientLibrary:
    """With `lock`, library edits wait for this transaction, so they see the rows it derives."""
    query = sa.select(IngredientLibraryVersion.token)
    version_token = db.session.scalar(query.with_for_update(read=True) if lock else query)
    with _load_lock:
        return load_library(version_token)


def invalidate_library() -> None:
    db.session.flush()
    token = uuid.uuid4()
    db.session.execute(
        insert(IngredientLibraryVersion)
        .values(id=VERSION_ROW_ID, token=token)
        .on_conflict_do_update(index_elements=[IngredientLibraryVersion.id], set_={"token": token})
    )
