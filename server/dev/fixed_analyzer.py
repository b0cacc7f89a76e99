"""A scan analyzer with a fixed result, for tests that use generated images."""

from collections.abc import Sequence

from tresswise.scans.analysis.interface import ScanAnalysis

HAIR_OUTLINE = ((0.5, 0.12), (0.78, 0.3), (0.84, 0.84), (0.5, 0.9), (0.16, 0.84), (0.22, 0.3))


class FixedScanAnalyzer:
    def analyze(self, photos: Sequence[bytes]) -> ScanAnalysis:
        return ScanAnalysis(
            curl_pattern="3A",
            thickness="fine",
            damage="low",
            curl_pattern_confidence=0.82,
            thickness_confidence=0.44,
            damage_confidence=0.67,
            is_styled=False,
            hair_regions=tuple((HAIR_OUTLINE,) for _ in photos),
        )
