"""What the Journey tab and Home's chip show."""

from collections import Counter, defaultdict
from datetime import date
from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import selectinload

from tresswise.accounts.models import User
from tresswise.database import build_any_id, db
from tresswise.ingredients.library import IngredientFacts, get_library
from tresswise.ingredients.models import Ingredient, IngredientClass
from tresswise.journeys.models import CheckIn, Journey, JourneyState
from tresswise.journeys.operations import build_journeys_query
from tresswise.journeys.progress import calculate_progress, count_days_until_check_in
from tresswise.products.operations import load_avoided_ingredients
from tresswise.recommendations.recommender import load_recommender


def summarize_journey(
    journey: Journey, last_check_in_day: int | None, today: date
) -> dict[str, Any]:
    progress = calculate_progress(journey, today)
    days_until_check_in = count_days_until_check_in(progress, last_check_in_day)
    return {
        "id": journey.id,
        "status": progress.status,
        "started_at": journey.started_at,
        "completed_at": progress.completed_at,
        "day_count": progress.day_count,
        "days_until_check_in": days_until_check_in,
        "is_check_in_due": days_until_check_in == 0,
    }


def summarize_latest_journey(user: User) -> dict[str, Any] | None:
    last_check_in_day = (
        sa.select(sa.func.max(CheckIn.day_count))
        .where(CheckIn.journey_id == Journey.id)
        .scalar_subquery()
    )
    query = build_journeys_query(user).add_columns(last_check_in_day).limit(1)
    row = db.session.execute(query).first()
    return summarize_journey(row[0], row[1], user.get_local_date()) if row else None


def describe_journey(journey: Journey, today: date) -> dict[str, Any]:
    last_check_in_day = journey.check_ins[-1].day_count if journey.check_ins else None
    return {**summarize_journey(journey, last_check_in_day, today), "check_ins": journey.check_ins}


def list_flagged_products(user: User) -> list[dict[str, Any]]:
    recommender = load_recommender(user)
    products = {
        entry.product.id: entry.product
        for entry in recommender.in_use_entries
        if entry.product.journey_avoid_count
    }
    if not products:
        return []
    avoided_ingredients = load_avoided_ingredients(products)
    replacements = recommender.recommend_replacements(
        product.category for product in products.values()
    )
    return [
        {
            "product": product,
            "avoided_ingredients": avoided_ingredients[product.id],
            "replacement": next(iter(replacements[product.category]), None),
        }
        for product in products.values()
    ]


def load_journey_overview(user: User) -> dict[str, Any]:
    query = build_journeys_query(user).options(
        selectinload(Journey.check_ins).joinedload(CheckIn.photo)
    )
    today = user.get_local_date()
    journeys = [describe_journey(journey, today) for journey in db.session.scalars(query)]
    latest = journeys[0] if journeys else None
    is_unfinished = latest is not None and latest["status"] != JourneyState.COMPLETED
    return {
        "journey": latest,
        "earlier_journeys": journeys[1:],
        "flagged_products": list_flagged_products(user) if is_unfinished else [],
    }


def list_avoided_groups() -> list[dict[str, Any]]:
    """Group by ingredient class. A group gives the reason that most of its members share."""
    avoided = list(get_library().journey_avoided_by_id.values())
    rows = db.session.execute(
        sa.select(Ingredient.id, IngredientClass.name)
        .join(Ingredient.ingredient_class)
        .where(Ingredient.id == build_any_id(facts.id for facts in avoided))
    )
    class_names = dict(rows.tuples().all())
    groups: dict[str, list[IngredientFacts]] = defaultdict(list)
    # Rated ingredients go first, because they are the ones common on labels.
    avoided.sort(key=lambda facts: (facts.safety_score is None, facts.display_name))
    for facts in avoided:
        groups[class_names.get(facts.id, facts.display_name)].append(facts)
    return [
        {
            "name": name,
            "reason": Counter(facts.avoid_reason for facts in members).most_common(1)[0][0],
            "ingredients": members,
        }
        for name, members in sorted(groups.items())
    ]
