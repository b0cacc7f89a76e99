import pytest

from tests.support.factories import IngredientClassFactory, IngredientFactory, ProductFactory
from tests.support.product_files import build_csv
from tresswise.database import db
from tresswise.imports.classification import find_class_key, find_exclusion_groups
from tresswise.ingredients.library import get_library
from tresswise.ingredients.models import IngredientAlias


@pytest.fixture
def import_inventory(app):
    IngredientClassFactory(key="insoluble_silicone", journey_avoid=True)

    def run_command(*rows):
        content = build_csv(["CosIng inventory"], ["INCI name", "Function"], *rows)
        arguments = ["ingredients", "import-cosing", "-"]
        return app.test_cli_runner().invoke(args=arguments, input=content).output

    return run_command


def test_new_name_is_added_as_not_rated(import_inventory):
    import_inventory(["Sodium Wheat Olivate", "SURFACTANT - CLEANSING, UV ABSORBER"])

    facts = get_library().facts_by_inci_name["SODIUM WHEAT OLIVATE"]
    assert facts.function == "Surfactant (cleansing), UV absorber"
    assert (facts.safety_score, facts.exclusion_groups) == (None, ("wheat",))


def test_known_name_and_alias_are_left_alone(import_inventory):
    IngredientFactory(inci_name="AQUA", function="Base", aliases=[IngredientAlias(name="Water")])

    output = import_inventory(["AQUA", "SOLVENT"], ["WATER", "SOLVENT"])

    assert output == "0 added, 2 already known, 0 rejected.\n"
    assert [facts.function for facts in get_library().facts_by_id.values()] == ["Base"]


def test_second_run_adds_nothing(import_inventory):
    import_inventory(["ZEOLITE", "ABSORBENT"])

    assert import_inventory(["ZEOLITE", "ABSORBENT"]).startswith("0 added")


def test_row_without_name_is_reported(import_inventory):
    assert "Row 3, rejected: The INCI name is empty." in import_inventory(["", "SOLVENT"])


def test_product_with_a_new_name_is_parsed_again(import_inventory, guest_client):
    product = ProductFactory(label_text="Hexyl Methicone")

    import_inventory(["HEXYL METHICONE", "SKIN CONDITIONING"])
    db.session.commit()

    assert guest_client.get(f"/products/{product.id}").json["journeyStatus"] == "not_approved"


@pytest.mark.parametrize(
    ("inci_name", "class_key"),
    [
        ("TIPA-LAURETH SULFATE", "sulfate_surfactant"),
        ("ZINC COCO-SULFATE", "sulfate_surfactant"),
        ("ZINC SULFATE", None),
        ("COCOTRIMONIUM METHOSULFATE", None),
        ("PEG-9 DIMETHICONE", "soluble_silicone"),
        ("AMODIMETHICONE HYDROXYSTEARATE", "amino_silicone"),
        ("OURICURY WAX", "wax"),
        ("PEG-8 BEESWAX", None),
        ("SILICA", None),
    ],
)
def test_name_gives_journey_class(inci_name, class_key):
    assert find_class_key(inci_name) == class_key


@pytest.mark.parametrize(
    ("inci_name", "functions", "groups"),
    [
        ("MYRCENOL", ["PERFUMING"], ["fragrance"]),
        ("THYMUS VULGARIS FLOWER/LEAF OIL", [], ["fragrance"]),
        ("SODIUM CITRATE", ["BUFFERING", "FRAGRANCE"], []),
        ("COCOYL HYDROLYZED WHEAT PROTEIN", [], ["coconut", "wheat", "protein"]),
        ("COCOA FRUIT POWDER", [], []),
        ("BUCKWHEAT FLOUR", [], []),
        ("DEDM HYDANTOIN", [], ["formaldehyde_releaser"]),
    ],
)
def test_name_and_functions_give_exclusion_groups(inci_name, functions, groups):
    assert find_exclusion_groups(inci_name, functions) == groups
