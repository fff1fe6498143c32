import pytest

from tests.analysis.interview.factories import STRONG_ANSWER, rate_answer

# Each case is an answer, the question that it was written for, and another question of the same type.
CASES = {
    "scenario": (
        "I would apologise and listen, because a calm voice usually settles things. I'd offer an exchange or "
        "a voucher for the jacket, and if they were still unhappy I would fetch the duty manager.",
        "A shopper is angry about a refund. What would you do?",
        "You find a security hole in your team's code. What would you do?",
    ),
    "unlisted scenario": (
        "I would reproduce the fault and read the logs, because the cause decides the remedy. I'd roll back "
        "last night's patch, and if that failed I would restart the gateway and warn the helpdesk.",
        "The payment server goes down. What would you do?",
        "A neighbour asks to borrow the company ladder. What would you do?",
    ),
    "sector": (
        "Discounters have taken a fifth of grocery sales, so the big chains cut prices on the basic basket. "
        "That squeezes the margin in every store, and I think own brand ranges will grow because they cost "
        "less to stock.",
        "What is the biggest challenge facing supermarkets?",
        "What is the biggest challenge facing the NHS?",
    ),
    "business issue": (
        "Borrowing costs more, so buyers can raise less debt and offer a lower price. Firms with a loan to "
        "refinance will cut investment, and I think restructuring fees will grow because lenders worry.",
        "How do interest rates affect our clients?",
        "What does net zero mean for our sector?",
    ),
    "reason for the employer": (
        "I ran the bookings for a climbing wall and loved finding out why Tuesdays were empty. I moved the "
        "beginners' night and it filled, because students were free then. I want a career in which I solve "
        "puzzles like that, and I hope to qualify as an analyst.",
        "What motivates you?",
        "Why do you want to work for us?",
    ),
    "experience": (
        "Two housemates stopped speaking over the heating bill. I talked to each of them separately, because "
        "both felt blamed, and suggested a timer as a compromise. They agreed and renewed the lease.",
        "Tell me about a time you settled a dispute.",
        "Tell me about a time you learned a new skill.",
    ),
    "concept": (
        "A model can memorise noise, so it scores well on training rows and badly on unseen ones. I hold out "
        "a validation sample, because the gap between the two scores exposes it.",
        "What is overfitting?",
        "What is working capital?",
    ),
    "line of work": (
        "On placement I nursed a man through his recovery from a stroke, and I loved seeing him speak again. "
        "I want to work on your ward because it trains new staff in swallow screening.",
        "Why nursing?",
        "Why do you want to be a solicitor?",
    ),
    "weakness": (
        "I tend to avoid phone calls, because I get nervous without a script. At the letting agency I used "
        "to email tenants instead and repairs waited for days. I now make myself ring three before lunch.",
        "What is your biggest weakness?",
        "What is your greatest strength?",
    ),
}
parametrize_cases = pytest.mark.parametrize(
    ("answer", "own_question", "other_question"), CASES.values(), ids=CASES
)


@parametrize_cases
def test_answer_passes_for_its_own_question(answer, own_question, other_question):
    assert rate_answer(answer, own_question).rating >= 3


@parametrize_cases
def test_answer_to_another_question_of_the_same_type_is_limited_without_praise(
    answer, own_question, other_question
):
    feedback = rate_answer(answer, other_question)

    assert feedback.rating <= 2
    assert feedback.strengths == []


def test_plan_that_repeats_no_word_of_its_scenario_is_relevant():
    answer = (
        "I'd ring or walk over, since an email is easy to miss. I would say what is held up and the date it "
        "matters by. If that failed I'd carry on with an estimate, clearly marked in the forecast."
    )

    assert rate_answer(answer, "Another team is not replying to you. What would you do?").rating >= 3


def test_motive_can_come_from_another_sector():
    answer = (
        "In the shop where I worked the till never matched the stock, and I found that returns were scanned "
        "twice. I loved proving what had happened. I want a job where that is the point, and your firm gives "
        "first years whole engagements."
    )

    assert rate_answer(answer, "Why do you want to become an auditor?").rating >= 3


def test_conflict_story_needs_another_person():
    answer = (
        "I was frustrated that my script kept crashing. I read the logs, because guessing had wasted an "
        "evening, and rewrote the parser. The import finished overnight."
    )

    assert rate_answer(answer, "Tell me about a time you handled a conflict.").rating <= 2


def test_story_on_an_unlisted_quality_is_relevant():
    assert rate_answer(STRONG_ANSWER, "Tell me about a time you showed curiosity.").rating == 5


@pytest.mark.parametrize("question", ["Why do you want to be a surveyor?", "What is your main weakness?"])
def test_plan_does_not_answer_a_question_about_the_candidate(question):
    assert rate_answer(CASES["scenario"][0], question).rating <= 2


def test_small_talk_is_limited_when_the_question_allows_any_subject():
    answer = (
        "We drove to the coast on Sunday and I bought a pasty. I dropped it because a gull swooped, so we "
        "ate chips in the car and watched the rain. My aunt laughed the whole way home."
    )

    assert rate_answer(answer, "Tell me about a decision you made.").rating <= 2


def test_story_on_any_subject_suits_a_question_that_quotes_the_cv():
    question = "Your CV mentions that you ran a student house. What did you do yourself, and what came of it?"

    assert rate_answer(CASES["experience"][0], question).rating >= 3
