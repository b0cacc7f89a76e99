from flask_smorest.fields import Upload
from marshmallow import fields, validate

from tresswise.media.models import MediaPurpose
from tresswise.media.signatures import build_signed_url
from tresswise.schemas import RequestSchema, ResponseSchema, Text

PERSONAL_PURPOSES = [purpose.value for purpose in MediaPurpose if purpose != MediaPurpose.PUBLIC]


class UploadFileSchema(RequestSchema):
    file = Upload(required=True)


class UploadFormSchema(RequestSchema):
    purpose = fields.String(
        load_default=MediaPurpose.SCAN.value, validate=validate.OneOf(PERSONAL_PURPOSES)
    )


class SignatureQuerySchema(RequestSchema):
    signature = Text(max_length=100, load_default="")


class ImageSchema(ResponseSchema):
    id = fields.UUID()
    width = fields.Integer()
    height = fields.Integer()
    signed_url = fields.Function(
        build_signed_url,
        metadata={"type": "string", "description": "Relative to the API; valid for one hour."},
    )


class UploadedImageSchema(ImageSchema):
    url = fields.String(metadata={"description": "Names the upload in later requests."})
