from tests.support.factories import IngredientFactory, ProductFactory
from tresswise.ingredients.models import IngredientAlias
from tresswise.products.tasks import refresh_catalog_statistics


def search_names(client, search):
    reply = client.get("/ingredients", query_string={"search": search}).json
    return [item["inciName"] for item in reply["ingredients"]]


def create_ingredients(*inci_names):
    for inci_name in inci_names:
        IngredientFactory(inci_name=inci_name)


def list_on_label(label_text, **overrides):
    ProductFactory(label_text=label_text, **overrides)
    refresh_catalog_statistics()


def test_search_finds_an_ingredient_by_its_common_name(guest_client, small_library):
    assert search_names(guest_client, "WAT") == ["AQUA"]


def test_search_finds_an_ingredient_by_its_alias(guest_client):
    IngredientFactory(inci_name="TOCOPHEROL", aliases=[IngredientAlias(name="Vitamine E")])

    assert search_names(guest_client, "vitamin") == ["TOCOPHEROL"]


def test_search_accepts_british_spelling(guest_client):
    create_ingredients("CALCIUM SULFATE")

    assert search_names(guest_client, "sulphate") == ["CALCIUM SULFATE"]


def test_search_treats_wildcards_as_text(guest_client, small_library):
    assert search_names(guest_client, "%") == []


def test_whole_name_ranks_above_a_commoner_ingredient(guest_client):
    create_ingredients("ALCOHOL", "CETYL ALCOHOL")
    list_on_label("Cetyl Alcohol")

    assert search_names(guest_client, "alcohol") == ["ALCOHOL", "CETYL ALCOHOL"]


def test_start_of_a_word_ranks_above_its_middle(guest_client):
    create_ingredients("METHICONE GUM", "DIMETHICONE")
    list_on_label("Dimethicone")

    assert search_names(guest_client, "methic") == ["METHICONE GUM", "DIMETHICONE"]


def test_ingredient_on_more_labels_ranks_first(guest_client):
    create_ingredients("ZINC SULFATE", "SODIUM LAURYL SULFATE", "SODIUM LAURETH SULFATE")
    list_on_label("Sodium Lauryl Sulfate, Sodium Laureth Sulfate")
    list_on_label("Sodium Laureth Sulfate")

    assert search_names(guest_client, "sulfate") == [
        "SODIUM LAURETH SULFATE",
        "SODIUM LAURYL SULFATE",
        "ZINC SULFATE",
    ]


def test_private_product_does_not_affect_the_ranking(guest_client, user):
    create_ingredients("ZINC SULFATE", "SODIUM LAURETH SULFATE")
    list_on_label("Sodium Laureth Sulfate", owner_id=user.id, price_minor=None)

    assert search_names(guest_client, "sulfate")[0] == "ZINC SULFATE"


def test_search_returns_at_most_twenty_ingredients(guest_client):
    IngredientFactory.create_batch(21)

    assert len(search_names(guest_client, "polyquaternium")) == 20
