import pytest
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

from gradlane.analysis.cv.document import FormatRisk
from gradlane.analysis.cv.reading.pdf.glyphs import restore_glyphs
from gradlane.analysis.cv.reading.reader import read_cv
from tests.cv.factories import CONTACT, CV_LINES, EDUCATION, EXPERIENCE, SKILLS, SUMMARY, build_cv_pdf
from tests.cv.pdf_builder import Link, Picture, Rectangle, Text, build_column, build_pdf
from tests.cv.reading.support import EXPECTED_SECTIONS, read_sections

KEYWORDS = "Kubernetes Spark Hadoop"
WITHOUT_SKILLS = CONTACT + SUMMARY + EXPERIENCE + EDUCATION
LONG_LINE = "Analysed forty thousand delivery records for the regional operations director at Harbour"


def build_pieces(pieces, y, gap=0):
    """Lay out (content, fields) pairs end to end as separate text objects."""
    items, x = [], 50
    for content, fields in pieces:
        items.append(Text(content, x, y, **fields))
        x += stringWidth(content, items[-1].font, items[-1].size) + gap
    return items


def read_experience(items, **options):
    top = build_column([*CONTACT, *EDUCATION, "# Experience", "* Data Intern"])
    return read_sections(build_pdf(top + items, **options))["experience"].removeprefix("Data Intern\n")


HEADINGS = {
    "letter_spaced": [Text("KEY SKILLS", y=300, size=13, font="Helvetica-Bold", letter_spacing=4)],
    "small_caps": build_pieces([("S", {"size": 15}), ("KILLS", {"size": 11})], y=300),
    "two_colors": build_pieces([("Ski", {"size": 15, "color": "red"}), ("lls", {"size": 15})], y=300),
    "icon": [Text("✈", 36, 300, font="ZapfDingbats"), *build_column(["# Skills"], y=300)],
    "dash_rule": build_column(["# Skills ————————"], y=300),
    "typed_rule": build_column(["# Skills ____________"], y=300),
}
HIDDEN_TEXTS = {
    "white": Text(KEYWORDS, y=300, color="white"),
    "white_after_visible_words": Text(KEYWORDS, x=152, y=218, color="white"),
    "white_behind_visible_words": Text(KEYWORDS, y=92, color="white"),
    "tiny": Text(KEYWORDS, y=300, size=1),
    "tiny_after_visible_words": Text(KEYWORDS, x=152, y=218, size=1),
    "invisible_mode": Text(KEYWORDS, y=300, render_mode=3),
    "invisible_mode_after_visible_words": Text(KEYWORDS, x=152, y=218, render_mode=3),
    "transparent": Text(KEYWORDS, y=300, alpha=0),
    "off_the_page": Text(KEYWORDS, y=900),
}
HIDING_FIELDS = {
    "white": {"color": "white"},
    "transparent": {"alpha": 0},
    "invisible_mode": {"render_mode": 3},
    "tiny": {"size": 1},
    "almost_legible": {"size": 3},
    "microscopic": {"size": 0.01},
}


@pytest.mark.parametrize("heading", HEADINGS.values(), ids=HEADINGS)
def test_decorated_heading_is_recognized(heading):
    content = build_pdf([*build_column(WITHOUT_SKILLS), *heading, Text(SKILLS[1], y=320)])

    assert read_sections(content) == EXPECTED_SECTIONS


def test_letter_spaced_name_keeps_only_its_word_space():
    content = build_pdf(
        [Text("MAYA LINDQVIST", y=30, size=20, letter_spacing=6), *build_column(CV_LINES[1:])]
    )

    assert read_cv(content).name == "MAYA LINDQVIST"


def test_loose_kerning_does_not_split_a_word():
    items = build_pieces([("Built reports in Py", {}), ("thon", {})], y=134, gap=1.7)

    assert read_experience(items) == "Built reports in Python"


def test_ligature_is_expanded():
    registerFont(TTFont("Vera", "Vera.ttf"))

    assert (
        read_experience([Text("Certiﬁed in workﬂow tools", y=134, font="Vera")])
        == "Certified in workflow tools"
    )


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Scienti\x1cc", "Scientific"),
        ("O\x1ece", "Office"),
        ("sta\x1b", "staff"),
        ("a \x1dexible", "a flexible"),
        ("CommunicaƟon", "Communication"),
    ],
)
def test_wrongly_mapped_ligature_is_restored(text, expected_text):
    assert restore_glyphs(text) == expected_text


