"""Analyzes one photo."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np

from tresswise.scans.analysis.cues import HairCues, measure_cues
from tresswise.scans.analysis.images import decode_photo
from tresswise.scans.analysis.interface import BlurryPhotoError, HairRegion, NoHairError
from tresswise.scans.analysis.network import run_network
from tresswise.scans.analysis.outline import trace_hair_region

# These belong to the committed network; docs/scan-model.md says how they were chosen.
NO_HAIR_LOGIT_THRESHOLD = 0.0
BLUR_LOGIT_THRESHOLD = 1.0
FAMILY_TEMPERATURE = 1.0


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


def observe_photo(photo: bytes, model_path: Path) -> Observation:
    """Measure the encoded `photo`, or raise a ScanRejectedError."""
    image = decode_photo(photo)
    output = run_network(image, model_path)
    if output.blur_logit > BLUR_LOGIT_THRESHOLD:
        raise BlurryPhotoError
    if output.no_hair_logit > NO_HAIR_LOGIT_THRESHOLD:
        raise NoHairError
    return Observation(
        family_probabilities=_compute_softmax(output.class_logits[:4] / FAMILY_TEMPERATURE),
        styled_probability=float(_compute_softmax(output.class_logits)[4]),
        cues=measure_cues(image, output.mask),
        hair_region=trace_hair_region(output.mask),
    )


def _compute_softmax(logits: np.ndarray) -> np.ndarray:
    exponentials = np.exp(logits - logits.max())
    return exponentials / exponentials.sum()
