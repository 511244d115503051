from datetime import date

import pytest

from rakan.backoffice.tests.import_helpers import create_workbook, import_content, save_workbook
from rakan.company.models import PublicHoliday

pytestmark = pytest.mark.django_db


def import_holidays_from_csv(*dates):
    rows = [f"{text},Holiday {index}" for index, text in enumerate(dates)]
    return import_content("holidays", "\n".join(["date,name", *rows]))


def import_holidays_from_workbook(*dates):
    rows = [[value, f"Holiday {index}"] for index, value in enumerate(dates)]
    return import_content("holidays", save_workbook(create_workbook(["date", "name"], *rows)))


def get_messages_by_row(report):
    return {error.row_number: error.message for error in report.errors}


def test_month_first_file_imports_nothing():
    import_holidays_from_csv("05/01/2027", "12/25/2027")

    assert not PublicHoliday.objects.exists()


def test_month_first_file_lists_every_date_that_needs_correcting():
    report = import_holidays_from_csv("01/01/2027", "05/01/2027", "12/25/2027")

    assert get_messages_by_row(report) == {
        3: "“05/01/2027” could be 5 January or 1 May, because “12/25/2027” has the month first. "
        "Write every date in the form 2027-08-31.",
        4: "“12/25/2027” has the month first, so the file's other dates could be misread. "
        "Write every date in the form 2027-12-25, or with the day first.",
    }


def test_month_first_date_casts_doubt_on_the_other_date_columns():
    report = import_content(
        "employees",
        "employee_number,name,email,dept,birthday,join_date\n"
        "1,Ali,ali@example.com,Sales,12/25/1990,03/04/2020\n"
        "2,Mei,mei@example.com,Sales,01/01/1991,01/01/2020",
    )

    assert [(error.row_number, error.column) for error in report.errors] == [
        (2, "birthday"),
        (2, "join_date"),
    ]


def test_one_month_first_date_in_a_day_first_column_is_the_only_error():
    report = import_holidays_from_csv("01/05/2027", "31/08/2027", "12/25/2027")

    assert list(get_messages_by_row(report)) == [4]


@pytest.mark.parametrize("unconverted_text", ["25/12/2027", "12/25/2027"])
def test_date_that_excel_swapped_is_refused(unconverted_text):
    report = import_holidays_from_workbook(date(2027, 1, 5), unconverted_text)

    assert "could be 5 January or 1 May" in get_messages_by_row(report)[2]


@pytest.mark.parametrize(
    "dates",
    [
        (date(2027, 5, 1), date(2027, 2, 6)),
        (date(2027, 5, 1), date(2027, 8, 31), "25/12/2027"),
        (date(2027, 5, 1), "06/02/2027", "25/12/2027"),
    ],
)
def test_workbook_dates_that_excel_did_not_swap_are_imported(dates):
    import_holidays_from_workbook(*dates)

    assert PublicHoliday.objects.get(name_en="Holiday 0").date == date(2027, 5, 1)


def test_csv_may_mix_iso_and_day_first_dates():
    assert import_holidays_from_csv("2027-05-01", "25/12/2027").created_count == 2
