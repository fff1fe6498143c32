"""Joins a sentence that was broken by the Enter key, a column break or an unusual indent."""

from gradlane.analysis.cv.reading.blocks import TextBlock

# A shorter line is an item in a list, even if the next item starts in lower case.
MIN_BROKEN_LINE_LENGTH = 45


def starts_in_lowercase(text: str) -> bool:
    """Return whether the first word is a plain lower-case word, unlike "iOS" or "example.com"."""
    first_word = text.partition(" ")[0].rstrip(".,;)").replace("-", "")
    return first_word.islower() and first_word.isalpha()


def is_continuation(previous: TextBlock, line: TextBlock) -> bool:
    return (
        len(previous.text) >= MIN_BROKEN_LINE_LENGTH
        and not (line.is_bullet or line.heading or previous.heading)
        and starts_in_lowercase(line.text)
        and not previous.text.endswith((".", ":"))
        and "@" not in previous.text
    )


def join_continuations(lines: list[TextBlock]) -> list[TextBlock]:
    joined_lines: list[TextBlock] = []
    for line in lines:
        if joined_lines and is_continuation(joined_lines[-1], line):
            joined_lines[-1].text += f" {line.text}"
        else:
            joined_lines.append(line)
    return joined_lines
