from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    COUNT,
    POUNDS,
    WHOLE_PERCENT,
    Problem,
    Series,
    apply_change,
    format_multiplier,
    list_misreadings,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    load_vocabulary,
    sample_labels,
    sample_values,
    sample_years,
    sort_values,
)


def build_compound_growth(random: Random) -> Problem:
    funds, fund = sample_labels(random, load_vocabulary().funds)
    values = sample_values(random, funds, 12_000, 28_000, 500)
    rates = sample_values(random, funds, 6, 14)
    year_count = random.randint(3, 5)
    value, rate = values[fund], rates[fund]

    def solve(label: str) -> Fraction:
        return apply_change(values[label], rates[label], year_count)

    return Problem(
        kind="table",
        title="Investment funds",
        series=[Series("Value today", values, POUNDS), Series("Annual growth", rates, WHOLE_PERCENT)],
        stem=f"If its growth compounds each year, what will the {fund} fund be worth in {year_count} years?",
        unit=POUNDS,
        answer=solve(fund),
        working=f"£{value:,}" + f" × {format_multiplier(rate)}" * year_count,
        mistakes=_list_compounding_mistakes(value, rate, year_count),
        misreadings=list_misreadings(funds, fund, solve),
    )


def build_depreciation(random: Random) -> Problem:
    vehicles, vehicle = sample_labels(random, load_vocabulary().vehicles)
    prices = sample_values(random, vehicles, 18, 46)
    rate, year_count = random.randint(12, 24), random.randint(2, 4)
    price = 1_000 * prices[vehicle]

    def solve(label: str) -> Fraction:
        return apply_change(1_000 * prices[label], -rate, year_count)

    return Problem(
        kind="bar",
        title="Purchase price (£000s)",
        series=[Series("Price", prices)],
        stem=f"Each year, {vehicle} loses {rate}% of the value that it had at the start of that year. "
        f"What is it worth after {year_count} years?",
        unit=POUNDS,
        answer=solve(vehicle),
        working=f"£{price:,}" + f" × {format_multiplier(-rate)}" * year_count,
        mistakes={
            **_list_compounding_mistakes(price, -rate, year_count),
            "You gave the value lost, not the value left.": price - solve(vehicle),
        },
        misreadings=list_misreadings(vehicles, vehicle, solve),
    )


def build_continued_growth(random: Random) -> Problem:
    years = sample_years(random)
    members = sort_values(sample_values(random, years, 1_200, 4_800, 20))
    previous_years = dict(zip(years[1:], years, strict=False))
    year, last_year = random.choice(years[1:]), years[-1]
    old, new, latest = members[previous_years[year]], members[year], members[last_year]

    def solve(label: str) -> Fraction:
        return latest * Fraction(members[label], members[previous_years[label]]) ** 2

    return Problem(
        kind="line",
        title="Members at the end of each year",
        series=[Series("Members", members)],
        stem=f"After {last_year}, membership grows each year by the same percentage as it did from "
        f"{previous_years[year]} to {year}. How many members are there two years later?",
        unit=COUNT,
        answer=solve(year),
        working=f"Each year multiplies membership by {new:,} ÷ {old:,}: {latest:,} × ({new:,} ÷ {old:,})²",
        mistakes={
            "You added the same number of members each year, not the same percentage.": latest
            + 2 * (new - old),
            "You applied the growth for one year only.": latest * Fraction(new, old),
            "You applied the growth for three years.": latest * Fraction(new, old) ** 3,
        },
        misreadings=list_misreadings(years[1:], year, solve),
    )


def _list_compounding_mistakes(value: int, rate: int, year_count: int) -> dict[str, Fraction]:
    return {
        "You applied each year's change to the starting value instead of compounding.": apply_change(
            value, rate * year_count
        ),
        "You compounded for one year too few.": apply_change(value, rate, year_count - 1),
        "You compounded for one year too many.": apply_change(value, rate, year_count + 1),
    }
