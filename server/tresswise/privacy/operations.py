import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.auth.models import AuthSession, SignInCode
from tresswise.database import db, get_utc_now
from tresswise.jobs import enqueue_after_commit
from tresswise.privacy.models import DeletionRequest
from tresswise.privacy.tasks import purge_deleted_accounts
from tresswise.realtime import disconnect_user


def request_deletion(user: User) -> DeletionRequest:
    """End every session and free the email address now, and start the purge."""
    lock_user(user)
    # The code goes first: that waits for a sign-in in progress, whose session is then revoked too.
    db.session.execute(sa.delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(sa.delete(AuthSession).where(AuthSession.user_id == user.id))
    disconnect_user(user.id)
    user.email = None
    user.deletion_requested_at = get_utc_now()

    request = DeletionRequest(user_id=user.id, requested_at=user.deletion_requested_at)
    db.session.add(request)
    enqueue_after_commit(purge_deleted_accounts)
    return request
