"""The base of every list page: Flask-Admin's paging and sorting, with tabs and a search box."""

import uuid
from collections.abc import Mapping, Sequence
from typing import Any, ClassVar, NamedTuple

import sqlalchemy as sa
import wtforms
from flask import abort, request
from flask_admin.contrib.sqla import ModelView

from tresswise.database import db

MAX_PAGE_INDEX = 1_000_000
MAX_SEARCH_WORD_COUNT = 8

Condition = sa.ColumnElement[bool]


class Tab(NamedTuple):
    label: str
    condition: Condition = sa.true()


def get_requested_uuid() -> uuid.UUID:
    return request.args.get("id", type=uuid.UUID) or abort(404)


def get_requested_page_index() -> int:
    page_index = request.args.get("page", 0, type=int)
    if not 0 <= page_index <= MAX_PAGE_INDEX:
        abort(404)
    return page_index


def build_text_condition(text: str, columns: Sequence[Any]) -> Condition:
    """Each word of `text` must occur in one of `columns`."""
    return sa.and_(
        *(
            sa.or_(*(column.icontains(word, autoescape=True) for column in columns))
            for word in text.split()[:MAX_SEARCH_WORD_COUNT]
        )
    )


class ListView(ModelView):
    """Its template, `<url>/list.html`, draws the cells of `column_list`."""

    model_class: ClassVar[Any]
    # Rows outside it appear on no page.
    scope: Condition = sa.true()
    search_columns: Sequence[Any] = ()
    # Names what the search box finds. Without it, the page has no search box.
    search_hint = ""
    load_options: Sequence[Any] = ()

    form: Any = wtforms.Form
    can_create = False
    can_edit = False
    can_delete = False
    column_auto_select_related = False
    column_sortable_list: Any = ()
    page_size = 50

    def __init__(self, name: str, category: str, url: str) -> None:
        super().__init__(self.model_class, db, name, category, endpoint=f"admin_{url}", url=url)
        self.list_template = f"{url}/list.html"

    def get_tabs(self) -> Mapping[str, Tab]:
        """Return the tabs by their key in the URL. The first is the default."""
        return {}

    def get_selected_tab_key(self) -> str | None:
        tabs = self.get_tabs()
        return request.args["tab"] if request.args.get("tab") in tabs else next(iter(tabs), None)

    def build_search_condition(self, text: str) -> Condition:
        return build_text_condition(text, self.search_columns)

    def list_conditions(self) -> list[Condition]:
        conditions = [self.scope]
        if tab_key := self.get_selected_tab_key():
            conditions.append(self.get_tabs()[tab_key].condition)
        if self.search_hint and (text := request.args.get("search", "").strip()):
            conditions.append(self.build_search_condition(text))
        return conditions

    def get_query(self) -> Any:
        return super().get_query().filter(*self.list_conditions()).options(*self.load_options)

    def get_count_query(self) -> Any:
        return super().get_count_query().filter(*self.list_conditions())

    def get_list(self, page: int | None, *args: Any, **kwargs: Any) -> Any:
        return super().get_list(get_requested_page_index(), *args, **kwargs)

    def build_key_condition(self) -> Condition:
        return self.model_class.id == get_requested_uuid()

    def get_requested_record(self, *, lock: bool = False) -> Any:
        """Return the record that the `id` argument names, or abort with 404."""
        query = sa.select(self.model_class).where(self.scope, self.build_key_condition())
        if lock:
            query = query.with_for_update(key_share=True).execution_options(populate_existing=True)
        return db.first_or_404(query)
