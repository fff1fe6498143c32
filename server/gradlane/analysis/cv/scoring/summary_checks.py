"""Checks on the personal profile."""

from gradlane.analysis.cv.scoring.facts import CvFacts
from gradlane.analysis.writing import summary_checks, wording_checks
from gradlane.analysis.writing.candidate import write_introduction, write_summary
from gradlane.analysis.writing.fixes import Finding
from gradlane.analysis.writing.lexicon import PhraseKind

# Careers services advise three to five lines.
MIN_SUMMARY_WORD_COUNT = 20
MAX_SUMMARY_WORD_COUNT = 100


def run_personal_profile_checks(facts: CvFacts) -> list[Finding | None]:
    sentences, candidate = facts.summary_sentences, facts.candidate
    if not sentences:
        return [Finding("missing_summary", rewrite=write_summary(candidate))]
    return [
        *summary_checks.run_summary_checks(
            sentences, candidate, MIN_SUMMARY_WORD_COUNT, MAX_SUMMARY_WORD_COUNT
        ),
        wording_checks.check_phrases(
            "cliches", PhraseKind.CLICHE, sentences, lambda _: write_introduction(candidate)
        ),
        wording_checks.check_negative_remarks(sentences),
        wording_checks.check_informal_wording(sentences),
        wording_checks.check_misspellings(sentences),
    ]
