"""The default interview coach: question banks and rule-based feedback, with no external service."""

from collections.abc import Sequence

from gradlane.analysis.interview.assessment import Assessment, assess_turn
from gradlane.analysis.interview.follow_ups import assess_follow_up, create_follow_up
from gradlane.analysis.interview.points import create_answer_feedback
from gradlane.analysis.interview.selection import select_questions
from gradlane.analysis.interview.summary import (
    calculate_overall_rating,
    create_rubric_scores,
    list_limitations,
    score_dimensions,
    write_summary,
)
from gradlane.analysis.interview.types import InterviewFeedback, Question, QuestionRequest, Turn


class BuiltInCoach:
    def select_questions(self, request: QuestionRequest) -> list[Question]:
        return select_questions(request)

    def create_follow_up(self, turn: Turn) -> Question | None:
        return create_follow_up(turn)

    def create_feedback(self, target_role: str, turns: Sequence[Turn]) -> InterviewFeedback:
        """The rubrics are the same for every `target_role`."""
        assessments: list[Assessment] = []
        answers = []
        for turn in turns:
            if turn.question.is_follow_up and assessments:
                assessment, first_word_index = assess_follow_up(turn, parent=assessments[-1])
            else:
                assessment, first_word_index = assess_turn(turn), 0
            assessments.append(assessment)
            answers.append(create_answer_feedback(assessment, first_word_index))
        rating = calculate_overall_rating(answer.rating for answer in answers)
        return InterviewFeedback(
            rating=rating,
            summary=write_summary(assessments, rating),
            rubric=create_rubric_scores(score_dimensions(assessments)),
            limitations=list_limitations(assessments),
            answers=answers,
        )
