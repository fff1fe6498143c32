from dataclasses import replace
from datetime import date, timedelta

from gradlane.analysis.interview.question_banks import load_general_questions, load_role_questions
from gradlane.analysis.interview.selection import select_drill_question, select_questions
from gradlane.analysis.interview.tailoring import create_advert_questions, create_cv_experience_questions
from gradlane.analysis.interview.types import QuestionRequest
from gradlane.analysis.matching.role_profiles import Sector

REQUEST = QuestionRequest(target_role="Data analyst", question_count=8, seed=1)
START_DATE = date(2027, 1, 1)


def list_texts(**changes):
    return [question.text for question in select_questions(replace(REQUEST, **changes))]


def ask_interviews(interview_count):
    asked_ids = []
    for seed in range(interview_count):
        questions = select_questions(replace(REQUEST, seed=seed, asked_question_ids=asked_ids))
        asked_ids = asked_ids + [question.id for question in questions]
    return asked_ids


def test_same_seed_selects_the_same_questions():
    assert list_texts() == list_texts()


def test_another_seed_selects_other_questions():
    assert list_texts() != list_texts(seed=2)


def test_shortest_interview_has_a_question_for_the_role():
    role_texts = {question.text for question in load_role_questions(Sector.TECHNOLOGY)["data_analyst"]}

    assert role_texts.intersection(list_texts(question_count=3))


def test_unknown_role_gets_a_full_interview():
    assert len(set(list_texts(target_role="Falconer"))) == 8


def test_shortest_interview_draws_on_the_advert_and_the_cv():
    texts = list_texts(question_count=3, advert_text="You need SQL.", cv_skills=["Python"])

    assert texts[0].startswith("The advert mentions SQL.")
    assert texts[1].startswith("Your CV mentions Python.")


def test_no_question_repeats_until_the_bank_is_used_up():
    asked_ids = ask_interviews(len(load_general_questions()) // 8 + 1)

    assert len(set(asked_ids)) == len(asked_ids)


def test_used_up_bank_restarts_with_questions_that_were_not_asked_recently():
    asked_ids = ask_interviews(30)

    assert set(asked_ids[-8:]).isdisjoint(asked_ids[-100:-8])


def test_cv_question_quotes_the_first_clause_in_the_second_person():
    lines = ["Data Intern, Acme\tJun 2025", "• Built a sales dashboard for my team, saving 3 hours a week"]

    (question,) = create_cv_experience_questions(lines)

    assert question.text.startswith("Your CV mentions that you built a sales dashboard for your team. ")


def test_cv_heading_that_looks_like_a_verb_is_skipped():
    assert create_cv_experience_questions(["United Utilities Water Limited 2024"]) == []


def test_cv_line_without_work_to_ask_about_is_skipped():
    lines = ["Involved in care before operations", "Helped with stuff for events", "Watched the night nurses"]

    assert create_cv_experience_questions(lines) == []


def test_long_cv_line_is_cut_where_a_clause_ends():
    line = "Audited the fluid charts and briefed every member of the night staff on the three surgical wards"

    (question,) = create_cv_experience_questions([line])

    assert question.text.startswith("Your CV mentions that you audited the fluid charts. ")


def test_advert_duty_becomes_a_question_and_an_invitation_does_not():
    (question,) = create_advert_questions(
        "You will chase the paperwork for our drivers. Apply by the end of May."
    )

    assert question.text.startswith("The advert says you will chase the paperwork for their drivers. ")


def test_drill_does_not_repeat_within_180_days():
    dates = [START_DATE + timedelta(days=offset) for offset in range(181)]

    assert len({select_drill_question("user-1", day).id for day in dates}) == 181


def test_drill_is_the_same_for_a_user_and_date():
    assert select_drill_question("user-1", START_DATE) == select_drill_question("user-1", START_DATE)
