"""Derives evaluation photos from an original: close-ups, copies, recolored hair and shake."""

import io
import math
import random

import numpy as np
from PIL import Image, ImageChops, ImageDraw, ImageFilter

from tresswise.scans.analysis.interface import HairRegion

CLOSE_UP_MIN_COVERAGE = 0.9
SHAKE_STEP_COUNT = 25


def encode_jpeg(image: Image.Image, quality: int = 90) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=quality)
    return buffer.getvalue()


def scale_image(image: Image.Image, factor: float) -> Image.Image:
    size = (round(image.width * factor), round(image.height * factor))
    return image.resize(size, Image.Resampling.LANCZOS)


def draw_region(region: HairRegion, size: tuple[int, int]) -> Image.Image:
    """Return `region` as a mask, filled with the even-odd rule."""
    mask = Image.new("1", size)
    for polygon in region:
        layer = Image.new("1", size)
        ImageDraw.Draw(layer).polygon([(x * size[0], y * size[1]) for x, y in polygon], fill=1)
        mask = ImageChops.logical_xor(mask, layer)
    return mask.convert("L")


def crop_close_up(image: Image.Image, mask: Image.Image) -> Image.Image | None:
    """Return the largest square of at least 96 pixels that is 90% hair, if there is one."""
    is_hair = np.asarray(mask) > 127
    sums = np.pad(is_hair.cumsum(0).cumsum(1), ((1, 0), (1, 0)))
    for side in range(min(image.size), 95, -8):
        counts = sums[side:, side:] - sums[:-side, side:] - sums[side:, :-side]
        counts += sums[:-side, :-side]
        if counts.max() >= CLOSE_UP_MIN_COVERAGE * side**2:
            top, left = map(int, np.unravel_index(counts.argmax(), counts.shape))
            return image.crop((left, top, left + side, top + side))
    return None


def crop_random_square(image: Image.Image, rng: random.Random) -> Image.Image:
    side = round(min(image.size) * rng.uniform(0.35, 0.65))
    left, top = rng.randint(0, image.width - side), rng.randint(0, image.height - side)
    return image.crop((left, top, left + side, top + side))


def recolor_hair(image: Image.Image, mask: Image.Image, gammas: tuple[float, ...]) -> Image.Image:
    """Apply one gamma per RGB channel inside `mask`; under 1 lightens."""
    table = [round(255 * (value / 255) ** gamma) for gamma in gammas for value in range(256)]
    return Image.composite(image.point(table), image, mask.filter(ImageFilter.GaussianBlur(2)))


def shake_image(image: Image.Image, length_fraction: float, angle: float) -> Image.Image:
    """Blur along a line whose length is `length_fraction` of the longest side."""
    length = length_fraction * max(image.size)
    margin = math.ceil(length / 2)
    padded = np.pad(np.asarray(image), ((margin, margin), (margin, margin), (0, 0)), mode="edge")
    total = np.zeros((image.height, image.width, 3), dtype=np.float32)
    for offset in np.linspace(-length / 2, length / 2, SHAKE_STEP_COUNT):
        top = margin + round(offset * math.sin(angle))
        left = margin + round(offset * math.cos(angle))
        total += padded[top : top + image.height, left : left + image.width]
    return Image.fromarray((total / SHAKE_STEP_COUNT).round().astype(np.uint8))
