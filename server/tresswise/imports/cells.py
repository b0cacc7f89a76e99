"""Converts the text of one cell. Each error's message is written for an editor."""

import re
import uuid
from decimal import Decimal

from babel.numbers import get_currency_precision, get_currency_symbol

from tresswise.labels.normalization import normalize_name
from tresswise.products.barcodes import GTIN_LENGTH, convert_to_gtin, has_valid_check_digit
from tresswise.products.models import MAX_STOCK, ProductCategory
from tresswise.schemas import UNSTORABLE_CHARACTER

MAX_PRICE_MINOR = 100_000_000
MAX_PACK_SIZE_ML = 25_000
MAX_QUOTED_LENGTH = 40

# Besides our own names, the categories of Open Beauty Facts' taxonomy. Plurals are implied.
CATEGORY_NAMES = {
    ProductCategory.SHAMPOO: "shampoo, hair shampoo, solid shampoo, anti dandruff shampoo, "
    "shampooing, shampoing",
    ProductCategory.CONDITIONER: "conditioner, hair conditioner, apres shampooing, apres shampoing",
    ProductCategory.MASK: "mask, hair mask, deep conditioner, masque capillaire, "
    "masques capillaire",
    ProductCategory.LEAVE_IN: "leave in, leave in conditioner",
    ProductCategory.STYLER: "styler, styling, hair styling, styling product, hair gel, hair spray, "
    "hair mousse, hair wax, hair lacquer",
    ProductCategory.OIL: "oil, hair oil",
}
CATEGORIES_BY_KEY = {
    name.replace(" ", "") + plural: category
    for category, names in CATEGORY_NAMES.items()
    for name in names.split(",")
    for plural in ("", "s")
}
BOOLEANS = dict.fromkeys(("yes", "y", "true", "1"), True) | dict.fromkeys(
    ("no", "n", "false", "0"), False
)
MILLILITERS_BY_UNIT: dict[str, int | Decimal] = {
    "": 1,
    "ml": 1,
    "cl": 10,
    "l": 1000,
    "fl oz": Decimal("29.5735"),
}

_SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?e\+?\d+", re.IGNORECASE)
_BARCODE = re.compile(r"""(?:'|=")?([0-9][0-9\s-]*)(?:[.,]0+)?"?""")
_NUMBER = re.compile(
    r"(?P<whole>[0-9]*|[1-9][0-9]{0,2}(?P<group>[.,'’\s])[0-9]{3}(?:(?P=group)[0-9]{3})*)"
    r"(?:(?!(?P=group))[.,](?P<fraction>[0-9]+))?"
)
_THOUSANDS_OR_DECIMALS = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
_AMOUNT_WITH_UNIT = re.compile(r"([^\d.,-]*)([\d.,'’\s]*\d)(\D*)")


class CellError(Exception):
    pass


def quote_cell(text: str) -> str:
    text = UNSTORABLE_CHARACTER.sub("", " ".join(text.split()))
    return f'"{text[:MAX_QUOTED_LENGTH]}…"' if len(text) > MAX_QUOTED_LENGTH else f'"{text}"'


