"""Changes to a shelf. Each locks the user first, so limits and duplicates are checked serially."""

import uuid
from datetime import date
from typing import Any

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.database import db
from tresswise.errors import ApiError, InvalidFieldsError, NotFoundError
from tresswise.orders.models import Order, OrderStatus
from tresswise.products.barcodes import convert_to_gtin
from tresswise.products.models import Product
from tresswise.products.operations import get_visible_product, save_products
from tresswise.shelf.models import ShelfItem, ShelfStatus

MAX_SHELF_ITEM_COUNT = 300
MAX_PRIVATE_PRODUCT_COUNT = 100
FUTURE_DATE_MESSAGE = "Choose today or an earlier date."


def has_shelf_item(user: User, *conditions: sa.ColumnElement[bool]) -> bool:
    query = sa.select(sa.exists().where(ShelfItem.user_id == user.id, *conditions))
    return bool(db.session.scalar(query))


def get_owned_item(user: User, item_id: uuid.UUID) -> ShelfItem:
    item = db.session.get(ShelfItem, item_id)
    if item is None or item.user_id != user.id:
        raise NotFoundError
    return item


def validate_dates(item: ShelfItem, changes: dict[str, Any], today: date) -> None:
    """Only dates in `changes` are compared with `today`, which can move back with the time zone."""
    for name, field_name in (("opened_at", "openedAt"), ("used_up_at", "usedUpAt")):
        if changes.get(name) and changes[name] > today:
            raise InvalidFieldsError({field_name: [FUTURE_DATE_MESSAGE]})
    if item.opened_at and item.used_up_at and item.used_up_at < item.opened_at:
        raise InvalidFieldsError({"usedUpAt": ["This can't be before the day you opened it."]})


def insert_items(user: User, items: list[ShelfItem]) -> None:
    item_count = db.session.scalar(sa.select(sa.func.count()).where(ShelfItem.user_id == user.id))
    if (item_count or 0) + len(items) > MAX_SHELF_ITEM_COUNT:
        message = f"Your shelf holds up to {MAX_SHELF_ITEM_COUNT} items. Remove some older ones."
        raise ApiError(409, "shelf_full", message)
    db.session.add_all(items)


def add_item(user: User, product_id: uuid.UUID, opened_at: date | None) -> None:
    """Add nothing if the same pack is already in use, so that a repeated request is harmless."""
    lock_user(user)
    product = get_visible_product(product_id, user)
    item = ShelfItem(user_id=user.id, product_id=product.id, opened_at=opened_at)
    validate_dates(item, {"opened_at": opened_at}, user.get_local_date())
    if not has_shelf_item(
        user,
        ShelfItem.product_id == product.id,
        ShelfItem.status == ShelfStatus.IN_USE,
        ShelfItem.opened_at == opened_at,
    ):
        insert_items(user, [item])


def add_delivery(user: User, order_id: uuid.UUID) -> None:
    """Add an unopened item for each unit of a delivered order, unless it is on the shelf."""
    lock_user(user)
    order = db.session.get(Order, order_id)
    if order is None or order.user_id != user.id:
        raise NotFoundError
    if order.status != OrderStatus.DELIVERED:
        raise ApiError(409, "order_not_delivered", "This order hasn't been delivered yet.")
    if not has_shelf_item(user, ShelfItem.order_id == order.id):
        items = [
            ShelfItem(user_id=user.id, product_id=line.product_id, order_id=order.id)
            for line in order.items
            for _ in range(line.quantity)
        ]
        insert_items(user, items)


def find_private_product(user: User, values: dict[str, Any]) -> Product | None:
    """Find the product with the same barcode, or else with the same name and label."""
    is_same = (Product.name == values["name"]) & (Product.label_text == values["label_text"])
    query = sa.select(Product).where(Product.owner_id == user.id).limit(1)
    if values.get("barcode"):
        is_same = Product.gtin == convert_to_gtin(values["barcode"])
    return db.session.scalar(query.where(is_same))


def add_private_product(user: User, values: dict[str, Any], opened_at: date | None) -> None:
    """Saving a product again updates it."""
    lock_user(user)
    product = find_private_product(user, values)
    if product is None:
        product_count = db.session.scalar(
            sa.select(sa.func.count()).where(Product.owner_id == user.id)
        )
        if (product_count or 0) >= MAX_PRIVATE_PRODUCT_COUNT:
            message = f"You can save up to {MAX_PRIVATE_PRODUCT_COUNT} labels. Remove one first."
            raise ApiError(409, "private_product_limit_reached", message)
        product = Product(owner_id=user.id)
    for name, value in values.items():
        setattr(product, name, value)
    save_products([product])
    add_item(user, product.id, opened_at)


def update_item(user: User, item_id: uuid.UUID, changes: dict[str, Any]) -> None:
    lock_user(user)
    item = get_owned_item(user, item_id)
    today = user.get_local_date()

    item.status = changes.get("status", item.status)
    item.opened_at = changes.get("opened_at", item.opened_at)
    item.pack_size_ml = changes.get("pack_size_ml", item.pack_size_ml)
    latest_date = max(today, item.opened_at or today)
    if item.status == ShelfStatus.USED_UP:
        item.used_up_at = changes.get("used_up_at") or item.used_up_at or latest_date
    else:
        item.used_up_at = None
    validate_dates(item, changes, today)

    if "remaining_percent" in changes:
        if item.opened_at is None:
            raise InvalidFieldsError({"openedAt": ["Add the day you opened it first."]})
        item.measured_percent = changes["remaining_percent"]
        item.measured_at = latest_date
    elif item.measured_at and (item.opened_at is None or item.opened_at > item.measured_at):
        item.measured_percent = None
        item.measured_at = None


def remove_item(user: User, item_id: uuid.UUID) -> None:
    """A private product is deleted with its last item."""
    lock_user(user)
    item = get_owned_item(user, item_id)
    db.session.delete(item)
    db.session.flush()
    if not has_shelf_item(user, ShelfItem.product_id == item.product_id):
        db.session.execute(
            sa.delete(Product).where(Product.id == item.product_id, Product.owner_id == user.id)
        )
