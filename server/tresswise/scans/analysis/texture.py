"""Orientation statistics of the hair: a second opinion on the curl family, beside the network's."""

import math

import numpy as np
from PIL import Image

from tresswise.scans.analysis.patches import (
    EPSILON,
    HairPatch,
    blur_array,
    double_angles,
    extract_patch,
)

# (patch size, sigmas of the windows in which coherence is measured)
SCALES = ((192, (1.5, 3)), (96, (1.5, 3, 6)), (48, (1.5, 3, 6)))
GRADIENT_SIGMA = 0.6
DETAIL_SIGMA = 0.8


def measure_texture(image: Image.Image, mask: np.ndarray) -> np.ndarray:
    """Return the features of the texture classifier. The last one is the constant 1."""
    statistics = [
        value
        for size, window_sigmas in SCALES
        for value in _compute_statistics(extract_patch(image, mask, size), window_sigmas)
    ]
    # The same curls look larger in a close-up, so each statistic also interacts with coverage.
    coverage = float(mask.mean())
    return np.array([*statistics, *np.multiply(statistics, coverage - 0.5), coverage, 1])


def _compute_statistics(patch: HairPatch, window_sigmas: tuple[float, ...]) -> list[float]:
    gradients = patch.compute_gradients(GRADIENT_SIGMA)
    strengths = np.abs(gradients)
    mean_strength = patch.compute_mean(strengths) + EPSILON
    detail = np.abs(patch.log_luma - blur_array(patch.log_luma, DETAIL_SIGMA))
    statistics = [
        math.log(mean_strength + 0.01),
        math.log1p(patch.compute_mean(strengths**2) / mean_strength**2),
        patch.compute_mean(double_angles(gradients).real) / mean_strength,
        patch.compute_mean(detail) / (mean_strength + 1e-3),
    ]
    for sigma in window_sigmas:
        coherence = patch.compute_coherence(gradients, sigma)
        mean_coherence = patch.compute_mean(coherence)
        statistics += [
            mean_coherence,
            math.sqrt(patch.compute_mean((coherence - mean_coherence) ** 2)),
            patch.compute_mean(np.square(coherence**2)),
            patch.compute_mean(coherence * strengths) / mean_strength,
        ]
    return statistics
