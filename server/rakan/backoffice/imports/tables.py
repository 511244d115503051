"""Reads a CSV or XLSX file, as people save it, into a header and rows of text."""

import codecs
import csv
import io
import re
import unicodedata
import warnings
import zipfile
from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import islice
from typing import IO, Any, NamedTuple

import openpyxl

from rakan.core.errors import DomainError, InvalidInputError, TooLargeError

MEGABYTE = 1024 * 1024
MAX_FILE_SIZE = 10 * MEGABYTE
MAX_UNPACKED_SIZE = 100 * MEGABYTE
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 20

DELIMITERS = (",", ";", "\t", "|")
ZIP_SIGNATURE = b"PK"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)
# The two ways in which a CSV marks a value as text: ="00123" and '00123.
TEXT_MARKER = re.compile(r"""="(.*)"|'([=+\-@\d].*)""")


class TableRow(NamedTuple):
    number: int  # As a spreadsheet shows it, counting from 1.
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """`rows` omits empty rows and has at least one cell for each heading."""

    header: list[str]
    rows: list[TableRow]
    is_workbook: bool = False


def normalize_label(text: str) -> str:
    """Reduce `text` to lower-case letters and digits, so that `Employee No.` is `employeeno`."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def clean_cell(text: str) -> str:
    text = " ".join(INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text)).split())
    marker = TEXT_MARKER.fullmatch(text)
    return (marker[1] or marker[2] or "") if marker else text


def clean_rows(raw_rows: Iterable[Iterable[str]]) -> Iterator[TableRow]:
    for row_number, raw_cells in enumerate(raw_rows, start=1):
        cells = [clean_cell(cell) if cell else "" for cell in raw_cells]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield TableRow(row_number, cells)


def format_excel_cell(cell: Any) -> str:
    """Return the cell as the text that a clean CSV would hold."""
    value = cell.value
    match value:
        case None:
            return ""
        case int() if re.fullmatch(r"0{2,}", cell.number_format):
            return str(value).zfill(len(cell.number_format))
        case float():
            # Excel keeps 15 significant digits; the rest is binary rounding noise.
            return format(Decimal(f"{value:.15g}"), "f")
        case datetime():
            return str(value.date() if value.time() == time() else value)
        case timedelta():
            return "{}:{:02}".format(*divmod(round(value.total_seconds() / 60), 60))
        case _:
            return str(value)


def score_header(row: TableRow, known_labels: Collection[str]) -> tuple[int, int]:
    """Rank `row` by its count of known headings, then by its count of filled cells."""
    labels = {normalize_label(cell) for cell in row.cells} - {""}
    return len(labels.intersection(known_labels)), len(labels)


def score_rows(rows: Iterable[TableRow], known_labels: Collection[str]) -> tuple[int, int]:
    first_rows = islice(rows, HEADER_SEARCH_ROW_COUNT)
    return max((score_header(row, known_labels) for row in first_rows), default=(0, 0))


def create_row_limit_error() -> TooLargeError:
    return TooLargeError(
        "too_many_rows", f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into parts"
    )


def collect_rows(rows: Iterable[TableRow]) -> list[TableRow]:
    collected_rows: list[TableRow] = []
    for row in rows:
        if len(row.cells) > MAX_COLUMN_COUNT:
            raise TooLargeError(
                "too_many_columns", f"Row {row.number} has more than {MAX_COLUMN_COUNT} columns"
            )
        if len(collected_rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise create_row_limit_error()
        collected_rows.append(row)
    return collected_rows


def read_csv_rows(content: bytes, known_labels: Collection[str]) -> list[TableRow]:
    is_utf16 = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    try:
        text = content.decode("utf-16" if is_utf16 else "utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidInputError(
            "unknown_encoding",
            "The file is not UTF-8 text, so names could be misread. "
            "Save it as “CSV UTF-8” or as an Excel workbook (.xlsx)",
        ) from None

    def create_reader(delimiter: str) -> Any:
        # The appended empty row stays empty unless a quotation mark is still open at the end.
        lines = io.StringIO(f"{text}\n\n", newline="")
        return csv.reader(lines, delimiter=delimiter, skipinitialspace=True)

    try:
        delimiter = max(
            DELIMITERS, key=lambda value: score_rows(clean_rows(create_reader(value)), known_labels)
        )
        raw_rows = list(create_reader(delimiter))
    except csv.Error:
        raise InvalidInputError(
            "unreadable_file", "The file is not a readable CSV. Look for an unclosed quotation mark"
        ) from None
    for row_number, cells in enumerate(raw_rows, start=1):
        # An unclosed quotation mark swallows the following rows into one cell.
        has_rows_in_cell = any(
            "\n" in cell and cell.count(delimiter) >= len(cells) for cell in cells
        )
        if has_rows_in_cell or (cells and row_number == len(raw_rows)):
            raise InvalidInputError(
                "unclosed_quote", f"Row {row_number} has an unclosed quotation mark"
            )
    return collect_rows(clean_rows(raw_rows))


def iterate_sheet_rows(sheet: Any) -> Iterator[TableRow]:
    # Some programs write a wrong sheet size, which would cut rows off.
    sheet.reset_dimensions()
    return clean_rows(map(format_excel_cell, cells) for cells in sheet.iter_rows())


def read_workbook_rows(content: bytes, known_labels: Collection[str]) -> list[TableRow]:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_SIZE:
            raise TooLargeError(
                "unpacked_size_too_large",
                f"The workbook unpacks to more than {MAX_UNPACKED_SIZE // MEGABYTE} MB",
            )
    workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    scores = {
        sheet.title: score_rows(iterate_sheet_rows(sheet), known_labels)
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    }
    best_title = max(scores, key=lambda title: scores[title])
    known_count = scores[best_title][0]
    matching_titles = [title for title, score in scores.items() if score[0] == known_count]
    if known_count > 1 and len(matching_titles) > 1:
        raise InvalidInputError(
            "several_sheets",
            f"The sheets {' and '.join(matching_titles)} each hold a table. Keep one in the file",
        )
    return collect_rows(iterate_sheet_rows(workbook[best_title]))


def read_xlsx_rows(content: bytes, known_labels: Collection[str]) -> list[TableRow]:
    try:
        # openpyxl warns about formatting that it drops, none of which an import uses.
        with warnings.catch_warnings(action="ignore", category=UserWarning):
            return read_workbook_rows(content, known_labels)
    except DomainError:
        raise
    except Exception as error:
        # openpyxl has no error type for a damaged file: zip, XML, key and value errors all occur.
        raise InvalidInputError(
            "unreadable_file", "The file is damaged or is not an Excel workbook (.xlsx)"
        ) from error


def read_table(file: IO[bytes], *, known_headings: Iterable[str]) -> Table:
    """Read `file`, detecting its format from the content.

    The delimiter, the sheet and the header row are those with the most `known_headings`, otherwise
    with the most cells. Rows above the header are dropped. Raises a DomainError worded for HR.
    """
    content = file.read(MAX_FILE_SIZE + 1)
    if len(content) > MAX_FILE_SIZE:
        raise TooLargeError(
            "file_too_large", f"The file is larger than {MAX_FILE_SIZE // MEGABYTE} MB"
        )
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise InvalidInputError(
            "unsupported_workbook",
            "The workbook has a password or the old .xls format. Save it as .xlsx without a password",
        )
    known_labels = {normalize_label(heading) for heading in known_headings}
    is_workbook = content.startswith(ZIP_SIGNATURE)
    read_rows = read_xlsx_rows if is_workbook else read_csv_rows
    rows = read_rows(content, known_labels)
    if not rows:
        raise InvalidInputError("file_empty", "The file is empty")
    header_row = max(
        rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row, known_labels)
    )
    header = header_row.cells
    data_rows = [
        TableRow(row.number, row.cells + [""] * (len(header) - len(row.cells)))
        for row in rows
        # A printed report repeats its header on each page.
        if row.number > header_row.number and row.cells != header
    ]
    if len(data_rows) > MAX_ROW_COUNT:
        raise create_row_limit_error()
    return Table(header, data_rows, is_workbook)
