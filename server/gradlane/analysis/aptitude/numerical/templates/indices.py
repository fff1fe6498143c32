from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    PERCENT,
    POUNDS,
    Problem,
    Series,
    apply_change,
    calculate_percentage,
    list_misreadings,
    take_percentage,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    load_vocabulary,
    sample_labels,
    sample_values,
    sample_years,
    sort_values,
)


def build_price_from_index(random: Random) -> Problem:
    years = sample_years(random)
    index = {years[0]: 100} | sort_values(sample_values(random, years[1:], 106, 158))
    known_year, year = random.sample(years[1:], 2)
    rent = random.randrange(640, 1_400, 5)
    known_index, asked_index = index[known_year], index[year]

    def solve(label: str) -> Fraction:
        return Fraction(rent * index[label], known_index)

    return Problem(
        kind="line",
        title=f"Rent index ({years[0]} = 100)",
        series=[Series("Index", index)],
        stem=f"A flat's rent follows the index and was £{rent:,} a month in {known_year}. "
        f"What was it in {year}?",
        unit=POUNDS,
        answer=solve(year),
        working=f"Scale by the ratio of the indices: £{rent:,} × {asked_index} ÷ {known_index}",
        mistakes={
            "You treated the change in index points as a percentage.": apply_change(
                rent, asked_index - known_index
            ),
            f"You treated {known_year} as the base year.": take_percentage(rent, asked_index),
            "You used the two indices the wrong way round.": Fraction(rent * known_index, asked_index),
        },
        misreadings=list_misreadings([label for label in years if label != known_year], year, solve),
    )


def build_real_terms_change(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities)
    prices = sample_values(random, cities, 110, 134)
    wages = {label: value + random.randint(6, 24) for label, value in prices.items()}
    wage, price = wages[city], prices[city]

    def solve(label: str) -> Fraction:
        return calculate_percentage(wages[label] - prices[label], prices[label])

    return Problem(
        kind="table",
        title="Wages and prices (ten years ago = 100)",
        series=[Series("Wage index", wages), Series("Price index", prices)],
        stem=f"After allowing for prices, by what percentage have wages in {city} risen in the ten years?",
        unit=PERCENT,
        answer=solve(city),
        working=f"Divide the wage index by the price index: {wage} ÷ {price} − 1",
        mistakes={
            "You subtracted the indices instead of dividing.": wage - price,
            "You did not allow for prices.": wage - 100,
            "You divided the gap by the wage index.": calculate_percentage(wage - price, wage),
        },
        misreadings=list_misreadings(cities, city, solve),
    )
