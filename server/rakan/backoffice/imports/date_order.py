"""Finds the dates of a column whose day and month could be swapped."""

import re
from datetime import date
from typing import NamedTuple

from rakan.backoffice.imports.dates import find_date, find_day_first_date, find_month_first_date
from rakan.backoffice.imports.importer import ImportReport, RowError
from rakan.backoffice.imports.tables import Table

# The text that tables.py makes of a workbook's date cell.
ISO_DATE = re.compile(r"\d{4}-\d{2}-\d{2}")
MONTH_COUNT = 12


class DateCell(NamedTuple):
    row_number: int
    text: str
    value: date


def is_swappable(value: date) -> bool:
    return value.day <= MONTH_COUNT and value.day != value.month


def swap_day_and_month(value: date) -> date:
    return date(value.year, value.day, value.month)


def format_day(value: date) -> str:
    return f"{value.day} {value:%B}"


def find_month_first_text(table: Table, indexes: list[int]) -> str | None:
    """Return a cell of the columns at `indexes` that is a date only with the month first."""
    texts = (row.cells[index] for row in table.rows for index in indexes)
    return next(
        (text for text in texts if find_month_first_date(text) and not find_day_first_date(text)),
        None,
    )


def list_ambiguous_cells(numeric_cells: list[DateCell]) -> list[DateCell]:
    """Return nothing when a day past the 12th proves that `numeric_cells` are day first."""
    if any(cell.value.day > MONTH_COUNT for cell in numeric_cells):
        return []
    return [cell for cell in numeric_cells if is_swappable(cell.value)]


def list_cells_swapped_by_excel(
    numeric_cells: list[DateCell], converted_cells: list[DateCell]
) -> list[DateCell]:
    """Excel set to month first converts 03/04/2027 to 4 March, and leaves 25/12/2027 as text."""
    if (
        numeric_cells
        and all(cell.value.day > MONTH_COUNT for cell in numeric_cells)
        and all(cell.value.day <= MONTH_COUNT for cell in converted_cells)
    ):
        return [cell for cell in converted_cells if is_swappable(cell.value)]
    return []


def create_order_error(cell: DateCell, column_name: str, cause: str) -> RowError:
    swapped_value = swap_day_and_month(cell.value)
    return RowError(
        cell.row_number,
        column_name,
        f"“{cell.text}” could be {format_day(cell.value)} or {format_day(swapped_value)}, "
        f"because {cause}. Write every date in the form 2027-08-31.",
    )


def check_date_order(table: Table, names_by_index: dict[int, str], report: ImportReport) -> None:
    """Add to `report` an error for each date that is probably swapped, or else a warning.

    `names_by_index` holds the date columns. The errors list the dates that do parse, because a
    file in which only the refused ones were corrected would then be misread.
    """
    month_first_text = find_month_first_text(table, list(names_by_index))
    for index, column_name in names_by_index.items():
        cells = [
            DateCell(row.number, row.cells[index], value)
            for row in table.rows
            if (value := find_date(row.cells[index]))
        ]
        numeric_cells = [cell for cell in cells if find_day_first_date(cell.text)]
        converted_cells = [
            cell for cell in cells if table.is_workbook and ISO_DATE.fullmatch(cell.text)
        ]
        report.errors.extend(
            create_order_error(
                cell, column_name, f"Excel did not take “{numeric_cells[0].text}” for a date"
            )
            for cell in list_cells_swapped_by_excel(numeric_cells, converted_cells)
        )
        if month_first_text:
            report.errors.extend(
                create_order_error(cell, column_name, f"“{month_first_text}” has the month first")
                for cell in list_ambiguous_cells(numeric_cells + converted_cells)
            )
        elif ambiguous_cells := list_ambiguous_cells(numeric_cells):
            _, text, value = ambiguous_cells[0]
            report.warnings.append(
                f"In the column {table.header[index]}, “{text}” is read as {format_day(value)} "
                f"{value.year}, not {format_day(swap_day_and_month(value))}. "
                "If the file puts the month first, write its dates as 2027-08-31 instead."
            )
