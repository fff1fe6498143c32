"""Checks on the contact details, and on personal information anywhere in a CV."""

import re
from collections.abc import Sequence

from gradlane.analysis.cv.document import FormatRisk, OtherSectionName, ParsedCv, SectionName
from gradlane.analysis.cv.scoring.facts import CvFacts, get_lines
from gradlane.analysis.cv.scoring.terms import load_scoring_terms
from gradlane.analysis.writing.fixes import Finding
from gradlane.analysis.writing.lexicon import PhraseKind
from gradlane.analysis.writing.statements import Statement, parse_statement

DOCUMENT_TITLE_PATTERN = re.compile(r"^(?:curriculum vitae|cv|r[eé]sum[eé])\b", re.IGNORECASE)
STREET_ADDRESS_PATTERN = re.compile(r"\b\d{1,4}[a-z]?,? (?:[A-Z][a-z']+ ){1,3}(?P<street_word>[A-Z][a-z]+)\b")
TRIPLED_LETTER_PATTERN = re.compile(r"([a-z])\1\1")
PROFILE_SITES = ("linkedin", "github", "portfolio", "behance")


def run_contact_checks(facts: CvFacts) -> list[Finding | None]:
    cv = facts.cv
    lines = [parse_statement(line.text) for line in get_lines(cv.sections.get(SectionName.CONTACT))]
    if SectionName.CONTACT not in cv.sections:
        rewrite = f"{cv.name or '[Your name]'} | [town or city] | [mobile number] | [e-mail address]"
        missing_contact = Finding("missing_contact", rewrite=rewrite, quote=cv.name)
        return [missing_contact, check_personal_details(facts, lines), check_photo(cv)]
    return [
        check_email(cv, lines),
        check_email_tone(cv),
        check_phone(cv, lines),
        check_profile_link(cv, lines),
        check_document_title(cv, lines),
        check_street_address(lines),
        check_personal_details(facts, lines),
        check_photo(cv),
        check_references(cv),
    ]


def check_email(cv: ParsedCv, lines: Sequence[Statement]) -> Finding | None:
    if cv.contact.email is None:
        return _build_addition_finding("missing_email", cv, lines, "[your e-mail address]")
    if FormatRisk.LINK_ONLY_EMAIL in cv.format_risks:
        return Finding("link_only_email", rewrite=cv.contact.email, quote=_find_contact_line(cv, lines))
    return None


def check_email_tone(cv: ParsedCv) -> Finding | None:
    if cv.contact.email is None:
        return None
    local_part, _, domain = cv.contact.email.lower().partition("@")
    # Removing the name first keeps "Gladstone" and "Bigg" from reading as nicknames.
    for name_part in (cv.name or "").lower().split():
        local_part = local_part.replace(name_part, ".")
    words = load_scoring_terms().informal_email_words
    parts = re.findall(r"[a-z]+|4[a-z]+|\d+", local_part)
    has_nickname = any(part in words or (part.isalpha() and part.startswith(words)) for part in parts)
    if not has_nickname and not TRIPLED_LETTER_PATTERN.search(local_part):
        return None
    return Finding("informal_email", rewrite=f"[firstname.surname]@{domain}", quote=cv.contact.email)


def check_phone(cv: ParsedCv, lines: Sequence[Statement]) -> Finding | None:
    if cv.contact.phone:
        return None
    return _build_addition_finding("missing_phone", cv, lines, "[your mobile number]")


def check_profile_link(cv: ParsedCv, lines: Sequence[Statement]) -> Finding | None:
    if cv.contact.links or any(site in line.tokens for line in lines for site in PROFILE_SITES):
        return None
    return _build_addition_finding("missing_profile_link", cv, lines, "linkedin.com/in/[your profile]")


def check_document_title(cv: ParsedCv, lines: Sequence[Statement]) -> Finding | None:
    for line in lines:
        if title := DOCUMENT_TITLE_PATTERN.match(line.text):
            return Finding("document_title", cv.name or "[Your name]", quote=line.text, highlight=title[0])
    return None


def check_street_address(lines: Sequence[Statement]) -> Finding | None:
    for line in lines:
        address = STREET_ADDRESS_PATTERN.search(line.text)
        if address and address["street_word"].lower() in load_scoring_terms().street_words:
            return Finding("street_address", "[Your town or city]", quote=line.text, highlight=address[0])
    return None


def check_personal_details(facts: CvFacts, contact_lines: Sequence[Statement]) -> Finding | None:
    """Experience is not searched, because "married" or "years old" there describes someone else."""
    other_lines = get_lines(facts.cv.other_sections.get(OtherSectionName.MISCELLANEOUS))
    lines = [*contact_lines, *facts.summary_sentences, *(parse_statement(line.text) for line in other_lines)]
    matches = [(line, match) for line in lines for match in line.find_phrases(PhraseKind.PERSONAL_DETAIL)]
    if not matches:
        return None
    line, match = matches[0]
    return Finding(
        "personal_details",
        rewrite="Delete this. If it helps your application, write “Right to work in the UK: [your status]”.",
        quote=line.text,
        highlight=line.get_text(match.start, match.end),
        occurrence_count=len(matches),
    )


def check_photo(cv: ParsedCv) -> Finding | None:
    if FormatRisk.PHOTO not in cv.format_risks:
        return None
    return Finding("photo", rewrite="Delete the photo and let your name head the page.", quote=cv.name)


def check_references(cv: ParsedCv) -> Finding | None:
    """Report "available on request". Named referees are kept, because schools and the NHS ask for them."""
    lines = get_lines(cv.other_sections.get(OtherSectionName.REFERENCES))
    if len(lines) != 1 or "@" in lines[0].text:
        return None
    return Finding("references", rewrite="Delete this line and its heading.", quote=lines[0].text)


def _find_contact_line(cv: ParsedCv, lines: Sequence[Statement]) -> str | None:
    details = [detail for detail in (cv.contact.email, cv.contact.phone) if detail]
    texts = [line.text for line in lines]
    return next(
        (text for text in texts if any(detail in text for detail in details)), texts[-1] if texts else None
    )


def _build_addition_finding(
    check_id: str, cv: ParsedCv, lines: Sequence[Statement], addition: str
) -> Finding:
    quote = _find_contact_line(cv, lines)
    rewrite = f"{' '.join(quote.split())} | {addition}" if quote else addition
    return Finding(check_id, rewrite=rewrite, quote=quote)
