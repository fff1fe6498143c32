"""Schemas and cached loaders for the word lists and rubrics in content/interview."""

from collections.abc import Mapping
from enum import StrEnum, auto
from functools import cache
from typing import Annotated

from pydantic import BeforeValidator

from gradlane.analysis.interview.types import QuestionType
from gradlane.content.loader import ContentModel, load_content


def _split_commas(text: str) -> list[str]:
    return [item.strip() for item in text.split(",")]


# Comma-separated text, because YAML would read the list items "no", "on" and "off" as booleans.
WordSet = Annotated[frozenset[str], BeforeValidator(_split_commas)]


class Signal(StrEnum):
    """A kind of evidence in an answer."""

    # Found by the phrases in cues.yaml.
    SETTING = auto()
    REASON = auto()
    INSIGHT = auto()
    CONSEQUENCE = auto()
    RESULT = auto()
    REFLECTION = auto()
    CONTINGENCY = auto()
    FOLLOW_THROUGH = auto()
    TRADE_OFF = auto()
    OPINION = auto()
    EMPLOYER_LINK = auto()
    RESEARCH = auto()
    ENTHUSIASM = auto()
    ASPIRATION = auto()
    ILLUSTRATION = auto()
    VAGUENESS = auto()
    BUZZWORD = auto()
    BLAME = auto()
    CONTEMPT = auto()
    MISCONDUCT = auto()
    DIGRESSION = auto()
    FILLER = auto()
    REFUSAL = auto()
    SELF_INTEREST = auto()
    MARKER_INSTRUCTION = auto()
    MARKING_TERM = auto()
    ANSWER_COMMENTARY = auto()
    # Derived from the grammar of the answer.
    CONCRETE_DETAIL = auto()
    EMPLOYER_DETAIL = auto()
    OWN_ACTION = auto()
    TEAM_ACTION = auto()
    PLANNED_STEP = auto()
    HABIT = auto()
    PAST_EVENT = auto()
    OUTCOME = auto()


class Dimension(StrEnum):
    """A bar of the overall feedback."""

    RELEVANCE = auto()
    SPECIFICS = auto()
    OWN_ACTIONS = auto()
    REASONING = auto()
    OUTCOME = auto()
    REFLECTION = auto()

    @property
    def label(self) -> str:
        return self.replace("_", " ").capitalize()


class Position(StrEnum):
    """Where a prompt for a missing fact goes in the rewritten example."""

    AFTER_OPENING = auto()
    AFTER_FIRST_ACTION = auto()
    AFTER_ACTIONS = auto()
    BEFORE_REFLECTION = auto()
    END = auto()


class DefectName(StrEnum):
    EMPTY = auto()
    TOO_SHORT = auto()
    MARKER_INSTRUCTION = auto()
    GIBBERISH = auto()
    NONSENSE = auto()
    TEMPLATE = auto()
    REFUSAL = auto()
    REPETITION = auto()
    BUZZWORDS = auto()
    FIGURES = auto()
    OFF_TOPIC = auto()
    HOSTILITY = auto()
    MISCONDUCT = auto()
    BLAME = auto()
    WEAK_RELEVANCE = auto()
    HYPOTHETICAL = auto()
    SELF_INTEREST = auto()
    VAGUE = auto()
    RAMBLING = auto()
    NO_ACTION = auto()
    NO_PLAN = auto()
    TEAM_ONLY = auto()
    NO_RESULT = auto()
    FILLERS = auto()


class Grammar(ContentModel):
    determiners: WordSet
    subject_pronouns: WordSet
    object_pronouns: WordSet
    prepositions: WordSet
    particles: WordSet
    coordinators: WordSet
    subordinators: WordSet
    modals: WordSet
    auxiliaries: WordSet
    adverbs: WordSet
    hesitations: WordSet
    literal_filler_contexts: dict[str, WordSet]
    numbers: WordSet
    stative_verbs: WordSet
    reporting_verbs: WordSet
    clause_head_nouns: WordSet
    clause_openings: WordSet
    clause_endings: WordSet
    sentence_adverbs: WordSet
    sentence_openings: WordSet
    setting_nouns: WordSet
    verbs: WordSet
    irregular_verbs: dict[str, str]
    fixed_stems: dict[str, str]
    non_past_words: WordSet
    doubling_verbs: WordSet
    contractions: dict[str, str]
    apostrophe_contractions: dict[str, str]
    capitalised_words: WordSet


