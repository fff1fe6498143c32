import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.interview.types import RubricLevel
from tests.analysis.interview.factories import (
    ACTIONS,
    BACKGROUND,
    LESSON,
    PROCESS_QUESTION,
    RESULT,
    STRONG_ANSWER,
    TEAM_ONLY_ANSWER,
    UNFINISHED_ANSWER,
    create_feedback,
    create_turn,
    rate_answer,
    strip_punctuation,
)

QUESTIONS = [
    PROCESS_QUESTION,
    "Why do you want this job?",
    "What is your greatest strength?",
    "A client is angry. What would you do?",
    "What is the biggest challenge facing our industry?",
    "What is a database index?",
]
VOCABULARY = [
    *STRONG_ANSWER.split(),
    "um",
    "like",
    "I'd",
    "if",
    "so",
    "but",
    "anyway",
    "[x]",
    "{y}",
    "£5",
    "İ",
]
answers = st.text(max_size=60) | st.lists(st.sampled_from(VOCABULARY), max_size=70).map(" ".join)
seeded = settings(derandomize=True, deadline=None, max_examples=60)


@seeded
@given(answers, st.sampled_from(QUESTIONS))
def test_any_text_gets_a_rating_advice_and_a_rewrite(answer, question):
    feedback = rate_answer(answer, question)

    assert 1 <= feedback.rating <= 5
    assert feedback.improvements
    assert feedback.rewritten_example


@seeded
@given(
    st.lists(st.sampled_from(VOCABULARY), min_size=1, max_size=70).map(" ".join), st.sampled_from(QUESTIONS)
)
def test_every_point_quotes_the_answer_exactly(answer, question):
    feedback = rate_answer(answer, question)

    quotes = [re.search("“(.+?)”", point)[1] for point in feedback.strengths + feedback.improvements]
    assert [quote for quote in quotes if quote not in answer] == []


@seeded
@given(answers, st.sampled_from(QUESTIONS))
def test_rating_does_not_depend_on_full_stops(answer, question):
    assert rate_answer(answer.replace(".", " "), question).rating == rate_answer(answer, question).rating


def test_strength_quotes_the_result():
    assert f"You showed what came of it: “{RESULT[:-1]}”." in rate_answer(STRONG_ANSWER).strengths


def test_rewrite_leaves_a_complete_answer_unchanged():
    assert rate_answer(STRONG_ANSWER).rewritten_example == STRONG_ANSWER


def test_rewrite_brackets_a_missing_result_after_the_actions():
    rewrite = rate_answer(UNFINISHED_ANSWER).rewritten_example

    assert rewrite.startswith(f"{UNFINISHED_ANSWER} As a result, [")


def test_rewrite_asks_for_the_own_part_before_the_result():
    rewrite = rate_answer(TEAM_ONLY_ANSWER).rewritten_example

    assert rewrite.index("My own part was to [") < rewrite.index(RESULT)


def test_rewrite_drops_blame():
    rewrite = rate_answer(f"{BACKGROUND} The others were lazy and useless. {ACTIONS}").rewritten_example

    assert rewrite.startswith(f"{BACKGROUND} {ACTIONS}")


def test_rewrite_drops_star_labels():
    answer = f"Situation: {BACKGROUND} Action: {ACTIONS} Result: {RESULT} {LESSON}"

    assert rate_answer(answer).rewritten_example == STRONG_ANSWER


def test_rewrite_punctuates_a_transcript():
    rewrite = rate_answer(strip_punctuation(STRONG_ANSWER)).rewritten_example

    assert "every evening. I counted the leftovers" in rewrite
    assert "Mondays were worst. I rewrote" in rewrite


def test_rewrite_removes_fillers():
    answer = (
        "um so i like counted the uh leftover rolls at the bakery and um you know the waste sort of halved"
    )

    rewrite = rate_answer(answer).rewritten_example

    assert rewrite.startswith("I counted the leftover rolls at the bakery and the waste halved.")


def test_rewrite_puts_a_story_into_the_past_tense():
    answer = (
        f"{BACKGROUND} I count the leftovers and I rewrite the baking sheet for the morning shift. {RESULT}"
    )

    assert "I counted the leftovers and I rewrote the baking sheet" in rate_answer(answer).rewritten_example


