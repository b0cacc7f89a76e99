from tresswise.labels.normalization import normalize_name
from tresswise.starter_content import STARTER_CONTENT_DIRECTORY
from tresswise.starter_content.ingredient_loader import read_csv_rows

ALIAS_ROWS = list(read_csv_rows(STARTER_CONTENT_DIRECTORY / "label_aliases.csv"))
INCI_NAMES = {
    row["inci_name"]
    for path in STARTER_CONTENT_DIRECTORY.glob("ingredients/*.csv")
    for row in read_csv_rows(path)
}


def test_every_alias_names_a_starter_ingredient():
    assert {row["inci_name"] for row in ALIAS_ROWS} <= INCI_NAMES


def test_no_alias_is_the_name_of_an_ingredient():
    alias_keys = {normalize_name(row["alias"]) for row in ALIAS_ROWS}

    assert alias_keys.isdisjoint(map(normalize_name, INCI_NAMES))
