from marshmallow import fields, validate

from tresswise.media.schemas import ImageSchema
from tresswise.scans.models import CurlPattern, Damage, Thickness
from tresswise.scans.operations import is_current_scan
from tresswise.schemas import RequestSchema, ResponseSchema, Text

MAX_PHOTO_COUNT = 3


class ScanCreationSchema(RequestSchema):
    photo_urls = fields.List(
        Text(max_length=200),
        required=True,
        validate=validate.Length(min=1, max=MAX_PHOTO_COUNT, error="Send {min} to {max} photos."),
        metadata={"description": "`url` values returned by POST /media."},
    )


class ScanCreationHeadersSchema(RequestSchema):
    idempotency_key = fields.UUID(
        data_key="Idempotency-Key",
        load_default=None,
        metadata={"description": "A repeated key returns the first request's scan."},
    )


class ScanCorrectionSchema(RequestSchema):
    curl_pattern = fields.Enum(CurlPattern, by_value=fields.String)
    thickness = fields.Enum(Thickness, by_value=fields.String)
    damage = fields.Enum(Damage, by_value=fields.String)


class ScanValuesSchema(ResponseSchema):
    curl_pattern = fields.String(validate=validate.OneOf([value.value for value in CurlPattern]))
    thickness = fields.String(validate=validate.OneOf([value.value for value in Thickness]))
    damage = fields.String(validate=validate.OneOf([value.value for value in Damage]))


class ScanConfidenceSchema(ResponseSchema):
    curl_pattern = fields.Float(metadata={"description": "Probability of the curl family."})
    thickness = fields.Float()
    damage = fields.Float()


class ScanFlagsSchema(ResponseSchema):
    curl_pattern = fields.Boolean()
    thickness = fields.Boolean()
    damage = fields.Boolean()


class ScanPhotoSchema(ResponseSchema):
    image = fields.Nested(ImageSchema)
    hair_region = fields.List(
        fields.List(fields.List(fields.Float())),
        metadata={
            "description": "Polygons of [x, y] fractions, filled by the even-odd rule. "
            "Empty for a photo that the analysis left out."
        },
    )


class ScanSchema(ScanValuesSchema):
    id = fields.UUID()
    detected = fields.Nested(ScanValuesSchema)
    confidence = fields.Nested(ScanConfidenceSchema)
    needs_check = fields.Nested(ScanFlagsSchema)
    is_confirmed = fields.Nested(ScanFlagsSchema)
    is_styled = fields.Boolean()
    user_corrected = fields.Boolean()
    is_current = fields.Function(
        is_current_scan,
        metadata={"type": "boolean", "description": "Only the current scan can be corrected."},
    )
    photos = fields.List(fields.Nested(ScanPhotoSchema))
    created_at = fields.DateTime()
