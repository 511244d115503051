"""Stored records in their import columns, so that HR can edit the file and import it again."""

from typing import Any

import django_stubs_ext
from django.db.models import QuerySet
from django.http import FileResponse
from import_export import fields, resources, widgets

from rakan.accounts.models import Employee
from rakan.backoffice.audit.values import format_weekdays
from rakan.backoffice.imports.kinds.employee_columns import NO_WEEKEND
from rakan.company.models import Site
from rakan.core.spreadsheets import create_spreadsheet_response

# ModelResource is generic only in its type stubs.
django_stubs_ext.monkeypatch(extra_classes=[resources.ModelResource])

ISO_DATE = widgets.DateWidget("%Y-%m-%d")


class SiteResource(resources.ModelResource[Site]):
    lat = fields.Field("lat")
    lng = fields.Field("lng")
    state = fields.Field("get_state_display")

    class Meta:
        model = Site
        fields = ("name", "lat", "lng", "radius_m", "state")


class EmployeeResource(resources.ModelResource[Employee]):
    manager_number = fields.Field("manager__employee_number")
    birthday = fields.Field("birthday", widget=ISO_DATE)
    join_date = fields.Field("join_date", widget=ISO_DATE)
    site = fields.Field("site__name")

    class Meta:
        model = Employee
        fields = (
            "employee_number", "name", "email", "dept", "role", "manager_number", "birthday",
            "join_date", "phone", "site", "weekend_days", "locale",
        )  # fmt: skip

    def dehydrate_weekend_days(self, employee: Employee) -> str:
        return format_weekdays(employee.weekend_days) or NO_WEEKEND


def export_records(
    resource: resources.ModelResource[Any], records: QuerySet[Any], *, file_stem: str
) -> FileResponse:
    dataset = resource.export(records)
    # The writer of django-import-export would let text that starts with +, - or @ be a formula.
    return create_spreadsheet_response(
        file_stem=file_stem, file_format="xlsx", header=dataset.headers, rows=dataset
    )
