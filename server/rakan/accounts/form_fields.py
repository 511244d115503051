from django import forms

from rakan.accounts.models import Employee


class EmployeeChoiceField(forms.ModelChoiceField[Employee]):
    """Shows the employee number too, because names are not unique."""

    def label_from_instance(self, obj: Employee) -> str:
        return f"{obj.name} ({obj.employee_number})"
