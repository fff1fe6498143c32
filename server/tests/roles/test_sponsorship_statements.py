from pathlib import Path

import pytest
import yaml

from gradlane.analysis.adverts.sponsorship import MAX_SENTENCE_LENGTH, find_sponsorship_statement

SENTENCES = yaml.safe_load(Path(__file__).with_name("sponsorship_sentences.yaml").read_bytes())


@pytest.mark.parametrize("sentence", SENTENCES["offered"])
def test_offer_is_recognised(sentence):
    assert find_sponsorship_statement(sentence).stance == "offered"


@pytest.mark.parametrize("sentence", SENTENCES["refused"])
def test_refusal_is_recognised(sentence):
    assert find_sponsorship_statement(sentence).stance == "refused"


@pytest.mark.parametrize("sentence", SENTENCES["neutral"])
def test_mention_is_not_a_statement(sentence):
    assert find_sponsorship_statement(sentence) is None


@pytest.mark.parametrize("refusal", SENTENCES["refused"])
def test_refusal_overrides_an_earlier_offer(refusal):
    statement = find_sponsorship_statement(f"We sponsor visas.\n\nJoin a friendly team.\n\n{refusal}")

    assert statement.stance == "refused"


def test_quote_is_the_sentence_as_written():
    statement = find_sponsorship_statement("Join us in Leeds. We can’t sponsor visas. Apply by Friday.")

    assert statement.quote == "We can’t sponsor visas."


def test_quote_of_unpunctuated_text_is_bounded():
    statement = find_sponsorship_statement("word " * 5000 + "we cannot sponsor visas " + "word " * 5000)

    assert len(statement.quote) <= MAX_SENTENCE_LENGTH
    assert "we cannot sponsor visas" in statement.quote
