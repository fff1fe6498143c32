"""Builds small PDFs from positioned text. Coordinates are in points from the top left of an A4 page."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

PAGE_WIDTH, PAGE_HEIGHT = A4
LEADING = 14


@dataclass(frozen=True)
class Text:
    content: str
    x: float = 50
    y: float = 50
    size: float = 10
    font: str = "Helvetica"
    color: str = "black"
    letter_spacing: float = 0
    render_mode: int = 0
    alpha: float = 1

    def draw(self, canvas):
        canvas.setFont(self.font, self.size)
        canvas.setFillColor(self.color, self.alpha)
        canvas.drawString(
            self.x, PAGE_HEIGHT - self.y, self.content, mode=self.render_mode, charSpace=self.letter_spacing
        )


@dataclass(frozen=True)
class Rectangle:
    x: float
    y: float
    width: float
    height: float
    color: str

    def draw(self, canvas):
        canvas.setFillColor(self.color)
        canvas.rect(self.x, PAGE_HEIGHT - self.y - self.height, self.width, self.height, stroke=0, fill=1)


@dataclass(frozen=True)
class Picture:
    width: float
    height: float

    def draw(self, canvas):
        image = ImageReader(Image.new("RGB", (20, 20), "grey"))
        canvas.drawImage(image, PAGE_WIDTH - self.width, PAGE_HEIGHT - self.height, self.width, self.height)


@dataclass(frozen=True)
class Link:
    url: str

    def draw(self, canvas):
        canvas.linkURL(self.url, (50, 770, 150, 780))


def build_column(lines, x=50, y=50, **text_fields):
    """Stack `lines`. "# " starts a heading, and "* " a bold line."""
    items = []
    for index, line in enumerate(lines):
        style = {"# ": {"font": "Helvetica-Bold", "size": 13}, "* ": {"font": "Helvetica-Bold"}}.get(line[:2])
        items.append(Text(line[2:] if style else line, x, y + index * LEADING, **(style or {}) | text_fields))
    return items


def build_pdf(*pages, encrypt=None, producer="ReportLab"):
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, encrypt=encrypt, invariant=True)
    canvas.setProducer(producer)
    for page in pages:
        for item in page:
            canvas.saveState()
            item.draw(canvas)
            canvas.restoreState()
        canvas.showPage()
    canvas.save()
    return output.getvalue()
