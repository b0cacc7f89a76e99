from typing import Any

import wtforms
from flask import request
from wtforms.validators import InputRequired

from tresswise.addresses.countries import COUNTRY_NAMES
from tresswise.admin.edit_view import EditView
from tresswise.admin.fields import PriceField, WholeNumberField
from tresswise.admin.formatting import get_country_name
from tresswise.admin.forms import RecordForm
from tresswise.admin.list_view import Condition
from tresswise.audit.models import SubjectType
from tresswise.database import db
from tresswise.shipping.models import ShippingRate

MAX_DELIVERY_DAYS = 120


class ShippingRateForm(RecordForm):
    sections = {"Rate": ("country", "price_minor"), "Delivery": ("min_days", "max_days")}

    country = wtforms.SelectField(
        "Country",
        [InputRequired("Choose one.")],
        choices=[("", "Choose…"), *sorted(COUNTRY_NAMES.items(), key=lambda item: item[1])],
    )
    price_minor = PriceField(
        "Price",
        allows_zero=True,
        validators=[InputRequired("Enter a price, or 0 for free shipping.")],
        description="For one parcel. 0 is free shipping.",
    )
    min_days = WholeNumberField("Fewest working days", minimum=1, maximum=MAX_DELIVERY_DAYS)
    max_days = WholeNumberField("Most working days", minimum=1, maximum=MAX_DELIVERY_DAYS)

    def __init__(self, formdata: object = None, record: ShippingRate | None = None) -> None:
        super().__init__(formdata, record)
        if record:
            del self.country

    def validate_country(self, field: wtforms.SelectField) -> None:
        if not field.errors and db.session.get(ShippingRate, field.data) is not None:
            raise wtforms.ValidationError("This country already has a rate.")

    def validate_price_minor(self, field: PriceField) -> None:
        if field.data is None and not field.errors:
            raise wtforms.ValidationError("Enter a price, or 0 for free shipping.")

    def validate_max_days(self, field: WholeNumberField) -> None:
        if field.data and self.min_days.data and field.data < self.min_days.data:
            raise wtforms.ValidationError("This can't be below the fewest days.")


class ShippingRateView(EditView):
    model_class = ShippingRate
    form = ShippingRateForm
    subject_type = SubjectType.SHIPPING_RATE
    noun = "shipping rate"

    column_list = ("country", "price_minor", "min_days")
    column_labels = {"price_minor": "Price", "min_days": "Delivery"}
    page_size = len(COUNTRY_NAMES)

    def get_list(self, *args: Any, **kwargs: Any) -> Any:
        """All rates fit on one page, in the order of their countries' names."""
        rates = sorted(self.get_query(), key=self.get_record_name)
        return len(rates), rates

    def build_key_condition(self) -> Condition:
        return ShippingRate.country == request.args.get("id", "")

    def get_record_name(self, record: ShippingRate) -> str:
        return get_country_name(record.country)

    def is_deletable(self, record: ShippingRate) -> bool:
        return True
