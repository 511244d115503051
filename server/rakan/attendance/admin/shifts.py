from datetime import date
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.urls import reverse
from unfold.contrib.filters.admin import RangeDateFilter
from unfold.decorators import display

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.attendance.admin.formatting import format_count
from rakan.attendance.models import Shift
from rakan.attendance.roster import (
    list_unworked_shifts,
    remove_shifts,
    save_shifts,
    set_excuse_reason,
)
from rakan.core.admin import ModelAdmin, action, confirm_action
from rakan.core.admin_forms import PageForm, SupportedDateField

# Holds the query string of the roster page that linked to the form.
ROSTER_PARAMETER = "roster"


class ExcuseForm(PageForm):
    reason = forms.CharField(max_length=200, help_text="The employee and their manager see this.")


def build_roster_url(week: date) -> str:
    return f"{reverse('roster')}?week={week}"


def describe_shifts(shifts: QuerySet[Shift]) -> list[tuple[str, object]]:
    count = shifts.count()
    return [("Shift", shifts.get())] if count == 1 else [("Shifts", f"{count:,}")]


def confirm_excuse(
    request: HttpRequest, shifts: QuerySet[Shift], return_url: str
) -> HttpResponseBase:
    def excuse_shifts(data: dict[str, Any]) -> str:
        actor = get_signed_in_admin(request)
        count = set_excuse_reason(shifts=shifts, reason=data["reason"], actor=actor)
        return f"{format_count(count, 'shift')} excused."

    return confirm_action(
        request,
        title="Excuse",
        description="An excused shift does not count as an absence or as late.",
        facts=describe_shifts(shifts),
        form_class=ExcuseForm,
        submit_label="Excuse",
        perform=excuse_shifts,
        return_url=return_url,
    )


def describe_removal(removed_count: int, kept_count: int) -> str:
    kept_text = f" {format_count(kept_count, 'worked shift')} kept." if kept_count else ""
    return f"{format_count(removed_count, 'shift')} removed.{kept_text}"


def confirm_removal(
    request: HttpRequest, shifts: QuerySet[Shift], return_url: str
) -> HttpResponseBase:
    def remove_selected_shifts(data: dict[str, Any]) -> str:
        actor = get_signed_in_admin(request)
        count = remove_shifts(shifts=shifts, actor=actor, change_reason="Removed from the roster")
        return describe_removal(count, shifts.all().count())

    worked_count = shifts.count() - len(list_unworked_shifts(shifts.all()))
    return confirm_action(
        request,
        title="Remove from the roster",
        description="A shift that somebody has clocked in for is kept.",
        facts=[*describe_shifts(shifts), ("Kept because worked", f"{worked_count:,}")],
        submit_label="Remove",
        perform=remove_selected_shifts,
        return_url=return_url,
        is_destructive=True,
    )


class ShiftAdmin(ModelAdmin):
    list_display = ("employee", "date", "start", "end", "site", "get_excuse")
    list_filter = (("date", RangeDateFilter), "site", "employee__dept")
    list_filter_submit = True
    list_select_related = ("employee", "site")
    search_fields = ("employee__name", "employee__employee_number")
    search_help_text = "Name or employee number"
    ordering = ("-date", "start")
    show_full_result_count = False
    autocomplete_fields = ("employee",)
    actions = ("excuse_selected", "remove_selected")
    actions_detail = ("excuse_shift", "withdraw_excuse", "remove_shift")

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "date":
            kwargs["form_class"] = SupportedDateField
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def get_fields(self, request: HttpRequest, obj: Shift | None = None) -> list[Any]:
        excuse = ["excuse_reason"] if obj and obj.excuse_reason else []
        return ["employee", "date", "start", "end", "site", *excuse]

    def get_readonly_fields(self, request: HttpRequest, obj: Shift | None = None) -> list[str]:
        return ["employee", "excuse_reason"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Shift | None = None) -> bool:
        return False

    def has_withdraw_excuse_permission(self, request: HttpRequest, object_id: str) -> bool:
        shift = self.get_object(request, object_id)
        return shift is not None and bool(shift.excuse_reason)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_shifts(shifts=[obj], actor=get_signed_in_admin(request), change_reason="")

    def return_to_roster(self, request: HttpRequest, response: HttpResponse) -> HttpResponse:
        if ROSTER_PARAMETER not in request.GET:
            return response
        return redirect(f"{reverse('roster')}?{request.GET[ROSTER_PARAMETER]}")

    def response_post_save_add(self, request: HttpRequest, obj: Shift) -> Any:
        return self.return_to_roster(request, super().response_post_save_add(request, obj))

    def response_post_save_change(self, request: HttpRequest, obj: Shift) -> Any:
        return self.return_to_roster(request, super().response_post_save_change(request, obj))

    def select_shift(self, request: HttpRequest, object_id: str) -> tuple[QuerySet[Shift], str]:
        """Return the shift as a queryset, and the URL of its roster week."""
        shift = self.get_record_or_404(request, object_id)
        return Shift.objects.filter(id=shift.id), build_roster_url(shift.date)

    @display(description="Excused because")
    def get_excuse(self, shift: Shift) -> str | None:
        return shift.excuse_reason or None

    @admin.action(description="Excuse")
    def excuse_selected(self, request: HttpRequest, shifts: QuerySet[Shift]) -> HttpResponseBase:
        return confirm_excuse(request, shifts, self.get_changelist_url())

    @admin.action(description="Remove from the roster")
    def remove_selected(self, request: HttpRequest, shifts: QuerySet[Shift]) -> HttpResponseBase:
        return confirm_removal(request, shifts, self.get_changelist_url())

    @action(description="Excuse", url_path="excuse", icon="event_available")
    def excuse_shift(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        return confirm_excuse(request, *self.select_shift(request, object_id))

    @action(
        description="Withdraw excuse",
        url_path="withdraw-excuse",
        icon="undo",
        permissions=["withdraw_excuse"],
    )
    def withdraw_excuse(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        shifts, return_url = self.select_shift(request, object_id)

        def clear_excuse(data: dict[str, Any]) -> str:
            set_excuse_reason(shifts=shifts, reason="", actor=get_signed_in_admin(request))
            return "The shift is no longer excused."

        return confirm_action(
            request,
            title="Withdraw excuse",
            description="Without a clock-in, the shift counts as an absence again.",
            facts=describe_shifts(shifts),
            submit_label="Withdraw excuse",
            perform=clear_excuse,
            return_url=return_url,
        )

    @action(description="Remove", url_path="remove", icon="delete")
    def remove_shift(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        return confirm_removal(request, *self.select_shift(request, object_id))
