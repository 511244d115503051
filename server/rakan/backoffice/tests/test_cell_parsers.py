from contextlib import suppress
from datetime import date, time
from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError
from hypothesis import given, strategies

from rakan.backoffice.imports.cells import (
    parse_decimal,
    parse_employee_number,
    parse_integer,
    parse_money,
    parse_text,
)
from rakan.backoffice.imports.dates import parse_date, parse_month, parse_time
from rakan.backoffice.imports.kinds.employee_columns import parse_weekend_days


@pytest.mark.parametrize(
    ("text", "expected_minor_units"),
    [
        ("RM 1,234.50", 123450),
        ("1234.5", 123450),
        ("1.234,50", 123450),
        ("1 234.50 MYR", 123450),
        ("1,234", 123400),
        ("12,50", 1250),
        ("(50.00)", -5000),
        ("(RM 50.00)", -5000),
        ("-RM50", -5000),
        ("RM -50", -5000),
        ("50.00-", -5000),
    ],
)
def test_amount_is_read_as_minor_units(text, expected_minor_units):
    assert parse_money(text) == expected_minor_units


@pytest.mark.parametrize(
    "text",
    [
        "2027-04-03",
        "03/04/2027",
        "3-4-27",
        "3.4.2027",
        "3 Apr 2027",
        "03-Apr-27",
        "April 3, 2027",
        "Sat, 3 April 2027",
        "2027年4月3日",
        "20270403",
        "2027-04-03 00:00:00",
        "46480",
    ],
)
def test_date_is_read_day_first(text, time_machine):
    time_machine.move_to(date(2027, 1, 10))

    assert parse_date(text) == date(2027, 4, 3)


def test_malay_month_name_is_read():
    assert parse_date("31 Ogos 2027") == date(2027, 8, 31)


def test_two_digit_year_far_ahead_is_in_the_last_century(time_machine):
    time_machine.move_to(date(2027, 1, 10))

    assert parse_date("03/04/66") == date(1966, 4, 3)


@pytest.mark.parametrize("text", ["2027-03", "03/2027", "March 2027", "202703", "2027-03-31"])
def test_month_is_read_as_its_first_day(text):
    assert parse_month(text) == date(2027, 3, 1)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("9:00 AM", time(9)),
        ("09:00:00", time(9)),
        ("0930", time(9, 30)),
        ("9.30pm", time(21, 30)),
        ("6 p.m.", time(18)),
        ("12:00 AM", time(0)),
        ("12:30 PM", time(12, 30)),
        ("24:00", time(0)),
    ],
)
def test_time_is_read_in_12_and_24_hour_form(text, expected_time):
    assert parse_time(text) == expected_time


@pytest.mark.parametrize(
    ("text", "expected_weekdays"),
    [("Sat, Sun", [5, 6]), ("Fri-Sat", [4, 5]), ("Jumaat dan Sabtu", [4, 5]), ("none", [])],
)
def test_weekend_days_are_read_by_name(text, expected_weekdays):
    assert parse_weekend_days(text) == expected_weekdays


def test_decimal_comma_is_read():
    assert parse_decimal("101,6654") == Decimal("101.6654")


@pytest.mark.parametrize(
    ("parse", "text", "expected_cause"),
    [
        (parse_money, "1.200", "more than 2 decimal places"),
        (parse_money, "USD 5", "not an amount in ringgit"),
        (parse_money, "1,23,4", "not an amount in ringgit"),
        (parse_money, "1.23E+03", "not an amount in ringgit"),
        (parse_money, "10000000", "more than 9,999,999.99"),
        (parse_decimal, "NaN", "not a number"),
        (parse_integer, "1.200", "thousands or decimals"),
        (parse_integer, "200.7", "not a whole number"),
        (parse_date, "04/13/2027", "has the month first"),
        (parse_month, "04/30/2027", "has the month first"),
        (parse_date, "29/02/2027", "not a date"),
        (parse_date, "9999-12-31", "not a date"),
        (parse_time, "6", "not a time"),
        (parse_time, "9.3", "not a time"),
        (parse_time, "13:00 AM", "not a time"),
        (parse_time, "24:01", "not a time"),
        (parse_weekend_days, "Fri-Sun", "could be a range"),
        (parse_weekend_days, "5,6", "not a list of days"),
        (parse_employee_number, "1.23E+11", "shortened by Excel"),
        (parse_text, "???", "lost characters"),
    ],
)
def test_ambiguous_or_wrong_text_is_refused_with_its_cause(parse, text, expected_cause):
    with pytest.raises(ValidationError, match=expected_cause):
        parse(text)


@given(strategies.integers(-999_999_999, 999_999_999))
def test_formatted_amount_is_read_back(minor_units):
    assert parse_money(f"RM {Decimal(minor_units) / 100:,.2f}") == minor_units


@pytest.mark.parametrize("parse", [parse_money, parse_integer, parse_date, parse_month, parse_time])
@given(text=strategies.text("0123456789٣²:./-,() apmRM", max_size=12))
def test_parser_returns_a_value_or_a_validation_error(parse, text):
    with suppress(ValidationError):
        assert parse(text) is not None
