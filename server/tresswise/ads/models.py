import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.articles.models import Cover
from tresswise.database import CreatedAtMixin, IdMixin, Model

# A path inside the app, such as /journey. It cannot name another host or scheme.
TARGET_PATH_PATTERN = "^/[a-z][A-Za-z0-9/?=&_-]*$"


class Ad(IdMixin, CreatedAtMixin, Model):
    """A house banner. It has no targeting, and nothing in matching reads it."""

    __tablename__ = "ads"
    __table_args__ = (
        sa.CheckConstraint(f"target_path ~ '{TARGET_PATH_PATTERN}'", name="target_path"),
    )

    title: Mapped[str]
    message: Mapped[str]
    action_label: Mapped[str]
    target_path: Mapped[str]
    cover: Mapped[Cover]
    active: Mapped[bool] = mapped_column(default=True)
