from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    POUNDS_AND_PENCE,
    Problem,
    Series,
    Unit,
    list_misreadings,
)
from gradlane.analysis.aptitude.numerical.sampling import load_vocabulary, sample_labels, sample_values


def build_time_at_output_rate(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities)
    packers = sample_values(random, cities, 8, 18)
    speeds = sample_values(random, cities, 24, 48)
    parcel_count, absent_count = random.randrange(3_000, 9_000, 100), random.randint(2, 4)
    packer_count, speed = packers[city], speeds[city]

    def solve(label: str) -> Fraction:
        return Fraction(parcel_count, (packers[label] - absent_count) * speeds[label])

    return Problem(
        kind="table",
        title="Warehouse teams",
        series=[Series("Packers", packers), Series("Parcels per packer per hour", speeds)],
        stem=f"With {absent_count} of its packers absent, "
        f"how long does {city} take to pack {parcel_count:,} parcels?",
        unit=Unit(suffix=" hours", decimal_count=1),
        answer=solve(city),
        working=f"{parcel_count:,} ÷ (({packer_count} − {absent_count}) × {speed})",
        mistakes={
            "You used the whole team.": Fraction(parcel_count, packer_count * speed),
            "You added the absent packers instead of subtracting them.": Fraction(
                parcel_count, (packer_count + absent_count) * speed
            ),
            "You used the number who are absent, not the number working.": Fraction(
                parcel_count, absent_count * speed
            ),
        },
        misreadings=list_misreadings(cities, city, solve),
    )


def build_fuel_cost(random: Random) -> Problem:
    vehicles, vehicle = sample_labels(random, load_vocabulary().vehicles)
    distances = sample_values(random, vehicles, 620, 1_480, 20)
    consumption = sample_values(random, vehicles, 7, 14)
    pence = random.randint(136, 168)
    price = Fraction(pence, 100)
    litres = {label: Fraction(distances[label] * consumption[label], 100) for label in vehicles}

    return Problem(
        kind="table",
        title="Delivery fleet",
        series=[Series("Km per week", distances), Series("Litres per 100 km", consumption)],
        stem=f"Diesel costs {pence}p a litre. What is the weekly cost of fuel for {vehicle}?",
        unit=POUNDS_AND_PENCE,
        answer=litres[vehicle] * price,
        working=f"{distances[vehicle]:,} ÷ 100 × {consumption[vehicle]} litres × "
        f"{POUNDS_AND_PENCE.format_value(price)}",
        mistakes={
            "You read litres per 100 km as km per litre.": Fraction(distances[vehicle], consumption[vehicle])
            * price,
            "You stopped at the number of litres.": litres[vehicle],
            "You divided by the price instead of multiplying.": litres[vehicle] / price,
        },
        misreadings=list_misreadings(vehicles, vehicle, lambda label: litres[label] * price),
    )
