"""Word lists and patterns that describe label language. All entries are normalized."""

import re

MAX_COMMON_NAME_WORD_COUNT = 5


def _build_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


# Words about grade or origin, which leave the substance unchanged. "Hydrogenated", "hydrolyzed"
# and "modified" change it, so they do not belong here.
QUALIFIERS = _build_word_set("""
    100 anhydrous based bio biologique bp certifie certified certifiee cold community cosmetic
    decolorized deionizada deionized demineralisee demineralized derived distilled ecocert expeller
    extra fair fairtrade filtered food fresh gmo grade harvested ifra ip monohydrate natural
    naturally naturel naturelle nf non org organic organically pharmaceutical plant pressed pure
    purificada purified purifiee raw refined sourced sustainable sustainably trade ultra unrefined
    usda usp vegan vegetable vegetal vegetale vierge virgin wild wildcrafted
""")

PLANT_PARTS = _build_word_set("""
    aerial bark bean berry bran branch bud bulb callus flower fruit germ herb kernel leaf needle
    nut peel pericarp pulp rhizome root seed shell shoot sprout stalk stem twig wood
""")

# Words that complete the name before them.
FORM_WORDS = _build_word_set("""
    acid acids butter cera complex distillate ester esters ether extract extracts ferment filtrate
    flour gel glycerides glycol gum hcl juice lysate milk oil oils polymer powder protein resin
    salt se starch sterols unsaponifiables wax
""")

# Words that start a name and need the word after them.
PREFIX_WORDS = _build_word_set("""
    alpha amino beta bis c ci d de delta di dl gamma iso l m mea mipa mono n o p peg pg poly ppg
    sec t tea tert tri
""")

# Last words of names that are built from another complete name, as in "Royal Jelly Water".
DERIVATIVE_WORDS = _build_word_set("esters ether pca water")

# Real substances that are spelled almost like commoner ones, and so are never corrected.
LOOKALIKE_WORDS = _build_word_set("""
    cysteine cystine dedm dehydroabietic dextran etocrylene glucarolactone glutaric grapeseed hedta
    mesylate phosphonic silt simethicone tipa
""")

# Words of directions, warnings, claims and addresses, which no ingredient name contains.
PROSE_WORDS = _build_word_set("""
    about adjust adjuster adjustment after agriculture animals anti apply are avoid away batch be
    before bottle by call can caution children company component components conditioner constituent
    constituents contact contains cream cruelty daily dandruff developer directions discontinue
    distributed do doctor does enjoy expiry external eye eyes farming for formula formulated free
    gently gmbh grown hair has have if immediately imported in inc ingredient ingredients inside
    irritation is it keep lather limited llc lot ltd made manufactured massage may more must
    naturals net not occur occurring occurs on only or origin our out package please product
    products purpose questions reach recyclable recycle refer repeat rinse scalp see shake shampoo
    should skin store suitable tested that the their this thoroughly to use used visit warning
    warnings we well wet when will with without you your appliquer avec cas cheveux composant
    composants conseils conserver dans des emploi enfants est eviter evitez fabrique issu issue
    issus les mode naturellement origine par pas peau portee pour produit rincer sans shampooing
    sont sur tenir utiliser vos votre yeux anbau anwendung augen aus bei das dem der die fur haar
    hergestellt mit nicht ohne von aplicar cabello cabelo con contacto enjuagar evitar fabricado
    hecho los ninos ojos olhos para por producto sin uso capelli occhi prodotto senza
""")

_CHEMICAL_PREFIX = re.compile(
    r"^(?:peg|ppg|hydro[gl].*ed|saponified)$|..(?:yl|eth|onium|amic)$|sodium$"
)
# Endings of the last word of a chemical name: sulfate, chloride, dimethicone, copolymer.
NAME_ENDING = re.compile(r"..(?:ates?|ides?|ite|[aeio]ne|ols?|al|in|ose|polymer|paraben)$")
# Endings that cannot start a name, because a cation or a radical comes first.
DEPENDENT_ENDING = re.compile(r"..(?:ates?|ides?|ite|polymer|quat)$")
# Endings of a word that needs the word after it: cetyl, citric, sodium, hydrolyzed, coco.
MODIFIER_ENDING = re.compile(r"..(?:yl|ic|ium|eth|[^e]ed|oxy|o|ylene|idene|ylol)$")


def is_common_name(words: list[str]) -> bool:
    """Return whether `words` may be an everyday name, rather than a derivative or several names."""
    return (
        len(words) <= MAX_COMMON_NAME_WORD_COUNT
        and not any(map(_CHEMICAL_PREFIX.search, words))
        and not any(map(is_name_ending, words[:-1]))
        and not any(map(DEPENDENT_ENDING.search, words[-1:]))
    )


def is_name_ending(word: str) -> bool:
    return word in FORM_WORDS or NAME_ENDING.search(word) is not None


def ends_with_modifier(words: list[str]) -> bool:
    """Return whether `words` ends like "cetyl" or "PEG-99", and so needs the word after it."""
    word = next((word for word in reversed(words) if not word.isdigit()), None)
    return (
        word is None
        or word in PREFIX_WORDS
        or word in QUALIFIERS
        or MODIFIER_ENDING.search(word) is not None
    )


def is_dependent(word: str) -> bool:
    """Return whether `word` can only continue a name."""
    return word in FORM_WORDS or word in PLANT_PARTS or DEPENDENT_ENDING.search(word) is not None


def count_prose_words(words: list[str]) -> int:
    return sum(word in PROSE_WORDS for word in words)
