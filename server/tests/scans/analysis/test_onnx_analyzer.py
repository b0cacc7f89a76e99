"""The committed model, on the photos that scikit-image ships."""

import io
import json

import numpy as np
import pytest
from click.testing import CliRunner
from PIL import ExifTags, Image, ImageFilter
from skimage import data, measure

from training.variants import encode_jpeg, scale_image, shake_image
from tresswise.scans.analysis.interface import BlurryPhotoError, NoHairError
from tresswise.scans.analysis.network import MODEL_PATH, load_session
from tresswise.scans.analysis.onnx_analyzer import OnnxScanAnalyzer
from tresswise.scans.commands import cli

PORTRAIT = Image.fromarray(data.astronaut()).crop((110, 0, 340, 260))
HAIR_POINT = (0.5, 0.17)
FACE_POINT = (0.5, 0.5)


def analyze_images(*images):
    return OnnxScanAnalyzer().analyze([encode_jpeg(image) for image in images])


def get_answers(analysis):
    return analysis.curl_pattern, analysis.thickness, analysis.damage


def is_inside_region(point, region):
    return sum(measure.points_in_poly([point], polygon)[0] for polygon in region) % 2 == 1


def run_analyze_command(*paths):
    result = CliRunner().invoke(cli, ["analyze", *map(str, paths)], catch_exceptions=False)
    return [json.loads(line) for line in result.stdout.splitlines()]


def test_portrait_with_loose_hair_is_straight_or_wavy():
    assert analyze_images(PORTRAIT).curl_pattern[0] in ("1", "2")


def test_region_covers_the_hair_and_not_the_face():
    (region,) = analyze_images(PORTRAIT).hair_regions

    assert is_inside_region(HAIR_POINT, region)
    assert not is_inside_region(FACE_POINT, region)


@pytest.mark.parametrize("name", ["chelsea", "coffee", "brick", "rocket"])
def test_photo_without_hair_is_rejected(name):
    with pytest.raises(NoHairError):
        analyze_images(Image.fromarray(getattr(data, name)()))


@pytest.mark.xfail(strict=True, reason="The model classifies a dense texture as coily hair")
@pytest.mark.parametrize("name", ["grass", "gravel"])
def test_dense_texture_without_hair_is_rejected(name):
    with pytest.raises(NoHairError):
        analyze_images(Image.fromarray(getattr(data, name)()))


@pytest.mark.parametrize("color", ["black", "white", "saddlebrown"])
def test_blank_photo_has_no_hair(color):
    with pytest.raises(NoHairError):
        analyze_images(Image.new("RGB", (640, 480), color))


@pytest.mark.parametrize("angle", [0, np.pi / 4, np.pi / 2])
def test_shaken_photo_is_rejected(angle):
    with pytest.raises(BlurryPhotoError):
        analyze_images(shake_image(PORTRAIT, 0.04, angle))


def test_defocused_photo_is_rejected():
    with pytest.raises(BlurryPhotoError):
        analyze_images(PORTRAIT.filter(ImageFilter.GaussianBlur(4)))


def test_upscaled_photo_gives_the_same_answers():
    upscaled = analyze_images(scale_image(PORTRAIT, 8))

    assert get_answers(upscaled) == get_answers(analyze_images(PORTRAIT))


def test_bad_photos_do_not_change_the_answers_of_a_good_one():
    combined = analyze_images(
        Image.fromarray(data.coffee()), PORTRAIT, shake_image(PORTRAIT, 0.04, 0)
    )

    assert get_answers(combined) == get_answers(analyze_images(PORTRAIT))


def test_region_of_an_exif_rotated_photo_is_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    buffer = io.BytesIO()
    PORTRAIT.rotate(90, expand=True).save(buffer, "JPEG", quality=90, exif=exif)

    (region,) = OnnxScanAnalyzer().analyze([buffer.getvalue()]).hair_regions

    assert is_inside_region(HAIR_POINT, region)


def test_model_loads_once_for_parallel_photos_and_several_analyzers():
    load_session.cache_clear()

    analyze_images(PORTRAIT, PORTRAIT, PORTRAIT)
    analyze_images(PORTRAIT)

    assert load_session.cache_info().misses == 1


def test_model_is_under_ten_megabytes():
    assert MODEL_PATH.stat().st_size < 10_000_000


def test_command_prints_the_fields_of_the_api(tmp_path):
    PORTRAIT.save(tmp_path / "portrait.jpg")

    (line,) = run_analyze_command(tmp_path / "portrait.jpg")

    assert line.keys() == {"curlPattern", "thickness", "damage", "confidence", "isStyled"}
    assert line["confidence"].keys() == {"curlPattern", "thickness", "damage"}


def test_command_prints_one_line_per_file_and_continues_after_errors(tmp_path):
    (tmp_path / "text.jpg").write_text("not an image")
    Image.fromarray(data.coffee()).save(tmp_path / "coffee.jpg")
    PORTRAIT.save(tmp_path / "portrait.jpg")
    names = ["text.jpg", "missing.jpg", "coffee.jpg", "portrait.jpg"]

    lines = run_analyze_command(*(tmp_path / name for name in names))

    errors = [line.get("error") for line in lines]
    assert errors == ["invalid_image", "invalid_image", "no_hair", None]
