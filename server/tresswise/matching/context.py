"""Everything about a user that a match or a recommendation may depend on."""

import functools
import uuid
from dataclasses import dataclass

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.exclusions.models import Exclusions
from tresswise.ingredients.library import LabelIngredient
from tresswise.journeys.models import Journey, JourneyState
from tresswise.journeys.progress import calculate_progress
from tresswise.matching.features import FEATURE_LEVELS, FEATURE_VALUES
from tresswise.profiles.models import HairProfile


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


@functools.cache
def build_context_query() -> sa.Select:
    """Most requests need the context, so it is one statement that is built once."""
    return (
        sa.select(HairProfile, Exclusions, Journey)
        .select_from(User)
        .outerjoin(HairProfile, HairProfile.user_id == User.id)
        .outerjoin(Exclusions, Exclusions.user_id == User.id)
        .outerjoin(Journey, (Journey.user_id == User.id) & (Journey.status == JourneyState.ACTIVE))
        .where(User.id == sa.bindparam("user_id"))
        .order_by(HairProfile.version.desc())
        .limit(1)
    )


def load_match_context(user: User | None) -> MatchContext:
    if user is None:
        return MatchContext()
    # The row is absent if the account has been purged during the request.
    row = db.session.execute(build_context_query(), {"user_id": user.id}).first()
    profile, exclusions, journey = row or (None, None, None)
    progress = calculate_progress(journey, user.get_local_date()) if journey else None
    return MatchContext(
        profile_version=profile.version if profile else None,
        feature_values=list_feature_values(profile, user.chemically_treated) if profile else (),
        is_journey_active=progress is not None and progress.status == JourneyState.ACTIVE,
        excluded_groups=frozenset(exclusions.groups if exclusions else ()),
        excluded_ingredient_ids=frozenset(exclusions.ingredient_ids if exclusions else ()),
    )
