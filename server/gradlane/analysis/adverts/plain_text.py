"""Converts an advert's HTML to plain text."""

import html
import re

import lxml.html

PARAGRAPH_TAGS = ("p", "ul", "ol", "table", "blockquote", "section", "h1", "h2", "h3", "h4", "h5", "h6")
LINE_TAGS = ("div", "li", "tr", "dt", "dd")
INVISIBLE_TAGS = ("script", "style", "template", "head", "iframe", "svg")
OTHER_TAGS = ("a", "b", "i", "u", "em", "strong", "span", "font", "img", "br", "hr", "html", "body")

BULLET_CHARACTERS = "•·*-– "
# "Is visa sponsorship available for this role?" is about as long as labels get.
MAX_LABEL_WORD_COUNT = 8

TAG_NAME = "|".join(PARAGRAPH_TAGS + LINE_TAGS + INVISIBLE_TAGS + OTHER_TAGS)
# Only known tags mark text as HTML, so that plain text keeps "List<String>" and "<jobs@example.com>".
HTML_TAG = re.compile(rf"</?(?:{TAG_NAME})(?:\s[^<>]*)?/?>", re.IGNORECASE)
HTML_PARSER = lxml.html.HTMLParser(remove_comments=True, remove_pis=True)
BLANK_LINE_RUN = re.compile(r"\n{3,}")
ENTITY = re.compile(r"&#?\w+;")
# PostgreSQL rejects NUL, and lxml rejects the other control characters and lone surrogates.
UNSTORABLE_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")

# Private-use characters hold the breaks while the source's own whitespace is collapsed.
LINE_BREAK = "\ue000"
PARAGRAPH_BREAK = "\ue001"
BREAK_RUN = re.compile(f"[{LINE_BREAK}{PARAGRAPH_BREAK}][{LINE_BREAK}{PARAGRAPH_BREAK} ]*")


def convert_to_plain_text(markup: str) -> str:
    """Accept HTML, entity-escaped HTML or plain text. Paragraphs and list items keep their own lines."""
    text = markup if HTML_TAG.search(markup) else ENTITY.sub(lambda match: html.unescape(match[0]), markup)
    text = UNSTORABLE_CHARACTER.sub(" ", text)
    if HTML_TAG.search(text):
        text = render_html(text)
    lines = "\n".join(" ".join(line.split()) for line in text.splitlines())
    return BLANK_LINE_RUN.sub("\n\n", lines).strip()


def convert_to_single_line(markup: str) -> str:
    return " ".join(convert_to_plain_text(markup).split())


def is_label(text: str) -> bool:
    """Tell a heading or a field name from a sentence."""
    return len(text.split()) <= MAX_LABEL_WORD_COUNT and not text.endswith((".", "!"))


def render_html(markup: str) -> str:
    root = lxml.html.document_fromstring(f"<body>{markup}", HTML_PARSER)
    for element in root.iter():
        # A numeric reference can encode a control character, which lxml parses but refuses to modify.
        element.text = UNSTORABLE_CHARACTER.sub(" ", element.text or "")
        element.tail = UNSTORABLE_CHARACTER.sub(" ", element.tail or "")
    for element in list(root.iter(*INVISIBLE_TAGS)):
        element.drop_tree()
    for element in root.iter(*PARAGRAPH_TAGS, *LINE_TAGS):
        is_paragraph = element.tag in PARAGRAPH_TAGS and next(element.iterancestors("li"), None) is None
        separator = PARAGRAPH_BREAK if is_paragraph else LINE_BREAK
        element.text = separator + ("• " if element.tag == "li" else "") + (element.text or "")
        element.tail = separator + (element.tail or "")
    for element in root.iter("br", "td", "th"):
        element.tail = (LINE_BREAK if element.tag == "br" else " ") + (element.tail or "")
    text = BREAK_RUN.sub(
        lambda match: "\n\n" if PARAGRAPH_BREAK in match[0] else "\n", " ".join(root.text_content().split())
    )
    return re.sub(r"• ?\n+", "• ", text)
