from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminSelect2Widget

from rakan.accounts.models import Employee


class EmployeeChoiceField(forms.ModelChoiceField[Employee]):
    """Shows the employee number too, because names are not unique."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        kwargs.setdefault("empty_label", "Choose a person")
        kwargs.setdefault("widget", UnfoldAdminSelect2Widget)
        super().__init__(*args, **kwargs)

    def label_from_instance(self, obj: Employee) -> str:
        return f"{obj.name} ({obj.employee_number})"
