"""The Journey's calendar arithmetic. `today` is always the user's own calendar day."""

from dataclasses import dataclass
from datetime import date, timedelta

from tresswise.journeys.models import Journey, JourneyState

JOURNEY_DAY_COUNT = 90
DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class Progress:
    status: JourneyState
    day_count: int
    completed_at: date | None = None


def calculate_progress(journey: Journey, today: date) -> Progress:
    base_day_count = journey.day_count_at_status_change
    if journey.status == JourneyState.COMPLETED:
        return Progress(JourneyState.COMPLETED, base_day_count, journey.status_changed_at)
    if journey.status == JourneyState.PAUSED:
        return Progress(JourneyState.PAUSED, base_day_count)

    last_day = journey.status_changed_at + timedelta(days=JOURNEY_DAY_COUNT - base_day_count)
    if today >= last_day:
        return Progress(JourneyState.COMPLETED, JOURNEY_DAY_COUNT, last_day)
    # `today` can precede `status_changed_at` after a move to a time zone further west.
    elapsed_day_count = max((today - journey.status_changed_at).days, 0)
    return Progress(JourneyState.ACTIVE, base_day_count + elapsed_day_count)


def get_week_number(day_count: int) -> int:
    """Days 0 to 6 are week 1."""
    return day_count // DAYS_PER_WEEK + 1


def count_days_until_check_in(progress: Progress, last_check_in_day: int | None) -> int | None:
    """Return 0 while this week has no check-in, and None when none is expected any more."""
    if progress.status != JourneyState.ACTIVE:
        return None
    week_number = get_week_number(progress.day_count)
    if last_check_in_day is None or get_week_number(last_check_in_day) < week_number:
        return 0
    next_check_in_day = get_week_number(last_check_in_day) * DAYS_PER_WEEK
    if next_check_in_day >= JOURNEY_DAY_COUNT:
        return None
    return next_check_in_day - progress.day_count
