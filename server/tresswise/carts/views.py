import uuid

from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.carts import operations, schemas
from tresswise.carts.cart import Cart, load_cart
from tresswise.database import db

blueprint = Blueprint("cart", __name__, url_prefix="/cart")


@blueprint.get("")
@require_user
@blueprint.response(200, schemas.CartSchema)
def get_cart() -> Cart:
    """Get the cart at current prices and stock."""
    return load_cart(get_current_user())


@blueprint.post("/items")
@require_user
@blueprint.arguments(schemas.CartAdditionSchema, as_kwargs=True)
@blueprint.response(200, schemas.CartSchema)
def add_to_cart(product_id: uuid.UUID, quantity: int) -> Cart:
    """Add units of a product. Error codes: `not_for_sale`, `quantity_limit`, `cart_full`."""
    user = get_current_user()
    operations.add_to_cart(user, product_id, quantity)
    db.session.commit()
    return load_cart(user)


@blueprint.put("/items/<uuid:product_id>")
@require_user
@blueprint.arguments(schemas.CartQuantitySchema, as_kwargs=True)
@blueprint.response(200, schemas.CartSchema)
def set_cart_quantity(product_id: uuid.UUID, quantity: int) -> Cart:
    """Set a product's quantity. Error codes: `not_for_sale`, `cart_full`."""
    user = get_current_user()
    operations.set_cart_quantity(user, product_id, quantity)
    db.session.commit()
    return load_cart(user)


@blueprint.delete("/items/<uuid:product_id>")
@require_user
@blueprint.response(200, schemas.CartSchema)
def remove_from_cart(product_id: uuid.UUID) -> Cart:
    """Remove a product."""
    user = get_current_user()
    operations.remove_from_cart(user, product_id)
    db.session.commit()
    return load_cart(user)
