"""Sample data for development and the end-to-end tests."""

import sqlalchemy as sa

from dev.seed.ads import seed_ads
from dev.seed.care import seed_journey, seed_shelf
from dev.seed.hair_profile import seed_hair_profile
from dev.seed.products import seed_products
from dev.seed.shop import seed_shop
from dev.test_logins import EDITOR_EMAIL, SHOPPER_EMAIL
from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.editors.models import Editor
from tresswise.starter_content.operations import load_starter_content


def seed_database_once() -> None:
    """Seed in one transaction, unless the database already has an account."""
    if db.session.scalar(sa.select(User.id).limit(1)):
        return

    load_starter_content()
    seed_products()
    seed_ads()
    db.session.add(Editor(email=EDITOR_EMAIL))
    shopper = User(email=SHOPPER_EMAIL, display_name="Amara", chemically_treated=False)
    db.session.add(shopper)
    db.session.flush()
    seed_hair_profile(shopper)
    seed_shelf(shopper)
    seed_journey(shopper)
    seed_shop(shopper)
    db.session.commit()
