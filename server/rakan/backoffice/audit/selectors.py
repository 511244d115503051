"""Reads the history tables of django-simple-history as one list, newest first."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import OuterRef, Q, Subquery

from rakan.accounts.models import Employee
from rakan.attendance.models import Shift
from rakan.backoffice.audit.values import FieldChange, describe_change
from rakan.company.models import CompanySettings, Site
from rakan.leave.models import LeaveBalance, LeaveType

PAGE_SIZE = 50
HIDDEN_FIELD_NAMES = {"id", "created_at", "employee"}
ACTION_LABELS = {"+": "Created", "~": "Changed", "-": "Removed"}


@dataclass(frozen=True)
class AuditedKind:
    model: Any
    label: str
    search_paths: tuple[str, ...]
    describe_record: Callable[[Any], str]

    def list_versions(self) -> "models.QuerySet[Any]":
        relation_names = [field.name for field in self.list_fields() if field.is_relation]
        versions: models.QuerySet[Any] = self.model.history.select_related(
            "history_user", *relation_names
        )
        return versions

    def list_fields(self) -> "list[models.Field[Any, Any]]":
        return list(self.model.history.model.tracked_fields)


OWNER_PATHS = ("employee__name", "employee__employee_number")
AUDITED_KINDS = {
    kind.model._meta.model_name: kind
    for kind in (
        AuditedKind(Employee, "Employee", ("name", "employee_number"), lambda row: row.name),
        AuditedKind(Site, "Site", ("name",), lambda row: row.name),
        AuditedKind(
            Shift, "Shift", OWNER_PATHS, lambda row: f"{row.employee}, {row.date:%d/%m/%Y}"
        ),
        AuditedKind(
            LeaveBalance,
            "Leave balance",
            OWNER_PATHS,
            lambda row: f"{row.employee}, {row.leave_type or 'leave'} {row.year}",
        ),
        AuditedKind(LeaveType, "Leave type", ("name_en",), lambda row: row.name_en),
        AuditedKind(CompanySettings, "Settings", ("name",), lambda row: "Company settings"),
    )
}


@dataclass(frozen=True, kw_only=True)
class AuditFilter:
    kind: str = ""
    record: str = ""
    search: str = ""
    until: date | None = None


@dataclass(frozen=True, kw_only=True)
class AuditEntry:
    at: datetime
    actor: Employee | None
    action: str
    kind_label: str
    record_label: str
    reason: str
    fields: list[FieldChange]
    has_old_values: bool


def filter_versions(kind: AuditedKind, audit_filter: AuditFilter) -> "models.QuerySet[Any]":
    versions: models.QuerySet[Any] = kind.model.history.order_by("-history_date", "-history_id")
    if audit_filter.record:
        try:
            versions = versions.filter(id=kind.model._meta.pk.to_python(audit_filter.record))
        except ValidationError:
            versions = versions.none()
    if audit_filter.search:
        paths = (*kind.search_paths, "history_user__name", "history_change_reason")
        conditions = [(f"{path}__icontains", audit_filter.search) for path in paths]
        versions = versions.filter(Q(*conditions, _connector=Q.OR))
    if audit_filter.until:
        versions = versions.filter(history_date__date__lte=audit_filter.until)
    return versions


def list_field_changes(kind: AuditedKind, version: Any, previous: Any) -> list[FieldChange]:
    """List what differs from `previous`, or every filled field when there is none."""
    changes = (
        describe_change(
            kind.model,
            field.name,
            getattr(previous, field.name, None),
            getattr(version, field.name),
        )
        for field in kind.list_fields()
        if field.name not in HIDDEN_FIELD_NAMES
        and getattr(version, field.attname) != getattr(previous, field.attname, None)
    )
    return [change for change in changes if change.old_value or change.new_value]


def load_entries(kind: AuditedKind, history_ids: list[int]) -> Iterator[AuditEntry]:
    earlier_ids = kind.model.history.filter(
        id=OuterRef("id"), history_id__lt=OuterRef("history_id")
    )
    versions = list(
        kind.list_versions()
        .filter(history_id__in=history_ids)
        .annotate(
            previous_id=Subquery(earlier_ids.order_by("-history_id").values("history_id")[:1])
        )
    )
    previous_versions = kind.list_versions().in_bulk(
        [version.previous_id for version in versions if version.history_type == "~"]
    )
    for version in versions:
        previous = (
            previous_versions.get(version.previous_id) if version.history_type == "~" else None
        )
        yield AuditEntry(
            at=version.history_date,
            actor=version.history_user,
            action=ACTION_LABELS[version.history_type],
            kind_label=kind.label,
            record_label=kind.describe_record(version),
            reason=version.history_change_reason or "",
            fields=list_field_changes(kind, version, previous),
            has_old_values=previous is not None,
        )


def list_audit_entries(audit_filter: AuditFilter, *, page: int) -> tuple[list[AuditEntry], bool]:
    """Return the entries of `page`, counted from 1, and whether another page follows."""
    kind_names = [audit_filter.kind] if audit_filter.kind else list(AUDITED_KINDS)
    end_index = page * PAGE_SIZE
    keys = sorted(
        (
            (history_date, history_id, name)
            for name in kind_names
            for history_date, history_id in filter_versions(
                AUDITED_KINDS[name], audit_filter
            ).values_list("history_date", "history_id")[: end_index + 1]
        ),
        reverse=True,
    )
    page_keys = keys[end_index - PAGE_SIZE : end_index]
    entries = [
        entry
        for name in kind_names
        for entry in load_entries(
            AUDITED_KINDS[name], [history_id for _, history_id, kind in page_keys if kind == name]
        )
    ]
    return sorted(entries, key=lambda entry: entry.at, reverse=True), len(keys) > end_index
