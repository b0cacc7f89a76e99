import enum
import uuid
from datetime import datetime
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import CreatedAtMixin, IdMixin, Model, get_utc_now


class ImportStatus(enum.StrEnum):
    CHECKING = "checking"
    CHECKED = "checked"
    IMPORTING = "importing"
    COMPLETED = "completed"
    FAILED = "failed"


class ImportJob(IdMixin, CreatedAtMixin, Model):
    """An uploaded product file. Its counts are the dry run's until the import is confirmed."""

    __tablename__ = "import_jobs"

    file_name: Mapped[str]
    # Null once the file has been read into batches.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
    editor_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("editors.id", ondelete="SET NULL"), index=True
    )
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.CHECKING)
    error_message: Mapped[str | None]
    notes: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    row_count: Mapped[int] = mapped_column(default=0)
    created_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    unchanged_count: Mapped[int] = mapped_column(default=0)
    rejected_count: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    @property
    def processed_count(self) -> int:
        return self.created_count + self.updated_count + self.unchanged_count + self.rejected_count

    @property
    def is_running(self) -> bool:
        return self.status in (ImportStatus.CHECKING, ImportStatus.IMPORTING)


class ImportBatch(Model):
    """Validated rows that wait to be imported. The transaction that imports them deletes it."""

    __tablename__ = "import_batches"

    job_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ImportIssue(IdMixin, Model):
    """Why a row was rejected, or a warning about one that was accepted."""

    __tablename__ = "import_issues"
    __table_args__ = (sa.Index(None, "job_id", "is_warning", "row_number"),)

    job_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("import_jobs.id", ondelete="CASCADE"))
    row_number: Mapped[int]
    message: Mapped[str]
    is_warning: Mapped[bool]
