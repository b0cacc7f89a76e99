"""Summarizes trials as named figures."""

from collections.abc import Callable, Sequence

import numpy as np

from training.manifest import FAMILY_LABELS
from training.trials import Outcome, Trial
from tresswise.scans.analysis.calibration import DAMAGE_LEVELS
from tresswise.scans.analysis.interface import BlurryPhotoError, NoHairError, ScanAnalysis

CALIBRATION_BIN_COUNT = 10


def get_predicted_label(outcome: Outcome) -> str:
    return outcome if isinstance(outcome, str) else f"type_{outcome.curl_pattern[0]}"


def select_family_trials(trials: Sequence[Trial]) -> list[Trial]:
    """Return the trials with a reliable family label, which excludes weak_subtype."""
    return [
        trial
        for trial in trials
        if trial.record.label in FAMILY_LABELS and not trial.record.subtype
    ]


def compute_metrics(trials: Sequence[Trial]) -> dict[str, float]:
    """A rejected hair photo counts as a wrong answer."""
    families = select_family_trials(trials)
    by_family = {label: _select_label(families, label) for label in FAMILY_LABELS}
    hair = [trial for trial in trials if trial.record.label != "no_hair"]
    mean_damages = [_compute_mean_damage(group, "original") for group in by_family.values()]
    recolored = [trial for trial in families if "lightened" in trial.outcomes]
    return {
        "family_accuracy": _compute_accuracy(families),
        **{f"{label}_recall": _compute_accuracy(group) for label, group in by_family.items()},
        "close_up_accuracy": _compute_accuracy(families, "close_up"),
        "upscaled_accuracy": _compute_accuracy(families, "upscaled"),
        "3c_recall": _compute_accuracy([item for item in trials if item.record.subtype == "3C"]),
        "calibration_error": _compute_calibration_error(families),
        "hair_accepted": _compute_rate(hair, "original", _is_accepted),
        "styled_flagged": _compute_rate(_select_label(trials, "styled"), "original", _is_styled),
        "unstyled_flagged": _compute_rate(families, "original", _is_styled),
        "no_hair_rejected": _compute_rate(
            _select_label(trials, "no_hair"), "original", lambda item: item == NoHairError.code
        ),
        "shake_rejected": _compute_rate(families, "shaken", _is_blurry),
        "sharp_rejected_as_blurry": _compute_rate(hair, "original", _is_blurry),
        "upscaled_rejected_as_blurry": _compute_rate(families, "upscaled", _is_blurry),
        **{
            f"{variant}_stability": _compute_stability(families, variant)
            for variant in ("downscaled", "upscaled", "recompressed")
        },
        **{
            f"{variant}_damage_shift": _compute_mean_damage(recolored, variant)
            - _compute_mean_damage(recolored, "original")
            for variant in ("lightened", "darkened")
        },
        "family_damage_spread": max(mean_damages) - min(mean_damages),
    }


def _select_label(trials: Sequence[Trial], label: str) -> list[Trial]:
    return [trial for trial in trials if trial.record.label == label]


def _is_accepted(outcome: Outcome) -> bool:
    return isinstance(outcome, ScanAnalysis)


def _is_styled(outcome: Outcome) -> bool:
    return isinstance(outcome, ScanAnalysis) and outcome.is_styled


def _is_blurry(outcome: Outcome) -> bool:
    return outcome == BlurryPhotoError.code


def _compute_rate(
    trials: Sequence[Trial], variant: str, predicate: Callable[[Outcome], bool]
) -> float:
    return float(np.mean([predicate(trial.outcomes[variant]) for trial in trials]))


def _compute_accuracy(trials: Sequence[Trial], variant: str = "original") -> float:
    matches = [
        get_predicted_label(trial.outcomes[variant]) == trial.record.label
        for trial in trials
        if variant in trial.outcomes
    ]
    return float(np.mean(matches))


def _compute_stability(trials: Sequence[Trial], variant: str) -> float:
    """Return how often the pattern, thickness and damage all equal the original's."""
    matches = [
        _get_answers(trial.outcomes[variant]) == _get_answers(trial.outcomes["original"])
        for trial in trials
    ]
    return float(np.mean(matches))


def _get_answers(outcome: Outcome) -> tuple[str, ...]:
    if isinstance(outcome, str):
        return (outcome,)
    return outcome.curl_pattern, outcome.thickness, outcome.damage


def _compute_mean_damage(trials: Sequence[Trial], variant: str) -> float:
    """Return the mean damage, with none, low and medium counted as 0, 1 and 2."""
    outcomes = [trial.outcomes[variant] for trial in trials]
    levels = [DAMAGE_LEVELS.index(item.damage) for item in outcomes if not isinstance(item, str)]
    return float(np.mean(levels))


def _compute_calibration_error(trials: Sequence[Trial]) -> float:
    """Return the expected calibration error of the curl confidence, over equal-width bins."""
    confidences, matches = np.transpose(
        [
            (outcome.curl_pattern_confidence, get_predicted_label(outcome) == trial.record.label)
            for trial in trials
            if isinstance(outcome := trial.outcomes["original"], ScanAnalysis)
        ]
    )
    bin_indices = (confidences * CALIBRATION_BIN_COUNT).astype(int)
    return float(np.abs(np.bincount(bin_indices, confidences - matches)).sum() / len(confidences))
