"""Analyzes one photo."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np

from tresswise.scans.analysis.cues import HairCues, measure_cues
from tresswise.scans.analysis.images import decode_photo
from tresswise.scans.analysis.interface import BlurryPhotoError, NoHairError
from tresswise.scans.analysis.network import run_network
from tresswise.scans.analysis.texture import measure_texture

# These belong to the committed network; docs/scan-model.md says how they were chosen.
NO_HAIR_LOGIT_THRESHOLD = 0.0
BLUR_LOGIT_THRESHOLD = 0.0


@dataclass(frozen=True)
class Observation:
    class_logits: np.ndarray
    """Curl families 1 to 4, then styled."""
    mask: np.ndarray
    texture: np.ndarray
    cues: HairCues


def observe_photo(photo: bytes, model_path: Path) -> Observation:
    """Measure the encoded `photo`, or raise a ScanRejectedError."""
    image = decode_photo(photo)
    output = run_network(image, model_path)
    if output.blur_logit > BLUR_LOGIT_THRESHOLD:
        raise BlurryPhotoError
    if output.no_hair_logit > NO_HAIR_LOGIT_THRESHOLD:
        raise NoHairError
    return Observation(
        class_logits=output.class_logits,
        mask=output.mask,
        texture=measure_texture(image, output.mask),
        cues=measure_cues(image, output.mask),
    )
