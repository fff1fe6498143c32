from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import COUNT, Problem, Series, Unit, list_misreadings
from gradlane.analysis.aptitude.numerical.sampling import (
    GROUPED_BAR_COUNT,
    load_vocabulary,
    sample_labels,
    sample_other_label,
    sample_values,
)

RATIO_TO_ONE = Unit(suffix=" : 1", decimal_count=2)
RATIO_PARTS = ((2, 3), (3, 2), (3, 5), (5, 3), (2, 5), (5, 2), (4, 5), (5, 4), (3, 7), (7, 3))


def build_ratio_from_total(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities, GROUPED_BAR_COUNT)
    applicants = sample_values(random, cities, 260, 520, 2)
    interviewed = sample_values(random, cities, 64, 124, 2)
    total, part = applicants[city], interviewed[city]
    other = sample_other_label(random, cities, city)

    def solve(label: str) -> Fraction:
        return Fraction(applicants[label] - interviewed[label], interviewed[label])

    return Problem(
        kind="bar",
        title="Graduate applicants by office",
        series=[Series("All applicants", applicants), Series("Interviewed", interviewed)],
        stem=f"In {city}, what is the ratio of applicants who were not interviewed to those who were?",
        unit=RATIO_TO_ONE,
        answer=solve(city),
        working=f"{total} − {part} = {total - part} were not interviewed. {total - part} : {part}",
        mistakes={
            "You used all applicants, including those who were interviewed.": Fraction(total, part),
            "You compared all applicants with those who were not interviewed.": Fraction(total, total - part),
            f"You divided by the number interviewed in {other}.": Fraction(total - part, interviewed[other]),
        },
        misreadings=list_misreadings(cities, city, solve),
    )


def build_part_from_ratio(random: Random) -> Problem:
    departments, department = sample_labels(random, load_vocabulary().departments)
    office_parts, remote_parts = random.choice(RATIO_PARTS)
    part_count = office_parts + remote_parts
    staff = sample_values(random, departments, 14 * part_count, 48 * part_count, part_count)
    total = staff[department]

    def solve(label: str) -> Fraction:
        return Fraction(staff[label] * remote_parts, part_count)

    return Problem(
        kind="bar",
        title="Staff by department",
        series=[Series("Staff", staff)],
        stem=f"In {department}, the ratio of office staff to remote staff is {office_parts} : "
        f"{remote_parts}. "
        "How many of its staff are remote?",
        unit=COUNT,
        answer=solve(department),
        working=f"There are {part_count} parts, and {remote_parts} are remote: "
        f"{total} ÷ {part_count} × {remote_parts}",
        mistakes={
            "You found the office staff instead.": total - solve(department),
            "You divided by the office parts instead of by all the parts.": Fraction(
                total * remote_parts, office_parts
            ),
            "You stopped at the size of one part.": Fraction(total, part_count),
        },
        misreadings=list_misreadings(departments, department, solve),
    )
