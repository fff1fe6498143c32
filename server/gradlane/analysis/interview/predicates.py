"""Finds who does what in an answer, from word order alone."""

from collections.abc import Sequence
from enum import Enum, auto
from functools import cache
from typing import NamedTuple

from gradlane.analysis.interview.content import load_grammar
from gradlane.analysis.interview.words import Word, is_content_word, is_past_tense, stem_phrases

# As in "the senior site engineer".
MAX_NOUN_PHRASE_WORD_COUNT = 3
# As in "I would probably just sort of ask".
MAX_VERB_PREFIX_WORD_COUNT = 6
PAST_AUXILIARIES = frozenset({"was", "were", "had", "did"})
FORMS_OF_BE = frozenset({"am", "is", "are", "was", "were", "be", "been"})
NEGATIONS = frozenset({"not", "never"})
# Spoken fillers that separate a subject from its verb, as in "I sort of like changed it".
VERB_PREFIX_FILLERS = frozenset({"sort", "kind", "of", "like"})
QUESTION_WORDS = frozenset({"what", "why", "how", "whether", "where"})
CLAUSE_CONJUNCTIONS = frozenset({"and", "but", "or", "so", "then", "if", "because", "when"})
SETTING_CONJUNCTIONS = frozenset({"where", "when", "while", "whilst"})
NON_FINITE_AUXILIARIES = frozenset({"be", "been", "being"})
# These are always subjects, unlike "it" and "you".
NOMINATIVE_PRONOUNS = frozenset({"i", "we", "he", "she", "they", "nobody"})


class Subject(Enum):
    SELF = auto()
    TEAM = auto()
    OTHER = auto()


class Tense(Enum):
    PAST = auto()
    PRESENT = auto()
    CONDITIONAL = auto()


class Predicate(NamedTuple):
    subject: Subject
    tense: Tense
    # The index of the subject, or of the verb if it shares the subject of an earlier predicate.
    start: int
    verb_index: int
    is_action: bool
    is_subordinate: bool

    @property
    def has_own_subject(self) -> bool:
        return self.start < self.verb_index


PRONOUN_SUBJECTS = {"i": Subject.SELF, "we": Subject.TEAM}


def find_predicates(words: Sequence[Word]) -> list[Predicate]:
    predicates: list[Predicate] = []
    # The predicate whose subject a later verb can share, as in "I rang the client and apologised".
    main_predicate = None
    index = 0
    while index < len(words):
        predicate = (
            _parse_pronoun_clause(words, index)
            or _parse_noun_clause(words, index)
            or (main_predicate and _parse_shared_subject(words, index, main_predicate))
        )
        if predicate:
            predicates.append(predicate)
            if not predicate.is_subordinate or predicate.subject is Subject.SELF:
                main_predicate = predicate
            index = predicate.verb_index
        index += 1
    return predicates


def is_base_verb(word: str) -> bool:
    return word in _get_base_verbs()


def is_reporting_verb(word: Word) -> bool:
    return word.stem in _get_reporting_stems()


def get_word_text(words: Sequence[Word], index: int) -> str:
    return words[index].text if 0 <= index < len(words) else ""


def _parse_pronoun_clause(words: Sequence[Word], start: int) -> Predicate | None:
    grammar = load_grammar()
    pronoun = words[start].text
    if pronoun not in grammar.subject_pronouns or (
        pronoun == "people" and get_word_text(words, start - 1) in grammar.numbers
    ):
        return None
    verb_index = _find_verb_index(words, start + 1)
    if verb_index is None:
        return None
    is_object_too = pronoun not in NOMINATIVE_PRONOUNS
    is_finite = _has_finite_verb(words, start + 1) or (
        pronoun == "it" and _is_third_person(words[verb_index].text)
    )
    if is_object_too and (not is_finite or _is_object_position(words, start)):
        return None
    return _build_predicate(words, PRONOUN_SUBJECTS.get(pronoun, Subject.OTHER), start, verb_index)


def _parse_noun_clause(words: Sequence[Word], start: int) -> Predicate | None:
    """Parse a clause such as "the queue disappeared" or "and sales rose"."""
    grammar = load_grammar()
    has_determiner = words[start].text in grammar.determiners or words[start].text in grammar.numbers
    follows_conjunction = start == 0 or words[start - 1].text in CLAUSE_CONJUNCTIONS
    if not (has_determiner or follows_conjunction) or _is_object_position(words, start):
        return None
    first_noun_index = start + has_determiner
    for index in range(first_noun_index, min(first_noun_index + MAX_NOUN_PHRASE_WORD_COUNT, len(words))):
        word = words[index].text
        is_noun = is_content_word(word) or (has_determiner and word in {"people", "first"})
        if not is_noun or (not has_determiner and (is_past_tense(word) or is_base_verb(word))):
            return None
        if _has_finite_verb(words, index + 1) and (verb_index := _find_verb_index(words, index + 1)):
            return _build_predicate(words, Subject.OTHER, start, verb_index)
    return None


