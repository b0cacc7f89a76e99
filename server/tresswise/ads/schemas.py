from marshmallow import fields

from tresswise.articles.models import Cover
from tresswise.schemas import ResponseSchema


class AdSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    message = fields.String()
    action_label = fields.String()
    target_path = fields.String(metadata={"description": "A route of the app."})
    cover = fields.Enum(Cover, by_value=True)


class AdListSchema(ResponseSchema):
    ads = fields.List(fields.Nested(AdSchema))
