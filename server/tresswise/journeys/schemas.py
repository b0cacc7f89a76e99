from marshmallow import fields

from tresswise.journeys.models import JourneyState
from tresswise.journeys.progress import get_week_number
from tresswise.media.schemas import UploadedImageSchema
from tresswise.products.schemas import ProductSummarySchema
from tresswise.schemas import RequestSchema, ResponseSchema, Text

MAX_NOTE_LENGTH = 1000


class JourneyUpdateSchema(RequestSchema):
    status = fields.Enum(JourneyState, by_value=True, required=True)


class CheckInUpdateSchema(RequestSchema):
    note = Text(max_length=MAX_NOTE_LENGTH, load_default="")
    photo_url = Text(max_length=100, load_default=None)


class CheckInSchema(ResponseSchema):
    id = fields.UUID()
    date = fields.Date(attribute="checked_in_at")
    day_count = fields.Integer()
    week_number = fields.Function(
        lambda check_in: get_week_number(check_in.day_count), metadata={"type": "integer"}
    )
    note = fields.String()
    photo = fields.Nested(UploadedImageSchema, allow_none=True)


class JourneySummarySchema(ResponseSchema):
    status = fields.Enum(JourneyState, by_value=True)
    day_count = fields.Integer(metadata={"description": "0 on the first day, and at most 90."})
    is_check_in_due = fields.Boolean()


class JourneySchema(JourneySummarySchema):
    id = fields.UUID()
    started_at = fields.Date()
    completed_at = fields.Date(allow_none=True)
    days_until_check_in = fields.Integer(allow_none=True)
    check_ins = fields.List(fields.Nested(CheckInSchema), metadata={"description": "Oldest first."})


class AvoidedIngredientSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()


class FlaggedProductSchema(ResponseSchema):
    product = fields.Nested(ProductSummarySchema)
    avoided_ingredients = fields.List(fields.Nested(AvoidedIngredientSchema))
    replacement = fields.Nested(
        ProductSummarySchema,
        allow_none=True,
        metadata={"description": "Null without a hair profile, or if no product qualifies."},
    )


class JourneyOverviewSchema(ResponseSchema):
    journey = fields.Nested(JourneySchema, allow_none=True)
    earlier_journeys = fields.List(fields.Nested(JourneySchema))
    flagged_products = fields.List(fields.Nested(FlaggedProductSchema))


class AvoidedGroupSchema(ResponseSchema):
    name = fields.String()
    reason = fields.String(allow_none=True)
    ingredients = fields.List(fields.Nested(AvoidedIngredientSchema))


class AvoidListSchema(ResponseSchema):
    groups = fields.List(fields.Nested(AvoidedGroupSchema))
