"""Builds multiple-choice questions from the numerical templates."""

from dataclasses import dataclass
from decimal import Decimal
from itertools import chain, cycle, islice, zip_longest
from random import Random

from gradlane.analysis.aptitude.numerical.problem import Number, Problem, Template
from gradlane.analysis.aptitude.numerical.sampling import load_vocabulary
from gradlane.analysis.aptitude.numerical.templates import TOPICS, NumericalTopic
from gradlane.analysis.aptitude.questions import DataSeries, DataStimulus, Question

OPTION_COUNT = 4
# Rounding an intermediate result must not lead to a neighbouring option.
MIN_RELATIVE_GAP = Decimal("0.015")
# An option further than this factor from the answer can be ruled out without working.
MAX_OPTION_RATIO = 5
# Every template reaches every rank in a few attempts; the bound turns a faulty template into an error.
MAX_ATTEMPT_COUNT = 500


@dataclass(frozen=True)
class Option:
    value: Number
    rounded_value: Decimal
    mistake: str | None


def generate_questions(count: int, topic_id: str | None, random: Random) -> list[Question]:
    """Cover the topics evenly, or only `topic_id`. No template repeats until all have been used."""
    topics = [topic for topic in TOPICS if topic_id in (None, topic.id)]
    templates_by_topic = [
        [(topic, template) for template in random.sample(topic.templates, len(topic.templates))]
        for topic in random.sample(topics, len(topics))
    ]
    alternated = filter(None, chain(*zip_longest(*templates_by_topic)))
    return [
        generate_question(topic, template, random) for topic, template in islice(cycle(alternated), count)
    ]


def generate_question(topic: NumericalTopic, template: Template, random: Random) -> Question:
    # The rank is drawn before the figures. Otherwise a template's typical mistakes would decide it.
    smaller_count = random.randrange(OPTION_COUNT)
    for _ in range(MAX_ATTEMPT_COUNT):
        problem = template(random)
        options = _select_options(problem, smaller_count, random)
        if len(options) == OPTION_COUNT:
            return _build_question(topic, problem, random.sample(options, OPTION_COUNT), random)
    raise RuntimeError(f"template={template.__name__} gave no options with smaller_count={smaller_count}")


def _select_options(problem: Problem, smaller_count: int, random: Random) -> list[Option]:
    """Return the answer and as many wrong options as fit the rank, preferring errors of method."""
    key = Option(problem.answer, problem.unit.round_value(problem.answer), None)
    options = [key]
    free_counts = {True: smaller_count, False: OPTION_COUNT - 1 - smaller_count}
    for candidates in (problem.mistakes, problem.misreadings):
        for mistake in random.sample(list(candidates), len(candidates)):
            option = Option(candidates[mistake], problem.unit.round_value(candidates[mistake]), mistake)
            is_smaller = option.rounded_value < key.rounded_value
            if free_counts[is_smaller] and _is_plausible(option, key) and _is_distinct(option, options):
                options.append(option)
                free_counts[is_smaller] -= 1
    return options


def _is_plausible(option: Option, key: Option) -> bool:
    return key.rounded_value / MAX_OPTION_RATIO < option.rounded_value < key.rounded_value * MAX_OPTION_RATIO


def _is_distinct(option: Option, others: list[Option]) -> bool:
    return all(
        abs(option.rounded_value - other.rounded_value) > other.rounded_value * MIN_RELATIVE_GAP
        for other in others
    )


def _build_question(
    topic: NumericalTopic, problem: Problem, options: list[Option], random: Random
) -> Question:
    mistakes = [option.mistake for option in options]
    sign = "=" if problem.unit.round_value(problem.answer) == problem.answer else "≈"
    return Question(
        id=random.randbytes(6).hex(),
        instructions=load_vocabulary().instructions,
        stimulus=_build_stimulus(problem),
        stem=problem.stem,
        options=[problem.unit.format_value(option.value) for option in options],
        topic=topic.id,
        topic_label=topic.label,
        answer_index=mistakes.index(None),
        explanation=f"{problem.working} {sign} {problem.unit.format_value(problem.answer)}.",
        option_notes=mistakes,
    )


def _build_stimulus(problem: Problem) -> DataStimulus:
    return DataStimulus(
        kind=problem.kind,
        title=problem.title,
        labels=list(problem.series[0].values),
        series=[
            DataSeries(
                name=series.name,
                values=[float(value) for value in series.values.values()],
                formatted_values=[series.unit.format_value(value) for value in series.values.values()],
            )
            for series in problem.series
        ],
    )
