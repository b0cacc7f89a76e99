"""Measures texture inside the hair mask, for the values that no labeled data can teach.

The hair is resampled to one small size first. The cues are therefore relative to the hair's
extent and ignore the fine detail that resizing and recompression change.
"""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image

from tresswise.scans.analysis.images import convert_box_to_pixels, find_hair_box, resize_box

PATCH_SIZE = 96
FINE_SIGMA = 1.0
COARSE_SIGMA = 2.0
ORIENTATION_SIGMA = 0.04 * PATCH_SIZE
# Keeps the logarithm from amplifying noise in shadows.
SHADOW_OFFSET = 0.5
EPSILON = 1e-9


@dataclass(frozen=True)
class HairCues:
    coherence: float
    """How far neighboring strands share one direction, 0 to 1. Tighter curls have less."""
    ridge_width: float
    """Log ratio of coarse to fine gradient strength. Wider ridges have more."""
    frizz: float
    """Share of the fine gradients that cross the local direction of the hair."""
    lightness: float
    """Mean luma of the hair, 0 to 1."""


def measure_cues(image: Image.Image, mask: np.ndarray) -> HairCues:
    box = find_hair_box(mask)
    patch = resize_box(image.convert("F"), box, PATCH_SIZE)
    luma = np.asarray(patch).clip(0, 255) / 255
    mask_image = Image.fromarray(mask)
    patch_mask = mask_image.resize(
        patch.size, Image.Resampling.BILINEAR, convert_box_to_pixels(box, mask_image)
    )
    weights = np.asarray(patch_mask) ** 3 + EPSILON

    def average(values: np.ndarray) -> float:
        return float(np.average(values, weights=weights))

    # Dark and fair hair get the same gradients from the same relative contrast.
    lightness = average(luma)
    log_luma = np.log(luma / (lightness + EPSILON) + SHADOW_OFFSET)
    fine = _compute_gradients(log_luma, FINE_SIGMA)
    coarse = _compute_gradients(log_luma, COARSE_SIGMA)
    # Doubling a gradient's angle makes both sides of a strand agree on its direction.
    orientations = fine**2 / (np.abs(fine) + EPSILON)
    local_orientations = _blur(orientations * weights, ORIENTATION_SIGMA)
    local_strengths = _blur(np.abs(fine) * weights, ORIENTATION_SIGMA) + EPSILON
    crossing = 1 - np.cos(np.angle(orientations * np.conj(coarse**2)))
    fine_strength = average(np.abs(fine)) + EPSILON
    return HairCues(
        coherence=average(np.abs(local_orientations) / local_strengths),
        ridge_width=math.log(average(np.abs(coarse)) / fine_strength + EPSILON),
        frizz=average(crossing * np.abs(fine)) / (2 * fine_strength),
        lightness=lightness,
    )


def _compute_gradients(values: np.ndarray, sigma: float) -> np.ndarray:
    """Return the gradients at scale `sigma` as complex numbers, x + iy."""
    gradient_y, gradient_x = np.gradient(_blur(values, sigma))
    return gradient_x + 1j * gradient_y


def _blur(values: np.ndarray, sigma: float) -> np.ndarray:
    radius = math.ceil(2.5 * sigma)
    kernel = np.exp(-(np.arange(-radius, radius + 1, dtype=np.float32) ** 2) / (2 * sigma**2))
    blurred = np.pad(values, radius, mode="reflect")
    for axis in (0, 1):
        windows = np.lib.stride_tricks.sliding_window_view(blurred, len(kernel), axis=axis)
        blurred = np.einsum("ijk,k->ij", windows, kernel / kernel.sum())
    return blurred
