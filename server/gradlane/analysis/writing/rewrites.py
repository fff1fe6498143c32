"""Rewrites a user's line with its own words. Brackets mark facts that only the user knows."""

import re
from itertools import islice

from gradlane.analysis.phrase_index import PhraseMatch, get_character_span, split_lowercase_tokens
from gradlane.analysis.writing.lexicon import OpeningKind, Verb, WeakOpening, load_lexicon
from gradlane.analysis.writing.statements import Statement, parse_statement, split_sentences

EXAMPLE_BULLET = "[Action verb] [what you did and for whom], which [result]."

WORD_PATTERN = re.compile(r"[A-Za-z]+(?:-[A-Za-z]+)*|[,;]")
SPACE_BEFORE_PUNCTUATION_PATTERN = re.compile(r" (?=[,.;](?: |$))")
COORDINATOR_PATTERN = re.compile(r"(,? and |, )")
PARTICIPLE_PHRASE_PATTERN = re.compile(r"\b(?:by|in|on|with|for|of|through|including|while) [a-z]+ing\b")
# The head of a duty such as "weekly regional sales reports" is among its first words.
DUTY_NOUN_WORD_COUNT = 5


def rewrite_with_outcome(statement: Statement) -> str:
    """Return the first sentence, led by an action and ending in a result or a prompt for one."""
    sentence = get_first_sentence(statement)
    clause = rewrite_as_action(sentence)
    is_observation = sentence.weak_opening and sentence.weak_opening.value.kind is OpeningKind.OBSERVATION
    if sentence.has_outcome or is_observation:
        return f"{clause}."
    return (
        f"{clause}. [What changed as a result]."
        if " which " in clause or ";" in clause
        else f"{clause}, which [result]."
    )


def rewrite_with_scale(statement: Statement) -> str:
    clause = rewrite_as_action(get_first_sentence(statement))
    if "[number]" in clause:
        return f"{clause}."
    offset = find_countable_noun_offset(clause)
    if offset is None:
        return f"{clause} [how many, how much or how often]."
    return f"{clause[:offset]}[number] {clause[offset:]}."


def rewrite_as_action(sentence: Statement) -> str:
    """Return `sentence` led by its verb, with its wording corrected and no final full stop."""
    if not sentence.tokens:
        return sentence.text
    text = _get_text_from(sentence, sentence.opening_index)
    if sentence.weak_opening:
        clause = _rewrite_weak_opening(sentence.weak_opening, sentence)
    elif sentence.has_action_verb:
        clause = text
    elif _get_leading_participle(text):
        clause = (
            _convert_verbs(text, to_past=True) or f"{_choose_duty_verb(text)} {lowercase_first_letter(text)}"
        )
    elif sentence.opening_word != "being" and load_lexicon().wording.sentence_words.isdisjoint(
        sentence.tokens
    ):
        clause = f"[Action verb] {lowercase_first_word(text)}"
    else:
        clause = "[Action verb] [what you did and for whom]"
    return capitalize_first_letter(correct_wording(clause))


def correct_wording(text: str) -> str:
    """Replace the misspelt, informal and vague phrases of `text`."""
    corrected_text = ""
    offset = 0
    for match in load_lexicon().phrases.find_matches(split_lowercase_tokens(text)):
        if match.value.replacement is not None:
            start, end = get_character_span(text, match.start, match.end)
            corrected_text += text[offset:start] + match.value.replacement
            offset = end
    corrected_text = " ".join((corrected_text + text[offset:]).split())
    return SPACE_BEFORE_PUNCTUATION_PATTERN.sub("", corrected_text).replace(",.", ".").strip(", ")


def find_countable_noun_offset(text: str) -> int | None:
    """Return the offset at which a number reads naturally, as in "Trained ^new staff", or None."""
    lexicon = load_lexicon()
    words = list(WORD_PATTERN.finditer(text))
    for index, word in enumerate(words[1:], start=1):
        if word[0] in lexicon.wording.countable_nouns:
            first_index = index - 1 if words[index - 1][0] == "new" else index
            if first_index == 1 or words[first_index - 1][0] in ("for", "with", "to"):
                return words[first_index].start()
    return None


def get_first_sentence(statement: Statement) -> Statement:
    sentences = split_sentences(statement.text)
    return parse_statement(sentences[0]) if len(sentences) > 1 else statement


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]


