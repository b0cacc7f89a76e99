import wtforms

from tresswise.admin.edit_view import EditView
from tresswise.admin.fields import TextField, create_enum_field
from tresswise.admin.forms import RecordForm
from tresswise.ads.models import Ad
from tresswise.articles.models import Article, Cover
from tresswise.articles.operations import select_published_articles
from tresswise.audit.models import SubjectType
from tresswise.database import db

SCREEN_NAMES = {
    "/journey": "Journey",
    "/label-check": "Label check",
    "/scan": "Hair scan",
    "/my-hair?segment=routine": "Routine",
    "/my-hair?segment=shelf": "Shelf",
    "/exclusions": "My exclusions",
    "/safety-scores": "About safety scores",
    "/catalog": "Catalogue",
    "/articles": "Articles",
    "/feedback": "Feedback",
}


def list_targets() -> dict[str, str]:
    """Return the name of each path that an ad can open. No product is among them."""
    articles = db.session.scalars(select_published_articles().order_by(Article.title))
    return SCREEN_NAMES | {f"/articles/{item.id}": f"Article: {item.title}" for item in articles}


class AdForm(RecordForm):
    sections = {"Banner": ("title", "cover", "message", "action_label", "target_path", "active")}

    title = TextField("Title", max_length=60, is_required=True)
    cover = create_enum_field("Drawing", Cover)
    message = TextField("Message", max_length=140, is_required=True, rows=2)
    action_label = TextField("Link text", max_length=30, is_required=True)
    target_path = wtforms.SelectField("Opens")
    active = wtforms.BooleanField("Show in the app", default=True)

    def __init__(self, formdata: object = None, record: Ad | None = None) -> None:
        super().__init__(formdata, record)
        targets = list_targets()
        if record:
            targets.setdefault(record.target_path, "A page that is no longer published")
        self.target_path.choices = list(targets.items())


class AdView(EditView):
    model_class = Ad
    form = AdForm
    subject_type = SubjectType.AD
    noun = "ad"

    column_list = ("title", "action_label", "active")
    column_labels = {"title": "Ad", "action_label": "Link text", "active": "Status"}
    column_default_sort = ("created_at", True)

    def get_record_name(self, record: Ad) -> str:
        return record.title

    def is_deletable(self, record: Ad) -> bool:
        return True
