import enum

from sqlalchemy.orm import Mapped, mapped_column

from tresswise.database import IdMixin, Model, ReviewMixin


class RoutineStep(enum.StrEnum):
    """In wash-day order."""

    PRE_WASH = "pre_wash"
    SHAMPOO = "shampoo"
    MASK = "mask"
    CONDITIONER = "conditioner"
    LEAVE_IN = "leave_in"
    STYLER = "styler"
    DRYING = "drying"


class RoutineAdvice(IdMixin, ReviewMixin, Model):
    """Editable text for one step. `routines.advice` describes how rows combine."""

    __tablename__ = "routine_advice"

    key: Mapped[str] = mapped_column(unique=True)
    step: Mapped[RoutineStep]
    # A feature value such as `curl_4`. Null applies the row to every profile.
    feature_value: Mapped[str | None]
    priority: Mapped[int] = mapped_column(default=0)
    frequency: Mapped[str | None]
    technique: Mapped[str | None]
    reason: Mapped[str | None]
    tip: Mapped[str | None]
