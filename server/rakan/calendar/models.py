from django.db import models
from django.db.models import F, Q

from rakan.company.models import PublicHoliday, State
from rakan.core.models import Record

COUNTRY_CODE = "MY"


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


class LoadedHoliday(models.Model):
    """An entry of the `holidays` package that HR has loaded.

    The row outlives HR's renaming, moving or removal of `holiday`, so a later load skips the entry.
    """

    state = models.CharField(max_length=2, choices=State)
    package_date = models.DateField()
    package_name = models.CharField(max_length=100)
    holiday = models.ForeignKey(PublicHoliday, models.SET_NULL, null=True, related_name="+")

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("package_date", "package_name", "state"), name="unique_loaded_holiday"
            ),
        )

    def __str__(self) -> str:
        return f"{self.package_name} on {self.package_date}"
