"""The overall part of the feedback: rating, rubric bars, summary and limitations."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from statistics import fmean

from gradlane.analysis.interview.assessment import MAX_RATING, Assessment
from gradlane.analysis.interview.content import Dimension, load_defect_rules
from gradlane.analysis.interview.types import RubricLevel, RubricScore

# The same bands as every other score out of 100 that the app shows.
MIN_STRONG_SCORE = 75
MIN_FAIR_SCORE = 50
COUNT_WORDS = ("none", "one", "two", "three", "four", "five", "six", "seven", "eight")
VERDICTS = {
    1: "This would not get through an interview yet.",
    2: "A start, but an interviewer would need more.",
    3: "A sound base to build on.",
    4: "Convincing, with a little to sharpen.",
    5: "Excellent: specific, convincing and your own.",
}
GENERAL_LIMITATION = (
    "This feedback is based on your words alone. It cannot judge your tone or body language, "
    "or whether what you say is true or technically correct."
)


def calculate_overall_rating(ratings: Iterable[int]) -> int:
    """Round the mean to the nearest rating, with halves rounded down so that it never flatters."""
    mean = fmean(ratings)
    return int(mean) + (mean % 1 > 0.5)


def create_rubric_scores(scores: Mapping[Dimension, int]) -> list[RubricScore]:
    return [
        RubricScore(dimension.label, scores[dimension], _get_level(scores[dimension]))
        for dimension in Dimension
        if dimension in scores
    ]


def score_dimensions(assessments: Sequence[Assessment]) -> dict[Dimension, int]:
    """Return the mean score, from 0 to 100, of each dimension that the rubrics in use have."""
    scores = defaultdict(list)
    for assessment in assessments:
        credit = 0 if assessment.is_disqualified else 100
        scores[Dimension.RELEVANCE].append(credit * assessment.relevance.score)
        for criterion, score in assessment.criterion_scores:
            scores[criterion.dimension].append(credit * score)
    return {dimension: round(fmean(values)) for dimension, values in scores.items()}


def write_summary(assessments: Sequence[Assessment], rating: int) -> str:
    defect_counts = Counter(next(iter(item.defects)) for item in assessments if item.defects)
    if defect_counts:
        name, count = defect_counts.most_common(1)[0]
        subject = _name_answers(count, len(assessments))
        return f"{VERDICTS[rating]} {subject} {load_defect_rules()[name].summary}."
    advice_counts = Counter(gap.criterion.advice for item in assessments for gap in item.list_gaps()[:1])
    if rating == MAX_RATING or not advice_counts:
        return VERDICTS[rating]
    return f"{VERDICTS[rating]} You would gain most from {advice_counts.most_common(1)[0][0]}."


def list_limitations(assessments: Sequence[Assessment]) -> list[str]:
    specific_limitations = (item.rubric.limitation for item in assessments if item.rubric.limitation)
    return [GENERAL_LIMITATION, *dict.fromkeys(specific_limitations)]


def _name_answers(count: int, total_count: int) -> str:
    if count == total_count:
        return "Your answer" if count == 1 else "Your answers"
    count_word = COUNT_WORDS[count] if count < len(COUNT_WORDS) else "most"
    return f"{count_word.capitalize()} of your answers"


def _get_level(score: int) -> RubricLevel:
    if score >= MIN_STRONG_SCORE:
        return RubricLevel.STRONG
    return RubricLevel.FAIR if score >= MIN_FAIR_SCORE else RubricLevel.WEAK
