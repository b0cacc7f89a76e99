"""The SQLAlchemy extension, the declarative base and columns that many tables share."""

import enum
import logging
import uuid
from collections.abc import Callable, Iterable
from datetime import UTC, date, datetime

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def build_any_id(ids: Iterable[uuid.UUID]) -> sa.ColumnElement:
    """`column == build_any_id(ids)` binds one array, where `in_` binds a parameter for each ID."""
    return sa.any_(sa.literal(list(ids), ARRAY(sa.Uuid)))


class Model(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {
        str: sa.Text(),
        datetime: sa.DateTime(timezone=True),
        enum.Enum: sa.Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


class IdMixin:
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)


class CreatedAtMixin:
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)


class ReviewMixin:
    """A trichologist's review, as entered by an editor. Unreviewed rows hold three nulls."""

    reviewer_name: Mapped[str | None]
    reviewer_credential: Mapped[str | None]
    reviewed_on: Mapped[date | None]

    @property
    def review(self) -> dict[str, object] | None:
        if not (self.reviewer_name and self.reviewer_credential and self.reviewed_on):
            return None
        return {
            "reviewer_name": self.reviewer_name,
            "reviewer_credential": self.reviewer_credential,
            "reviewed_on": self.reviewed_on,
        }

    def clear_review(self) -> None:
        self.reviewer_name = None
        self.reviewer_credential = None
        self.reviewed_on = None


@sa.event.listens_for(sa.Engine, "connect")
def _configure_planner(connection: DBAPIConnection, _record: object) -> None:
    cursor = connection.cursor()
    # PostgreSQL takes longer to compile a query over a large catalog than to run it.
    cursor.execute("SET jit = off")
    # Match rows are narrow, so a large catalog gains from workers sooner than the default assumes.
    cursor.execute("SET min_parallel_table_scan_size = '2MB'")
    connection.commit()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    A failing callback is logged and not raised, because the commit has already succeeded.
    Work that must not be lost also needs a row that a periodic task picks up.
    """
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@sa.event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


@sa.event.listens_for(Session, "after_rollback")
def _discard_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(AFTER_COMMIT_KEY, None)
