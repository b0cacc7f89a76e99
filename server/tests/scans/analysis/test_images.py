import io

import numpy as np
import pytest
from PIL import ExifTags, Image

from tresswise.scans.analysis.images import FULL_BOX, decode_photo, find_hair_box, resize_box
from tresswise.scans.analysis.interface import UnreadablePhotoError


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_photo(encode_image(Image.new("RGB", (300, 200)), exif=exif))

    assert image.size == (200, 300)


def test_large_jpeg_is_decoded_at_reduced_scale():
    assert decode_photo(encode_image(Image.new("RGB", (4032, 3024)))).size == (504, 378)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("L", "JPEG"), ("CMYK", "JPEG"), ("RGBA", "PNG"), ("P", "PNG")]
)
def test_other_color_modes_become_rgb(mode, image_format):
    assert decode_photo(encode_image(Image.new(mode, (64, 64)), image_format)).mode == "RGB"


def test_truncated_jpeg_is_unreadable():
    photo = encode_image(Image.effect_noise((256, 256), 50))

    with pytest.raises(UnreadablePhotoError):
        decode_photo(photo[: len(photo) // 2])


def test_photo_over_the_pixel_limit_is_unreadable():
    with pytest.raises(UnreadablePhotoError, match="pixels"):
        decode_photo(encode_image(Image.new("1", (9000, 8000)), "PNG"))


@pytest.mark.parametrize(
    ("photo_size", "expected_size"),
    [((3000, 4000), (224, 288)), ((1, 1), (256, 256)), ((5000, 2), (512, 128))],
)
def test_view_has_a_bounded_area_for_any_shape(photo_size, expected_size):
    assert resize_box(Image.new("L", photo_size), FULL_BOX, 256, 32).size == expected_size


def test_hair_box_surrounds_the_hair():
    mask = np.zeros((20, 20))
    mask[2:10, 10:18] = 1

    assert find_hair_box(mask) == pytest.approx((0.45, 0.05, 0.95, 0.55), abs=0.01)
