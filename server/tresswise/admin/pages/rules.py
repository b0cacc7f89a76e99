import uuid
from collections.abc import Sequence

import sqlalchemy as sa
import wtforms

from tresswise.admin.effects import EffectGridField
from tresswise.admin.fields import TextField
from tresswise.admin.forms import RecordForm
from tresswise.admin.ingredient_names import lock_library
from tresswise.admin.reviews import ReviewedEditView
from tresswise.admin.vocabulary import FEATURE_GRID
from tresswise.audit.models import FieldChange, SubjectType
from tresswise.database import db
from tresswise.ingredients.models import Ingredient, IngredientClass
from tresswise.ingredients.operations import publish_library_change


class RuleForm(RecordForm):
    sections = {
        "Class": ("name",),
        "Match": ("good_for", "benefit", "drawback"),
        "Journey": ("journey_avoid", "avoid_reason"),
    }

    name = TextField("Name", max_length=80, is_required=True)
    good_for = EffectGridField(
        "Effect on each kind of hair",
        description="From −2 (bad for it) to 2 (good for it). An empty cell counts as 0.",
    )
    benefit = TextField(
        "Benefit",
        max_length=120,
        empty_value="",
        description="Follows an ingredient's name, as in “Shea butter softens and seals”.",
    )
    drawback = TextField(
        "Drawback",
        max_length=120,
        empty_value="",
        description="Follows an ingredient's name, as in “Shea butter can feel heavy”.",
    )
    journey_avoid = wtforms.BooleanField("Avoid on the Journey")
    avoid_reason = TextField("Reason to avoid", max_length=300, rows=2)

    def validate_name(self, field: TextField) -> None:
        namesake = db.session.scalar(
            sa.select(IngredientClass).where(IngredientClass.name == field.data)
        )
        if namesake and namesake is not self.record:
            raise wtforms.ValidationError("Another class has this name.")

    def validate_avoid_reason(self, field: TextField) -> None:
        if self.journey_avoid.data and not field.data:
            raise wtforms.ValidationError("Tell shoppers why the Journey avoids it.")

    def write_record(self, record: IngredientClass) -> None:
        super().write_record(record)
        record.key = record.key or uuid.uuid4().hex


class RuleView(ReviewedEditView):
    model_class = IngredientClass
    form = RuleForm
    subject_type = SubjectType.RULE
    noun = "class"
    search_hint = "Class name"
    search_columns = (IngredientClass.name,)
    feature_grid = FEATURE_GRID

    column_list = ("name",)
    column_default_sort = "name"
    page_size = 200

    def get_record_name(self, record: IngredientClass) -> str:
        return record.name

    def lock_dependencies(self) -> None:
        lock_library()

    def handle_change(self, record: IngredientClass, changes: Sequence[FieldChange]) -> None:
        super().handle_change(record, changes)
        member_ids = sa.select(Ingredient.id).where(Ingredient.class_id == record.id)
        publish_library_change(db.session.scalars(member_ids).all())
