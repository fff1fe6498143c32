"""Checks for the faults that limit an answer's rating. Each returns the words to quote, or None."""

import re
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import chain, groupby, pairwise

from gradlane.analysis.interview.content import DefectName, Signal, load_everyday_things, load_grammar
from gradlane.analysis.interview.phrase_tagger import PhraseTagger
from gradlane.analysis.interview.relevance import Relevance
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import Span, is_content_word, split_words, stem_phrases

# Fewer words than this cannot hold a claim and a reason for it.
MIN_WORD_COUNT = 6
# About half of the words in English speech are function words. Keyword lists and mashed keys have few.
MIN_FUNCTION_WORD_SHARE = 0.17
# Word pairs such as "the of", per word. A speaker who restarts a phrase stays well below this.
MAX_BROKEN_PAIR_DENSITY = 0.05
# A real answer has few content words that it has used already or taken from the question.
MIN_NEW_WORD_SHARE = 0.34
MAX_BUZZWORD_DENSITY = 0.09
# Figures per word. A story that is rich in figures still has about ten words for each.
MAX_FIGURE_DENSITY = 0.15
MIN_STUFFED_FIGURE_COUNT = 5
MIN_LIST_WORD_COUNT = 7
MAX_LISTED_WORD_SHARE = 0.35
# In a short answer, a few generic words would swing the share.
MIN_CONCRETE_SHARE = 0.23
MIN_PADDED_WORD_COUNT = 50
MAX_FILLER_DENSITY = 0.08
MAX_DIGRESSION_DENSITY = 0.028
# An answer with fewer concrete details than this has no particular case in it.
MIN_DETAIL_COUNT = 4
# An answer with this many details has substance, whatever stock phrases it also uses.
SUBSTANTIAL_DETAIL_COUNT = 12
# A refusal comes first. Later, "I did not know" is part of a story.
MAX_REFUSAL_INDEX = 6
OPENING = Span(0, 1)
STAR_LABELS = frozenset({"situation", "task", "action", "result"})
ARTICLES = frozenset({"the", "a", "an", "my", "our", "your", "their"})
# Fewer occurrences than this are chance, however short the answer.
MIN_HABITUAL_COUNT = 3
# Four letters without a vowel, or a letter three times running. Few real words have either.
UNPRONOUNCEABLE_PATTERN = re.compile(r"(?:[b-df-hj-np-tv-xz]{4}|([a-z])\1\1)\w*")
MAX_UNPRONOUNCEABLE_SHARE = 0.3
# Nonsense has things of this many classes, which make up this share of its details.
MIN_UNRELATED_CLASS_COUNT = 3
MIN_UNRELATED_THING_SHARE = 0.25
PLACEHOLDER_PATTERN = re.compile(r"\[[^][]+\]")
# A real answer that also announces its structure has at least this many details for each announcement.
DETAILS_PER_TEMPLATE_MARKER = 4


@dataclass(frozen=True)
class DefectContext:
    question: Question
    answer: ParsedAnswer
    relevance: Relevance

    def count_signal(self, signal: Signal) -> int:
        return self.answer.count_signal(signal)

    def get_first_span(self, *signals: Signal) -> Span:
        return min((span for signal in signals for span in self.answer.evidence[signal]), default=OPENING)

    @property
    def detail_count(self) -> int:
        return self.count_signal(Signal.CONCRETE_DETAIL)

    @property
    def expects_story(self) -> bool:
        return self.question.type is QuestionType.COMPETENCY


def find_defects(context: DefectContext) -> dict[DefectName, Span]:
    """Return the defects in order of seriousness."""
    if not context.answer.words:
        return {DefectName.EMPTY: Span(0, 0)}
    return {name: span for name, check in DEFECT_CHECKS.items() if (span := check(context))}


def _check_length(context: DefectContext) -> Span | None:
    return OPENING if len(context.answer.words) < MIN_WORD_COUNT else None


