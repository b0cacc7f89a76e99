from typing import Any

from marshmallow import ValidationError, fields, post_load

from tresswise.addresses.countries import COUNTRY_NAMES
from tresswise.addresses.postal_address import PostalAddress
from tresswise.schemas import RequestSchema, ResponseSchema, Text, convert_to_camel_case

MAX_LINE_LENGTH = 120


class SingleLineText(Text):
    """Pasted line breaks and runs of whitespace become one space."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return " ".join(super()._deserialize(value, *args, **kwargs).split())


def validate_country(code: str) -> None:
    if code.upper() not in COUNTRY_NAMES:
        raise ValidationError("Choose a country from the list.")


class AddressInputSchema(RequestSchema):
    name = SingleLineText(max_length=MAX_LINE_LENGTH, min_length=1, required=True)
    line1 = SingleLineText(max_length=MAX_LINE_LENGTH, min_length=1, required=True)
    line2 = SingleLineText(max_length=MAX_LINE_LENGTH, allow_none=True)
    city = SingleLineText(max_length=MAX_LINE_LENGTH, allow_none=True)
    region = SingleLineText(max_length=MAX_LINE_LENGTH, allow_none=True)
    postal_code = SingleLineText(max_length=20, allow_none=True)
    country = Text(max_length=2, required=True, validate=validate_country, post_load=str.upper)

    @post_load
    def build_postal_address(self, values: dict[str, Any], **_options: Any) -> PostalAddress:
        return PostalAddress(**values)


class PostalAddressSchema(ResponseSchema):
    name = fields.String()
    line1 = fields.String()
    line2 = fields.String(allow_none=True)
    city = fields.String(allow_none=True)
    region = fields.String(allow_none=True)
    postal_code = fields.String(allow_none=True)
    country = fields.String()
    lines = fields.List(
        fields.String(), metadata={"description": "The lines below the name, for display."}
    )


class AddressSchema(PostalAddressSchema):
    id = fields.UUID()


class AddressListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AddressSchema))


class CountrySchema(ResponseSchema):
    code = fields.String()
    name = fields.String()
    has_shipping = fields.Boolean()


class CountryListSchema(ResponseSchema):
    items = fields.List(fields.Nested(CountrySchema))


class RegionSchema(ResponseSchema):
    code = fields.String()
    name = fields.String()


class AddressFieldSchema(ResponseSchema):
    name = fields.Function(
        lambda field: convert_to_camel_case(field.name),
        metadata={"type": "string", "enum": ["city", "region", "postalCode"]},
    )
    label = fields.String()
    is_required = fields.Boolean()
    example = fields.String(allow_none=True)
    options = fields.List(fields.Nested(RegionSchema))


class CountryRulesSchema(ResponseSchema):
    code = fields.String()
    name = fields.String()
    address_fields = fields.List(fields.Nested(AddressFieldSchema))
