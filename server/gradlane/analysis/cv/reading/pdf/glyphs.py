"""Restores the characters that a PDF's fonts map wrongly or not at all."""

import re
import unicodedata

from gradlane.analysis.cv.reading.phrases import load_phrases

# Dashes and bullets at their TeX font positions, and Calibri's ligatures as Word maps them.
REPLACEMENTS = str.maketrans(
    {
        "\x02": "-",
        "\ufffe": "-",
        "\xad": "-",
        "\x15": "–",
        "\x16": "—",
        "\x88": "•",
        "Ɵ": "ti",
        "ƞ": "tf",
        "Ʃ": "tt",
        "ƫ": "tti",
    }
)
UNMAPPED_LIGATURE_PATTERN = re.compile(
    r"(?<![A-Za-z])(?P<head>[A-Za-z]*)[\x00\x0b\x0c\x0e\x1b-\x1f](?P<tail>[a-z]*)"
)
MOST_COMMON_LIGATURE = "fi"
# TeX's default fonts store an accent as a separate glyph before its letter.
DETACHED_ACCENT_PATTERN = re.compile(r"[´¨ˆ][AEIOUaeiouı]|¸[Cc]|˜[ANOano]")
COMBINING_ACCENTS = {"´": "\u0301", "¨": "\u0308", "ˆ": "\u0302", "¸": "\u0327", "˜": "\u0303"}
MISMAPPED_LETTER_PATTERN = re.compile(f"[{''.join([*map(chr, REPLACEMENTS), *COMBINING_ACCENTS])}]")


def compose_accent(match: re.Match[str]) -> str:
    pair = match.group().replace("ı", "i")
    return unicodedata.normalize("NFC", pair[1] + COMBINING_ACCENTS[pair[0]])


def restore_ligature(match: re.Match[str]) -> str:
    """Choose the ligature that completes a known stem. Fonts disagree on which code is which."""
    head, tail = match["head"], match["tail"]
    if len(head + tail) < 2:
        return head + tail
    for ligature, stems in load_phrases().ligature_stems.items():
        word = head + ligature + tail
        if any(stem in word.lower() for stem in stems):
            return word
    return head + MOST_COMMON_LIGATURE + tail


def restore_glyphs(text: str) -> str:
    if text.isprintable() and (text.isascii() or not MISMAPPED_LETTER_PATTERN.search(text)):
        return text
    text = DETACHED_ACCENT_PATTERN.sub(compose_accent, text).translate(REPLACEMENTS)
    return text if text.isprintable() else UNMAPPED_LIGATURE_PATTERN.sub(restore_ligature, text)
