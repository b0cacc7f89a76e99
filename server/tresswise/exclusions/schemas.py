from marshmallow import fields, validate

from tresswise.ingredients.schemas import EXCLUSION_GROUP_NAMES, IngredientSummarySchema
from tresswise.schemas import RequestSchema, ResponseSchema

MAX_EXCLUDED_INGREDIENT_COUNT = 200


class ExclusionsUpdateSchema(RequestSchema):
    groups = fields.List(
        fields.String(validate=validate.OneOf(EXCLUSION_GROUP_NAMES)), required=True
    )
    ingredient_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(
            max=MAX_EXCLUDED_INGREDIENT_COUNT, error="You can exclude up to {max} ingredients."
        ),
    )


class ExclusionsSchema(ResponseSchema):
    groups = fields.List(fields.String(validate=validate.OneOf(EXCLUSION_GROUP_NAMES)))
    ingredients = fields.List(fields.Nested(IngredientSummarySchema))
