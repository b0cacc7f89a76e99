from collections.abc import Sequence
from typing import Any, NamedTuple

import sqlalchemy as sa
from flask_admin import BaseView, expose

from tresswise.admin.list_view import Condition
from tresswise.admin.pages.deletions import IS_OPEN_REQUEST, count_remaining_days
from tresswise.admin.pages.feedback import IS_NEW_FEEDBACK
from tresswise.admin.pages.orders import IS_TO_SHIP
from tresswise.admin.pages.stock import HAS_LOW_STOCK
from tresswise.admin.unrecognized_entries import list_unrecognized_entries
from tresswise.database import db, get_utc_now
from tresswise.feedback.models import Feedback
from tresswise.orders.models import Order
from tresswise.payments.gateway import RefundStatus
from tresswise.payments.models import Refund
from tresswise.privacy.models import DeletionRequest
from tresswise.products.models import Product

PREVIEW_LENGTH = 5


class Queue(NamedTuple):
    total_count: int
    first_records: Sequence[Any]


def load_queue(model: Any, condition: Condition, *ordering: Any) -> Queue:
    total_count = db.session.scalar(sa.select(sa.func.count()).select_from(model).where(condition))
    query = sa.select(model).where(condition).order_by(*ordering).limit(PREVIEW_LENGTH)
    return Queue(total_count or 0, db.session.scalars(query).all())


class DashboardView(BaseView):
    @expose("/")
    def index(self) -> str:
        return self.render(
            "dashboard.html",
            today=get_utc_now(),
            orders=load_queue(Order, IS_TO_SHIP, Order.paid_at),
            low_stock=load_queue(Product, HAS_LOW_STOCK, Product.stock, Product.name),
            feedback=load_queue(Feedback, IS_NEW_FEEDBACK, Feedback.created_at.desc()),
            refunds=load_queue(Refund, Refund.status == RefundStatus.FAILED, Refund.created_at),
            deletions=load_queue(DeletionRequest, IS_OPEN_REQUEST, DeletionRequest.requested_at),
            entries=list_unrecognized_entries(limit=PREVIEW_LENGTH),
            count_remaining_days=count_remaining_days,
        )
