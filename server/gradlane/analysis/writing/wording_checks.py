"""Checks on wording that apply to any prose."""

from collections.abc import Callable, Sequence

from gradlane.analysis.writing.fixes import Finding
from gradlane.analysis.writing.lexicon import PhraseKind
from gradlane.analysis.writing.rewrites import (
    EXAMPLE_BULLET,
    capitalize_first_letter,
    correct_wording,
    get_first_sentence,
    rewrite_as_action,
)
from gradlane.analysis.writing.statements import Statement, parse_statement, split_sentences

# One slip is forgivable, and a fault that appears this often is a habit that costs the whole penalty.
HABIT_OCCURRENCE_COUNT = 3
# A line this short, such as "Data cleaning", is one keyword of a vertical list.
MAX_KEYWORD_WORD_COUNT = 2


def calculate_habit_severity(occurrence_count: int) -> float:
    return min(occurrence_count / HABIT_OCCURRENCE_COUNT, 1)


def check_phrases(
    check_id: str, kind: PhraseKind, statements: Sequence[Statement], rewrite: Callable[[str], str]
) -> Finding | None:
    """Report the phrases of `kind`. `rewrite` receives the sentence that holds the first of them."""
    matches = [
        (statement, match)
        for statement in statements
        for match in statement.phrases
        if match.value.kind is kind
    ]
    if not matches:
        return None
    statement, match = matches[0]
    highlight = statement.get_text(match.start, match.end)
    sentences = split_sentences(statement.text)
    quote = next((sentence for sentence in sentences if highlight in sentence), statement.text)
    return Finding(
        check_id,
        rewrite=rewrite(quote),
        quote=quote,
        highlight=highlight,
        severity=calculate_habit_severity(len(matches)),
        occurrence_count=len(matches),
    )


def check_cliches(statements: Sequence[Statement], replacement: str) -> Finding | None:
    return check_phrases("cliches", PhraseKind.CLICHE, statements, lambda _: replacement)


def check_misspellings(statements: Sequence[Statement]) -> Finding | None:
    return check_phrases("misspellings", PhraseKind.MISSPELLING, statements, _correct_sentence)


def check_informal_wording(statements: Sequence[Statement]) -> Finding | None:
    return check_phrases("informal_wording", PhraseKind.INFORMAL_WORDING, statements, _correct_sentence)


def check_vague_wording(statements: Sequence[Statement]) -> Finding | None:
    imprecise_statements = [statement for statement in statements if not statement.has_quantity]
    return check_phrases("vague_wording", PhraseKind.VAGUE_WORDING, imprecise_statements, _rewrite_precisely)


def check_negative_remarks(statements: Sequence[Statement]) -> Finding | None:
    rewrite = "Delete this, or replace it with [something that went well]."
    return check_phrases("negative_remarks", PhraseKind.NEGATIVE_REMARK, statements, lambda _: rewrite)


def check_keyword_list(statements: Sequence[Statement], replacement: str = EXAMPLE_BULLET) -> Finding | None:
    """Report a part that is mostly keyword lists. One list among sentences is an ordinary list of tools."""
    keyword_lists = [
        statement
        for statement in statements
        if statement.is_keyword_list
        or (statement.word_count <= MAX_KEYWORD_WORD_COUNT and not statement.has_action_verb)
    ]
    keyword_count = sum(statement.word_count for statement in keyword_lists)
    if keyword_count * 2 <= sum(statement.word_count for statement in statements):
        return None
    return Finding("keyword_list", rewrite=replacement, quote=get_first_sentence(keyword_lists[0]).text)


def _rewrite_precisely(sentence: str) -> str:
    return f"{rewrite_as_action(parse_statement(sentence))}."


def _correct_sentence(sentence: str) -> str:
    return capitalize_first_letter(correct_wording(sentence)) or EXAMPLE_BULLET
