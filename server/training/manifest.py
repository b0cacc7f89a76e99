"""Reads manifest.csv, the index of a photo directory."""

import csv
from dataclasses import dataclass
from pathlib import Path

LABELS = ("type_1", "type_2", "type_3", "type_4", "styled", "no_hair")
FAMILY_LABELS = LABELS[:4]

# The val split has no 3C labels, so one in four weak_subtype duplicate groups is held out as well.
SUBTYPE_HOLDOUT_MODULUS = 4


@dataclass(frozen=True)
class PhotoRecord:
    path: Path
    mask_path: Path | None
    label: str
    subtype: str
    """3C, 4A, 4B or 4C in the weak_subtype split, otherwise empty."""
    is_held_out: bool


def read_manifest(photo_directory: Path) -> list[PhotoRecord]:
    with (photo_directory / "manifest.csv").open(encoding="utf-8", newline="") as manifest:
        return [
            PhotoRecord(
                path=photo_directory / row["file"],
                mask_path=photo_directory / row["mask_file"] if row["mask_file"] else None,
                label=row["class"],
                subtype=row["subtype"],
                is_held_out=_is_held_out(row),
            )
            for row in csv.DictReader(manifest)
        ]


def _is_held_out(row: dict[str, str]) -> bool:
    if row["split"] == "weak_subtype":
        return int(row["duplicate_group"]) % SUBTYPE_HOLDOUT_MODULUS == 0
    return row["split"] == "val"
