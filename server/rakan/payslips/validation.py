from rakan.core.errors import InvalidInputError
from rakan.core.money import format_money
from rakan.payslips.models import PayLine, Payslip

MAX_AMOUNT_MINOR_UNITS = 999_999_999


def sum_lines(lines: list[PayLine]) -> int:
    return sum(line["amount"] for line in lines)


def require_equal_amounts(*, subject: str, computed: int, total_name: str, stated: int) -> None:
    if computed != stated:
        raise InvalidInputError(
            "lines_do_not_add_up",
            f"{subject} come to {format_money(computed)} but {total_name} is "
            f"{format_money(stated)}: a difference of {format_money(abs(computed - stated))}",
        )


def validate_payslip(payslip: Payslip) -> None:
    """Check the payroll package's figures. Rakan never calculates or corrects one."""
    line_amounts = [line["amount"] for line in payslip.earnings + payslip.deductions]
    amounts = [payslip.gross_minor_units, payslip.net_minor_units, *line_amounts]
    if max(map(abs, amounts)) > MAX_AMOUNT_MINOR_UNITS:
        raise InvalidInputError(
            "amount_too_large", f"An amount is over {format_money(MAX_AMOUNT_MINOR_UNITS)}"
        )
    require_equal_amounts(
        subject="Earnings",
        computed=sum_lines(payslip.earnings),
        total_name="gross pay",
        stated=payslip.gross_minor_units,
    )
    require_equal_amounts(
        subject="Earnings less deductions",
        computed=payslip.gross_minor_units - sum_lines(payslip.deductions),
        total_name="net pay",
        stated=payslip.net_minor_units,
    )
