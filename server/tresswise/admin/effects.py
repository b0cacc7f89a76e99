"""The grid in which editors read and change `good_for`."""

from typing import Any

import wtforms
from wtforms import widgets
from wtforms.validators import NumberRange, Optional

from tresswise.admin.formatting import format_effect
from tresswise.admin.vocabulary import FEATURE_GRID, FEATURE_VALUE_LABELS

MAX_EFFECT = 2


class EffectCells(wtforms.Form):
    """Has one field for each feature value."""


for _feature_value, _label in FEATURE_VALUE_LABELS.items():
    setattr(
        EffectCells,
        _feature_value,
        wtforms.FloatField(
            _label,
            [Optional(), NumberRange(-MAX_EFFECT, MAX_EFFECT, "Use a number from −2 to 2.")],
            widget=widgets.NumberInput(step="any"),
        ),
    )


class EffectGridField(wtforms.FormField):
    """An empty cell has no key in `good_for`, which differs from 0 where a class has a value."""

    rows = FEATURE_GRID

    def __init__(self, label: str, **kwargs: Any) -> None:
        super().__init__(EffectCells, label, **kwargs)

    @property
    def effects(self) -> dict[str, float]:
        return {cell.short_name: cell.data for cell in self.form if cell.data is not None}

    def populate_obj(self, obj: object, name: str) -> None:
        setattr(obj, name, self.effects)

    def describe_cells(self) -> dict[str, str]:
        effects = self.effects
        return {
            label: format_effect(effects[feature_value]) if feature_value in effects else ""
            for feature_value, label in FEATURE_VALUE_LABELS.items()
        }
