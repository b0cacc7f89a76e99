"""Combines the observations of a scan's photos into one result."""

from collections.abc import Mapping, Sequence
from dataclasses import astuple

import numpy as np

from tresswise.scans.analysis.calibration import FamilyCalibration
from tresswise.scans.analysis.cues import HairCues
from tresswise.scans.analysis.interface import BlurryPhotoError, ScanAnalysis, ScanRejectedError
from tresswise.scans.analysis.observation import Observation

STYLED_THRESHOLD = 0.4
MAX_STYLED_CONFIDENCE = 0.3
MAX_CURL_CONFIDENCE = 0.99


def combine_observations(
    outcomes: Sequence[Observation | ScanRejectedError],
    calibration: Mapping[int, FamilyCalibration],
) -> ScanAnalysis:
    """Leave out the rejected photos. If none remains, raise the most useful of their errors."""
    observations = [outcome for outcome in outcomes if isinstance(outcome, Observation)]
    if not observations:
        errors = [outcome for outcome in outcomes if isinstance(outcome, ScanRejectedError)]
        raise next((error for error in errors if isinstance(error, BlurryPhotoError)), errors[0])

    # Averaging probabilities, not logits, bounds one photo's influence and lets disagreement
    # lower the confidence.
    probabilities = np.mean([item.family_probabilities for item in observations], axis=0)
    family = int(probabilities.argmax()) + 1
    styled_probability = float(np.mean([item.styled_probability for item in observations]))
    is_styled = styled_probability > STYLED_THRESHOLD
    max_confidence = MAX_STYLED_CONFIDENCE if is_styled else MAX_CURL_CONFIDENCE

    agreeing = [item for item in observations if item.family == family] or observations
    cues = HairCues(*np.median([astuple(item.cues) for item in agreeing], axis=0).tolist())
    thickness = calibration[family].estimate_thickness(cues)
    damage = calibration[family].estimate_damage(cues)
    return ScanAnalysis(
        curl_pattern=calibration[family].estimate_curl_pattern(cues),
        thickness=thickness.value,
        damage=damage.value,
        curl_pattern_confidence=round(min(float(probabilities.max()), max_confidence), 2),
        thickness_confidence=round(thickness.confidence, 2),
        damage_confidence=round(damage.confidence, 2),
        is_styled=is_styled,
        hair_regions=tuple(
            outcome.hair_region if isinstance(outcome, Observation) else () for outcome in outcomes
        ),
    )
