"""Fit the thresholds that turn cues into the letter, thickness and damage."""

import argparse
import contextlib
import json
from collections.abc import Sequence
from dataclasses import asdict
from pathlib import Path

import numpy as np

from training.manifest import FAMILY_LABELS, read_manifest
from tresswise.scans.analysis.calibration import CALIBRATION_PATH, CueScale, FamilyCalibration
from tresswise.scans.analysis.cues import HairCues
from tresswise.scans.analysis.interface import ScanRejectedError
from tresswise.scans.analysis.network import MODEL_PATH
from tresswise.scans.analysis.observation import observe_photo

LETTER_QUANTILES = (1 / 3, 2 / 3)
# These cues are weak evidence, so only their tails leave the middle level.
THICKNESS_QUANTILES = (0.17, 0.83)
DAMAGE_QUANTILES = (0.2, 0.87)
DECIMAL_COUNT = 5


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

    observations = []
    for record in read_manifest(arguments.photo_directory):
        if record.label in FAMILY_LABELS and not record.is_held_out:
            with contextlib.suppress(ScanRejectedError):
                observations.append(observe_photo(record.path.read_bytes(), arguments.model))
    calibration = [
        asdict(fit_family(family, [item.cues for item in observations if item.family == family]))
        for family in (1, 2, 3, 4)
    ]
    arguments.output.write_text(json.dumps(calibration, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
