"""Decodes photos and cuts the views that the network and the cues are measured on."""

import io
import math

import numpy as np
from PIL import Image, ImageOps

from tresswise.scans.analysis.interface import UnreadablePhotoError

Box = tuple[float, float, float, float]
"""(left, top, right, bottom) as fractions of the photo's width and height."""

FULL_BOX: Box = (0, 0, 1, 1)

# The square root of a decoded photo's pixel count is at least this, if the photo is that large.
MIN_DECODED_SIZE = 360
MAX_PIXEL_COUNT = 64_000_000
MAX_ASPECT_RATIO = 4


def decode_photo(photo: bytes) -> Image.Image:
    """Return `photo` upright in RGB. A large JPEG is decoded at 1/2, 1/4 or 1/8 scale."""
    try:
        image = Image.open(io.BytesIO(photo))
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise UnreadablePhotoError(f"The photo has more than {MAX_PIXEL_COUNT} pixels")
        scale = MIN_DECODED_SIZE / math.sqrt(pixel_count)
        image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
        return ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise UnreadablePhotoError(str(error)) from error


def resize_box(image: Image.Image, box: Box, size: float, multiple: int = 1) -> Image.Image:
    """Resample `box` to about `size` squared pixels, with sides that `multiple` divides."""
    left, top, right, bottom = convert_box_to_pixels(box, image)
    aspect_ratio = min(max((right - left) / (bottom - top), 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO)
    width = round(size * math.sqrt(aspect_ratio) / multiple) * multiple
    height = round(size / math.sqrt(aspect_ratio) / multiple) * multiple
    return image.resize((width, height), Image.Resampling.BICUBIC, (left, top, right, bottom))


def convert_box_to_pixels(box: Box, image: Image.Image) -> tuple[float, float, float, float]:
    left, top, right, bottom = box
    return left * image.width, top * image.height, right * image.width, bottom * image.height


def find_hair_box(mask: np.ndarray) -> Box:
    """Return the box around the hair, from the moments of `mask` so that it varies smoothly."""
    weights = mask**2 + 1e-6
    left, right = _find_extent(weights.sum(axis=0))
    top, bottom = _find_extent(weights.sum(axis=1))
    return left, top, right, bottom


def _find_extent(weights: np.ndarray) -> tuple[float, float]:
    positions = (np.arange(len(weights)) + 0.5) / len(weights)
    center = float(np.average(positions, weights=weights))
    deviation = math.sqrt(np.average((positions - center) ** 2, weights=weights))
    radius = max(2.2 * deviation, 0.15)
    return max(center - radius, 0), min(center + radius, 1)
