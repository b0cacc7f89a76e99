import sqlalchemy as sa

from tresswise.database import db
from tresswise.shipping.models import ShippingRate


def find_shipping_rate(country: str) -> ShippingRate | None:
    return db.session.get(ShippingRate, country)


def list_shipping_countries() -> set[str]:
    return set(db.session.scalars(sa.select(ShippingRate.country)))
