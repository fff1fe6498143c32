"""A second solution of each template, which sees only the text that a candidate sees."""

import re
from fractions import Fraction

NUMBER_PATTERN = re.compile(r"\d[\d,]*(?:\.\d+)?")


def parse_numbers(text):
    return [Fraction(number.replace(",", "")) for number in NUMBER_PATTERN.findall(text)]


class VisibleQuestion:
    def __init__(self, question):
        stimulus, stem = question.stimulus, question.stem
        self.rows = {
            label: [parse_numbers(series.formatted_values[index])[0] for series in stimulus.series]
            for index, label in enumerate(stimulus.labels)
        }
        mentions = re.findall("|".join(stimulus.labels), stem)
        # The values of each row that the stem names, in the order of the stem.
        self.values = [value for label in mentions for value in self.rows[label]]
        self.numbers = parse_numbers(re.sub("|".join(stimulus.labels), "", stem))
        self.total = sum(row[0] for row in self.rows.values())


# Each solver takes the named rows' values, then the numbers in the stem, then the first column's total.
SOLVERS = {
    "build_percentage_increase": lambda old, new, _: 100 * (new / old - 1),
    "build_percentage_decrease": lambda old, new, _: 100 * (1 - new / old),
    "build_share_of_total": lambda units, total: 100 * units / total,
    "build_difference_between_shares": lambda larger, smaller, costs, total: (
        costs * (larger - smaller) / total
    ),
    "build_value_before_growth": lambda sales, rise, _: sales / (1 + rise / 100),
    "build_price_before_discount": lambda price, discount, _: price / (1 - discount / 100),
    "build_total_from_share": lambda share, amount, total: amount / share * total,
    "build_ratio_from_total": lambda applicants, interviewed, _: applicants / interviewed - 1,
    "build_part_from_ratio": lambda staff, office, remote, _: staff * remote / (office + remote),
    "build_conversion_with_commission": lambda rate, fee, pounds, _: pounds * (1 - fee / 100) * rate,
    "build_cross_rate": lambda source, target, amount, _: amount * target / source,
    "build_cost_at_monthly_rate": lambda rate, count, price, _: count * price / rate,
    "build_weighted_average": lambda staff, pay, other_staff, other_pay, _: (
        (staff * pay + other_staff * other_pay) / (staff + other_staff)
    ),
    "build_value_for_target_mean": lambda mean, total: 6 * mean - total,
    "build_compound_growth": lambda value, rate, years, _: value * (1 + rate / 100) ** years,
    "build_depreciation": lambda price, rate, years, _: 1000 * price * (1 - rate / 100) ** years,
    "build_continued_growth": lambda latest, old, new, _: latest * new * new / old / old,
    "build_price_from_index": lambda known, asked, rent, _: rent / known * asked,
    "build_real_terms_change": lambda wages, prices, _: 100 * wages / prices - 100,
    "build_profit_margin": lambda revenue, costs, _: 100 - 100 * costs / revenue,
    "build_price_for_margin": lambda materials, labour, margin, _: (materials + labour) / (1 - margin / 100),
    "build_break_even_volume": lambda price, cost, fixed_costs, _: fixed_costs / (price - cost),
    "build_time_at_output_rate": lambda packers, speed, absent, parcels, _: (
        parcels / speed / (packers - absent)
    ),
    "build_fuel_cost": lambda distance, litres, pence, _: distance / 100 * litres * pence / 100,
    "build_pay_with_overtime": lambda rate, hours, standard, extra, _: (
        rate * hours + (hours - standard) * rate * extra / 100
    ),
    "build_share_of_share": lambda share, orders, online, total: orders * share / total * (1 - online / 100),
}


def solve_question(template, question):
    visible = VisibleQuestion(question)
    return SOLVERS[template.__name__](*visible.values, *visible.numbers, visible.total)
