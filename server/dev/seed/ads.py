from tresswise.ads.models import Ad
from tresswise.articles.models import Cover
from tresswise.database import db


def seed_ads() -> None:
    db.session.add(
        Ad(
            title="Ninety days, gentler care",
            message="A weekly check-in and a short list of ingredients to skip.",
            action_label="See the Journey",
            target_path="/journey",
            cover=Cover.LEAVES,
        )
    )
    db.session.flush()
    db.session.add(
        Ad(
            title="What’s in that bottle?",
            message="Scan any barcode or paste a label, wherever you bought it.",
            action_label="Check a label",
            target_path="/label-check",
            cover=Cover.LABELS,
        )
    )
