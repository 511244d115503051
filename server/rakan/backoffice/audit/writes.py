from collections.abc import Sequence

from simple_history.utils import get_history_manager_for_model

from rakan.accounts.models import Employee
from rakan.core.models import Record

BATCH_SIZE = 1000


def save_with_history(
    records: Sequence[Record],
    *,
    field_names: Sequence[str],
    actor: Employee | None,
    change_reason: str,
) -> None:
    """Insert the new `records`, update `field_names` of the others, and write the audit trail.

    An upsert, because bulk_update() builds one CASE branch for each record and field.
    """
    if not records:
        return
    model = type(records[0])
    new_records = [record for record in records if record._state.adding]
    stored_records = [record for record in records if not record._state.adding]
    model._default_manager.bulk_create(
        # The roster locks employees in id order too, which prevents a deadlock.
        sorted(records, key=lambda record: record.id),
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=field_names,
    )
    for batch, is_update in ((new_records, False), (stored_records, True)):
        get_history_manager_for_model(model).bulk_history_create(
            batch,
            batch_size=BATCH_SIZE,
            update=is_update,
            default_user=actor,
            default_change_reason=change_reason,
        )
