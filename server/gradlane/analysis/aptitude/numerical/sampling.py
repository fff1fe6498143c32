"""Random labels and figures for the templates."""

from collections.abc import Iterable, Sequence
from functools import cache
from random import Random

from gradlane.content.loader import ContentModel, load_content

ROW_COUNT = 5
# A chart with two series has room for fewer labels.
GROUPED_BAR_COUNT = 4
MONTHS = ("January", "February", "March", "April", "May", "June", "July")
# Smaller slices are hard to see on a phone.
MIN_PIE_PERCENT = 6
MAX_PIE_PERCENT = 38


class Currency(ContentModel):
    name: str
    min_rate: int
    max_rate: int


class Vocabulary(ContentModel):
    instructions: str
    cities: tuple[str, ...]
    departments: tuple[str, ...]
    products: tuple[str, ...]
    expenses: tuple[str, ...]
    funds: tuple[str, ...]
    vehicles: tuple[str, ...]
    currencies: tuple[Currency, ...]


@cache
def load_vocabulary() -> Vocabulary:
    return load_content("aptitude/numerical/vocabulary.yaml", Vocabulary)


def sample_labels(random: Random, labels: Sequence[str], count: int = ROW_COUNT) -> tuple[list[str], str]:
    """Return the labels to show and the one to ask about."""
    shown_labels = sorted(random.sample(labels, count))
    return shown_labels, random.choice(shown_labels)


def sample_years(random: Random) -> list[str]:
    first_year = random.randint(2018, 2021)
    return [str(first_year + offset) for offset in range(ROW_COUNT)]


def sample_months(random: Random) -> list[str]:
    first_index = random.randint(0, len(MONTHS) - ROW_COUNT)
    return list(MONTHS[first_index : first_index + ROW_COUNT])


def sample_values(
    random: Random, labels: Sequence[str], low: int, high: int, step: int = 1
) -> dict[str, int]:
    """Return a different value for each label."""
    return dict(zip(labels, random.sample(range(low, high + 1, step), len(labels)), strict=True))


def sort_values(values: dict[str, int], *, descending: bool = False) -> dict[str, int]:
    """Keep the order of the labels and sort the values, which makes a trend."""
    return dict(zip(values, sorted(values.values(), reverse=descending), strict=True))


def sample_shares(random: Random, labels: Sequence[str]) -> dict[str, int]:
    """Return different whole percentages that add up to 100."""
    candidates = range(MIN_PIE_PERCENT, MAX_PIE_PERCENT + 1)
    while True:
        shares = random.sample(candidates, len(labels) - 1)
        remainder = 100 - sum(shares)
        if remainder in candidates and remainder not in shares:
            return dict(zip(labels, [*shares, remainder], strict=True))


def sample_other_label(random: Random, labels: Iterable[str], label: str) -> str:
    return random.choice([other for other in labels if other != label])
