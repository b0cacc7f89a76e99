from flask import request

from tresswise.admin.list_view import Condition, ListView, Tab
from tresswise.audit.models import AuditEntry, SubjectType

SUBJECT_TYPES_BY_TAB = {
    "Products": [SubjectType.PRODUCT, SubjectType.IMPORT],
    "Ingredients": [SubjectType.INGREDIENT, SubjectType.LABEL_ENTRY],
    "Rules": [SubjectType.RULE],
    "Orders": [SubjectType.ORDER, SubjectType.SHIPPING_RATE],
    "Content": [
        SubjectType.ARTICLE,
        SubjectType.PROFILE_GUIDE,
        SubjectType.ROUTINE_ADVICE,
        SubjectType.AD,
    ],
}


class AuditLogView(ListView):
    """The `subject` argument narrows the log to one record."""

    model_class = AuditEntry
    search_hint = "Editor, action or name"
    search_columns = (AuditEntry.editor_email, AuditEntry.action, AuditEntry.subject_name)

    column_list = ("editor_email", "subject_name", "changes")
    column_labels = {"editor_email": "Who and when", "subject_name": "What"}
    column_default_sort = [("created_at", True), ("id", False)]

    def get_tabs(self) -> dict[str, Tab]:
        return {"all": Tab("All")} | {
            label.lower(): Tab(label, AuditEntry.subject_type.in_(subject_types))
            for label, subject_types in SUBJECT_TYPES_BY_TAB.items()
        }

    def list_conditions(self) -> list[Condition]:
        conditions = super().list_conditions()
        if subject_id := request.args.get("subject"):
            conditions.append(AuditEntry.subject_id == subject_id)
        return conditions
