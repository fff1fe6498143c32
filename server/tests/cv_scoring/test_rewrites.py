import pytest

from gradlane.analysis.writing.rewrites import rewrite_with_outcome, rewrite_with_scale
from gradlane.analysis.writing.statements import parse_statement


@pytest.mark.parametrize(
    ("text", "expected_clause"),
    [
        ("Responsible for weekly sales reports", "Produced weekly sales reports"),
        ("I was also responsible for running the bar.", "Ran the bar"),
        ("Duties included taking orders and clearing tables", "Took orders and cleared tables"),
        ("Responsible for opening and closing the shop", "Opened and closed the shop"),
        (
            "Responsible for supporting residents with washing and dressing",
            "Supported residents with washing and dressing",
        ),
        (
            "Duties included cleaning, stock rotation and serving",
            "Took care of cleaning, stock rotation and serving",
        ),
        ("Required to liaise with parents", "Liaised with parents"),
        ("Assisted with preparing a bundle", "[What you did yourself] to help prepare a bundle"),
        ("Took part in medication rounds", "[What you did yourself] as part of medication rounds"),
        ("Making coffees", "Made coffees"),
        ("Data entry", "[Action verb] data entry"),
        ("Co-founded a coding club", "Co-founded a coding club"),
        ("Managed various projects etc.", "Managed [number] projects"),
        ("Built a report in SQL. It was fun.", "Built a report in SQL"),
        ("Ran a club at St. Mary's", "Ran a club at St. Mary's"),
    ],
)
def test_rewrite_leads_with_action_and_asks_for_result(text, expected_clause):
    assert rewrite_with_outcome(parse_statement(text)) == f"{expected_clause}, which [result]."


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Trained new staff on the tills", "Trained [number] new staff on the tills."),
        ("Ran revision classes for students", "Ran revision classes for [number] students."),
        ("Updated the rota", "Updated the rota [how many, how much or how often]."),
    ],
)
def test_rewrite_asks_for_number_where_it_reads_naturally(text, expected):
    assert rewrite_with_scale(parse_statement(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Cut waiting times", True),
        ("Wrote a note that the partner relied on", True),
        ("Moved attendance from 20 to 70", True),
        ("Merged the lists, removing 640 duplicates", True),
        ("Wrote a plan to improve sales", False),
        ("Served drinks, cleaning and tidying afterwards", False),
        ("Leveraged synergies and improved alignment", False),
    ],
)
def test_outcome_is_told_from_activity(text, expected):
    assert parse_statement(text).has_outcome is expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Trained five colleagues", True),
        ("Managed a £6,500 budget", True),
        ("Taught Year 8 in 2024", False),
        ("Graduated with a 2:1", False),
        ("Recorded NEWS2 scores", False),
    ],
)
def test_quantity_is_told_from_label_or_date(text, expected):
    assert parse_statement(text).has_quantity is expected
