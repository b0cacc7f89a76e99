import uuid
from collections.abc import Sequence

import sqlalchemy as sa
from flask import abort, flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin import BaseView, expose
from sqlalchemy.dialects.postgresql import insert

from tresswise.admin import ingredient_names, unrecognized_entries
from tresswise.admin.list_view import get_requested_page_index
from tresswise.admin.models import DismissedLabelEntry
from tresswise.admin.security import get_current_editor
from tresswise.audit.models import FieldChange, SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db
from tresswise.ingredients.models import Ingredient, IngredientAlias
from tresswise.ingredients.operations import publish_library_change
from tresswise.ingredients.search import search_ingredient_ids

PAGE_SIZE = 50


def get_requested_entry() -> str:
    text = request.args.get("entry", "")
    if not 0 < len(text) <= unrecognized_entries.MAX_ENTRY_LENGTH:
        abort(404)
    return text


def search_ingredients(text: str) -> Sequence[Ingredient]:
    return [db.session.get_one(Ingredient, key) for key in search_ingredient_ids(text)]


def audit_entry_action(action: str, text: str) -> None:
    subject = Subject(SubjectType.LABEL_ENTRY, id="", name=text)
    record_audit_entry(get_current_editor().email, action, subject)


def add_alias(ingredient: Ingredient, name: str) -> None:
    """Like every edit, it clears the ingredient's review."""
    displaced_ids = ingredient_names.find_displaced_ingredient_ids([name])
    db.session.execute(
        insert(IngredientAlias)
        .values(ingredient_id=ingredient.id, name=name)
        .on_conflict_do_nothing()
    )
    changes = [FieldChange(label="Alias", before="", after=name)]
    if ingredient.review:
        changes.append(FieldChange(label="Review", before=ingredient.reviewer_name or "", after=""))
        ingredient.clear_review()
    subject = Subject(SubjectType.INGREDIENT, str(ingredient.id), ingredient.inci_name)
    record_audit_entry(get_current_editor().email, "Alias added", subject, changes)
    publish_library_change(displaced_ids, has_new_names=True)


class UnrecognizedEntryView(BaseView):
    @expose("/")
    def index(self) -> str:
        page = get_requested_page_index()
        entries = unrecognized_entries.list_unrecognized_entries(
            limit=PAGE_SIZE + 1,
            offset=page * PAGE_SIZE,
            search=request.args.get("search", "").strip(),
        )
        return self.render(
            "unrecognized/list.html",
            entries=entries[:PAGE_SIZE],
            page=page,
            has_next_page=len(entries) > PAGE_SIZE,
        )

    @expose("/dismissed/")
    def list_dismissed(self) -> str:
        texts = db.session.scalars(sa.select(DismissedLabelEntry.text).order_by("text")).all()
        return self.render("unrecognized/dismissed.html", texts=texts)

    @expose("/resolve/")
    def show_entry(self) -> str:
        text = get_requested_entry()
        search = request.args.get("search", "").strip()
        return self.render(
            "unrecognized/resolve.html",
            text=text,
            products=unrecognized_entries.list_example_products(text),
            ingredients=search_ingredients(search)
            if search
            else unrecognized_entries.list_similar_ingredients(text),
        )

    @expose("/alias/", methods=("POST",))
    def resolve_as_alias(self) -> ResponseReturnValue:
        text = get_requested_entry()
        ingredient_id = request.form.get("ingredient_id", type=uuid.UUID) or abort(400)
        ingredient_names.lock_library()
        ingredient = db.get_or_404(Ingredient, ingredient_id)
        if error := ingredient_names.find_name_error([text], ingredient):
            flash(error, "critical")
            return redirect(self.get_url(".show_entry", entry=text))
        add_alias(ingredient, text)
        db.session.commit()
        flash(f"“{text}” now means {ingredient.inci_name}. Products are being updated.", "positive")
        return redirect(self.get_url(".index"))

    @expose("/dismiss/", methods=("POST",))
    def dismiss_entry(self) -> ResponseReturnValue:
        text = get_requested_entry()
        db.session.execute(insert(DismissedLabelEntry).values(text=text).on_conflict_do_nothing())
        audit_entry_action("Dismissed", text)
        db.session.commit()
        flash(f"“{text}” is dismissed.", "positive")
        return redirect(self.get_url(".index"))

    @expose("/restore/", methods=("POST",))
    def restore_entry(self) -> ResponseReturnValue:
        text = get_requested_entry()
        db.session.execute(sa.delete(DismissedLabelEntry).where(DismissedLabelEntry.text == text))
        audit_entry_action("Restored", text)
        db.session.commit()
        flash(f"“{text}” is back on the list.", "positive")
        return redirect(self.get_url(".list_dismissed"))
