"""Splits ticketed names and typed names into comparable words."""

import re
import unicodedata

TITLES = frozenset(
    {"mr", "mrs", "ms", "miss", "mstr", "master", "mast", "mx", "dr", "prof", "smt", "shri"}
    | {"capt", "rev", "sir", "inf", "chd"}
)
APOSTROPHES = re.compile("['`\u2018\u2019\u02bc\u00b4]")
# Letters that Unicode does not decompose into a base letter and an accent.
LETTER_SUBSTITUTIONS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "æ": "ae", "œ": "oe"}
)


def list_name_words(ticketed_name: str) -> list[str]:
    """Return the words that find a passenger: `D'SOUZA/ZOE MRS` has d, souza, dsouza and zoe."""
    surname, _, given_name = ticketed_name.partition("/")
    surname_words = _split_words(surname)
    given_words = [word for word in _split_words(given_name) if word not in TITLES]
    words = {*surname_words, "".join(surname_words), *given_words, "".join(given_words)}
    return sorted(words - {""})


def list_search_terms(typed_name: str) -> list[str]:
    words = _split_words(APOSTROPHES.sub("", typed_name))
    return [word for word in words if word not in TITLES] or words


def list_spacing_variants(terms: list[str]) -> list[list[str]]:
    """Return `terms`, and `terms` with each adjacent pair joined, as a GDS often writes a name."""
    joined_variants = [
        [*terms[:index], terms[index] + terms[index + 1], *terms[index + 2 :]]
        for index in range(len(terms) - 1)
    ]
    return [terms, *joined_variants]


def _split_words(text: str) -> list[str]:
    text = text.casefold()
    if not text.isascii():
        text = "".join(
            character
            for character in unicodedata.normalize("NFKD", text.translate(LETTER_SUBSTITUTIONS))
            if not unicodedata.category(character).startswith("M")
        )
    return re.findall(r"[^\W_]+", text)