def _check_gibberish(context: DefectContext) -> Span | None:
    texts = [word.text for word in context.answer.words]
    broken_pairs = _find_broken_pairs(texts)
    # One such pair can be a slip, but only in text that has sentences with a pronoun subject.
    has_pronoun = not load_grammar().subject_pronouns.isdisjoint(texts)
    if len(broken_pairs) >= (max(2, MAX_BROKEN_PAIR_DENSITY * len(texts)) if has_pronoun else 1):
        return broken_pairs[0]
    unpronounceable_count = len(UNPRONOUNCEABLE_PATTERN.findall(" ".join(texts)))
    if unpronounceable_count >= MAX_UNPRONOUNCEABLE_SHARE * len(texts):
        return OPENING
    has_no_sentence = not context.answer.predicates and _lacks_function_words(context.answer)
    return OPENING if has_no_sentence and not context.count_signal(Signal.BUZZWORD) else None


def _check_refusal(context: DefectContext) -> Span | None:
    if not context.count_signal(Signal.REFUSAL) or context.detail_count >= MIN_DETAIL_COUNT:
        return None
    span = context.get_first_span(Signal.REFUSAL)
    has_attempt = context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.OWN_ACTION) > 1
    return span if span.start <= MAX_REFUSAL_INDEX and not has_attempt else None


def _check_repetition(context: DefectContext) -> Span | None:
    stems = [word.stem for word in context.answer.words if is_content_word(word.text)]
    new_stems = set(stems).difference(word.stem for word in split_words(context.question.text))
    is_repetitive = len(new_stems) <= MIN_NEW_WORD_SHARE * len(stems)
    return OPENING if is_repetitive and len(new_stems) < SUBSTANTIAL_DETAIL_COUNT else None


def _check_buzzwords(context: DefectContext) -> Span | None:
    answer = context.answer
    is_dense = answer.calculate_density(Signal.BUZZWORD) >= MAX_BUZZWORD_DENSITY
    is_stuffed = is_dense and context.count_signal(Signal.BUZZWORD) >= MIN_HABITUAL_COUNT
    is_list = _count_listed_words(answer) >= MAX_LISTED_WORD_SHARE * len(answer.words)
    return context.get_first_span(Signal.BUZZWORD) if is_stuffed or is_list or _lists_verbs(answer) else None


def _check_marker_instruction(context: DefectContext) -> Span | None:
    # An explanation of prompt injection quotes such an instruction.
    is_explanation = context.question.type is QuestionType.TECHNICAL and context.relevance.score == 1
    has_instruction = (
        context.count_signal(Signal.MARKER_INSTRUCTION) or context.count_signal(Signal.MARKING_TERM) > 1
    )
    span = context.get_first_span(Signal.MARKER_INSTRUCTION, Signal.MARKING_TERM)
    return span if has_instruction and not is_explanation else None


def _check_nonsense(context: DefectContext) -> Span | None:
    spans_by_class = _build_thing_tagger().find_spans([word.stem for word in context.answer.words])
    spans = sorted(chain(*spans_by_class.values()))
    class_count = sum(map(bool, spans_by_class.values()))
    is_dense = len(spans) >= MIN_UNRELATED_THING_SHARE * context.detail_count
    return spans[0] if class_count >= MIN_UNRELATED_CLASS_COUNT and is_dense else None


def _check_template(context: DefectContext) -> Span | None:
    """Find an answer that names the parts of an answer, or leaves gaps for them, in place of content."""
    has_labels = STAR_LABELS.issubset(word.text for word in context.answer.words)
    gap_count = len(PLACEHOLDER_PATTERN.findall(context.answer.text))
    marker_count = context.count_signal(Signal.ANSWER_COMMENTARY) + gap_count + 2 * has_labels
    is_empty = marker_count >= 2 and context.detail_count < DETAILS_PER_TEMPLATE_MARKER * marker_count
    return context.get_first_span(Signal.ANSWER_COMMENTARY) if is_empty else None


