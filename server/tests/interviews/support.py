"""Calls and test doubles that the interview tests share."""

from gradlane.analysis.interview.built_in_coach import BuiltInCoach
from gradlane.analysis.interview.types import CoachUnavailableError, Question, QuestionType

ANSWER = (
    "In my final year our survey data had duplicate rows. I compared the exports, found that the form "
    "submitted twice and wrote a script to remove the copies. As a result we handed in two days early."
)
CUSTOM_QUESTIONS = ["Tell me about a problem you solved.", "Why do you want this job?"]
FOLLOW_UP = Question("follow_up", "What was the result?", QuestionType.COMPETENCY, "Follow-up", True)


class FailingCoach(BuiltInCoach):
    def select_questions(self, request):
        raise CoachUnavailableError

    def create_feedback(self, target_role, turns):
        raise CoachUnavailableError


class FollowUpCoach(BuiltInCoach):
    def create_follow_up(self, turn):
        return None if turn.question.is_follow_up else FOLLOW_UP


class RecordingCoach(BuiltInCoach):
    question_request = None

    def select_questions(self, request):
        self.question_request = request
        return super().select_questions(request)


def post_interview(client, headers=None, **fields):
    return client.post("/interviews", json={"kind": "mock", "mode": "text"} | fields, headers=headers)


def start_interview(client, **fields):
    return post_interview(client, **fields).json


def post_answer(client, session, headers=None, **fields):
    return client.post(f"/interviews/{session['id']}/turn", json={"answer": ANSWER} | fields, headers=headers)


def post_finish(client, session):
    return client.post(f"/interviews/{session['id']}/finish")


def get_interview(client, session):
    return client.get(f"/interviews/{session['id']}").json


def answer_interview(client, **fields):
    session = start_interview(client, **fields)
    for _ in range(session["questionCount"]):
        session = post_answer(client, session).json
    return session


def complete_interview(client, **fields):
    return post_finish(client, answer_interview(client, **fields)).json


def get_interview_usage(client):
    return client.get("/usage").json["interviews"]


def list_questions(session):
    return [turn["question"] for turn in session["turns"]]
