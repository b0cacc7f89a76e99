"""Runs the server's analyzer on one held-out photo and its variants."""

import math
import random
from dataclasses import dataclass

from PIL import Image

from training import variants
from training.manifest import FAMILY_LABELS, PhotoRecord
from tresswise.scans.analysis.interface import ScanAnalysis, ScanAnalyzer, ScanRejectedError

Outcome = ScanAnalysis | str
"""An analysis, or the code of the rejection."""

UPSCALED_SIDE = 2048
SHAKE_LENGTH_FRACTION = 0.03
BLOND_GAMMAS = (0.5, 0.58, 0.75)
DARK_GAMMAS = (1.5, 1.5, 1.5)


@dataclass(frozen=True)
class Trial:
    record: PhotoRecord
    outcomes: dict[str, Outcome]
    """By variant name. Every trial has "original"; the others depend on the photo."""


def run_trial(analyzer: ScanAnalyzer, record: PhotoRecord) -> Trial:
    outcomes = {"original": _analyze(analyzer, record.path.read_bytes())}
    if record.label in FAMILY_LABELS and not record.subtype:
        for name, photo in _create_variants(record, outcomes["original"]).items():
            outcomes[name] = _analyze(analyzer, photo)
    return Trial(record, outcomes)


def _create_variants(record: PhotoRecord, original: Outcome) -> dict[str, bytes]:
    image = Image.open(record.path).convert("RGB")
    shake_angle = random.Random(record.path.name).uniform(0, math.pi)
    images = {
        "downscaled": variants.scale_image(image, 0.7),
        "upscaled": variants.scale_image(image, UPSCALED_SIDE / max(image.size)),
        "shaken": variants.shake_image(image, SHAKE_LENGTH_FRACTION, shake_angle),
    }
    if record.mask_path:
        mask = Image.open(record.mask_path).convert("L")
        images["lightened"] = variants.recolor_hair(image, mask, BLOND_GAMMAS)
        images["darkened"] = variants.recolor_hair(image, mask, DARK_GAMMAS)
    else:
        region = original.hair_regions[0] if isinstance(original, ScanAnalysis) else ()
        mask = variants.draw_region(region, image.size)
    if close_up := variants.crop_close_up(image, mask):
        images["close_up"] = close_up
    photos = {name: variants.encode_jpeg(variant) for name, variant in images.items()}
    return photos | {"recompressed": variants.encode_jpeg(image, quality=60)}


def _analyze(analyzer: ScanAnalyzer, photo: bytes) -> Outcome:
    try:
        return analyzer.analyze([photo])
    except ScanRejectedError as error:
        return error.code
