import pytest

from gradlane.analysis.matching.skills import add_implied_skills, find_skills, load_skills


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("JavaScript", ["JavaScript"]),
        ("Java and JavaScript", ["Java", "JavaScript"]),
        ("C++, C# and .NET", ["C++", "C#", ".NET"]),
        ("C/C++", ["C", "C++"]),
        ("Node.js", ["Node.js"]),
        ("data visualization", ["Data visualisation"]),
        ("problem-solving", ["Problem solving"]),
        ("Health & Safety", ["Health and safety"]),
        ("two dashboards", ["Data visualisation"]),
        ("SQL, Python, SQL", ["SQL", "Python"]),
        ("big data, analysis of poems", []),
        ("İzmir office, in R", ["R"]),
    ],
)
def test_skills_match_as_whole_terms(text, expected):
    assert find_skills(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Python, R, SQL", "R"),
        ("Modelled churn in R.", "R"),
        ("Languages: Go", "Go"),
        ("Wrote a Go service", "Go"),
        ("R (intermediate)", "R"),
        ("Built an Excel tracker", "Excel"),
        ("word, excel, powerpoint", "Excel"),
        ("Kept lists in excel", "Excel"),
        ("Excel", "Excel"),
    ],
)
def test_ambiguous_term_matches_in_skill_context(text, expected):
    assert expected in find_skills(text)


@pytest.mark.parametrize(
    "text",
    [
        "I excel at sport",
        "Excel in a busy shop",
        "Go the extra mile",
        "A summer with Go Ape",
        "Maths (C), History (B)",
        "Grades A, B, C",
        "John R. Smith",
        "Worked in R&D",
        "Able to react quickly",
        "Ruby Evans",
        "A large organisation",
    ],
)
def test_ambiguous_term_does_not_match_as_ordinary_word(text):
    assert find_skills(text) == []


def test_implied_skills_are_added_transitively():
    assert add_implied_skills(["Django"]) == {"Django", "Python", "Programming"}


def test_implied_skills_exist_in_vocabulary():
    skills = load_skills()

    assert {name for skill in skills.values() for name in skill.implies} - skills.keys() == set()


def test_every_name_and_alias_finds_its_own_skill():
    terms = [(term, skill.name) for skill in load_skills().values() for term in (skill.name, *skill.aliases)]

    assert [term for term, name in terms if find_skills(term) != [name]] == []
