"""The word lists and verb forms behind the wording checks."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from typing import NamedTuple

from gradlane.analysis.phrase_index import PhraseIndex
from gradlane.content.loader import ContentModel, load_content


class PhraseKind(StrEnum):
    CLICHE = "cliche"
    UNFOCUSED_AIM = "unfocused_aim"
    NEGATIVE_REMARK = "negative_remark"
    BASIC_IT_SKILL = "basic_it_skill"
    PERSONAL_DETAIL = "personal_detail"
    OUTCOME = "outcome"
    VAGUE_WORDING = "vague_wording"
    INFORMAL_WORDING = "informal_wording"
    MISSPELLING = "misspelling"


class Phrase(NamedTuple):
    kind: PhraseKind
    replacement: str | None = None


class OpeningKind(StrEnum):
    DUTY = "duty"
    ASSISTANCE = "assistance"
    OBSERVATION = "observation"


class WeakOpening(ContentModel):
    kind: OpeningKind
    phrases: tuple[str, ...]
    before_verb: str
    before_noun: str


class Verb(NamedTuple):
    base: str
    past: str
    participle: str
    third_person: str


class VerbLists(ContentModel):
    regular: tuple[str, ...]
    irregular: dict[str, tuple[str, str]]
    noun_participles: frozenset[str]
    outcome_verbs: tuple[str, ...]


class Wording(ContentModel):
    phrases: dict[PhraseKind, tuple[str, ...]]
    replacements: dict[PhraseKind, dict[str, str]]
    opening_fillers: frozenset[str]
    function_words: frozenset[str]
    determiners: frozenset[str]
    method_participles: frozenset[str]
    sentence_words: frozenset[str]
    number_words: frozenset[str]
    number_labels: frozenset[str]
    countable_nouns: frozenset[str]
    default_duty_verb: str
    participle_duty_verb: str
    duty_verbs: dict[str, frozenset[str]]


@dataclass(frozen=True, slots=True)
class Lexicon:
    wording: Wording
    phrases: PhraseIndex[Phrase]
    weak_openings: PhraseIndex[WeakOpening]
    verbs_by_form: Mapping[str, Verb]
    noun_participles: frozenset[str]
    outcome_verb_forms: frozenset[str]

    def is_past_tense(self, word: str) -> bool:
        verb = self.verbs_by_form.get(word)
        return word == verb.past if verb else word.endswith("ed") and not word.endswith("eed")


@cache
def load_lexicon() -> Lexicon:
    wording = load_content("writing/wording.yaml", Wording)
    verb_lists = load_content("writing/verbs.yaml", VerbLists)
    openings = load_content("writing/openings.yaml", list[WeakOpening])
    phrases = [(text, Phrase(kind)) for kind, texts in wording.phrases.items() for text in texts]
    for kind, replacements in wording.replacements.items():
        phrases += [(text, Phrase(kind, replacement)) for text, replacement in replacements.items()]
    verbs = [_conjugate_verb(base, verb_lists) for base in (*verb_lists.regular, *verb_lists.irregular)]
    return Lexicon(
        wording=wording,
        phrases=PhraseIndex(phrases),
        weak_openings=PhraseIndex((text, opening) for opening in openings for text in opening.phrases),
        verbs_by_form={form: verb for verb in verbs for form in verb},
        noun_participles=verb_lists.noun_participles,
        outcome_verb_forms=frozenset(
            form for base in verb_lists.outcome_verbs for form in _conjugate_verb(base, verb_lists)
        ),
    )


def _conjugate_verb(base: str, verb_lists: VerbLists) -> Verb:
    ends_in_consonant_y = base.endswith("y") and base[-2] not in "aeiou"
    stem = base.removesuffix("e")
    past = f"{base[:-1]}ied" if ends_in_consonant_y else f"{stem}ed"
    third_person = f"{base[:-1]}ies" if ends_in_consonant_y else f"{base}s"
    if base.endswith(("s", "sh", "ch", "x")):
        third_person = f"{base}es"
    past, participle = verb_lists.irregular.get(base, (past, f"{stem}ing"))
    return Verb(base, past, participle, third_person)
