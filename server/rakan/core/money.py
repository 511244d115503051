"""Amounts are integer minor units (sen) everywhere."""

from decimal import Decimal

CURRENCY = "MYR"


def convert_to_major_units(minor_units: int) -> Decimal:
    return Decimal(minor_units).scaleb(-2)


def format_money(minor_units: int) -> str:
    return f"{convert_to_major_units(minor_units):,} {CURRENCY}"
