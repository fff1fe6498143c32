import pytest

from gradlane.analysis.matching.role_profiles import GENERAL_ROLE_ID, Sector, load_role_profiles
from gradlane.analysis.matching.role_resolver import resolve_role, resolve_role_or_general
from gradlane.analysis.matching.role_suggestions import suggest_roles
from gradlane.analysis.matching.skills import load_skills


def test_profiles_cover_every_sector():
    assert {profile.sector for profile in load_role_profiles().values()} == set(Sector)


def test_profile_skills_exist_in_vocabulary():
    profiles = load_role_profiles().values()

    names = {name for profile in profiles for name in profile.core_skills + profile.supporting_skills}

    assert names - load_skills().keys() == set()


def test_every_title_resolves_to_its_own_profile():
    titles = [
        (title, profile)
        for profile in load_role_profiles().values()
        for title in (profile.title, *profile.synonyms, *profile.keywords, *profile.exact_keywords)
    ]

    assert [title for title, profile in titles if resolve_role_or_general(title) is not profile] == []


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("graduate data analyst", "data_analyst"),
        ("Trainee Solicitor", "solicitor"),
        ("newly qualified nurse", "nurse"),
        ("sofware enginer", "software_engineer"),
        ("gradute data anaylst", "data_analyst"),
        ("Graduate Software Engineer (Marketing Platform) - London 2027", "software_engineer"),
        ("Finance Graduate Scheme", "financial_analyst"),
        ("Frontend Dev", "frontend_developer"),
        ("Teacher of Mathematics", "secondary_teacher"),
        ("Tax Advisor", "tax_adviser"),
    ],
)
def test_free_text_resolves_to_profile(text, expected_id):
    assert resolve_role(text).id == expected_id


@pytest.mark.parametrize(
    "text", ["", "graduate", "zookeeper", "taxi driver", "waiter", "dental nurse", "solutions architect"]
)
def test_unknown_role_falls_back_to_general_profile(text):
    assert resolve_role_or_general(text).id == GENERAL_ROLE_ID


def test_suggestions_rank_main_titles_first():
    assert suggest_roles("data", limit=3) == ["Data analyst", "Data scientist", "Data engineer"]


def test_suggestions_ignore_level_words():
    assert suggest_roles("graduate civil eng") == ["Civil engineer"]


def test_suggestions_tolerate_typing_error():
    assert suggest_roles("acountant") == ["Accountant"]


def test_empty_query_suggests_one_title_per_sector():
    assert suggest_roles("", limit=2) == ["Software engineer", "Mechanical engineer"]
