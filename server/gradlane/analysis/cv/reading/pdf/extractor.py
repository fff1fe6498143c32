"""Extracts a PDF's logical lines in reading order."""

from collections.abc import Iterator
from contextlib import closing
from functools import partial

import pypdfium2
import pypdfium2.raw as pdfium

from gradlane.analysis.cv.document import Contact, FormatRisk
from gradlane.analysis.cv.reading.blocks import ExtractedDocument, TextBlock, exclude_blocks, is_photo_size
from gradlane.analysis.cv.reading.columns import ColumnOrderer
from gradlane.analysis.cv.reading.contact import find_contact
from gradlane.analysis.cv.reading.cover_letter import find_cover_letter
from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure
from gradlane.analysis.cv.reading.headings import mark_headings
from gradlane.analysis.cv.reading.limits import check_character_count, check_page_count
from gradlane.analysis.cv.reading.pdf.characters import CharacterReader
from gradlane.analysis.cv.reading.pdf.fonts import FontCache
from gradlane.analysis.cv.reading.pdf.graphics import Graphic, read_graphics
from gradlane.analysis.cv.reading.pdf.links import read_link_targets
from gradlane.analysis.cv.reading.pdf.margins import split_margins
from gradlane.analysis.cv.reading.pdf.paragraphs import build_lines
from gradlane.analysis.cv.reading.pdf.rows import merge_runs, merge_wrapped_headings, remove_hidden_runs
from gradlane.analysis.cv.reading.pdf.runs import RunReader
from gradlane.analysis.cv.reading.pdf.visibility import find_hidden_blocks
from gradlane.analysis.cv.reading.phrases import load_phrases
from gradlane.analysis.cv.reading.side_headings import align_side_headings
from gradlane.analysis.cv.reading.text import clean_text
from gradlane.analysis.matching.skills import find_skills

# Pages are stacked one line apart, so that columns and wrapped bullets continue across them.
PAGE_SPACING = 14
# Templates hide a few words for their own ends, such as icon names and spacers. One skill is reported too.
MIN_HIDDEN_WORD_COUNT = 3


def has_photo(graphics: list[Graphic]) -> bool:
    pictures = (graphic for graphic in graphics if graphic.gray_level is None)
    return any(
        is_photo_size(picture.right - picture.left, picture.top - picture.bottom) for picture in pictures
    )


def has_reportable_hidden_text(hidden_words: list[str]) -> bool:
    word_count = sum(word[0].isalpha() and len(word) > 1 for word in hidden_words)
    return word_count >= MIN_HIDDEN_WORD_COUNT or bool(find_skills(" ".join(hidden_words)))


def stack_pages(pages: list[list[TextBlock]]) -> list[TextBlock]:
    blocks: list[TextBlock] = []
    for page in pages:
        offset = blocks[-1].baseline + PAGE_SPACING - page[0].baseline if blocks else 0
        for block in page:
            block.baseline += offset
        blocks += page
    return blocks


def has_hyphenating_producer(pdf: pypdfium2.PdfDocument) -> bool:
    producer = f"{pdf.get_metadata_value('Producer')} {pdf.get_metadata_value('Creator')}".lower()
    return any(name in producer for name in load_phrases().hyphenating_producers)


def open_pages(pdf: pypdfium2.PdfDocument) -> Iterator[tuple[pypdfium2.PdfPage, FontCache]]:
    """PDFium frees a font with the last page that uses it, so the first page stays open for the others."""
    first_page_fonts = FontCache()
    with closing(pdf[0]) as first_page:
        yield first_page, first_page_fonts
        for page_index in range(1, len(pdf)):
            with closing(pdf[page_index]) as page:
                yield page, first_page_fonts.copy()


def read_pages(pdf: pypdfium2.PdfDocument, document: ExtractedDocument) -> list[list[TextBlock]]:
    """Return the blocks of each page that has text, and record everything else on `document`."""
    pages = []
    hidden_words: list[str] = []
    character_count = 0
    for page_index, (page, fonts) in enumerate(open_pages(pdf)):
        with closing(page.get_textpage()) as text_page:
            character_count += text_page.count_chars()
            check_character_count(character_count)
            graphics = read_graphics(page)
            runs = RunReader(CharacterReader(text_page, fonts), graphics).read_runs()
            hidden_runs = find_hidden_blocks(page, runs, graphics)
            document.link_targets += read_link_targets(pdf, page)
        if page_index == 0 and has_photo(graphics):
            document.format_risks.add(FormatRisk.PHOTO)
        hidden_words += [word for run in hidden_runs for word in clean_text(run.text).split()]
        if blocks := merge_runs(remove_hidden_runs(runs, hidden_runs), page_index):
            pages.append(blocks)
    if hidden_words and has_reportable_hidden_text(hidden_words):
        document.hidden_text = " ".join(hidden_words)
    return pages


def remove_cover_letter(pages: list[list[TextBlock]], document: ExtractedDocument) -> list[list[TextBlock]]:
    letter = find_cover_letter([block for page in pages for block in page])
    if not letter:
        return pages
    cv_pages = list(filter(None, (exclude_blocks(page, letter) for page in pages)))
    if not cv_pages:
        raise CvReadError(ReadFailure.NOT_A_CV, "the document is only a letter")
    document.format_risks.add(FormatRisk.COVER_LETTER)
    document.page_count = len(cv_pages)
    return cv_pages


def read_document(pdf: pypdfium2.PdfDocument) -> ExtractedDocument:
    check_page_count(len(pdf))
    document = ExtractedDocument(lines=[], page_count=len(pdf))
    pages = read_pages(pdf, document)
    if not pages:
        return document
    pages, footer = split_margins(remove_cover_letter(pages, document))
    document.margin_lines = [block for block in footer if find_contact(block.text, (), ()) != Contact()]
    blocks = merge_wrapped_headings(stack_pages(pages)) if pages else []
    mark_headings(blocks)
    is_hyphenated = any(block.text.endswith("-") for block in blocks) and has_hyphenating_producer(pdf)
    orderer = ColumnOrderer(partial(build_lines, is_hyphenated=is_hyphenated))
    document.lines = orderer.order_blocks(align_side_headings(blocks))
    if orderer.has_columns:
        document.format_risks.add(FormatRisk.COLUMNS)
    return document


def extract_pdf(content: bytes) -> ExtractedDocument:
    try:
        with closing(pypdfium2.PdfDocument(content)) as pdf:
            return read_document(pdf)
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code in (pdfium.FPDF_ERR_PASSWORD, pdfium.FPDF_ERR_SECURITY)
        failure = ReadFailure.PASSWORD_PROTECTED if is_encrypted else ReadFailure.DAMAGED
        raise CvReadError(failure, f"PDFium failed with err_code={error.err_code}") from error
