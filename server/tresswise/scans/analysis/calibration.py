"""The parameters that training.calibrate fits, which turn measurements into estimates."""

import bisect
import functools
import json
import math
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from tresswise.scans.analysis.cues import HairCues

CALIBRATION_PATH = Path(__file__).with_name("calibration.json")

LETTERS = ("C", "B", "A")
THICKNESS_LEVELS = ("fine", "medium", "coarse")
DAMAGE_LEVELS = ("none", "low", "medium")

# No labeled data supports the cues, so their confidence stays under the 0.5 of "check this".
MIN_CUE_CONFIDENCE = 0.34
MAX_CUE_CONFIDENCE = 0.48


@dataclass(frozen=True)
class Estimate:
    value: str
    confidence: float


@dataclass(frozen=True)
class CueScale:
    """Divides a cue into three levels, after removing what color and curliness explain."""

    lightness_slope: float
    coherence_slope: float
    thresholds: list[float]

    def estimate_level(self, cue: float, cues: HairCues, levels: tuple[str, ...]) -> Estimate:
        """Return one of `levels`, with a confidence that grows with distance from a threshold."""
        score = cue - self.lightness_slope * cues.lightness - self.coherence_slope * cues.coherence
        low, high = self.thresholds
        margin = min(abs(score - low), abs(score - high)) / (high - low)
        confidence_range = MAX_CUE_CONFIDENCE - MIN_CUE_CONFIDENCE
        return Estimate(
            value=levels[bisect.bisect(self.thresholds, score)],
            confidence=MIN_CUE_CONFIDENCE + confidence_range * math.tanh(2 * margin),
        )


@dataclass(frozen=True)
class FamilyCalibration:
    """Rates the cues of a photo against other photos of the same curl family."""

    family: int
    coherence_thresholds: list[float]
    thickness_scale: CueScale
    damage_scale: CueScale

    def estimate_curl_pattern(self, cues: HairCues) -> str:
        if self.family == 1:
            return "1"
        return f"{self.family}{LETTERS[bisect.bisect(self.coherence_thresholds, cues.coherence)]}"

    def estimate_thickness(self, cues: HairCues) -> Estimate:
        return self.thickness_scale.estimate_level(cues.ridge_width, cues, THICKNESS_LEVELS)

    def estimate_damage(self, cues: HairCues) -> Estimate:
        return self.damage_scale.estimate_level(cues.frizz, cues, DAMAGE_LEVELS)


@dataclass(frozen=True)
class Calibration:
    class_weights: np.ndarray
    """A row per hair feature, then the bias. Columns: families 1 to 4, styled and no hair."""
    families: dict[int, FamilyCalibration]

    def compute_class_logits(self, hair_features: np.ndarray) -> np.ndarray:
        return np.append(hair_features, 1) @ self.class_weights


@functools.cache
def load_calibration(calibration_path: Path) -> Calibration:
    document = json.loads(calibration_path.read_text(encoding="utf-8"))
    families = {
        entry["family"]: FamilyCalibration(
            family=entry["family"],
            coherence_thresholds=entry["coherence_thresholds"],
            thickness_scale=CueScale(**entry["thickness_scale"]),
            damage_scale=CueScale(**entry["damage_scale"]),
        )
        for entry in document["families"]
    }
    return Calibration(np.array(document["class_weights"]), families)
