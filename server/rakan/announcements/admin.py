from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import OuterRef, QuerySet, Subquery
from django.http import HttpRequest, HttpResponseBase
from django.urls import reverse
from django.utils.html import format_html

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.announcements.models import MAX_BODY_LENGTH, Announcement, ReadReceipt
from rakan.announcements.selectors import list_employees_who_have_not_read
from rakan.announcements.services import (
    delete_announcement,
    post_announcement,
    update_announcement,
)
from rakan.core.admin import ModelAdmin, action, render_page
from rakan.core.compiled_queries import RowCount
from rakan.core.spreadsheets import create_spreadsheet_response
from rakan.media.markdown_editor import MarkdownFormField


class AnnouncementForm(forms.ModelForm[Announcement]):
    body_md = MarkdownFormField(label="Message", max_length=MAX_BODY_LENGTH)

    class Meta:
        model = Announcement
        fields = ("title", "body_md")


@admin.register(Announcement)
class AnnouncementAdmin(ModelAdmin):
    form = AnnouncementForm
    list_display = ("title", "author", "published_at", "get_readers_link")
    list_select_related = ("author",)
    ordering = ("-published_at",)
    search_fields = ("title", "body_md")
    search_help_text = "Title or message"
    actions_detail = ("show_unread",)

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> Any:
        description = (
            "Staff see a correction at once and are not notified again."
            if obj
            else "Saving posts the announcement and notifies everyone."
        )
        return [(None, {"fields": ("title", "body_md"), "description": description})]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Announcement]:
        # A subquery counts the receipts of the listed page only.
        receipts = ReadReceipt.objects.filter(announcement=OuterRef("id")).exclude(
            employee__in=Employee.objects.filter(is_active=False)
        )
        return Announcement.objects.annotate(
            unread_count=list_active_employees().count()
            - Subquery(receipts.values(count=RowCount()))
        )

    @admin.display(description="Not read by")
    def get_readers_link(self, announcement: Any) -> str:
        if not announcement.unread_count:
            return "Everyone has read it"
        url = reverse("admin:announcements_announcement_show_unread", args=[announcement.id])
        noun = "person" if announcement.unread_count == 1 else "people"
        return format_html(
            '<a class="rk-link" href="{}">{} {}</a>', url, announcement.unread_count, noun
        )

    @action(description="Who has not read it", url_path="unread", icon="visibility_off")
    def show_unread(self, request: HttpRequest, object_id: str) -> HttpResponseBase:
        announcement = self.get_record_or_404(request, object_id)
        employees = list_employees_who_have_not_read(announcement)
        if "download" in request.GET:
            return create_spreadsheet_response(
                file_stem="not-read",
                file_format="xlsx",
                header=["Employee number", "Name", "Department", "Work e-mail"],
                rows=employees.values_list("employee_number", "name", "dept", "email"),
            )
        return render_page(
            request,
            "announcements/unread.html",
            title="Who has not read it",
            announcement=announcement,
            employees=employees,
            employee_count=list_active_employees().count(),
        )

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        actor = get_signed_in_admin(request)
        if change:
            update_announcement(actor=actor, announcement_id=obj.id, **form.cleaned_data)
        else:
            post_announcement(author=actor, announcement_id=obj.id, **form.cleaned_data)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Leave the read receipts and image links out of the confirmation page."""
        return [str(announcement) for announcement in objs], {}, set(), []

    def delete_model(self, request: HttpRequest, obj: Announcement) -> None:
        delete_announcement(actor=get_signed_in_admin(request), announcement_id=obj.id)
