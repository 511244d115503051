import io
import zipfile
from datetime import date, time, timedelta

import pytest

from rakan.backoffice.imports import tables
from rakan.backoffice.imports.tables import read_table
from rakan.backoffice.tests.import_helpers import create_workbook, save_workbook
from rakan.core.errors import DomainError


def read_content(content):
    return read_table(io.BytesIO(content), known_headings=["number", "name"])


def read_cells(content):
    return [row.cells for row in read_content(content).rows]


def get_error_code(content):
    with pytest.raises(DomainError) as error:
        read_content(content)
    return error.value.code


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("number,name\n00123,黄欣怡\n".encode(), id="plain"),
        pytest.param("number,name\r\n00123,黄欣怡\r\n".encode("utf-8-sig"), id="byte-order mark"),
        pytest.param("number;name\n00123;黄欣怡".encode(), id="semicolons"),
        pytest.param("number\tname\n00123\t黄欣怡".encode("utf-16"), id="Unicode text"),
        pytest.param("Staff, all, 2027\n\nNumber;Name\n;\n00123;黄欣怡".encode(), id="title row"),
        pytest.param('number,name,,\n 00123\u00a0, "黄欣怡\u200b",,'.encode(), id="padding"),
        pytest.param('number,name\n"=""00123""",黄欣怡'.encode(), id="text formula"),
        pytest.param("number,name\n'00123,黄欣怡".encode(), id="apostrophe"),
        pytest.param("number,name\n00123,黄欣怡\nnumber,name".encode(), id="repeated header"),
        pytest.param("number,name\n00123,黄\x00欣怡".encode(), id="NUL character"),
    ],
)
def test_csv_variant_gives_the_same_cells(content):
    assert read_cells(content) == [["00123", "黄欣怡"]]


def test_row_numbers_count_title_and_empty_rows():
    table = read_content(b"Staff list\n\nnumber,name\n\n1,Ali\n")

    assert [row.number for row in table.rows] == [5]


def test_unknown_headings_are_found_below_a_title():
    assert read_content(b"Payroll March\nID,Basic,Net\n1,2,3\n").header == ["ID", "Basic", "Net"]


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (date(2027, 4, 3), "2027-04-03"),
        (time(9, 30), "09:30:00"),
        (timedelta(hours=24), "24:00"),
        (0.1 + 0.2, "0.3"),
        (60123456789, "60123456789"),
    ],
)
def test_excel_value_becomes_plain_text(value, expected_text):
    content = save_workbook(create_workbook(["number", "name"], [value, "Ali"]))

    assert read_cells(content) == [[expected_text, "Ali"]]


def test_excel_number_keeps_the_zeros_that_its_format_shows():
    workbook = create_workbook(["number", "name"], [123, "Ali"])
    workbook.active["A2"].number_format = "00000"

    assert read_cells(save_workbook(workbook)) == [["00123", "Ali"]]


def test_table_is_found_behind_a_cover_sheet():
    workbook = create_workbook(["Read me first"])
    sheet = workbook.create_sheet("Staff")
    sheet.append(["number", "name"])
    sheet.append(["1", "Ali"])

    assert read_cells(save_workbook(workbook)) == [["1", "Ali"]]


def test_two_sheets_with_the_table_are_refused():
    workbook = create_workbook(["number", "name"], ["1", "Ali"])
    workbook.copy_worksheet(workbook.active)

    assert get_error_code(save_workbook(workbook)) == "several_sheets"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "file_empty"),
        ("number,name\n1,黄欣怡".encode("gbk"), "unknown_encoding"),
        (b'number,name\n1,"Ali\n2,Siti\n3,Raj\n', "unclosed_quote"),
        (b'number,name\n1,"Ali\n2,Siti\n', "unclosed_quote"),
        (b"PK\x03\x04 cut short", "unreadable_file"),
        (b"\xd0\xcf\x11\xe0 old workbook", "unsupported_workbook"),
    ],
)
def test_unreadable_file_names_the_cause(content, expected_code):
    assert get_error_code(content) == expected_code


def test_file_past_the_size_limit_is_refused():
    assert get_error_code(b"x" * (10 * 1024 * 1024 + 1)) == "file_too_large"


def test_file_at_the_row_limit_is_read():
    assert len(read_cells(b"number\n" + b"1\n" * 50_000)) == 50_000


def test_file_past_the_row_limit_is_refused():
    assert get_error_code(b"number\n" + b"1\n" * 50_001) == "too_many_rows"


def test_file_past_the_column_limit_is_refused():
    assert get_error_code(b"number,name" + b",x" * 199) == "too_many_columns"


def test_workbook_past_the_unpacked_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(tables, "MAX_UNPACKED_SIZE", 1000)
    file = io.BytesIO()
    with zipfile.ZipFile(file, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", " " * 1001)

    assert get_error_code(file.getvalue()) == "unpacked_size_too_large"
