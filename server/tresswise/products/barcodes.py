"""GS1 barcodes: EAN-13, EAN-8, UPC-A and UPC-E."""

GTIN_LENGTH = 14


def has_valid_check_digit(barcode: str) -> bool:
    digits = [int(character) for character in reversed(barcode)]
    return (sum(digits[0::2]) + 3 * sum(digits[1::2])) % 10 == 0


def expand_upc_e(barcode: str) -> str:
    """Restore the zeros that an eight-digit UPC-E suppresses, giving its UPC-A."""
    number_system, body, mode, check_digit = barcode[0], barcode[1:6], barcode[6], barcode[7]
    if mode in "012":
        expanded_body = f"{body[:2]}{mode}0000{body[2:]}"
    elif mode in "34":
        expanded_body = f"{body[: int(mode)]}00000{body[int(mode) :]}"
    else:
        expanded_body = f"{body}0000{mode}"
    return f"{number_system}{expanded_body}{check_digit}"


def convert_to_gtin(barcode: str) -> str:
    """Return the 14-digit form that all encodings of the digits in `barcode` share."""
    # Eight digits are otherwise an EAN-8.
    if len(barcode) == 8 and barcode[0] in "01" and has_valid_check_digit(expand_upc_e(barcode)):
        barcode = expand_upc_e(barcode)
    return barcode.zfill(GTIN_LENGTH)