def test_icon_glyph_is_not_part_of_the_email_address():
    pieces = [("✉", {"font": "ZapfDingbats"}), ("maya@example.com", {})]

    cv = read_cv(build_pdf(build_pieces(pieces, y=30) + build_column(CV_LINES[2:])))

    assert cv.sections["contact"].text == "maya@example.com"


@pytest.mark.parametrize("ending", ["depots in Leeds", "Freight in Leeds"], ids=["lowercase", "capital"])
def test_wrapped_bullet_is_one_line(ending):
    items = [
        Text("•", y=134),
        Text(LONG_LINE, 62, 134),
        Text(ending, 62, 148),
        Text("• Trained staff", y=162),
    ]

    assert read_experience(items) == f"• {LONG_LINE} {ending}\n• Trained staff"


def test_justified_line_has_no_cells():
    items = build_pieces([(word, {}) for word in ["Organised", "a", "careers", "fair"]], y=134, gap=16)

    assert read_experience(items) == "Organised a careers fair"


def test_statement_after_a_full_line_is_not_joined_to_it():
    assert (
        read_experience(build_column([LONG_LINE, "Built a dashboard"], y=134))
        == f"{LONG_LINE}\nBuilt a dashboard"
    )


def test_date_that_wraps_in_a_narrow_column_is_one_cell():
    items = build_column(["Jun 2024 - Sep", "2025"], y=150) + build_column(
        ["Barista", "Copper Kettle"], 150, 150
    )

    assert read_experience(items) == "Jun 2024 - Sep 2025\tBarista\nCopper Kettle"


def test_indented_lines_without_bullet_glyphs_are_bullets():
    items = build_column(["Trained five new starters", f"{LONG_LINE}."], x=68, y=134)

    assert read_experience(items) == f"• Trained five new starters\n• {LONG_LINE}."


@pytest.mark.parametrize(("producer", "expected_word"), [("pdfTeX-1.40", "resit"), ("Word", "re-sit")])
def test_line_end_hyphen_is_dropped_only_for_a_hyphenating_typesetter(producer, expected_word):
    items = build_column(["Coached students to re-", "sit their exams"], y=134)

    assert read_experience(items, producer=producer) == f"Coached students to {expected_word} their exams"


@pytest.mark.parametrize("hidden_text", HIDDEN_TEXTS.values(), ids=HIDDEN_TEXTS)
def test_hidden_text_is_reported_and_in_no_section(hidden_text):
    content = build_pdf([*build_column(CV_LINES), hidden_text])

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).hidden_text == KEYWORDS


@pytest.mark.parametrize("fields", HIDING_FIELDS.values(), ids=HIDING_FIELDS)
def test_one_hidden_word_inside_a_visible_line_is_left_out(fields):
    pieces = [("Built weekly reports ", {}), ("Kubernetes ", fields), ("for the sales team in Leeds", {})]

    assert read_experience(build_pieces(pieces, y=134)) == "Built weekly reports for the sales team in Leeds"


@pytest.mark.parametrize("name", ["white", "transparent", "tiny"])
def test_hidden_word_is_left_out_of_a_line_with_an_object_for_each_glyph(name):
    pieces = [("Built weekly reports ", {}), ("Kubernetes ", HIDING_FIELDS[name]), ("for the team", {})]
    glyphs = [(character, fields) for text, fields in pieces for character in text]

    assert read_experience(build_pieces(glyphs, y=134)) == "Built weekly reports for the team"


def test_invisible_word_after_a_line_with_an_object_for_each_glyph_is_left_out():
    pieces = [*((character, {}) for character in "Built weekly reports "), ("Kubernetes", {"render_mode": 3})]

    assert read_experience(build_pieces(pieces, y=134)) == "Built weekly reports"


def test_word_under_a_highlight_of_its_own_color_is_left_out():
    left, width = (stringWidth(text, "Helvetica", 10) for text in ("Built weekly reports ", "Kubernetes"))
    items = [
        Rectangle(50 + left, 124, width, 13, "black"),
        Text("Built weekly reports Kubernetes daily", y=134),
    ]

    assert read_experience(items) == "Built weekly reports daily"


def test_word_in_the_color_of_its_panel_is_left_out_of_a_visible_line():
    pieces = [("Built reports ", {}), ("Kubernetes ", {"color": "skyblue"}), ("for the team", {})]
    items = [Rectangle(0, 122, 595, 60, "skyblue"), *build_pieces(pieces, y=134)]

    assert read_experience(items) == "Built reports for the team"


