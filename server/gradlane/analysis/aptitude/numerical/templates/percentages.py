from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    PERCENT,
    POUNDS,
    WHOLE_PERCENT,
    Problem,
    Series,
    calculate_percentage,
    list_misreadings,
    take_percentage,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    GROUPED_BAR_COUNT,
    load_vocabulary,
    sample_labels,
    sample_months,
    sample_other_label,
    sample_shares,
    sample_values,
    sort_values,
)


def build_percentage_increase(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities, GROUPED_BAR_COUNT)
    before = sample_values(random, cities, 180, 480, 5)
    after = {label: value + random.randrange(35, 200, 5) for label, value in before.items()}
    old, new = before[city], after[city]

    def solve(label: str) -> Fraction:
        return calculate_percentage(after[label] - before[label], before[label])

    return Problem(
        kind="bar",
        title="Revenue by branch (£000s)",
        series=[Series("Last year", before), Series("This year", after)],
        stem=f"By what percentage did revenue in {city} rise from last year to this year?",
        unit=PERCENT,
        answer=solve(city),
        working=f"Divide the rise by the old value: ({new} − {old}) ÷ {old}",
        mistakes={
            "You divided by the new value instead of the old one.": calculate_percentage(new - old, new),
            "You gave the new value as a percentage of the old one.": calculate_percentage(new, old),
            "You gave the old value as a percentage of the new one.": calculate_percentage(old, new),
            "You divided by the average of the two years.": calculate_percentage(2 * (new - old), old + new),
        },
        misreadings=list_misreadings(cities, city, solve),
    )


def build_percentage_decrease(random: Random) -> Problem:
    months = sample_months(random)
    complaints = sort_values(sample_values(random, months, 220, 640, 4), descending=True)
    first_month, month = months[0], random.choice(months[1:])
    old, new = complaints[first_month], complaints[month]

    def solve(label: str) -> Fraction:
        return calculate_percentage(old - complaints[label], old)

    return Problem(
        kind="line",
        title="Customer complaints per month",
        series=[Series("Complaints", complaints)],
        stem=f"By what percentage did complaints fall between {first_month} and {month}?",
        unit=PERCENT,
        answer=solve(month),
        working=f"Divide the fall by the old value: ({old} − {new}) ÷ {old}",
        mistakes={
            "You divided by the new value instead of the old one.": calculate_percentage(old - new, new),
            "You gave the percentage that remained, not the fall.": calculate_percentage(new, old),
            "You divided by the two months added together.": calculate_percentage(old - new, old + new),
        },
        misreadings=list_misreadings(months[1:], month, solve),
    )


def build_share_of_total(random: Random) -> Problem:
    products, product = sample_labels(random, load_vocabulary().products)
    units = sample_values(random, products, 240, 960, 5)
    total, value = sum(units.values()), units[product]
    omitted = sample_other_label(random, products, product)

    def solve(label: str) -> Fraction:
        return calculate_percentage(units[label], total)

    return Problem(
        kind="bar",
        title="Units sold last quarter",
        series=[Series("Units", units)],
        stem=f"What percentage of all the units sold were {product}?",
        unit=PERCENT,
        answer=solve(product),
        working=f"The five bars add up to {total:,}. {value} ÷ {total:,}",
        mistakes={
            f"You left {product} out of the total.": calculate_percentage(value, total - value),
            f"You left {omitted} out of the total.": calculate_percentage(value, total - units[omitted]),
            f"You counted {product} twice in the total.": calculate_percentage(value, total + value),
        },
        misreadings=list_misreadings(products, product, solve),
    )


def build_difference_between_shares(random: Random) -> Problem:
    expenses, _ = sample_labels(random, load_vocabulary().expenses)
    shares = sample_shares(random, expenses)
    smaller, larger = sorted(random.sample(expenses, 2), key=shares.__getitem__)
    total = random.randrange(240_000, 900_000, 5_000)

    def solve(label: str) -> Fraction:
        return take_percentage(total, abs(shares[larger] - shares[label]))

    return Problem(
        kind="pie",
        title="Annual costs by category",
        series=[Series("Share of costs", shares, WHOLE_PERCENT)],
        stem=f"Annual costs are £{total:,}. How much more is spent on {larger} than on {smaller}?",
        unit=POUNDS,
        answer=solve(smaller),
        working=f"({shares[larger]}% − {shares[smaller]}%) × £{total:,}",
        mistakes={
            f"You stopped at the amount for {larger}.": take_percentage(total, shares[larger]),
            f"You gave the amount for {smaller}, not the difference.": take_percentage(
                total, shares[smaller]
            ),
            "You added the shares instead of subtracting.": take_percentage(
                total, shares[larger] + shares[smaller]
            ),
            f"You applied the gap to the amount for {larger}, not to the total.": take_percentage(
                solve(smaller), shares[larger]
            ),
        },
        misreadings=list_misreadings(expenses, smaller, solve),
    )
