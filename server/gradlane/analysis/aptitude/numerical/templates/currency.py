from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    COUNT,
    POUNDS,
    TWO_DECIMALS,
    Problem,
    Series,
    apply_change,
    format_multiplier,
    list_misreadings,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    ROW_COUNT,
    load_vocabulary,
    sample_months,
    sample_values,
)


def build_conversion_with_commission(random: Random) -> Problem:
    rates = _sample_rates(random)
    currency = random.choice(list(rates))
    pounds, commission = random.randrange(1_200, 9_000, 50), random.randint(2, 5)
    net_pounds, rate = apply_change(pounds, -commission), rates[currency]

    return Problem(
        kind="table",
        title="Exchange rates",
        series=[Series("Units per £1", rates, TWO_DECIMALS)],
        stem=f"A bank deducts {commission}% commission from £{pounds:,} and converts the rest. "
        f"How many {currency} does the customer receive?",
        unit=COUNT,
        answer=net_pounds * rate,
        working=f"£{pounds:,} × {format_multiplier(-commission)} × {TWO_DECIMALS.format_value(rate)}",
        mistakes={
            "You left out the commission.": pounds * rate,
            "You added the commission instead of deducting it.": apply_change(pounds, commission) * rate,
            "You divided by the rate instead of multiplying.": net_pounds / rate,
            "You deducted the commission but did not convert.": net_pounds,
        },
        misreadings=list_misreadings(rates, currency, lambda label: net_pounds * rates[label]),
    )


def build_cross_rate(random: Random) -> Problem:
    rates = _sample_rates(random)
    source, target = random.sample(list(rates), 2)
    amount = random.randrange(2_500, 18_000, 100)
    pounds = amount / rates[source]

    return Problem(
        kind="table",
        title="Exchange rates",
        series=[Series("Units per £1", rates, TWO_DECIMALS)],
        stem=f"An invoice is for {amount:,} {source}. What is that in {target}?",
        unit=COUNT,
        answer=pounds * rates[target],
        working=f"Convert to pounds, then out again: {amount:,} ÷ {TWO_DECIMALS.format_value(rates[source])} "
        f"× {TWO_DECIMALS.format_value(rates[target])}",
        mistakes={
            "You stopped at the amount in pounds.": pounds,
            "You used the two rates the wrong way round.": amount * rates[source] / rates[target],
            "You multiplied by both rates.": amount * rates[source] * rates[target],
            "You treated the invoice as if it were in pounds.": amount * rates[target],
        },
        misreadings=list_misreadings(
            [label for label in rates if label != source], target, lambda label: pounds * rates[label]
        ),
    )


def build_cost_at_monthly_rate(random: Random) -> Problem:
    months = sample_months(random)
    rates = {
        month: Fraction(cents, 100) for month, cents in sample_values(random, months, 116, 144, 2).items()
    }
    month = random.choice(months)
    unit_count, unit_price = random.randrange(120, 480, 10), random.randint(14, 68)
    dollars = unit_count * unit_price

    return Problem(
        kind="line",
        title="US dollars per £1",
        series=[Series("Dollars per £1", rates, TWO_DECIMALS)],
        stem=f"In {month}, a UK firm bought {unit_count} parts at ${unit_price} each. "
        "What did they cost in pounds?",
        unit=POUNDS,
        answer=dollars / rates[month],
        working=f"{unit_count} × ${unit_price} = ${dollars:,}. "
        f"${dollars:,} ÷ {TWO_DECIMALS.format_value(rates[month])}",
        mistakes={
            "You multiplied by the rate instead of dividing.": dollars * rates[month],
            "You did not convert the dollars.": dollars,
            "You took a percentage off instead of dividing by the rate.": dollars * (2 - rates[month]),
        },
        misreadings=list_misreadings(months, month, lambda label: dollars / rates[label]),
    )


def _sample_rates(random: Random) -> dict[str, Fraction]:
    return {
        currency.name: Fraction(random.randint(currency.min_rate, currency.max_rate), 100)
        for currency in random.sample(load_vocabulary().currencies, ROW_COUNT)
    }
