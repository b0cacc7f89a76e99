from typing import Any

from marshmallow import fields, validate

from tresswise.profiles.models import HairProfile, HairTestLevel, HairTestType, VersionCause
from tresswise.profiles.queries import list_feature_cards
from tresswise.scans.schemas import ScanValuesSchema
from tresswise.schemas import RequestSchema, ResponseSchema, ReviewSchema

MAX_VERSION = 2**31 - 1


class HairTestResultSchema(RequestSchema):
    type = fields.Enum(HairTestType, by_value=fields.String, required=True)
    value = fields.Enum(
        HairTestLevel,
        by_value=fields.String,
        required=True,
        metadata={"description": "`unknown` records a skip, which keeps an earlier result."},
    )


class HairTestLevelsSchema(ResponseSchema):
    porosity = fields.Enum(HairTestLevel, by_value=fields.String)
    elasticity = fields.Enum(HairTestLevel, by_value=fields.String)
    density = fields.Enum(HairTestLevel, by_value=fields.String)


class ProfileVersionSchema(ScanValuesSchema, HairTestLevelsSchema):
    id = fields.UUID()
    version = fields.Integer()
    cause = fields.Enum(VersionCause, by_value=fields.String)
    scan_id = fields.UUID()
    chemically_treated = fields.Boolean(allow_none=True)
    created_at = fields.DateTime()


class FeatureGuideSchema(ResponseSchema):
    title = fields.String()
    meaning = fields.String()
    care_tips = fields.List(fields.String())
    review = fields.Nested(ReviewSchema, allow_none=True)


class FeatureCardSchema(ResponseSchema):
    feature = fields.String(metadata={"description": "A key of the profile, as `curlPattern`."})
    value = fields.String()
    needs_check = fields.Boolean(
        metadata={"description": "A low-confidence scan value that the user has not confirmed."}
    )
    guide = fields.Nested(FeatureGuideSchema, allow_none=True)


class HairProfileSchema(ProfileVersionSchema):
    cards = fields.List(fields.Nested(FeatureCardSchema))

    def get_attribute(self, obj: HairProfile, attr: str, default: Any) -> Any:
        if attr == "cards":
            return list_feature_cards(obj)
        return super().get_attribute(obj, attr, default)


class HistoryQuerySchema(RequestSchema):
    before_version = fields.Integer(load_default=None, validate=validate.Range(1, MAX_VERSION))


class ProfileChangeSchema(ResponseSchema):
    feature = fields.String(metadata={"description": "A key of the profile, as `porosity`."})
    previous_value = fields.String()
    value = fields.String()


class HistoryEntrySchema(ResponseSchema):
    profile = fields.Nested(ProfileVersionSchema)
    changes = fields.List(fields.Nested(ProfileChangeSchema))


class HistoryPageSchema(ResponseSchema):
    entries = fields.List(fields.Nested(HistoryEntrySchema))
    next_before_version = fields.Integer(allow_none=True)
