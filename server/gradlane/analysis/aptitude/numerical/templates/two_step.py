from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    COUNT,
    POUNDS,
    POUNDS_AND_PENCE,
    WHOLE_PERCENT,
    Problem,
    Series,
    apply_change,
    format_multiplier,
    list_misreadings,
    reverse_change,
    take_percentage,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    load_vocabulary,
    sample_labels,
    sample_shares,
    sample_values,
)


def build_pay_with_overtime(random: Random) -> Problem:
    departments, department = sample_labels(random, load_vocabulary().departments)
    rates = sample_values(random, departments, 14, 26)
    hours = sample_values(random, departments, 41, 52)
    standard_hours, premium = random.randint(35, 38), random.choice((25, 40, 50, 75))
    rate, overtime_hours = rates[department], hours[department] - standard_hours

    def solve(label: str) -> Fraction:
        return rates[label] * (standard_hours + apply_change(hours[label] - standard_hours, premium))

    return Problem(
        kind="table",
        title="One contractor in each department",
        series=[Series("Hourly rate", rates, POUNDS), Series("Hours last week", hours)],
        stem=f"Hours above {standard_hours} a week are paid at {premium}% more than the hourly rate. "
        f"What did the contractor in {department} earn last week?",
        unit=POUNDS_AND_PENCE,
        answer=solve(department),
        working=f"{standard_hours} × £{rate} + {overtime_hours} × £{rate} × {format_multiplier(premium)}",
        mistakes={
            "You paid every hour at the standard rate.": rate * hours[department],
            "You paid every hour at the overtime rate.": apply_change(rate * hours[department], premium),
            "You paid only the extra percentage for the overtime.": solve(department) - rate * overtime_hours,
            "You counted the overtime hours twice.": solve(department) + rate * overtime_hours,
        },
        misreadings=list_misreadings(departments, department, solve),
    )


def build_share_of_share(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities)
    shares = sample_shares(random, cities)
    total, online_percent = (
        random.randrange(24_000, 90_000, 2_000),
        random.choice((20, 30, 35, 40, 60, 65, 70)),
    )
    city_orders = take_percentage(total, shares[city])

    def solve(label: str) -> Fraction:
        return apply_change(take_percentage(total, shares[label]), -online_percent)

    return Problem(
        kind="pie",
        title="Orders by branch",
        series=[Series("Share of orders", shares, WHOLE_PERCENT)],
        stem=f"There were {total:,} orders in all. In {city}, {online_percent}% were placed online and the "
        "rest in person. How many were placed in person there?",
        unit=COUNT,
        answer=solve(city),
        working=f"{total:,} × {shares[city]}% × {100 - online_percent}%",
        mistakes={
            "You found the online orders instead.": take_percentage(city_orders, online_percent),
            "You stopped at the branch's total.": city_orders,
            "You divided to reverse a rise instead of taking a share.": reverse_change(
                city_orders, online_percent
            ),
        },
        misreadings=list_misreadings(cities, city, solve),
    )
