import calendar
from typing import Any

from django import forms
from django.contrib.admin.options import HORIZONTAL
from django.core.exceptions import ValidationError
from django.utils import timezone
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget, UnfoldAdminTextInputWidget

from rakan.accounts.models import Employee, get_default_weekend_days
from rakan.accounts.phone_numbers import normalize_phone_number
from rakan.backoffice.employees.services import HR_FIELD_NAMES
from rakan.backoffice.imports.lookups import EmployeeLookup

HELP_TEXTS = {
    "email": "The sign-in name. Changing it signs the employee out and tells them.",
    "preferred_name": "Used in the app's greeting.",
    "role": "An HR admin can open this back office.",
    "manager": "Decides this person's requests. Without one, the HR admins do.",
    "site": "Decides which public holidays apply.",
    "birthday": "Colleagues see only the day and month.",
}

# The employee can change these in the app while HR has the form open.
SELF_SERVICE_FIELD_NAMES = (
    "preferred_name",
    "phone",
    "locale",
    "emergency_contact_name",
    "emergency_contact_phone",
)


class InlineCheckboxesWidget(UnfoldAdminCheckboxSelectMultipleWidget):
    def get_context(self, *args: Any, **kwargs: Any) -> dict[str, Any]:
        return {**super().get_context(*args, **kwargs), "radio_style": HORIZONTAL}


class PhoneField(forms.CharField):
    widget = UnfoldAdminTextInputWidget

    def clean(self, value: Any) -> str:
        return normalize_phone_number(super().clean(value))


class EmployeeForm(forms.ModelForm[Employee]):
    phone = PhoneField(required=False)
    emergency_contact_phone = PhoneField(required=False)
    weekend_days = forms.TypedMultipleChoiceField(
        choices=list(enumerate(calendar.day_abbr)),
        coerce=int,
        initial=get_default_weekend_days,
        required=False,
        widget=InlineCheckboxesWidget,
        help_text="These days cost no leave.",
    )

    class Meta:
        model = Employee
        fields = HR_FIELD_NAMES
        help_texts = HELP_TEXTS

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in SELF_SERVICE_FIELD_NAMES:
            self.fields[name].show_hidden_initial = True

    def clean(self) -> dict[str, Any] | None:
        """Keep the stored value of each self-service field that HR left as the form showed it."""
        for name in SELF_SERVICE_FIELD_NAMES:
            if name not in self.changed_data:
                self.cleaned_data[name] = getattr(self.instance, name)
        return super().clean()

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()

    def clean_employee_number(self) -> str:
        number: str = self.cleaned_data["employee_number"]
        if "employee_number" in self.changed_data:
            others = Employee.objects.exclude(id=self.instance.id).only("employee_number", "name")
            if owner := EmployeeLookup(others).find_employee(number):
                raise ValidationError(f"{owner.name} has the number {owner.employee_number}.")
        return number

    def clean_birthday(self) -> Any:
        birthday = self.cleaned_data["birthday"]
        if birthday and birthday > timezone.localdate():
            raise ValidationError("A birthday cannot be in the future.")
        return birthday
