"""Decoded training photos, with their hair masks."""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageFilter

from training.manifest import PhotoRecord

PYRAMID_SCALES = (1, 0.65, 0.42, 0.27)
MASK_SIZE = 96


@dataclass
class TrainingPhoto:
    record: PhotoRecord
    pyramid: list[Image.Image]
    """The photo at each of PYRAMID_SCALES, because an affine transform aliases when it shrinks."""
    mask: Image.Image | None
    """Stretched to MASK_SIZE squared. None until the teacher labels it, if nobody drew one."""

    @property
    def image(self) -> Image.Image:
        return self.pyramid[0]

    @property
    def mean_side(self) -> float:
        return math.sqrt(self.image.width * self.image.height)


def load_photo(record: PhotoRecord) -> TrainingPhoto:
    image = Image.open(record.path).convert("RGB")
    pyramid = [
        image.resize((round(image.width * scale), round(image.height * scale)))
        for scale in PYRAMID_SCALES
    ]
    return TrainingPhoto(record, pyramid, _load_mask(record))


def _load_mask(record: PhotoRecord) -> Image.Image | None:
    if record.mask_path:
        return Image.open(record.mask_path).convert("L").resize((MASK_SIZE, MASK_SIZE))
    return Image.new("L", (MASK_SIZE, MASK_SIZE)) if record.label == "no_hair" else None


def sample_hair_point(mask: Image.Image, rng: np.random.Generator) -> np.ndarray:
    """Return (x, y) in 0..1, deep inside the hair. Any point qualifies if `mask` is empty."""
    depths = np.asarray(mask.filter(ImageFilter.BoxBlur(MASK_SIZE // 10))) / 255
    weights = depths.ravel() ** 6 + 1e-9
    row, column = divmod(rng.choice(weights.size, p=weights / weights.sum()), MASK_SIZE)
    return (np.array([column, row]) + 0.5) / MASK_SIZE
