import uuid
from dataclasses import asdict

import sqlalchemy as sa

from tresswise.accounts.models import User
from tresswise.accounts.operations import lock_user
from tresswise.addresses.models import Address
from tresswise.addresses.postal_address import PostalAddress, normalize_address
from tresswise.database import db
from tresswise.errors import ApiError, NotFoundError

MAX_ADDRESS_COUNT = 20


def list_addresses(user: User) -> list[Address]:
    query = sa.select(Address).where(Address.user_id == user.id)
    return list(db.session.scalars(query.order_by(Address.created_at.desc())))


def get_owned_address(user: User, address_id: uuid.UUID) -> Address:
    address = db.session.scalar(
        sa.select(Address).where(Address.id == address_id, Address.user_id == user.id)
    )
    if address is None:
        raise NotFoundError
    return address


def create_address(user: User, typed_address: PostalAddress) -> Address:
    """Return the existing entry when the address book already holds this address."""
    postal_address = normalize_address(typed_address)
    lock_user(user)
    addresses = list_addresses(user)
    for address in addresses:
        if address.postal_address == postal_address:
            return address
    if len(addresses) >= MAX_ADDRESS_COUNT:
        raise ApiError(
            409,
            "address_book_full",
            f"You can keep up to {MAX_ADDRESS_COUNT} addresses. Delete one to add another.",
        )

    address = Address(user_id=user.id, **asdict(postal_address))
    db.session.add(address)
    db.session.flush()
    return address


def update_address(user: User, address_id: uuid.UUID, typed_address: PostalAddress) -> Address:
    lock_user(user)
    address = get_owned_address(user, address_id)
    for name, value in asdict(normalize_address(typed_address)).items():
        setattr(address, name, value)
    return address


def delete_address(user: User, address_id: uuid.UUID) -> None:
    lock_user(user)
    db.session.delete(get_owned_address(user, address_id))
