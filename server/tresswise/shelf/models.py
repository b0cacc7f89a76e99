import enum
import uuid
from datetime import date

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.accounts.models import UserOwnedMixin
from tresswise.database import CreatedAtMixin, IdMixin, Model


class ShelfStatus(enum.StrEnum):
    IN_USE = "in_use"
    USED_UP = "used_up"
    DISLIKED = "disliked"


class ShelfItem(IdMixin, UserOwnedMixin, CreatedAtMixin, Model):
    """One pack of a product. Dates are the user's calendar days."""

    __tablename__ = "shelf_items"
    __table_args__ = (
        sa.CheckConstraint("(status = 'used_up') = (used_up_at IS NOT NULL)", name="used_up_at"),
        sa.CheckConstraint("(measured_at IS NULL) = (measured_percent IS NULL)", name="measured"),
    )

    product_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("products.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[ShelfStatus] = mapped_column(default=ShelfStatus.IN_USE)
    # Null while the pack is unopened.
    opened_at: Mapped[date | None]
    used_up_at: Mapped[date | None]
    # Overrides the product's pack size.
    pack_size_ml: Mapped[int | None]
    # The user's latest correction of how much is left.
    measured_percent: Mapped[int | None]
    measured_at: Mapped[date | None]
    # The order that delivered the pack. Not a foreign key, because orders expire.
    order_id: Mapped[uuid.UUID | None]
