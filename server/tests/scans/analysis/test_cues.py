import numpy as np
import pytest
from PIL import Image

from tresswise.scans.analysis.calibration import DAMAGE_LEVELS, CueScale, FamilyCalibration
from tresswise.scans.analysis.cues import HairCues, measure_cues

FULL_MASK = np.ones((32, 32), dtype=np.float32)
Y, X = np.mgrid[:384, :384]
SCALE = CueScale(lightness_slope=0.2, coherence_slope=-0.2, thresholds=[0.1, 0.2])


def create_strands(period=32, wave_amplitude=0):
    return np.sin(2 * np.pi * (X + wave_amplitude * np.sin(Y / 8)) / period)


def create_image(pattern, lightness=0.4):
    return Image.fromarray((255 * lightness * (1 + 0.4 * pattern)).astype(np.uint8))


def create_cues(coherence=0.5, lightness=0.5):
    return HairCues(coherence=coherence, ridge_width=0, frizz=0, lightness=lightness)


def test_curls_are_less_coherent_than_straight_strands():
    straight = measure_cues(create_image(create_strands()), FULL_MASK)
    curly = measure_cues(create_image(create_strands(wave_amplitude=12)), FULL_MASK)

    assert curly.coherence < straight.coherence - 0.2


def test_wider_strands_have_a_larger_ridge_width():
    narrow = measure_cues(create_image(create_strands(period=24)), FULL_MASK)
    wide = measure_cues(create_image(create_strands(period=48)), FULL_MASK)

    assert wide.ridge_width > narrow.ridge_width


def test_fine_crossing_strands_raise_frizz():
    strands = create_strands(period=64)
    crossing_strands = 0.6 * create_strands(period=16).T

    smooth = measure_cues(create_image(strands), FULL_MASK)
    frizzy = measure_cues(create_image(strands + crossing_strands), FULL_MASK)

    assert frizzy.frizz > smooth.frizz + 0.1


def test_lightness_does_not_change_frizz():
    pattern = create_strands(period=64) + 0.3 * create_strands(period=16).T

    dark = measure_cues(create_image(pattern, lightness=0.15), FULL_MASK)
    fair = measure_cues(create_image(pattern, lightness=0.6), FULL_MASK)

    assert fair.frizz == pytest.approx(dark.frizz, rel=0.05)


def test_texture_outside_the_mask_is_ignored():
    mask = FULL_MASK.copy()
    mask[:, 16:] = 0
    pattern = np.where(X < 216, create_strands(), create_strands(wave_amplitude=12))

    assert measure_cues(create_image(pattern), mask).coherence > 0.98


@pytest.mark.parametrize(("frizz", "expected"), [(0.05, "none"), (0.15, "low"), (9, "medium")])
def test_damage_rises_with_frizz_up_to_medium(frizz, expected):
    assert SCALE.estimate_level(frizz, create_cues(), DAMAGE_LEVELS).value == expected


@pytest.mark.parametrize("cues", [create_cues(lightness=0.9), create_cues(coherence=0.1)])
def test_frizz_that_color_or_curliness_explains_is_not_damage(cues):
    assert SCALE.estimate_level(0.25, cues, DAMAGE_LEVELS).value == "low"


def test_confidence_grows_away_from_a_threshold_but_stays_under_half():
    near = SCALE.estimate_level(0.201, create_cues(), DAMAGE_LEVELS)
    far = SCALE.estimate_level(9, create_cues(), DAMAGE_LEVELS)

    assert near.confidence < far.confidence < 0.5


@pytest.mark.parametrize(
    ("family", "coherence", "expected"),
    [(3, 0.7, "3A"), (3, 0.5, "3B"), (3, 0.3, "3C"), (1, 0.3, "1")],
)
def test_lower_coherence_gives_a_tighter_letter(family, coherence, expected):
    calibration = FamilyCalibration(family, [0.4, 0.6], SCALE, SCALE)

    assert calibration.estimate_curl_pattern(create_cues(coherence)) == expected