@pytest.mark.parametrize(
    ("sentence", "expected_sentence"),
    [
        (
            "The owner was busy and she don't check the bins.",
            "The owner was busy and she didn't check the bins.",
        ),
        ("Nobody want to weigh the trays.", "Nobody wanted to weigh the trays."),
        ("I wrote script and showed it to supervisor.", "I wrote a script and showed it to the supervisor."),
        ("I told to the baker after three week.", "I told the baker after three weeks."),
        ("We discussed about the ovens one time per day.", "We discussed the ovens once a day."),
    ],
)
def test_rewrite_corrects_a_learners_grammar(sentence, expected_sentence):
    rewrite = rate_answer(f"{BACKGROUND} {sentence} {ACTIONS} {RESULT}").rewritten_example

    assert expected_sentence in rewrite


@pytest.mark.parametrize(
    "sentence",
    [
        "On placement I had to plan and report, and I went on to volunteer.",
        "The owner suggested that we weigh the trays and that we label the bins.",
        "I let everyone speak after a three week trial.",
        "One of our customers was ill.",
        "I refused to look the other way.",
        "The number of people was far higher.",
        "We discussed about ten options.",
        "I worked with same-sex couples.",
    ],
)
def test_rewrite_leaves_correct_grammar_unchanged(sentence):
    assert sentence in rate_answer(f"{BACKGROUND} {sentence} {ACTIONS} {RESULT}").rewritten_example


@pytest.mark.parametrize(
    "passage",
    [
        "I asked if I could weigh the trays",
        "I showed the owner the bins. On my placement I had seen the same waste",
        "I showed the owner the bins. That is why the trays get weighed",
    ],
    ids=["indirect question", "opening setting", "stock opening"],
)
def test_rewrite_divides_a_transcript_between_its_sentences(passage):
    answer = strip_punctuation(f"{BACKGROUND} {passage}. {ACTIONS}")

    assert passage in rate_answer(answer).rewritten_example


def test_rewrite_of_a_non_answer_is_an_outline_without_its_words():
    rewrite = rate_answer("banana").rewritten_example

    assert rewrite.startswith("When I was [")
    assert "banana" not in rewrite


def test_summary_names_the_commonest_defect():
    turns = [create_turn(answer) for answer in (UNFINISHED_ANSWER, STRONG_ANSWER, UNFINISHED_ANSWER)]

    assert create_feedback(*turns).summary.endswith("Two of your answers stopped before the result.")


def test_overall_rating_rounds_a_half_down():
    assert (
        create_feedback(
            create_turn(UNFINISHED_ANSWER),
            create_turn("My colleagues were useless. I fixed the slow rota process."),
        ).rating
        == 2
    )


def test_rubric_bars_show_the_missing_result():
    levels = {bar.name: bar.level for bar in create_feedback(create_turn(UNFINISHED_ANSWER)).rubric}

    assert (levels["Own actions"], levels["Outcome"]) == (RubricLevel.STRONG, RubricLevel.WEAK)


def test_rubric_bars_give_a_non_answer_no_credit():
    assert {bar.score for bar in create_feedback(create_turn("fine")).rubric} == {0}


def test_technical_question_adds_a_limitation_about_correctness():
    feedback = create_feedback(create_turn("It is a sorted copy of a column.", "What is a database index?"))

    assert "whether a technical answer is correct" in feedback.limitations[-1]


def test_summary_advice_comes_from_the_rubric_of_the_question():
    feedback = create_feedback(
        create_turn(
            "It is a sorted copy of a column, with pointers to the rows on disk.", "What is a database index?"
        )
    )

    assert feedback.summary.endswith("You would gain most from naming the parts or steps involved.")


def test_stock_phrase_is_not_praised_as_a_result():
    strengths = rate_answer(f"{BACKGROUND} {ACTIONS} It all went well in the end.").strengths

    assert [point for point in strengths if "went well" in point] == []


def test_rewrite_of_a_story_full_of_blame_is_an_outline():
    answer = f"The others were lazy. {ACTIONS} The owner was useless."

    assert rate_answer(answer).rewritten_example.startswith("When I was [")


def test_rewrite_keeps_a_condition_with_its_consequence():
    answer = "i'd ring the depot and ask the driver for a time and if that didn't work i'd borrow a van"

    rewrite = rate_answer(answer, "A delivery is late. What would you do?").rewritten_example

    assert "if that didn't work, I'd borrow a van" in rewrite
