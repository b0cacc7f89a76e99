import numpy as np
import pytest

from tresswise.scans.analysis.calibration import CueScale, FamilyCalibration
from tresswise.scans.analysis.combination import combine_observations
from tresswise.scans.analysis.cues import HairCues
from tresswise.scans.analysis.interface import BlurryPhotoError, NoHairError
from tresswise.scans.analysis.observation import Observation

SCALE = CueScale(lightness_slope=0, coherence_slope=0, thresholds=[0.1, 0.2])
CALIBRATION = {
    family: FamilyCalibration(family, [0.4, 0.6], SCALE, SCALE) for family in (1, 2, 3, 4)
}
REGION = (((0.0, 0.0), (1.0, 0.0), (1.0, 1.0)),)


def create_observation(family, probability=0.91, styled_probability=0.0, frizz=0.15):
    probabilities = np.full(4, (1 - probability) / 3)
    probabilities[family - 1] = probability
    cues = HairCues(coherence=0.5, ridge_width=0.15, frizz=frizz, lightness=0.3)
    return Observation(probabilities, styled_probability, cues, REGION)


def combine_outcomes(*outcomes):
    return combine_observations(outcomes, CALIBRATION)


def test_photos_that_agree_keep_their_confidence():
    analysis = combine_outcomes(create_observation(3), create_observation(3))

    assert (analysis.curl_pattern, analysis.curl_pattern_confidence) == ("3B", 0.91)


def test_photos_that_disagree_lower_the_confidence():
    analysis = combine_outcomes(create_observation(2), create_observation(3))

    assert analysis.curl_pattern_confidence < 0.5


def test_two_photos_outvote_a_more_confident_third():
    analysis = combine_outcomes(
        create_observation(4, 0.7), create_observation(1, 0.999), create_observation(4, 0.7)
    )

    assert analysis.curl_pattern == "4B"


def test_one_outlying_cue_does_not_change_the_damage():
    analysis = combine_outcomes(
        create_observation(3), create_observation(3, frizz=0.9), create_observation(3)
    )

    assert analysis.damage == "low"


@pytest.mark.parametrize("error", [NoHairError(), BlurryPhotoError()])
def test_rejected_photo_does_not_lower_the_confidence(error):
    analysis = combine_outcomes(create_observation(3), error, create_observation(3))

    assert analysis.curl_pattern_confidence == 0.91


def test_rejected_photo_has_an_empty_region_at_its_index():
    assert combine_outcomes(NoHairError(), create_observation(3)).hair_regions == ((), REGION)


def test_blur_is_reported_before_missing_hair():
    with pytest.raises(BlurryPhotoError):
        combine_outcomes(NoHairError(), BlurryPhotoError())


def test_styled_hair_is_accepted_with_a_low_confidence():
    analysis = combine_outcomes(create_observation(4, styled_probability=0.9))

    assert (analysis.is_styled, analysis.curl_pattern_confidence) == (True, 0.3)
