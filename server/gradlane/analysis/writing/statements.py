"""Analyses one bullet, sentence or paragraph once, for every check to read."""

import re
import textwrap
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import compress, count

from gradlane.analysis.phrase_index import PhraseMatch, get_character_span, split_lowercase_tokens
from gradlane.analysis.writing.lexicon import Lexicon, Phrase, PhraseKind, WeakOpening, load_lexicon

YEAR_PATTERN = re.compile(r"\b(?:19[6-9]|20[0-4])\d\b")
SENTENCE_BREAK_PATTERN = re.compile(
    r"""
    [ ] (?<= [\w)%+\#]{2} [.!?] [ ] )       # a space after a full stop, but not after an initial or "e.g."
    (?<! (?:Dr|Mr|Ms|St) \. [ ] ) [ ]* (?= [A-Z] )
    """,
    re.VERBOSE,
)

# A shorter line names a skill without showing it in use.
MIN_EVIDENCE_WORD_COUNT = 4
# A shorter line can lack function words and still be a sentence: "Built three Python tools".
MIN_KEYWORD_LIST_WORD_COUNT = 8
# A line with an action or a figure gets more benefit of the doubt.
MIN_FACTUAL_KEYWORD_LIST_WORD_COUNT = 22
# English prose is about 30% function words, and terse bullets are above 10%.
MAX_KEYWORD_LIST_FUNCTION_WORD_SHARE = 0.06
# "...that the partner adopted": the verb of a relative clause comes within this many tokens.
RELATIVE_CLAUSE_TOKEN_COUNT = 4
MAX_CLAUSE_TOKEN_COUNT = 16
# About 80 words. It bounds the length of a quote and the cost of a rewrite.
MAX_SENTENCE_LENGTH = 500
CLAUSE_OPENERS = frozenset({"that", "which", "whom", ";", ",", "from"})


# Not frozen: a CV makes dozens of these, and frozen dataclasses are several times slower to build.
@dataclass(slots=True)
class Statement:
    text: str
    tokens: Sequence[str]
    word_count: int
    phrases: Sequence[PhraseMatch[Phrase]]
    # The index of the first token after fillers such as "I was also".
    opening_index: int
    weak_opening: PhraseMatch[WeakOpening] | None
    has_action_verb: bool
    has_quantity: bool
    has_outcome: bool
    is_keyword_list: bool

    @property
    def opening_word(self) -> str:
        return self.tokens[self.opening_index] if self.tokens else ""

    @property
    def is_evidence(self) -> bool:
        """Tell whether a skill named here is shown in use, rather than listed or boasted of."""
        is_boast = not self.has_quantity and bool(self.find_phrases(PhraseKind.CLICHE))
        return self.word_count >= MIN_EVIDENCE_WORD_COUNT and not self.is_keyword_list and not is_boast

    @property
    def is_first_person(self) -> bool:
        return bool(self.tokens) and self.tokens[0] in ("i", "my")

    def find_phrases(self, kind: PhraseKind) -> list[PhraseMatch[Phrase]]:
        return [match for match in self.phrases if match.value.kind is kind] if self.phrases else []

    def get_text(self, start: int, end: int) -> str:
        """Return `tokens[start:end]` as the user wrote them."""
        start_offset, end_offset = get_character_span(self.text, start, end)
        return self.text[start_offset:end_offset]


def parse_statement(text: str) -> Statement:
    lexicon = load_lexicon()
    tokens = split_lowercase_tokens(text)
    word_count = len(text.split())
    phrases = lexicon.phrases.find_matches(tokens)
    opening_index, weak_opening = _find_opening(tokens, lexicon)
    is_passive = "was" in tokens[:opening_index] or "am" in tokens[:opening_index]
    has_action_verb = not (weak_opening or is_passive) and _is_action_verb(tokens[opening_index:], lexicon)
    has_quantity = _has_quantity(tokens, lexicon)
    is_keyword_list = _is_keyword_list(tokens, word_count, has_action_verb or has_quantity, lexicon)
    has_quantity = has_quantity and not is_keyword_list
    has_cliche = bool(phrases) and any(match.value.kind is PhraseKind.CLICHE for match in phrases)
    # Without a plain action or a figure, "improve" or "which" is as likely to be a boast, a wish or an aside.
    can_state_outcome = has_quantity or (has_action_verb and not has_cliche and not is_keyword_list)
    return Statement(
        text=text,
        tokens=tokens,
        word_count=word_count,
        phrases=phrases,
        opening_index=opening_index,
        weak_opening=weak_opening,
        has_action_verb=has_action_verb,
        has_quantity=has_quantity,
        has_outcome=can_state_outcome and ("%" in text or _has_outcome(tokens, phrases, lexicon)),
        is_keyword_list=is_keyword_list,
    )


