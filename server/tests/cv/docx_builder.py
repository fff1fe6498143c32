"""Builds small DOCX files from WordprocessingML fragments."""

from io import BytesIO
from xml.sax.saxutils import escape

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml import parse_xml

NAMESPACES = {
    "w": "http://schemas.openxmlformats.org/wordprocessingml/2006/main",
    "r": "http://schemas.openxmlformats.org/officeDocument/2006/relationships",
    "wp": "http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing",
    "a": "http://schemas.openxmlformats.org/drawingml/2006/main",
    "wps": "http://schemas.microsoft.com/office/word/2010/wordprocessingShape",
    "mc": "http://schemas.openxmlformats.org/markup-compatibility/2006",
    "v": "urn:schemas-microsoft-com:vml",
}
EMUS_PER_POINT = 12_700
LINK_ID = "rId900"
PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>'


def build_run(text, properties=""):
    return f'<w:r><w:rPr>{properties}</w:rPr><w:t xml:space="preserve">{escape(text)}</w:t></w:r>'


def build_paragraph(*runs, style="Normal"):
    return f'<w:p><w:pPr><w:pStyle w:val="{style}"/></w:pPr>{"".join(runs)}</w:p>'


def build_paragraphs(lines, properties=""):
    """The prefix "# " starts a heading, "* " a bold line and "• " a list item."""
    styles = {"# ": "Heading1", "• ": "ListBullet", "* ": "Normal"}
    return "".join(
        build_paragraph(
            build_run(
                line[2:] if line[:2] in styles else line, properties + "<w:b/>" * line.startswith("* ")
            ),
            style=styles.get(line[:2], "Normal"),
        )
        for line in lines
    )


def build_table(*rows, cell_properties=""):
    """Each row is a list of cells, and each cell a fragment."""
    cells = (
        "".join(f"<w:tc><w:tcPr>{cell_properties}</w:tcPr>{cell}</w:tc>" for cell in row) for row in rows
    )
    return f"<w:tbl>{''.join(f'<w:tr>{row}</w:tr>' for row in cells)}</w:tbl>"


def build_legacy_text_box(fragment, x, y):
    style = f"margin-left:{x}pt;margin-top:{y}pt;width:180pt;mso-position-vertical-relative:page"
    content = f"<v:textbox><w:txbxContent>{fragment}</w:txbxContent></v:textbox>"
    return f'<w:pict><v:shape style="{style}">{content}</v:shape></w:pict>'


def build_text_box(fragment, x, y, fill="FFFFFF", text_anchor="t", vertical_origin="page"):
    """Return a run with a box at (x, y) points, stored twice as Word does."""
    return f"""<w:r><mc:AlternateContent><mc:Choice Requires="wps"><w:drawing><wp:anchor>
        <wp:positionH relativeFrom="page"><wp:posOffset>{x * EMUS_PER_POINT}</wp:posOffset></wp:positionH>
        <wp:positionV relativeFrom="{vertical_origin}">
            <wp:posOffset>{y * EMUS_PER_POINT}</wp:posOffset>
        </wp:positionV>
        <wp:extent cx="{180 * EMUS_PER_POINT}" cy="{80 * EMUS_PER_POINT}"/>
        <a:graphic><a:graphicData><wps:wsp>
            <wps:spPr><a:solidFill><a:srgbClr val="{fill}"/></a:solidFill></wps:spPr>
            <wps:txbx><w:txbxContent>{fragment}</w:txbxContent></wps:txbx>
            <wps:bodyPr anchor="{text_anchor}"/>
        </wps:wsp></a:graphicData></a:graphic>
    </wp:anchor></w:drawing></mc:Choice>
    <mc:Fallback>{build_legacy_text_box(fragment, x, y)}</mc:Fallback></mc:AlternateContent></w:r>"""


def build_document(*fragments, link_target=None):
    document = docx.Document()
    declarations = " ".join(f'xmlns:{prefix}="{uri}"' for prefix, uri in NAMESPACES.items())
    document.element.body[:0] = list(parse_xml(f"<w:body {declarations}>{''.join(fragments)}</w:body>"))
    if link_target:
        document.part.rels.add_relationship(
            RELATIONSHIP_TYPE.HYPERLINK, link_target, LINK_ID, is_external=True
        )
    return document


def save_document(document):
    output = BytesIO()
    document.save(output)
    return output.getvalue()


def build_docx(*fragments, link_target=None):
    return save_document(build_document(*fragments, link_target=link_target))
