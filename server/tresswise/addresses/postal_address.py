"""The value that an address book entry and an order's copy of it share."""

import re
from dataclasses import dataclass, replace

from tresswise.addresses.countries import AddressField, CountryRules, get_country_rules
from tresswise.addresses.postal_codes import normalize_postal_code
from tresswise.errors import InvalidFieldsError
from tresswise.schemas import convert_to_camel_case


@dataclass(frozen=True)
class PostalAddress:
    name: str
    line1: str
    country: str
    line2: str | None = None
    city: str | None = None
    region: str | None = None
    postal_code: str | None = None

    @property
    def lines(self) -> list[str]:
        """The lines below the recipient's name, in the country's order."""
        rules = get_country_rules(self.country)
        street_lines = [self.line1, self.line2, None if rules.get_field("city") else self.city]
        values = {
            "%A": "\n".join(filter(None, street_lines)),
            "%C": self.city,
            "%S": find_region_name(self.region, rules),
            "%Z": self.postal_code,
            "%n": "\n",
        }
        # Some layouts expect a region's abbreviation, which needs no comma before it.
        layout = rules.layout.replace("%C %S", "%C, %S")
        if not self.postal_code:
            layout = layout.replace(f"{rules.postal_code_prefix}%Z", "")
        text = re.sub("%.", lambda placeholder: values.get(placeholder[0]) or "", layout)
        lines = [" ".join(line.split()).strip(" ,-/") for line in text.split("\n")]
        return [*filter(None, lines), rules.name]


def find_region_name(region_code: str | None, rules: CountryRules) -> str | None:
    field = rules.get_field("region")
    regions = field.options if field else ()
    return next((region.name for region in regions if region.code == region_code), region_code)


def normalize_field(field: AddressField, value: str, rules: CountryRules) -> str | None:
    """Return None when `value` is invalid in the country."""
    if field.name == "postal_code":
        return normalize_postal_code(value, rules)
    if field.options:
        return rules.region_codes_by_spelling.get(value.casefold())
    return value


def describe_invalid_field(field: AddressField) -> str:
    if field.options:
        return "Choose one from the list."
    return f"Check this. It should look like {field.example}." if field.example else "Check this."


def normalize_address(address: PostalAddress) -> PostalAddress:
    """Apply the country's rules or raise InvalidFieldsError. Name and street stay as typed."""
    rules = get_country_rules(address.country)
    values = {"city": address.city or None, "region": None, "postal_code": None}
    messages = {}
    for field in rules.address_fields:
        if typed_value := getattr(address, field.name):
            values[field.name] = normalize_field(field, typed_value, rules)
            if values[field.name] is None:
                messages[convert_to_camel_case(field.name)] = [describe_invalid_field(field)]
        elif field.is_required:
            messages[convert_to_camel_case(field.name)] = ["Required."]
    if messages:
        raise InvalidFieldsError(messages)
    return replace(
        address,
        line2=address.line2 or None,
        city=values["city"],
        region=values["region"],
        postal_code=values["postal_code"],
    )
