from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import allow_guest, get_optional_user
from tresswise.database import db
from tresswise.feedback import operations, schemas
from tresswise.feedback.models import Feedback
from tresswise.rate_limits import consume_rate_limit, get_sender_key

FEEDBACK_LIMIT_PER_SENDER = "10/hour"

blueprint = Blueprint("feedback", __name__, url_prefix="/feedback")


@blueprint.post("")
@allow_guest
@blueprint.arguments(schemas.FeedbackCreateSchema)
@blueprint.response(201, schemas.FeedbackReceiptSchema)
def submit_feedback(values: dict[str, Any]) -> Feedback:
    """Send feedback to the editors. A screenshot needs an account."""
    user = get_optional_user()
    consume_rate_limit(FEEDBACK_LIMIT_PER_SENDER, "feedback_per_sender", get_sender_key(user))
    feedback = operations.submit_feedback(user, **values)
    db.session.commit()
    return feedback
