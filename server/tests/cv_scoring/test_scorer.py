import pytest

from gradlane.analysis.cv.document import SectionName
from gradlane.analysis.cv.scoring.result import AdvertMatch, SectionStatus
from gradlane.analysis.cv.scoring.scorer import score_cv
from tests.cv_scoring.builders import (
    FLAWLESS_SECTIONS,
    SERIES,
    TARGET_ROLE,
    append_lines,
    build_cv,
    get_fixes,
    parse_cv_text,
)

KEYWORDS = [
    "SQL",
    "Python",
    "Excel",
    "data analysis",
    "dashboards",
    "statistics",
    "Power BI",
    "Tableau",
    "KPIs",
]


def score_series(name, band):
    return score_cv(parse_cv_text(SERIES[name][band]), SERIES[name]["target_role"])


@pytest.mark.parametrize("name", SERIES)
def test_series_ranks_weak_average_strong(name):
    weak, average, strong = (score_series(name, band).score for band in ("weak", "average", "strong"))

    assert weak < average < strong
    assert weak <= 50
    assert strong >= 75


@pytest.mark.parametrize("name", SERIES)
def test_strong_cv_gets_few_fixes(name):
    assert sum(len(section.fixes) for section in score_series(name, "strong").sections) <= 4


@pytest.mark.parametrize(
    ("section", "weight"), [("contact", 10), ("summary", 15), ("education", 15), ("skills", 25)]
)
def test_missing_section_costs_its_weight(section, weight):
    result = score_cv(build_cv(**{section: None}), TARGET_ROLE)

    missing_sections = [
        (item.name, item.score) for item in result.sections if item.status is SectionStatus.MISSING
    ]
    assert (missing_sections, result.score) == ([(section, 0)], 100 - weight)


def test_score_is_weighted_mean_of_sections():
    result = score_series("auditor", "average")

    contact, summary, experience, education, skills = (section.score for section in result.sections)
    expected = 0.1 * contact + 0.15 * summary + 0.35 * experience + 0.15 * education + 0.25 * skills
    assert result.score == pytest.approx(expected, abs=0.5)


@pytest.mark.parametrize("separator", [", ", " ", " | ", "\n", "\n- "])
def test_keyword_list_scores_under_40(separator):
    keywords = separator.join(KEYWORDS)
    cv = build_cv(summary=f"data analyst{separator}{keywords}", experience=keywords, skills=keywords)

    assert score_cv(cv, TARGET_ROLE).score < 40


def test_bullet_glyphs_do_not_affect_score():
    cv = build_cv(experience=FLAWLESS_SECTIONS["experience"].replace("\n- ", "\n"))

    assert score_cv(cv, TARGET_ROLE).score == 100


def test_hidden_text_adds_no_skills():
    assert "Kubernetes" not in score_cv(build_cv({"hidden_text": "Kubernetes"}), TARGET_ROLE).skills


def test_unknown_role_is_reported():
    assert not score_cv(build_cv(), "zookeeper").is_role_known


def test_missing_skills_section_offers_skills_found_elsewhere():
    fix = get_fixes(build_cv(skills=None))["skills.missing_skills"]

    assert "Tools: SQL, Excel, Python, Power BI" in fix.rewrite


def test_repeats_make_one_fix():
    changes = append_lines("experience", "- Responsible for the club rota", "- In charge of the club keys")

    fixes = get_fixes(build_cv(**changes))

    assert [(fix.key, fix.occurrence_count) for fix in fixes.values()] == [("experience.openings", 2)]


def test_fix_quotes_line_and_highlights_fault():
    cv = build_cv(**append_lines("experience", "- Responsible for weekly sales reports"))

    fix = get_fixes(cv)["experience.openings"]

    assert (fix.quote, fix.highlight) == ("Responsible for weekly sales reports", "Responsible for")


def test_fix_shortens_very_long_line():
    cv = build_cv(**append_lines("experience", "- Wrote the rota" + " and the list" * 1000))

    assert len(get_fixes(cv)["experience.long_bullets"].quote) <= 500


def test_fix_points_equal_score_gained_by_resolving_it():
    cv = build_cv(contact="Sam Reed\nsam.reed@example.com | linkedin.com/in/samreed")

    fix = get_fixes(cv)["contact.missing_phone"]

    assert fix.impact == fix.points == 100 - score_cv(cv, TARGET_ROLE).score


def test_missing_summary_is_drafted_from_cv_facts():
    rewrite = get_fixes(build_cv(summary=None))["summary.missing_summary"].rewrite

    assert rewrite.startswith("Statistics graduate with skills in SQL, Excel and data analysis")
    assert "I analysed data on 40,000 orders in SQL, which cut refunds by 8%." in rewrite


@pytest.mark.parametrize(
    ("degree", "expected"),
    [
        ("BA (Hons) History and Politics, University of Kent", "History and Politics graduate"),
        ("Bachelor of Science in Physics University of Bath", "Physics graduate"),
        ("BSc Biology (predicted 2:1)", "Biology student"),
        ("MSc Durham University", "[Your subject] graduate"),
        ("BSc June 2025", "[Your subject] graduate"),
    ],
)
def test_drafted_summary_names_only_a_stated_subject(degree, expected):
    fixes = get_fixes(build_cv(summary=None, education=degree))

    assert fixes["summary.missing_summary"].rewrite.startswith(expected)


def test_advert_match_lists_matched_and_missing_skills():
    result = score_cv(build_cv(), TARGET_ROLE, "You will use SQL and Snowflake.")

    assert result.advert_match == AdvertMatch(50, matched_skills=("SQL",), missing_skills=("Snowflake",))


def test_advert_without_known_skills_has_no_percentage():
    assert score_cv(build_cv(), TARGET_ROLE, "Apply today.").advert_match.match_pct is None


def test_advert_does_not_affect_score():
    assert score_cv(build_cv(), TARGET_ROLE, "Wound care and safeguarding").score == 100


def test_sections_are_in_display_order():
    assert [section.name for section in score_cv(build_cv(), TARGET_ROLE).sections] == list(SectionName)


def test_evidence_fix_quotes_the_line_that_lists_its_skill():
    cv = build_cv(
        summary=None,
        experience="Barista, Bean House\t2024 – 2025\n- Served 200 customers a day",
        skills="Languages: French, German and conversational Spanish\nTools: SQL, Python, Excel, Tableau",
    )

    fix = get_fixes(cv)["skills.unevidenced_skills"]

    assert fix.quote == "Tools: SQL, Python, Excel, Tableau"


def test_summary_skills_fix_keeps_an_opening_that_states_facts():
    opening = "Final-year student at Leeds, on track for a First, with a 12-month placement at Fenwick Foods."
    cv = build_cv(summary=f"{opening} Seeking a data analyst role in the public sector.")

    fix = get_fixes(cv)["summary.substance"]

    assert fix.rewrite.startswith(f"{opening} Key skills include ")


def test_outcome_fix_asks_for_another_point_when_every_point_has_a_result():
    cv = build_cv(experience="Data Intern, Fenwick Foods\t2025\n- Automated a report, saving six hours")

    fix = get_fixes(cv)["experience.few_outcomes"]

    assert fix.quote == "Automated a report, saving six hours"
    assert fix.rewrite.startswith("Add a point such as ")
