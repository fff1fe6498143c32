"""UK graduate role profiles: the titles of each role and the skills that its employers ask for."""

from collections.abc import Mapping
from enum import StrEnum
from functools import cache

from gradlane.content.loader import ContentModel, load_content

GENERAL_ROLE_ID = "general_graduate"


class Sector(StrEnum):
    TECHNOLOGY = "technology"
    ENGINEERING = "engineering"
    FINANCE = "finance"
    BUSINESS = "business"
    LAW = "law"
    HEALTH = "health"
    SCIENCE = "science"
    EDUCATION = "education"
    PUBLIC_SERVICE = "public_service"
    MARKETING = "marketing"
    OPERATIONS = "operations"
    CREATIVE = "creative"
    GENERAL = "general"


class RoleProfile(ContentModel):
    id: str
    title: str
    sector: Sector
    # Other job titles. They resolve to this profile and are offered as suggestions.
    synonyms: tuple[str, ...] = ()
    # Fields and abbreviations ("audit", "swe"). They resolve to this profile but are not suggested.
    keywords: tuple[str, ...] = ()
    # Keywords that resolve only as the whole title: "architect", but not "solutions architect".
    exact_keywords: tuple[str, ...] = ()
    # Skill names, most important first.
    core_skills: tuple[str, ...]
    supporting_skills: tuple[str, ...]
    # Degree subjects and professional qualifications.
    qualifications: tuple[str, ...] = ()


@cache
def load_role_profiles() -> Mapping[str, RoleProfile]:
    """Return every role profile by id, including the general one."""
    return {
        profile.id: profile
        for sector in Sector
        for profile in load_content(f"role_profiles/{sector}.yaml", list[RoleProfile])
    }
