"""Mounts the editors' admin at /admin. The pages use this package's templates and assets only."""

import fontpkg
from flask import Blueprint, Flask, Response, send_file
from flask_admin import Admin
from flask_wtf.csrf import generate_csrf

from tresswise.admin import security, sign_in
from tresswise.admin.formatting import TEMPLATE_FILTERS
from tresswise.admin.pages.ads import AdView
from tresswise.admin.pages.advice import ProfileGuideView, RoutineAdviceView
from tresswise.admin.pages.articles import ArticleView
from tresswise.admin.pages.audit_log import AuditLogView
from tresswise.admin.pages.dashboard import DashboardView
from tresswise.admin.pages.deletions import DeletionRequestView
from tresswise.admin.pages.feedback import FeedbackView
from tresswise.admin.pages.imports import ImportView
from tresswise.admin.pages.ingredients import IngredientView
from tresswise.admin.pages.orders import OrderView
from tresswise.admin.pages.products import ProductView
from tresswise.admin.pages.refunds import RefundView
from tresswise.admin.pages.rules import RuleView
from tresswise.admin.pages.shipping import ShippingRateView
from tresswise.admin.pages.stock import StockView
from tresswise.admin.pages.unrecognized import UnrecognizedEntryView

FONT_MAX_AGE_SECONDS = 30 * 24 * 60 * 60

assets = Blueprint(
    "admin_assets",
    __name__,
    url_prefix="/admin",
    static_folder="static",
    template_folder="templates",
)


@assets.get("/heading-font.ttf")
def download_heading_font() -> Response:
    return send_file(
        fontpkg.path("Cormorant Garamond"), mimetype="font/ttf", max_age=FONT_MAX_AGE_SECONDS
    )


def init_admin(app: Flask) -> None:
    app.jinja_env.filters.update(TEMPLATE_FILTERS)
    app.jinja_env.globals["csrf_token"] = generate_csrf
    app.register_blueprint(assets)
    app.register_blueprint(sign_in.blueprint)
    app.before_request(security.guard_admin_request)
    app.after_request(security.finish_admin_response)

    admin = Admin(app, index_view=DashboardView("Today", endpoint="admin", url="/admin"))
    admin.add_views(
        OrderView("Orders", "Shop", "orders"),
        RefundView("Refunds", "Shop", "refunds"),
        StockView("Stock", "Shop", "stock"),
        ShippingRateView("Shipping rates", "Shop", "shipping"),
        ProductView("Products", "Catalogue", "products"),
        ImportView("Import and export", "Catalogue", "admin_imports", "imports"),
        IngredientView("Ingredients", "Catalogue", "ingredients"),
        RuleView("Match rules", "Catalogue", "rules"),
        UnrecognizedEntryView("Unrecognised", "Catalogue", "admin_unrecognized", "unrecognized"),
        ArticleView("Articles", "Content", "articles"),
        ProfileGuideView("Profile guides", "Content", "guides"),
        RoutineAdviceView("Routine advice", "Content", "routine"),
        AdView("Ads", "Content", "ads"),
        FeedbackView("Feedback", "Records", "feedback"),
        DeletionRequestView("Deletion requests", "Records", "deletions"),
        AuditLogView("Audit log", "Records", "audit"),
    )
