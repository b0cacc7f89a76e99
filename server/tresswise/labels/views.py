from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import allow_guest, get_optional_user
from tresswise.ingredients.library import get_library
from tresswise.labels.schemas import LabelRequestSchema
from tresswise.matching.analysis import analyze_label
from tresswise.matching.context import load_match_context
from tresswise.matching.schemas import LabelAnalysisSchema
from tresswise.rate_limits import consume_rate_limit, get_sender_key

# Reading time grows with length. This allows about 900 real labels, or 50 of the longest.
CHARACTER_LIMIT_PER_SENDER = "500000/minute"

blueprint = Blueprint("labels", __name__, url_prefix="/labels")


@blueprint.post("/analyze")
@allow_guest
@blueprint.arguments(LabelRequestSchema, as_kwargs=True)
@blueprint.response(200, LabelAnalysisSchema)
def analyze_pasted_label(text: str) -> dict[str, Any]:
    """Read an ingredient list, and match it to a signed-in user's hair."""
    user = get_optional_user()
    consume_rate_limit(
        CHARACTER_LIMIT_PER_SENDER, "label_characters", get_sender_key(user), cost=max(len(text), 1)
    )
    return analyze_label(get_library().parse_label(text), load_match_context(user))
