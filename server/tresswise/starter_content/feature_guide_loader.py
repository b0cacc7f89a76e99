import tomllib
from pathlib import Path

from sqlalchemy.dialects.postgresql import insert

from tresswise.database import db
from tresswise.profiles.models import FeatureGuide, HairFeature

FEATURE_GUIDES_PATH = Path(__file__).parent / "feature_guides.toml"


def load_feature_guides() -> None:
    """Add the guides that are absent. Existing rows keep their editors' changes."""
    guides_by_feature = tomllib.loads(FEATURE_GUIDES_PATH.read_text(encoding="utf-8"))
    rows = [
        {
            "feature": HairFeature(feature),
            "value": value,
            "title": guide["title"],
            "meaning": guide["meaning"],
            "care": "\n".join(guide["care"]),
        }
        for feature, guides in guides_by_feature.items()
        for value, guide in guides.items()
    ]
    db.session.execute(insert(FeatureGuide).on_conflict_do_nothing(), rows)
