import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import Model


class ShippingRate(Model):
    """The price of one parcel to a country. The store ships only to countries with a row."""

    __tablename__ = "shipping_rates"
    __table_args__ = (
        sa.CheckConstraint("price_minor >= 0", name="price_minor"),
        sa.CheckConstraint("min_days BETWEEN 1 AND max_days", name="days"),
    )

    # ISO 3166-1 alpha-2.
    country: Mapped[str] = mapped_column(primary_key=True)
    # In the store's currency.
    price_minor: Mapped[int]
    # The delivery estimate, in working days.
    min_days: Mapped[int]
    max_days: Mapped[int]
