from collections.abc import Mapping, Sequence
from typing import NamedTuple

from tresswise.audit.models import AuditEntry, FieldChange, SubjectType
from tresswise.database import db


class Subject(NamedTuple):
    type: SubjectType
    id: str
    name: str


def list_changes(before: Mapping[str, str], after: Mapping[str, str]) -> list[FieldChange]:
    """Compare two mappings of label to text. An absent label equals empty text."""
    changes = (
        FieldChange(label=label, before=before.get(label, ""), after=after.get(label, ""))
        for label in {**before, **after}
    )
    return [change for change in changes if change["before"] != change["after"]]


def record_audit_entry(
    editor_email: str, action: str, subject: Subject, changes: Sequence[FieldChange] = ()
) -> None:
    """Call in the transaction of the change. `action` is shown as it is: "Marked shipped"."""
    db.session.add(
        AuditEntry(
            editor_email=editor_email,
            action=action,
            subject_type=subject.type,
            subject_id=subject.id,
            subject_name=subject.name,
            changes=list(changes),
        )
    )
