"""Matches a table's headings to columns and parses its cells."""

import re
from collections.abc import Sequence
from datetime import date
from typing import Any

from django.core.exceptions import ValidationError

from rakan.backoffice.imports.cells import create_cell_error
from rakan.backoffice.imports.date_order import check_date_order
from rakan.backoffice.imports.importer import Column, ImportReport, ParsedRow, RowError
from rakan.backoffice.imports.tables import Table, TableRow, normalize_label
from rakan.core.errors import InvalidInputError

BLANK_PLACEHOLDERS = {"-", "--", "–", "—", "n/a", "na", "nil", "null"}
SPREADSHEET_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|#+)")


def list_known_headings(columns: Sequence[Column]) -> list[str]:
    return [heading for column in columns for heading in (column.name, *column.aliases)]


def match_columns(header: Sequence[str], columns: Sequence[Column]) -> dict[int, Column]:
    """Map each recognised heading's index to its column. A column's name wins over its aliases."""
    labels = [normalize_label(heading) for heading in header]
    columns_by_index = {}
    missing_names = []
    for column in columns:
        own_label = normalize_label(column.name)
        accepted = {own_label} if own_label in labels else set(map(normalize_label, column.aliases))
        indexes = [index for index, label in enumerate(labels) if label in accepted]
        if len(indexes) > 1:
            headings = " and ".join(f"“{header[index]}”" for index in indexes)
            raise InvalidInputError(
                "duplicate_column", f"The columns {headings} both mean {column.name}. Remove one"
            )
        if indexes:
            columns_by_index[indexes[0]] = column
        elif column.is_required:
            missing_names.append(column.name)
    if missing_names:
        raise InvalidInputError(
            "missing_columns",
            f"The file has no column for: {', '.join(missing_names)}. "
            f"Its headings are: {', '.join(filter(None, header))[:300]}",
        )
    return columns_by_index


def parse_cell(column: Column, text: str) -> Any:
    """Return None for a blank cell of an optional column."""
    if not text and column.is_required:
        raise ValidationError("This cell is empty, and the column is required.")
    if not column.is_required and (not text or text.casefold() in BLANK_PLACEHOLDERS):
        return None
    if SPREADSHEET_ERROR.fullmatch(text):
        raise create_cell_error(text, "is a spreadsheet error. Correct the cell's formula")
    return column.parse(text)


def parse_row(
    row: TableRow, header: Sequence[str], columns_by_index: dict[int, Column]
) -> tuple[ParsedRow, list[RowError]]:
    parsed_row = ParsedRow(row.number, {})
    if len(row.cells) > len(header):
        message = (
            f"“{row.cells[-1][:60]}” is beyond the last heading. "
            "In a CSV, put a value that contains a comma in quotation marks."
        )
        return parsed_row, [RowError(row.number, "", message)]
    errors = []
    for index, column in columns_by_index.items():
        try:
            value = parse_cell(column, row.cells[index])
        except ValidationError as error:
            errors.append(RowError(row.number, column.name, " ".join(error.messages)))
        else:
            if value is not None:
                parsed_row.values[column.name] = value
    return parsed_row, errors


def find_date_columns(
    columns_by_index: dict[int, Column], parsed_rows: list[ParsedRow]
) -> dict[int, str]:
    return {
        index: column.name
        for index, column in columns_by_index.items()
        if any(isinstance(row.values.get(column.name), date) for row in parsed_rows)
    }


def parse_table(table: Table, columns: Sequence[Column], report: ImportReport) -> list[ParsedRow]:
    """Return the rows whose cells all parsed; add the other rows' errors to `report`."""
    columns_by_index = match_columns(table.header, columns)
    if not table.rows:
        raise InvalidInputError("no_rows", "The file has headings but no rows")
    report.ignored_headings = [
        heading
        for index, heading in enumerate(table.header)
        if heading and index not in columns_by_index
    ]
    parsed_rows = []
    for row in table.rows:
        parsed_row, errors = parse_row(row, table.header, columns_by_index)
        report.errors.extend(errors)
        parsed_rows.append(parsed_row)
    invalid_row_numbers = {error.row_number for error in report.errors}
    check_date_order(table, find_date_columns(columns_by_index, parsed_rows), report)
    return [row for row in parsed_rows if row.number not in invalid_row_numbers]
