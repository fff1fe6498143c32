"""The numerical templates by topic. A template draws its figures and returns a `Problem`."""

from dataclasses import dataclass

from gradlane.analysis.aptitude.numerical.problem import Template
from gradlane.analysis.aptitude.numerical.templates import (
    averages,
    currency,
    growth,
    indices,
    margins,
    percentages,
    rates,
    ratios,
    reverse_percentages,
    two_step,
)


@dataclass(frozen=True)
class NumericalTopic:
    id: str
    label: str
    templates: tuple[Template, ...]


TOPICS = (
    NumericalTopic(
        "percentages",
        "Percentages",
        (
            percentages.build_percentage_increase,
            percentages.build_percentage_decrease,
            percentages.build_share_of_total,
            percentages.build_difference_between_shares,
        ),
    ),
    NumericalTopic(
        "reverse_percentages",
        "Reverse percentages",
        (
            reverse_percentages.build_value_before_growth,
            reverse_percentages.build_price_before_discount,
            reverse_percentages.build_total_from_share,
        ),
    ),
    NumericalTopic("ratios", "Ratios", (ratios.build_ratio_from_total, ratios.build_part_from_ratio)),
    NumericalTopic(
        "currency",
        "Currency",
        (
            currency.build_conversion_with_commission,
            currency.build_cross_rate,
            currency.build_cost_at_monthly_rate,
        ),
    ),
    NumericalTopic(
        "averages", "Averages", (averages.build_weighted_average, averages.build_value_for_target_mean)
    ),
    NumericalTopic(
        "growth",
        "Compound growth",
        (growth.build_compound_growth, growth.build_depreciation, growth.build_continued_growth),
    ),
    NumericalTopic("indices", "Indices", (indices.build_price_from_index, indices.build_real_terms_change)),
    NumericalTopic(
        "margins",
        "Profit and margins",
        (margins.build_profit_margin, margins.build_price_for_margin, margins.build_break_even_volume),
    ),
    NumericalTopic("rates", "Rates", (rates.build_time_at_output_rate, rates.build_fuel_cost)),
    NumericalTopic(
        "two_step", "Two-step problems", (two_step.build_pay_with_overtime, two_step.build_share_of_share)
    ),
)
