from flask import flash, redirect
from flask.typing import ResponseReturnValue
from flask_admin import expose
from sqlalchemy.orm import joinedload

from tresswise.admin.list_view import ListView, Tab
from tresswise.admin.pages.orders import audit_order_action
from tresswise.admin.vocabulary import get_label
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.payments.gateway import RefundStatus
from tresswise.payments.models import Payment, Refund
from tresswise.payments.operations import retry_failed_refund


class RefundView(ListView):
    model_class = Refund
    load_options = (joinedload(Refund.payment).joinedload(Payment.order),)

    column_list = ("payment_id", "amount_minor", "status", "action")
    column_labels = {"payment_id": "Order", "amount_minor": "Amount"}
    column_default_sort = ("created_at", True)

    def get_tabs(self) -> dict[str, Tab]:
        return {
            "all": Tab("All"),
            **{status: Tab(get_label(status), Refund.status == status) for status in RefundStatus},
        }

    @expose("/retry/", methods=("POST",))
    def retry_refund(self) -> ResponseReturnValue:
        try:
            order = retry_failed_refund(self.get_requested_record().id).payment.order
        except ApiError as error:
            flash(error.message, "critical")
        else:
            audit_order_action("Refund retried", order)
            db.session.commit()
            flash(f"We're trying the refund for {order.number} again.", "positive")
        return redirect(self.get_url(".index_view"))
