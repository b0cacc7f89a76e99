import uuid

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import Model


class Exclusions(Model):
    """The ingredient groups and single ingredients that one user avoids."""

    __tablename__ = "exclusions"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    groups: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
    ingredient_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(sa.Uuid))
