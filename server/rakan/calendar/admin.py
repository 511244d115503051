from django import forms
from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest
from unfold.decorators import display

from rakan.calendar.models import CompanyEvent
from rakan.calendar.services import publish_calendar_change
from rakan.core.admin import ModelAdmin


@admin.register(CompanyEvent)
class CompanyEventAdmin(ModelAdmin):
    list_display = ("title", "date", "format_time", "location")
    fields = ("title", "date", "start_time", "end_time", "location", "description")
    search_fields = ("title",)
    search_help_text = "Title"
    ordering = ("-date", "start_time")

    @display(description="Time")
    def format_time(self, event: CompanyEvent) -> str:
        times = [f"{time:%H:%M}" for time in (event.start_time, event.end_time) if time is not None]
        return " to ".join(times) or "All day"

    def save_model(self, request: HttpRequest, obj: Model, form: forms.Form, change: bool) -> None:
        obj.save()
        publish_calendar_change()

    def delete_model(self, request: HttpRequest, obj: Model) -> None:
        obj.delete()
        publish_calendar_change()
