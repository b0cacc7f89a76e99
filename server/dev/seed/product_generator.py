"""Generates sample products of invented brands, the same ones on every run."""

import itertools
import random
import tomllib
from collections.abc import Iterator
from pathlib import Path
from typing import Any

from tresswise.products.barcodes import has_valid_check_digit
from tresswise.products.models import Product, ProductCategory

BASE_PRICES_MINOR = {
    ProductCategory.SHAMPOO: 1200,
    ProductCategory.CONDITIONER: 1300,
    ProductCategory.MASK: 1800,
    ProductCategory.LEAVE_IN: 1400,
    ProductCategory.STYLER: 1300,
    ProductCategory.OIL: 1700,
}
PACK_SIZES_ML = {
    ProductCategory.SHAMPOO: (250, 300, 400),
    ProductCategory.CONDITIONER: (200, 250, 300),
    ProductCategory.MASK: (150, 200, 250),
    ProductCategory.LEAVE_IN: (125, 150, 200),
    ProductCategory.STYLER: (100, 150, 200),
    ProductCategory.OIL: (30, 50, 100),
}
LEAVE_ON_CATEGORIES = {ProductCategory.LEAVE_IN, ProductCategory.STYLER}
# One product in twenty is sold out, and one in twenty nearly so.
STOCK_LEVELS = (0, 3, *range(20, 200, 10))
# GS1 reserves the prefix 2 for in-store numbers, so no real product has these barcodes.
BARCODE_PREFIX = "20"

Record = dict[str, Any]


def generate_products(product_count: int) -> Iterator[Product]:
    """Yield `product_count` unsaved products, cycling through every brand and formula."""
    brand_data = _read_toml("product_brands.toml")
    formulas = _read_toml("product_formulas.toml")["formulas"]
    combinations = itertools.cycle(itertools.product(brand_data["brands"], formulas))
    generator = random.Random(0)
    for index, (brand, formula) in enumerate(itertools.islice(combinations, product_count)):
        category = ProductCategory(formula["category"])
        plant = generator.choice(brand_data["plants"])
        price_minor = (
            BASE_PRICES_MINOR[category] * brand["price_factor"] * generator.uniform(0.85, 1.2)
        )
        yield Product(
            name=f"{plant['name']} {generator.choice(formula['names'])}",
            brand=brand["name"],
            category=category,
            label_text=_build_label(formula, brand, plant, generator),
            barcode=_build_barcode(index + 1),
            pack_size_ml=generator.choice(PACK_SIZES_ML[category]),
            price_minor=round(price_minor / 50) * 50,
            stock=generator.choice(STOCK_LEVELS),
            active=True,
        )


def _read_toml(file_name: str) -> Record:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


def _build_label(formula: Record, brand: Record, plant: Record, generator: random.Random) -> str:
    names = []
    for position in formula["ingredients"].format_map(plant).split(","):
        if position.endswith("?") and generator.random() < 0.5:
            continue
        names.append(generator.choice(position.removesuffix("?").split("|")).strip())
    if formula["category"] in LEAVE_ON_CATEGORIES:
        names.append(brand.get("leave_on_preservatives", brand["preservatives"]))
    elif formula["category"] != ProductCategory.OIL:
        names.append(brand["preservatives"])
    if brand["scents"]:
        names.append(generator.choice(brand["scents"]))
    return ", ".join(dict.fromkeys(names))


def _build_barcode(item_number: int) -> str:
    candidates = (f"{BARCODE_PREFIX}{item_number:010d}{digit}" for digit in range(10))
    return next(filter(has_valid_check_digit, candidates))
