from datetime import date

from marshmallow import fields, validate

from tresswise.labels.parser import MAX_LABEL_LENGTH
from tresswise.products.models import MAX_BRAND_LENGTH, MAX_NAME_LENGTH, ProductCategory
from tresswise.products.schemas import Barcode, ProductSummarySchema
from tresswise.schemas import RequestSchema, ResponseSchema, Text
from tresswise.shelf.forecast import Confidence
from tresswise.shelf.models import ShelfStatus

DATE_RANGE = validate.Range(min=date(2000, 1, 1), error="Choose a more recent date.")
PACK_SIZE_RANGE = validate.Range(1, 5000, error="Enter a size from 1 to 5,000 ml.")


class ShelfItemCreateSchema(RequestSchema):
    product_id = fields.UUID(required=True)
    opened_at = fields.Date(load_default=None, validate=DATE_RANGE)


class PrivateProductCreateSchema(RequestSchema):
    name = Text(min_length=1, max_length=MAX_NAME_LENGTH, required=True)
    brand = Text(max_length=MAX_BRAND_LENGTH, load_default="")
    category = fields.Enum(ProductCategory, by_value=True, required=True)
    label_text = Text(min_length=1, max_length=MAX_LABEL_LENGTH, required=True)
    barcode = Barcode(allow_none=True)
    pack_size_ml = fields.Integer(load_default=None, validate=PACK_SIZE_RANGE)
    opened_at = fields.Date(load_default=None, validate=DATE_RANGE)


class DeliveryCreateSchema(RequestSchema):
    order_id = fields.UUID(required=True)


class ShelfItemUpdateSchema(RequestSchema):
    status = fields.Enum(ShelfStatus, by_value=True)
    opened_at = fields.Date(allow_none=True, validate=DATE_RANGE)
    used_up_at = fields.Date(
        validate=DATE_RANGE, metadata={"description": "For `used_up` only. Defaults to today."}
    )
    pack_size_ml = fields.Integer(allow_none=True, validate=PACK_SIZE_RANGE)
    remaining_percent = fields.Integer(
        validate=validate.Range(1, 100), metadata={"description": "How much is left today."}
    )


class ForecastSchema(ResponseSchema):
    days_left = fields.Integer()
    remaining_percent = fields.Integer()
    is_overdue = fields.Boolean()
    is_running_low = fields.Boolean(metadata={"description": "At most 14 days are left."})
    confidence = fields.Enum(Confidence, by_value=True)
    used_up_count = fields.Integer(
        metadata={"description": "How many used-up packs the estimate rests on."}
    )
    is_corrected = fields.Boolean()
    is_pack_size_assumed = fields.Boolean()


class ShelfItemSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(ShelfStatus, by_value=True)
    opened_at = fields.Date(allow_none=True)
    used_up_at = fields.Date(allow_none=True)
    pack_size_ml = fields.Integer(allow_none=True)
    order_id = fields.UUID(allow_none=True)
    product = fields.Nested(ProductSummarySchema)
    expected_empty_at = fields.Date(allow_none=True)
    forecast = fields.Nested(
        ForecastSchema, allow_none=True, metadata={"description": "Null unless opened and in use."}
    )


class ShelfSchema(ResponseSchema):
    items = fields.List(fields.Nested(ShelfItemSchema))
    finish_first_item_ids = fields.List(
        fields.UUID(),
        metadata={"description": "The items that hold back recommendations, one per category."},
    )
