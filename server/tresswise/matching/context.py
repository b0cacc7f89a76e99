"""Everything about a user that a match or a recommendation may depend on."""

import functools
import uuid
from dataclasses import dataclass

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.exclusions.models import Exclusions
from tresswise.ingredients.library import LabelIngredient
from tresswise.journeys.status import is_journey_active
from tresswise.matching.features import FEATURE_LEVELS, FEATURE_VALUES
from tresswise.profiles.models import HairProfile
from tresswise.profiles.operations import get_current_profile


@dataclass(frozen=True)
class MatchContext:
    """The defaults describe a guest."""

    profile_version: int | None = None
    feature_values: tuple[str, ...] = ()
    is_journey_active: bool = False
    excluded_groups: frozenset[str] = frozenset()
    excluded_ingredient_ids: frozenset[uuid.UUID] = frozenset()

    @property
    def has_profile(self) -> bool:
        return self.profile_version is not None

    @property
    def has_exclusions(self) -> bool:
        return bool(self.excluded_groups or self.excluded_ingredient_ids)

    @functools.cached_property
    def unknown_features(self) -> list[str]:
        known_features = {value.partition("_")[0] for value in self.feature_values}
        return [feature for feature in FEATURE_LEVELS if feature not in known_features]

    def is_excluded(self, entry: LabelIngredient) -> bool:
        if entry.facts and entry.facts.id in self.excluded_ingredient_ids:
            return True
        return not self.excluded_groups.isdisjoint(entry.exclusion_groups)


def list_feature_values(profile: HairProfile, chemically_treated: bool | None) -> tuple[str, ...]:
    """Return the known feature values only."""
    levels = {
        "curl": profile.curl_pattern[0],
        "thickness": profile.thickness,
        "damage": profile.damage,
        "porosity": profile.porosity,
        "elasticity": profile.elasticity,
        "density": profile.density,
        "treated": {True: "yes", False: "no", None: "unknown"}[chemically_treated],
    }
    values = (f"{feature}_{level}" for feature, level in levels.items())
    return tuple(value for value in values if value in FEATURE_VALUES)


def load_match_context(user: User | None) -> MatchContext:
    if user is None:
        return MatchContext()
    profile = get_current_profile(user)
    exclusions = db.session.get(Exclusions, user.id)
    return MatchContext(
        profile_version=profile.version if profile else None,
        feature_values=list_feature_values(profile, user.chemically_treated) if profile else (),
        is_journey_active=is_journey_active(user),
        excluded_groups=frozenset(exclusions.groups if exclusions else ()),
        excluded_ingredient_ids=frozenset(exclusions.ingredient_ids if exclusions else ()),
    )
