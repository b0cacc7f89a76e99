import sqlalchemy as sa
import wtforms
from flask import flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin import expose
from sqlalchemy.orm import selectinload

from tresswise.accounts.models import User
from tresswise.admin.fields import TextField
from tresswise.admin.list_view import Condition, ListView, Tab, build_text_condition
from tresswise.admin.security import get_current_editor
from tresswise.audit.models import SubjectType
from tresswise.audit.operations import Subject, record_audit_entry
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.orders import operations
from tresswise.orders.models import Order, OrderStatus

IS_TO_SHIP = Order.status == OrderStatus.PAID


def audit_order_action(action: str, order: Order) -> None:
    """Holds no address and no tracking number, which account deletion must be able to erase."""
    subject = Subject(SubjectType.ORDER, str(order.id), order.number)
    record_audit_entry(get_current_editor().email, action, subject)


class ShipmentForm(wtforms.Form):
    tracking_number = TextField(
        "Tracking number", max_length=operations.MAX_TRACKING_NUMBER_LENGTH, is_required=True
    )


class OrderView(ListView):
    model_class = Order
    search_hint = "Order, name, email or tracking"
    load_options = (selectinload(Order.items),)

    column_list = ("serial_number", "address_values", "items", "total_minor", "status")
    column_labels = {"serial_number": "Order", "address_values": "Ship to", "total_minor": "Total"}
    column_sortable_list = ("serial_number", ("total_minor", ("total_minor", "serial_number")))
    column_default_sort = ("serial_number", True)

    def get_tabs(self) -> dict[str, Tab]:
        unpaid_statuses = (OrderStatus.PENDING_PAYMENT, OrderStatus.FAILED)
        return {
            "all": Tab("All"),
            "to-ship": Tab("To ship", IS_TO_SHIP),
            "shipped": Tab("Shipped", Order.status == OrderStatus.SHIPPED),
            "delivered": Tab("Delivered", Order.status == OrderStatus.DELIVERED),
            "cancelled": Tab("Cancelled", Order.status == OrderStatus.CANCELLED),
            "unpaid": Tab("Unpaid", Order.status.in_(unpaid_statuses)),
        }

    def build_search_condition(self, text: str) -> Condition:
        number = sa.func.concat("TW-", Order.serial_number)
        columns = (number, Order.address_values["name"].astext, Order.tracking_number)
        shopper_ids = sa.select(User.id).where(User.email == text.lower())
        return build_text_condition(text, columns) | Order.user_id.in_(shopper_ids)

    def redirect_to_order(self, order: Order) -> ResponseReturnValue:
        return redirect(self.get_url(".details_view", id=order.id))

    @expose("/details/")
    def details_view(self) -> ResponseReturnValue:
        order = self.get_requested_record()
        return self.render("orders/details.html", order=order, form=ShipmentForm())

    @expose("/ship/", methods=("POST",))
    def mark_shipped(self) -> ResponseReturnValue:
        order = self.get_requested_record()
        form = ShipmentForm(request.form)
        if not form.validate():
            return self.render("orders/details.html", order=order, form=form), 422
        try:
            operations.mark_order_shipped(order.id, form.tracking_number.data or "")
        except ApiError as error:
            flash(error.message, "critical")
        else:
            audit_order_action("Marked shipped", order)
            db.session.commit()
            flash(f"{order.number} is marked shipped.", "positive")
        return self.redirect_to_order(order)

    @expose("/deliver/", methods=("POST",))
    def mark_delivered(self) -> ResponseReturnValue:
        order = self.get_requested_record()
        try:
            operations.mark_order_delivered(order.id)
        except ApiError as error:
            flash(error.message, "critical")
        else:
            audit_order_action("Marked delivered", order)
            db.session.commit()
            flash(f"{order.number} is marked delivered.", "positive")
        return self.redirect_to_order(order)
