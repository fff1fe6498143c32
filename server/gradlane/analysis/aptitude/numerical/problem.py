"""What a template produces, and the exact arithmetic that templates share."""

from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.questions import DataKind

Number = int | Fraction


@dataclass(frozen=True)
class Unit:
    prefix: str = ""
    suffix: str = ""
    decimal_count: int = 0

    def round_value(self, value: Number) -> Decimal:
        """Round half up, as a candidate would. `round` rounds half to even."""
        doubled_numerator = 2 * value.numerator * 10**self.decimal_count
        units = (doubled_numerator + value.denominator) // (2 * value.denominator)
        return Decimal(units).scaleb(-self.decimal_count)

    def format_value(self, value: Number) -> str:
        return f"{self.prefix}{self.round_value(value):,}{self.suffix}"


COUNT = Unit()
TWO_DECIMALS = Unit(decimal_count=2)
POUNDS = Unit(prefix="£")
POUNDS_AND_PENCE = Unit(prefix="£", decimal_count=2)
WHOLE_PERCENT = Unit(suffix="%")
PERCENT = Unit(suffix="%", decimal_count=1)


@dataclass(frozen=True)
class Series:
    name: str
    values: Mapping[str, Number]
    unit: Unit = COUNT


@dataclass(frozen=True, kw_only=True)
class Problem:
    kind: DataKind
    title: str
    series: list[Series]
    stem: str
    unit: Unit
    answer: Number
    # The calculation, up to but excluding its final "= answer".
    working: str
    # Errors of method, from the sentence that names each to the value that it gives.
    mistakes: Mapping[str, Number]
    # The right method on the wrong figures. These lie on both sides of the answer.
    misreadings: Mapping[str, Number]


Template = Callable[[Random], Problem]


def list_misreadings(labels: Iterable[str], label: str, solve: Callable[[str], Number]) -> dict[str, Number]:
    return {
        f"You used the data for {other} instead of {label}.": solve(other)
        for other in labels
        if other != label
    }


def calculate_percentage(part: Number, whole: Number) -> Fraction:
    return Fraction(100 * part, whole)


def take_percentage(value: Number, percent: Number) -> Fraction:
    return Fraction(value * percent, 100)


def apply_change(value: Number, percent: Number, period_count: int = 1) -> Fraction:
    return Fraction(value * (100 + percent) ** period_count, 100**period_count)


def reverse_change(value: Number, percent: Number) -> Fraction:
    return Fraction(100 * value, 100 + percent)


def format_multiplier(percent: int) -> str:
    """Return "1.08" for a rise of 8% and "0.85" for a fall of 15%."""
    return TWO_DECIMALS.format_value(apply_change(1, percent))
