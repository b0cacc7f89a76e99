"""Amounts are stored as integers in the currency's minor unit."""

from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_currency_precision(currency))


def format_money(amount_minor: int, currency: str) -> str:
    return format_currency(convert_to_major_units(amount_minor, currency), currency, locale="en_GB")
