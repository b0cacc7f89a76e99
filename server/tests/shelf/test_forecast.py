from datetime import date, timedelta

import pytest

from benchmarks.waste_forecast import MAX_ERROR_RATIO, REFERENCE_POPULATION, measure_mean_errors
from tresswise.products.models import ProductCategory
from tresswise.shelf.forecast import Pack, calculate_forecast

TODAY = date(2027, 6, 1)


def build_pack(age_days=0, pack_size_ml=250):
    opened_at = TODAY - timedelta(days=age_days)
    return Pack(ProductCategory.SHAMPOO, pack_size_ml, opened_at, opened_at, 100)


def build_used_up_pack(day_count, *, category=ProductCategory.SHAMPOO, age_days=0):
    used_up_at = TODAY - timedelta(days=age_days)
    return Pack(category, 250, used_up_at - timedelta(days=day_count), used_up_at, 0)


def get_days_left(history):
    return calculate_forecast(build_pack(), history, TODAY).days_left


def test_the_first_forecast_uses_the_pack_size_and_the_typical_rate():
    forecast = calculate_forecast(build_pack(age_days=20, pack_size_ml=400), [], TODAY)

    assert (forecast.days_left, forecast.remaining_percent) == (60, 75)
    assert forecast.expected_empty_at == date(2027, 7, 31)


def test_an_unknown_pack_size_is_assumed_and_reported():
    forecast = calculate_forecast(build_pack(pack_size_ml=None), [], TODAY)

    assert (forecast.days_left, forecast.is_pack_size_assumed) == (50, True)


def test_each_used_up_pack_moves_the_forecast_toward_the_own_rate():
    days_left = [get_days_left([build_used_up_pack(100)] * count) for count in range(4)]

    assert days_left == [50, 87, 93, 95]


def test_another_category_does_not_affect_the_rate():
    assert get_days_left([build_used_up_pack(100, category=ProductCategory.MASK)]) == 50


def test_a_pack_opened_and_used_up_on_one_day_is_ignored():
    assert get_days_left([build_used_up_pack(0)]) == 50


def test_only_the_six_latest_packs_count():
    old_pack = build_used_up_pack(400, age_days=300)

    assert get_days_left([*[build_used_up_pack(50)] * 6, old_pack]) == 50


def test_a_mistyped_year_has_a_bounded_effect():
    assert get_days_left([build_used_up_pack(9000)]) == get_days_left([build_used_up_pack(500)])


def test_a_correction_sets_the_amount_and_informs_the_rate():
    pack = Pack(ProductCategory.SHAMPOO, 250, TODAY - timedelta(days=50), TODAY, 50)

    forecast = calculate_forecast(pack, [], TODAY)

    assert (forecast.remaining_percent, forecast.days_left) == (50, 40)


@pytest.mark.parametrize(
    ("pack_count", "expected"), [(0, "low"), (1, "medium"), (2, "medium"), (3, "high")]
)
def test_confidence_rises_with_history(pack_count, expected):
    history = [build_used_up_pack(50)] * pack_count

    assert calculate_forecast(build_pack(), history, TODAY).confidence == expected


@pytest.mark.parametrize(("age_days", "expected"), [(50, False), (51, True)])
def test_a_pack_is_overdue_from_the_day_after_its_expected_date(age_days, expected):
    forecast = calculate_forecast(build_pack(age_days), [], TODAY)

    assert (forecast.days_left, forecast.is_overdue) == (0, expected)


def test_three_packs_halve_the_error_of_the_default_in_simulation():
    default_error, learned_error = measure_mean_errors(REFERENCE_POPULATION, user_count=2000)

    assert learned_error <= default_error * MAX_ERROR_RATIO
