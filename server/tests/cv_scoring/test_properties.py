import re

from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.cv.scoring.facts import gather_facts
from gradlane.analysis.cv.scoring.scorer import collect_findings, score_cv, score_section
from gradlane.analysis.writing.candidate import resolve_target_role
from gradlane.analysis.writing.lexicon import load_lexicon
from gradlane.analysis.writing.rewrites import rewrite_with_outcome, rewrite_with_scale
from gradlane.analysis.writing.statements import parse_statement
from tests.cv_scoring.builders import SERIES, build_parsed_cv, parse_cv_text

seeded = settings(derandomize=True, deadline=None, max_examples=100)

EXAMPLES = [
    (item[band], item["target_role"]) for item in SERIES.values() for band in ("weak", "average", "strong")
]
LINES = sorted({line for text, _ in EXAMPLES for line in text.splitlines() if not line.startswith("#")})
WORDS = sorted({word for line in LINES for word in line.split()})
FAULTY_LINES = [
    ("contact", "Date of birth: 1 May 2004"),
    ("experience", "- Responsible for the keys to the building"),
    ("experience", "- Helped with various things in the office"),
    ("experience", "- Left because it was boring"),
    ("experience", "- Filing"),
    ("summary", "I am a hard-working perfectionist."),
    ("education", "I could of done better."),
    ("skills", "Computer literate"),
]

lines = (
    st.sampled_from(LINES) | st.lists(st.sampled_from(WORDS), min_size=1).map(" ".join) | st.text(max_size=20)
)
cvs = st.dictionaries(st.sampled_from(SectionName), st.lists(lines, max_size=6).map("\n".join)).map(
    build_parsed_cv
)
roles = st.sampled_from(["nurse", "software engineer", "zookeeper", "", "{role}"])


@seeded
@given(cvs, roles)
def test_removing_a_finding_never_lowers_the_score(cv, role):
    findings_by_section = collect_findings(gather_facts(cv, resolve_target_role(role)))

    assert all(
        score_section(name, [other for other in findings if other is not finding], role).score
        >= score_section(name, findings, role).score
        for name, findings in findings_by_section.items()
        for finding in findings
    )


@seeded
@given(st.sampled_from(EXAMPLES), st.sampled_from(FAULTY_LINES))
def test_deleting_a_faulty_line_never_lowers_the_score(example, faulty_line):
    (text, role), (section, line) = example, faulty_line
    faulty_text = re.sub(rf"(# {section}\n[^#]*)", rf"\g<1>{line}\n", text)

    assert score_cv(parse_cv_text(text), role).score >= score_cv(parse_cv_text(faulty_text), role).score


@seeded
@given(cvs, roles)
def test_fixes_quote_the_cv_and_have_unique_keys(cv, role):
    fixes = [fix for section in score_cv(cv, role).sections for fix in section.fixes]

    cv_words = " ".join(cv.text.split())
    assert [fix.quote for fix in fixes if " ".join((fix.quote or "").split()) not in cv_words] == []
    assert all((fix.highlight or "") in (fix.quote or "") for fix in fixes)
    assert all(fix.rewrite and 1 <= fix.impact <= 10 for fix in fixes)
    assert len({fix.key for fix in fixes}) == len(fixes)


@seeded
@given(st.sampled_from(LINES), st.sampled_from([rewrite_with_outcome, rewrite_with_scale]))
def test_rewrite_adds_no_number_or_name(line, rewrite):
    rewritten_words = re.sub(r"\[.*?\]", "[]", rewrite(parse_statement(line))).split()[1:]

    added_words = [word for word in rewritten_words if word.strip(".,").lower() not in line.lower()]
    assert not [word for word in added_words if re.search(r"[A-Z\d]", word)]
    assert load_lexicon().wording.number_words.isdisjoint(added_words)
