"""The test shopper's hair profile, with a short history."""

import io
import math
import random

from PIL import Image, ImageDraw

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.media.models import MediaPurpose
from tresswise.media.operations import store_image
from tresswise.profiles.hair_tests import record_test_result
from tresswise.profiles.models import HairTestLevel, HairTestType
from tresswise.profiles.operations import add_scan_version
from tresswise.scans.analysis.interface import ScanAnalysis
from tresswise.scans.operations import build_scan, correct_scan

PHOTO_WIDTH, PHOTO_HEIGHT = 900, 1200
HAIR_OUTLINE = tuple(
    (0.5 + 0.42 * math.cos(angle), 0.5 + 0.42 * math.sin(angle))
    for angle in (index * math.tau / 48 for index in range(48))
)
ANALYSIS = ScanAnalysis(
    curl_pattern="3B",
    thickness="medium",
    damage="low",
    curl_pattern_confidence=0.86,
    thickness_confidence=0.4,
    damage_confidence=0.4,
    is_styled=False,
    hair_regions=((HAIR_OUTLINE,),),
)
TEST_LEVELS = {
    HairTestType.POROSITY: HairTestLevel.HIGH,
    HairTestType.ELASTICITY: HairTestLevel.MEDIUM,
    HairTestType.DENSITY: HairTestLevel.HIGH,
}


def draw_curls() -> bytes:
    """Return a JPEG of curls that fill HAIR_OUTLINE."""
    generator = random.Random(1)
    image = Image.new("RGB", (PHOTO_WIDTH, PHOTO_HEIGHT), "#e9dcd2")
    drawing = ImageDraw.Draw(image)
    for _ in range(5000):
        angle, distance = generator.uniform(0, math.tau), 0.39 * math.sqrt(generator.random())
        x = (0.5 + distance * math.cos(angle)) * PHOTO_WIDTH
        y = (0.5 + distance * math.sin(angle)) * PHOTO_HEIGHT
        radius, start_degrees = generator.uniform(14, 30), generator.uniform(0, 360)
        color = generator.choice(["#24160f", "#3d2518", "#5b3924", "#7d5236"])
        bounds = (x - radius, y - radius, x + radius, y + radius)
        drawing.arc(bounds, start_degrees, start_degrees + 280, color, width=5)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def seed_hair_profile(shopper: User) -> None:
    scan = build_scan(shopper, [store_image(draw_curls(), MediaPurpose.SCAN, shopper)], ANALYSIS)
    db.session.add(scan)
    db.session.flush()
    add_scan_version(shopper, scan)
    correct_scan(shopper, scan.id, {"thickness": scan.thickness, "damage": scan.damage})
    for test_type, level in TEST_LEVELS.items():
        record_test_result(shopper, test_type, level)
