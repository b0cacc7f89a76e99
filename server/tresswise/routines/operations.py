from typing import Any

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.database import db
from tresswise.products.models import ProductCategory
from tresswise.recommendations.recommender import load_recommender
from tresswise.routines.advice import build_step_advice
from tresswise.routines.models import RoutineAdvice, RoutineStep

# Drying needs no product.
STEP_CATEGORIES = {
    RoutineStep.PRE_WASH: ProductCategory.OIL,
    RoutineStep.SHAMPOO: ProductCategory.SHAMPOO,
    RoutineStep.MASK: ProductCategory.MASK,
    RoutineStep.CONDITIONER: ProductCategory.CONDITIONER,
    RoutineStep.LEAVE_IN: ProductCategory.LEAVE_IN,
    RoutineStep.STYLER: ProductCategory.STYLER,
}


def build_routine(user: User) -> dict[str, Any]:
    recommender = load_recommender(user)
    if not recommender.context.has_profile:
        return {"has_profile": False, "steps": []}

    rows = db.session.scalars(sa.select(RoutineAdvice)).all()
    step_advice = build_step_advice(rows, recommender.context.feature_values)
    categories = [
        STEP_CATEGORIES[each.step] for each in step_advice if each.step in STEP_CATEGORIES
    ]
    owned_entries = {category: recommender.find_suitable_entry(category) for category in categories}
    missing_categories = [category for category, entry in owned_entries.items() if entry is None]
    products = recommender.recommend_products(missing_categories, limit=1)

    steps = []
    for advice in step_advice:
        step = {**vars(advice), "owned": None, "finish_first": None, "recommended": None}
        step["category"] = category = STEP_CATEGORIES.get(advice.step)
        if category and owned_entries[category]:
            step["owned"] = owned_entries[category]
        elif category:
            step["finish_first"] = recommender.finish_first_entries.get(category)
            step["recommended"] = next(iter(products[category]), None)
        steps.append(step)
    return {"has_profile": True, "steps": steps}
