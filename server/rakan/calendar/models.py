from django.db import models
from django.db.models import F, Q

from rakan.core.models import Record


class CompanyEvent(Record):
    title = models.CharField(max_length=120)
    date = models.DateField(db_index=True)
    start_time = models.TimeField(
        "starts at", null=True, blank=True, help_text="Leave empty for an all-day event."
    )
    end_time = models.TimeField("ends at", null=True, blank=True)
    location = models.CharField(max_length=120, blank=True)
    description = models.TextField(max_length=2000, blank=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(end_time__isnull=True)
                | Q(start_time__isnull=False, end_time__gt=F("start_time")),
                name="event_ends_after_start",
                violation_error_message="An end time needs an earlier start time.",
            ),
        )

    def __str__(self) -> str:
        return self.title

    @property
    def all_day(self) -> bool:
        return self.start_time is None
