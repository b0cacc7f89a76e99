"""Analyzes one photo."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np

from tresswise.scans.analysis.calibration import Calibration
from tresswise.scans.analysis.cues import HairCues, measure_cues
from tresswise.scans.analysis.images import decode_photo
from tresswise.scans.analysis.interface import BlurryPhotoError, HairRegion, NoHairError
from tresswise.scans.analysis.network import run_network
from tresswise.scans.analysis.outline import trace_hair_region

# These belong to the committed network; docs/scan-model.md says how they were chosen.
NO_HAIR_LOGIT_THRESHOLD = -0.6
NO_HAIR_WEIGHTS = (0.75, 0.25)
BLUR_LOGIT_THRESHOLD = -2.0
FAMILY_TEMPERATURE = 1.05


@dataclass(frozen=True)
class Observation:
    family_probabilities: np.ndarray
    """Curl families 1 to 4, given that the hair is not styled."""
    styled_probability: float
    cues: HairCues
    hair_region: HairRegion

    @property
    def family(self) -> int:
        return int(self.family_probabilities.argmax()) + 1


def observe_photo(photo: bytes, model_path: Path, calibration: Calibration) -> Observation:
    """Measure the encoded `photo`, or raise a ScanRejectedError."""
    image = decode_photo(photo)
    output = run_network(image, model_path)
    # A blank photo is both blurry and without hair; the more certain reason is reported.
    if output.blur_logit > max(BLUR_LOGIT_THRESHOLD, output.no_hair_logit):
        raise BlurryPhotoError
    logits = calibration.compute_class_logits(output.hair_features)
    hair_logits = logits[:5]
    # The regression has seen sharp close-ups of fur and fabric, which the network's head misses.
    regression_logit = logits[5] - np.logaddexp.reduce(hair_logits)
    no_hair_logit = np.average([output.no_hair_logit, regression_logit], weights=NO_HAIR_WEIGHTS)
    if no_hair_logit > NO_HAIR_LOGIT_THRESHOLD:
        raise NoHairError
    return Observation(
        family_probabilities=compute_softmax(hair_logits[:4] / FAMILY_TEMPERATURE),
        styled_probability=float(compute_softmax(hair_logits)[4]),
        cues=measure_cues(image, output.mask),
        hair_region=trace_hair_region(output.mask),
    )


def compute_softmax(logits: np.ndarray) -> np.ndarray:
    return np.exp(logits - np.logaddexp.reduce(logits, axis=-1, keepdims=True))
