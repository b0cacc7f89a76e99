import uuid
from typing import Any

from tresswise.addresses import operations, schemas
from tresswise.addresses.countries import (
    COUNTRY_NAMES,
    CountryRules,
    build_sort_key,
    get_country_rules,
)
from tresswise.addresses.models import Address
from tresswise.addresses.postal_address import PostalAddress
from tresswise.api import Blueprint
from tresswise.auth.decorators import get_current_user, require_user
from tresswise.database import db
from tresswise.errors import NotFoundError
from tresswise.shipping.operations import list_shipping_countries

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/countries")
@blueprint.response(200, schemas.CountryListSchema)
def list_countries() -> dict[str, Any]:
    """List every country by name, with whether the store ships there."""
    shipping_countries = list_shipping_countries()
    countries = sorted(COUNTRY_NAMES.items(), key=lambda country: build_sort_key(country[1]))
    return {
        "items": [
            {"code": code, "name": name, "has_shipping": code in shipping_countries}
            for code, name in countries
        ]
    }


@blueprint.get("/countries/<code>")
@blueprint.response(200, schemas.CountryRulesSchema)
def get_country(code: str) -> CountryRules:
    """Get the address fields that a country uses besides name and street."""
    if code.upper() not in COUNTRY_NAMES:
        raise NotFoundError
    return get_country_rules(code.upper())


@blueprint.get("/addresses")
@require_user
@blueprint.response(200, schemas.AddressListSchema)
def list_addresses() -> dict[str, Any]:
    """List the address book, newest first."""
    return {"items": operations.list_addresses(get_current_user())}


@blueprint.post("/addresses")
@require_user
@blueprint.arguments(schemas.AddressInputSchema)
@blueprint.response(201, schemas.AddressSchema)
def create_address(postal_address: PostalAddress) -> Address:
    """Add an address. Error code: `address_book_full`."""
    address = operations.create_address(get_current_user(), postal_address)
    db.session.commit()
    return address


@blueprint.put("/addresses/<uuid:address_id>")
@require_user
@blueprint.arguments(schemas.AddressInputSchema)
@blueprint.response(200, schemas.AddressSchema)
def update_address(postal_address: PostalAddress, address_id: uuid.UUID) -> Address:
    """Replace an address. Orders that used it keep their copy."""
    address = operations.update_address(get_current_user(), address_id, postal_address)
    db.session.commit()
    return address


@blueprint.delete("/addresses/<uuid:address_id>")
@require_user
@blueprint.response(204)
def delete_address(address_id: uuid.UUID) -> None:
    """Delete an address. Orders that used it keep their copy."""
    operations.delete_address(get_current_user(), address_id)
    db.session.commit()
