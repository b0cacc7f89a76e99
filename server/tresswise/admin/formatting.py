"""Formats values for pages and for the audit log. Times are in UTC."""

from collections.abc import Callable
from datetime import UTC, date, datetime

from flask import current_app

from tresswise.addresses.countries import COUNTRY_NAMES
from tresswise.admin.vocabulary import get_label
from tresswise.money import format_money


def get_store_currency() -> str:
    return current_app.config["STORE_CURRENCY"]


def format_price(amount_minor: int, currency: str | None = None) -> str:
    return format_money(amount_minor, currency or get_store_currency())


def format_date(value: date) -> str:
    if isinstance(value, datetime):
        value = value.astimezone(UTC)
    return f"{value.day} {value:%b %Y}"


def format_time(value: datetime) -> str:
    return f"{format_date(value)}, {value.astimezone(UTC):%H:%M} UTC"


def format_count(count: int, noun: str = "") -> str:
    """`noun` has a regular plural."""
    return f"{count:,} {noun}{'s' if noun and count != 1 else ''}".strip()


def format_effect(effect: float) -> str:
    return f"{effect:+g}".replace("-", "−") if effect else "0"


def get_country_name(code: str) -> str:
    return COUNTRY_NAMES.get(code, code)


TEMPLATE_FILTERS: dict[str, Callable[..., str]] = {
    "country": get_country_name,
    "date": format_date,
    "effect": format_effect,
    "label": get_label,
    "price": format_price,
    "quantity": format_count,
    "time": format_time,
}
