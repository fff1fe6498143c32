"""Marks answers and finds the topic that most needs practice."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from gradlane.analysis.aptitude.questions import Answer, Question


@dataclass(frozen=True)
class MarkedAnswer:
    question: Question
    answer: Answer

    @property
    def is_correct(self) -> bool:
        """A situational question needs both of its choices to be right."""
        return (self.answer.answer_index, self.answer.least_index) == (
            self.question.answer_index,
            self.question.least_index,
        )


@dataclass(frozen=True)
class TopicAccuracy:
    id: str
    label: str
    correct: int
    questions: int


def mark_answers(questions: Sequence[Question], answers: Sequence[Answer]) -> list[MarkedAnswer]:
    answers_by_id = {answer.item_id: answer for answer in answers}
    return [
        MarkedAnswer(question, answers_by_id.get(question.id) or Answer(item_id=question.id))
        for question in questions
    ]


def calculate_topic_accuracies(marked_answers: Sequence[MarkedAnswer]) -> list[TopicAccuracy]:
    """Return the weakest topic first. Of two equally accurate topics, the one with more errors is weaker."""
    labels = {marked.question.topic: marked.question.topic_label for marked in marked_answers}
    question_counts = Counter(marked.question.topic for marked in marked_answers)
    correct_counts = Counter(marked.question.topic for marked in marked_answers if marked.is_correct)
    return sorted(
        (
            TopicAccuracy(topic, label, correct_counts[topic], question_counts[topic])
            for topic, label in labels.items()
        ),
        key=lambda accuracy: (accuracy.correct / accuracy.questions, accuracy.correct - accuracy.questions),
    )
