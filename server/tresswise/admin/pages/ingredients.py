import uuid
from typing import Any

import sqlalchemy as sa
import wtforms
from flask import request
from sqlalchemy.orm import joinedload

from tresswise.admin import ingredient_names
from tresswise.admin.effects import EffectGridField
from tresswise.admin.fields import (
    CheckboxListField,
    TextField,
    convert_optional_choice,
    list_choices,
)
from tresswise.admin.forms import RecordForm
from tresswise.admin.list_view import Condition, Tab, build_text_condition
from tresswise.admin.reviews import ReviewedEditView
from tresswise.audit.models import SubjectType
from tresswise.database import db
from tresswise.ingredients.models import (
    ExclusionGroup,
    Ingredient,
    IngredientAlias,
    IngredientClass,
)
from tresswise.ingredients.operations import publish_library_change
from tresswise.ingredients.rubric import load_safety_rubric
from tresswise.labels.normalization import build_name_key

BANNED_BASIS = "banned"
JOURNEY_RULES = {"inherit": None, "avoid": True, "allow": False}
JOURNEY_RULES_BY_VALUE = {value: key for key, value in JOURNEY_RULES.items()}


def list_safety_choices() -> list[tuple[str, str]]:
    rows = load_safety_rubric().values()
    return [("", "Not rated"), *((row.key, f"{row.score} · {row.title}") for row in rows)]


def list_class_choices() -> list[tuple[str, str]]:
    rows = db.session.execute(
        sa.select(IngredientClass.id, IngredientClass.name).order_by(IngredientClass.name)
    )
    return [("", "No class"), *((str(row.id), row.name) for row in rows)]


class IngredientForm(RecordForm):
    sections = {
        "Ingredient": ("inci_name", "common_name", "function", "explanation", "alias_lines"),
        "Safety": ("rubric_key", "exclusion_groups"),
        "Match and Journey": ("class_key", "journey_rule", "avoid_reason", "good_for"),
    }

    inci_name = TextField(
        "INCI name", max_length=ingredient_names.MAX_INGREDIENT_NAME_LENGTH, is_required=True
    )
    common_name = TextField("Common name", max_length=200)
    function = TextField(
        "What it does", max_length=400, is_required=True, description="Such as “Conditioning”."
    )
    explanation = TextField("Explanation", max_length=1000, rows=2)
    alias_lines = TextField(
        "Aliases",
        max_length=20_000,
        rows=8,
        description="One a line: other names, spellings and translations of this same substance.",
    )
    rubric_key = wtforms.SelectField(
        "Safety score",
        choices=list_safety_choices,
        coerce=convert_optional_choice,
        description="10 is safest. Choose the lowest row that applies.",
    )
    exclusion_groups = CheckboxListField(
        "Shoppers can exclude it as", choices=list_choices(ExclusionGroup)
    )
    class_key = wtforms.SelectField(
        "Class", choices=list_class_choices, coerce=convert_optional_choice
    )
    journey_rule = wtforms.SelectField(
        "On the Journey",
        choices=[("inherit", "Same as its class"), ("avoid", "Avoid"), ("allow", "Allow")],
        default="inherit",
    )
    avoid_reason = TextField(
        "Reason to avoid", max_length=300, rows=2, description="Leave empty to use its class's."
    )
    good_for = EffectGridField(
        "Effect on each kind of hair",
        description="From −2 (bad for it) to 2 (good for it). An empty cell follows the class, "
        "whose saved value is shown in grey.",
    )

    def read_derived_values(self) -> dict[str, Any]:
        return {
            "alias_lines": "\n".join(sorted(alias.name for alias in self.record.aliases)),
            "rubric_key": self.record.safety_basis or "",
            "class_key": self.record.class_id or "",
            "journey_rule": JOURNEY_RULES_BY_VALUE[self.record.journey_avoid],
        }

    def list_stored_names(self) -> set[str]:
        if self.record is None:
            return set()
        return {self.record.inci_name, *(alias.name for alias in self.record.aliases)}

    def list_alias_names(self) -> list[str]:
        """Leave out blank lines, repeated lines, and new ones that repeat the INCI name."""
        lines = (" ".join(line.split()) for line in (self.alias_lines.data or "").splitlines())
        inci_key = build_name_key(self.inci_name.data or "")
        stored_names = self.list_stored_names()
        return [
            name
            for name in dict.fromkeys(filter(None, lines))
            if name in stored_names or build_name_key(name) != inci_key
        ]

    def list_new_names(self) -> set[str]:
        return {self.inci_name.data or "", *self.list_alias_names()} - self.list_stored_names()

    def get_selected_class(self) -> IngredientClass | None:
        if not self.class_key.data or self.class_key.errors:
            return None
        return db.session.get(IngredientClass, uuid.UUID(self.class_key.data))

    def validate_inci_name(self, field: TextField) -> None:
        field.data = " ".join((field.data or "").upper().split())
        new_names = {field.data} - self.list_stored_names()
        if error := ingredient_names.find_name_error(new_names, self.record):
            raise wtforms.ValidationError(error)

    def validate_alias_lines(self, _field: TextField) -> None:
        new_names = set(self.list_alias_names()) - self.list_stored_names()
        if error := ingredient_names.find_name_error(new_names, self.record):
            raise wtforms.ValidationError(error)

    def validate_avoid_reason(self, field: TextField) -> None:
        ingredient_class = self.get_selected_class()
        has_class_reason = ingredient_class and ingredient_class.avoid_reason
        if self.journey_rule.data == "avoid" and not (field.data or has_class_reason):
            raise wtforms.ValidationError("Tell shoppers why the Journey avoids it.")

    def write_record(self, record: Ingredient) -> None:
        ingredient_class = self.get_selected_class()
        stored_aliases = {alias.name: alias for alias in record.aliases}
        record.aliases = [
            stored_aliases.get(name) or IngredientAlias(name=name)
            for name in self.list_alias_names()
        ]
        super().write_record(record)
        record.ingredient_class = ingredient_class
        record.journey_avoid = JOURNEY_RULES[self.journey_rule.data]
        if self.rubric_key.data != (record.safety_basis or ""):
            rubric_row = load_safety_rubric().get(self.rubric_key.data)
            record.safety_basis = rubric_row.key if rubric_row else None
            record.safety_score = rubric_row.score if rubric_row else None
            record.banned_in_eu = self.rubric_key.data == BANNED_BASIS


