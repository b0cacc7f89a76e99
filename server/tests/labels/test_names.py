import pytest

from tests.support.labels import PARSER, read_names
from tresswise.labels.parser import LabelEntry, LabelParser


@pytest.mark.parametrize(
    ("text", "inci_name"),
    [
        ("Sodium Lauryl Sulphate", "SODIUM LAURYL SULFATE"),
        ("Sodium Lauryl Ether Sulphate", "SODIUM LAURETH SULFATE"),
        ("Hydrolysed Keratin Protein", "HYDROLYZED KERATIN"),
        ("Sodium C14-C16 Olefin Sulphonate", "SODIUM C14-16 OLEFIN SULFONATE"),
        ("Pyridoxine HCI", "PYRIDOXINE HCL"),
        ("Polyquaternium 10", "POLYQUATERNIUM-10"),
        ("SD Alcohol 39-C", "ALCOHOL DENAT."),
        ("Cl 42090", "CI 42090"),
        ("Brilliant Blue (CI 42090)", "CI 42090"),
        ("chlorure de béhentrimonium", "BEHENTRIMONIUM CHLORIDE"),
        ("acide salicylique", "SALICYLIC ACID"),
        ("alcool cétylique", "CETYL ALCOHOL"),
        ("정제수", "AQUA"),
        ("Deionised Water", "AQUA"),
        ("Coconut-derived Cetyl Alcohol", "CETYL ALCOHOL"),
        ("Phthalate-Free Fragrance", "PARFUM"),
        ("Pharmaceutical Grade Mineral Oil", "PARAFFINUM LIQUIDUM"),
        ("Glycerin USP", "GLYCERIN"),
        ("Cold-Pressed Organic Cocos Nucifera (Coconut) Oil", "COCOS NUCIFERA OIL"),
        ("Cocos Nucifera Coconut Oil", "COCOS NUCIFERA OIL"),
        ("Butyrospermum Parkii (Shea Butter)", "BUTYROSPERMUM PARKII BUTTER"),
        ("Rosemary (Rosmarinus Officinalis) Leaf Extract", "ROSMARINUS OFFICINALIS LEAF EXTRACT"),
    ],
)
def test_other_form_of_name_is_recognized_without_correction(text, inci_name):
    (entry,) = PARSER.parse(text)

    assert (entry.raw_text, entry.inci_name, entry.is_corrected) == (text, inci_name, False)


@pytest.mark.parametrize(
    ("text", "inci_name"),
    [
        ("Glycerln", "GLYCERIN"),
        ("Cetearyl Alchohol", "CETEARYL ALCOHOL"),
        ("Sodlum Chlorlde", "SODIUM CHLORIDE"),
        ("Phen0xyethanol", "PHENOXYETHANOL"),
        ("Parfurn", "PARFUM"),
        ("Sodium Hydroxyde", "SODIUM HYDROXIDE"),
        ("Polyquatenium-10", "POLYQUATERNIUM-10"),
        ("Argania Spinosa (Argan) Oil", "ARGANIA SPINOSA KERNEL OIL"),
    ],
)
def test_misspelling_is_marked_as_corrected(text, inci_name):
    assert PARSER.parse(text) == [LabelEntry(text, inci_name, is_corrected=True)]


@pytest.mark.parametrize(
    "text",
    [
        "PEG-80",
        "Polyquaternium-11",
        "PEG/PPG-1/818 Dimethicone",
        "Ethyl Alcohol",
        "Decyl Alcohol",
        "Ethylparaben",
        "Sodium Sulfite",
        "Sodium Chlorite",
        "Sodium Myreth Sulfate",
        "Behentrimonium Sulfate",
        "Trisodium EDTA",
        "Dimethiconol",
        "Simethicone",
        "Carnitine",
    ],
)
def test_similar_chemical_stays_unrecognized(text):
    assert read_names(f"Aqua, {text}, Urea") == ["AQUA", f"?{text}", "UREA"]


@pytest.mark.parametrize(
    "text",
    [
        "PEG-99 Dimethicone",
        "PEG-8 Dimethicone",
        "Stearyl Dimethicone",
        "Dimethicone Crosspolymer",
        "Dimethicone/Vinyl Dimethicone Crosspolymer",
        "Styrene/Acrylates Copolymer",
        "Glyceryl Stearate Citrate",
        "Glyceryl Stearate/Maleate",
        "Brassica Alcohol",
        "Rose Flower Water",
        "Hydrogenated Coconut Oil",
        "Keratin Amino Acids",
        "Hydrogenated Coco (Cocos Nucifera) Oil",
        "Behenyl Alcohol (Coconut, Palm derived)",
        "Tocopheryl Linoleate (Vitamin E)",
    ],
)
def test_unknown_name_is_not_read_as_known_name_inside_it(text):
    assert read_names(f"Aqua, {text}, Urea") == ["AQUA", f"?{text}", "UREA"]


def test_unknown_name_stays_whole_in_label_without_separators():
    label = "Aqua Citric Acid PEG-99 Dimethicone Glycerin Parfum"

    assert read_names(label) == ["AQUA", "CITRIC ACID", "?PEG-99 Dimethicone", "GLYCERIN", "PARFUM"]


def test_fullwidth_letters_are_recognized():
    assert read_names("ＣＥＴＹＬ　ＡＬＣＯＨＯＬ") == ["CETYL ALCOHOL"]


def test_laureth_is_not_corrected_to_lauryl():
    parser = LabelParser({"SODIUM LAURYL SULFATE": "SODIUM LAURYL SULFATE"})

    assert parser.parse("Sodium Laureth Sulfate")[0].inci_name is None


def test_misspelling_equally_near_two_names_stays_unrecognized():
    parser = LabelParser({"SQUALANE": "SQUALANE", "SQUALENE": "SQUALENE"})

    assert parser.parse("Squalxne")[0].inci_name is None


def test_final_l_misread_as_a_digit_is_corrected():
    assert read_names("Sodium Laury1 Sulfate, Pantheno1") == ["SODIUM LAURYL SULFATE", "PANTHENOL"]


def test_i_misread_as_l_in_oil_is_corrected():
    assert read_names("Mineral Oll") == ["PARAFFINUM LIQUIDUM"]


def test_fatty_alcohol_is_never_read_as_ethanol():
    label = "Fatty Cetyl Alcohol (Coconut, Palm derived), Fatty Alcohol"

    assert read_names(label) == ["CETYL ALCOHOL", "?Fatty Alcohol"]
