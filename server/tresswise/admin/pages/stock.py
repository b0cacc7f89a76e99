from flask import flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin import expose
from flask_admin.helpers import get_redirect_target
from sqlalchemy.orm import defer

from tresswise.admin.formatting import format_count
from tresswise.admin.list_view import Condition, ListView, Tab
from tresswise.admin.pages.products import IS_FOR_SALE, IS_PUBLIC, build_product_search_condition
from tresswise.admin.security import get_current_editor
from tresswise.audit.models import FieldChange, SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.orders.stock import adjust_stock
from tresswise.products.models import Product

LOW_STOCK_THRESHOLD = 5
HAS_LOW_STOCK = IS_FOR_SALE & (Product.stock <= LOW_STOCK_THRESHOLD)


class StockView(ListView):
    model_class = Product
    scope = IS_PUBLIC
    search_hint = "Name, brand or barcode"
    load_options = (defer(Product.label_text),)

    column_list = ("name", "barcode", "stock", "change")
    column_labels = {"name": "Product", "stock": "In stock", "change": "Add or remove"}
    column_default_sort = [("stock", False), ("name", False), ("id", False)]

    def get_tabs(self) -> dict[str, Tab]:
        return {
            "for-sale": Tab("For sale", IS_FOR_SALE),
            "low": Tab(f"{LOW_STOCK_THRESHOLD} or fewer", HAS_LOW_STOCK),
        }

    def build_search_condition(self, text: str) -> Condition:
        return build_product_search_condition(text)

    @expose("/adjust/", methods=("POST",))
    def change_stock(self) -> ResponseReturnValue:
        product = self.get_requested_record()
        response = redirect(get_redirect_target() or self.get_url(".index_view"))
        delta = request.form.get("delta", type=int)
        if not delta:
            flash("Enter how many to add, such as 12, or to remove, such as -3.", "critical")
            return response
        try:
            product = adjust_stock(product.id, delta)
        except ApiError as error:
            flash(error.message, "critical")
            return response

        before, after = format_count(product.stock - delta), format_count(product.stock)
        record_audit_entry(
            get_current_editor().email,
            "Stock changed",
            Subject(SubjectType.PRODUCT, str(product.id), product.name),
            [FieldChange(label="Stock", before=before, after=after)],
        )
        db.session.commit()
        flash(f"“{product.name}” now has {after} in stock.", "positive")
        return response
