from marshmallow import fields

from tresswise.schemas import RequestSchema, ResponseSchema, Text


class DeletionRequestSchema(ResponseSchema):
    id = fields.UUID()
    requested_at = fields.DateTime()
    deadline = fields.DateTime()


class ExportLinkSchema(ResponseSchema):
    signed_url = fields.String(
        metadata={"description": "Relative to the API; valid for five minutes."}
    )


class ExportQuerySchema(RequestSchema):
    signature = Text(max_length=200, load_default="")
