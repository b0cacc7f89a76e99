"""A five-ingredient library, and a profile for which its effects are easy to follow."""

from tests.support.factories import IngredientClassFactory, IngredientFactory
from tests.support.profile_factories import HairProfileFactory


def create_small_library():
    rich_class = IngredientClassFactory(
        benefit="softens", drawback="can feel heavy", good_for={"curl_4": 2, "curl_1": -2}
    )
    ingredients = [
        IngredientFactory(inci_name="AQUA", common_name="Water"),
        IngredientFactory(inci_name="SHEA BUTTER", ingredient_class=rich_class),
        IngredientFactory(inci_name="GLYCERIN", good_for={"porosity_high": 1, "porosity_low": -1}),
        IngredientFactory(inci_name="DIMETHICONE", journey_avoid=True, avoid_reason="Builds up."),
        IngredientFactory(inci_name="LINALOOL", exclusion_groups=["fragrance"]),
    ]
    return {ingredient.inci_name: ingredient for ingredient in ingredients}


def create_coily_profile(user, **overrides):
    values = {"curl_pattern": "4B", "porosity": "high", **overrides}
    return HairProfileFactory(user_id=user.id, **values)


def get_match(client, product):
    return client.get(f"/products/{product.id}").json["match"]


def list_product_names(client, **query):
    return [item["name"] for item in client.get("/products", query_string=query).json["products"]]
