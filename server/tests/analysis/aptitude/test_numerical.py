from collections import Counter
from fractions import Fraction
from random import Random

import pytest

from gradlane.analysis.aptitude.numerical.generator import OPTION_COUNT, generate_question, generate_questions
from gradlane.analysis.aptitude.numerical.problem import POUNDS_AND_PENCE
from gradlane.analysis.aptitude.numerical.templates import TOPICS
from tests.analysis.aptitude.numerical_solvers import NUMBER_PATTERN, parse_numbers, solve_question

SAMPLE_SIZE = 400
# Four standard deviations either side of an even share of the sample.
EVEN_COUNT_RANGE = range(65, 136)
TEMPLATES = {template: topic for topic in TOPICS for template in topic.templates}


@pytest.fixture(scope="module", params=TEMPLATES, ids=lambda template: template.__name__)
def template(request):
    return request.param


@pytest.fixture(scope="module")
def questions(template):
    random = Random(template.__name__)
    return [generate_question(TEMPLATES[template], template, random) for _ in range(SAMPLE_SIZE)]


def parse_option_values(question):
    return [parse_numbers(option)[0] for option in question.options]


def find_matching_indices(question, solution):
    decimals = NUMBER_PATTERN.search(question.options[0]).group().partition(".")[2]
    tolerance = Fraction(1, 2 * 10 ** len(decimals))
    values = parse_option_values(question)
    return [index for index, value in enumerate(values) if -tolerance < value - solution <= tolerance]


def find_round_indices(question):
    return [index for index, value in enumerate(parse_option_values(question)) if value % 10 == 0]


def calculate_key_rank(question):
    values = parse_option_values(question)
    return sorted(values).index(values[question.answer_index])


def test_visible_data_leads_to_the_key_and_no_other_option(template, questions):
    matches = [find_matching_indices(question, solve_question(template, question)) for question in questions]

    assert matches == [[question.answer_index] for question in questions]


def test_options_are_distinct_after_rounding(questions):
    assert {len(set(parse_option_values(question))) for question in questions} == {OPTION_COUNT}


def test_each_wrong_option_names_a_different_mistake(questions):
    assert {len(set(filter(None, question.option_notes))) for question in questions} == {OPTION_COUNT - 1}


def test_explanation_ends_with_the_key(questions):
    assert all(
        question.explanation.endswith(f" {question.options[question.answer_index]}.")
        for question in questions
    )


def test_key_position_is_uniform(questions):
    counts = Counter(question.answer_index for question in questions)

    assert all(counts[index] in EVEN_COUNT_RANGE for index in range(OPTION_COUNT)), counts


def test_key_size_rank_is_uniform(questions):
    counts = Counter(map(calculate_key_rank, questions))

    assert all(counts[rank] in EVEN_COUNT_RANGE for rank in range(OPTION_COUNT)), counts


def test_key_is_rarely_the_only_round_option(questions):
    round_key_count = sum(find_round_indices(question) == [question.answer_index] for question in questions)

    assert round_key_count < EVEN_COUNT_RANGE.stop


def test_templates_cover_every_kind_of_data():
    kinds = {template(Random(1)).kind for template in TEMPLATES}

    assert kinds == {"table", "bar", "line", "pie"}


def test_mixed_test_covers_every_topic():
    questions = generate_questions(len(TOPICS), None, Random(1))

    assert {question.topic for question in questions} == {topic.id for topic in TOPICS}


def test_topic_test_has_only_that_topic():
    questions = generate_questions(20, "ratios", Random(1))

    assert [question.topic for question in questions] == ["ratios"] * 20


def test_half_rounds_up():
    assert POUNDS_AND_PENCE.format_value(Fraction("1234.125")) == "£1,234.13"
