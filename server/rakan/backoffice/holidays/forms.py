from typing import Any

from django import forms
from django.utils.formats import date_format
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget, UnfoldAdminDateWidget

from rakan.backoffice.holidays.loading import HolidaySuggestion
from rakan.company.models import PublicHoliday, Site, State
from rakan.core.admin_forms import PageForm, SupportedDateField
from rakan.leave.admin.forms import YearField


def create_sites_field(label: str) -> "forms.ModelMultipleChoiceField[Site]":
    return forms.ModelMultipleChoiceField(
        Site.objects.all(),
        label=label,
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
        help_text="Matched on each employee's home site. Tick none for the whole company.",
    )


class HolidayForm(forms.ModelForm[PublicHoliday]):
    date = SupportedDateField(widget=UnfoldAdminDateWidget)
    sites = create_sites_field("Only for these sites")

    class Meta:
        model = PublicHoliday
        fields = ("date", "name_en", "name_ms", "name_zh", "sites")


class HolidaySourceForm(PageForm):
    year = YearField()
    state = forms.ChoiceField(choices=State)


def describe_suggestion(suggestion: HolidaySuggestion) -> str:
    description = f"{date_format(suggestion.date, 'D j M')}: {suggestion.names.en}"
    return f"{description} (estimated date)" if suggestion.is_estimated else description


class HolidaySelectionForm(PageForm):
    keys = forms.MultipleChoiceField(
        label="Holidays that the company observes",
        widget=forms.CheckboxSelectMultiple,
        error_messages={"required": "Tick at least one holiday."},
    )
    sites = create_sites_field("State holidays only for these sites")

    def __init__(self, *args: Any, suggestions: list[HolidaySuggestion], **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        keys_field: Any = self.fields["keys"]
        keys_field.choices = [(item.key, describe_suggestion(item)) for item in suggestions]
        keys_field.initial = [item.key for item in suggestions]


class HolidayIdsForm(forms.Form):
    holidays = forms.ModelMultipleChoiceField(PublicHoliday.objects.all())
