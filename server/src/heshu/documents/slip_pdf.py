"""The A4 layout of the routing slip. Rendering blocks, so it runs in a thread."""

from typing import cast

from fpdf import FPDF, Align, FontFace, XPos, YPos
from fpdf.enums import WrapMode
from fpdf.fonts import TTFFont
from pylopdf_fonts_zh_cn import serif_path

from heshu.documents.line_breaking import wrap_paragraph
from heshu.documents.slip_content import SlipContent, SlipEntry

_FONT_FAMILY = "noto-serif-sc"
_RED = (194, 43, 43)
_BLACK = (0, 0, 0)

# Lengths are in millimetres.
_MARGIN = 20
_LINE_HEIGHT = 7
_GAP = 2.5
_MIN_ENTRY_HEIGHT = 3 * _LINE_HEIGHT + 2 * _GAP


def render_slip(content: SlipContent) -> bytes:
    pdf = _SlipPdf(content.footer)
    pdf.add_page()
    pdf.write_paragraph(content.heading, font_size=22, line_height=11, align=Align.C, color=_RED)
    pdf.ln(2 * _GAP)
    pdf.write_fields(content.values_by_label)
    pdf.ln(2 * _GAP)
    pdf.write_paragraph("办理意见", font_size=14, color=_RED)
    pdf.draw_divider()
    for entry in content.entries:
        pdf.write_entry(entry)
    return bytes(pdf.output())


class _SlipPdf(FPDF):
    def __init__(self, footer_text: str) -> None:
        super().__init__(format="A4")
        self._footer_text = footer_text
        # The default alias would replace "{nb}" in a user's text with the page count.
        self.alias_nb_pages("")
        self.add_font(_FONT_FAMILY, fname=serif_path())
        self.set_font(_FONT_FAMILY)
        self.set_margin(_MARGIN)
        self.set_draw_color(*_RED)

    def footer(self) -> None:
        self.set_y(-_MARGIN + _GAP)
        self.write_paragraph(f"{self._footer_text}　第 {self.page_no()} 页", font_size=8, align=Align.C)

    def write_paragraph(
        self,
        text: str,
        *,
        font_size: float,
        line_height: float = _LINE_HEIGHT,
        align: Align = Align.L,
        color: tuple[int, int, int] = _BLACK,
    ) -> None:
        self.set_font_size(font_size)
        self.set_text_color(*color)
        self.multi_cell(
            w=0,
            h=line_height,
            text="\n".join(map(self._wrap_paragraph, text.splitlines())),
            align=align,
            new_x=XPos.LMARGIN,
            new_y=YPos.NEXT,
        )

    def write_fields(self, values_by_label: dict[str, str]) -> None:
        self.set_font_size(10.5)
        self.set_text_color(*_BLACK)
        with self.table(
            col_widths=(1, 6), first_row_as_headings=False, line_height=6, padding=1.5, wrapmode=WrapMode.CHAR
        ) as table:
            for label, value in values_by_label.items():
                row = table.row()
                row.cell(label, align=Align.C, style=FontFace(color=_RED))
                # A table row cannot span pages, so line breaks in a value become spaces.
                row.cell(self._escape_missing_glyphs(" ".join(value.splitlines())), align=Align.L)

    def write_entry(self, entry: SlipEntry) -> None:
        if self.will_page_break(_MIN_ENTRY_HEIGHT):
            self.add_page()
        self.ln(_GAP)
        self.write_paragraph(entry.heading, font_size=10.5)
        if entry.comment:
            self.write_paragraph(entry.comment, font_size=12)
        if entry.signature:
            self.write_paragraph(entry.signature, font_size=10.5, align=Align.R)
        self.draw_divider()

    def draw_divider(self) -> None:
        self.ln(_GAP)
        self.line(self.l_margin, self.y, self.w - self.r_margin, self.y)

    def _wrap_paragraph(self, paragraph: str) -> str:
        text_width = self.epw - 2 * self.c_margin
        return wrap_paragraph(
            self._escape_missing_glyphs(paragraph), max_width=text_width, measure_width=self.get_string_width
        )

    def _escape_missing_glyphs(self, line: str) -> str:
        """Print a character that the font lacks as its code point, because fpdf2 would omit it."""
        code_points = cast(TTFFont, self.current_font).cmap
        return "".join(
            character if ord(character) in code_points else f"[U+{ord(character):04X}]"
            for character in line.expandtabs(4)
        )
