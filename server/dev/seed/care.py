"""The test shopper's shelf and Journey."""

import io
import math
import random
import uuid
from datetime import timedelta

import sqlalchemy as sa
from PIL import Image, ImageDraw

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.journeys.models import CheckIn, Journey, JourneyState
from tresswise.matching.context import load_match_context
from tresswise.matching.models import product_contributions
from tresswise.matching.queries import find_recommended_product_ids
from tresswise.media.models import MediaPurpose
from tresswise.media.operations import store_image
from tresswise.products.models import Product, ProductCategory
from tresswise.shelf.forecast import TYPICAL_ML_PER_DAY
from tresswise.shelf.models import ShelfItem, ShelfStatus

JOURNEY_DAY_COUNT = 24
# The day, the note, and how far the strands of the drawn photo stray from their curls.
CHECK_INS = (
    (0, "Starting out. Dry ends and a lot of frizz at the crown.", 26),
    (7, "First washes with the new conditioner. Detangling took half the time.", None),
    (15, "Curls held until day three. Scalp feels fine.", 7),
)
PHOTO_SIZE = (720, 900)
STRAND_COLORS = ("#2a1a14", "#3d261c", "#55352a", "#70493a")


def find_best_product_id(user: User, category: ProductCategory) -> uuid.UUID:
    context = load_match_context(user)
    return find_recommended_product_ids(context, [category], limit=1, is_journey_approved=True)[0]


def find_avoided_product_id(category: ProductCategory) -> uuid.UUID:
    columns = product_contributions.c
    return db.session.scalars(
        sa.select(columns.product_id)
        .where(columns.category == category, columns.journey_avoid_count > 0)
        .order_by(columns.search_text)
        .limit(1)
    ).one()


def build_opened_item(user: User, product_id: uuid.UUID, days_left: int) -> ShelfItem:
    """Date the opening so that `days_left` remain at the typical rate."""
    product = db.session.get_one(Product, product_id)
    pack_day_count = round((product.pack_size_ml or 0) / TYPICAL_ML_PER_DAY[product.category])
    opened_at = user.get_local_date() - timedelta(days=pack_day_count - days_left)
    return ShelfItem(user_id=user.id, product_id=product_id, opened_at=opened_at)


def seed_shelf(user: User) -> None:
    conditioner_id = find_best_product_id(user, ProductCategory.CONDITIONER)
    used_up = build_opened_item(user, conditioner_id, days_left=-10)
    used_up.status = ShelfStatus.USED_UP
    used_up.used_up_at = user.get_local_date() - timedelta(days=12)
    disliked_id = find_avoided_product_id(ProductCategory.STYLER)
    db.session.add_all(
        [
            used_up,
            ShelfItem(user_id=user.id, product_id=conditioner_id, opened_at=used_up.used_up_at),
            build_opened_item(user, find_avoided_product_id(ProductCategory.SHAMPOO), days_left=9),
            build_opened_item(user, find_best_product_id(user, ProductCategory.MASK), days_left=-3),
            ShelfItem(user_id=user.id, product_id=find_best_product_id(user, ProductCategory.OIL)),
            ShelfItem(user_id=user.id, product_id=disliked_id, status=ShelfStatus.DISLIKED),
        ]
    )


def draw_curls(stray_pixels: int) -> bytes:
    generator = random.Random(stray_pixels)
    width, height = PHOTO_SIZE
    image = Image.new("RGB", PHOTO_SIZE, "#d9c3b0")
    canvas = ImageDraw.Draw(image)
    for curl_x in range(90, width - 60, 54):
        phase = generator.uniform(0, math.tau)
        length = generator.randint(height - 240, height - 80)
        for _ in range(22):
            x_offset, y_offset = generator.gauss(0, stray_pixels), generator.gauss(0, stray_pixels)
            points = [
                (
                    curl_x + x_offset + 30 * math.sin(phase + y / 14),
                    y + y_offset + 20 * math.cos(phase + y / 14),
                )
                for y in range(-60, length, 3)
            ]
            canvas.line(points, fill=generator.choice(STRAND_COLORS), width=2)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def seed_journey(user: User) -> None:
    started_at = user.get_local_date() - timedelta(days=JOURNEY_DAY_COUNT)
    journey = Journey(
        user_id=user.id,
        started_at=started_at,
        status=JourneyState.ACTIVE,
        status_changed_at=started_at,
    )
    for day_count, note, stray_pixels in CHECK_INS:
        checked_in_at = started_at + timedelta(days=day_count)
        check_in = CheckIn(checked_in_at=checked_in_at, day_count=day_count, note=note)
        if stray_pixels:
            check_in.photo = store_image(draw_curls(stray_pixels), MediaPurpose.CHECK_IN, user)
        journey.check_ins.append(check_in)
    db.session.add(journey)
