"""Reads the pay that an advert states."""

import re
from dataclasses import dataclass

# Full-time equivalents: 37.5 hours and five days a week.
PERIODS_PER_YEAR = {"hour": 1950, "day": 260, "week": 52, "month": 12, "year": 1}
PERIOD_PATTERNS = {
    "hour": re.compile(r"(per|an|/) ?(hour|hr)\b|hourly|p/?h\b"),
    "day": re.compile(r"(per|a|/) ?day\b|daily|day rate|p/?d\b"),
    "week": re.compile(r"(per|a|/) ?week\b|weekly|p/?w\b"),
    "month": re.compile(r"(per|a|/) ?month\b|monthly|p/?c?m\b"),
    "year": re.compile(r"(per|a|/) ?(year|annum)\b|annual|p[./]?a\b"),
}
# Outside this range a figure is a grade, a bonus or a typing error, and no visa advice should rest on it.
PLAUSIBLE_ANNUAL_PAY = range(5_000, 1_000_001)
# The period has to follow the amount closely: "£30,000, 37.5 hours per week" is not weekly pay.
MAX_PERIOD_DISTANCE = 3

AMOUNT = r"(?:\d{1,3}(?:[, ]\d{3})+|\d{1,7})(?:\.\d{1,2})?"
AMOUNT_RANGE = re.compile(
    rf"""(?P<currency>£|gbp)?\s?
    (?<![\d,.])(?P<low>{AMOUNT})(?P<low_thousands>\s?k\b)?
    (?:\s?(?:-|–|—|to|and)\s?(?:£|gbp)?\s?(?P<high>{AMOUNT})(?P<high_thousands>\s?k\b)?)?""",
    re.VERBOSE,
)
FOREIGN_CURRENCY = re.compile(r"[$€]|\b(usd|eur|aud|cad|chf|inr|aed)\b")


@dataclass(frozen=True)
class Salary:
    text: str
    # The top of the stated range in pounds a year; None when the text has no usable figure.
    annual_maximum: int | None


def parse_salary(raw_text: str, period: str | None = None) -> Salary | None:
    """Parse free text or bare numbers. `period` is a key of PERIODS_PER_YEAR, if the feed gave one."""
    text = " ".join(raw_text.split())
    if not text:
        return None
    lower_text = text.lower()
    if FOREIGN_CURRENCY.search(lower_text) and "£" not in text:
        return Salary(text, None)
    for match in AMOUNT_RANGE.finditer(lower_text):
        amounts = read_amounts(match)
        stated_period = find_period(lower_text[match.end() :]) or period or "year"
        annual_maximum = round(max(amounts) * PERIODS_PER_YEAR[stated_period])
        is_whole_text = match[0] == lower_text
        is_money = match["currency"] or is_whole_text or stated_period == "year"
        if is_money and annual_maximum in PLAUSIBLE_ANNUAL_PAY:
            return Salary(format_amounts(amounts, stated_period) if is_whole_text else text, annual_maximum)
    return None if re.fullmatch(r"[£0.\s-]+", text) else Salary(text, None)


def read_amounts(match: re.Match[str]) -> list[float]:
    amounts = [float(re.sub("[, ]", "", amount)) for amount in (match["low"], match["high"]) if amount]
    if match["low_thousands"] or match["high_thousands"]:
        # In "30-35k" the suffix applies to both ends.
        return [amount * 1000 if amount < 1000 else amount for amount in amounts]
    return amounts


def find_period(text_after_amount: str) -> str | None:
    for period, pattern in PERIOD_PATTERNS.items():
        match = pattern.search(text_after_amount)
        if match and match.start() <= MAX_PERIOD_DISTANCE:
            return period
    return None


def format_amounts(amounts: list[float], period: str) -> str:
    figures = " – ".join(f"£{amount:,.2f}".removesuffix(".00") for amount in sorted(set(amounts)))
    return figures if period == "year" else f"{figures} per {period}"
