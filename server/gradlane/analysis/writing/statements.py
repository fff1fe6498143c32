"""Analyses one bullet, sentence or paragraph once, for every check to read."""

import re
import textwrap
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from gradlane.analysis.matching.skills import find_skills_in_tokens
from gradlane.analysis.phrase_index import PhraseMatch, get_character_span, split_lowercase_tokens
from gradlane.analysis.writing.lexicon import Lexicon, Phrase, PhraseKind, WeakOpening, load_lexicon

YEARS = frozenset(map(str, range(1960, 2050)))
# The word boundary is tested after the digits, because a pattern that starts with one is scanned slowly.
YEAR_PATTERN = re.compile(r"(?:19[6-9]|20[0-4])(?<!\w...)\d\b")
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
    has_cliche: bool
    is_keyword_list: bool
    # Whether a skill named here is shown in use, rather than listed or boasted of.
    is_evidence: bool
    is_first_person: bool

    @property
    def opening_word(self) -> str:
        return self.tokens[self.opening_index] if self.tokens else ""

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
    has_action_verb = not weak_opening and _has_action_verb(tokens, opening_index, lexicon)
    has_quantity = _has_quantity(tokens, lexicon)
    is_keyword_list = _is_keyword_list(tokens, word_count, has_action_verb or has_quantity, lexicon)
    has_quantity = has_quantity and not is_keyword_list
    has_cliche = bool(phrases) and any(match.value.kind is PhraseKind.CLICHE for match in phrases)
    # Without a plain action or a figure, "improve" or "which" is as likely to be a boast, a wish or an aside.
    can_state_outcome = has_quantity or (has_action_verb and not has_cliche and not is_keyword_list)
    is_boast = has_cliche and not has_quantity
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
        has_cliche=has_cliche,
        is_keyword_list=is_keyword_list,
        is_evidence=word_count >= MIN_EVIDENCE_WORD_COUNT and not is_keyword_list and not is_boast,
        is_first_person=bool(tokens) and tokens[0] in ("i", "my"),
    )


def find_statement_skills(statements: Iterable[Statement], other_texts: Iterable[str] = ()) -> list[str]:
    """Return the skills that `statements` and then `other_texts` mention, each read as one line."""
    texts: list[str] = []
    tokens: list[str] = []
    for statement in statements:
        texts.append(statement.text)
        tokens += statement.tokens
        tokens.append("\n")
    other_text = "\n".join(other_texts)
    return find_skills_in_tokens("\n".join([*texts, other_text]), tokens + split_lowercase_tokens(other_text))


def split_sentences(text: str) -> list[str]:
    """Split `text` into sentences. Text without full stops is cut at `MAX_SENTENCE_LENGTH`."""
    text = text.strip()
    if len(text) <= MAX_SENTENCE_LENGTH and ". " not in text and "! " not in text and "? " not in text:
        return [text] if text else []
    sentences: list[str] = []
    for sentence in SENTENCE_BREAK_PATTERN.split(text):
        if len(sentence) > MAX_SENTENCE_LENGTH:
            sentences += textwrap.wrap(
                sentence, MAX_SENTENCE_LENGTH, expand_tabs=False, replace_whitespace=False
            )
        elif sentence:
            sentences.append(sentence)
    return sentences


def _find_opening(tokens: Sequence[str], lexicon: Lexicon) -> tuple[int, PhraseMatch[WeakOpening] | None]:
    for index, token in enumerate(tokens):
        if weak_opening := lexicon.weak_openings.match_at(tokens, index):
            return index, weak_opening
        if token not in lexicon.wording.opening_fillers:
            return index, None
    return 0, None


def _has_action_verb(tokens: Sequence[str], index: int, lexicon: Lexicon) -> bool:
    """Tell whether the token at `index` is a finite verb in the active voice with something after it."""
    if len(tokens) < index + 2 or (index and ("was" in tokens[:index] or "am" in tokens[:index])):
        return False
    word = tokens[index]
    verb = lexicon.verbs_by_form.get(word)
    return word != verb.participle if verb else lexicon.is_past_tense(word)


def _is_keyword_list(tokens: Sequence[str], word_count: int, has_fact: bool, lexicon: Lexicon) -> bool:
    if word_count < (MIN_FACTUAL_KEYWORD_LIST_WORD_COUNT if has_fact else MIN_KEYWORD_LIST_WORD_COUNT):
        return False
    function_word_count = sum(map(lexicon.wording.function_words.__contains__, tokens))
    return function_word_count <= word_count * MAX_KEYWORD_LIST_FUNCTION_WORD_SHARE


def _has_quantity(tokens: Sequence[str], lexicon: Lexicon) -> bool:
    if not lexicon.wording.number_words.isdisjoint(tokens):
        return True
    for index, token in enumerate(tokens):
        # Digits sort before letters, so a comparison finds the numbers without a method call for each token.
        if token < ":" and token >= "0" and token not in YEARS:
            is_label = index > 0 and tokens[index - 1] in lexicon.wording.number_labels
            is_degree_class = token in ("1", "2") and ":" in tokens[max(index - 1, 0) : index + 2]
            if not (is_label or is_degree_class):
                return True
    return False


def _has_outcome(tokens: Sequence[str], phrases: Sequence[PhraseMatch[Phrase]], lexicon: Lexicon) -> bool:
    outcome_verb_forms, last_index = lexicon.outcome_verb_forms, len(tokens) - 1
    for index, token in enumerate(tokens):
        if token in outcome_verb_forms:
            # "To improve sales" is an aim. It is a result only with a figure.
            is_aim = index > 0 and tokens[index - 1] == "to"
            if not is_aim or _has_quantity(tokens[index : index + MAX_CLAUSE_TOKEN_COUNT], lexicon):
                return True
        elif token in CLAUSE_OPENERS and index < last_index:
            clause = tokens[index + 1 : index + MAX_CLAUSE_TOKEN_COUNT]
            if _starts_result_clause(token, clause, lexicon):
                return True
    return bool(phrases) and any(match.value.kind is PhraseKind.OUTCOME for match in phrases)


def _starts_result_clause(opener: str, clause: Sequence[str], lexicon: Lexicon) -> bool:
    if opener == "from":  # "from 62% to 91%"
        return clause[0][0].isdigit() and clause[0] not in YEARS and "to" in clause
    if opener == ",":  # ", removing 640 duplicates", but not a list such as ", cleaning and filing"
        if not clause[0].endswith("ing") or clause[0] in lexicon.wording.method_participles:
            return False
        is_list = {",", "and"} & set(clause[:RELATIVE_CLAUSE_TOKEN_COUNT])
        return _has_quantity(clause, lexicon) or (
            len(clause) > 2 and clause[1] in lexicon.wording.determiners and not is_list
        )
    return any(map(lexicon.is_past_tense, clause[:RELATIVE_CLAUSE_TOKEN_COUNT]))
