from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    POUNDS,
    POUNDS_AND_PENCE,
    WHOLE_PERCENT,
    Problem,
    Series,
    apply_change,
    calculate_percentage,
    format_multiplier,
    list_misreadings,
    reverse_change,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    load_vocabulary,
    sample_labels,
    sample_shares,
    sample_values,
)


def build_value_before_growth(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities)
    sales = sample_values(random, cities, 42_000, 96_000, 100)
    growth = sample_values(random, cities, 12, 38)
    value, percent = sales[city], growth[city]

    def solve(label: str) -> Fraction:
        return reverse_change(sales[label], growth[label])

    return Problem(
        kind="table",
        title="Sales by shop",
        series=[Series("This year", sales, POUNDS), Series("Rise on last year", growth, WHOLE_PERCENT)],
        stem=f"What were the sales of the {city} shop last year?",
        unit=POUNDS,
        answer=solve(city),
        working=f"This year is {100 + percent}% of last year: £{value:,} ÷ {format_multiplier(percent)}",
        mistakes={
            f"You took {percent}% off this year's figure, but the rise was on last year's.": apply_change(
                value, -percent
            ),
            "You applied the rise again instead of reversing it.": apply_change(value, percent),
            "You reversed a fall instead of a rise.": reverse_change(value, -percent),
        },
        misreadings=list_misreadings(cities, city, solve),
    )


def build_price_before_discount(random: Random) -> Problem:
    products, product = sample_labels(random, load_vocabulary().products)
    prices = sample_values(random, products, 84, 260)
    discounts = sample_values(random, products, 15, 40, 5)
    price, percent = prices[product], discounts[product]

    def solve(label: str) -> Fraction:
        return reverse_change(prices[label], -discounts[label])

    return Problem(
        kind="table",
        title="Clearance prices per item",
        series=[Series("Sale price", prices, POUNDS), Series("Discount", discounts, WHOLE_PERCENT)],
        stem=f"What was the price of {product} before the discount?",
        unit=POUNDS_AND_PENCE,
        answer=solve(product),
        working=f"The sale price is {100 - percent}% of the original: "
        f"£{price} ÷ {format_multiplier(-percent)}",
        mistakes={
            f"You added {percent}% of the sale price, but the discount was on the original.": apply_change(
                price, percent
            ),
            "You took the discount off a second time.": apply_change(price, -percent),
            "You divided by the discount instead of by what remains.": calculate_percentage(price, percent),
        },
        misreadings=list_misreadings(products, product, solve),
    )


def build_total_from_share(random: Random) -> Problem:
    departments, department = sample_labels(random, load_vocabulary().departments)
    shares = sample_shares(random, departments)
    share = shares[department]
    # Independent of the share, or the answer would be the only round option.
    amount = random.randrange(42_000, 160_000, 100)

    def solve(label: str) -> Fraction:
        return calculate_percentage(amount, shares[label])

    return Problem(
        kind="pie",
        title="Training budget by department",
        series=[Series("Share of budget", shares, WHOLE_PERCENT)],
        stem=f"{department} receives £{amount:,}. What is the whole training budget?",
        unit=POUNDS,
        answer=solve(department),
        working=f"£{amount:,} is {share}% of the whole: £{amount:,} ÷ {share} × 100",
        mistakes={
            "You found what the other departments receive, not the whole.": solve(department) - amount,
            f"You added {department} to a total that already included it.": solve(department) + amount,
            "You divided by the other departments' share.": calculate_percentage(amount, 100 - share),
        },
        misreadings=list_misreadings(departments, department, solve),
    )
