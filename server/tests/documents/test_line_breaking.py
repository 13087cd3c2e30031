import pytest

from heshu.documents.line_breaking import wrap_paragraph


@pytest.mark.parametrize(
    ("paragraph", "expected_lines"),
    [
        pytest.param("请抓好落实。", ["请抓好落", "实。"], id="closing punctuation"),
        pytest.param("实施方案（草案）", ["实施方案", "（草案）"], id="opening punctuation"),
        pytest.param("共计2640户", ["共计", "2640户"], id="number"),
    ],
)
def test_unbreakable_unit_moves_to_the_next_line(paragraph, expected_lines):
    assert wrap_paragraph(paragraph, max_width=5, measure_width=len).split("\n") == expected_lines
