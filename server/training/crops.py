"""Random square crops of a photo and its mask."""

import math

import numpy as np
from PIL import Image

from training.photos import PYRAMID_SCALES, TrainingPhoto, sample_hair_point

Crop = tuple[Image.Image, Image.Image]
"""An image and its hair mask."""


def crop_wide_view(photo: TrainingPhoto, size: int, rng: np.random.Generator) -> Crop:
    center = np.array([rng.uniform(0.42, 0.58), rng.uniform(0.38, 0.55)])
    return _crop_square(photo, center, rng.uniform(0.65, 1.05) * photo.mean_side, size, rng)


def crop_close_up(photo: TrainingPhoto, size: int, rng: np.random.Generator) -> Crop:
    """Crop anything from a patch inside the hair to the whole head of hair."""
    if photo.mask is None:
        return crop_wide_view(photo, size, rng)
    hair_share = np.asarray(photo.mask).mean() / 255
    extent = math.sqrt(hair_share) if hair_share > 0.01 else 0.7
    side = np.clip(extent * rng.uniform(0.4, 1.25), 0.2, 0.85) * photo.mean_side
    return _crop_square(photo, sample_hair_point(photo.mask, rng), side, size, rng)


def _crop_square(
    photo: TrainingPhoto, center: np.ndarray, side: float, size: int, rng: np.random.Generator
) -> Crop:
    """Resample a rotated, perhaps mirrored square of `side` pixels around `center` (in 0..1)."""
    photo_size = np.array(photo.image.size)
    margin = np.minimum(0.48 * side / photo_size, 0.5)
    center = np.clip(center, margin, 1 - margin)
    angle = rng.uniform(-1.5, 1.5) if rng.random() < 0.06 else rng.normal(0, 0.1)
    rotation = np.array([[math.cos(angle), -math.sin(angle)], [math.sin(angle), math.cos(angle)]])
    stretch = math.exp(rng.uniform(-0.08, 0.08))
    linear = rotation * [rng.choice([-1, 1]) * stretch, 1 / stretch] * side / size
    linear /= photo_size[:, np.newaxis]
    # Maps output pixels to fractions of the photo's width and height.
    matrix = np.column_stack([linear, center - linear.sum(axis=1) * size / 2])

    level = sum(scale * side >= 0.95 * size for scale in PYRAMID_SCALES[1:])
    fill_color = (int(rng.integers(256)),) * 3
    image = _transform(photo.pyramid[level], matrix, size, fill_color)
    if photo.mask is None:
        return image, Image.new("L", image.size, 255)
    return image, _transform(photo.mask, matrix, size, 0)


def _transform(
    image: Image.Image, matrix: np.ndarray, size: int, fill_color: int | tuple[int, ...]
) -> Image.Image:
    coefficients = (matrix * np.array(image.size)[:, np.newaxis]).ravel().tolist()
    return image.transform(
        (size, size),
        Image.Transform.AFFINE,
        coefficients,
        Image.Resampling.BILINEAR,
        fillcolor=fill_color,
    )
