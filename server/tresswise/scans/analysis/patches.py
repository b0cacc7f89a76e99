"""The grayscale patch of hair that cues and texture are measured on, and its filters."""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image

from tresswise.scans.analysis.images import convert_box_to_pixels, find_hair_box, resize_box

EPSILON = 1e-9
# Keeps the logarithm from amplifying noise in shadows.
SHADOW_OFFSET = 0.5


@dataclass(frozen=True)
class HairPatch:
    log_luma: np.ndarray
    """Relative to `lightness`, so dark and fair hair with the same contrast give the same."""
    weights: np.ndarray
    """Near 1 inside the hair and near 0 outside."""
    lightness: float

    def compute_mean(self, values: np.ndarray) -> float:
        return float(np.average(values, weights=self.weights))

    def compute_gradients(self, sigma: float) -> np.ndarray:
        """Return the gradients at scale `sigma` as complex numbers, x + iy."""
        gradient_y, gradient_x = np.gradient(blur_array(self.log_luma, sigma))
        return gradient_x + 1j * gradient_y

    def compute_coherence(self, gradients: np.ndarray, sigma: float) -> np.ndarray:
        """Return how far the `gradients` within `sigma` of each pixel share a direction, 0 to 1."""
        orientations = blur_array(double_angles(gradients) * self.weights, sigma)
        strengths = blur_array(np.abs(gradients) * self.weights, sigma)
        return np.abs(orientations) / (strengths + EPSILON)


def extract_patch(image: Image.Image, mask: np.ndarray, size: int) -> HairPatch:
    """Resample the box around the hair to about `size` squared pixels."""
    box = find_hair_box(mask)
    patch = resize_box(image.convert("F"), box, size)
    mask_image = Image.fromarray(mask)
    patch_mask = mask_image.resize(
        patch.size, Image.Resampling.BILINEAR, convert_box_to_pixels(box, mask_image)
    )
    luma = np.asarray(patch).clip(0, 255) / 255
    weights = np.asarray(patch_mask) ** 3 + EPSILON
    lightness = float(np.average(luma, weights=weights))
    return HairPatch(np.log(luma / (lightness + EPSILON) + SHADOW_OFFSET), weights, lightness)


def double_angles(gradients: np.ndarray) -> np.ndarray:
    """Make the opposite gradients on the two sides of a strand agree on its direction."""
    return gradients**2 / (np.abs(gradients) + EPSILON)


def blur_array(values: np.ndarray, sigma: float) -> np.ndarray:
    """Apply a Gaussian filter. Pillow's takes only 8-bit images."""
    radius = math.ceil(2.5 * sigma)
    kernel = np.exp(-(np.arange(-radius, radius + 1, dtype=np.float32) ** 2) / (2 * sigma**2))
    kernel /= kernel.sum()
    blurred = np.pad(values, radius, mode="reflect")
    for _ in ("columns", "rows"):
        row_count = len(blurred) - 2 * radius
        total = np.zeros_like(blurred[:row_count])
        for offset, weight in enumerate(kernel):
            total += weight * blurred[offset : offset + row_count]
        blurred = np.ascontiguousarray(total.T)
    return blurred
