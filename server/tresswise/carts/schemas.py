from marshmallow import fields, validate

from tresswise.carts.models import MAX_QUANTITY
from tresswise.media.schemas import ImageSchema
from tresswise.products.models import ProductCategory
from tresswise.schemas import RequestSchema, ResponseSchema

QUANTITY_RANGE = validate.Range(1, MAX_QUANTITY, error="Choose a quantity from {min} to {max}.")


class CartAdditionSchema(RequestSchema):
    product_id = fields.UUID(required=True)
    quantity = fields.Integer(strict=True, load_default=1, validate=QUANTITY_RANGE)


class CartQuantitySchema(RequestSchema):
    quantity = fields.Integer(strict=True, required=True, validate=QUANTITY_RANGE)


class LineProductSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    brand = fields.String()
    category = fields.Enum(ProductCategory, by_value=True)
    image = fields.Nested(ImageSchema, allow_none=True)
    pack_size_ml = fields.Integer(allow_none=True)


class CartLineSchema(ResponseSchema):
    product = fields.Nested(LineProductSchema)
    quantity = fields.Integer()
    available_quantity = fields.Integer(metadata={"description": f"At most {MAX_QUANTITY}."})
    price_minor = fields.Integer(allow_none=True, metadata={"description": "Null if not for sale."})
    total_minor = fields.Integer()
    stock_problem = fields.String(
        allow_none=True, metadata={"description": 'Text such as "Only 3 available".'}
    )


class CartSchema(ResponseSchema):
    lines = fields.List(fields.Nested(CartLineSchema))
    item_count = fields.Integer()
    subtotal_minor = fields.Integer()
    currency = fields.String()
    can_check_out = fields.Boolean()
    unpaid_order_id = fields.UUID(allow_none=True)
