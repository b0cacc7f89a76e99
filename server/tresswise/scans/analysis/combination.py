"""Combines the observations of a scan's photos into one result."""

from collections.abc import Sequence
from dataclasses import astuple

import numpy as np

from tresswise.scans.analysis.calibration import Calibration
from tresswise.scans.analysis.cues import HairCues
from tresswise.scans.analysis.interface import BlurryPhotoError, ScanAnalysis, ScanRejectedError
from tresswise.scans.analysis.observation import Observation
from tresswise.scans.analysis.outline import trace_hair_region

# Weights of the two classifiers' logits. Their scale calibrates the confidence.
NETWORK_WEIGHT = 0.85
TEXTURE_WEIGHT = 0.35
STYLED_THRESHOLD = 0.5
MAX_STYLED_CONFIDENCE = 0.3
MAX_CURL_CONFIDENCE = 0.99


def combine_observations(
    outcomes: Sequence[Observation | ScanRejectedError],
    calibration: Calibration,
) -> ScanAnalysis:
    """Leave out the rejected photos. If none remains, raise the most useful of their errors."""
    observations = [outcome for outcome in outcomes if isinstance(outcome, Observation)]
    if not observations:
        errors = [outcome for outcome in outcomes if isinstance(outcome, ScanRejectedError)]
        raise next((error for error in errors if isinstance(error, BlurryPhotoError)), errors[0])

    class_logits = np.array([item.class_logits for item in observations])
    texture_logits = np.array([item.texture for item in observations]) @ calibration.texture_weights
    family_logits = NETWORK_WEIGHT * class_logits[:, :4] + TEXTURE_WEIGHT * texture_logits
    # Averaging probabilities, not logits, bounds one photo's influence and lets disagreement
    # lower the confidence.
    probabilities = compute_softmax(family_logits).mean(axis=0)
    family = int(probabilities.argmax()) + 1
    is_styled = bool(compute_softmax(class_logits)[:, 4].mean() > STYLED_THRESHOLD)
    max_confidence = MAX_STYLED_CONFIDENCE if is_styled else MAX_CURL_CONFIDENCE

    cues = HairCues(*np.median([astuple(item.cues) for item in observations], axis=0).tolist())
    thickness = calibration.families[family].estimate_thickness(cues)
    damage = calibration.families[family].estimate_damage(cues)
    return ScanAnalysis(
        curl_pattern=calibration.families[family].estimate_curl_pattern(cues),
        thickness=thickness.value,
        damage=damage.value,
        curl_pattern_confidence=round(min(float(probabilities.max()), max_confidence), 2),
        thickness_confidence=round(thickness.confidence, 2),
        damage_confidence=round(damage.confidence, 2),
        is_styled=is_styled,
        hair_regions=tuple(
            trace_hair_region(outcome.mask) if isinstance(outcome, Observation) else ()
            for outcome in outcomes
        ),
    )


def compute_softmax(logits: np.ndarray) -> np.ndarray:
    """Return the probabilities of each row of `logits`."""
    exponentials = np.exp(logits - logits.max(axis=1, keepdims=True))
    return exponentials / exponentials.sum(axis=1, keepdims=True)
