import enum
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import IdMixin, Model, ReviewMixin

WORDS_PER_MINUTE = 200


class Cover(enum.StrEnum):
    """The drawings that the app has for articles and ads."""

    STRAIGHT = "straight"
    WAVES = "waves"
    CURLS = "curls"
    COILS = "coils"
    ZIGZAGS = "zigzags"
    COLOR = "color"
    BRAIDS = "braids"
    DROPLETS = "droplets"
    OIL = "oil"
    RIPPLES = "ripples"
    BUBBLES = "bubbles"
    FOAM = "foam"
    LEAVES = "leaves"
    FLOWERS = "flowers"
    HEAT = "heat"
    MOLECULES = "molecules"
    BOTTLES = "bottles"
    LABELS = "labels"


class Article(IdMixin, ReviewMixin, Model):
    __tablename__ = "articles"

    # The file name of a starter article, which keeps `flask content load` from adding it twice.
    starter_key: Mapped[str | None] = mapped_column(unique=True)
    title: Mapped[str]
    summary: Mapped[str]
    # Markdown.
    body: Mapped[str]
    cover: Mapped[Cover]
    tags: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    is_trend: Mapped[bool] = mapped_column(default=False)
    # Home suggests the article to users with any of these, such as `curl_4`.
    feature_values: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    # Null for a draft; a future time schedules publication.
    published_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def reading_minutes(self) -> int:
        return max(1, round(len(self.body.split()) / WORDS_PER_MINUTE))
