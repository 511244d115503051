"""CSV and XLSX downloads in which text stays text."""

import csv
import io
import tempfile
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import IO, Literal

import xlsxwriter
from django.http import FileResponse

Cell = str | int | Decimal | date | None
SpreadsheetFormat = Literal["csv", "xlsx"]

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_csv_cell(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def write_csv(file: IO[bytes], header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    # Excel reads a CSV as UTF-8 only when it starts with a byte-order mark.
    text_file = io.TextIOWrapper(file, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_file)
    writer.writerow(map(escape_csv_cell, header))
    writer.writerows(map(escape_csv_cell, row) for row in rows)
    text_file.detach()


def write_xlsx(file: IO[bytes], header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    options = {"constant_memory": True, "default_date_format": "dd/mm/yyyy"}
    with xlsxwriter.Workbook(file, options) as workbook:
        sheet = workbook.add_worksheet()
        sheet.set_column(0, len(header) - 1, 20)
        sheet.freeze_panes(1, 0)
        header_format = workbook.add_format({"bold": True})
        for column_index, heading in enumerate(header):
            sheet.write_string(0, column_index, heading, header_format)
        # The typed methods are faster than write(), which would also turn "=…" into a formula.
        for row_index, row in enumerate(rows, start=1):
            for column_index, cell in enumerate(row):
                if isinstance(cell, str):
                    sheet.write_string(row_index, column_index, cell)
                elif isinstance(cell, date):
                    sheet.write_datetime(row_index, column_index, cell)
                elif cell is not None:
                    sheet.write_number(row_index, column_index, cell)


def create_spreadsheet_response(
    *,
    file_stem: str,
    file_format: SpreadsheetFormat,
    header: Sequence[str],
    rows: Iterable[Sequence[Cell]],
) -> FileResponse:
    file = tempfile.TemporaryFile()  # noqa: SIM115 - FileResponse closes the file.
    write_rows = write_csv if file_format == "csv" else write_xlsx
    write_rows(file, header, rows)
    file.seek(0)
    return FileResponse(file, as_attachment=True, filename=f"{file_stem}.{file_format}")
