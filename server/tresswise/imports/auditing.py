"""Writes the prices that an editor's import changes to the audit log."""

from collections.abc import Sequence

from flask import current_app

from tresswise.audit.models import FieldChange, SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db
from tresswise.editors.models import Editor
from tresswise.imports.models import ImportJob
from tresswise.imports.products import PriceChange
from tresswise.money import format_money


def audit_price_changes(job: ImportJob, price_changes: Sequence[PriceChange]) -> None:
    currency = current_app.config["STORE_CURRENCY"]
    editor = db.session.get(Editor, job.editor_id) if job.editor_id else None
    for product, previous_price_minor in price_changes:
        before, after = (
            format_money(price_minor, currency) if price_minor else ""
            for price_minor in (previous_price_minor, product.price_minor)
        )
        record_audit_entry(
            editor.email if editor else "A former editor",
            f"Imported from {job.file_name}",
            Subject(SubjectType.PRODUCT, str(product.id), product.name),
            [FieldChange(label=f"Price ({currency})", before=before, after=after)],
        )
