"""The base of the forms that edit a record, and the detection of stale ones."""

import hashlib
from collections.abc import Mapping, Sequence
from typing import Any

import wtforms

from tresswise.admin.effects import EffectGridField
from tresswise.admin.fields import describe_field

# A record's editable values as editors read them, by label.
Snapshot = Mapping[str, str]


class RecordForm(wtforms.Form):
    """It has no CSRF field, because `security` checks the token of every request."""

    # The page's cards: each title with its field names.
    sections: Mapping[str, Sequence[str]] = {}

    def __init__(self, formdata: Any = None, record: Any = None) -> None:
        """`record` is None for a record that is yet to be created."""
        self.record = record
        super().__init__(formdata, obj=record, data=self.read_derived_values() if record else None)

    def read_derived_values(self) -> dict[str, Any]:
        """Return the stored values of the fields that are not attributes of the record."""
        return {}

    def write_record(self, record: Any) -> None:
        """A subclass writes the fields that are not attributes of the record."""
        for field in self:
            if hasattr(type(record), field.name):
                field.populate_obj(record, field.name)

    def take_snapshot(self) -> dict[str, str]:
        snapshot = {}
        for field in self:
            if isinstance(field, EffectGridField):
                snapshot.update(field.describe_cells())
            else:
                snapshot[str(field.label.text)] = describe_field(field)
        return snapshot


def hash_value(label: str, text: str) -> str:
    return hashlib.sha256(f"{label}\n{text}".encode()).hexdigest()[:12]


def compute_version(snapshot: Snapshot) -> str:
    """Return the token with which a form states the values that its editor saw."""
    return ".".join(hash_value(label, text) for label, text in snapshot.items())


def find_changed_values(version: str, snapshot: Snapshot) -> dict[str, str]:
    """Return the part of `snapshot` that the form with `version` has not seen."""
    seen_hashes = version.split(".")
    return {
        label: text
        for label, text in snapshot.items()
        if hash_value(label, text) not in seen_hashes
    }
