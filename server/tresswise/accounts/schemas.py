import zoneinfo
from functools import cache

from marshmallow import ValidationError, fields

from tresswise.schemas import RequestSchema, ResponseSchema, Text

get_time_zone_names = cache(zoneinfo.available_timezones)


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError("Not an IANA time zone name.")


class UserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String(allow_none=True)
    gender = fields.String(allow_none=True)
    chemically_treated = fields.Boolean(
        allow_none=True, metadata={"description": "Null until Profile Setup is complete."}
    )
    time_zone = fields.String()
    order_emails_enabled = fields.Boolean()
    journey_emails_enabled = fields.Boolean()
    run_out_emails_enabled = fields.Boolean()
    created_at = fields.DateTime()


class UserUpdateSchema(RequestSchema):
    display_name = Text(max_length=60, allow_none=True, post_load=lambda text: text or None)
    gender = Text(max_length=60, allow_none=True, post_load=lambda text: text or None)
    chemically_treated = fields.Boolean()
    time_zone = fields.String(validate=validate_time_zone)
    order_emails_enabled = fields.Boolean()
    journey_emails_enabled = fields.Boolean()
    run_out_emails_enabled = fields.Boolean()
