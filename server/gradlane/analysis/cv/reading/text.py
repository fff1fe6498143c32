"""Character-level clean-up and the text patterns that several reading steps share."""

import re
import unicodedata

PRIVATE_USE_RANGES = "\ue000-\uf8ff\U000f0000-\U0010ffff"
CONTROL_RANGES = "\x00-\x08\x0b-\x1f\x7f-\x9f"
ZERO_WIDTH_RANGES = "\xad\u200b-\u200f\u202a-\u202e\u2060\ufe0f\ufeff"
INVALID_RANGES = "\ud800-\udfff\ufffd-\uffff"
PICTOGRAPH_RANGES = "\u2600-\u27bf\U0001f300-\U0001faff"
NON_TEXT_PATTERN = re.compile(
    f"[{PRIVATE_USE_RANGES}{CONTROL_RANGES}{ZERO_WIDTH_RANGES}{INVALID_RANGES}{PICTOGRAPH_RANGES}]"
)

# Word maps the bullets of the Symbol and Wingdings fonts into the private use area.
SYMBOL_FONT_BULLETS = "\uf0b7\uf0a7\uf0a8\uf0d8\uf0fc\uf076\uf06c\uf06e\uf02d\uf09f"
BULLET_GLYPHS = f"•●○◦▪▫■□◆◇♦❖‣⁃∙·⋅▶▸►▹➢➣➤➔➜→⇒✓✔✦★☐⚫⬥∗⋄∘{SYMBOL_FONT_BULLETS}"
# These characters also occur in ordinary text, so they are bullets only before a space.
AMBIGUOUS_BULLETS = "-–—*>»›+"
BULLET_PATTERN = re.compile(
    rf"[{BULLET_GLYPHS}]\s*|[{re.escape(AMBIGUOUS_BULLETS)}](?:\s+|$)|-(?=[A-Z])|o(?:\t|\s+(?=[A-Z])|$)"
)

TYPED_RULE_PATTERN = re.compile(r" ?(?:_{3,}|[-—─]{3,}|\.{4,}) ?")

EMAIL_PATTERN = re.compile(r"(?<![\w.+-])(?P<user>\w[\w.+'-]{0,63})@(?P<domain>(?:[\w-]+\.)+[A-Za-z]{2,})")
# The lookbehind follows the century, because a pattern that starts with one is scanned slowly.
YEAR_PATTERN = re.compile(r"(?:19|20)(?<!\d{3})(?:\d\d|[Xx]{2}|\d[Xx])(?!\d)")
DATE_RANGE_PATTERN = re.compile(
    rf"""{YEAR_PATTERN.pattern} \s* (?:[-–—]+|to) \s*
    (?: (?P<month>\w+\.?\s|\d\d?[/.])? (?P<end_year>\d\d) | present | current | now | ongoing | date )""",
    re.VERBOSE | re.IGNORECASE,
)
DATE_TEXT_PATTERN = re.compile(
    r"""(?: (?P<month> (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} \b )
    | (?P<word> to|present|current|now ) | [\d\s./–—-] )+""",
    re.VERBOSE | re.IGNORECASE,
)
PAGE_NUMBER_PATTERN = re.compile(
    r"""(?P<labelled> \bpage\s\d+ )
    | (?P<fraction> (?<![\w./])\d\d?\s?(?:of|/)\s?\d\d?$ )
    | (?P<bare> ^\W*\d\d?\W*$ )""",
    re.VERBOSE | re.IGNORECASE,
)
# "September 2023 – December 2024, London" is about the longest date cell.
MAX_DATE_CELL_LENGTH = 40


def clean_text(text: str) -> str:
    """Expand ligatures, and remove icons, control characters and typed rules."""
    if not (text.isascii() and text.isprintable()):
        text = NON_TEXT_PATTERN.sub("", unicodedata.normalize("NFKC", text))
    if "___" in text or "---" in text or "...." in text or "———" in text or "───" in text:
        text = TYPED_RULE_PATTERN.sub("\t", text)
    return text.strip()


def split_bullet(text: str) -> tuple[bool, str]:
    """Return whether `text` starts with a bullet glyph, and the cleaned text after it."""
    match = BULLET_PATTERN.match(text)
    return (True, clean_text(text[match.end() :])) if match else (False, clean_text(text))


def is_date_cell(text: str) -> bool:
    return len(text) <= MAX_DATE_CELL_LENGTH and YEAR_PATTERN.search(text) is not None


def find_email(text: str) -> str | None:
    match = EMAIL_PATTERN.search(text) if "@" in text else None
    return match.group() if match else None
