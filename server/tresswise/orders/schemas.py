from flask import current_app
from marshmallow import ValidationError, fields, validate

from tresswise.addresses.schemas import PostalAddressSchema
from tresswise.carts.schemas import CartSchema, LineProductSchema
from tresswise.orders.models import OrderEventType, OrderStatus
from tresswise.payments.gateway import RefundStatus
from tresswise.schemas import RequestSchema, ResponseSchema, Text

MAX_BIGINT = 2**63 - 1


def validate_return_url(url: str) -> None:
    prefixes = tuple(f"{scheme}://" for scheme in current_app.config["APP_URL_SCHEMES"])
    if not url.startswith(prefixes) or not url.isprintable():
        raise ValidationError("Must be a link into the app.")


class QuoteQuerySchema(RequestSchema):
    address_id = fields.UUID(load_default=None, allow_none=False)


class ShippingQuoteSchema(ResponseSchema):
    price_minor = fields.Integer()
    min_days = fields.Integer()
    max_days = fields.Integer()


class QuoteSchema(ResponseSchema):
    cart = fields.Nested(CartSchema)
    shipping = fields.Nested(
        ShippingQuoteSchema,
        allow_none=True,
        metadata={"description": "Null without an address, or if its country has no rate."},
    )
    total_minor = fields.Integer(allow_none=True)
    is_payment_available = fields.Boolean()


class OrderHeadersSchema(RequestSchema):
    idempotency_key = fields.UUID(
        data_key="Idempotency-Key",
        required=True,
        metadata={"description": "A repeated key returns the order that it first created."},
    )


class OrderRequestSchema(RequestSchema):
    address_id = fields.UUID(required=True)
    expected_total_minor = fields.Integer(
        strict=True,
        required=True,
        validate=validate.Range(0, MAX_BIGINT),
        metadata={"description": "The total that the shopper saw. It is compared, never charged."},
    )


class OrderListQuerySchema(RequestSchema):
    cursor = fields.Integer(
        load_default=None, allow_none=False, validate=validate.Range(0, MAX_BIGINT)
    )


class PaymentPageRequestSchema(RequestSchema):
    return_url = Text(max_length=255, required=True, validate=validate_return_url)


class PaymentPageSchema(ResponseSchema):
    page_url = fields.String()


class OrderItemSchema(ResponseSchema):
    product = fields.Nested(LineProductSchema)
    name = fields.String(metadata={"description": "As sold; `product` has the current name."})
    brand = fields.String()
    quantity = fields.Integer()
    price_minor = fields.Integer()
    total_minor = fields.Integer()


class OrderEventSchema(ResponseSchema):
    type = fields.Enum(OrderEventType, by_value=True)
    status = fields.Enum(OrderStatus, by_value=True)
    created_at = fields.DateTime()


class RefundSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(RefundStatus, by_value=True)
    amount_minor = fields.Integer()
    currency = fields.String()


class OrderSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.String()
    status = fields.Enum(OrderStatus, by_value=True)
    items = fields.List(fields.Nested(OrderItemSchema))
    subtotal_minor = fields.Integer()
    shipping_minor = fields.Integer()
    total_minor = fields.Integer()
    currency = fields.String()
    address = fields.Nested(PostalAddressSchema)
    payment_ref = fields.String(allow_none=True)
    is_payment_processing = fields.Boolean()
    tracking_number = fields.String(allow_none=True)
    events = fields.List(fields.Nested(OrderEventSchema))
    refunds = fields.List(fields.Nested(RefundSchema))
    can_cancel = fields.Boolean()
    cancellable_until = fields.DateTime(allow_none=True)
    expires_at = fields.DateTime(metadata={"description": "When the order fails if still unpaid."})
    created_at = fields.DateTime()


class OrderPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(OrderSchema))
    next_cursor = fields.Integer(allow_none=True)
