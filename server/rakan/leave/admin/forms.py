from typing import Any

from django import forms
from django.utils import timezone

from rakan.accounts.form_fields import EmployeeChoiceField
from rakan.accounts.selectors import list_active_employees
from rakan.core.admin_forms import PageForm, SupportedDateField
from rakan.core.serializers import SUPPORTED_YEARS
from rakan.leave.models import DAY_COUNT_OPTIONS, HalfDay, LeaveType


class YearField(forms.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=SUPPORTED_YEARS[0], max_value=SUPPORTED_YEARS[-1], **kwargs)


class FileLeaveForm(PageForm):
    employee = EmployeeChoiceField(list_active_employees().order_by("name"))
    leave_type = forms.ModelChoiceField(LeaveType.objects.filter(is_active=True), empty_label=None)
    start = SupportedDateField(label="First date")
    end = SupportedDateField(label="Last date")
    half_day = forms.ChoiceField(choices=HalfDay)
    reason = forms.CharField(max_length=500, required=False)
    # Named after the field on which apply_for_leave reports attachment errors.
    attachment_url = forms.FileField(
        label="Attachment",
        required=False,
        help_text="A photo or PDF, such as a medical certificate.",
        error_messages={
            "required": "This leave type needs an attachment.",
            "file_type_not_allowed": "Attach a photo or a PDF.",
        },
    )


class OptionalNoteForm(PageForm):
    note = forms.CharField(max_length=500, required=False, help_text="The employee sees this.")


class RequiredNoteForm(PageForm):
    note = forms.CharField(label="Reason", max_length=500, help_text="The employee sees this.")


class BalanceFilterForm(PageForm):
    year = YearField()
    leave_type = forms.ModelChoiceField(
        LeaveType.objects.all(), required=False, empty_label="All types"
    )
    search = forms.CharField(label="Name, number or department", max_length=100, required=False)


class BalanceForm(PageForm):
    entitled = forms.DecimalField(
        label="Entitlement",
        required=False,
        help_text="Without carried days. Later years keep this figure. Leave it empty to use the "
        "figure of an earlier year, or of the leave type.",
        **DAY_COUNT_OPTIONS,
    )
    opening_taken = forms.DecimalField(
        label="Taken outside Rakan",
        help_text="Days of this year for which there is no request here.",
        **DAY_COUNT_OPTIONS,
    )
    change_reason = forms.CharField(
        label="Reason", max_length=100, required=False, help_text="Kept in the audit trail."
    )


class CarryForwardYearForm(PageForm):
    year = YearField(label="Carry forward from")


def get_closing_year() -> int:
    """Return the year whose end is nearest to today."""
    today = timezone.localdate()
    return today.year if today.month > 6 else today.year - 1
