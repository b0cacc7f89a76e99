from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import Model


class DismissedLabelEntry(Model):
    """Unrecognized label text that an editor marked as not being an ingredient."""

    __tablename__ = "dismissed_label_entries"

    # Lower case.
    text: Mapped[str] = mapped_column(primary_key=True)
