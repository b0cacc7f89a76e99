from marshmallow import fields

from tresswise.feedback.models import FeedbackCategory
from tresswise.schemas import RequestSchema, ResponseSchema, Text

MAX_MESSAGE_LENGTH = 2000


class FeedbackCreateSchema(RequestSchema):
    category = fields.Enum(FeedbackCategory, by_value=fields.String, required=True)
    message = Text(min_length=1, max_length=MAX_MESSAGE_LENGTH, required=True)
    screenshot_url = Text(
        max_length=100,
        load_default=None,
        metadata={"description": "From POST /media with the purpose `feedback`."},
    )


class FeedbackReceiptSchema(ResponseSchema):
    id = fields.UUID()
    created_at = fields.DateTime()