class IngredientView(ReviewedEditView):
    model_class = Ingredient
    form = IngredientForm
    subject_type = SubjectType.INGREDIENT
    noun = "ingredient"
    search_hint = "INCI name, common name or alias"
    load_options = (joinedload(Ingredient.ingredient_class),)

    column_list = ("inci_name", "function", "class_id", "safety_score", "reviewed_on")
    column_labels = {
        "inci_name": "Ingredient",
        "function": "What it does",
        "class_id": "Class",
        "safety_score": "Safety",
        "reviewed_on": "Review",
    }
    column_sortable_list = ("inci_name", ("safety_score", ("safety_score", "inci_name")))
    column_default_sort = "inci_name"

    def get_tabs(self) -> dict[str, Tab]:
        is_rated = Ingredient.safety_score.is_not(None)
        return {
            "all": Tab("All"),
            "rated": Tab("Rated", is_rated),
            "not-rated": Tab("Not rated", ~is_rated),
            "to-review": Tab("Awaiting review", is_rated & Ingredient.reviewed_on.is_(None)),
        }

    def build_search_condition(self, text: str) -> Condition:
        alias_owner_ids = sa.select(IngredientAlias.ingredient_id).where(
            build_text_condition(text, [IngredientAlias.name])
        )
        has_name = build_text_condition(text, [Ingredient.inci_name, Ingredient.common_name])
        return has_name | Ingredient.id.in_(alias_owner_ids)

    def get_record_name(self, record: Ingredient) -> str:
        return record.inci_name

    def create_form(self, obj: Any = None) -> RecordForm:
        """The `entry` argument is unrecognized label text. It stays an alias if it is renamed."""
        form = super().create_form()
        if request.method != "POST" and (entry := request.args.get("entry")):
            form["inci_name"].data = entry.upper()
            form["alias_lines"].data = entry
        return form

    def lock_dependencies(self) -> None:
        ingredient_names.lock_library()

    def save_record(self, form: IngredientForm, record: Ingredient) -> None:
        new_names = form.list_new_names()
        displaced_ids = ingredient_names.find_displaced_ingredient_ids(new_names)
        super().save_record(form, record)
        db.session.flush()
        publish_library_change({record.id, *displaced_ids}, has_new_names=bool(new_names))
