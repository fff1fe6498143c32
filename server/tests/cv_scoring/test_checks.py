import pytest

from gradlane.analysis.cv.document import FormatRisk, SectionName
from gradlane.analysis.cv.scoring.facts import gather_facts
from gradlane.analysis.cv.scoring.scorer import collect_findings, load_penalties
from gradlane.analysis.writing.candidate import resolve_target_role
from gradlane.analysis.writing.fixes import load_advice
from tests.cv_scoring.builders import TARGET_ROLE, append_lines, build_cv

KEYWORDS = "SQL, Python, Excel, dashboards, reporting, KPIs, forecasting, ETL, statistics"
JOB_TITLE = "Assistant, Fenwick Foods\t2025"
DEGREE = "BSc Statistics, 2:1, University of Leeds\t2023 – 2026"
MANY_SKILLS = (
    "Python, Java, JavaScript, TypeScript, C++, C#, Kotlin, PHP, Scala, Haskell, MATLAB, VBA, SQL, "
    "PostgreSQL, MySQL, SQLite, MongoDB, HTML, CSS, Vue, Django, FastAPI, GraphQL, Git, Linux, "
    "Docker, Kubernetes, Terraform, AWS, Azure, Jira, Selenium, pandas, NumPy, PyTorch, Snowflake, "
    "Power BI, Tableau, SPSS, Stata, Figma"
)


def add_bullets(*texts):
    return append_lines("experience", *(f"- {text}" for text in texts))


# For each check, a change to the flawless CV that the check must report.
FAULTS = {
    "contact.missing_contact": {"contact": None},
    "contact.missing_email": {"contact": "Sam Reed\n07700 900111"},
    "contact.missing_phone": {"contact": "Sam Reed\nsam@example.com"},
    "contact.missing_profile_link": {"contact": "Sam Reed\nsam@example.com"},
    "contact.informal_email": {"contact": "Sam Reed\npartysam@example.com"},
    "contact.link_only_email": {"attributes": {"format_risks": {FormatRisk.LINK_ONLY_EMAIL}}},
    "contact.photo": {"attributes": {"format_risks": {FormatRisk.PHOTO}}},
    "contact.personal_details": append_lines("contact", "Marital status: single"),
    "contact.document_title": append_lines("contact", "Curriculum Vitae"),
    "contact.street_address": append_lines("contact", "8 Mill Lane, Leeds"),
    "contact.references": {"references": "Available on request"},
    "summary.missing_summary": {"summary": None},
    "summary.keyword_list": {"summary": KEYWORDS},
    "summary.cliches": append_lines("summary", "I am a team player."),
    "summary.untargeted_summary": {"summary": "A graduate who likes numbers."},
    "summary.summary_without_evidence": {"summary": "A graduate who likes numbers."},
    "summary.summary_without_skills": {"summary": "A graduate who likes numbers."},
    "summary.short_summary": {"summary": "A graduate who likes numbers."},
    "summary.long_summary": append_lines("summary", "I enjoy the work that I do in the office. " * 10),
    "summary.unfocused_aim": append_lines("summary", "I would take any job."),
    "summary.negative_remarks": append_lines("summary", "I have no experience of banking."),
    "summary.misspellings": append_lines("summary", "I have relevent training."),
    "summary.informal_wording": append_lines("summary", "I enjoyed uni."),
    "experience.missing_experience": {"experience": None},
    "experience.keyword_list": {"experience": KEYWORDS},
    "experience.few_outcomes": {"experience": f"{JOB_TITLE}\n- Filed 200 letters in the office"},
    "experience.little_scale": {"experience": f"{JOB_TITLE}\n- Reduced errors in the filing system"},
    "experience.thin_experience": {"experience": f"{JOB_TITLE}\n- Filed 200 letters in the office"},
    "experience.unrelated_experience": {"experience": f"{JOB_TITLE}\n- Filed 200 letters in the office"},
    "experience.undescribed_entries": {"experience": JOB_TITLE},
    "experience.undated_entries": append_lines(
        "experience", "Waiter, Red Lion", "- Served 80 guests a night"
    ),
    "experience.oldest_first": {"experience": f"Waiter, Red Lion\t2021\n{JOB_TITLE}"},
    "experience.mixed_date_formats": append_lines("experience", "Waiter, Red Lion\t06/2021 – 09/2021"),
    "experience.duty_opening": add_bullets("Responsible for the weekly rota"),
    "experience.assistance_opening": add_bullets("Helped with the weekly rota"),
    "experience.observation_opening": add_bullets("Shadowed the finance team for a day"),
    "experience.missing_action_verb": add_bullets("General office work and filing"),
    "experience.first_person": add_bullets("I wrote the weekly rota"),
    "experience.short_bullets": add_bullets("Filed letters"),
    "experience.long_bullets": add_bullets("Wrote the rota" + " and the list for the week" * 6),
    "experience.repeated_verb": add_bullets(*(f"Built a model for team {number}" for number in range(3))),
    "experience.duplicate_bullets": add_bullets("Recruited 25 members at the autumn fair"),
    "experience.crowded_entries": add_bullets(*(f"Ran event {number} for the club" for number in range(6))),
    "experience.vague_wording": add_bullets("Organised various events for the club"),
    "experience.informal_wording": add_bullets("Coached kids at the chess club"),
    "experience.cliches": add_bullets("Went above and beyond for members"),
    "experience.negative_remarks": add_bullets("Left because of my exams"),
    "experience.misspellings": add_bullets("Liased with the students' union"),
    "experience.long_cv": {"attributes": {"page_count": 3}},
    "education.missing_education": {"education": None},
    "education.keyword_list": {"education": KEYWORDS},
    "education.missing_degree_title": {"education": "Statistics, University of Leeds\t2026"},
    "education.missing_degree_class": {"education": "BSc Statistics, University of Leeds\t2026"},
    "education.missing_institution": {"education": "BSc Statistics, 2:1\t2026"},
    "education.missing_degree_detail": {"education": DEGREE},
    "education.undated_entries": {"education": "BSc Statistics, 2:1, University of Leeds"},
    "education.oldest_first": {"education": f"GCSEs, Hill School\t2021\n{DEGREE}"},
    "education.missing_school_grades": append_lines("education", "A levels in Maths and Art\t2023"),
    "education.education_narrative": append_lines("education", "I went to all of my lectures."),
    "education.negative_remarks": append_lines("education", "Unfortunately the course changed."),
    "education.misspellings": append_lines("education", "Managment option"),
    "skills.missing_skills": {"skills": None},
    "skills.keyword_list": {"experience": KEYWORDS},
    "skills.missing_core_skills": {"skills": "Welding", "summary": None, "experience": JOB_TITLE},
    "skills.missing_supporting_skills": {"skills": "Welding", "summary": None, "experience": JOB_TITLE},
    "skills.unevidenced_skills": {"experience": f"{JOB_TITLE}\n- Filed 200 letters in the office"},
    "skills.generic_skills": {"skills": "Teamwork, communication"},
    "skills.unlisted_skills": {"skills": "Tableau, statistics, forecasting"},
    "skills.too_many_skills": {"skills": MANY_SKILLS},
    "skills.basic_it_skills": append_lines("skills", "Computer literate"),
    "skills.self_ratings": append_lines("skills", "SQL ★★★★☆"),
    "skills.cliches": append_lines("skills", "Hard worker"),
    "skills.misspellings": append_lines("skills", "Comunication"),
    "skills.hidden_text": {"attributes": {"hidden_text": KEYWORDS}},
}