def split_sentences(text: str) -> list[str]:
    """Split `text` into sentences. Text without full stops is cut at `MAX_SENTENCE_LENGTH`."""
    sentences: list[str] = []
    for sentence in SENTENCE_BREAK_PATTERN.split(text.strip()):
        is_too_long = len(sentence) > MAX_SENTENCE_LENGTH
        sentences += (
            textwrap.wrap(sentence, MAX_SENTENCE_LENGTH, expand_tabs=False, replace_whitespace=False)
            if is_too_long
            else [sentence]
        )
    return [sentence for sentence in sentences if sentence]


def _find_opening(tokens: Sequence[str], lexicon: Lexicon) -> tuple[int, PhraseMatch[WeakOpening] | None]:
    for index, token in enumerate(tokens):
        if weak_opening := lexicon.weak_openings.match_at(tokens, index):
            return index, weak_opening
        if token not in lexicon.wording.opening_fillers:
            return index, None
    return 0, None


def _is_action_verb(tokens: Sequence[str], lexicon: Lexicon) -> bool:
    """Tell whether `tokens` start with a finite verb that has something after it."""
    if len(tokens) < 2:
        return False
    verb = lexicon.verbs_by_form.get(tokens[0])
    return tokens[0] != verb.participle if verb else lexicon.is_past_tense(tokens[0])


def _is_keyword_list(tokens: Sequence[str], word_count: int, has_fact: bool, lexicon: Lexicon) -> bool:
    if word_count < (MIN_FACTUAL_KEYWORD_LIST_WORD_COUNT if has_fact else MIN_KEYWORD_LIST_WORD_COUNT):
        return False
    function_word_count = sum(map(lexicon.wording.function_words.__contains__, tokens))
    return function_word_count <= word_count * MAX_KEYWORD_LIST_FUNCTION_WORD_SHARE


def _find_indexes(tokens: Sequence[str], words: frozenset[str]) -> Iterator[int]:
    return compress(count(), map(words.__contains__, tokens))


def _has_quantity(tokens: Sequence[str], lexicon: Lexicon) -> bool:
    if not lexicon.wording.number_words.isdisjoint(tokens):
        return True
    # Digits sort before letters, so a comparison finds the numbers without a method call for each token.
    for index in [index for index, token in enumerate(tokens) if "0" <= token < ":"]:
        is_label = index > 0 and tokens[index - 1] in lexicon.wording.number_labels
        is_degree_class = ":" in tokens[max(index - 1, 0) : index + 2] and tokens[index] in ("1", "2")
        if not (is_label or is_degree_class or YEAR_PATTERN.fullmatch(tokens[index])):
            return True
    return False


def _has_outcome(tokens: Sequence[str], phrases: Sequence[PhraseMatch[Phrase]], lexicon: Lexicon) -> bool:
    for index in _find_indexes(tokens, lexicon.outcome_verb_forms):
        # "To improve sales" is an aim. It is a result only with a figure.
        is_aim = index > 0 and tokens[index - 1] == "to"
        if not is_aim or _has_quantity(tokens[index : index + MAX_CLAUSE_TOKEN_COUNT], lexicon):
            return True
    return any(match.value.kind is PhraseKind.OUTCOME for match in phrases) or any(
        _starts_result_clause(tokens[index], tokens[index + 1 : index + MAX_CLAUSE_TOKEN_COUNT], lexicon)
        for index in _find_indexes(tokens[:-1], CLAUSE_OPENERS)
    )


def _starts_result_clause(opener: str, clause: Sequence[str], lexicon: Lexicon) -> bool:
    if opener == "from":  # "from 62% to 91%"
        return clause[0][0].isdigit() and not YEAR_PATTERN.fullmatch(clause[0]) and "to" in clause
    if opener == ",":  # ", removing 640 duplicates", but not a list such as ", cleaning and filing"
        if not clause[0].endswith("ing") or clause[0] in lexicon.wording.method_participles:
            return False
        is_list = {",", "and"} & set(clause[:RELATIVE_CLAUSE_TOKEN_COUNT])
        return _has_quantity(clause, lexicon) or (
            len(clause) > 2 and clause[1] in lexicon.wording.determiners and not is_list
        )
    return any(lexicon.is_past_tense(word) for word in clause[:RELATIVE_CLAUSE_TOKEN_COUNT])
