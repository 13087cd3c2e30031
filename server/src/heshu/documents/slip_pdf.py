"""The A4 layout of the routing slip. Rendering blocks, so it runs in a thread."""

from pathlib import Path

from fpdf import FPDF, Align, FontFace, XPos, YPos

from heshu.documents.line_breaking import wrap_paragraph
from heshu.documents.slip_content import SlipContent, SlipEntry
from heshu.documents.slip_fonts import replace_missing_characters, select_font_paths

_RED = (194, 43, 43)
_BLACK = (0, 0, 0)

# Lengths are in millimetres.
_MARGIN = 20
_LINE_HEIGHT = 7
_GAP = 2.5
_LABEL_WIDTH = 24
_CELL_PADDING = 1.5
_MIN_ENTRY_HEIGHT = 3 * _LINE_HEIGHT + 2 * _GAP


def render_slip(content: SlipContent, *, extra_font_path: Path | None) -> bytes:
    font_paths = select_font_paths(content.full_text, extra_font_path=extra_font_path)
    pdf = _SlipPdf(footer_text=content.footer, font_paths=font_paths)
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
    def __init__(self, *, footer_text: str, font_paths: list[Path]) -> None:
        super().__init__(format="A4")
        self._footer_text = footer_text
        self._font_paths = font_paths
        # The default alias would replace "{nb}" in a user's text with the page count.
        self.alias_nb_pages("")
        for font_path in font_paths:
            self.add_font(font_path.stem, fname=font_path)
        main_family, *fallback_families = [font_path.stem for font_path in font_paths]
        self.set_font(main_family)
        self.set_fallback_fonts(fallback_families)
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
        keep_with_next: bool = False,
    ) -> None:
        """With `keep_with_next`, the last line is on the same page as the first line of the next paragraph."""
        self.set_font_size(font_size)
        self.set_text_color(*color)
        wrapped_text = "\n".join(self._wrap_paragraph(line, self.epw - 2 * self.c_margin) for line in text.splitlines())
        lines = wrapped_text.split("\n")
        for line_number, line in enumerate(lines, start=1):
            if keep_with_next and line_number == len(lines):
                self._reserve_height(line_height + _LINE_HEIGHT)
            self.cell(w=0, h=line_height, text=line, align=align, new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def write_fields(self, values_by_label: dict[str, str]) -> None:
        self.set_font_size(10.5)
        self.set_text_color(*_BLACK)
        value_width = self.epw - _LABEL_WIDTH
        with self.table(
            col_widths=(_LABEL_WIDTH, value_width), first_row_as_headings=False, line_height=6, padding=_CELL_PADDING
        ) as table:
            for label, value in values_by_label.items():
                row = table.row()
                row.cell(label, align=Align.C, style=FontFace(color=_RED))
                # A table row cannot span pages, so line breaks in a value become spaces.
                paragraph = " ".join(value.splitlines())
                row.cell(self._wrap_paragraph(paragraph, value_width - 2 * _CELL_PADDING), align=Align.L)

    def write_entry(self, entry: SlipEntry) -> None:
        self._reserve_height(_MIN_ENTRY_HEIGHT)
        self.ln(_GAP)
        self.write_paragraph(entry.heading, font_size=10.5, keep_with_next=True)
        if entry.comment:
            self.write_paragraph(entry.comment, font_size=12, keep_with_next=True)
        if entry.signature:
            self.write_paragraph(entry.signature, font_size=10.5, align=Align.R)
        self.draw_divider()

    def draw_divider(self) -> None:
        self.ln(_GAP)
        self.line(self.l_margin, self.y, self.w - self.r_margin, self.y)

    def _reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def _wrap_paragraph(self, paragraph: str, max_width: float) -> str:
        printable_text = replace_missing_characters(paragraph, self._font_paths)
        return wrap_paragraph(printable_text, max_width=max_width, measure_width=self.get_string_width)
