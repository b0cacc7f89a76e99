"""Random changes of color, sharpness and focus. Lengths are fractions of the image's side."""

import io
import math

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter

TRAJECTORY_POINT_COUNT = 16


def distort_colors(image: Image.Image, rng: np.random.Generator) -> Image.Image:
    """Vary saturation, white balance, exposure and gamma."""
    saturation = 0 if rng.random() < 0.12 else rng.uniform(0.6, 1.4)
    gains = np.exp(rng.uniform(-0.45, 0.3) + rng.uniform(-0.1, 0.1, (3, 1)))
    levels = (np.linspace(0, 1, 256) * gains).clip(0, 1) ** math.exp(rng.uniform(-0.45, 0.3))
    table = (levels * 255).round().astype(int).ravel().tolist()
    return ImageEnhance.Color(image).enhance(saturation).point(table)


def vary_quality(image: Image.Image, rng: np.random.Generator) -> Image.Image:
    """Imitate other cameras and resampling filters. The result still counts as sharp."""
    choice = rng.random()
    if choice < 0.4:
        return ImageEnhance.Sharpness(image).enhance(rng.uniform(1, 2.5))
    if choice < 0.48:
        return apply_defocus(image, rng.uniform(0.002, 0.006))
    if choice < 0.51:
        return apply_shake(image, rng.uniform(0.002, 0.008), rng)
    if choice < 0.63:
        buffer = io.BytesIO()
        image.save(buffer, "JPEG", quality=int(rng.integers(55, 95)))
        return Image.open(buffer).convert("RGB")
    return image


def apply_strong_blur(image: Image.Image, rng: np.random.Generator) -> Image.Image:
    if rng.random() < 0.2:
        return apply_defocus(image, rng.uniform(0.012, 0.025))
    return apply_shake(image, math.exp(rng.uniform(math.log(0.02), math.log(0.08))), rng)


def apply_defocus(image: Image.Image, sigma: float) -> Image.Image:
    return image.filter(ImageFilter.GaussianBlur(sigma * image.width))


def apply_shake(image: Image.Image, length: float, rng: np.random.Generator) -> Image.Image:
    """Average the image along a straight or slightly curved path in a random direction."""
    time = np.linspace(-0.5, 0.5, TRAJECTORY_POINT_COUNT)
    curvature = rng.uniform(-1.5, 1.5) * rng.integers(2)
    direction = np.exp(1j * rng.uniform(0, math.pi))
    path = length * image.width * (time + 1j * curvature * (time**2 - 1 / 12)) * direction
    margin = math.ceil(np.abs(path).max()) + 1
    padded = np.pad(np.asarray(image), ((margin, margin), (margin, margin), (0, 0)), mode="edge")
    total = np.zeros((image.height, image.width, 3), dtype=np.uint16)
    for point in path + complex(*rng.uniform(-0.5, 0.5, 2)):
        top, left = margin + round(point.imag), margin + round(point.real)
        total += padded[top : top + image.height, left : left + image.width]
    return Image.fromarray((total // TRAJECTORY_POINT_COUNT).astype(np.uint8))
