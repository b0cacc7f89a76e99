from marshmallow import fields, validate

from tresswise.matching.analysis import JourneyStatus
from tresswise.matching.features import FEATURE_LEVELS
from tresswise.schemas import ResponseSchema

NO_MATCH_DESCRIPTION = "Null for a guest, without a hair profile, or if no entry is recognized."


class MatchSummarySchema(ResponseSchema):
    score = fields.Integer(metadata={"description": "0 to 100, after any Journey deduction."})
    profile_version = fields.Integer()
    is_lower_confidence = fields.Boolean()


class ReasonSchema(ResponseSchema):
    ingredient_id = fields.UUID()
    text = fields.String()


class MatchSchema(MatchSummarySchema):
    unknown_features = fields.List(fields.String(validate=validate.OneOf(list(FEATURE_LEVELS))))
    positive_reasons = fields.List(fields.Nested(ReasonSchema))
    negative_reasons = fields.List(fields.Nested(ReasonSchema))
    journey_deduction_points = fields.Integer()


class LabelFlagsSchema(ResponseSchema):
    journey_status = fields.Enum(JourneyStatus, by_value=True)
    journey_avoid_count = fields.Integer()
    is_journey_active = fields.Boolean()
    is_banned_in_eu = fields.Boolean()
    is_fully_recognized = fields.Boolean()
    has_excluded_ingredient = fields.Boolean()


class LabelEntrySchema(ResponseSchema):
    raw_text = fields.String()
    is_corrected = fields.Boolean()
    is_may_contain = fields.Boolean()
    ingredient_id = fields.UUID(allow_none=True)
    inci_name = fields.String(allow_none=True, metadata={"description": "Null if unrecognized."})
    display_name = fields.String()
    function = fields.String(allow_none=True)
    safety_score = fields.Integer(allow_none=True)
    journey_avoid = fields.Boolean()
    banned_in_eu = fields.Boolean()
    is_excluded = fields.Boolean()


class LabelAnalysisSchema(LabelFlagsSchema):
    ingredients = fields.List(fields.Nested(LabelEntrySchema))
    has_exclusions = fields.Boolean(metadata={"description": "The user excludes something."})
    match = fields.Nested(
        MatchSchema, allow_none=True, metadata={"description": NO_MATCH_DESCRIPTION}
    )
