import pytest

from tests.support.labels import read_names


@pytest.mark.parametrize(
    "label",
    [
        "Ingredients: Aqua, Glycerin, Parfum",
        "INGREDIENTS Aqua, Glycerin, Parfum",
        "Ingredients/Ingrédients (INCI): Aqua, Glycerin, Parfum",
        "771234 C - Inhaltsstoffe: Aqua, Glycerin, Parfum (F.I.L. B4455/2)",
        "<p><b>Ingredients:</b> Aqua, Glycerin, Parfum</p>",
        "With coconut oil, keratin, biotin for your hair. Ingredients: Aqua, Glycerin, Parfum",
        "Key ingredients: keratin. Ingredients: Aqua, Glycerin, Parfum",
        "Gentle shampoo Aqua, Glycerin, Parfum 250 ml",
        "Step 1: Aqua, Glycerin. Developer: Aqua, Parfum",
        "Aqua, Glycerin, Parfum. Directions: wet hair, lather, rinse with water.",
        "Aqua, Glycerin, Parfum Avoid contact with eyes",
        "Aqua, Glycerin, Parfum. Shea butter softens your hair.",
        "Aqua, Glycerin, Parfum. Made in Wales. Acme Ltd, 1 High Road. help@example.com 12M",
        "Aqua, Glycerin, Parfum. Free from parabens, mineral oil, dimethicone and lanolin.",
        "Aqua, Glycerin, Parfum. Free from: sulfates, dimethicone, mineral oil",
        "Aqua, Glycerin, Parfum. Made in France. Formulated without: silicones, petrolatum.",
        "Does not contain: parabens, dimethicone. Aqua, Glycerin, Parfum",
        "Alcohol free. No parabens, no dimethicone. Aqua, Glycerin, Parfum",
    ],
)
def test_package_prose_is_not_listed(label):
    assert read_names(label) == ["AQUA", "GLYCERIN", "PARFUM"]


@pytest.mark.parametrize(
    "label",
    [
        "Glycerin*, Linalool** *Plant derived **From essential oils",
        "Glycerin†, Linalool². †Certified organic. ²Natural component.",
        "Glycerin (1), Linalool (*). (1) From essential oils",
        "*Glycerin, **Linalool. *Certified Organic Ingredient",
    ],
)
def test_footnotes_are_not_listed(label):
    assert read_names(label) == ["GLYCERIN", "LINALOOL"]


@pytest.mark.parametrize("amount", [" 1%", " 0,5 %", " (0.25% w/w)", " <1%", " 5-10%", ": 10 mg"])
def test_amount_is_not_part_of_name(amount):
    label = f"Polysorbate 20{amount}, Laureth-4{amount}"

    assert read_names(label) == ["POLYSORBATE 20", "LAURETH-4"]


def test_active_ingredient_stays_before_inactive_ones():
    label = (
        "Active ingredient: Zinc Pyrithione (1%) Purpose: Anti-dandruff. "
        "Inactive ingredients: Water"
    )

    assert read_names(label) == ["ZINC PYRITHIONE", "AQUA"]


@pytest.mark.parametrize(
    "label",
    [
        "Aqua, Glycerin, Zorbax Extract, Urea",
        "Aqua. Glycerin. Zorbax Extract. Urea.",
        "Aqua\nGlycerin\nZorbax Extract\nUrea",
        "Aqua / Glycerin / Zorbax Extract / Urea",
        "Aqua Glycerin Zorbax Extract Urea",
        "Aqua, Glycerin and Zorbax Extract, Urea",
    ],
)
def test_unknown_ingredient_keeps_its_index(label):
    assert read_names(label) == ["AQUA", "GLYCERIN", "?Zorbax Extract", "UREA"]


@pytest.mark.parametrize("text", ["Zorbax", "CI 12345", "BG", "알로에", "Milk Cream"])
def test_unknown_last_entry_is_listed(text):
    assert read_names(f"Aqua, {text}") == ["AQUA", f"?{text}"]


def test_unknown_entry_after_an_aside_is_listed():
    assert read_names("Aqua, for your hair, Zorbax") == ["AQUA", "?Zorbax"]


def test_heading_that_ends_like_a_chemical_is_not_an_entry():
    assert read_names("What's inside: Aqua, Mica") == ["AQUA", "MICA"]


def test_claim_before_a_list_without_a_heading_is_dropped():
    label = "Enriched with coconut oil, shea butter and keratin for dry hair. Aqua, Mica"

    assert read_names(label) == ["AQUA", "MICA"]


def test_claim_that_is_the_only_list_keeps_its_ingredients():
    assert "KERATIN" in read_names("Made with care, shea butter, keratin")


def test_abbreviated_heading_and_stated_purpose_are_not_entries():
    assert read_names("Ingr.: Aqua, Citric Acid to adjust pH") == ["AQUA", "CITRIC ACID"]
