"""What an INCI name and its CosIng functions say for certain about an ingredient."""

import re
from collections.abc import Collection

from tresswise.ingredients.models import ExclusionGroup

_SILICONE = re.compile(r"METHICON|SILOXAN|SILOXY|SILSESQUIOXANE|SILICONE")
# The first match gives the class. These are the families that the Journey rule mentions.
_SILICONE_CLASSES = (
    ("soluble_silicone", re.compile(r"\bPEG\b|COPOLYOL")),
    ("amino_silicone", re.compile(r"AMODIMETHICONE|AMINO(?:ETHYL|PROPYL)|SILICONE QUATERNIUM")),
    ("insoluble_silicone", re.compile("")),
)
_OTHER_CLASSES = (
    (
        "sulfate_surfactant",
        re.compile(
            r"(?:\b(?:ALKYL|CAPRYLYL|DECYL|TRIDECYL|LAURYL|MYRISTYL|OLEYL|TALLOW|COCO\S*"
            r"|CETYL|CETEARYL|STEARYL)|(?:ETH|XYNOL)(?:-\d+)?)[ -]SULFATE\b"
        ),
    ),
    ("drying_alcohol", re.compile(r"^(?:SD ALCOHOL|ALCOHOL DENAT)")),
    ("mineral_oil", re.compile(r"^(?:\w+ )?(?:PETROLATUM|MINERAL OIL)$")),
    (
        "wax",
        re.compile(r"^(?!.*(?:PEG|PPG|POLYGLYCERYL|EMULSIFYING))(?:CERA .*|.*(?:WAX|\bCERA))$"),
    ),
)
_ESSENTIAL_OIL = re.compile(r"\b(?:BARK|FLOWER|HERB|LEAF|NEEDLE|PEEL|TWIG|WOOD)(?:/\w+)* OIL$")
_GROUP_PATTERNS = {
    ExclusionGroup.ISOTHIAZOLINONE: re.compile(r"ISOTHIAZOLINONE"),
    ExclusionGroup.FORMALDEHYDE_RELEASER: re.compile(
        r"^(?:PARA)?FORMALDEHYDE$|\b(?:DMDM|DEDM|MDM) HYDANTOIN|AZOLIDINYL UREA|HEMIFORMAL"
        r"|HYDROXYMETHYLGLYCINATE|^METHENAM|^QUATERNIUM-15$"
    ),
    ExclusionGroup.COCONUT: re.compile(
        r"COCO(?!A\b|ON|S(?! NUCIFERA)|CC)|\bCOC(?:AM|ETH)|OCOC(?=AM)"
    ),
    ExclusionGroup.WHEAT: re.compile(r"(?<!BUCK)WHEAT|TRITICUM"),
    ExclusionGroup.PROTEIN: re.compile(
        r"PROTEIN|KERATIN\b|COLLAGEN\b|ELASTIN\b|GLUTEN|CASEIN|SERICIN|FIBROIN|GELATIN\b|ALBUM[EI]N"
        r"|PEPTIDE|AMINO ACIDS|HYDROLYZED SILK"
    ),
}


def find_class_key(inci_name: str) -> str | None:
    rules = _SILICONE_CLASSES if _SILICONE.search(inci_name) else _OTHER_CLASSES
    return next((key for key, pattern in rules if pattern.search(inci_name)), None)


def find_exclusion_groups(inci_name: str, functions: Collection[str]) -> list[ExclusionGroup]:
    groups = [group for group, pattern in _GROUP_PATTERNS.items() if pattern.search(inci_name)]
    return [ExclusionGroup.FRAGRANCE, *groups] if _is_scent(inci_name, functions) else groups


def _is_scent(inci_name: str, functions: Collection[str]) -> bool:
    if _ESSENTIAL_OIL.search(inci_name):
        return True
    # CosIng also lists FRAGRANCE, once called masking, as a side function of unscented substances.
    return "PERFUMING" in functions or set(functions) == {"FRAGRANCE"}
