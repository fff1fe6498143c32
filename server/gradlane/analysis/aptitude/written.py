"""Turns the written banks into questions, and selects those of one test."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence, Set
from dataclasses import dataclass
from functools import cache
from hashlib import sha256
from itertools import chain, zip_longest
from random import Random

from gradlane.analysis.aptitude import banks
from gradlane.analysis.aptitude.questions import AptitudeType, PassageStimulus, Question

QUESTION_ID_LENGTH = 12


@dataclass(frozen=True)
class Selection:
    questions: list[Question]
    # What the user has seen since the bank was last used up, including `questions`.
    seen_ids: set[str]


def select_questions(
    bank: Sequence[Question], count: int, seen_ids: Set[str], topic: str | None, random: Random
) -> Selection:
    """Select unseen questions, those of `topic` first. Seen ones return only when none is left."""
    unseen = [question for question in bank if question.id not in seen_ids]
    selected = _rank_candidates(unseen, topic, random)[:count]
    if len(selected) < count:
        seen = [question for question in bank if question.id in seen_ids]
        selected += _rank_candidates(seen, topic, random)[: count - len(selected)]
        seen_ids = set()

    sections = list(dict.fromkeys(question.section for question in bank))
    ordered = sorted(_shuffle_by_passage(selected, random), key=lambda item: sections.index(item.section))
    return Selection(ordered, {*seen_ids, *(question.id for question in selected)})


def _rank_candidates(questions: Sequence[Question], topic: str | None, random: Random) -> list[Question]:
    """Alternate between subtests or situational topics, taking a passage's questions together."""
    strata = _group_by(_shuffle_by_passage(questions, random), _get_stratum)
    alternated = [question for question in chain(*zip_longest(*strata)) if question is not None]
    return sorted(alternated, key=lambda question: question.topic != topic)


def _get_stratum(question: Question) -> str | None:
    # One verbal passage covers several topics, so alternating them would split the passages.
    return question.topic if question.stimulus is None else question.section


def _shuffle_by_passage(questions: Sequence[Question], random: Random) -> list[Question]:
    return list(chain(*_group_by(random.sample(questions, len(questions)), _get_passage_key)))


def _get_passage_key(question: Question) -> str:
    return question.stimulus.text if isinstance(question.stimulus, PassageStimulus) else question.id


def _group_by(
    questions: Iterable[Question], get_key: Callable[[Question], str | None]
) -> list[list[Question]]:
    groups = defaultdict(list)
    for question in questions:
        groups[get_key(question)].append(question)
    return list(groups.values())


@cache
def load_written_questions() -> dict[AptitudeType, list[Question]]:
    return {
        AptitudeType.CRITICAL_THINKING: _build_critical_thinking_questions(),
        AptitudeType.VERBAL: _build_verbal_questions(),
        AptitudeType.SJT: _build_situational_questions(),
    }


def _build_critical_thinking_questions() -> list[Question]:
    return [
        _build_statement_question(
            item,
            subtest,
            PassageStimulus(title=None, text=passage.text),
            banks.Topic(id=subtest.topic, label=subtest.label),
            section=subtest.label,
        )
        for subtest in banks.load_critical_thinking_subtests()
        for passage in subtest.passages
        for item in passage.items
    ]


def _build_verbal_questions() -> list[Question]:
    bank = banks.load_verbal_bank()
    topics = {topic.id: topic for topic in bank.topics}
    return [
        _build_statement_question(
            item, bank, PassageStimulus(title=passage.title, text=passage.text), topics[item.topic]
        )
        for passage in bank.passages
        for item in passage.items
    ]


def _build_statement_question(
    item: banks.StatementItem,
    bank: banks.CriticalThinkingSubtest | banks.VerbalBank,
    stimulus: PassageStimulus,
    topic: banks.Topic,
    section: str | None = None,
) -> Question:
    return Question(
        id=_hash_item_id(item.id),
        section=section,
        instructions=bank.instructions,
        stimulus=stimulus,
        stem=item.statement,
        options=[option.label for option in bank.options],
        topic=topic.id,
        topic_label=topic.label,
        answer_index=[option.id for option in bank.options].index(item.answer),
        explanation=item.explanation,
        option_notes=[None] * len(bank.options),
    )


def _build_situational_questions() -> list[Question]:
    bank = banks.load_situational_bank()
    topic_labels = {topic.id: topic.label for topic in bank.topics}
    questions = []
    for scenario in bank.scenarios:
        action_ids = [action.id for action in scenario.actions]
        questions.append(
            Question(
                id=_hash_item_id(scenario.id),
                instructions=bank.instructions,
                stimulus=None,
                stem=scenario.text,
                options=[action.text for action in scenario.actions],
                topic=scenario.topic,
                topic_label=topic_labels[scenario.topic],
                answer_index=action_ids.index(scenario.most_effective),
                least_index=action_ids.index(scenario.least_effective),
                explanation=scenario.explanation,
                option_notes=[action.reason for action in scenario.actions],
            )
        )
    return questions


def _hash_item_id(item_id: str) -> str:
    """A bank id gives the item's position in its passage, which could correlate with the key."""
    return sha256(item_id.encode()).hexdigest()[:QUESTION_ID_LENGTH]
