"""The narrow table that catalog queries filter and sort without reading `products`."""

import sqlalchemy as sa

from tresswise.database import Model
from tresswise.matching.features import FEATURE_VALUES

product_contributions = sa.Table(
    "product_contributions",
    Model.metadata,
    sa.Column(
        "product_id", sa.Uuid, sa.ForeignKey("products.id", ondelete="CASCADE"), primary_key=True
    ),
    # The inputs of the score.
    *(sa.Column(value, sa.SmallInteger, nullable=False) for value in FEATURE_VALUES),
    sa.Column("journey_avoid_count", sa.SmallInteger, nullable=False),
    sa.Column("is_scored", sa.Boolean, nullable=False),
    # The inputs of filters.
    sa.Column("exclusion_group_mask", sa.SmallInteger, nullable=False),
    sa.Column("is_banned_in_eu", sa.Boolean, nullable=False),
    sa.Column("is_fully_recognized", sa.Boolean, nullable=False),
    sa.Column("is_listed", sa.Boolean, nullable=False),
    sa.Column("price_minor", sa.Integer),
    sa.Column("category", sa.Text, nullable=False),
    # The normalized name and brand. It also gives the alphabetical order.
    sa.Column("search_text", sa.Text(collation="C"), nullable=False),
    # Counts the products that pass the catalog's filters without reading the table.
    sa.Index(
        "ix_product_contributions_filters",
        *("category", "price_minor", "journey_avoid_count", "is_fully_recognized"),
        postgresql_where=sa.text("is_listed"),
    ),
    # Holds a category's rows together, with every column that ranking them reads.
    sa.Index(
        "ix_product_contributions_ranking",
        "category",
        postgresql_include=[
            *("product_id", *FEATURE_VALUES, "journey_avoid_count", "is_scored"),
            *("exclusion_group_mask", "is_banned_in_eu", "is_fully_recognized", "price_minor"),
        ],
        postgresql_where=sa.text("is_listed"),
    ),
    sa.Index("ix_product_contributions_alphabetical", "search_text", "product_id"),
    sa.Index(
        "ix_product_contributions_trigrams",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    ),
)
