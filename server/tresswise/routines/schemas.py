from marshmallow import fields

from tresswise.products.models import ProductCategory
from tresswise.products.schemas import ProductSummarySchema
from tresswise.routines.models import RoutineStep
from tresswise.schemas import ResponseSchema, ReviewSchema
from tresswise.shelf.schemas import ShelfItemSchema


class RoutineStepSchema(ResponseSchema):
    """At most one of `owned`, `finish_first` and `recommended` is set."""

    step = fields.Enum(RoutineStep, by_value=True)
    category = fields.Enum(ProductCategory, by_value=True, allow_none=True)
    frequency = fields.String()
    technique = fields.String()
    reason = fields.String()
    tips = fields.List(fields.String())
    reviews = fields.List(
        fields.Nested(ReviewSchema),
        metadata={
            "description": "Empty unless a trichologist has reviewed all of the step's text."
        },
    )
    owned = fields.Nested(ShelfItemSchema, allow_none=True)
    finish_first = fields.Nested(
        ShelfItemSchema,
        allow_none=True,
        metadata={"description": "An owned product that suits poorly but has over 14 days left."},
    )
    recommended = fields.Nested(ProductSummarySchema, allow_none=True)


class RoutineSchema(ResponseSchema):
    has_profile = fields.Boolean()
    steps = fields.List(fields.Nested(RoutineStepSchema))
