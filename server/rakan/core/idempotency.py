from typing import TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

from rakan.core.errors import ConflictError

RecordType = TypeVar("RecordType", bound=Model)


def find_replayed_record(
    queryset: QuerySet[RecordType],
    *,
    record_id: UUID | None,
    owner_id: UUID,
    owner_field: str = "employee_id",
) -> RecordType | None:
    """Return the record that an earlier request stored under the client-generated `record_id`.

    The caller holds the owner's row lock, so concurrent replays are serialized.
    """
    record = queryset.filter(pk=record_id).first() if record_id else None
    if record is not None and getattr(record, owner_field) != owner_id:
        raise ConflictError("id_conflict", f"id {record_id} belongs to another employee")
    return record