@pytest.mark.parametrize(("word", "expected_text"), [("Kubernetes", "Kubernetes"), ("envelope", "")])
def test_single_hidden_word_is_reported_only_if_it_is_a_skill(word, expected_text):
    content = build_pdf([*build_column(CV_LINES), Text(word, y=300, color="white")])

    assert read_cv(content).hidden_text == expected_text


def test_colored_dash_inside_a_line_is_not_a_bullet():
    pieces = [("Harbour Freight ", {}), ("- ", {"color": "red"}), ("Leeds", {})]

    assert read_experience(build_pieces(pieces, y=134)) == "Harbour Freight - Leeds"


def test_run_of_spaces_in_one_text_object_separates_cells():
    items = [Text(f"Harbour Freight and Logistics{' ' * 6}2024 - 2025", y=134)]

    assert read_experience(items) == "Harbour Freight and Logistics\t2024 - 2025"


@pytest.mark.parametrize("panel_width", [190, 595], ids=["sidebar", "whole_page"])
def test_white_text_on_a_dark_background_is_ordinary_text(panel_width):
    sidebar = [Rectangle(0, 0, panel_width, 842, "teal"), *build_column(CONTACT + SKILLS, 20, color="white")]
    content = build_pdf(sidebar + build_column(SUMMARY + EXPERIENCE + EDUCATION, 210))

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).hidden_text == ""


def test_transparent_text_over_drawn_glyphs_is_ordinary_text():
    strokes = [Rectangle(x, 292, 4, 8, "black") for x in range(50, 150, 12)]
    items = [*build_column([*WITHOUT_SKILLS, "# Skills"]), *strokes, Text(SKILLS[1], y=300, alpha=0)]

    assert read_sections(build_pdf(items)) == EXPECTED_SECTIONS


def test_email_address_only_in_a_link_is_found():
    cv = read_cv(
        build_pdf([*build_column(["Email me", *CV_LINES[2:]]), Link("mailto:maya@example.com?subject=CV")])
    )

    assert (cv.contact.email, cv.format_risks) == ("maya@example.com", {FormatRisk.LINK_ONLY_EMAIL})


def test_owner_password_does_not_prevent_reading():
    content = build_cv_pdf(encrypt=StandardEncryption("", ownerPassword="secret", canCopy=0))

    assert read_sections(content) == EXPECTED_SECTIONS


@pytest.mark.parametrize(
    ("width", "height", "is_photo"), [(90, 110, True), (12, 12, False), (595, 30, False)]
)
def test_only_a_portrait_sized_picture_is_a_photo(width, height, is_photo):
    cv = read_cv(build_pdf([Picture(width, height), *build_column(CV_LINES)]))

    assert (FormatRisk.PHOTO in cv.format_risks) is is_photo


@pytest.mark.parametrize("page_index", [0, 1])
def test_dark_text_on_a_dark_panel_is_hidden(page_index):
    panel = [Rectangle(0, 280, 595, 40, "black"), Text(KEYWORDS, y=300, color="#080808")]
    pages = [build_column(WITHOUT_SKILLS), build_column(SKILLS)]
    pages[page_index] += panel
    content = build_pdf(*pages)

    assert read_sections(content) == EXPECTED_SECTIONS
    assert read_cv(content).hidden_text == KEYWORDS


def test_dark_text_on_a_white_panel_over_a_dark_page_is_ordinary_text():
    panels = [Rectangle(0, 0, 595, 842, "black"), Rectangle(20, 20, 555, 800, "white")]

    assert read_sections(build_pdf([*panels, *build_column(CV_LINES)])) == EXPECTED_SECTIONS


def test_tiny_white_bullet_does_not_hide_the_first_word():
    items = [Text("•", 61.7, 134, size=0.8, color="white"), Text("Led a team of four", 62, 134)]

    assert read_experience(items) == "• Led a team of four"


def test_detached_accent_is_composed_with_its_letter():
    assert restore_glyphs("Zo¨e Fran¸cois, caf´e, Master´s") == "Zoë François, café, Master´s"


def test_hanging_indent_after_a_comma_continues_the_line():
    items = [Text("Reported to Finance, Sales,", y=134), Text("Legal and Human Resources", 75, 148)]

    assert read_experience(items) == "Reported to Finance, Sales, Legal and Human Resources"


def test_contact_label_is_not_the_name():
    items = [Text("Maya Lindqvist", y=20), Text("Email: maya@example.com", y=34, size=11)]

    assert read_cv(build_pdf(items + build_column(CV_LINES[2:]))).name == "Maya Lindqvist"
