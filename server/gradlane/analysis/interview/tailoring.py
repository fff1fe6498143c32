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
LINE_PREFIX_PATTERN = re.compile(r"^\W*(?:I |(?:In this role,? )?you(?: will|['’]ll) )?", re.IGNORECASE)
SECOND_PERSON_WORDS = {
    "my": "your",
    "our": "your",
    "me": "you",
    "I": "you",
    "we": "you",
    "myself": "yourself",
}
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


@cache
def load_templates() -> TailoredTemplates:
    return load_content("interview/tailored_questions.yaml", TailoredTemplates)


def create_role_questions(target_role: str) -> list[Question]:
    words = [word.lower() if word.istitle() else word for word in target_role.split()]
    subjects = [" ".join(words)] if words else []
    return [
        question for template in load_templates().role for question in _fill_templates([template], subjects)
    ]


def create_cv_experience_questions(lines: Sequence[str]) -> list[Question]:
    subjects = [
        " ".join(SECOND_PERSON_WORDS.get(word, word) for word in words)
        for words in _extract_clauses(lines)
        if is_past_tense(words[0]) and words[0] not in load_grammar().auxiliaries
    ]
    return _fill_templates(load_templates().cv_experience, subjects)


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
        clause = CLAUSE_END_PATTERN.split(LINE_PREFIX_PATTERN.sub("", line), maxsplit=1)[0]
        words = _shorten_clause(clause.split())
        # "Qualified Lifeguard" and "United Utilities" are names, not statements.
        if len(words) >= MIN_SUBJECT_WORD_COUNT and not (words[1].istitle() and words[2].istitle()):
            yield [words[0].lower(), *words[1:]]


def _shorten_clause(words: list[str]) -> list[str]:
    """Cut a long clause before a preposition or a conjunction, so that what remains is complete."""
    if len(words) <= MAX_SUBJECT_WORD_COUNT:
        return words
    grammar = load_grammar()
    break_words = (grammar.prepositions | grammar.subordinators) - {"of"}
    for index in range(MAX_SUBJECT_WORD_COUNT, MIN_SUBJECT_WORD_COUNT - 1, -1):
        last_word = words[index - 1].lower()
        if words[index] in break_words and is_content_word(last_word) and not is_past_tense(last_word):
            return words[:index]
    return []
