from django.db import models

from rakan.accounts.models import Employee
from rakan.core.models import Record


class ImportRun(Record):
    """An import that changed something. The file itself is not kept."""

    kind = models.CharField(max_length=30)
    file_name = models.CharField(max_length=255)
    # Null for the import_records command.
    actor = models.ForeignKey(Employee, models.PROTECT, null=True, related_name="+")
    created_count = models.PositiveIntegerField()
    changed_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return self.file_name