def lowercase_first_letter(text: str) -> str:
    return text[:1].lower() + text[1:]


def lowercase_first_word(text: str) -> str:
    """Lower-case the first word, unless its capitals mark an acronym or a name ("SQL", "Power BI")."""
    first_word, _, remainder = text.partition(" ")
    is_name = not first_word[1:].islower() or remainder[:1].isupper()
    return text if is_name else lowercase_first_letter(text)


def _get_text_from(sentence: Statement, token_index: int) -> str:
    """Return the text from `token_index` on. A prefix joined by a hyphen ("Co-founded") is kept."""
    start, _ = get_character_span(sentence.text, token_index, token_index + 1)
    word_start = sentence.text.rfind(" ", 0, start) + 1
    return sentence.text[word_start:].rstrip(".;! ")


def _rewrite_weak_opening(match: PhraseMatch[WeakOpening], sentence: Statement) -> str:
    _, opening_end = get_character_span(sentence.text, match.start, match.end)
    rest = sentence.text[opening_end:].strip(":.;! ").removeprefix("some ") or "[what exactly]"
    text = _get_text_from(sentence, match.start)
    first_word = rest.split()[0].lower()
    verb = load_lexicon().verbs_by_form.get(first_word)
    takes_infinitive = sentence.tokens[match.end - 1] in ("to", "helped", "help")
    if _get_leading_participle(rest) or (takes_infinitive and verb and first_word == verb.base):
        base, past = _convert_verbs(rest, to_past=False), _convert_verbs(rest, to_past=True)
        if base and past:
            return match.value.before_verb.format(base=base, past=past, text=text)
    if sentence.tokens[match.end - 1] == "to" and match.value.kind is OpeningKind.DUTY:
        return f"[What you did] to {rest}"  # An unlisted verb follows, which cannot be conjugated safely.
    return match.value.before_noun.format(rest=rest, verb=_choose_duty_verb(rest), text=text)


def _choose_duty_verb(duty: str) -> str:
    wording = load_lexicon().wording
    words = WORD_PATTERN.findall(duty.lower())[:DUTY_NOUN_WORD_COUNT]
    if any(word.endswith("ing") for word in words[:2]):
        return wording.participle_duty_verb
    verbs = (verb for word in words for verb, nouns in wording.duty_verbs.items() if word in nouns)
    return next(verbs, wording.default_duty_verb)


def _get_leading_participle(text: str) -> Verb | None:
    words = [match[0] for match in islice(WORD_PATTERN.finditer(text.lower()), 2)]
    if not words or not text[0].isalpha():
        return None
    lexicon = load_lexicon()
    verb = lexicon.verbs_by_form.get(words[0])
    next_word = words[1] if len(words) > 1 else ""
    is_noun = next_word == "of" or (words[0] in lexicon.noun_participles and not _is_object_start(next_word))
    return verb if verb and words[0] == verb.participle and not is_noun else None


def _is_object_start(word: str) -> bool:
    wording = load_lexicon().wording
    return word in wording.determiners or word in wording.countable_nouns or word == "and"


def _convert_verbs(text: str, *, to_past: bool) -> str | None:
    """Convert the leading verb of `text`, and the verbs coordinated with it, to the past or base form.

    Return None when verbs and nouns are coordinated, because converting only some is ungrammatical.
    """
    lexicon = load_lexicon()
    parts = COORDINATOR_PATTERN.split(text)
    is_participle_chain = _get_leading_participle(text) is not None
    for index in range(0, len(parts), 2):
        first_word, separator, remainder = parts[index].partition(" ")
        verb = lexicon.verbs_by_form.get(first_word.lower())
        has_object = _is_object_start(remainder.partition(" ")[0])
        if is_participle_chain:
            is_verb = _get_leading_participle("".join(parts[index:])) is not None
            follows_bare_verb = index > 0 and " " not in parts[index - 2]
            if not is_verb and (first_word.endswith("ing") or follows_bare_verb):
                return None
        else:
            is_verb = index == 0 or (has_object and verb is not None and first_word == verb.base)
        if verb and is_verb:
            parts[index] = (verb.past if to_past else verb.base) + separator + remainder
        if PARTICIPLE_PHRASE_PATTERN.search(remainder):
            break  # Later participles belong to this preposition: "with washing and dressing".
    return "".join(parts)
