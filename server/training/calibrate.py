"""Fit the texture classifier and the cue thresholds on the training photos."""

import argparse
import contextlib
import functools
import json
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict
from pathlib import Path

import numpy as np
from PIL import Image

from training import variants
from training.manifest import FAMILY_LABELS, PhotoRecord, read_manifest
from tresswise.scans.analysis.calibration import CALIBRATION_PATH, CueScale, FamilyCalibration
from tresswise.scans.analysis.combination import compute_softmax
from tresswise.scans.analysis.cues import HairCues
from tresswise.scans.analysis.interface import ScanRejectedError
from tresswise.scans.analysis.network import MODEL_PATH
from tresswise.scans.analysis.observation import Observation, observe_photo

LETTER_QUANTILES = (1 / 3, 2 / 3)
# These cues are weak evidence, so only their tails leave the middle level.
THICKNESS_QUANTILES = (0.17, 0.83)
DAMAGE_QUANTILES = (0.2, 0.87)
DECIMAL_COUNT = 5

L2_PENALTY = 1e-3
LEARNING_RATE = 0.05
MOMENTUM = 0.95
ITERATION_COUNT = 2000


def observe_variants(record: PhotoRecord, model_path: Path) -> list[Observation]:
    """Observe the photo, then a close-up of its hair. A rejected photo is left out."""
    observations = []
    with contextlib.suppress(ScanRejectedError):
        observations.append(observe_photo(record.path.read_bytes(), model_path))
        image = Image.open(record.path).convert("RGB")
        mask = Image.fromarray(observations[0].mask * 255).resize(image.size)
        if close_up := variants.crop_close_up(image, mask):
            observations.append(observe_photo(variants.encode_jpeg(close_up), model_path))
    return observations


def fit_texture_weights(textures: np.ndarray, family_indices: np.ndarray) -> np.ndarray:
    """Fit a class-balanced logistic regression. The last feature is the constant 1."""
    means = np.append(textures[:, :-1].mean(axis=0), 0)
    deviations = np.append(textures[:, :-1].std(axis=0), 1)
    standardized = (textures - means) / deviations
    targets = np.eye(len(FAMILY_LABELS))[family_indices]
    sample_weights = targets @ (1 / targets.sum(axis=0)) / len(FAMILY_LABELS)

    weights = np.zeros((textures.shape[1], len(FAMILY_LABELS)))
    velocity = np.zeros_like(weights)
    for _ in range(ITERATION_COUNT):
        errors = (compute_softmax(standardized @ weights) - targets) * sample_weights[:, np.newaxis]
        velocity = MOMENTUM * velocity + standardized.T @ errors + L2_PENALTY * weights
        weights -= LEARNING_RATE * velocity

    # Fold the standardization into the weights.
    weights /= deviations[:, np.newaxis]
    weights[-1] -= means @ weights
    return weights


def fit_family(family: int, samples: Sequence[HairCues]) -> FamilyCalibration:
    coherences = [cues.coherence for cues in samples]
    ridge_widths = [cues.ridge_width for cues in samples]
    return FamilyCalibration(
        family=family,
        coherence_thresholds=_round(np.quantile(coherences, LETTER_QUANTILES)),
        thickness_scale=fit_scale(ridge_widths, samples, THICKNESS_QUANTILES),
        damage_scale=fit_scale([cues.frizz for cues in samples], samples, DAMAGE_QUANTILES),
    )


def fit_scale(
    values: Sequence[float], samples: Sequence[HairCues], quantiles: tuple[float, float]
) -> CueScale:
    """Regress `values` on lightness and coherence, and cut the residuals at `quantiles`."""
    predictors = np.array([(cues.lightness, cues.coherence, 1) for cues in samples])
    slopes = np.linalg.lstsq(predictors, np.array(values))[0][:2]
    residuals = np.array(values) - predictors[:, :2] @ slopes
    lightness_slope, coherence_slope = _round(slopes)
    return CueScale(lightness_slope, coherence_slope, _round(np.quantile(residuals, quantiles)))


def _round(values: np.ndarray) -> list[float]:
    return values.round(DECIMAL_COUNT).tolist()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="directory that holds manifest.csv")
    parser.add_argument("--model", type=Path, default=MODEL_PATH)
    parser.add_argument("--output", type=Path, default=CALIBRATION_PATH)
    arguments = parser.parse_args()

    records = [
        record
        for record in read_manifest(arguments.photo_directory)
        if record.label in FAMILY_LABELS and not record.is_held_out
    ]
    with ProcessPoolExecutor() as executor:
        observe = functools.partial(observe_variants, model_path=arguments.model)
        results = list(executor.map(observe, records))

    textures, family_indices = [], []
    cues_by_family: list[list[HairCues]] = [[] for _ in FAMILY_LABELS]
    for record, observations in zip(records, results, strict=True):
        family_index = FAMILY_LABELS.index(record.label)
        textures += [observation.texture for observation in observations]
        family_indices += [family_index] * len(observations)
        cues_by_family[family_index] += [observation.cues for observation in observations[:1]]

    document = {
        "families": [
            asdict(fit_family(family, samples))
            for family, samples in enumerate(cues_by_family, start=1)
        ],
        "texture_weights": _round(
            fit_texture_weights(np.array(textures), np.array(family_indices))
        ),
    }
    arguments.output.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
