"""Regular ways in which labels rewrite a name, so that no alias has to list them."""

import re
from collections.abc import Iterator

DENATURED_ALCOHOL = "ALCOHOL DENAT."

_COLOR_INDEX = re.compile(r"ci (\d\d)(\d{3})")
_CERTIFIED_COLOR = re.compile(
    r"(ext |hc |basic |acid )?(blue|green|orange|red|violet|yellow) (\d+)"
)
_CHAIN_RANGE = re.compile(r"\bc (\d+) (\d+)\b")
_SALT = re.compile(r"(\w*sodium|potassium|ammonium|magnesium|calcium|zinc|\w+onium) (.+)")
_ACID_OR_ALCOHOL = re.compile(r"(\w+)ic acid|(\w+yl) alcohol")


def generate_variants(name: str) -> Iterator[str]:
    """Yield other spellings of the normalized `name`."""
    if " formerly " in name:
        yield from name.split(" formerly ")
    if match := _COLOR_INDEX.fullmatch(name):
        for prefix in ("", "c", "cl", "c 1", "ci no", "color index"):
            yield f"{prefix} {match[1]}{match[2]}"
        yield f"c1{match[1]}{match[2]}"
        yield f"ci {match[1]} {match[2]}"
    if match := _CERTIFIED_COLOR.fullmatch(name):
        for certification in ("", "fd c", "d c", "fd and c", "d and c"):
            for number_sign in ("", "no", "n"):
                yield f"{match[1] or ''}{certification} {match[2]} {number_sign} {match[3]}"
    if _CHAIN_RANGE.search(name):
        yield _CHAIN_RANGE.sub(r"c \1 c \2", name)
    if " laureth " in name:
        yield name.replace(" laureth ", " lauryl ether ")
    if name.endswith(" hcl"):
        yield name.removesuffix("hcl") + "hydrochloride"
    if name.startswith("hydrolyzed ") and name.endswith(("keratin", "silk", "collagen")):
        yield f"{name} protein"
    yield from _generate_french_variants(name)


def _generate_french_variants(name: str) -> Iterator[str]:
    if match := _SALT.fullmatch(name):
        anion = match[2].replace("chloride", "chlorure").replace("oxide", "oxyde")
        yield f"{anion} de {match[1]}"
        yield f"{anion} d {match[1]}"
    if match := _ACID_OR_ALCOHOL.fullmatch(name):
        yield f"acide {match[1]}ique" if match[1] else f"alcool {match[2]}ique"


def generate_denatured_alcohol_names() -> Iterator[str]:
    """Yield the US formula names of denatured alcohol, such as SD Alcohol 40-B."""
    for prefix in ("sd alcohol", "sda", "alcohol denat sd alcohol", "alcohol sd"):
        for number in range(1, 47):
            for letter in ("", *"abcdfh", "2"):
                yield f"{prefix} {number} {letter}"
    yield "sd alcohol"
