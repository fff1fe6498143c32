from gradlane.analysis.interview.assessment import assess_turn
from gradlane.analysis.interview.follow_ups import create_follow_up
from gradlane.analysis.interview.question_banks import load_general_questions
from gradlane.analysis.interview.types import QuestionType, Turn
from tests.analysis.interview.factories import (
    RESULT,
    STRONG_ANSWER,
    TEAM_ONLY_ANSWER,
    UNFINISHED_ANSWER,
    create_feedback,
    create_turn,
)


def rate_reply(reply):
    turn = create_turn(UNFINISHED_ANSWER)
    return create_feedback(turn, Turn(create_follow_up(turn), reply)).answers[1]


def test_missing_result_is_followed_up():
    assert create_follow_up(create_turn(UNFINISHED_ANSWER)).text.startswith("How did it turn out?")


def test_team_only_answer_is_followed_up():
    assert "your own part" in create_follow_up(create_turn(TEAM_ONLY_ANSWER)).text


def test_only_questions_about_the_employer_or_the_vacancy_can_ask_why_us():
    question_texts = {
        question.text
        for question in load_general_questions()
        if question.type is QuestionType.MOTIVATIONAL
        for criterion, _ in assess_turn(Turn(question, "")).criterion_scores
        if "Why with us" in (criterion.follow_up or "")
    }

    assert question_texts == {
        "Why do you want this role?",
        "Why do you want to work for us?",
        "Why have you chosen us over our competitors?",
        "What do you know about our organisation, and what appeals to you?",
        "Which of our values means the most to you, and why?",
        "Why do you want to join a graduate scheme?",
        "Why do you want to start your career in an organisation of our size?",
        "Which of our teams or projects interests you most, and why?",
        "What would make you want to stay with us for the long term?",
    }


def test_complete_answer_has_no_follow_up():
    assert create_follow_up(create_turn(STRONG_ANSWER)) is None


def test_follow_up_has_no_follow_up():
    follow_up = create_follow_up(create_turn(UNFINISHED_ANSWER))

    assert create_follow_up(Turn(follow_up, "It was fine")) is None


def test_short_reply_that_fills_the_gap_raises_the_rating():
    assert rate_reply(RESULT).rating >= 4


def test_reply_of_a_few_words_can_fill_the_gap():
    assert rate_reply("Waste fell by half.").rating >= 4


def test_reply_is_praised_only_for_its_own_words():
    assert rate_reply(RESULT).strengths == [f"You showed what came of it: “{RESULT[:-1]}”."]


def test_reply_that_repeats_the_answer_is_rated_1():
    assert rate_reply(UNFINISHED_ANSWER).rating == 1


def test_one_word_reply_is_rated_1():
    assert rate_reply("fine").rating == 1


def test_reply_with_no_substance_does_not_inherit_the_rating():
    assert rate_reply("It all went really well in the end, I think.").rating == 2