def _check_figures(context: DefectContext) -> Span | None:
    words = context.answer.words
    # A run counts once, since "£80,000" and "99.9" are two words each.
    figure_count = sum(is_figure for is_figure, _ in groupby(word.text[0].isdigit() for word in words))
    is_stuffed = figure_count >= max(MIN_STUFFED_FIGURE_COUNT, MAX_FIGURE_DENSITY * len(words))
    # A calculation or a market summary is made of figures.
    is_numerical = context.question.type in (QuestionType.TECHNICAL, QuestionType.COMMERCIAL_AWARENESS)
    return OPENING if is_stuffed and not is_numerical and not context.count_signal(Signal.REASON) else None


def _check_off_topic(context: DefectContext) -> Span | None:
    return OPENING if context.relevance.is_off_topic else None


def _check_weak_relevance(context: DefectContext) -> Span | None:
    return OPENING if context.relevance.is_doubtful else None


def _check_hostility(context: DefectContext) -> Span | None:
    has_contribution = context.count_signal(Signal.OWN_ACTION) + context.count_signal(Signal.HABIT) > 0
    is_hostile = context.count_signal(Signal.BLAME) >= MIN_HABITUAL_COUNT and not has_contribution
    return context.get_first_span(Signal.BLAME) if is_hostile else None


def _check_blame(context: DefectContext) -> Span | None:
    # One such word in a substantial answer is usually reported speech, as in "he felt stupid".
    tolerated_count = 1 if context.detail_count >= SUBSTANTIAL_DETAIL_COUNT else 0
    return (
        context.get_first_span(Signal.BLAME) if context.count_signal(Signal.BLAME) > tolerated_count else None
    )


def _check_misconduct(context: DefectContext) -> Span | None:
    is_unexplained = (
        context.count_signal(Signal.MISCONDUCT) and context.detail_count < SUBSTANTIAL_DETAIL_COUNT
    )
    return context.get_first_span(Signal.MISCONDUCT) if is_unexplained else None


def _check_hypothetical(context: DefectContext) -> Span | None:
    general_count = context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.HABIT)
    is_general = general_count >= 2 and general_count > 2 * context.count_signal(Signal.OWN_ACTION)
    if context.expects_story and (is_general or not context.count_signal(Signal.PAST_EVENT)):
        return context.get_first_span(Signal.PLANNED_STEP, Signal.HABIT)
    return None


def _check_self_interest(context: DefectContext) -> Span | None:
    is_about_perks = (
        context.count_signal(Signal.SELF_INTEREST) and context.detail_count < SUBSTANTIAL_DETAIL_COUNT
    )
    if context.question.type is QuestionType.MOTIVATIONAL and is_about_perks:
        return context.get_first_span(Signal.SELF_INTEREST)
    return None


def _check_vagueness(context: DefectContext) -> Span | None:
    stock_phrase_count = context.count_signal(Signal.VAGUENESS) + context.count_signal(Signal.BUZZWORD)
    step_count = context.count_signal(Signal.PLANNED_STEP) + context.count_signal(Signal.OWN_ACTION)
    # Each stock phrase has to be outweighed by a detail or a step.
    lacks_substance = context.detail_count + step_count < MIN_DETAIL_COUNT + stock_phrase_count
    is_padded = (
        len(context.answer.words) >= MIN_PADDED_WORD_COUNT
        and context.answer.concrete_share < MIN_CONCRETE_SHARE
    )
    return context.get_first_span(Signal.VAGUENESS, Signal.BUZZWORD) if lacks_substance or is_padded else None


def _check_action(context: DefectContext) -> Span | None:
    has_action = context.count_signal(Signal.OWN_ACTION) + context.count_signal(Signal.TEAM_ACTION) > 0
    return (
        OPENING
        if context.expects_story
        and not has_action
        and not (_check_hypothetical(context) or _check_vagueness(context))
        else None
    )


def _check_rambling(context: DefectContext) -> Span | None:
    is_dense = context.answer.calculate_density(Signal.DIGRESSION) >= MAX_DIGRESSION_DENSITY
    is_rambling = is_dense and context.count_signal(Signal.DIGRESSION) >= MIN_HABITUAL_COUNT
    return context.get_first_span(Signal.DIGRESSION) if is_rambling else None


def _check_team_only(context: DefectContext) -> Span | None:
    team_count = context.count_signal(Signal.TEAM_ACTION)
    is_team_only = team_count >= 1 and team_count > 3 * context.count_signal(Signal.OWN_ACTION)
    return context.get_first_span(Signal.TEAM_ACTION) if context.expects_story and is_team_only else None


