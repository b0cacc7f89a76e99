import uuid
from datetime import timedelta

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db, get_utc_now
from tresswise.media.models import MediaFile
from tresswise.media.operations import delete_media_file
from tresswise.orders.models import Order
from tresswise.privacy.models import DeletionRequest
from tresswise.privacy.order_retention import anonymize_order
from tresswise.privacy.personal_data import delete_owned_rows

# Leaves the periodic task time to erase an address before the deadline itself.
ADDRESS_ERASURE_MARGIN = timedelta(hours=6)


def purge_account(request_id: uuid.UUID) -> None:
    """Erase one account in one transaction.

    Files are deleted before the commit. An interrupted purge therefore keeps every row that
    names a file, and the next attempt finishes it.
    """
    request = db.session.scalar(
        sa.select(DeletionRequest)
        .where(DeletionRequest.id == request_id, DeletionRequest.completed_at.is_(None))
        .with_for_update(skip_locked=True)
    )
    if request is None or request.user_id is None:
        return
    user_id = request.user_id
    # Waits for requests that were already adding rows for the user, and blocks later ones.
    db.session.execute(sa.select(User.id).where(User.id == user_id).with_for_update())

    for order_id in db.session.scalars(sa.select(Order.id).where(Order.user_id == user_id)).all():
        anonymize_order(order_id, request.deadline - ADDRESS_ERASURE_MARGIN)
    db.session.flush()
    delete_owned_rows(user_id)
    for media_file in db.session.scalars(sa.select(MediaFile).filter_by(owner_id=user_id)).all():
        delete_media_file(media_file)
    db.session.execute(sa.delete(User).where(User.id == user_id))
    request.completed_at = get_utc_now()
