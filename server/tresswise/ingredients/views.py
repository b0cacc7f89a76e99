import uuid
from dataclasses import asdict
from typing import Any

from tresswise.api import Blueprint
from tresswise.database import db
from tresswise.ingredients import schemas
from tresswise.ingredients.library import build_ingredient_facts, get_library
from tresswise.ingredients.models import Ingredient
from tresswise.ingredients.rubric import load_safety_rubric
from tresswise.ingredients.search import search_ingredient_ids

blueprint = Blueprint("ingredients", __name__)


@blueprint.get("/ingredients")
@blueprint.arguments(schemas.IngredientSearchSchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.IngredientListSchema)
def search_ingredients(search: str) -> dict[str, Any]:
    """Find up to 20 ingredients by name."""
    ingredient_ids = search_ingredient_ids(search)
    return {"ingredients": get_library().list_facts(ingredient_ids)}


@blueprint.get("/ingredients/<uuid:ingredient_id>")
@blueprint.response(200, schemas.IngredientSchema)
def get_ingredient(ingredient_id: uuid.UUID) -> dict[str, Any]:
    """Get an ingredient's score, rules and explanation."""
    ingredient = db.get_or_404(Ingredient, ingredient_id)
    ingredient_class = ingredient.ingredient_class
    return {
        **asdict(build_ingredient_facts(ingredient)),
        "class_name": ingredient_class.name if ingredient_class else None,
        "aliases": [alias.name for alias in ingredient.aliases],
        "explanation": ingredient.explanation,
        "safety_basis": load_safety_rubric().get(ingredient.safety_basis or ""),
        "review": ingredient.review,
        "class_review": ingredient_class.review if ingredient_class else None,
    }


@blueprint.get("/safety-rubric")
@blueprint.response(200, schemas.SafetyRubricSchema)
def get_safety_rubric() -> dict[str, Any]:
    """Get the rubric that gives the safety scores."""
    return {"rows": load_safety_rubric().values()}
