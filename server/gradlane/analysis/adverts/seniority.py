"""Estimates how much experience a role needs."""

import re
from enum import IntEnum
from functools import cache

from gradlane.content.loader import ContentModel, load_content

# Placements and internships can add up to a year; two years means a previous full-time job.
MIN_EXPERIENCED_YEARS = 2
MIN_SENIOR_YEARS = 5
# Larger figures describe the employer: "30 years' experience in construction".
MAX_REQUIRED_YEARS = 15

NUMBER_WORDS = {"two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "ten": 10}
REQUIRED_YEARS = re.compile(
    rf"""(?P<not_required>(?:up\ to|less\ than|under|we\ have|with\ over|gain|our)\ )?
    \b(?P<minimum>\d{{1,2}}|{"|".join(NUMBER_WORDS)})
    (?:\ ?(?:-|–|to)\ ?\w+|\ ?\+|\ or\ more)?
    \ years?['’]?\ (?:[\w-]+\ ){{0,3}}(?:experience|pqe)""",
    re.VERBOSE,
)


class Seniority(IntEnum):
    ENTRY = 0
    UNSTATED = 1
    EXPERIENCED = 2
    SENIOR = 3


class TitleRule(ContentModel):
    seniority: str
    phrases: tuple[str, ...]


@cache
def load_title_patterns() -> list[tuple[Seniority, re.Pattern[str]]]:
    return [
        (Seniority[rule.seniority.upper()], re.compile(rf"\b(?:{'|'.join(rule.phrases)})\b"))
        for rule in load_content("adverts/seniority.yaml", list[TitleRule])
    ]


def estimate_seniority(title: str, description: str) -> Seniority:
    title_seniority = next(
        (seniority for seniority, pattern in load_title_patterns() if pattern.search(title.lower())),
        Seniority.UNSTATED,
    )
    if title_seniority is Seniority.ENTRY:
        return title_seniority
    required_years = find_required_years(description)
    if required_years >= MIN_SENIOR_YEARS:
        return Seniority.SENIOR
    if required_years >= MIN_EXPERIENCED_YEARS:
        return max(title_seniority, Seniority.EXPERIENCED)
    return title_seniority


def find_required_years(description: str) -> int:
    year_counts = (
        NUMBER_WORDS.get(match["minimum"]) or int(match["minimum"])
        for match in REQUIRED_YEARS.finditer(description.lower())
        if not match["not_required"]
    )
    return max((count for count in year_counts if count <= MAX_REQUIRED_YEARS), default=0)
