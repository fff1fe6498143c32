"""The fictional vacancies of dev/sample_roles.yaml, dated from today."""

import random
from datetime import timedelta
from pathlib import Path
from urllib.parse import quote

import yaml
from pydantic import BaseModel, TypeAdapter
from sqlalchemy import exists, select

from gradlane.analysis.adverts.posting import RawPosting
from gradlane.analysis.matching.role_resolver import resolve_role_or_general
from gradlane.clients.role_feeds.feed import Feed
from gradlane.clock import get_now
from gradlane.extensions import db
from gradlane.models import Role
from gradlane.services.role_import import import_feed

SAMPLE_PATH = Path(__file__).parents[1] / "sample_roles.yaml"
BENEFITS = (
    "25 days' holiday plus bank holidays",
    "A mentor and a personal training budget",
    "A pension with employer contributions of up to 8%",
    "Two paid volunteering days a year",
    "A cycle to work scheme and season ticket loan",
)


class SampleEmployer(BaseModel):
    name: str
    location: str
    about: str
    sponsorship: str = ""
    roles: list[tuple[str, str, str]]


def load_sample_employers() -> list[SampleEmployer]:
    return TypeAdapter(list[SampleEmployer]).validate_python(yaml.safe_load(SAMPLE_PATH.read_bytes()))


def seed_roles() -> None:
    if db.session.scalar(select(exists(Role))):
        return
    postings = [
        build_posting(employer, *role) for employer in load_sample_employers() for role in employer.roles
    ]
    import_feed(str(SAMPLE_PATH.resolve()), Feed(postings))


def build_posting(employer: SampleEmployer, title: str, salary: str, duty: str) -> RawPosting:
    generator = random.Random(f"{employer.name} {title}")
    today = get_now().date()
    # Half have no closing date, so that an old development database still has roles.
    closes_at = generator.choice(["", str(today + timedelta(days=generator.randint(3, 60)))])
    return RawPosting(
        position=title,
        title=title,
        company=employer.name,
        location=employer.location,
        salary=salary,
        url=f"https://example.com/jobs/{quote(employer.name)}/{quote(title)}",
        description=build_description(employer, title, duty, generator),
        posted_at=str(today - timedelta(days=generator.randint(0, 20))),
        closes_at=closes_at,
    )


def build_description(employer: SampleEmployer, title: str, duty: str, generator: random.Random) -> str:
    profile = resolve_role_or_general(title)
    core_skills = generator.sample(profile.core_skills, k=min(4, len(profile.core_skills)))
    supporting_skills = generator.sample(profile.supporting_skills, k=generator.randint(2, 3))
    paragraphs = [
        f"{employer.about} In this role you will {duty}.",
        format_list("What you'll bring", core_skills),
        f"Also useful: {', '.join(supporting_skills[:-1])} or {supporting_skills[-1]}.",
        format_list("What we offer", generator.sample(BENEFITS, k=3)),
        employer.sponsorship,
    ]
    return "\n\n".join(paragraphs)


def format_list(heading: str, items: list[str]) -> str:
    return "\n• ".join([heading, *items])
