"""Validates an uploaded image and re-encodes it as an upright JPEG with no metadata."""

import io
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

from PIL import Image, ImageOps

from tresswise.errors import ApiError

MAX_UPLOAD_BYTES = 3 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIDE = 2048
# A JPEG may be stored this small, so that one of 12 megapixels can be decoded at half scale.
MIN_REDUCED_SIDE = 2000
# Bounds the memory of one upload. A larger JPEG is decoded at a reduced scale.
MAX_DECODED_PIXEL_COUNT = (2 * MAX_STORED_SIDE) ** 2
JPEG_QUALITY = 90
# Pillow's JPEG decoder also opens the MPO files that phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

# One thread, so that a process holds one decoded upload at a time and reuses its memory.
_executor = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True)
class CleanImage:
    content: bytes
    width: int
    height: int


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(413, "image_too_large", "That photo is too large. Please take it again.")


def clean_image(content: bytes) -> CleanImage:
    if len(content) > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError
    return _executor.submit(reencode_image, content).result()


def reencode_image(content: bytes) -> CleanImage:
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            422, "invalid_image", "We couldn't read that photo. Please take it again."
        ) from error

    # Pasting onto a new image drops EXIF, comments and profiles, and makes transparency white.
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(image, mask=image if image.mode == "RGBA" else None)
    output = io.BytesIO()
    flattened.save(output, "JPEG", quality=JPEG_QUALITY)
    return CleanImage(output.getvalue(), flattened.width, flattened.height)


def decode_image(content: bytes) -> Image.Image:
    source = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
    # Only the header has been read so far.
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError
    scale = MIN_REDUCED_SIDE / max(source.size)
    source.draft(None, (max(int(source.width * scale), 1), max(int(source.height * scale), 1)))
    if source.width * source.height > MAX_DECODED_PIXEL_COUNT:
        raise ImageTooLargeError
    image = source.convert("RGBA" if source.has_transparency_data else "RGB")
    image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
    return ImageOps.exif_transpose(image)
