import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gradlane.analysis.profile.scorer import load_penalties, score_profile
from gradlane.analysis.writing.fixes import load_advice

ROLE = "Data Analyst"
STRONG_PROFILE = {
    "headline": "Graduate data analyst | SQL, Python, Power BI",
    "about": (
        "I am a statistics graduate who likes finding out why things go wrong. Last summer I used SQL and"
        " Excel to trace 31% of failed deliveries to two time slots. I am now looking for a data analyst "
        "role in Leeds."
    ),
    "experience": (
        "Data Intern, Fenwick Foods\nJun 2025 - Sep 2025 · 4 mos\n"
        "🔹 Analysed data on 40,000 orders with regression, which cut refunds by 8%\n"
        "🔹 Built a Power BI dashboard now used by 12 managers\n"
        "🔹 Automated a weekly report in Python, saving six hours"
    ),
}
BUZZWORD_PROFILE = {
    "headline": "Passionate, results-driven data analyst | Thought leader | SQL and Python guru",
    "about": (
        "I am a highly motivated self-starter with a proven track record of leveraging data analysis to "
        "drive results. I thrive in fast-paced environments and go the extra mile with SQL, Excel, "
        "statistics and dashboards. "
    )
    * 5,
    "experience": (
        "Spearheaded transformative initiatives to increase efficiency across the business.\n"
        "Drove strategic alignment and improved engagement with key stakeholders.\n"
        "Leveraged synergies to deliver best-in-class value."
    ),
}


def score_sections(**sections):
    return score_profile(**(STRONG_PROFILE | sections), target_role=ROLE)


def test_strong_profile_scores_full_marks():
    assert score_sections().total == 100


def test_long_buzzword_profile_scores_below_short_specific_one():
    short_result = score_sections(about="Cut failed deliveries by 9% with SQL analysis.", experience="")

    assert score_sections(**BUZZWORD_PROFILE).total < short_result.total


@pytest.mark.parametrize("section", ["headline", "about", "experience"])
def test_empty_section_scores_zero_and_is_first_fix(section):
    result = score_sections(**{section: ""})

    assert (result.criterion_scores[section], result.fixes[0].criterion) == (0, section)


def test_headline_rewrite_uses_only_profile_facts():
    fix = score_sections(headline="Student at the University of Leeds").fixes[0].fix

    assert fix.rewrite == "Statistics graduate seeking data analyst roles | SQL, Excel, Data analysis"


def test_paragraph_scores_like_bullets():
    paragraph = STRONG_PROFILE["experience"].replace("mos\n🔹 ", "mos\nI ").replace("\n🔹", ".")

    assert score_sections(experience=paragraph).total == 100


def test_flawless_profile_still_gets_three_fixes():
    assert len({item.fix.text for item in score_sections().fixes}) == 3


def test_every_penalty_has_advice():
    assert {
        check_id for penalties in load_penalties().values() for check_id in penalties
    } <= load_advice().keys()


texts = st.text(max_size=40) | st.sampled_from([*STRONG_PROFILE.values(), *BUZZWORD_PROFILE.values()])


@settings(derandomize=True, deadline=None)
@given(texts, texts, texts)
def test_any_profile_gets_five_bounded_scores_and_three_fixes(headline, about, experience):
    result = score_profile(headline, about, experience, ROLE)

    assert [0 <= value <= 20 for value in result.criterion_scores.values()] == [True] * 5
    assert len([item for item in result.fixes if item.fix.rewrite]) == 3
