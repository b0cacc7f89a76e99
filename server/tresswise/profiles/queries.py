"""The profile's cards and history, as the app shows them."""

from dataclasses import dataclass

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.profiles.models import FeatureGuide, HairFeature, HairProfile
from tresswise.profiles.operations import list_changed_fields
from tresswise.schemas import convert_to_camel_case

HISTORY_PAGE_SIZE = 20


@dataclass(frozen=True)
class FeatureCard:
    feature: str
    value: str
    needs_check: bool
    guide: FeatureGuide | None


@dataclass(frozen=True)
class HistoryEntry:
    profile: HairProfile
    changes: list[dict[str, str]]


@dataclass(frozen=True)
class HistoryPage:
    entries: list[HistoryEntry]
    next_before_version: int | None


def list_feature_cards(profile: HairProfile) -> list[FeatureCard]:
    values = {feature: getattr(profile, feature).value for feature in HairFeature}
    query = sa.select(FeatureGuide).where(
        sa.tuple_(FeatureGuide.feature, FeatureGuide.value).in_(list(values.items()))
    )
    guides = {guide.feature: guide for guide in db.session.scalars(query)}
    return [
        FeatureCard(
            feature=convert_to_camel_case(feature),
            value=value,
            needs_check=profile.scan.needs_check.get(feature, False),
            guide=guides.get(feature),
        )
        for feature, value in values.items()
    ]


def format_field(profile: HairProfile, name: str) -> str:
    if name == "chemically_treated":
        return {True: "yes", False: "no", None: "unknown"}[profile.chemically_treated]
    return str(getattr(profile, name))


def list_changes(earlier: HairProfile | None, later: HairProfile) -> list[dict[str, str]]:
    if earlier is None:
        return []
    return [
        {
            "feature": convert_to_camel_case(name),
            "previous_value": format_field(earlier, name),
            "value": format_field(later, name),
        }
        for name in list_changed_fields(earlier, later)
    ]


def load_history_page(user: User, before_version: int | None) -> HistoryPage:
    """Return versions below `before_version`, newest first, each with what it changed."""
    query = sa.select(HairProfile).filter_by(user_id=user.id).order_by(HairProfile.version.desc())
    if before_version is not None:
        query = query.where(HairProfile.version < before_version)
    # The extra row is the predecessor of the page's last version.
    profiles = db.session.scalars(query.limit(HISTORY_PAGE_SIZE + 1)).all()
    profiles_by_version = {profile.version: profile for profile in profiles}
    entries = [
        HistoryEntry(profile, list_changes(profiles_by_version.get(profile.version - 1), profile))
        for profile in profiles[:HISTORY_PAGE_SIZE]
    ]
    has_next_page = len(profiles) > HISTORY_PAGE_SIZE
    return HistoryPage(entries, entries[-1].profile.version if has_next_page else None)
