import logging
from datetime import timedelta

import sqlalchemy as sa

from tresswise.database import db
from tresswise.jobs import periodic_task
from tresswise.privacy import order_retention
from tresswise.privacy.models import DeletionRequest
from tresswise.privacy.purge import purge_account

logger = logging.getLogger(__name__)


@periodic_task(timedelta(minutes=5))
def purge_deleted_accounts() -> None:
    query = sa.select(DeletionRequest.id).where(DeletionRequest.completed_at.is_(None))
    for request_id in db.session.scalars(query).all():
        try:
            purge_account(request_id)
            db.session.commit()
        except Exception:
            # One account's failure must not hold up the others. The next run retries it.
            db.session.rollback()
            logger.exception("Purge of deletion request %s failed", request_id)


@periodic_task(timedelta(minutes=5))
def erase_expired_order_addresses() -> None:
    for order_id in order_retention.list_order_ids_with_expired_address():
        order_retention.erase_order_address(order_id)
        db.session.commit()


@periodic_task(timedelta(hours=6))
def delete_orders_past_retention() -> None:
    order_retention.delete_orders_past_retention()
    db.session.commit()
