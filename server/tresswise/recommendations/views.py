from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.journeys.overview import summarize_latest_journey
from tresswise.products.models import ProductCategory
from tresswise.recommendations.recommender import load_recommender
from tresswise.recommendations.schemas import HomeSchema

PRODUCTS_PER_ROW = 6

blueprint = Blueprint("home", __name__, url_prefix="/home")


@blueprint.get("")
@require_user
@blueprint.response(200, HomeSchema)
def get_home() -> dict[str, Any]:
    """Get the top matches or the finish-it-first item of each category, and Journey progress."""
    user = get_current_user()
    recommender = load_recommender(user)
    products = recommender.recommend_products(ProductCategory, limit=PRODUCTS_PER_ROW)
    return {
        "has_profile": recommender.context.has_profile,
        "journey": summarize_latest_journey(user),
        "rows": [
            {
                "category": category,
                "products": products[category],
                "finish_first": recommender.finish_first_entries.get(category),
            }
            for category in ProductCategory
        ],
    }
