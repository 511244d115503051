"""The one path of the back office and of the import_records command."""

from typing import IO

from django.db import transaction

from rakan.accounts.models import Employee
from rakan.backoffice.imports.importer import Importer, ImportReport
from rakan.backoffice.imports.parsing import list_known_headings, parse_table
from rakan.backoffice.imports.tables import Table, read_table
from rakan.backoffice.models import ImportRun
from rakan.company.selectors import lock_company

# The column of django-simple-history holds 100 characters.
MAX_CHANGE_REASON_LENGTH = 100


def read_import_file(*, importer: Importer, file: IO[bytes]) -> Table:
    return read_table(file, known_headings=list_known_headings(importer.get_columns([])))


def preview_import(*, importer: Importer, table: Table) -> ImportReport:
    report = importer.report
    importer.plan_changes(parse_table(table, importer.get_columns(table.header), report))
    report.errors.sort(key=lambda error: error.row_number)
    return report


@transaction.atomic
def apply_import(
    *, importer_class: type[Importer], table: Table, file_name: str, actor: Employee | None
) -> ImportReport:
    """Save every row, or nothing when the report has errors."""
    lock_company()
    # An importer loads stored records, so it is created under the lock.
    importer = importer_class()
    report = preview_import(importer=importer, table=table)
    if report.errors or not report.changes:
        return report
    change_reason = f"Imported from {file_name}"[:MAX_CHANGE_REASON_LENGTH]
    importer.save_changes(actor=actor, change_reason=change_reason)
    ImportRun.objects.create(
        kind=importer.kind,
        file_name=file_name,
        actor=actor,
        created_count=report.created_count,
        changed_count=report.changed_count,
    )
    return report
