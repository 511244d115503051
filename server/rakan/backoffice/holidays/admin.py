from collections.abc import Iterable
from functools import partial
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from django.utils.formats import date_format
from unfold.decorators import display

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.backoffice.holidays.forms import (
    HolidayForm,
    HolidayIdsForm,
    HolidaySelectionForm,
    HolidaySourceForm,
)
from rakan.backoffice.holidays.loading import list_holiday_suggestions, load_holidays
from rakan.backoffice.holidays.services import (
    count_removable_shifts,
    delete_holiday,
    remove_holiday_shifts,
    save_holiday,
)
from rakan.company.models import PublicHoliday, Site, State
from rakan.core.admin import ModelAdmin, action, backoffice_view, confirm_action
from rakan.core.errors import InvalidFieldsError, NotFoundError


def report_recount(request: HttpRequest, request_count: int) -> None:
    if request_count:
        messages.info(
            request,
            f"{request_count} leave request{pluralize(request_count, ' was,s were')} recounted, "
            f"and the employee{pluralize(request_count)} told.",
        )


def offer_shift_removal(holidays: Iterable[PublicHoliday]) -> HttpResponse | None:
    """Redirect to the removal page if shifts are rostered on `holidays`."""
    holidays = list(holidays)
    if not count_removable_shifts(holidays):
        return None
    query = {"holidays": [str(holiday.id) for holiday in holidays]}
    return redirect(reverse("admin:company_publicholiday_remove_shifts", query=query))


def suggest_sites(state: str) -> list[Site]:
    """Return the sites in `state`, or none (the whole company) when no site is in another."""
    has_other_states = Site.objects.exclude(state__in=[state, ""]).exists()
    return list(Site.objects.filter(state=state)) if has_other_states else []


@admin.register(PublicHoliday)
class PublicHolidayAdmin(ModelAdmin):
    form = HolidayForm
    list_display = ("name_en", "format_date", "format_sites")
    date_hierarchy = "date"
    search_fields = ("name_en", "name_ms", "name_zh")
    search_help_text = "Name"
    actions_list = ("load", "import_file")

    def get_queryset(self, request: HttpRequest) -> QuerySet[PublicHoliday]:
        return PublicHoliday.objects.prefetch_related("sites")

    def get_urls(self) -> list[URLPattern]:
        removal_url = path(
            "remove-shifts/",
            backoffice_view(self.remove_shifts),
            name="company_publicholiday_remove_shifts",
        )
        return [removal_url, *super().get_urls()]

    @display(description="Date", ordering="date")
    def format_date(self, holiday: PublicHoliday) -> str:
        return date_format(holiday.date, "D j M Y")

    @display(description="Sites")
    def format_sites(self, holiday: PublicHoliday) -> str:
        return ", ".join(site.name for site in holiday.sites.all()) or "All sites"

    def save_model(self, request: HttpRequest, obj: Any, form: forms.Form, change: bool) -> None:
        report_recount(request, save_holiday(holiday=obj, sites=form.cleaned_data["sites"]))

    def delete_model(self, request: HttpRequest, obj: PublicHoliday) -> None:
        report_recount(request, delete_holiday(holiday=obj))

    def response_add(self, request: HttpRequest, obj: PublicHoliday, *args: Any) -> HttpResponse:
        response: HttpResponse = super().response_add(request, obj, *args)
        return offer_shift_removal([obj]) or response

    def response_change(self, request: HttpRequest, obj: PublicHoliday) -> HttpResponse:
        response: HttpResponse = super().response_change(request, obj)
        return offer_shift_removal([obj]) or response

    @action(description="Load a year", url_path="load", icon="event_upcoming")
    def load(self, request: HttpRequest) -> HttpResponseBase:
        first_site = Site.objects.exclude(state="").first()
        defaults = {
            "year": timezone.localdate().year,
            "state": first_site.state if first_site else State.KUALA_LUMPUR,
        }
        source_form = HolidaySourceForm({**defaults, **request.GET.dict()})
        if not source_form.is_valid():
            raise InvalidFieldsError(**dict.fromkeys(source_form.errors, "invalid"))
        year, state = source_form.cleaned_data["year"], source_form.cleaned_data["state"]
        suggestions = list_holiday_suggestions(year=year, state=state)
        new_suggestions = [suggestion for suggestion in suggestions if not suggestion.is_loaded]

        def submit_selection(values: dict[str, Any]) -> HttpResponseBase:
            holidays = load_holidays(year=year, state=state, **values)
            messages.success(request, f"Loaded {len(holidays)} holiday{pluralize(holidays)}.")
            list_url = f"{self.get_changelist_url()}?date__year={year}"
            return offer_shift_removal(holidays) or redirect(list_url)

        return confirm_action(
            request,
            title="Load public holidays",
            description="Check the dates against the gazette, which can change them. Holidays "
            "loaded earlier are left as you edited, moved or removed them.",
            form_class=partial(HolidaySelectionForm, suggestions=new_suggestions),
            initial={"sites": suggest_sites(state)},
            submit_label=f"Load {year} for {State(state).label}",
            perform=submit_selection,
            return_url=self.get_changelist_url(),
            template_name="backoffice/holidays/load.html",
            source_form=source_form,
            suggestions=suggestions,
            new_suggestions=new_suggestions,
        )

    @action(description="Import", url_path="import", icon="upload_file")
    def import_file(self, request: HttpRequest) -> HttpResponseBase:
        return redirect("import", "holidays")

    def remove_shifts(self, request: HttpRequest) -> HttpResponseBase:
        ids_form = HolidayIdsForm(request.GET)
        if not ids_form.is_valid():
            raise NotFoundError
        holidays = list(ids_form.cleaned_data["holidays"])

        def submit_removal(values: dict[str, Any]) -> str:
            count = remove_holiday_shifts(holidays=holidays, actor=get_signed_in_admin(request))
            return f"Removed {count} shift{pluralize(count)}."

        return confirm_action(
            request,
            title="Remove the shifts on this holiday?",
            description="The holiday is saved. Shifts that you keep are ordinary shifts, so anyone "
            "who does not clock in is marked absent. Shifts that were worked are always kept.",
            facts=[
                (date_format(day, "D j M Y"), f"{count} shift{pluralize(count)}")
                for day, count in sorted(count_removable_shifts(holidays).items())
            ],
            submit_label="Remove the shifts",
            perform=submit_removal,
            return_url=self.get_changelist_url(),
            is_destructive=True,
        )
