"""Form fields that read and write values as editors type them."""

import enum
import re
from collections.abc import Iterable
from datetime import UTC, date, datetime
from typing import Any

import wtforms
from wtforms import ValidationError, widgets
from wtforms.validators import DataRequired, InputRequired, NumberRange, Optional

from tresswise.admin.formatting import format_date, format_price, format_time, get_store_currency
from tresswise.admin.vocabulary import get_label
from tresswise.imports.cells import CellError, parse_price
from tresswise.money import convert_to_major_units
from tresswise.schemas import UNSTORABLE_CHARACTER

REQUIRED_MESSAGE = "Fill this in."
ZERO_PRICE = re.compile(r"0+([.,]0+)?")


def clean_text(text: str | None) -> str:
    """Browsers submit line breaks as CRLF, which must not count as an edit."""
    return "\n".join(UNSTORABLE_CHARACTER.sub("", text or "").splitlines()).strip()


class TextField(wtforms.StringField):
    """A line of text or, with `rows`, a box. An empty one is stored as `empty_value`."""

    def __init__(
        self,
        label: str,
        *,
        max_length: int,
        is_required: bool = False,
        rows: int | None = None,
        empty_value: str | None = None,
        **kwargs: Any,
    ) -> None:
        if rows:
            kwargs.update(widget=widgets.TextArea(), render_kw={"rows": rows})
        super().__init__(
            label,
            [DataRequired(REQUIRED_MESSAGE)] if is_required else [],
            filters=[lambda text: clean_text(text) or empty_value],
            **kwargs,
        )
        self.max_length = max_length
        self.is_wide = bool(rows)

    def pre_validate(self, form: wtforms.form.BaseForm) -> None:
        # The Length validator sets `maxlength`, with which browsers silently cut pasted text.
        if len(self.data or "") > self.max_length:
            raise wtforms.validators.StopValidation(f"Use at most {self.max_length:,} characters.")


class WholeNumberField(wtforms.IntegerField):
    def __init__(
        self, label: str, *, minimum: int, maximum: int, is_required: bool = True, **kwargs: Any
    ) -> None:
        message = f"Enter a whole number from {minimum:,} to {maximum:,}."
        presence = InputRequired(message) if is_required else Optional()
        super().__init__(label, [presence, NumberRange(minimum, maximum, message)], **kwargs)

    def process_formdata(self, valuelist: list[Any]) -> None:
        try:
            super().process_formdata(valuelist)
        except ValueError:
            self.data = None  # NumberRange reports it.


class PriceField(wtforms.Field):
    """Typed in the store's currency; `data` is in minor units."""

    widget = widgets.TextInput()

    def __init__(self, label: str, *, allows_zero: bool = False, **kwargs: Any) -> None:
        super().__init__(
            f"{label} ({get_store_currency()})", render_kw={"inputmode": "decimal"}, **kwargs
        )
        self.allows_zero = allows_zero

    def _value(self) -> str:
        if self.raw_data:
            return self.raw_data[0]
        if self.data is None:
            return ""
        return str(convert_to_major_units(self.data, get_store_currency()))

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = clean_text(valuelist[0]) if valuelist else ""
        if not text:
            self.data = None
        elif self.allows_zero and ZERO_PRICE.fullmatch(text):
            self.data = 0
        else:
            try:
                self.data = parse_price(text, get_store_currency())
            except CellError as error:
                raise ValidationError(str(error)) from None


class UtcTimeField(wtforms.DateTimeLocalField):
    """To the minute. `data` is an aware datetime."""

    def __init__(self, label: str, **kwargs: Any) -> None:
        super().__init__(f"{label} (UTC)", [Optional()], format="%Y-%m-%dT%H:%M", **kwargs)

    def process_data(self, value: datetime | None) -> None:
        self.data = value.astimezone(UTC).replace(second=0, microsecond=0) if value else None

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        super().process_formdata(valuelist)
        if self.data:
            self.data = self.data.replace(tzinfo=UTC)
            if not 2000 <= self.data.year <= 2100:
                raise ValidationError("Enter a year from 2000 to 2100.")


class CheckboxListField(wtforms.SelectMultipleField):
    widget = widgets.ListWidget(prefix_label=False)
    option_widget = widgets.CheckboxInput()


def list_choices(members: Iterable[str]) -> list[tuple[str, str]]:
    return [(str(member), get_label(member)) for member in members]


def create_enum_field(label: str, enum_class: type[enum.StrEnum], **kwargs: Any) -> Any:
    return wtforms.SelectField(
        label,
        [InputRequired("Choose one.")],
        choices=[("", "Choose…"), *list_choices(enum_class)],
        coerce=lambda value: enum_class(value) if value else None,
        **kwargs,
    )


def convert_optional_choice(value: object) -> str:
    """The `coerce` of a select whose empty choice stands for null."""
    return "" if value is None else str(value)


def describe_field(field: wtforms.Field) -> str:
    """Return the field's value as an editor reads it."""
    if isinstance(field, wtforms.BooleanField):
        return "Yes" if field.data else "No"
    if isinstance(field, wtforms.SelectField):
        return ", ".join(label for _, label, is_selected, _ in field.iter_choices() if is_selected)
    if field.data is None:
        return ""
    if isinstance(field, PriceField):
        return format_price(field.data)
    if isinstance(field.data, datetime):
        return format_time(field.data)
    if isinstance(field.data, date):
        return format_date(field.data)
    return str(field.data)