class Corrections(ContentModel):
    phrases: dict[str, str]
    definite_nouns: WordSet
    indefinite_nouns: WordSet
    article_contexts: WordSet
    adjectives: WordSet
    definite_adjectives: WordSet
    set_phrases: WordSet


class SubjectGroup(StrEnum):
    """A file in content/interview/subjects."""

    EXPERIENCES = auto()
    SCENARIOS = auto()
    TRAITS = auto()
    MOTIVES = auto()
    ISSUES = auto()
    CONCEPTS = auto()
    SECTORS = auto()


class SubjectVocabulary(ContentModel):
    """Something that a question can ask about. Its phrases are matched by stem."""

    # The phrases of a question that name the subject.
    triggers: WordSet
    # The phrases of an answer on the subject: cues are distinctive, and hints only suggestive.
    cues: WordSet = frozenset()
    hints: WordSet = frozenset()
    label: str | None = None
    # Subjects whose answers often fit this one too, as owning up to a mistake shows integrity.
    related_ids: WordSet = frozenset()
    # Almost any answer of the right form fits the subject, unless it is clearly on `opposite_id`.
    is_open: bool = False
    opposite_id: str = ""
    # A story with nobody else in it cannot fit the subject.
    needs_people: bool = False


class QuestionWords(ContentModel):
    background_openings: WordSet
    frame_words: WordSet


class Criterion(ContentModel):
    dimension: Dimension
    weight: float
    signals: dict[Signal, int]
    strengths: dict[Signal, str]
    advice: str
    improvement: str
    prompt: str
    position: Position
    follow_up: str | None = None
    excluded_subject_ids: WordSet = frozenset()


class Rubric(ContentModel):
    label: str
    # The whole rewritten example when nothing of the answer can be kept.
    outline: str
    # Its first sentence when the answer's own is left out.
    opening: str
    criteria: tuple[Criterion, ...]
    # The least weighted scores for ratings of 3, 4 and 5.
    rating_thresholds: tuple[float, float, float]
    # The first group supplies the label of a question.
    subject_groups: tuple[SubjectGroup, ...]
    limitation: str | None = None


class DefectRule(ContentModel):
    max_rating: int
    improvement: str
    summary: str
    is_disqualifying: bool = False
    # The dimensions whose own points would repeat or contradict this one.
    replaces: tuple[Dimension, ...] = ()
    follow_up: str | None = None


@cache
def load_grammar() -> Grammar:
    return load_content("interview/grammar.yaml", Grammar)


@cache
def load_corrections() -> Corrections:
    return load_content("interview/corrections.yaml", Corrections)


@cache
def load_generic_words() -> list[str]:
    return _split_commas(load_content("interview/generic_words.yaml", str))


@cache
def load_question_words() -> QuestionWords:
    return load_content("interview/question_words.yaml", QuestionWords)


@cache
def load_cues() -> Mapping[Signal, frozenset[str]]:
    return load_content("interview/cues.yaml", dict[Signal, WordSet])


@cache
def load_household_nouns() -> Mapping[str, frozenset[str]]:
    return load_content("interview/household_nouns.yaml", dict[str, WordSet])


@cache
def load_subject_group(group: SubjectGroup) -> Mapping[str, SubjectVocabulary]:
    return load_content(f"interview/subjects/{group}.yaml", dict[str, SubjectVocabulary])


@cache
def load_subjects() -> Mapping[str, SubjectVocabulary]:
    """Subject ids are unique across the groups."""
    return {key: subject for group in SubjectGroup for key, subject in load_subject_group(group).items()}


@cache
def load_rubrics() -> Mapping[QuestionType, Rubric]:
    return load_content("interview/rubrics.yaml", dict[QuestionType, Rubric])


@cache
def load_defect_rules() -> Mapping[DefectName, DefectRule]:
    return load_content("interview/defects.yaml", dict[DefectName, DefectRule])
