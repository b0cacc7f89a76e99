import re

from marshmallow import fields, validate

from tresswise.matching.schemas import (
    NO_MATCH_DESCRIPTION,
    LabelAnalysisSchema,
    LabelFlagsSchema,
    MatchSummarySchema,
)
from tresswise.media.schemas import ImageSchema
from tresswise.products.models import ProductCategory
from tresswise.schemas import RequestSchema, ResponseSchema, Text

MAX_PRICE_MINOR = 1_000_000_000
MAX_PAGE = 10_000
MAX_PAGE_SIZE = 50


class Barcode(Text):
    """Digits, which a user may type with spaces or hyphens."""

    def __init__(self, **kwargs: object) -> None:
        super().__init__(
            max_length=32,
            validate=validate.Regexp(r"^[0-9][0-9 -]*$", error="Use only the barcode's digits."),
            post_load=lambda text: text and re.sub("[ -]", "", text),
            **kwargs,  # type: ignore[arg-type]
        )


class CatalogQuerySchema(RequestSchema):
    search = Text(max_length=100)
    category = fields.Enum(ProductCategory, by_value=True)
    min_match = fields.Integer(
        validate=validate.Range(0, 100), metadata={"description": "Needs a hair profile."}
    )
    journey_approved = fields.Boolean()
    min_price_minor = fields.Integer(validate=validate.Range(0, MAX_PRICE_MINOR))
    max_price_minor = fields.Integer(validate=validate.Range(0, MAX_PRICE_MINOR))
    page = fields.Integer(load_default=1, validate=validate.Range(1, MAX_PAGE))
    page_size = fields.Integer(load_default=20, validate=validate.Range(1, MAX_PAGE_SIZE))


class BarcodeQuerySchema(RequestSchema):
    barcode = Barcode(required=True)


class ProductSummarySchema(LabelFlagsSchema):
    id = fields.UUID()
    name = fields.String()
    brand = fields.String()
    category = fields.Enum(ProductCategory, by_value=True)
    image = fields.Nested(ImageSchema, allow_none=True)
    pack_size_ml = fields.Integer(allow_none=True)
    price_minor = fields.Integer(allow_none=True, metadata={"description": "Null if not for sale."})
    currency = fields.String()
    is_in_stock = fields.Boolean()
    is_private = fields.Boolean()
    match = fields.Nested(
        MatchSummarySchema, allow_none=True, metadata={"description": NO_MATCH_DESCRIPTION}
    )


class ProductSchema(LabelAnalysisSchema, ProductSummarySchema):
    barcode = fields.String(allow_none=True)
    source_credit = fields.String(allow_none=True)


class CatalogPageSchema(ResponseSchema):
    products = fields.List(fields.Nested(ProductSummarySchema))
    total_count = fields.Integer(
        allow_none=True, metadata={"description": "Counted for the first page only."}
    )
    next_page = fields.Integer(allow_none=True)
    corrected_search = fields.String(
        allow_none=True, metadata={"description": "The spelling that was searched instead."}
    )
    currency = fields.String()
