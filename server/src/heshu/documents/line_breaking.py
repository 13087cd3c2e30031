"""Line breaking for Chinese text. fpdf2's own would start a line with a full stop or a comma."""

import re
from collections.abc import Callable

# A character, or a Latin word or number, with the punctuation that must stay on its line. Each repetition is
# bounded, so that every unit is narrower than a line.
_UNBREAKABLE_UNIT = re.compile(r"[（〔【《“‘]{0,2}(?:[!-~]{1,20}|.)[，。、；：！？）〕】》”’ ]{0,3}")


def wrap_paragraph(paragraph: str, *, max_width: float, measure_width: Callable[[str], float]) -> str:
    """Return `paragraph` with line breaks inserted."""
    lines = [""]
    line_width = 0.0
    for unit in _UNBREAKABLE_UNIT.findall(paragraph):
        unit_width = measure_width(unit)
        if line_width + unit_width > max_width:
            lines.append("")
            line_width = 0.0
        lines[-1] += unit
        line_width += unit_width
    return "\n".join(lines)
