from uuid import UUID

from gradlane.extensions import db
from gradlane.models import AptitudeTest
from gradlane.services.aptitude.sessions import parse_questions


def start_test(client, test_type="numerical", **fields):
    return client.post("/tests", json={"type": test_type, "questionCount": 10, **fields}).json


def save_answers(client, session, answers):
    return client.put(f"/tests/{session['id']}/answers", json={"answers": answers})


def finish_test(client, session, answers=()):
    return client.post(f"/tests/{session['id']}/finish", json={"answers": list(answers)})


def build_correct_answers(session):
    test = db.session.get(AptitudeTest, UUID(session["id"]))
    return [
        {
            "itemId": question.id,
            "answerIndex": question.answer_index,
            "leastIndex": question.least_index,
            "seconds": 12.5,
        }
        for question in parse_questions(test)
    ]


def complete_test(client, test_type="numerical", correct_count=0):
    session = start_test(client, test_type)
    return finish_test(client, session, build_correct_answers(session)[:correct_count]).json