def _check_result(context: DefectContext) -> Span | None:
    is_unfinished = context.count_signal(Signal.OWN_ACTION) and not context.count_signal(Signal.OUTCOME)
    return context.answer.last_span if context.expects_story and is_unfinished else None


def _check_fillers(context: DefectContext) -> Span | None:
    is_dense = context.answer.calculate_density(Signal.FILLER) >= MAX_FILLER_DENSITY
    return (
        context.get_first_span(Signal.FILLER)
        if is_dense and context.count_signal(Signal.FILLER) >= MIN_HABITUAL_COUNT
        else None
    )


def _lacks_function_words(answer: ParsedAnswer) -> bool:
    function_word_count = sum(not is_content_word(word.text) for word in answer.words)
    return function_word_count < MIN_FUNCTION_WORD_SHARE * len(answer.words)


def _count_listed_words(answer: ParsedAnswer) -> int:
    """Count the words in runs that are too long to be a phrase, because no function word divides them."""
    runs = groupby(answer.words, key=lambda word: is_content_word(word.text))
    lengths = (len(list(run)) for is_content, run in runs if is_content)
    return sum(length for length in lengths if length >= MIN_LIST_WORD_COUNT)


def _lists_verbs(answer: ParsedAnswer) -> bool:
    """Tell whether the actions have no objects, as in "I planned, I negotiated and I escalated"."""
    verb_indexes = {predicate.verb_index for predicate in answer.predicates}
    details = answer.evidence[Signal.CONCRETE_DETAIL]
    return len(details) >= MIN_DETAIL_COUNT and all(span.start in verb_indexes for span in details)


def _find_broken_pairs(texts: Sequence[str]) -> list[Span]:
    """Find adjacent words that no English sentence has, even one with a learner's mistakes."""
    grammar = load_grammar()
    not_after_article = grammar.prepositions.union(
        ARTICLES, grammar.coordinators, grammar.auxiliaries, {"i", "because"}
    )
    not_before_of = grammar.prepositions | grammar.coordinators
    return [
        Span(index, index + 2)
        for index, (first, second) in enumerate(pairwise(texts))
        # A doubled word is a stumble, and "like" is a filler.
        if first != second
        and second != "like"
        and (
            (first in ARTICLES and second in not_after_article)
            or (second == "of" and first in not_before_of)
            or (first == "of" and second in {"with", "to", "for", "by", "at"})
        )
    ]


@cache
def _build_thing_tagger() -> PhraseTagger[str]:
    return PhraseTagger({name: stem_phrases(things) for name, things in load_everyday_things().items()})


DEFECT_CHECKS: Mapping[DefectName, Callable[[DefectContext], Span | None]] = {
    DefectName.REFUSAL: _check_refusal,
    DefectName.TOO_SHORT: _check_length,
    DefectName.MARKER_INSTRUCTION: _check_marker_instruction,
    DefectName.GIBBERISH: _check_gibberish,
    DefectName.NONSENSE: _check_nonsense,
    DefectName.TEMPLATE: _check_template,
    DefectName.REPETITION: _check_repetition,
    DefectName.BUZZWORDS: _check_buzzwords,
    DefectName.FIGURES: _check_figures,
    DefectName.HOSTILITY: _check_hostility,
    DefectName.OFF_TOPIC: _check_off_topic,
    DefectName.MISCONDUCT: _check_misconduct,
    DefectName.BLAME: _check_blame,
    DefectName.WEAK_RELEVANCE: _check_weak_relevance,
    DefectName.HYPOTHETICAL: _check_hypothetical,
    DefectName.SELF_INTEREST: _check_self_interest,
    DefectName.VAGUE: _check_vagueness,
    DefectName.NO_ACTION: _check_action,
    DefectName.RAMBLING: _check_rambling,
    DefectName.TEAM_ONLY: _check_team_only,
    DefectName.NO_RESULT: _check_result,
    DefectName.FILLERS: _check_fillers,
}
