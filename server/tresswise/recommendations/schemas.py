from marshmallow import fields

from tresswise.journeys.schemas import JourneySummarySchema
from tresswise.products.models import ProductCategory
from tresswise.products.schemas import ProductSummarySchema
from tresswise.schemas import ResponseSchema
from tresswise.shelf.schemas import ShelfItemSchema


class HomeRowSchema(ResponseSchema):
    category = fields.Enum(ProductCategory, by_value=True)
    products = fields.List(
        fields.Nested(ProductSummarySchema),
        metadata={"description": "Empty with `finishFirst`, and without a hair profile."},
    )
    finish_first = fields.Nested(ShelfItemSchema, allow_none=True)


class HomeSchema(ResponseSchema):
    has_profile = fields.Boolean()
    journey = fields.Nested(JourneySummarySchema, allow_none=True)
    rows = fields.List(fields.Nested(HomeRowSchema))
