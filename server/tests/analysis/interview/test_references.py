import pytest

from gradlane.analysis.interview.references import TermIndex

INDEX = TermIndex([["the", "budget"], ["the", "rota"], ["the", "rota", "shift"]], weight_exponent=1)


def test_identical_document_has_similarity_1():
    assert INDEX.calculate_similarities({"the", "budget"})[0] == pytest.approx(1)


def test_rare_term_outweighs_a_common_one():
    similarities = INDEX.calculate_similarities({"budget", "rota"})

    assert similarities[0] > similarities[1]


def test_unknown_terms_have_similarity_0():
    assert list(INDEX.calculate_similarities({"ladder"})) == [0, 0, 0]
