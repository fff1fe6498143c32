from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import COUNT, POUNDS, Problem, Series, list_misreadings
from gradlane.analysis.aptitude.numerical.sampling import (
    load_vocabulary,
    sample_labels,
    sample_months,
    sample_values,
)


def build_weighted_average(random: Random) -> Problem:
    departments, _ = sample_labels(random, load_vocabulary().departments)
    staff = sample_values(random, departments, 8, 60)
    salaries = sample_values(random, departments, 26_000, 62_000, 1_000)
    first, second = random.sample(departments, 2)
    payrolls = {label: staff[label] * salaries[label] for label in departments}
    staff_count = staff[first] + staff[second]

    def solve(label: str) -> Fraction:
        return Fraction(payrolls[first] + payrolls[label], staff[first] + staff[label])

    return Problem(
        kind="table",
        title="Staff and pay by department",
        series=[Series("Staff", staff), Series("Mean salary", salaries, POUNDS)],
        stem=f"{first} and {second} are to merge. What will the mean salary of the merged department be?",
        unit=POUNDS,
        answer=solve(second),
        working=f"Weight each salary by its staff: ({staff[first]} × £{salaries[first]:,} + "
        f"{staff[second]} × £{salaries[second]:,}) ÷ {staff_count}",
        mistakes={
            "You averaged the two salaries without weighting them.": Fraction(
                salaries[first] + salaries[second], 2
            ),
            "You weighted each salary by the other department's staff.": salaries[first]
            + salaries[second]
            - solve(second),
            "You found the mean of all five departments.": Fraction(
                sum(payrolls.values()), sum(staff.values())
            ),
        },
        misreadings=list_misreadings([label for label in departments if label != first], second, solve),
    )


def build_value_for_target_mean(random: Random) -> Problem:
    months = sample_months(random)
    orders = sample_values(random, months, 310, 480)
    total, month_count = sum(orders.values()), len(months)
    target = total // month_count + random.randint(8, 40)
    answer = target * (month_count + 1) - total

    return Problem(
        kind="line",
        title="Orders per month",
        series=[Series("Orders", orders)],
        stem=f"How many orders are needed next month for the mean of all six months to be {target}?",
        unit=COUNT,
        answer=answer,
        working=f"The five months add up to {total:,}. {month_count + 1} × {target} − {total:,}",
        mistakes={
            "You made up the shortfall of one month, not of all five.": 2 * target
            - Fraction(total, month_count),
            "You gave the shortfall so far, without next month's own share.": answer - target,
            "You gave the mean so far.": Fraction(total, month_count),
            "You multiplied the target by seven months instead of six.": answer + target,
        },
        misreadings={
            f"You left {month} out of the total so far.": answer + orders[month] for month in months
        },
    )
