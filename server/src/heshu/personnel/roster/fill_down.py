"""Completion of cells that stand for the value of the row above."""

from itertools import pairwise

from heshu.personnel.roster.columns import DEPARTMENT_COLUMNS, Column

RowValues = dict[Column, str]

_DITTO_MARKS = {"同上", "〃"}
# A single empty cell can be an omission.
_MIN_GROUPED_EMPTY_CELL_COUNT = 2


def replace_ditto_marks(rows: list[RowValues]) -> None:
    """A mark in the first row becomes an empty cell."""
    previous_values: RowValues = {}
    for values in rows:
        for column, value in values.items():
            if value in _DITTO_MARKS:
                values[column] = previous_values.get(column, "")
        previous_values = values


def fill_grouped_departments(rows: list[RowValues]) -> int:
    """Copy each department down a column that names it only on the first row of its group.

    A sheet with merged cells has this form after it is saved as CSV. Return the number of changed rows.
    """
    columns = [column for column in DEPARTMENT_COLUMNS if all(column in values for values in rows)]
    grouped_columns = {column for column in columns if _is_grouped([values[column] for values in rows])}
    filled_row_count = 0
    for previous_values, values in pairwise(rows):
        written_values = dict(values)
        for column in columns:
            if column in grouped_columns and not values[column]:
                values[column] = previous_values[column]
            # The sections of the previous unit do not apply to a new one.
            if values[column] != previous_values[column]:
                break
        if values != written_values:
            filled_row_count += 1
    return filled_row_count


def _is_grouped(cells: list[str]) -> bool:
    """In a column that repeats a department on consecutive rows, an empty cell is an omission."""
    has_repetition = any(cell and cell == previous_cell for previous_cell, cell in pairwise(cells))
    return not has_repetition and cells.count("") >= _MIN_GROUPED_EMPTY_CELL_COUNT
