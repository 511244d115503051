import calendar
from datetime import date
from typing import Any

from django import forms
from django.contrib.admin.options import HORIZONTAL
from django.core.exceptions import ValidationError
from django.utils import timezone
from unfold.widgets import (
    UnfoldAdminCheckboxSelectMultipleWidget,
    UnfoldAdminDateWidget,
    UnfoldAdminTextInputWidget,
    UnfoldBooleanWidget,
)

from rakan.accounts.models import Employee, get_default_weekend_days
from rakan.accounts.phone_numbers import normalize_phone_number
from rakan.accounts.placements import BEGINNING, Placement, PlacementHistory
from rakan.backoffice.employees.departments import resolve_departments
from rakan.backoffice.employees.placements import get_default_effective_date
from rakan.backoffice.employees.services import HR_FIELD_NAMES
from rakan.backoffice.imports.lookups import EmployeeLookup
from rakan.core.admin_forms import SupportedDateField

HELP_TEXTS = {
    "email": "The sign-in name. Changing it signs the employee out and tells them.",
    "preferred_name": "Used in the app's greeting.",
    "role": "An HR admin can open this back office.",
    "manager": "Decides this person's requests. Without one, the HR admins do.",
    "site": "Decides which public holidays apply.",
    "birthday": "Colleagues see only the day and month.",
}

NEW_EMPLOYEE_DATE_HELP_TEXT = (
    "The first date of a new home site or new weekend days. This person was entered today, so "
    "without a date the change applies to all dates."
)
NO_EFFECT_MESSAGE = (
    "This home site and these weekend days already apply then. To postpone a change, first save "
    "the earlier values from the date of that change."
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
    applies_from = SupportedDateField(
        required=False,
        widget=UnfoldAdminDateWidget,
        help_text="The first date of a new home site or new weekend days, past or future. "
        "Left empty, it is today. Earlier dates stay as they are.",
    )
    is_correction = forms.BooleanField(
        label="Correct a mistake: apply the change to all dates",
        required=False,
        widget=UnfoldBooleanWidget,
        help_text="This recounts past timesheets and leave.",
    )

    class Meta:
        model = Employee
        fields = HR_FIELD_NAMES
        help_texts = HELP_TEXTS

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in HR_FIELD_NAMES:
            self.fields[name].show_hidden_initial = True
        self.placement_history = self.instance.get_placement_history()
        is_new = self.instance._state.adding
        self.default_date = BEGINNING if is_new else get_default_effective_date(self.instance)
        if self.default_date == BEGINNING:
            self.fields["applies_from"].help_text = NEW_EMPLOYEE_DATE_HELP_TEXT

    def clean(self) -> dict[str, Any] | None:
        """Keep the stored value of each untouched field, which someone may have changed meanwhile."""
        for name in HR_FIELD_NAMES:
            if name not in self.changed_data:
                self.cleaned_data[name] = getattr(self.instance, name)
        if not self.errors:
            self.placement_history = self.build_placement_history()
        return super().clean()

    def get_chosen_date(self) -> date | None:
        applies_from: date | None = self.cleaned_data["applies_from"]
        if not self.cleaned_data["is_correction"]:
            return applies_from
        if applies_from:
            raise ValidationError({"applies_from": "Enter a date or tick the box below, not both."})
        return BEGINNING

    def build_placement_history(self) -> PlacementHistory:
        """Apply the changed values. Without any, a chosen date backdates the last change."""
        stored_history = self.placement_history
        stored_placements = list(stored_history.placements_by_start.values())
        site = self.cleaned_data["site"]
        placement = Placement(site and site.id, sorted(self.cleaned_data["weekend_days"]))
        values = placement.get_changed_values(stored_placements[-1])
        chosen_date = self.get_chosen_date()
        if chosen_date and not values and len(stored_placements) > 1:
            values = placement.get_changed_values(stored_placements[-2])
        history = stored_history.apply_values(
            values, effective_date=chosen_date or self.default_date
        )
        if chosen_date and history == stored_history:
            raise ValidationError({"applies_from": NO_EFFECT_MESSAGE})
        return history

    def save(self, commit: bool = True) -> Employee:
        self.instance.set_placement_history(self.placement_history)
        return super().save(commit)

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()

    def clean_dept(self) -> str:
        names = {self.instance: self.cleaned_data["dept"]}
        return resolve_departments(names)[self.instance]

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
