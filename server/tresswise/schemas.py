"""Base schemas and fields that give every endpoint the same JSON conventions."""

import re
from typing import Any

from marshmallow import Schema, fields, validate

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class RequestSchema(Schema):
    """Maps camelCase JSON keys to snake_case names."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """A reply always holds every key; a field that can be null declares `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Faster than marshmallow's accessor, which also resolves dotted paths and indexes."""
        return obj.get(attr, default) if isinstance(obj, dict) else getattr(obj, attr, default)


class Text(fields.String):
    """User-entered text: stripped of surrounding whitespace, bounded, and storable."""

    default_error_messages = {"unstorable": "Contains a character that we can't store."}

    def __init__(self, *, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(
            validate.Length(max=max_length, error=f"Use at most {max_length:,} characters.")
        )
        if min_length:
            message = "Required." if min_length == 1 else f"Use at least {min_length} characters."
            self.validators.append(validate.Length(min=min_length, error=message))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if UNSTORABLE_CHARACTER.search(text):
            raise self.make_error("unstorable")
        return text.strip()


class ErrorSchema(ResponseSchema):
    code = fields.String(metadata={"description": "Stable identifier, such as `no_hair`."})
    message = fields.String(metadata={"description": "Text that the app can show."})
    details = fields.Dict(
        metadata={"description": "For `validation_failed`, `fields` maps names to messages."}
    )


class ReviewSchema(ResponseSchema):
    reviewer_name = fields.String()
    reviewer_credential = fields.String()
    reviewed_on = fields.Date()
