"""What a document shows about its author and target role, and sentences built from only those facts."""

from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass
from functools import lru_cache

from gradlane.analysis.matching.role_profiles import GENERAL_ROLE_ID, RoleProfile
from gradlane.analysis.matching.role_resolver import resolve_role_or_general, split_title_words
from gradlane.analysis.matching.skills import SkillKind, load_skills
from gradlane.analysis.writing.rewrites import get_first_sentence, lowercase_first_letter, rewrite_as_action
from gradlane.analysis.writing.statements import Statement

UNKNOWN_SUBJECT = "[Your subject]"
TARGET_ROLE_CACHE_SIZE = 1000
# More than three skills in one sentence read as a list.
SENTENCE_SKILL_COUNT = 3


@dataclass(frozen=True, slots=True)
class TargetRole:
    # The user's words, in the case that they take inside a sentence.
    name: str
    profile: RoleProfile
    # The core skills, then the supporting ones.
    skills: tuple[str, ...]
    # The words of each name by which a text may refer to the role.
    name_word_sets: tuple[frozenset[str], ...]

    @property
    def is_known(self) -> bool:
        return self.profile.id != GENERAL_ROLE_ID

    def select_skills(self, names: Set[str]) -> list[str]:
        """Return the role's skills that are among `names`, most important first."""
        return [name for name in self.skills if name in names]


@dataclass(frozen=True, slots=True)
class Candidate:
    role: TargetRole
    # Skills mentioned anywhere, and those shown in use by a sentence. Both include implied skills.
    skills: Set[str]
    evidenced_skills: Set[str]
    bullets: Sequence[Statement]
    # "Economics graduate", or a prompt for it.
    description: str


@lru_cache(maxsize=TARGET_ROLE_CACHE_SIZE)
def resolve_target_role(text: str) -> TargetRole:
    words = [word.lower() if word.istitle() else word for word in text.split()]
    # Rewrites already call the user a graduate, so the role's name does not repeat it.
    name = " ".join(words).removeprefix("graduate ") if "scheme" not in words else " ".join(words)
    profile = resolve_role_or_general(text)
    names = (name,) if profile.id == GENERAL_ROLE_ID else (name, profile.title)
    return TargetRole(
        name=name or "graduate",
        profile=profile,
        skills=profile.core_skills + profile.supporting_skills,
        name_word_sets=tuple(frozenset(split_title_words(item)) for item in names),
    )


def write_summary(candidate: Candidate) -> str:
    return f"{write_introduction(candidate)} {write_best_result(candidate)} {write_aim(candidate.role)}"


def select_leading_skills(candidate: Candidate) -> list[str]:
    """Return the candidate's few most important skills for the role, those with evidence first."""
    names = select_specific_skills(candidate.role.select_skills(candidate.skills))
    names.sort(key=lambda name: name not in candidate.evidenced_skills)
    # "Python" says more than the "Programming" that it implies, so it takes that rank.
    skills = load_skills()
    exact_names = (next((other for other in names if name in skills[other].implies), name) for name in names)
    return list(dict.fromkeys(exact_names))[:SENTENCE_SKILL_COUNT]


def format_leading_skills(candidate: Candidate) -> str:
    return join_skills(select_leading_skills(candidate)) or "[two skills that the role needs]"


def write_introduction(candidate: Candidate) -> str:
    skills = format_leading_skills(candidate)
    return f"{candidate.description} with skills in {skills}, gained through [job, placement or project]."


def write_best_result(candidate: Candidate) -> str:
    """Return the user's own strongest bullet as a sentence, or a prompt for one."""
    for bullet in candidate.bullets:
        if bullet.has_action_verb and bullet.has_outcome and bullet.has_quantity:
            sentence = get_first_sentence(bullet)
            if sentence.has_outcome:
                return f"I {lowercase_first_letter(rewrite_as_action(sentence))}."
    return "At [employer or project], I [your best result, with a number]."


def write_aim(role: TargetRole) -> str:
    return f"Now looking for {role.name} roles in [sector or type of employer]."


def select_specific_skills(names: Iterable[str]) -> list[str]:
    skills = load_skills()
    return [name for name in names if not skills[name].is_transferable]


def format_skill(name: str) -> str:
    """Return the skill's name as it is written inside a sentence."""
    is_proper_noun = load_skills()[name].kind in (SkillKind.TOOL, SkillKind.LANGUAGE)
    return name if is_proper_noun or not name[1].islower() else lowercase_first_letter(name)


def join_skills(names: Sequence[str]) -> str:
    words = [format_skill(name) for name in names]
    # The comma marks the end of a name such as "testing and validation".
    conjunction = ", and " if any(" and " in word for word in words) else " and "
    return conjunction.join(filter(None, (", ".join(words[:-1]), *words[-1:])))
