"""The contract between the scans API and a hair analyzer."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

Point = tuple[float, float]
"""(x, y) as fractions of the upright photo's width and height, from its top left corner."""

Polygon = tuple[Point, ...]

HairRegion = tuple[Polygon, ...]
"""Outlines of the hair and of the holes in it, to be filled with the even-odd rule."""


@dataclass(frozen=True)
class ScanAnalysis:
    curl_pattern: str
    """One of 1 and 2A to 4C."""
    thickness: str
    """One of fine, medium and coarse."""
    damage: str
    """One of none, low and medium. Only the user can report high."""
    curl_pattern_confidence: float
    """Probability of the curl family (the digit). The letter is the closest guess within it."""
    thickness_confidence: float
    damage_confidence: float
    is_styled: bool
    """True for braids, locs and very short hair, where the user has to pick the pattern."""
    hair_regions: tuple[HairRegion, ...]
    """One region per photo, in order; empty for a photo that did not contribute."""


class ScanRejectedError(Exception):
    """No photo is usable. `code` is the API's error code and `message` is shown to the user."""

    code: str
    message: str


class NoHairError(ScanRejectedError):
    code = "no_hair"
    message = "We couldn't see hair clearly—try brighter light"


class BlurryPhotoError(ScanRejectedError):
    code = "blurry_photo"
    message = "That photo came out blurry. Hold the phone still and take it again."


class UnreadablePhotoError(ScanRejectedError):
    code = "invalid_image"
    message = "We couldn't open that photo. Please take it again."


class ScanAnalyzer(Protocol):
    def analyze(self, photos: Sequence[bytes]) -> ScanAnalysis:
        """Combine encoded photos of one person's hair into one result.

        Raises a subclass of ScanRejectedError when none of `photos` is usable.
        """
