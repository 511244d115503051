"""Parsers from a cell's text to a value. Each raises ValidationError with a message for HR."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from decimal import Decimal
from typing import Any

from django.core.exceptions import ValidationError
from django.db import models

from rakan.backoffice.imports.tables import normalize_label

MAX_DIGIT_COUNT = 20
MAX_AMOUNT = Decimal("9999999.99")

CURRENCY_MARK = re.compile(r"RM|MYR", re.IGNORECASE)
NEGATIVE_NUMBER = re.compile(r"\((.+)\)|[-−–](.+)|(.+)-")
# (pattern, group separator, decimal separator). The first match wins, so 1,234 is 1234.
NUMBER_FORMATS = [
    (re.compile(r"\d*\.?\d+|\d+\.|[1-9]\d{0,2}(,\d{3})+(\.\d+)?", re.ASCII), ",", "."),
    (re.compile(r"\d+,\d+|[1-9]\d{0,2}(\.\d{3})+,\d+", re.ASCII), ".", ","),
]


def create_cell_error(text: str, problem: str) -> ValidationError:
    return ValidationError(f"“{text[:60]}” {problem}.")


def convert_to_decimal(text: str) -> Decimal | None:
    digits = re.sub(r"(?<=\d) (?=\d{3})|^ +| +$", "", unicodedata.normalize("NFKC", text))
    negative_match = NEGATIVE_NUMBER.fullmatch(digits)
    if negative_match:
        digits = "".join(negative_match.groups("")).strip()
    digits = digits.removeprefix("+")
    for pattern, group_separator, decimal_separator in NUMBER_FORMATS:
        if len(digits) <= MAX_DIGIT_COUNT and pattern.fullmatch(digits):
            number = Decimal(digits.replace(group_separator, "").replace(decimal_separator, "."))
            return -number if negative_match else number
    return None


def parse_decimal(text: str) -> Decimal:
    """Parse `1,234.5`, `1.234,5` and `12,5`; `-5`, `5-` and `(5)` are negative."""
    number = convert_to_decimal(text)
    if number is None:
        raise create_cell_error(text, "is not a number")
    return number


def parse_integer(text: str) -> int:
    if re.fullmatch(r"\d{1,3}\.\d{3}", text):
        raise create_cell_error(text, "could mean thousands or decimals. Leave out the full stop")
    number = parse_decimal(text)
    if number % 1:
        raise create_cell_error(text, "is not a whole number")
    return int(number)


def parse_money(text: str) -> int:
    """Return minor units. `RM 1,234.50` is 123450 and `(50.00)` is -5000."""
    amount = convert_to_decimal(CURRENCY_MARK.sub("", text, count=1))
    if amount is None:
        raise create_cell_error(text, "is not an amount in ringgit")
    if abs(amount) > MAX_AMOUNT:
        raise create_cell_error(text, f"is more than {MAX_AMOUNT:,}")
    if amount * 100 % 1 or re.search(r"(?<![\d,])\d{1,3}\.\d{3}(?![\d,])", text):
        raise create_cell_error(text, "has more than 2 decimal places")
    return int(amount * 100)


def parse_text(text: str) -> str:
    if "??" in text or "\ufffd" in text:
        raise create_cell_error(
            text, "lost characters when the file was saved. Save it as “CSV UTF-8” or .xlsx"
        )
    return text


def parse_employee_number(text: str) -> str:
    if re.fullmatch(r"\d([.,]\d+)?E\+\d+", text):
        raise create_cell_error(text, "was shortened by Excel. Format the column as Text")
    return text


def split_list(text: str) -> list[str]:
    return [item.strip() for item in re.split(r"[,;|]", text) if item.strip()]


def create_choice_parser(
    choices: type[models.TextChoices], aliases: Mapping[str, str] | None = None
) -> Callable[[str], str]:
    """Return a parser that accepts a choice's value, its label or a key of `aliases`."""
    values_by_label = {
        normalize_label(label): str(value)
        for label, value in [
            *((choice.value, choice) for choice in choices),
            *((choice.label, choice) for choice in choices),
            *(aliases or {}).items(),
        ]
    }

    def parse_choice(text: str) -> str:
        if normalize_label(text) not in values_by_label:
            raise create_cell_error(text, f"is not one of: {', '.join(choices.labels)}")
        return values_by_label[normalize_label(text)]

    return parse_choice


def create_field_parser(
    model: type[models.Model], field_name: str, parse: Callable[[str], Any] = parse_text
) -> Callable[[str], Any]:
    """Return a parser that calls `parse` and then the validators of the model field."""
    field = model._meta.get_field(field_name)
    assert isinstance(field, models.Field)

    def parse_field(text: str) -> Any:
        value = field.to_python(parse(text))
        field.run_validators(value)
        return value

    return parse_field
