"""Form parts of the back office."""

from datetime import date
from decimal import Decimal
from typing import Any

from django import forms
from django.utils.text import capfirst
from unfold import widgets

from rakan.core.errors import DomainError, InvalidFieldsError
from rakan.core.money import CURRENCY, convert_to_major_units
from rakan.core.serializers import SUPPORTED_YEARS


class TimeWidget(forms.TimeInput):
    """A 24-hour text input; Django's admin widget offers 12-hour shortcuts."""

    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        classes = " ".join(widgets.INPUT_CLASSES)
        super().__init__({"class": classes, "placeholder": "HH:MM", **(attrs or {})})


STYLED_WIDGETS: dict[type[forms.Widget], Any] = {
    forms.CheckboxInput: widgets.UnfoldBooleanWidget,
    forms.CheckboxSelectMultiple: widgets.UnfoldAdminCheckboxSelectMultipleWidget,
    forms.ClearableFileInput: widgets.UnfoldAdminFileFieldWidget,
    forms.DateInput: widgets.UnfoldAdminDateWidget,
    forms.EmailInput: widgets.UnfoldAdminEmailInputWidget,
    forms.FileInput: widgets.UnfoldAdminFileFieldWidget,
    forms.NumberInput: widgets.UnfoldAdminIntegerFieldWidget,
    forms.PasswordInput: widgets.UnfoldAdminPasswordWidget,
    forms.RadioSelect: widgets.UnfoldAdminRadioSelectWidget,
    forms.Select: widgets.UnfoldAdminSelectWidget,
    forms.SelectMultiple: widgets.UnfoldAdminSelect2MultipleWidget,
    forms.Textarea: widgets.UnfoldAdminTextareaWidget,
    forms.TextInput: widgets.UnfoldAdminTextInputWidget,
    forms.TimeInput: TimeWidget,
}


def style_widgets(form: forms.BaseForm) -> None:
    """Replace each of Django's plain widgets in `form` with its unfold counterpart."""
    for field in form.fields.values():
        plain_widget = field.widget
        if widget_class := STYLED_WIDGETS.get(type(plain_widget)):
            field.widget = widget_class(attrs=plain_widget.attrs)
            field.widget.is_required = plain_widget.is_required
            if hasattr(plain_widget, "choices"):
                field.widget.choices = plain_widget.choices


class PageForm(forms.Form):
    """A form for a custom page. Declare plain Django fields; they get the theme's widgets."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        style_widgets(self)


class MoneyFormField(forms.DecimalField):
    """Shows ringgit. `initial` and the cleaned value are minor units; the limits are ringgit."""

    def __init__(self, *, min_value: Decimal = Decimal(0), **kwargs: Any) -> None:
        kwargs.setdefault("widget", widgets.UnfoldAdminTextInputWidget({"suffix": CURRENCY}))
        super().__init__(max_digits=9, decimal_places=2, min_value=min_value, **kwargs)

    def prepare_value(self, value: Any) -> Any:
        return convert_to_major_units(value) if isinstance(value, int) else value

    def has_changed(self, initial: Any, data: Any) -> bool:
        return super().has_changed(self.prepare_value(initial), data)

    def clean(self, value: Any) -> int | None:
        amount = super().clean(value)
        return None if amount is None else int(amount * 100)


def describe_error_code(code: str) -> str:
    return f"{capfirst(code.replace('_', ' '))}."


def describe_domain_error(error: DomainError) -> str:
    if isinstance(error, InvalidFieldsError):
        return describe_error_code(error.detail)
    return f"{error.detail.rstrip('.')}."


def add_domain_error(form: forms.BaseForm, error: DomainError) -> None:
    """Show `error` beside the fields that it names, otherwise above the form.

    A field's `error_messages[code]` words the code of an InvalidFieldsError.
    """
    codes_by_field = error.fields or {}
    if not codes_by_field or codes_by_field.keys() - form.fields.keys():
        form.add_error(None, describe_domain_error(error))
        return
    for field_name, (code, *_) in codes_by_field.items():
        default_message = (
            describe_error_code(code)
            if isinstance(error, InvalidFieldsError)
            else describe_domain_error(error)
        )
        message = form.fields[field_name].error_messages.get(code, default_message)
        form.add_error(field_name, str(message))


class DayFirstDateField(forms.DateField):
    default_error_messages = {"invalid": "Write the date with the day first, as 31/08/2027."}  # noqa: RUF012

    def widget_attrs(self, widget: forms.Widget) -> dict[str, Any]:
        return {**super().widget_attrs(widget), "placeholder": "DD/MM/YYYY"}


class SupportedDateField(DayFirstDateField):
    def validate(self, value: date | None) -> None:
        super().validate(value)
        if value is not None and value.year not in SUPPORTED_YEARS:
            raise forms.ValidationError("Check the year.", code="out_of_range")
