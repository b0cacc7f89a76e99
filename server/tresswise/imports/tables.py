"""Reads the table in a CSV or XLSX file as rows of text under recognized column names."""

import csv
import io
import itertools
import zipfile
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import NamedTuple

import openpyxl

from tresswise.imports.formulas import unescape_formula
from tresswise.labels.normalization import normalize_name

MAX_FILE_BYTES = 100 * 1024 * 1024
MAX_UNPACKED_BYTES = 4 * MAX_FILE_BYTES
MAX_ROW_COUNT = 100_000
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_HEADER_ROW_NUMBER = 30
MIN_HEADER_COLUMN_COUNT = 2
DELIMITERS = (",", ";", "\t", "|")

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
DAMAGED_WORKBOOK_MESSAGE = "The file is damaged or is not an XLSX workbook. Save it again."

# The accepted headers of each field, normalized, in order of preference.
Columns = Mapping[str, Sequence[str]]


class ImportFileError(Exception):
    """The whole file is unusable. The message tells an editor why."""


class SheetRow(NamedTuple):
    number: int
    cells: list[str]
    error: str | None = None


class TableRow(NamedTuple):
    """`number` is the one that a spreadsheet shows. `cells` omits empty cells."""

    number: int
    cells: dict[str, str]
    error: str | None


@dataclass(frozen=True)
class Table:
    headers: list[str]
    column_indexes: dict[str, list[int]]
    rows: list[TableRow]

    @property
    def ignored_headers(self) -> list[str]:
        used_indexes = set(itertools.chain(*self.column_indexes.values()))
        return [
            text for index, text in enumerate(self.headers) if text and index not in used_indexes
        ]


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ImportFileError(f"The file is larger than {MAX_FILE_BYTES // 2**20} MB. Split it.")


def read_table(content: bytes, columns: Columns) -> Table:
    """Read the rows below the first row that names two of `columns`."""
    check_file_size(len(content))
    if content.startswith(XLS_SIGNATURE):
        raise ImportFileError(
            "This is an old or password-protected workbook. Save it as XLSX without a password."
        )
    is_csv = not content.startswith(ZIP_SIGNATURE)
    sheets = _read_csv(content) if is_csv else _read_workbook(content)
    for rows in sheets:
        for header in itertools.islice(rows, MAX_HEADER_ROW_NUMBER):
            column_indexes = _find_columns(header.cells, columns)
            if len(column_indexes) >= MIN_HEADER_COLUMN_COUNT:
                _check_headers_are_distinct(header.cells, column_indexes)
                body = _read_body(rows, header, column_indexes, is_csv)
                return Table(header.cells, column_indexes, body)
    examples = ", ".join(headers[0] for headers in list(columns.values())[:5])
    raise ImportFileError(f"No header row was found. It should name columns such as {examples}.")


def _find_columns(headers: list[str], columns: Columns) -> dict[str, list[int]]:
    keys = [normalize_name(header).replace(" ", "") for header in headers]
    column_indexes = {
        field: [
            index
            for name in names
            for index, key in enumerate(keys)
            if key == name.replace(" ", "")
        ]
        for field, names in columns.items()
    }
    return {field: indexes for field, indexes in column_indexes.items() if indexes}


def _check_headers_are_distinct(headers: list[str], column_indexes: dict[str, list[int]]) -> None:
    for indexes in column_indexes.values():
        for first, second in itertools.pairwise(indexes):
            if normalize_name(headers[first]) == normalize_name(headers[second]):
                raise ImportFileError(f'Two columns are named "{headers[first]}". Remove one.')


def _read_body(
    sheet_rows: Iterator[SheetRow],
    header: SheetRow,
    column_indexes: dict[str, list[int]],
    is_csv: bool,
) -> list[TableRow]:
    filled_rows = (
        row for row in sheet_rows if (row.error or any(row.cells)) and row.cells != header.cells
    )
    body = list(itertools.islice(filled_rows, MAX_ROW_COUNT + 1))
    if len(body) > MAX_ROW_COUNT:
        raise ImportFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it.")
    # An unquoted comma shifts cells even when the surplus one is empty. Only a delimiter at the
    # end of every row is harmless.
    header_width = len(header.cells)
    has_trailing_delimiter = all(len(row.cells) > header_width for row in body if not row.error)

    rows = []
    for number, cells, error in body:
        surplus_cells = cells[header_width:]
        if is_csv and surplus_cells and (any(surplus_cells) or not has_trailing_delimiter):
            error = "The row has more cells than the header. Put quotes around text with commas."
        values: dict[str, str] = {}
        for field, indexes in column_indexes.items():
            for index in indexes:
                if index < len(cells) and cells[index]:
                    values.setdefault(field, cells[index])
        rows.append(TableRow(number, values, error))
    return rows


def _read_csv(content: bytes) -> Iterator[Iterator[SheetRow]]:
    """Yield one reading of the file for each delimiter."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise ImportFileError(
            f'Line {line_number} is not UTF-8 text. Save the file as "CSV UTF-8" or as XLSX.'
        ) from error
    lines = io.StringIO(text, newline="").readlines()
    for delimiter in DELIMITERS:
        yield _read_csv_rows(lines, delimiter)


def _read_csv_rows(lines: list[str], delimiter: str) -> Iterator[SheetRow]:
    """After a quoting error, resume on the next line, so that it costs only its own row."""
    row_numbers = itertools.count(1)
    line_index = 0
    while line_index < len(lines):
        first_index = line_index
        remaining_lines = (lines[index] for index in range(first_index, len(lines)))
        reader = csv.reader(
            remaining_lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        try:
            for cells in reader:
                line_index = first_index + reader.line_num
                yield SheetRow(next(row_numbers), [unescape_formula(c.strip()) for c in cells])
        except csv.Error:
            if delimiter == "\t":  # Open Beauty Facts' export does not quote its cells.
                cells = [cell.strip() for cell in lines[line_index].split("\t")]
                yield SheetRow(next(row_numbers), cells)
            else:
                error = "A quotation mark is unclosed or misplaced, or a cell is far too long."
                yield SheetRow(next(row_numbers), [], error)
            line_index += 1


def _read_workbook(content: bytes) -> Iterator[Iterator[SheetRow]]:
    """Yield the rows of each visible sheet."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            unpacked_size = sum(member.file_size for member in archive.infolist())
    except zipfile.BadZipFile as error:
        raise ImportFileError(DAMAGED_WORKBOOK_MESSAGE) from error
    if unpacked_size > MAX_UNPACKED_BYTES:
        raise ImportFileError("The workbook is too large once unpacked. Split it.")
    try:
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    except Exception as error:  # openpyxl has no common base class for its errors.
        raise ImportFileError(DAMAGED_WORKBOOK_MESSAGE) from error
    for sheet in workbook.worksheets:
        if sheet.sheet_state == "visible":
            sheet.reset_dimensions()
            yield _read_sheet_rows(sheet.iter_rows(values_only=True))


def _read_sheet_rows(rows: Iterator[tuple[object, ...]]) -> Iterator[SheetRow]:
    try:
        for number, values in enumerate(itertools.islice(rows, MAX_SHEET_ROW_COUNT), start=1):
            yield SheetRow(number, [_format_cell(value) for value in values])
    except Exception as error:  # A sheet's XML is parsed only as its rows are read.
        raise ImportFileError(DAMAGED_WORKBOOK_MESSAGE) from error


def _format_cell(value: object) -> str:
    if isinstance(value, float):
        return f"{value:.15g}"  # The precision that a spreadsheet shows.
    return "" if value is None else str(value).strip()
