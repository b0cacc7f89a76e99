from dev.seed.product_generator import generate_products
from tresswise.products.operations import save_products
from tresswise.products.statistics import recount_common_ingredients

# Each of the 12 brands offers each of the 28 formulas once.
SEED_PRODUCT_COUNT = 336


def seed_products() -> None:
    save_products(list(generate_products(SEED_PRODUCT_COUNT)))
    recount_common_ingredients()
