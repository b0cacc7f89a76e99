from marshmallow import fields, validate

from tresswise.ingredients.models import ExclusionGroup
from tresswise.schemas import RequestSchema, ResponseSchema, ReviewSchema, Text

EXCLUSION_GROUP_NAMES = [group.value for group in ExclusionGroup]


class IngredientSearchSchema(RequestSchema):
    search = Text(min_length=1, max_length=100, required=True)


class IngredientSummarySchema(ResponseSchema):
    id = fields.UUID()
    inci_name = fields.String()
    display_name = fields.String()
    function = fields.String()
    safety_score = fields.Integer(
        allow_none=True, metadata={"description": "1 to 10, where 10 is safest; null if not rated."}
    )
    journey_avoid = fields.Boolean()
    banned_in_eu = fields.Boolean()


class IngredientListSchema(ResponseSchema):
    ingredients = fields.List(fields.Nested(IngredientSummarySchema))


class RubricRowSchema(ResponseSchema):
    key = fields.String()
    score = fields.Integer()
    title = fields.String()
    description = fields.String()


class SafetyRubricSchema(ResponseSchema):
    rows = fields.List(fields.Nested(RubricRowSchema))


class IngredientSchema(IngredientSummarySchema):
    class_name = fields.String(allow_none=True)
    aliases = fields.List(fields.String())
    explanation = fields.String(allow_none=True)
    avoid_reason = fields.String(allow_none=True)
    exclusion_groups = fields.List(fields.String(validate=validate.OneOf(EXCLUSION_GROUP_NAMES)))
    safety_basis = fields.Nested(RubricRowSchema, allow_none=True)
    good_for = fields.Dict(keys=fields.String(), values=fields.Float())
    review = fields.Nested(ReviewSchema, allow_none=True)
    class_review = fields.Nested(
        ReviewSchema, allow_none=True, metadata={"description": "The review of the class's rules."}
    )
