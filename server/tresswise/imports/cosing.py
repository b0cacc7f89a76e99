"""Adds the names of the EU's CosIng inventory to the library as "Not rated"."""

import re
from dataclasses import dataclass, field
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tresswise.database import db
from tresswise.imports.classification import find_class_key, find_exclusion_groups
from tresswise.imports.products import RowIssue
from tresswise.imports.tables import Columns, ImportFileError, TableRow, read_table
from tresswise.ingredients.library import get_library
from tresswise.ingredients.models import Ingredient, IngredientClass
from tresswise.ingredients.operations import publish_library_change
from tresswise.labels.normalization import build_name_key
from tresswise.schemas import UNSTORABLE_CHARACTER

COLUMNS: Columns = {"inci_name": ["inci name", "inci"], "functions": ["functions", "function"]}
MAX_INCI_NAME_BYTES = 2500  # The unique index holds about 2,700.
UNKNOWN_FUNCTION = "Not reported"


@dataclass
class CosingReport:
    created_count: int = 0
    known_count: int = 0
    issues: list[RowIssue] = field(default_factory=list)


def import_cosing(content: bytes) -> CosingReport:
    """Insert the names that the label parser does not know. No existing row changes."""
    table = read_table(content, COLUMNS)
    class_ids = dict(
        db.session.execute(sa.select(IngredientClass.key, IngredientClass.id)).tuples().all()
    )
    if not class_ids:
        raise ImportFileError("There are no ingredient classes yet; run `flask content load`.")
    parser = get_library().parser
    report = CosingReport()
    values_by_key: dict[str, dict[str, Any]] = {}
    for row in table.rows:
        inci_name = " ".join(row.cells.get("inci_name", "").upper().split())
        key = build_name_key(inci_name)
        if error := _find_error(row, inci_name, key):
            report.issues.append(RowIssue(row.number, error, is_warning=False))
        elif key in values_by_key or parser.has_name(inci_name):
            report.known_count += 1
        else:
            functions = re.split(r"\s*[|,]\s*", row.cells.get("functions", "").upper())
            values_by_key[key] = {
                "inci_name": inci_name,
                "function": _format_functions(functions),
                "class_id": class_ids.get(find_class_key(inci_name) or ""),
                "exclusion_groups": list(map(str, find_exclusion_groups(inci_name, functions))),
            }
    if values_by_key:
        statement = insert(Ingredient).on_conflict_do_nothing().execution_options(render_nulls=True)
        db.session.execute(statement, list(values_by_key.values()))
        publish_library_change(has_new_names=True)
    report.created_count = len(values_by_key)
    return report


def _find_error(row: TableRow, inci_name: str, key: str) -> str | None:
    if row.error:
        return row.error
    if not key:
        return "The INCI name is empty."
    if len(inci_name.encode()) > MAX_INCI_NAME_BYTES:
        return "The INCI name is too long."
    if any(map(UNSTORABLE_CHARACTER.search, row.cells.values())):
        return "The row contains a character that can't be stored."
    return None


def _format_functions(functions: list[str]) -> str:
    """Turn "SURFACTANT - CLEANSING" and "FOAMING" into "Surfactant (cleansing), foaming"."""
    text = ", ".join(re.sub(" - (.*)", r" (\1)", function) for function in functions).capitalize()
    text = re.sub(r"\buv\b", "UV", text, flags=re.IGNORECASE)
    return re.sub(r"\bph\b", "pH", text, flags=re.IGNORECASE) or UNKNOWN_FUNCTION