def _parse_shared_subject(words: Sequence[Word], index: int, main_predicate: Predicate) -> Predicate | None:
    grammar = load_grammar()
    word = words[index].text
    is_past = is_past_tense(word) and main_predicate.tense is not Tense.CONDITIONAL
    if not (is_past or is_base_verb(word)):
        return None
    previous_word = get_word_text(words, index - 1)
    if (previous_word in grammar.adverbs or previous_word in grammar.hesitations) and get_word_text(
        words, index - 2
    ) in grammar.coordinators:
        previous_word = words[index - 2].text
    next_word = get_word_text(words, index + 1)
    has_object = next_word in grammar.determiners or next_word in grammar.object_pronouns
    # Without its commas, a list of actions is a run of verbs that each follow the previous object.
    is_list_item = (
        has_object
        and word not in grammar.auxiliaries
        and is_past == (main_predicate.tense is Tense.PAST)
        and (is_content_word(previous_word) or previous_word in grammar.object_pronouns | grammar.particles)
    )
    if previous_word not in grammar.coordinators and not is_list_item:
        return None
    tense = Tense.PAST if is_past else main_predicate.tense
    is_action = words[index].stem not in _get_stative_stems()
    return Predicate(main_predicate.subject, tense, index, index, is_action, is_subordinate=False)


def _find_verb_index(words: Sequence[Word], start: int) -> int | None:
    """Return the main verb of the verb phrase at `start`, or its auxiliary if it has no other."""
    grammar = load_grammar()
    auxiliary_index = None
    for index in range(start, min(start + MAX_VERB_PREFIX_WORD_COUNT, len(words))):
        word, next_word = words[index].text, get_word_text(words, index + 1)
        if word in FORMS_OF_BE and not next_word.endswith("ing"):
            return index
        if word in grammar.modals or word in grammar.auxiliaries:
            auxiliary_index = index
        elif word in VERB_PREFIX_FILLERS and (
            next_word in VERB_PREFIX_FILLERS or _is_verb(next_word) or next_word in grammar.hesitations
        ):
            continue
        elif is_content_word(word) or word == "like":
            is_object = auxiliary_index is not None and words[auxiliary_index].stem == "have"
            return auxiliary_index if is_object and not _is_verb(word) else index
        elif (
            word not in grammar.adverbs
            and word not in grammar.hesitations
            and word not in {"to", "all", "both"}
        ):
            break
    return auxiliary_index


def _build_predicate(words: Sequence[Word], subject: Subject, start: int, verb_index: int) -> Predicate:
    grammar = load_grammar()
    verb = words[verb_index]
    phrase = {word.text for word in words[start + 1 : verb_index + 1]}
    # "I'd checked" is "I had checked", although the contraction expands to "would".
    if is_past_tense(verb.text) and not (is_base_verb(verb.text) and phrase & grammar.modals):
        tense = Tense.PAST
    elif phrase & grammar.modals:
        tense = Tense.PAST if "could" in phrase and phrase & NEGATIONS else Tense.CONDITIONAL
    else:
        tense = Tense.PAST if phrase & PAST_AUXILIARIES else Tense.PRESENT
    next_word = get_word_text(words, verb_index + 1)
    # "I did the count" and "I got her talking" are actions, unlike "I did well" and "I got a first".
    has_action_verb = (
        verb.stem not in _get_stative_stems()
        or (verb.text in {"did", "got"} and next_word in grammar.object_pronouns)
        or (verb.text == "did" and next_word in grammar.determiners)
    )
    is_action = has_action_verb and not phrase & (NEGATIONS | FORMS_OF_BE)
    # "Where I worked" and "when I joined" give the setting.
    is_action = is_action and get_word_text(words, start - 1) not in SETTING_CONJUNCTIONS
    is_subordinate = start > 0 and (
        words[start - 1].text in grammar.subordinators
        or is_reporting_verb(words[start - 1])
        or get_word_text(words, start - 2) in QUESTION_WORDS
    )
    return Predicate(subject, tense, start, verb_index, is_action, is_subordinate)


def _has_finite_verb(words: Sequence[Word], index: int) -> bool:
    grammar = load_grammar()
    word = get_word_text(words, index)
    if (word in grammar.adverbs and word != "then") or word in {"all", "both"}:
        word = get_word_text(words, index + 1)
    return (
        is_past_tense(word)
        or word in grammar.modals
        or (word in grammar.auxiliaries and word not in NON_FINITE_AUXILIARIES)
    )


def _is_object_position(words: Sequence[Word], index: int) -> bool:
    if index == 0:
        return False
    grammar = load_grammar()
    previous_word = words[index - 1]
    if previous_word.text in grammar.subordinators or is_reporting_verb(previous_word):
        return False
    is_noun = get_word_text(words, index - 2) in grammar.determiners
    is_infinitive = get_word_text(words, index - 2) == "to" and words[index].text == "people"
    return (
        is_infinitive
        or previous_word.text in grammar.prepositions
        or (_is_verb(previous_word.text) and not is_noun)
    )


def _is_third_person(word: str) -> bool:
    return word.endswith("s") and (is_base_verb(word[:-1]) or is_base_verb(word.removesuffix("es")))


def _is_verb(word: str) -> bool:
    return is_past_tense(word) or is_base_verb(word)


@cache
def _get_base_verbs() -> frozenset[str]:
    grammar = load_grammar()
    return grammar.verbs.union(grammar.irregular_verbs.values()) - grammar.auxiliaries


@cache
def _get_stative_stems() -> frozenset[str]:
    grammar = load_grammar()
    return stem_phrases(grammar.stative_verbs | grammar.auxiliaries | grammar.modals)


@cache
def _get_reporting_stems() -> frozenset[str]:
    return stem_phrases(load_grammar().reporting_verbs)
