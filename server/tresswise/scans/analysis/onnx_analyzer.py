"""The production hair analyzer."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

from tresswise.scans.analysis.calibration import CALIBRATION_PATH, load_calibration
from tresswise.scans.analysis.combination import combine_observations
from tresswise.scans.analysis.interface import ScanAnalysis, ScanRejectedError
from tresswise.scans.analysis.network import MODEL_PATH
from tresswise.scans.analysis.observation import Observation, observe_photo


@dataclass(frozen=True)
class OnnxScanAnalyzer:
    """Runs on the CPU. The model loads on first use, once per process."""

    model_path: Path = MODEL_PATH
    calibration_path: Path = CALIBRATION_PATH

    def analyze(self, photos: Sequence[bytes]) -> ScanAnalysis:
        if not photos:
            raise ValueError("photos must hold at least one photo")
        calibration = load_calibration(self.calibration_path)

        def observe_or_reject(photo: bytes) -> Observation | ScanRejectedError:
            try:
                return observe_photo(photo, self.model_path, calibration)
            except ScanRejectedError as error:
                return error

        # Pillow and onnxruntime release the GIL, so the photos are analyzed in parallel.
        with ThreadPoolExecutor(len(photos)) as executor:
            outcomes = list(executor.map(observe_or_reject, photos))
        return combine_observations(outcomes, calibration.families)