def find_check_keys(**changes):
    findings = collect_findings(gather_facts(build_cv(**changes), resolve_target_role(TARGET_ROLE)))
    return {f"{section}.{finding.check_id}" for section in SectionName for finding in findings[section]}


@pytest.mark.parametrize("key", FAULTS)
def test_check_reports_its_fault(key):
    assert key in find_check_keys(**FAULTS[key])


def test_every_penalty_has_a_fault_example():
    keys = {
        f"{section}.{check_id}" for section, penalties in load_penalties().items() for check_id in penalties
    }

    assert keys == FAULTS.keys()


def test_every_penalty_has_advice():
    assert {
        check_id for penalties in load_penalties().values() for check_id in penalties
    } <= load_advice().keys()


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({}, id="flawless"),
        pytest.param(
            append_lines("experience", "Waiter, Red Lion", "- Served 80 guests a night\t2022"),
            id="date in margin",
        ),
        pytest.param(add_bullets("Coached a nine year old to a county title"), id="another person's age"),
        pytest.param(add_bullets("Helped to win a £500 grant"), id="assistance with a result"),
        pytest.param(
            {"contact": "Sam Bigg\n07700 900111 | bigg.s@example.com | a.com/s"}, id="surname in e-mail"
        ),
        pytest.param(
            {"education": "MBChB Medicine, University of Leeds\t2026\nElective in Peru"}, id="no class"
        ),
        pytest.param(
            {"education": "BSc Maths (predicted First), UCL\t2027\nModules: Algebra"}, id="predicted"
        ),
        pytest.param({"references": "Dr A Shah, tutor\na.shah@example.com"}, id="named referee"),
        pytest.param(append_lines("education", "A levels: A*AB\t2023"), id="joined grades"),
    ],
)
def test_accepted_practice_is_not_reported(changes):
    assert find_check_keys(**changes) == set()
