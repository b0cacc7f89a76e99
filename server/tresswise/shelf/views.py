"""Every change replies with the whole shelf, because one item affects the others' forecasts."""

import uuid
from datetime import date
from typing import Any

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.matching.context import load_match_context
from tresswise.recommendations.recommender import Recommender
from tresswise.shelf import operations, schemas
from tresswise.shelf.entries import load_shelf

blueprint = Blueprint("shelf", __name__, url_prefix="/shelf")


def describe_shelf() -> dict[str, Any]:
    user = get_current_user()
    context = load_match_context(user)
    recommender = Recommender(context, load_shelf(user, context))
    return {
        "items": recommender.shelf,
        "finish_first_item_ids": [entry.id for entry in recommender.finish_first_entries.values()],
    }


@blueprint.get("")
@require_user
@blueprint.response(200, schemas.ShelfSchema)
def get_shelf() -> dict[str, Any]:
    """Get the user's products, with a forecast for each opened one."""
    return describe_shelf()


@blueprint.post("/items")
@require_user
@blueprint.arguments(schemas.ShelfItemCreateSchema, as_kwargs=True)
@blueprint.response(201, schemas.ShelfSchema)
def add_shelf_item(product_id: uuid.UUID, opened_at: date | None) -> dict[str, Any]:
    """Put a product on the shelf."""
    operations.add_item(get_current_user(), product_id, opened_at)
    db.session.commit()
    return describe_shelf()


@blueprint.post("/private-products")
@require_user
@blueprint.arguments(schemas.PrivateProductCreateSchema, as_kwargs=True)
@blueprint.response(201, schemas.ShelfSchema)
def add_private_product(opened_at: date | None, **values: Any) -> dict[str, Any]:
    """Save a label as a product that only this user sees, and put it on the shelf."""
    operations.add_private_product(get_current_user(), values, opened_at)
    db.session.commit()
    return describe_shelf()


@blueprint.post("/deliveries")
@require_user
@blueprint.arguments(schemas.DeliveryCreateSchema, as_kwargs=True)
@blueprint.response(201, schemas.ShelfSchema)
def add_delivery(order_id: uuid.UUID) -> dict[str, Any]:
    """Put the products of a delivered order on the shelf, unopened."""
    operations.add_delivery(get_current_user(), order_id)
    db.session.commit()
    return describe_shelf()


@blueprint.patch("/items/<uuid:item_id>")
@require_user
@blueprint.arguments(schemas.ShelfItemUpdateSchema)
@blueprint.response(200, schemas.ShelfSchema)
def update_shelf_item(changes: dict[str, Any], item_id: uuid.UUID) -> dict[str, Any]:
    """Change an item's status, dates or pack size, or correct how much is left."""
    operations.update_item(get_current_user(), item_id, changes)
    db.session.commit()
    return describe_shelf()


@blueprint.delete("/items/<uuid:item_id>")
@require_user
@blueprint.response(200, schemas.ShelfSchema)
def remove_shelf_item(item_id: uuid.UUID) -> dict[str, Any]:
    """Take an item off the shelf."""
    operations.remove_item(get_current_user(), item_id)
    db.session.commit()
    return describe_shelf()
