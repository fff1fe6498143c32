"""Finds the candidate's name and contact details."""

import re
from collections.abc import Iterable, Iterator, Sequence
from itertools import zip_longest
from urllib.parse import unquote

import phonenumbers

from gradlane.analysis.cv.document import Contact
from gradlane.analysis.cv.reading.blocks import TextBlock
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.text import DATE_RANGE_PATTERN, find_email

# A number without a country code is read as British, then as North American.
PHONE_REGIONS = ("GB", "US")
PHONE_PATTERN = re.compile(
    r"""(?<![\w/=-])
    (?:\(?\+\ ?)? \(?               # bracket and international prefix
    \d (?:[\ ().–‐-]{0,3}\d){8,16}   # digits with separators
    (?![\w/@])""",
    re.VERBOSE,
)
MIN_PHONE_DIGIT_COUNT = 9
# Much quicker to search for than a whole number.
DIGIT_RUN_PATTERN = re.compile(r"\d(?:[ ().–‐-]{0,3}\d){8}")
# The usual way to write a UK number, which saves parsing it.
UK_PHONE_PATTERN = re.compile(r"(?:0|\+44 ?)[1-9](?: ?[0-9]){9}")
NUMERIC_DATE_PATTERN = re.compile(r"(?P<day>\d\d?)[.-](?P<month>\d\d?)[.-](?P<year>(?:19|20)\d\d)\b")
LINK_PATTERN = re.compile(
    r"""(?:https?://|www\.)\S+
    | (?P<bare_domain>[\w-]+(?:\.[\w-]+)*\.(?:com|org|net|io|dev|me|uk|co|ai))(?P<path>/\S*)?""",
    re.VERBOSE,
)
SPACED_AT_SIGN_PATTERN = re.compile(r" ?(?:@|\[at\]|\(at\)) ?")
NAME_PATTERN = re.compile(r"(?P<first_word>[^\W\d_][\w'’.-]*)(?P<other_words> [^\W\d_][\w'’.-]*){0,4}")
NAME_SEPARATOR_PATTERN = re.compile(r"\s*[\t|,:•·(]\s*|\s[–—-]\s")
MAX_LINK_COUNT = 10


def is_phone_number(candidate: str) -> bool:
    if UK_PHONE_PATTERN.fullmatch(candidate):
        return True
    if sum(map(str.isdigit, candidate)) < MIN_PHONE_DIGIT_COUNT or NUMERIC_DATE_PATTERN.match(candidate):
        return False
    if DATE_RANGE_PATTERN.search(candidate) and not candidate.startswith(("+", "0", "(")):
        return False
    return any(phonenumbers.is_possible_number_string(candidate, region) for region in PHONE_REGIONS)


def find_phone(text: str) -> str | None:
    """A postcode or a house number beside a phone number can be matched with it, so try without each end."""
    matches = PHONE_PATTERN.findall(text) if DIGIT_RUN_PATTERN.search(text) else []
    candidates = (
        candidate
        for match in matches
        for candidate in (match, match.rpartition(" ")[0], match.partition(" ")[2])
    )
    return next(filter(is_phone_number, candidates), None)


def find_written_email(text: str) -> str | None:
    return find_email(text) or find_email(SPACED_AT_SIGN_PATTERN.sub("@", text))


def find_links(text: str) -> list[str]:
    words = (word.strip("|,;()<>.") for word in text.split() if "." in word and "@" not in word)
    return [word for word in words if LINK_PATTERN.fullmatch(word)]


def filter_targets(link_targets: Iterable[str], scheme: str) -> str:
    targets = (target for target in link_targets if target.lower().startswith(scheme))
    return "\n".join(unquote(target[len(scheme) :]) for target in targets)


def find_contact(contact_text: str, other_lines: Sequence[str], link_targets: Sequence[str]) -> Contact:
    """Search `contact_text` first, then the link targets, then the rest of the document."""
    email = (
        find_written_email(contact_text)
        or find_email(filter_targets(link_targets, "mailto:"))
        or next(filter(None, map(find_email, other_lines)), None)
    )
    phone = (
        find_phone(contact_text)
        or find_phone(filter_targets(link_targets, "tel:"))
        or find_phone("\n".join(other_lines))
    )
    written_links = find_links(contact_text)
    web_targets = [
        target
        for target in link_targets
        if target.startswith("http") and not any(link in target for link in written_links)
    ]
    return Contact(email, phone, tuple(dict.fromkeys(written_links + web_targets))[:MAX_LINK_COUNT])


def list_name_candidates(lines: Sequence[TextBlock]) -> Iterator[str]:
    """Yield pieces of `lines`, largest first. A name may be split over two lines or by a wide space."""
    ordered_lines = sorted(lines, key=lambda line: -line.style.size)
    for line, next_line in zip_longest(ordered_lines, ordered_lines[1:]):
        text = line.text
        if (
            text.isalpha()
            and next_line
            and next_line.text.isalpha()
            and next_line.style.size == line.style.size
        ):
            text = f"{text} {next_line.text}"
        elif " " not in text:
            text = text.replace("\t", " ")
        yield from NAME_SEPARATOR_PATTERN.split(text)[:2]


def find_name(lines: Sequence[TextBlock]) -> str | None:
    """Return the largest text that is shaped like a name; the first wins a tie."""
    title_words = load_phrases().document_title_words
    for candidate in list_name_candidates(lines):
        name = " ".join(word for word in candidate.split() if word.lower() not in title_words)
        if NAME_PATTERN.fullmatch(name):
            return name
    return None
