from fractions import Fraction
from random import Random

from gradlane.analysis.aptitude.numerical.problem import (
    COUNT,
    PERCENT,
    POUNDS,
    POUNDS_AND_PENCE,
    Problem,
    Series,
    apply_change,
    calculate_percentage,
    format_multiplier,
    list_misreadings,
    reverse_change,
)
from gradlane.analysis.aptitude.numerical.sampling import (
    GROUPED_BAR_COUNT,
    load_vocabulary,
    sample_labels,
    sample_values,
)


def build_profit_margin(random: Random) -> Problem:
    cities, city = sample_labels(random, load_vocabulary().cities, GROUPED_BAR_COUNT)
    costs = sample_values(random, cities, 280, 640, 5)
    revenues = {label: value + random.randrange(70, 260, 5) for label, value in costs.items()}
    revenue, cost = revenues[city], costs[city]

    def solve(label: str) -> Fraction:
        return calculate_percentage(revenues[label] - costs[label], revenues[label])

    return Problem(
        kind="bar",
        title="Revenue and costs by branch (£000s)",
        series=[Series("Revenue", revenues), Series("Costs", costs)],
        stem=f"What is the profit margin of the {city} branch, as a percentage of its revenue?",
        unit=PERCENT,
        answer=solve(city),
        working=f"Divide profit by revenue: ({revenue} − {cost}) ÷ {revenue}",
        mistakes={
            "You divided by costs, which gives the mark-up.": calculate_percentage(revenue - cost, cost),
            "You gave costs as a percentage of revenue.": calculate_percentage(cost, revenue),
            "You divided by revenue and costs added together.": calculate_percentage(
                revenue - cost, revenue + cost
            ),
        },
        misreadings=list_misreadings(cities, city, solve),
    )


def build_price_for_margin(random: Random) -> Problem:
    products, product = sample_labels(random, load_vocabulary().products)
    materials = sample_values(random, products, 24, 88)
    labour = sample_values(random, products, 12, 46)
    margin = random.randrange(20, 46, 5)
    cost = materials[product] + labour[product]

    def solve(label: str) -> Fraction:
        return reverse_change(materials[label] + labour[label], -margin)

    return Problem(
        kind="table",
        title="Cost of making one item",
        series=[Series("Materials", materials, POUNDS), Series("Labour", labour, POUNDS)],
        stem=f"At what price must {product} be sold for profit to be {margin}% of the selling price?",
        unit=POUNDS_AND_PENCE,
        answer=solve(product),
        working=f"Costs are {100 - margin}% of the price: (£{materials[product]} + £{labour[product]}) "
        f"÷ {format_multiplier(-margin)}",
        mistakes={
            f"You added {margin}% to the cost, which is a mark-up.": apply_change(cost, margin),
            "You left out labour.": reverse_change(materials[product], -margin),
            "You divided by the margin instead of by the costs' share.": calculate_percentage(cost, margin),
        },
        misreadings=list_misreadings(products, product, solve),
    )


def build_break_even_volume(random: Random) -> Problem:
    products, product = sample_labels(random, load_vocabulary().products)
    costs = sample_values(random, products, 22, 64)
    profits = sample_values(random, products, 14, 48)
    prices = {label: costs[label] + profits[label] for label in products}
    volumes = sample_values(random, products, 240, 900)
    fixed_costs = {label: volumes[label] * profits[label] for label in products}
    price, cost, fixed_cost = prices[product], costs[product], fixed_costs[product]

    return Problem(
        kind="table",
        title="Prices and costs by product",
        series=[
            Series("Unit price", prices, POUNDS),
            Series("Unit cost", costs, POUNDS),
            Series("Fixed costs", fixed_costs, POUNDS),
        ],
        stem=f"How many {product} must be sold for that product to break even?",
        unit=COUNT,
        answer=volumes[product],
        working=f"Divide fixed costs by the profit on each unit: £{fixed_cost:,} ÷ (£{price} − £{cost})",
        mistakes={
            "You divided by the price and ignored the unit cost.": Fraction(fixed_cost, price),
            "You divided by the unit cost instead of the profit on each unit.": Fraction(fixed_cost, cost),
            "You added the unit cost to the price instead of subtracting it.": Fraction(
                fixed_cost, price + cost
            ),
        },
        misreadings=list_misreadings(products, product, volumes.__getitem__),
    )
