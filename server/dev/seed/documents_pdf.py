"""Red-header (红头) PDFs for the demo agency."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO

from fpdf import FPDF, Align, XPos, YPos
from fpdf.enums import TextMode
from pylopdf_fonts_zh_cn import serif_path
from pypdf import PdfReader, PdfWriter

from heshu.documents.line_breaking import wrap_paragraph

RED = (200, 30, 30)
BLACK = (20, 20, 20)


@dataclass(frozen=True)
class OfficialText:
    issuer: str
    reference_number: str
    title: str
    addressee: str
    paragraphs: Sequence[str]
    issue_date: date


def render_pdfs(texts: Sequence[OfficialText]) -> list[bytes]:
    """Render one PDF and split it, because loading and subsetting the font dominates the cost."""
    pdf = FPDF(format="A4")
    pdf.add_font("noto-serif-sc", fname=serif_path())
    pdf.set_font("noto-serif-sc")
    pdf.set_margin(20)
    page_ranges = []
    for text in texts:
        first_page_index = pdf.page
        write_official_text(pdf, text)
        page_ranges.append((first_page_index, pdf.page))
    reader = PdfReader(BytesIO(pdf.output()))
    return [extract_pages(reader, page_range) for page_range in page_ranges]


def write_official_text(pdf: FPDF, text: OfficialText) -> None:
    pdf.add_page()
    with pdf.local_context(text_color=RED, draw_color=RED, text_mode=TextMode.FILL_STROKE, line_width=0.4):
        write_paragraph(pdf, text.issuer, font_size=42, align=Align.C)
    write_paragraph(pdf, text.reference_number, align=Align.C)
    with pdf.local_context(draw_color=RED, line_width=0.7):
        pdf.line(pdf.l_margin, pdf.y + 2, pdf.w - pdf.r_margin, pdf.y + 2)
    pdf.ln(10)
    with pdf.local_context(draw_color=BLACK, text_mode=TextMode.FILL_STROKE, line_width=0.25):
        write_paragraph(pdf, text.title, font_size=26, align=Align.C, max_width=122)
    pdf.ln(5)
    write_paragraph(pdf, f"{text.addressee}：")
    for paragraph in text.paragraphs:
        write_paragraph(pdf, f"　　{paragraph}")
    pdf.ln(10)
    day = text.issue_date
    write_paragraph(pdf, text.issuer, align=Align.R)
    write_paragraph(pdf, f"{day.year}年{day.month}月{day.day}日", align=Align.R)


def write_paragraph(pdf: FPDF, text: str, *, font_size: int = 19, align: Align = Align.L, max_width: int = 168) -> None:
    pdf.set_font_size(font_size)
    pdf.multi_cell(
        w=0,
        h=font_size * 0.62,
        text=wrap_paragraph(text, max_width=max_width, measure_width=pdf.get_string_width),
        align=align,
        new_x=XPos.LMARGIN,
        new_y=YPos.NEXT,
    )


def extract_pages(reader: PdfReader, page_range: tuple[int, int]) -> bytes:
    writer = PdfWriter()
    writer.append(reader, pages=page_range)
    stream = BytesIO()
    writer.write(stream)
    return stream.getvalue()