def parse_text(text: str, title: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellError(f"The {title} is longer than {max_length:,} characters.")
    if UNSTORABLE_CHARACTER.search(text):
        raise CellError(f"The {title} contains a character that can't be stored.")
    return text


def parse_id(text: str) -> str:
    try:
        return str(uuid.UUID(text))
    except ValueError:
        raise CellError(f"The Tresswise ID {quote_cell(text)} is not valid.") from None


def parse_barcode(text: str) -> str:
    match = _BARCODE.fullmatch(text)
    digits = re.sub(r"\D", "", match[1]) if match else ""
    is_rounded = len(digits) > 11 and digits.endswith("0" * 7) and not is_barcode_valid(digits)
    if is_rounded or _SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(
            f"A spreadsheet rounded the barcode to {quote_cell(text)}. "
            "Format the column as text and enter it again."
        )
    if not digits.strip("0") or len(digits) > GTIN_LENGTH:
        raise CellError(f"The barcode {quote_cell(text)} is not a number of up to 14 digits.")
    return digits


def is_barcode_valid(barcode: str) -> bool:
    return has_valid_check_digit(convert_to_gtin(barcode))


def parse_category(text: str) -> ProductCategory:
    """Read one name, or a list of tags that runs from general to specific."""
    for tag in reversed(re.split(r"[,;>|]", text)):
        key = normalize_name(tag.rpartition(":")[2]).replace(" ", "")
        if key in CATEGORIES_BY_KEY:
            return CATEGORIES_BY_KEY[key]
        if key.startswith("dryshampoo"):  # Its parent tag is "shampoos".
            break
    names = ", ".join(ProductCategory).replace("_", "-")
    raise CellError(f"The category {quote_cell(text)} is not one of {names}.")


def parse_boolean(text: str, title: str) -> bool:
    if text.lower() not in BOOLEANS:
        raise CellError(f"The {title} value {quote_cell(text)} is not yes or no.")
    return BOOLEANS[text.lower()]


def parse_price(text: str, currency: str) -> int:
    """Return the price in minor units of `currency`."""
    match = _AMOUNT_WITH_UNIT.fullmatch(text)
    if match is None:
        raise CellError(f"The price {quote_cell(text)} is not a positive number.")
    unit = f"{match[1]}{match[3]}".strip().upper()
    symbol = get_currency_symbol(currency, "en").upper()
    if unit not in ("", currency, symbol, symbol[-1]):
        raise CellError(f"The price {quote_cell(text)} is not a number in {currency}.")
    precision = get_currency_precision(currency)
    digits = match[2].strip()
    if precision and _THOUSANDS_OR_DECIMALS.fullmatch(digits) and precision != 3:
        raise CellError(
            f"The price {quote_cell(text)} could have thousands or decimals. "
            f"Write it with {precision} decimals."
        )
    amount = _parse_number(digits, prefers_thousands=precision == 0)
    if amount is None or not 0 < amount.scaleb(precision) <= MAX_PRICE_MINOR:
        raise CellError(f"The price {quote_cell(text)} is not a positive number within range.")
    if amount.scaleb(precision) % 1:
        raise CellError(f"The price {quote_cell(text)} has more than {precision} decimals.")
    return int(amount.scaleb(precision))


def parse_stock(text: str) -> int:
    amount = _parse_number(text, prefers_thousands=True)
    if amount is None or amount > MAX_STOCK or amount % 1:
        raise CellError(
            f"The stock {quote_cell(text)} is not a whole number from 0 to {MAX_STOCK:,}."
        )
    return int(amount)


def parse_pack_size(text: str) -> int | None:
    """Return the size in milliliters, or None when `text` is not a volume."""
    match = _AMOUNT_WITH_UNIT.fullmatch(text)
    if match is None or match[1].strip():
        return None
    factor = MILLILITERS_BY_UNIT.get(normalize_name(match[3]).removesuffix(" e"))
    amount = _parse_number(match[2].strip(), prefers_thousands=factor == 1)
    if factor is None or amount is None or not 1 <= amount * factor <= MAX_PACK_SIZE_ML:
        return None
    return round(amount * factor)


def _parse_number(text: str, *, prefers_thousands: bool) -> Decimal | None:
    """Read either decimal mark. `prefers_thousands` settles the one unclear form, "1,250"."""
    if prefers_thousands and _THOUSANDS_OR_DECIMALS.fullmatch(text):
        return Decimal(re.sub(r"\D", "", text))
    match = _NUMBER.fullmatch(text)
    if match is None or not text:
        return None
    whole_digits = re.sub(r"\D", "", match["whole"])
    return Decimal(f"{whole_digits or 0}.{match['fraction'] or 0}")
