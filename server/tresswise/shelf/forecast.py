"""Estimates when an opened pack runs out. Pure functions, given the user's calendar day."""

import enum
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from tresswise.products.models import ProductCategory

# Editorial assumptions about a typical user, not measurements.
TYPICAL_ML_PER_DAY = {
    ProductCategory.SHAMPOO: 5.0,
    ProductCategory.CONDITIONER: 5.0,
    ProductCategory.MASK: 2.5,
    ProductCategory.LEAVE_IN: 2.0,
    ProductCategory.STYLER: 2.5,
    ProductCategory.OIL: 0.5,
}
TYPICAL_PACK_SIZE_ML = {
    ProductCategory.SHAMPOO: 250,
    ProductCategory.CONDITIONER: 250,
    ProductCategory.MASK: 200,
    ProductCategory.LEAVE_IN: 150,
    ProductCategory.STYLER: 150,
    ProductCategory.OIL: 50,
}

FINISH_FIRST_DAY_COUNT = 14
# The weight of the typical rate, where one whole pack of the user's own weighs 1.
TYPICAL_RATE_WEIGHT = 0.25
MAX_HISTORY_PACK_COUNT = 6
HIGH_CONFIDENCE_PACK_COUNT = 3
# A shorter period more likely reflects when the user updated the shelf than how they use a pack.
MIN_USAGE_DAY_COUNT = 3
# Bounds the effect of a mistyped date or pack size.
MAX_RATE_RATIO = 10


class Confidence(enum.StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


@dataclass(frozen=True)
class Pack:
    """An opened pack that held `measured_percent` of its contents on `measured_at`.

    A used-up pack measures 0. A pack without a correction measures 100 on `opened_at`.
    """

    category: ProductCategory
    pack_size_ml: int | None
    opened_at: date
    measured_at: date
    measured_percent: int

    @property
    def size_ml(self) -> int:
        return self.pack_size_ml or TYPICAL_PACK_SIZE_ML[self.category]

    @property
    def used_fraction(self) -> float:
        return 1 - self.measured_percent / 100

    @property
    def usage_day_count(self) -> int:
        return (self.measured_at - self.opened_at).days

    @property
    def has_usage_rate(self) -> bool:
        return self.used_fraction > 0 and self.usage_day_count >= MIN_USAGE_DAY_COUNT


@dataclass(frozen=True)
class Forecast:
    expected_empty_at: date
    days_left: int
    remaining_percent: int
    is_overdue: bool
    confidence: Confidence
    used_up_count: int
    is_corrected: bool
    is_pack_size_assumed: bool

    @property
    def is_running_low(self) -> bool:
        return self.days_left <= FINISH_FIRST_DAY_COUNT


def estimate_ml_per_day(category: ProductCategory, packs: Sequence[Pack]) -> float:
    """Return the weighted geometric mean of the typical rate and the rates of `packs`."""
    typical_rate = TYPICAL_ML_PER_DAY[category]
    weighted_log_ratio = 0.0
    total_weight = TYPICAL_RATE_WEIGHT
    for pack in packs:
        ratio = pack.size_ml * pack.used_fraction / pack.usage_day_count / typical_rate
        bounded_ratio = min(max(ratio, 1 / MAX_RATE_RATIO), MAX_RATE_RATIO)
        weighted_log_ratio += pack.used_fraction * math.log(bounded_ratio)
        total_weight += pack.used_fraction
    return typical_rate * math.exp(weighted_log_ratio / total_weight)


def select_history(category: ProductCategory, used_up_packs: Sequence[Pack]) -> list[Pack]:
    packs = [pack for pack in used_up_packs if pack.category == category and pack.has_usage_rate]
    return sorted(packs, key=lambda pack: pack.measured_at)[-MAX_HISTORY_PACK_COUNT:]


def get_confidence(pack: Pack, used_up_count: int) -> Confidence:
    if used_up_count >= HIGH_CONFIDENCE_PACK_COUNT and pack.pack_size_ml:
        return Confidence.HIGH
    return Confidence.MEDIUM if used_up_count or pack.has_usage_rate else Confidence.LOW


def calculate_forecast(pack: Pack, used_up_packs: Sequence[Pack], today: date) -> Forecast:
    history = select_history(pack.category, used_up_packs)
    ml_per_day = estimate_ml_per_day(
        pack.category, [*history, pack] if pack.has_usage_rate else history
    )
    measured_ml = pack.size_ml * pack.measured_percent / 100
    expected_day_count = max(round(measured_ml / ml_per_day), 1)
    expected_empty_at = pack.measured_at + timedelta(days=expected_day_count)
    days_left = min(max((expected_empty_at - today).days, 0), expected_day_count)
    return Forecast(
        expected_empty_at=expected_empty_at,
        days_left=days_left,
        remaining_percent=round(pack.measured_percent * days_left / expected_day_count),
        is_overdue=today > expected_empty_at,
        confidence=get_confidence(pack, len(history)),
        used_up_count=len(history),
        is_corrected=pack.measured_percent < 100 or pack.usage_day_count > 0,
        is_pack_size_assumed=pack.pack_size_ml is None,
    )
