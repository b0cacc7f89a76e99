import enum
from typing import TypedDict

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import CreatedAtMixin, IdMixin, Model


class SubjectType(enum.StrEnum):
    PRODUCT = "product"
    INGREDIENT = "ingredient"
    RULE = "rule"
    LABEL_ENTRY = "label_entry"
    PROFILE_GUIDE = "profile_guide"
    ROUTINE_ADVICE = "routine_advice"
    ARTICLE = "article"
    AD = "ad"
    ORDER = "order"
    SHIPPING_RATE = "shipping_rate"
    IMPORT = "import"
    FEEDBACK = "feedback"


class FieldChange(TypedDict):
    """All three are text as editors read it, such as "Price", "€9.50" and "€11.00"."""

    label: str
    before: str
    after: str


class AuditEntry(IdMixin, CreatedAtMixin, Model):
    """One action of an editor. It outlives account deletion, so it holds no shopper's data."""

    __tablename__ = "audit_entries"
    __table_args__ = (sa.Index(None, "created_at"), sa.Index(None, "subject_id"))

    # A copy, which remains after the editor is removed.
    editor_email: Mapped[str]
    action: Mapped[str]
    subject_type: Mapped[SubjectType]
    subject_id: Mapped[str]
    subject_name: Mapped[str]
    changes: Mapped[list[FieldChange]] = mapped_column(JSONB, default=list)
