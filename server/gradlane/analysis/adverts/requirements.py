"""Finds the skills that an advert asks for."""

from collections.abc import Iterator
from functools import cache

from gradlane.analysis.adverts.plain_text import BULLET_CHARACTERS, is_label
from gradlane.analysis.matching.skills import find_skills
from gradlane.content.loader import load_content


@cache
def load_benefit_headings() -> tuple[str, ...]:
    return load_content("adverts/benefit_headings.yaml", tuple[str, ...])


def find_required_skills(title: str, description: str) -> list[str]:
    return find_skills("\n".join([title, *iterate_lines_outside_benefits(description)]))


def iterate_lines_outside_benefits(description: str) -> Iterator[str]:
    """A mentor or a training budget in the list of benefits is not a skill that the employer asks for."""
    is_benefit_list = False
    for line in filter(None, description.splitlines()):
        if line[0] not in BULLET_CHARACTERS:
            heading = line.lower().replace("’", "'")
            is_benefit_list = is_label(line) and any(phrase in heading for phrase in load_benefit_headings())
        if not is_benefit_list:
            yield line
