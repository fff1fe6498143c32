"""Company name normalisation. The app's copy is tested against the same vectors."""

import re
import unicodedata

_LEGAL_FORMS = {"ltd": "ltd", "limited": "ltd", "plc": "plc", "llp": "llp"}
LEGAL_SUFFIXES = frozenset(_LEGAL_FORMS)
# One character can decompose into 18, and PostgreSQL refuses a search term of over 2,046 bytes.
MAX_DECOMPOSED_LENGTH = 500

_COMBINING_MARK = re.compile(r"[\u0300-\u036f]")
# These letters have no Unicode decomposition, so NFKD leaves their accent in place.
_UNDECOMPOSABLE_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ß": "ss", "æ": "ae", "œ": "oe"})
_DOT_BEFORE_SUFFIX = re.compile(rf"\.(?=(?:{'|'.join(sorted(LEGAL_SUFFIXES))})\b)")
# Removed without splitting the word: "J.P." is "jp" and "Lloyd's" is "lloyds".
_INTRA_WORD_PUNCTUATION = re.compile(r"[.'`´‘’ʼ]")
_WORD = re.compile(r"[^\W_]+")
_TRADING_NAME_SEPARATOR = re.compile(
    r"""
    \bt\s?[/\\]\s?a(?:s\b)?       # T/A, T/As
    | \btrading\s+as\b
    | (?:(?<=ltd)|(?<=limited))\.?\s+t[.-]?a\b   # "TA" is also a name, so it needs a suffix before it
    """,
    re.IGNORECASE | re.VERBOSE,
)


def split_words(text: str) -> list[str]:
    """Return the lower-case, unaccented words of `text`, with "&" as "and"."""
    text = text.lower()
    # Most names need none of the substitutions, which would dominate a register import.
    if text.isascii() and text.replace(" ", "").isalnum():
        return text.split()
    text = _INTRA_WORD_PUNCTUATION.sub("", _DOT_BEFORE_SUFFIX.sub(" ", text))
    if not text.isascii():
        text = _COMBINING_MARK.sub("", unicodedata.normalize("NFKD", text))[:MAX_DECOMPOSED_LENGTH]
        text = text.lower().translate(_UNDECOMPOSABLE_LETTERS)
    return _WORD.findall(text.replace("&", " and "))


def split_company_name(name: str) -> list[str]:
    return [word for word in split_words(name) if word not in LEGAL_SUFFIXES]


def normalize_company_name(name: str) -> str:
    """Return the company key: two names denote the same company only if their keys are equal."""
    return " ".join(split_company_name(name))


def split_legal_name(name: str) -> tuple[str, str]:
    """Return the company key and the legal form: "ltd", "plc", "llp" or ""."""
    words = split_words(name)
    key_words = [word for word in words if word not in LEGAL_SUFFIXES]
    legal_form = next((_LEGAL_FORMS[word] for word in words if word in LEGAL_SUFFIXES), "")
    return " ".join(key_words), legal_form


def normalize_legal_name(name: str) -> str:
    """Like the company key, but keeps the legal form: "Acme LLP" and "Acme Ltd" are different entities."""
    return " ".join(split_legal_name(name)).strip()


def split_trading_names(name: str) -> list[str]:
    """Split a registered name at each "T/A" or "trading as"."""
    return [part.strip(" .,:()") for part in _TRADING_NAME_SEPARATOR.split(name)]
