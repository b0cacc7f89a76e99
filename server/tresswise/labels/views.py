from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import allow_guest, get_optional_user
from tresswise.ingredients.library import get_library
from tresswise.labels.schemas import LabelRequestSchema
from tresswise.matching.analysis import analyze_label
from tresswise.matching.context import load_match_context
from tresswise.matching.schemas import LabelAnalysisSchema

blueprint = Blueprint("labels", __name__, url_prefix="/labels")


@blueprint.post("/analyze")
@allow_guest
@blueprint.arguments(LabelRequestSchema, as_kwargs=True)
@blueprint.response(200, LabelAnalysisSchema)
def analyze_pasted_label(text: str) -> dict[str, Any]:
    """Read an ingredient list, and match it to a signed-in user's hair."""
    return analyze_label(get_library().parse_label(text), load_match_context(get_optional_user()))
