from training.evaluate import find_violations

LIMITS = {"family_accuracy": [0.88, 1], "calibration_error": [0, 0.06]}


def test_figures_within_their_limits_pass():
    assert find_violations({"family_accuracy": 0.88, "calibration_error": 0.05}, LIMITS) == []


def test_drop_is_reported_with_its_name_and_limits():
    violations = find_violations({"family_accuracy": 0.8, "calibration_error": 0.05}, LIMITS)

    assert violations == ["family_accuracy is 0.800, outside 0.88 to 1"]


def test_figure_that_could_not_be_computed_fails():
    assert find_violations({"family_accuracy": 0.9, "calibration_error": float("nan")}, LIMITS)
