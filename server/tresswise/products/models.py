import enum
import uuid

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from tresswise.database import CreatedAtMixin, IdMixin, Model
from tresswise.media.models import MediaFile
from tresswise.products.barcodes import convert_to_gtin

MAX_NAME_LENGTH = 200
MAX_BRAND_LENGTH = 120
MAX_STOCK = 1_000_000


class ProductCategory(enum.StrEnum):
    SHAMPOO = "shampoo"
    CONDITIONER = "conditioner"
    MASK = "mask"
    LEAVE_IN = "leave_in"
    STYLER = "styler"
    OIL = "oil"


class Product(IdMixin, CreatedAtMixin, Model):
    """Write through `save_products`, which keeps the derived tables current; `stock` excepted."""

    __tablename__ = "products"
    __table_args__ = (
        sa.UniqueConstraint("gtin", "owner_id"),
        sa.Index(None, "gtin", unique=True, postgresql_where=sa.text("owner_id IS NULL")),
        sa.CheckConstraint("stock >= 0", name="stock"),
        sa.CheckConstraint("price_minor > 0", name="price_minor"),
        sa.CheckConstraint("pack_size_ml > 0", name="pack_size_ml"),
        sa.CheckConstraint("owner_id IS NULL OR price_minor IS NULL", name="private_has_no_price"),
    )

    name: Mapped[str]
    brand: Mapped[str] = mapped_column(default="")
    category: Mapped[ProductCategory]
    label_text: Mapped[str]
    # As entered. `gtin` is the form under which equivalent barcodes compare equal.
    barcode: Mapped[str | None]
    gtin: Mapped[str | None]
    pack_size_ml: Mapped[int | None]
    # In the store's currency. Null means that the product is not for sale.
    price_minor: Mapped[int | None]
    stock: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)
    source_credit: Mapped[str | None]
    image_id: Mapped[uuid.UUID | None] = mapped_column(sa.ForeignKey("media_files.id"), index=True)
    # Set on a private product, which only this user can see.
    owner_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )

    image: Mapped[MediaFile | None] = relationship()

    @validates("barcode")
    def update_gtin(self, _key: str, barcode: str | None) -> str | None:
        self.gtin = convert_to_gtin(barcode) if barcode else None
        return barcode or None

    @property
    def is_listed(self) -> bool:
        return self.active and self.owner_id is None

    @property
    def is_for_sale(self) -> bool:
        return self.is_listed and self.price_minor is not None


class ProductIngredient(Model):
    """One entry of a product's parsed label. `ingredient_id` is null when it is unrecognized."""

    __tablename__ = "product_ingredients"
    __table_args__ = (sa.Index(None, "ingredient_id", "product_id"),)

    product_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("products.id", ondelete="CASCADE"), primary_key=True
    )
    label_index: Mapped[int] = mapped_column(sa.SmallInteger, primary_key=True)
    ingredient_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("ingredients.id", ondelete="SET NULL")
    )
    raw_text: Mapped[str]
    is_corrected: Mapped[bool]
    is_may_contain: Mapped[bool]
    sources: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))


class StaleProduct(Model):
    """A product whose derived rows predate a change to the ingredient library."""

    __tablename__ = "stale_products"

    product_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("products.id", ondelete="CASCADE"), primary_key=True
    )


class SearchTerm(Model):
    """A word of a listed product's name or brand. Misspelled queries are corrected to these."""

    __tablename__ = "search_terms"
    __table_args__ = (
        sa.Index(None, "term", postgresql_using="gist", postgresql_ops={"term": "gist_trgm_ops"}),
    )

    term: Mapped[str] = mapped_column(primary_key=True)


class CommonIngredient(Model):
    """One of the ingredients that the most catalog products list. Ingredient search ranks by it."""

    __tablename__ = "common_ingredients"

    # Not a foreign key, so that a recount never conflicts with the deletion of an ingredient.
    ingredient_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    product_count: Mapped[int]
