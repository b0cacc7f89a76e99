from typing import Any

import nh3
import wtforms
from flask import abort, request
from flask_admin import expose
from markdown_it import MarkdownIt

from tresswise.admin.fields import CheckboxListField, TextField, UtcTimeField, create_enum_field
from tresswise.admin.forms import RecordForm
from tresswise.admin.list_view import Tab
from tresswise.admin.reviews import ReviewedEditView
from tresswise.admin.vocabulary import FEATURE_VALUE_LABELS
from tresswise.articles.models import Article, Cover
from tresswise.audit.models import SubjectType
from tresswise.database import get_utc_now

MAX_BODY_LENGTH = 20_000
MAX_TAG_LENGTH = 40

markdown = MarkdownIt("js-default")


def render_markdown(text: str) -> str:
    """As in the app: HTML stays text, images are left out, and only web links work."""
    return nh3.clean(
        markdown.render(text),
        tags=nh3.ALLOWED_TAGS - {"img"},
        url_schemes={"http", "https"},
        set_tag_attribute_values={"a": {"target": "_blank"}},
    )


class ArticleForm(RecordForm):
    sections = {
        "Article": ("title", "cover", "summary", "body"),
        "Who finds it": ("tag_line", "is_trend", "feature_values"),
        "Publishing": ("is_published", "publish_time"),
    }

    title = TextField("Title", max_length=120, is_required=True)
    cover = create_enum_field("Cover drawing", Cover)
    summary = TextField("Summary", max_length=300, is_required=True, rows=2)
    body = TextField(
        "Text",
        max_length=MAX_BODY_LENGTH,
        is_required=True,
        rows=20,
        description="Markdown: ## Heading, **bold**, - list item, [link](https://…).",
    )
    tag_line = TextField("Tags", max_length=200, description="Separated by commas.")
    is_trend = wtforms.BooleanField("List under Trends")
    feature_values = CheckboxListField(
        "Suggest on Home for",
        choices=list(FEATURE_VALUE_LABELS.items()),
        description="With none ticked, it can be suggested to anyone.",
    )
    is_published = wtforms.BooleanField("Publish", description="Unticked, it stays a draft.")
    publish_time = UtcTimeField(
        "Publish at", description="Empty is now; a later time schedules it."
    )

    def read_derived_values(self) -> dict[str, Any]:
        return {
            "tag_line": ", ".join(self.record.tags),
            "is_published": self.record.published_at is not None,
            "publish_time": self.record.published_at,
        }

    def list_tags(self) -> list[str]:
        tags = (tag.strip() for tag in (self.tag_line.data or "").split(","))
        return list(dict.fromkeys(filter(None, tags)))

    def validate_tag_line(self, _field: TextField) -> None:
        if any(len(tag) > MAX_TAG_LENGTH for tag in self.list_tags()):
            raise wtforms.ValidationError(f"A tag has at most {MAX_TAG_LENGTH} characters.")

    def validate_is_published(self, field: wtforms.BooleanField) -> None:
        was_draft = self.record is None or self.record.published_at is None
        if was_draft and self.publish_time.data and not field.data:
            raise wtforms.ValidationError("Tick this to schedule the article, or clear the time.")

    def write_record(self, record: Article) -> None:
        super().write_record(record)
        record.tags = self.list_tags()
        stored_time = record.published_at and record.published_at.replace(second=0, microsecond=0)
        if not self.is_published.data:
            record.published_at = None
        elif self.publish_time.data is None:
            record.published_at = get_utc_now()
        elif self.publish_time.data != stored_time:
            record.published_at = self.publish_time.data


class ArticleView(ReviewedEditView):
    model_class = Article
    form = ArticleForm
    subject_type = SubjectType.ARTICLE
    noun = "article"
    search_hint = "Title or summary"
    search_columns = (Article.title, Article.summary)
    edit_template = "articles/edit.html"
    # A review vouches for the text, so an article can be reviewed first and published after.
    unreviewed_labels = ("Publish", "Publish at (UTC)")

    column_list = ("title", "tags", "published_at", "reviewed_on")
    column_labels = {"title": "Article", "published_at": "Status", "reviewed_on": "Review"}
    column_default_sort = [("published_at", True), ("id", False)]

    def get_tabs(self) -> dict[str, Tab]:
        now = get_utc_now()
        return {
            "all": Tab("All"),
            "published": Tab("Published", Article.published_at <= now),
            "scheduled": Tab("Scheduled", Article.published_at > now),
            "drafts": Tab("Drafts", Article.published_at.is_(None)),
        }

    def is_scheduled(self, record: Article) -> bool:
        return record.published_at is not None and record.published_at > get_utc_now()

    def get_record_name(self, record: Article) -> str:
        return record.title

    def is_deletable(self, record: Article) -> bool:
        # `flask content load` would bring a starter article back.
        return record.starter_key is None

    @expose("/preview/", methods=("POST",))
    def preview_body(self) -> str:
        text = request.form.get("text", "")
        if len(text) > MAX_BODY_LENGTH:
            abort(413)
        return render_markdown(text)
