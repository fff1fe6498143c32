"""Extracts a DOCX file's logical lines in reading order."""

import re
import zipfile
import zlib
from io import BytesIO

import docx
from docx.document import Document
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.opc.exceptions import OpcError
from docx.opc.part import XmlPart
from lxml.etree import XMLSyntaxError

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.reading.blocks import WHITE_GRAY_LEVEL, ExtractedDocument, exclude_blocks
from gradlane.analysis.cv.reading.cover_letter import find_cover_letter
from gradlane.analysis.cv.reading.docx.markup import Element, R, W, get_child_value, parse_number
from gradlane.analysis.cv.reading.docx.ordering import NodeOrderer
from gradlane.analysis.cv.reading.docx.pages import estimate_page_count, read_saved_page_count
from gradlane.analysis.cv.reading.docx.shapes import has_backdrop, has_photo, read_page
from gradlane.analysis.cv.reading.docx.structure import iterate_blocks
from gradlane.analysis.cv.reading.docx.styles import StyleSheet, parse_gray_level
from gradlane.analysis.cv.reading.docx.walker import DocumentWalker
from gradlane.analysis.cv.reading.errors import CvReadError, ReadFailure
from gradlane.analysis.cv.reading.headings import mark_headings
from gradlane.analysis.cv.reading.limits import MAX_UNZIPPED_BYTES, MAX_XML_BYTES, check_page_count
from gradlane.analysis.cv.reading.text import clean_text

HYPERLINK_FIELD_PATTERN = re.compile(r'HYPERLINK\s+"?(?P<target>[^"\s]+)')
# What zipfile and python-docx raise for a corrupt archive, a missing part or malformed XML.
PACKAGE_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    XMLSyntaxError,
    OpcError,
    AttributeError,
    EOFError,
    KeyError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)


def check_unzipped_size(archive: zipfile.ZipFile) -> None:
    """The declared sizes can be trusted, because zipfile reads no further than them."""
    entries = archive.infolist()
    unzipped_bytes = sum(entry.file_size for entry in entries)
    xml_bytes = sum(entry.file_size for entry in entries if entry.filename.endswith((".xml", ".rels")))
    if unzipped_bytes > MAX_UNZIPPED_BYTES or xml_bytes > MAX_XML_BYTES:
        raise CvReadError(
            ReadFailure.TOO_COMPLEX,
            f"unzipped_bytes={unzipped_bytes} or xml_bytes={xml_bytes} exceeds its limit",
        )


def open_document(content: bytes) -> Document:
    try:
        with zipfile.ZipFile(BytesIO(content)) as archive:
            check_unzipped_size(archive)
        return docx.Document(BytesIO(content))
    except PACKAGE_ERRORS as error:
        raise CvReadError(
            ReadFailure.DAMAGED, f"opening the package raised {type(error).__name__}"
        ) from error


def find_margin_parts(document: Document) -> list[XmlPart]:
    """Return the page header and footer parts that a section refers to."""
    references = document.element.iter(W + "headerReference", W + "footerReference")
    parts = (document.part.related_parts.get(reference.get(R + "id")) for reference in references)
    return list(dict.fromkeys(part for part in parts if isinstance(part, XmlPart)))


def read_link_targets(part: XmlPart) -> list[str]:
    """Return the targets of the links in use. Word keeps the relationships of deleted links."""
    link_ids = {link.get(R + "id") for link in part.element.iter(W + "hyperlink", "{*}hlinkClick")}
    targets = [
        relationship.target_ref
        for link_id, relationship in part.rels.items()
        if link_id in link_ids and relationship.reltype == RELATIONSHIP_TYPE.HYPERLINK
    ]
    fields = part.element.iter(W + "instrText", W + "fldSimple")
    instructions = "".join(field.get(W + "instr") or field.text or "" for field in fields)
    return targets + HYPERLINK_FIELD_PATTERN.findall(instructions)


def find_page_level(roots: list[Element], *, is_in_text_box: bool) -> int | None:
    """Return the grey level behind unshaded text, or None if shapes make it unknown."""
    if any(has_backdrop(root, includes_text_boxes=is_in_text_box) for root in roots):
        return None
    gray_level = parse_gray_level(get_child_value(roots[0], "background", "color"))
    return WHITE_GRAY_LEVEL if gray_level is None else gray_level


def count_columns(body: Element) -> float:
    return max([1, *(parse_number(columns.get(W + "num")) for columns in body.iter(W + "cols"))])


def find_markup_risks(roots: list[Element]) -> set[FormatRisk]:
    body = roots[0]
    findings = {
        FormatRisk.COLUMNS: count_columns(body) > 1,
        FormatRisk.TRACKED_CHANGES: next(body.iter(W + "ins", W + "del", W + "commentReference"), None)
        is not None,
        FormatRisk.PHOTO: any(map(has_photo, roots)),
    }
    return {risk for risk, is_found in findings.items() if is_found}


def extract_docx(content: bytes) -> ExtractedDocument:
    document = open_document(content)
    parts: list[XmlPart] = [document.part, *find_margin_parts(document)]
    roots: list[Element] = [part.element for part in parts]
    styles = StyleSheet(document.styles.element)
    body_defaults = styles.defaults._replace(background_level=find_page_level(roots, is_in_text_box=False))
    box_defaults = styles.defaults._replace(background_level=find_page_level(roots, is_in_text_box=True))
    walker = DocumentWalker(styles, box_defaults, read_page(roots[0]))
    body_nodes, *margin_nodes = (walker.read_container(root, body_defaults) for root in roots)

    blocks = list(iterate_blocks(body_nodes))
    letter = set(find_cover_letter(blocks))
    mark_headings(exclude_blocks(blocks, letter))
    orderer = NodeOrderer()
    lines = exclude_blocks(orderer.order_body(body_nodes), letter)
    if letter and not lines:
        raise CvReadError(ReadFailure.NOT_A_CV, "the document is only a letter")
    saved_page_count = None if letter else read_saved_page_count(document, body_nodes)
    page_count = saved_page_count or estimate_page_count(body_nodes, letter, count_columns(roots[0]))
    check_page_count(page_count)

    margin_lines = {block.text: block for nodes in margin_nodes for block in iterate_blocks(nodes)}
    letter_risks = {FormatRisk.COVER_LETTER} if letter else set()
    return ExtractedDocument(
        lines=lines,
        page_count=page_count,
        link_targets=[target for part in parts for target in read_link_targets(part)],
        margin_lines=list(margin_lines.values()),
        hidden_text=" ".join(clean_text(" ".join(walker.hidden_texts)).split()),
        format_risks=orderer.format_risks | find_markup_risks(roots) | letter_risks,
    )
