from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.shortcuts import redirect
from unfold.contrib.filters.admin import RangeDateFilter
from unfold.decorators import display

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.approvals.routing import build_decidable_filter, can_decide
from rakan.attendance.admin.formatting import format_count, format_distance, format_instant
from rakan.attendance.clocking import review_clock_event
from rakan.attendance.models import ClockEvent, ClockFlag
from rakan.attendance.selectors import load_dated_clock_event
from rakan.core.admin import ReadOnlyModelAdmin, render_record_page


class FlagFilter(admin.SimpleListFilter):
    title = "flag"
    parameter_name = "flag"

    def lookups(self, request: HttpRequest, model_admin: object) -> list[tuple[str, str]]:
        return [(flag.value, flag.label) for flag in ClockFlag]

    def queryset(
        self, request: HttpRequest, queryset: QuerySet[ClockEvent]
    ) -> QuerySet[ClockEvent]:
        flag = self.value()
        return queryset.filter(flags__contains=[flag]) if flag in ClockFlag.values else queryset


def list_flag_labels(event: ClockEvent) -> list[str]:
    return [ClockFlag(flag).label for flag in event.flags]


def list_event_facts(event: ClockEvent) -> list[tuple[str, object]]:
    dated_event = load_dated_clock_event(event)
    late_minutes = dated_event["late_minutes"]
    facts = {
        "Time": format_instant(event.at),
        "Counts on": dated_event["date"],
        "Late by": f"{late_minutes} min" if late_minutes else None,
        "Sent": event.get_source_display(),
        "Arrived": format_instant(event.created_at),
        "Site": event.site,
        "Distance": None if event.distance_m is None else format_distance(event.distance_m),
        "Accuracy": None if event.accuracy_m is None else format_distance(event.accuracy_m),
        "Position": None if event.lat is None else f"{event.lat:.5f}, {event.lng:.5f}",
        "Replaced by": "An approved correction" if dated_event["is_replaced"] else None,
        "Reviewed": event.reviewed_at
        and f"{event.reviewed_by}, {format_instant(event.reviewed_at)}",
    }
    return [(label, value) for label, value in facts.items() if value is not None]


class ClockEventAdmin(ReadOnlyModelAdmin):
    list_display = (
        "employee",
        "type",
        "at",
        "site",
        "get_distance",
        "source",
        "get_flags",
        "get_review",
    )
    list_filter = (FlagFilter, "needs_review", ("at", RangeDateFilter), "source", "site")
    list_filter_submit = True
    list_select_related = ("employee", "site")
    search_fields = ("employee__name", "employee__employee_number")
    search_help_text = "Name or employee number"
    ordering = ("-at",)
    show_full_result_count = False
    actions = ("mark_reviewed",)

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        actor = get_signed_in_admin(request)
        event = self.get_record_or_404(request, object_id)
        if request.method == "POST":
            review_clock_event(actor=actor, event_id=event.id)
            self.message_user(request, "Marked as reviewed.")
            return redirect(request.path)
        return render_record_page(
            request,
            "attendance/clock_event.html",
            event,
            event=event,
            flag_labels=list_flag_labels(event),
            facts=list_event_facts(event),
            can_review=event.needs_review and can_decide(actor=actor, owner=event.employee),
        )

    @display(description="Distance", ordering="distance_m")
    def get_distance(self, event: ClockEvent) -> str | None:
        return None if event.distance_m is None else format_distance(event.distance_m)

    @display(description="Flags")
    def get_flags(self, event: ClockEvent) -> str | None:
        return ", ".join(list_flag_labels(event)) or None

    @display(description="Review", label={"To review": "warning", "Reviewed": "success"})
    def get_review(self, event: ClockEvent) -> str | None:
        if event.needs_review:
            return "To review"
        return "Reviewed" if event.reviewed_at else None

    @admin.action(description="Mark as reviewed")
    def mark_reviewed(self, request: HttpRequest, events: QuerySet[ClockEvent]) -> None:
        actor = get_signed_in_admin(request)
        reviewable = events.filter(build_decidable_filter(actor=actor), needs_review=True)
        event_ids = list(reviewable.values_list("id", flat=True))
        for event_id in event_ids:
            review_clock_event(actor=actor, event_id=event_id)
        self.message_user(request, f"{format_count(len(event_ids), 'event')} marked as reviewed.")
