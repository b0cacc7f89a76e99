import codecs

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.product_files import HEADER, MASK, SHAMPOO, build_csv, build_xlsx
from tresswise.imports import tables
from tresswise.imports.product_files import OPEN_BEAUTY_FACTS_CREDIT, read_product_file
from tresswise.imports.tables import ImportFileError

CLEAN_FILE = build_csv(HEADER, SHAMPOO, MASK)


def read_rows(content):
    return read_product_file(content, "EUR").rows


def read_cell(header, text, currency="EUR"):
    cells = {"barcode": MASK[0], "name": "Mask", header: text}
    return read_product_file(build_csv(cells.keys(), cells.values()), currency).rows[0]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_csv(HEADER, SHAMPOO, MASK, delimiter=";"), id="semicolons"),
        pytest.param(build_csv(HEADER, SHAMPOO, MASK, delimiter="\t"), id="tabs"),
        pytest.param(codecs.BOM_UTF8 + CLEAN_FILE, id="byte-order mark"),
        pytest.param(CLEAN_FILE.replace(b"\r\n", b"\r"), id="carriage returns"),
        pytest.param(build_csv([f" {h.upper()}*" for h in HEADER], SHAMPOO, MASK), id="headers"),
        pytest.param(b'"Spring" range; by brand\n\n' + CLEAN_FILE, id="title rows"),
        pytest.param(build_csv(HEADER, [], SHAMPOO, [""] * 7, HEADER, MASK), id="empty rows"),
        pytest.param(build_csv(HEADER[::-1], SHAMPOO[::-1], MASK[::-1]), id="column order"),
        pytest.param(build_xlsx([["Read me"]], [HEADER, SHAMPOO, MASK]), id="second sheet"),
        pytest.param(
            build_xlsx([HEADER, SHAMPOO, [int(MASK[0]), *MASK[1:5], 7.049999999999999, 3.0]]),
            id="numeric cells",
        ),
    ],
)
def test_saved_form_reads_like_clean_file(content):
    expected = [row.values for row in read_rows(CLEAN_FILE)]

    assert [row.values for row in read_rows(content)] == expected


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "No header row"),
        (CLEAN_FILE.decode().encode("cp1252"), "Line 2 is not UTF-8"),
        (build_csv(HEADER[1:], SHAMPOO[1:]), 'no "barcode" column'),
        (build_csv([*HEADER, "Price"]), 'Two columns are named "price"'),
        (build_csv(["barcode", "name", "Price (USD)"]), "not in the store's currency"),
        (build_xlsx([HEADER])[:300], "damaged"),
        (tables.XLS_SIGNATURE, "Save it as XLSX"),
    ],
    ids=["empty", "encoding", "barcode", "duplicate", "currency", "truncated", "xls"],
)
def test_unusable_file_is_refused_with_its_cause(content, message):
    with pytest.raises(ImportFileError, match=message):
        read_rows(content)


@pytest.mark.parametrize("limit_name", ["MAX_FILE_BYTES", "MAX_UNPACKED_BYTES", "MAX_ROW_COUNT"])
def test_file_over_a_limit_is_refused(monkeypatch, limit_name):
    monkeypatch.setattr(tables, limit_name, 1)

    with pytest.raises(ImportFileError, match="Split it"):
        read_rows(build_xlsx([HEADER, SHAMPOO, MASK]))


@pytest.mark.parametrize(
    ("text", "currency", "price_minor"),
    [
        ("12,5", "EUR", 1250),
        ("€ 12.50", "EUR", 1250),
        ("12,50 EUR", "EUR", 1250),
        ("1.234,50", "EUR", 123450),
        ("1,234.50", "EUR", 123450),
        ("1\u202f234,50", "EUR", 123450),
        ("１２．５０", "EUR", 1250),
        (".99", "EUR", 99),
        ("1,200", "JPY", 1200),
        ("1.250", "KWD", 1250),
    ],
)
def test_price_is_read_in_minor_units(text, currency, price_minor):
    assert read_cell("price", text, currency).values["price_minor"] == price_minor


