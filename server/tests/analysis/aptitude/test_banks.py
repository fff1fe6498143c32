from collections import Counter
from statistics import mean

import pytest
from pydantic import ValidationError

from gradlane.analysis.aptitude.banks import (
    CRITICAL_THINKING_TOPICS,
    SCENARIO_ACTION_COUNT,
    Scenario,
    load_critical_thinking_subtests,
    load_situational_bank,
    load_verbal_bank,
)

# A guessing strategy may exceed the accuracy of a random guess by at most this much.
MAX_GUESSING_ADVANTAGE = 0.1
# Below this ratio, a difference in length is hard to notice on a phone.
MAX_LENGTH_RATIO = 1.25

SUBTESTS = load_critical_thinking_subtests()
VERBAL_BANK = load_verbal_bank()
SITUATIONAL_BANK = load_situational_bank()
SCENARIOS = SITUATIONAL_BANK.scenarios
STATEMENT_ITEMS = [item for bank in (*SUBTESTS, VERBAL_BANK) for item in bank.items]

parametrize_statement_banks = pytest.mark.parametrize(
    "bank", [*SUBTESTS, VERBAL_BANK], ids=[*CRITICAL_THINKING_TOPICS, "verbal"]
)
parametrize_scenario_keys = pytest.mark.parametrize("key_field", ["most_effective", "least_effective"])


def calculate_mode_share(values):
    return max(Counter(values).values()) / len(values)


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def find_action_index(actions, action_id):
    return [action.id for action in actions].index(action_id)


def sort_actions_by_length(scenario):
    return sorted(scenario.actions, key=lambda action: len(action.text))


def build_item_ids(prefix, passage_count, items_per_passage):
    return {
        f"{prefix}-{passage_number:02}-{item_number}"
        for passage_number in range(1, passage_count + 1)
        for item_number in range(1, items_per_passage + 1)
    }


@pytest.mark.parametrize("subtest", SUBTESTS, ids=CRITICAL_THINKING_TOPICS)
def test_subtest_keeps_its_30_published_item_ids(subtest):
    assert build_item_ids(subtest.topic, 10, 3) <= {item.id for item in subtest.items}


def test_verbal_bank_keeps_its_120_published_item_ids():
    assert build_item_ids("verbal", 30, 4) <= {item.id for item in VERBAL_BANK.items}


def test_situational_bank_keeps_its_60_published_scenario_ids():
    expected_ids = {f"situational-{number:02}" for number in range(1, 61)}

    assert expected_ids <= {scenario.id for scenario in SCENARIOS}


def test_ids_are_unique_across_banks():
    passages = [passage for bank in (*SUBTESTS, VERBAL_BANK) for passage in bank.passages]

    assert find_duplicates(record.id for record in (*passages, *STATEMENT_ITEMS, *SCENARIOS)) == []


def test_statements_and_scenarios_are_unique():
    texts = [item.statement for item in STATEMENT_ITEMS] + [scenario.text for scenario in SCENARIOS]

    assert find_duplicates(texts) == []


def test_subtests_have_their_own_option_sets():
    option_ids = {subtest.topic: [option.id for option in subtest.options] for subtest in SUBTESTS}

    assert option_ids == {
        "inference": ["true", "probably_true", "insufficient_data", "probably_false", "false"],
        "assumptions": ["made", "not_made"],
        "deduction": ["follows", "does_not_follow"],
        "interpretation": ["follows", "does_not_follow"],
        "arguments": ["strong", "weak"],
    }


@parametrize_statement_banks
def test_item_ids_start_with_passage_id(bank):
    mismatched_ids = [
        item.id for passage in bank.passages for item in passage.items if not item.id.startswith(passage.id)
    ]

    assert mismatched_ids == []


@parametrize_statement_banks
def test_answers_match_option_set(bank):
    assert {item.answer for item in bank.items} == {option.id for option in bank.options}


@parametrize_statement_banks
def test_answers_are_balanced(bank):
    mode_share = calculate_mode_share([item.answer for item in bank.items])

    assert mode_share <= 1 / len(bank.options) + MAX_GUESSING_ADVANTAGE / 2


@parametrize_statement_banks
def test_statement_index_does_not_predict_answer(bank):
    answers_by_index = zip(
        *([item.answer for item in passage.items] for passage in bank.passages), strict=True
    )

    accuracy = mean(calculate_mode_share(answers) for answers in answers_by_index)

    assert accuracy <= 1 / len(bank.options) + MAX_GUESSING_ADVANTAGE


@parametrize_statement_banks
def test_mean_statement_length_is_similar_for_each_answer(bank):
    mean_lengths = [
        mean(len(item.statement) for item in bank.items if item.answer == option.id)
        for option in bank.options
    ]

    assert max(mean_lengths) / min(mean_lengths) <= MAX_LENGTH_RATIO


def test_verbal_passages_have_110_to_170_words():
    word_counts = [len(passage.text.split()) for passage in VERBAL_BANK.passages]

    assert 110 <= min(word_counts) <= max(word_counts) <= 170


@pytest.mark.parametrize(
    ("topics", "items"),
    [(VERBAL_BANK.topics, VERBAL_BANK.items), (SITUATIONAL_BANK.topics, SCENARIOS)],
    ids=["verbal", "situational"],
)
def test_each_declared_topic_fills_a_10_question_test(topics, items):
    item_counts = Counter(item.topic for item in items)

    assert set(item_counts) == {topic.id for topic in topics}
    assert min(item_counts.values()) >= 10


@parametrize_scenario_keys
def test_action_index_does_not_predict_key(key_field):
    indices = [find_action_index(scenario.actions, getattr(scenario, key_field)) for scenario in SCENARIOS]

    assert calculate_mode_share(indices) <= 1 / SCENARIO_ACTION_COUNT + MAX_GUESSING_ADVANTAGE


@parametrize_scenario_keys
def test_action_length_rank_does_not_predict_key(key_field):
    ranks = [
        find_action_index(sort_actions_by_length(scenario), getattr(scenario, key_field))
        for scenario in SCENARIOS
    ]

    assert calculate_mode_share(ranks) <= 1 / SCENARIO_ACTION_COUNT + MAX_GUESSING_ADVANTAGE


def test_actions_of_a_scenario_have_similar_lengths():
    length_ratios = [
        len(actions[-1].text) / len(actions[0].text) for actions in map(sort_actions_by_length, SCENARIOS)
    ]

    assert max(length_ratios) <= MAX_LENGTH_RATIO


def test_action_ids_follow_display_order():
    action_ids = {tuple(action.id for action in scenario.actions) for scenario in SCENARIOS}

    assert action_ids == {("a", "b", "c", "d")}


@pytest.mark.parametrize("least_effective", ["a", "z"], ids=["same_action", "unknown_action"])
def test_scenario_rejects_invalid_keys(least_effective):
    document = SCENARIOS[0].model_dump() | {"most_effective": "a", "least_effective": least_effective}

    with pytest.raises(ValidationError, match="must be two different action ids"):
        Scenario.model_validate(document)
