"""The salary minimums of the Skilled Worker route, from dated content."""

from datetime import date
from enum import StrEnum, auto
from functools import cache

from gradlane.content.loader import ContentModel, load_content


class SalaryShortfall(StrEnum):
    BELOW_NEW_ENTRANT_MINIMUM = auto()
    # Enough for a new entrant only.
    BELOW_GENERAL_MINIMUM = auto()


class VisaRules(ContentModel):
    as_of: date
    general_minimum_salary: int
    new_entrant_minimum_salary: int
    skilled_worker_url: str
    graduate_route_months: int
    graduate_route_applications_from: date
    graduate_route_url: str


@cache
def load_visa_rules() -> VisaRules:
    return load_content("visa_rules.yaml", VisaRules)


def find_salary_shortfall(annual_salary: int | None) -> SalaryShortfall | None:
    rules = load_visa_rules()
    if annual_salary is None or annual_salary >= rules.general_minimum_salary:
        return None
    if annual_salary < rules.new_entrant_minimum_salary:
        return SalaryShortfall.BELOW_NEW_ENTRANT_MINIMUM
    return SalaryShortfall.BELOW_GENERAL_MINIMUM
