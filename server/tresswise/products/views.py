import uuid
from typing import Any

from flask import current_app

from tresswise.api import Blueprint
from tresswise.auth.decorators import allow_guest, get_optional_user
from tresswise.matching.analysis import analyze_label
from tresswise.matching.context import load_match_context
from tresswise.products import operations, schemas
from tresswise.products.catalog import CatalogFilters, load_catalog_page
from tresswise.products.summaries import ProductSummary, summarize_product

blueprint = Blueprint("products", __name__, url_prefix="/products")


@blueprint.get("")
@allow_guest
@blueprint.arguments(schemas.CatalogQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.CatalogPageSchema)
def list_products(page: int, page_size: int, **filters: Any) -> dict[str, Any]:
    """Search and filter the catalog: best match first, or alphabetical without a profile."""
    context = load_match_context(get_optional_user())
    result = load_catalog_page(CatalogFilters(**filters), context, page=page, page_size=page_size)
    return {**vars(result), "currency": current_app.config["STORE_CURRENCY"]}


@blueprint.get("/by-barcode")
@allow_guest
@blueprint.arguments(schemas.BarcodeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ProductSummarySchema)
def find_product_by_barcode(barcode: str) -> ProductSummary:
    """Find a product by EAN-13, EAN-8, UPC-A or UPC-E. Error code: `unknown_barcode`."""
    user = get_optional_user()
    product = operations.get_product_by_barcode(barcode, user)
    return summarize_product(product.id, load_match_context(user))


@blueprint.get("/<uuid:product_id>")
@allow_guest
@blueprint.response(200, schemas.ProductSchema)
def get_product(product_id: uuid.UUID) -> dict[str, Any]:
    """Get a product with its ingredients, and its match with reasons."""
    user = get_optional_user()
    product = operations.get_visible_product(product_id, user)
    context = load_match_context(user)
    summary = summarize_product(product.id, context)
    label = operations.load_product_label(product.id)
    return {
        **vars(summary),
        **analyze_label(label, context),
        "barcode": product.barcode,
        "source_credit": product.source_credit,
    }
