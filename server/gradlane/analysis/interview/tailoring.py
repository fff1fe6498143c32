"""Writes questions from the user's target role, CV and advert."""

import re
from collections.abc import Iterable, Iterator, Sequence
from functools import cache

from gradlane.analysis.interview.classification import create_question
from gradlane.analysis.interview.content import WordSet, load_grammar
from gradlane.analysis.interview.predicates import is_base_verb
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import is_content_word, is_past_tense
from gradlane.analysis.matching.skills import SkillKind, find_skills, load_skills
from gradlane.content.loader import ContentModel, load_content

# The subject of a question has to be long enough to recognise and short enough to read aloud.
MIN_SUBJECT_WORD_COUNT = 4
MAX_SUBJECT_WORD_COUNT = 16
# The first items of a CV or an advert are the most recent or the most important.
MAX_SUBJECT_COUNT = 8
CLAUSE_END_PATTERN = re.compile(r"[.,;:](?:\s|$)|\s[-–—(]|\t")
LINE_PREFIX_PATTERN = re.compile(r"^\W*(?:I |To |(?:In this role,? )?you(?: will|['’]ll) )?", re.IGNORECASE)
SECOND_PERSON_WORDS = {
    "my": "your",
    "our": "your",
    "me": "you",
    "I": "you",
    "we": "you",
    "myself": "yourself",
}
CLAUSE_START_WORDS = frozenset({"which", "while", "so", "because", "where", "when", "using", "including"})
ADVERT_WORDS = {"our": "their", "us": "them", "we": "they"}


class QuestionTemplate(ContentModel):
    type: QuestionType
    text: str


class TailoredTemplates(ContentModel):
    role: list[QuestionTemplate]
    cv_experience: list[QuestionTemplate]
    cv_skill: list[QuestionTemplate]
    advert_skill: list[QuestionTemplate]
    advert_duty: list[QuestionTemplate]
    non_duty_verbs: WordSet
    non_work_verbs: WordSet
    informal_words: WordSet


@cache
def load_templates() -> TailoredTemplates:
    return load_content("interview/tailored_questions.yaml", TailoredTemplates)


def create_role_questions(target_role: str) -> list[Question]:
    # An advert's title often goes on to name a team, a place or an intake.
    words = CLAUSE_END_PATTERN.split(target_role, maxsplit=1)[0].split()
    subjects = [" ".join(words)] if words else []
    return [
        question for template in load_templates().role for question in _fill_templates([template], subjects)
    ]


def create_cv_experience_questions(lines: Sequence[str]) -> list[Question]:
    templates = load_templates()
    subjects = [
        " ".join(SECOND_PERSON_WORDS.get(word, word) for word in words)
        for words in _extract_clauses(lines)
        if is_past_tense(words[0])
        and words[0] not in load_grammar().auxiliaries | templates.non_work_verbs
        and templates.informal_words.isdisjoint(words)
    ]
    return _fill_templates(templates.cv_experience, subjects)


def create_cv_skill_questions(skill_names: Sequence[str]) -> list[Question]:
    return _fill_templates(load_templates().cv_skill, _format_skills(skill_names))


def create_advert_questions(advert_text: str) -> list[Question]:
    templates = load_templates()
    duties = [
        " ".join(ADVERT_WORDS.get(word, word) for word in words)
        for words in _extract_clauses(re.split(r"\n|(?<=[.!?])\s", advert_text))
        # A function word after the first word shows that it is a verb, unlike "Travel allowance".
        if is_base_verb(words[0])
        and words[0] not in templates.non_duty_verbs
        and not is_content_word(words[1])
        and words[1] != "of"
    ]
    skills = _format_skills(find_skills(advert_text))
    return _fill_templates(templates.advert_skill, skills) + _fill_templates(templates.advert_duty, duties)


def _fill_templates(templates: Sequence[QuestionTemplate], subjects: Iterable[str]) -> list[Question]:
    """Write one question for each subject, taking the templates in turn."""
    questions = []
    for index, subject in enumerate(list(dict.fromkeys(subjects))[:MAX_SUBJECT_COUNT]):
        template = templates[index % len(templates)]
        questions.append(create_question(template.text.format(subject=subject), template.type))
    return questions


def _format_skills(names: Iterable[str]) -> list[str]:
    """Put hard skills first, and write each name as it would appear in the middle of a sentence."""
    skills = load_skills()
    known_skills = sorted(
        (skills[name] for name in names if name in skills), key=lambda skill: skill.is_transferable
    )
    return [
        skill.name.lower()
        if skill.kind in (SkillKind.PRACTICE, SkillKind.TRANSFERABLE) and skill.name[1:].islower()
        else skill.name
        for skill in known_skills
    ]


def _extract_clauses(lines: Iterable[str]) -> Iterator[list[str]]:
    """Yield the words of each line's first clause, with the first word in lower case."""
    for line in lines:
        # A line that starts in lower case continues a wrapped sentence.
        if line[:1].islower():
            continue
        clause = CLAUSE_END_PATTERN.split(LINE_PREFIX_PATTERN.sub("", line), maxsplit=1)[0]
        words = _shorten_clause(clause.split())
        # "Qualified Lifeguard" and "United Utilities" are names, not statements.
        if len(words) >= MIN_SUBJECT_WORD_COUNT and not (words[1].istitle() and words[2].istitle()):
            yield [words[0].lower(), *words[1:]]


def _shorten_clause(words: list[str]) -> list[str]:
    """Cut a long clause where another begins. A cut elsewhere could change its meaning, so it gives []."""
    if len(words) <= MAX_SUBJECT_WORD_COUNT:
        return words
    for index in range(MIN_SUBJECT_WORD_COUNT, MAX_SUBJECT_WORD_COUNT):
        starts_action = words[index] in {"and", "that"} and is_past_tense(words[index + 1])
        if starts_action or words[index] in CLAUSE_START_WORDS:
            return words[:index]
    return []
