from datetime import date
from decimal import Decimal
from typing import Any

from django import forms
from django.utils import timezone

from rakan.accounts.form_fields import EmployeeChoiceField
from rakan.accounts.models import Employee
from rakan.core.admin_forms import MoneyFormField, PageForm
from rakan.payslips.models import MAX_LABEL_LENGTH, MAX_TITLE_LENGTH, PayLine

MIN_AMOUNT = Decimal("-9999999.99")
MAX_LINE_COUNT = 60
PAST_MONTH_COUNT = 36
FUTURE_MONTH_COUNT = 2


def get_current_period() -> date:
    return timezone.localdate().replace(day=1)


def create_period_choice(period: date) -> tuple[str, str]:
    return period.isoformat(), f"{period:%B %Y}"


def list_period_choices() -> list[tuple[str, str]]:
    today = timezone.localdate()
    current_index = today.year * 12 + today.month - 1
    month_indexes = range(current_index + FUTURE_MONTH_COUNT, current_index - PAST_MONTH_COUNT, -1)
    return [create_period_choice(date(index // 12, index % 12 + 1, 1)) for index in month_indexes]


class PeriodForm(PageForm):
    """The month and title that tell one of an employee's payslips from another."""

    period = forms.TypedChoiceField(
        label="Month",
        choices=list_period_choices,
        coerce=date.fromisoformat,
        initial=get_current_period,
    )
    title = forms.CharField(
        required=False,
        max_length=MAX_TITLE_LENGTH,
        help_text="Leave empty for the monthly salary. A second payslip needs one, such as Bonus.",
        error_messages={
            "duplicate": "This employee already has an unpublished payslip with this month and "
            "title. Edit that one, or give this one another title."
        },
    )


class PayslipForm(PeriodForm):
    employee = EmployeeChoiceField(Employee.objects.order_by("name"))
    gross_minor_units = MoneyFormField(label="Gross pay", min_value=MIN_AMOUNT)
    net_minor_units = MoneyFormField(label="Net pay", min_value=MIN_AMOUNT)
    pdf = forms.FileField(
        label="PDF from the payroll package",
        required=False,
        widget=forms.FileInput({"accept": ".pdf"}),
        help_text="Optional. Without one, the app lays out a PDF from the lines.",
        error_messages={"file_type_not_allowed": "Choose a PDF file."},
    )
    is_pdf_removed = forms.BooleanField(label="Remove the current PDF", required=False)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        period_field = self.fields["period"]
        # An imported payslip can be older than the months on offer.
        if isinstance(period_field, forms.ChoiceField) and (period := self.initial.get("period")):
            choices = {*list_period_choices(), create_period_choice(period)}
            period_field.choices = sorted(choices, reverse=True)


class PayLineForm(PageForm):
    label = forms.CharField(required=False, max_length=MAX_LABEL_LENGTH)
    amount = MoneyFormField(required=False, min_value=MIN_AMOUNT)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name, field in self.fields.items():
            field.widget.attrs["aria-label"] = f"{self.prefix} {name}".replace("-", " ")

    def clean(self) -> None:
        if self.cleaned_data.get("amount") and self.cleaned_data.get("label") == "":
            self.add_error("label", "Name this line.")


PayLineFormSet = forms.formset_factory(
    PayLineForm, extra=4, max_num=MAX_LINE_COUNT, absolute_max=MAX_LINE_COUNT
)


def read_lines(formset: "forms.BaseFormSet[PayLineForm]") -> list[PayLine]:
    """Return the lines of a valid formset, without those that have no amount."""
    return [
        PayLine(label=line["label"], amount=line["amount"])
        for line in formset.cleaned_data
        if line.get("amount")
    ]
