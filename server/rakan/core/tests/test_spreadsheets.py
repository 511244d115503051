import csv
import io
from decimal import Decimal

import openpyxl
import pytest

from rakan.core.spreadsheets import create_spreadsheet_response

FORMULA_TEXTS = ["=1+1", "+60123456789", "-2+3", "@SUM(A1)"]


def export_cell(cell, file_format):
    return create_spreadsheet_response(
        file_stem="export", file_format=file_format, header=["Value"], rows=[[cell]]
    ).getvalue()


def read_csv_cell(content):
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"))))[1][0]


@pytest.mark.parametrize("text", FORMULA_TEXTS)
def test_formula_text_stays_text_in_csv(text):
    assert read_csv_cell(export_cell(text, "csv")) == f"'{text}"


@pytest.mark.parametrize("text", [*FORMULA_TEXTS, "{=1+1}", "00123"])
def test_formula_text_stays_text_in_xlsx(text):
    cell = openpyxl.load_workbook(io.BytesIO(export_cell(text, "xlsx"))).active["A2"]

    assert (cell.data_type, cell.value) == ("s", text)


def test_negative_amount_stays_a_number_in_csv():
    assert read_csv_cell(export_cell(Decimal("-50.00"), "csv")) == "-50.00"


def test_csv_starts_with_the_utf8_byte_order_mark():
    assert export_cell("黄欣怡", "csv") == b"\xef\xbb\xbfValue\r\n" + "黄欣怡\r\n".encode()
