"""The whole analysis of one upload: read it, then score it."""

from dataclasses import dataclass

from gradlane.analysis.cv.document import ParsedCv
from gradlane.analysis.cv.reading.heading_vocabulary import load_openings, load_term_index
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.reader import read_cv
from gradlane.analysis.cv.scoring.result import CvScore
from gradlane.analysis.cv.scoring.scorer import preload_scoring_content, score_cv


@dataclass(frozen=True, slots=True)
class CvAnalysis:
    cv: ParsedCv
    score: CvScore


def analyze_cv(content: bytes, target_role: str, job_description: str | None = None) -> CvAnalysis:
    cv = read_cv(content)
    return CvAnalysis(cv, score_cv(cv, target_role, job_description))


def preload_content() -> None:
    load_phrases()
    load_openings()
    load_term_index()
    preload_scoring_content()
