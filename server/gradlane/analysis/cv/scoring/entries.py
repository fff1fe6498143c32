"""Groups a section's lines into entries (a job or a course), and checks their dates."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from gradlane.analysis.cv.document import CvLine
from gradlane.analysis.writing.fixes import Finding
from gradlane.analysis.writing.lexicon import load_lexicon
from gradlane.analysis.writing.statements import YEAR_PATTERN, Statement, parse_statement

MONTH = r"(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\.?"
NAMED_MONTH_DATE_PATTERN = re.compile(rf"\b{MONTH} ['’]?(?:\d\d){{1,2}}\b", re.IGNORECASE)
NUMERIC_MONTH_DATE_PATTERN = re.compile(r"\b(?:0?[1-9]|1[0-2])/(?:\d\d){1,2}\b")
# Every date has two digits together, which is far quicker to look for than the dates themselves.
TWO_DIGITS_PATTERN = re.compile(r"[0-9][0-9]")
ONGOING_WORDS = frozenset({"present", "current", "now", "ongoing", "date"})
# Sorts after every real year.
ONGOING_YEAR = 9999

# Titles capitalise most of their words, and sentences few.
MIN_TITLE_CAPITALIZED_WORD_SHARE = 0.5
# An undated line of this length in sentence case describes the job rather than naming it.
MIN_DESCRIPTION_WORD_COUNT = 7
# A job title, employer, town and dates fit in this many words.
MAX_TITLE_WORD_COUNT = 14


@dataclass(slots=True)
class Entry:
    title_lines: list[Statement] = field(default_factory=list)
    bullets: list[Statement] = field(default_factory=list)
    date_line: Statement | None = None

    @property
    def title(self) -> str:
        return self.title_lines[0].text


def parse_entries(lines: Sequence[CvLine]) -> list[Entry]:
    entries = [Entry()]
    for line in lines:
        # A right-aligned date or town can share a row with a bullet.
        text, _, margin_text = line.text.partition("\t") if line.is_bullet else (line.text, "", "")
        statement = parse_statement(text)
        if not statement.tokens or text.endswith(":"):
            continue
        if _is_description(line, statement):
            entries[-1].bullets.append(statement)
            if entries[-1].date_line is None and has_date(margin_text):
                entries[-1].date_line = parse_statement(margin_text)
            continue
        title = parse_statement(line.text) if margin_text else statement
        is_dated = has_date(title.text)
        if entries[-1].bullets or (is_dated and entries[-1].date_line):
            entries.append(Entry())
        entries[-1].title_lines.append(title)
        if is_dated:
            entries[-1].date_line = title
    return [entry for entry in entries if entry.title_lines or entry.bullets]


def has_date(text: str) -> bool:
    return TWO_DIGITS_PATTERN.search(text) is not None and bool(
        YEAR_PATTERN.search(text)
        or NUMERIC_MONTH_DATE_PATTERN.search(text)
        or NAMED_MONTH_DATE_PATTERN.search(text)
    )


def format_title(text: str) -> str:
    """Return a title line as a phrase that a rewrite can extend."""
    return text.replace("\t", ", ").rstrip(". ")


def build_undated_finding(title: str, severity: float = 1, occurrence_count: int = 1) -> Finding:
    rewrite = f"{format_title(title)}, [start month and year] – [end month and year]"
    return Finding(
        "undated_entries", rewrite, quote=title, severity=severity, occurrence_count=occurrence_count
    )


def check_date_order(date_lines: Sequence[Statement]) -> Finding | None:
    """Report a section that opens with its oldest entry.

    Later entries may be out of order, because "Relevant experience" rightly precedes "Other work".
    """
    periods = [(years, line) for line in date_lines if (years := _parse_years(line))]
    if len(periods) < 2:
        return None
    (first_years, first_line), *later_periods = periods
    if any(min(years) <= min(first_years) or max(years) <= max(first_years) for years, _ in later_periods):
        return None
    _, newest_line = max(later_periods, key=lambda period: max(period[0]))
    rewrite = f"Start with “{format_title(newest_line.text)}” and work backwards."
    return Finding("oldest_first", rewrite=rewrite, quote=first_line.text)


def check_date_formats(date_lines: Sequence[Statement]) -> Finding | None:
    for line in date_lines:
        if "/" in line.text and (numeric_date := NUMERIC_MONTH_DATE_PATTERN.search(line.text)):
            if not any(NAMED_MONTH_DATE_PATTERN.search(other.text) for other in date_lines):
                return None
            rewrite = NUMERIC_MONTH_DATE_PATTERN.sub("[month in words and year]", format_title(line.text))
            return Finding("mixed_date_formats", rewrite=rewrite, quote=line.text, highlight=numeric_date[0])
    return None


def _parse_years(line: Statement) -> list[int]:
    years = list(map(int, YEAR_PATTERN.findall(line.text)))
    return [*years, ONGOING_YEAR] if years and not ONGOING_WORDS.isdisjoint(line.tokens) else years


def _is_description(line: CvLine, statement: Statement) -> bool:
    """Tell a point from a title without relying on bullet glyphs, which many CVs lack."""
    is_sentence = (
        statement.is_first_person
        or statement.weak_opening is not None
        or load_lexicon().is_past_tense(statement.opening_word)
    )
    if line.is_bullet:
        return is_sentence or not (has_date(line.text) and _is_title_case(statement.text))
    if "\t" in line.text or _is_title_case(line.text):
        return False
    if statement.word_count > MAX_TITLE_WORD_COUNT:
        return True
    if line.is_bold or has_date(line.text):
        return is_sentence and statement.word_count >= MIN_DESCRIPTION_WORD_COUNT
    is_participle = statement.opening_word.endswith("ing") and statement.word_count > 2
    return is_sentence or is_participle or statement.word_count >= MIN_DESCRIPTION_WORD_COUNT


def _is_title_case(text: str) -> bool:
    words = text.split()
    return (
        len([word for word in words if not word[0].islower()]) > len(words) * MIN_TITLE_CAPITALIZED_WORD_SHARE
    )
