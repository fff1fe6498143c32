"""The input of the defect checks, and the thresholds that several of them use."""

from dataclasses import dataclass

from gradlane.analysis.interview.content import Signal
from gradlane.analysis.interview.relevance import Relevance
from gradlane.analysis.interview.signals import ParsedAnswer
from gradlane.analysis.interview.types import Question, QuestionType
from gradlane.analysis.interview.words import Span

# An answer with fewer concrete details than this has no particular case in it.
MIN_DETAIL_COUNT = 4
# An answer with this many details has substance, whatever stock phrases it also uses.
SUBSTANTIAL_DETAIL_COUNT = 12
OPENING = Span(0, 1)
# Fewer occurrences than this are chance, however short the answer.
MIN_HABITUAL_COUNT = 3


@dataclass(frozen=True)
class DefectContext:
    question: Question
    answer: ParsedAnswer
    relevance: Relevance

    def count_signal(self, signal: Signal) -> int:
        return self.answer.count_signal(signal)

    def get_first_span(self, *signals: Signal) -> Span:
        return min((span for signal in signals for span in self.answer.evidence[signal]), default=OPENING)

    @property
    def detail_count(self) -> int:
        return self.count_signal(Signal.CONCRETE_DETAIL)

    @property
    def expects_story(self) -> bool:
        return self.question.type is QuestionType.COMPETENCY
