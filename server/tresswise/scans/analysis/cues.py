"""Measures texture inside the hair mask, for the values that no labeled data can teach.

The hair is resampled to one small size first. The cues are therefore relative to the hair's
extent and ignore the fine detail that resizing and recompression change.
"""

import math
from dataclasses import dataclass

import numpy as np
from PIL import Image

from tresswise.scans.analysis.patches import EPSILON, extract_patch

PATCH_SIZE = 96
FINE_SIGMA = 1.0
COARSE_SIGMA = 2.0
ORIENTATION_SIGMA = 0.04 * PATCH_SIZE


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
    patch = extract_patch(image, mask, PATCH_SIZE)
    fine = patch.compute_gradients(FINE_SIGMA)
    coarse = patch.compute_gradients(COARSE_SIGMA)
    crossing = (1 - np.cos(2 * np.angle(fine * np.conj(coarse)))) / 2
    fine_strength = patch.compute_mean(np.abs(fine)) + EPSILON
    return HairCues(
        coherence=patch.compute_mean(patch.compute_coherence(fine, ORIENTATION_SIGMA)),
        ridge_width=math.log(patch.compute_mean(np.abs(coarse)) / fine_strength + EPSILON),
        frizz=patch.compute_mean(crossing * np.abs(fine)) / fine_strength,
        lightness=patch.lightness,
    )
