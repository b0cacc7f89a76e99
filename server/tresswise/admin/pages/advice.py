"""The care advice on the hair profile's cards and in the routine."""

import uuid
from typing import Any

import wtforms

from tresswise.admin.fields import (
    TextField,
    WholeNumberField,
    convert_optional_choice,
    create_enum_field,
)
from tresswise.admin.forms import RecordForm
from tresswise.admin.list_view import Tab
from tresswise.admin.reviews import ReviewedEditView
from tresswise.admin.vocabulary import FEATURE_VALUE_LABELS, get_label
from tresswise.audit.models import SubjectType
from tresswise.profiles.models import FeatureGuide, HairFeature
from tresswise.routines.models import RoutineAdvice, RoutineStep

AUDIENCE_LABELS = {"": "Everyone", **FEATURE_VALUE_LABELS}
EDITOR_KEY_PREFIX = "editor."


class ProfileGuideForm(RecordForm):
    sections = {"Card": ("title", "meaning", "care")}

    title = TextField("Title", max_length=80, is_required=True)
    meaning = TextField("What it means", max_length=1000, is_required=True, rows=4)
    care = TextField(
        "Care tips", max_length=2000, is_required=True, rows=6, description="One tip a line."
    )


class ProfileGuideView(ReviewedEditView):
    model_class = FeatureGuide
    form = ProfileGuideForm
    subject_type = SubjectType.PROFILE_GUIDE
    noun = "guide"
    can_create = False

    column_list = ("title", "meaning", "reviewed_on")
    column_labels = {"title": "Card", "meaning": "What it means", "reviewed_on": "Review"}
    column_default_sort = [("feature", False), ("value", False)]

    def get_tabs(self) -> dict[str, Tab]:
        return {
            "all": Tab("All"),
            **{key: Tab(get_label(key), FeatureGuide.feature == key) for key in HairFeature},
        }

    def get_record_name(self, record: FeatureGuide) -> str:
        return f"{get_label(record.feature)}: {record.value}"


class RoutineAdviceForm(RecordForm):
    sections = {
        "When it applies": ("step", "audience", "priority"),
        "Advice": ("frequency", "technique", "reason", "tip"),
    }

    step = create_enum_field("Step", RoutineStep)
    audience = wtforms.SelectField(
        "For", choices=list(AUDIENCE_LABELS.items()), coerce=convert_optional_choice
    )
    priority = WholeNumberField(
        "Precedence",
        minimum=0,
        maximum=100,
        default=0,
        description="Where several rows suit a shopper, the highest number supplies each text.",
    )
    frequency = TextField("How often", max_length=120)
    technique = TextField("How", max_length=1000, rows=3)
    reason = TextField(
        "Why",
        max_length=1000,
        rows=3,
        description="A step appears once its rows supply how often, how and why.",
    )
    tip = TextField("Tip", max_length=500, rows=2, description="Every tip that applies is shown.")

    def read_derived_values(self) -> dict[str, Any]:
        return {"audience": self.record.feature_value or ""}

    def validate_tip(self, field: TextField) -> None:
        if not (field.data or self.frequency.data or self.technique.data or self.reason.data):
            raise wtforms.ValidationError("Fill in at least one of the four texts.")

    def write_record(self, record: RoutineAdvice) -> None:
        super().write_record(record)
        record.feature_value = self.audience.data or None
        record.key = record.key or f"{EDITOR_KEY_PREFIX}{uuid.uuid4().hex}"


class RoutineAdviceView(ReviewedEditView):
    model_class = RoutineAdvice
    form = RoutineAdviceForm
    subject_type = SubjectType.ROUTINE_ADVICE
    noun = "advice"

    column_list = ("feature_value", "technique", "priority", "reviewed_on")
    column_labels = {
        "feature_value": "For",
        "technique": "Advice",
        "priority": "Precedence",
        "reviewed_on": "Review",
    }
    column_default_sort = [("priority", False), ("key", False)]

    def get_tabs(self) -> dict[str, Tab]:
        return {step: Tab(get_label(step), RoutineAdvice.step == step) for step in RoutineStep}

    def get_audience(self, record: RoutineAdvice) -> str:
        return AUDIENCE_LABELS[record.feature_value or ""]

    def get_record_name(self, record: RoutineAdvice) -> str:
        return f"{get_label(record.step)} · {self.get_audience(record)}"

    def is_deletable(self, record: RoutineAdvice) -> bool:
        # `flask content load` would bring a starter row back.
        return record.key.startswith(EDITOR_KEY_PREFIX)
