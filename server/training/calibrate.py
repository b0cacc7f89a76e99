"""Fit the class weights and the cue thresholds to a trained network, on the training photos."""

import argparse
import functools
import json
import random
from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import asdict, dataclass
from pathlib import Path

import numpy as np
from PIL import Image

from training import variants
from training.manifest import FAMILY_LABELS, LABELS, PhotoRecord, read_manifest
from tresswise.scans.analysis.calibration import CALIBRATION_PATH, CueScale, FamilyCalibration
from tresswise.scans.analysis.cues import HairCues, measure_cues
from tresswise.scans.analysis.images import decode_photo
from tresswise.scans.analysis.network import MODEL_PATH, run_network
from tresswise.scans.analysis.observation import compute_softmax

LETTER_QUANTILES = (1 / 3, 2 / 3)
# These cues are weak evidence, so only their tails leave the middle level.
THICKNESS_QUANTILES = (0.17, 0.83)
DAMAGE_QUANTILES = (0.2, 0.87)
DECIMAL_COUNT = 5

# Weight in the regression by (label, comes from weak_subtype). The share of 3C trades its recall
# against that of type 4.
GROUP_SHARES = {
    ("type_1", False): 0.16,
    ("type_2", False): 0.17,
    ("type_3", False): 0.135,
    ("type_3", True): 0.06,
    ("type_4", False): 0.13,
    ("type_4", True): 0.045,
    ("styled", False): 0.09,
    ("no_hair", False): 0.21,
}
L2_PENALTY = 0.015
LEARNING_RATE = 0.02
MOMENTUM = 0.95
ITERATION_COUNT = 600


@dataclass(frozen=True)
class Sample:
    record: PhotoRecord
    hair_features: np.ndarray
    cues: HairCues | None
    """None for a close-up."""


def measure_samples(record: PhotoRecord, model_path: Path) -> list[Sample]:
    """Measure the photo and a close-up: of its hair, or of any part of a photo without hair."""
    image = decode_photo(record.path.read_bytes())
    output = run_network(image, model_path)
    samples = [Sample(record, output.hair_features, measure_cues(image, output.mask))]
    close_up = (
        variants.crop_random_square(image, random.Random(record.path.name))
        if record.label == "no_hair"
        else variants.crop_close_up(image, Image.fromarray(output.mask * 255).resize(image.size))
    )
    if close_up:
        samples.append(Sample(record, run_network(close_up, model_path).hair_features, None))
    return samples


def fit_class_weights(samples: Sequence[Sample]) -> np.ndarray:
    """Fit a logistic regression by gradient descent. The last row is the bias.

    It replaces the network's own class head, which has seen only heavily augmented crops.
    """
    features = np.array([sample.hair_features for sample in samples], dtype=np.float64)
    means, deviations = features.mean(axis=0), features.std(axis=0) + 1e-3
    inputs = np.column_stack([(features - means) / deviations, np.ones(len(samples))])
    targets = np.eye(len(LABELS))[[LABELS.index(sample.record.label) for sample in samples]]
    groups = [(sample.record.label, bool(sample.record.subtype)) for sample in samples]
    group_sizes = Counter(groups)
    sample_weights = np.array([[GROUP_SHARES[group] / group_sizes[group]] for group in groups])

    weights = np.zeros((inputs.shape[1], len(LABELS)))
    velocity = np.zeros_like(weights)
    for _ in range(ITERATION_COUNT):
        errors = (compute_softmax(inputs @ weights) - targets) * sample_weights
        velocity = MOMENTUM * velocity + inputs.T @ errors + L2_PENALTY * weights
        weights -= LEARNING_RATE * velocity

    # Fold the standardization into the weights.
    feature_weights = weights[:-1] / deviations[:, np.newaxis]
    return np.vstack([feature_weights, weights[-1] - means @ feature_weights])


def fit_family(family: int, samples: Sequence[Sample]) -> FamilyCalibration:
    label = FAMILY_LABELS[family - 1]
    all_cues = [sample.cues for sample in samples if sample.cues and sample.record.label == label]
    coherences = [cues.coherence for cues in all_cues]
    ridge_widths = [cues.ridge_width for cues in all_cues]
    return FamilyCalibration(
        family=family,
        coherence_thresholds=_round(np.quantile(coherences, LETTER_QUANTILES)),
        thickness_scale=fit_scale(ridge_widths, all_cues, THICKNESS_QUANTILES),
        damage_scale=fit_scale([cues.frizz for cues in all_cues], all_cues, DAMAGE_QUANTILES),
    )


def fit_scale(
    values: Sequence[float], all_cues: Sequence[HairCues], quantiles: tuple[float, float]
) -> CueScale:
    """Regress `values` on lightness and coherence, and cut the residuals at `quantiles`."""
    predictors = np.array([(cues.lightness, cues.coherence, 1) for cues in all_cues])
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
        record for record in read_manifest(arguments.photo_directory) if not record.is_held_out
    ]
    measure = functools.partial(measure_samples, model_path=arguments.model)
    with ProcessPoolExecutor() as executor:
        samples = [sample for result in executor.map(measure, records) for sample in result]
    document = {
        "families": [asdict(fit_family(family, samples)) for family in (1, 2, 3, 4)],
        "class_weights": _round(fit_class_weights(samples)),
    }
    arguments.output.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
