"""Evaluate the server's analyzer on the held-out photos. Exits with 1 if a figure is off limits."""

import argparse
import functools
import json
import sys
from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

from training.manifest import FAMILY_LABELS, read_manifest
from training.metrics import compute_metrics, get_predicted_label, select_family_trials
from training.trials import Trial, run_trial
from tresswise.scans.analysis.calibration import CALIBRATION_PATH
from tresswise.scans.analysis.network import MODEL_PATH
from tresswise.scans.analysis.onnx_analyzer import OnnxScanAnalyzer

LIMITS_PATH = Path(__file__).with_name("limits.json")


def find_violations(metrics: dict[str, float], limits: dict[str, list[float]]) -> list[str]:
    """Return a message for each metric that is outside its [minimum, maximum]."""
    return [
        f"{name} is {metrics[name]:.3f}, outside {minimum} to {maximum}"
        for name, (minimum, maximum) in limits.items()
        if not minimum <= metrics[name] <= maximum
    ]


def print_confusion_matrix(trials: Sequence[Trial]) -> None:
    counts = Counter(
        (trial.record.label, get_predicted_label(trial.outcomes["original"])) for trial in trials
    )
    columns = (*FAMILY_LABELS, "no_hair", "blurry_photo")
    print(f"{'label':8}", *(f"{column:>12}" for column in columns))
    for label in FAMILY_LABELS:
        print(f"{label:8}", *(f"{counts[label, column]:12}" for column in columns))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="directory that holds manifest.csv")
    parser.add_argument("--model", type=Path, default=MODEL_PATH)
    parser.add_argument("--calibration", type=Path, default=CALIBRATION_PATH)
    arguments = parser.parse_args()

    analyzer = OnnxScanAnalyzer(arguments.model, arguments.calibration)
    records = [record for record in read_manifest(arguments.photo_directory) if record.is_held_out]
    with ProcessPoolExecutor() as executor:
        trials = list(executor.map(functools.partial(run_trial, analyzer), records))

    metrics = compute_metrics(trials)
    for name, value in metrics.items():
        print(f"{name:28} {value:6.3f}")
    print_confusion_matrix(select_family_trials(trials))
    if violations := find_violations(metrics, json.loads(LIMITS_PATH.read_text(encoding="utf-8"))):
        sys.exit("\n".join(violations))


if __name__ == "__main__":
    main()
