import pytest

from tests.support.care_factories import JourneyFactory
from tests.support.factories import IngredientFactory, ProductFactory
from tests.support.matching import create_coily_profile, get_match
from tresswise.matching.features import FEATURE_VALUES

pytestmark = pytest.mark.usefixtures("small_library")


@pytest.mark.parametrize(("curl_pattern", "is_above_neutral"), [("4B", True), ("1", False)])
def test_score_follows_the_hair(client, user, curl_pattern, is_above_neutral):
    create_coily_profile(user, curl_pattern=curl_pattern)

    score = get_match(client, ProductFactory(label_text="Aqua, Shea Butter"))["score"]

    assert (score > 50) is is_above_neutral


def test_earlier_ingredient_weighs_more(client, user):
    create_coily_profile(user)
    early = ProductFactory(label_text="Shea Butter, Aqua, Linalool")
    late = ProductFactory(label_text="Aqua, Linalool, Shea Butter")

    assert get_match(client, early)["score"] > get_match(client, late)["score"]


def test_repeating_an_ingredient_earns_nothing(client, user):
    create_coily_profile(user)
    once = ProductFactory(label_text="Aqua, Shea Butter")
    twice = ProductFactory(label_text="Aqua, Shea Butter, Shea Butter")

    assert get_match(client, once)["score"] == get_match(client, twice)["score"]


@pytest.mark.parametrize(("effect", "expected_score"), [(2, 100), (-2, 0)])
def test_score_is_clamped(client, user, effect, expected_score):
    create_coily_profile(user)
    IngredientFactory(inci_name="PANTHENOL", good_for=dict.fromkeys(FEATURE_VALUES, effect))

    assert get_match(client, ProductFactory(label_text="Panthenol"))["score"] == expected_score


def test_list_detail_and_pasted_label_give_one_score(client, user):
    create_coily_profile(user)
    JourneyFactory(user_id=user.id)
    product = ProductFactory(label_text="Aqua, Glycerin, Shea Butter, Dimethicone")

    listed = client.get("/products").json["products"][0]["match"]
    pasted = client.post("/labels/analyze", json={"text": product.label_text}).json["match"]

    assert listed["score"] == pasted["score"] == get_match(client, product)["score"]


def test_active_journey_takes_fifteen_points_per_avoided_ingredient(client, user):
    create_coily_profile(user)
    IngredientFactory(inci_name="PETROLATUM", journey_avoid=True)
    product = ProductFactory(label_text="Shea Butter, Dimethicone, Petrolatum")
    score_before = get_match(client, product)["score"]

    JourneyFactory(user_id=user.id)

    match = get_match(client, product)
    assert (match["score"], match["journeyDeductionPoints"]) == (score_before - 30, 30)


def test_complete_profile_and_label_give_full_confidence(client, user):
    create_coily_profile(user)

    assert get_match(client, ProductFactory())["isLowerConfidence"] is False


def test_unknown_feature_is_skipped_and_lowers_confidence(client, user):
    create_coily_profile(user, porosity="unknown")

    match = get_match(client, ProductFactory(label_text="Aqua, Glycerin"))

    assert match["score"] == 50
    assert (match["isLowerConfidence"], match["unknownFeatures"]) == (True, ["porosity"])


def test_unrecognized_entry_lowers_confidence(client, user):
    create_coily_profile(user)

    match = get_match(client, ProductFactory(label_text="Aqua, Zorblex Extract"))

    assert match["isLowerConfidence"] is True


def test_reason_names_the_ingredient_and_the_hair_feature(client, user):
    create_coily_profile(user, porosity="low")

    match = get_match(client, ProductFactory(label_text="Aqua, Shea Butter, Glycerin"))

    (positive,), (negative,) = match["positiveReasons"], match["negativeReasons"]
    assert positive["text"] == "Shea butter softens, which suits coily hair."
    assert negative["text"] == "Glycerin may not work well on low-porosity hair."


def test_reasons_are_the_top_three_positive_and_top_two_negative(client, user):
    create_coily_profile(user)
    ingredients = [
        IngredientFactory(good_for={"curl_4": effect}) for effect in (1, -1, 1, -1, 1, -1, 1)
    ]
    product = ProductFactory(label_text=", ".join(item.inci_name for item in ingredients))

    match = get_match(client, product)

    reason_ids = [
        item["ingredientId"] for item in match["positiveReasons"] + match["negativeReasons"]
    ]
    assert reason_ids == [str(ingredients[index].id) for index in (0, 2, 4, 1, 3)]


def test_guest_gets_no_match_from_any_endpoint(guest_client):
    product = ProductFactory(barcode="2000000000015")

    replies = [
        guest_client.get("/products").json["products"][0],
        guest_client.get(f"/products/{product.id}").json,
        guest_client.get("/products/by-barcode?barcode=2000000000015").json,
        guest_client.post("/labels/analyze", json={"text": "Aqua"}).json,
    ]

    assert [reply["match"] for reply in replies] == [None] * 4


def test_user_without_a_profile_gets_no_match(client):
    assert get_match(client, ProductFactory()) is None


def test_unreadable_label_has_no_match_and_is_listed_last(client, user, small_library):
    create_coily_profile(user, curl_pattern="1")
    unreadable = ProductFactory(name="Unreadable", label_text="Zorblex")
    ProductFactory(name="Poor match", label_text="Aqua, Shea Butter")

    products = client.get("/products").json["products"]

    assert [item["name"] for item in products] == ["Poor match", "Unreadable"]
    assert products[1]["match"] is get_match(client, unreadable) is None


def test_unreadable_label_is_never_recommended(client, user, small_library):
    create_coily_profile(user)
    ProductFactory(label_text="Zorblex")

    assert not any(row["products"] for row in client.get("/home").json["rows"])