@pytest.mark.parametrize(
    ("header", "text", "message"),
    [
        ("barcode", "3.6E+12", "A spreadsheet rounded the barcode"),
        ("barcode", "3,60052E+12", "A spreadsheet rounded the barcode"),
        ("barcode", "3600520000000", "A spreadsheet rounded the barcode"),
        ("barcode", "ABC123", "not a number"),
        ("barcode", "", "The barcode is empty"),
        ("price", "1.234", "could have thousands or decimals"),
        ("price", "$12.50", "not a number in EUR"),
        ("price", "-3", "not a positive number"),
        ("price", "0", "not a positive number"),
        ("price", "1.2345", "more than 2 decimals"),
        ("stock", "2.5", "not a whole number"),
        ("stock", "9" * 20, "not a whole number"),
        ("category", "colour", 'The category "colour" is not one of'),
        ("category", "en:shampoos,en:dry-shampoos", "is not one of"),
        ("active", "maybe", "not yes or no"),
        ("name", "a" * 201, "longer than 200"),
        ("name", "a\x00b", "can't be stored"),
    ],
)
def test_bad_cell_rejects_row_with_its_cause(header, text, message):
    assert message in read_cell(header, text).error


@pytest.mark.parametrize("text", ["0012345678905", "'0012345678905", '="0012345678905"'])
def test_barcode_keeps_leading_zeros(text):
    assert read_cell("barcode", text).values["barcode"] == "0012345678905"


@pytest.mark.parametrize(("text", "size"), [("250", 250), ("0,25 L", 250), ("8 fl. oz", 237)])
def test_pack_size_is_read_in_milliliters(text, size):
    assert read_cell("size", text).values["pack_size_ml"] == size


def test_weight_as_pack_size_is_only_a_warning():
    row = read_cell("size", "200 g")

    assert (row.error, row.warnings) == (
        None,
        ['The size "200 g" is not a volume; it is left out.'],
    )


def test_unclosed_quote_costs_only_its_row():
    content = build_csv(HEADER) + b'1,"Broken\n' + build_csv(SHAMPOO, MASK)

    assert [(row.number, bool(row.error)) for row in read_rows(content)] == [
        (2, True),
        (3, False),
        (4, False),
    ]


def test_row_with_unquoted_commas_is_rejected():
    content = build_csv(HEADER) + ",".join(SHAMPOO).encode()

    assert "more cells than the header" in read_rows(content)[0].error


def test_unquoted_decimal_comma_before_an_empty_cell_is_rejected():
    content = b"barcode,price,stock\n2000000000015,12,50,\n0012345678905,7,\n"

    assert "more cells than the header" in read_rows(content)[0].error


def test_repeated_barcode_is_rejected():
    rows = read_rows(build_csv(HEADER, SHAMPOO, [SHAMPOO[0].lstrip("0"), *MASK[1:]]))

    assert [row.error for row in rows] == [None, "Row 2 has the same barcode."]


def test_open_beauty_facts_export_is_read_and_credited():
    content = (
        b"code\tproduct_name\tbrands\tquantity\tcategories_tags\tingredients_text\n"
        b'2000000000015\t"Curl" &amp; Go\tNord\t200 ml\ten:hair,en:hair-masks\tAqua\n'
    )

    assert read_rows(content)[0].values == {
        "barcode": "2000000000015",
        "name": '"Curl" & Go',
        "brand": "Nord",
        "pack_size_ml": 200,
        "category": "mask",
        "label_text": "Aqua",
        "source_credit": OPEN_BEAUTY_FACTS_CREDIT,
    }


@settings(deadline=None, max_examples=300)
@given(
    st.sampled_from(["barcode", "price", "stock", "size", "category", "active", "tresswise id"]),
    st.text(min_size=1) | st.text("0123456789.,'e+- €l", min_size=1),
)
def test_any_cell_gives_values_or_an_error(header, text):
    row = read_cell(header, text)

    assert row.error or row.values["name"] == "Mask"
