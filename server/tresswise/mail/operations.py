from sqlalchemy.dialects.postgresql import insert

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.jobs import enqueue_after_commit
from tresswise.mail.models import OutgoingEmail
from tresswise.mail.tasks import send_due_emails


def queue_email(user: User, *, deduplication_key: str, subject: str, body: str) -> None:
    """Send a plain-text email after the commit, once for each `deduplication_key`."""
    inserted_id = db.session.scalar(
        insert(OutgoingEmail)
        .values(user_id=user.id, deduplication_key=deduplication_key, subject=subject, body=body)
        .on_conflict_do_nothing()
        .returning(OutgoingEmail.id)
    )
    if inserted_id:
        enqueue_after_commit(send_due_emails)
