import enum
import uuid

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tresswise.database import IdMixin, Model, ReviewMixin


class ExclusionGroup(enum.StrEnum):
    """Append new members at the end: their order gives the bits of a stored mask."""

    FRAGRANCE = "fragrance"
    ISOTHIAZOLINONE = "isothiazolinone"
    FORMALDEHYDE_RELEASER = "formaldehyde_releaser"
    COCONUT = "coconut"
    WHEAT = "wheat"
    PROTEIN = "protein"


class IngredientClass(IdMixin, ReviewMixin, Model):
    """The default match and Journey rules of a family, such as the fatty alcohols."""

    __tablename__ = "ingredient_classes"

    key: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    # Verb phrases that match reasons quote: "adds slip", "can feel heavy".
    benefit: Mapped[str] = mapped_column(default="")
    drawback: Mapped[str] = mapped_column(default="")
    journey_avoid: Mapped[bool] = mapped_column(default=False)
    avoid_reason: Mapped[str | None]
    good_for: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)


class Ingredient(IdMixin, ReviewMixin, Model):
    __tablename__ = "ingredients"
    __table_args__ = (sa.CheckConstraint("safety_score BETWEEN 1 AND 10", name="safety_score"),)

    inci_name: Mapped[str] = mapped_column(unique=True)
    common_name: Mapped[str | None]
    function: Mapped[str]
    explanation: Mapped[str | None]
    class_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("ingredient_classes.id"), index=True
    )
    # 10 is safest. Null means "Not rated".
    safety_score: Mapped[int | None]
    # The key of the rubric row that gives the score.
    safety_basis: Mapped[str | None]
    banned_in_eu: Mapped[bool] = mapped_column(default=False)
    exclusion_groups: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    # These three override the class's rules; null, or an absent key, inherits.
    journey_avoid: Mapped[bool | None]
    avoid_reason: Mapped[str | None]
    good_for: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)

    ingredient_class: Mapped[IngredientClass | None] = relationship()
    aliases: Mapped[list["IngredientAlias"]] = relationship(
        back_populates="ingredient",
        cascade="all, delete-orphan",
        passive_deletes=True,
        order_by="IngredientAlias.name",
    )


class IngredientAlias(IdMixin, Model):
    __tablename__ = "ingredient_aliases"

    ingredient_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("ingredients.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str] = mapped_column(unique=True)

    ingredient: Mapped[Ingredient] = relationship(back_populates="aliases")


class IngredientLibraryVersion(Model):
    """One row, whose token changes with every edit so that processes drop their cached library."""

    __tablename__ = "ingredient_library_version"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    token: Mapped[uuid.UUID]
