from typing import TypedDict

from django.db import models
from django.db.models.functions import Lower

from rakan.accounts.models import Employee
from rakan.core.models import Record
from rakan.media.models import MediaFile

MAX_TITLE_LENGTH = 60
MAX_LABEL_LENGTH = 80
CONTENT_FIELDS = ("gross_minor_units", "net_minor_units", "earnings", "deductions")


class PayLine(TypedDict):
    label: str
    amount: int  # Minor units.


class PayslipStatus(models.TextChoices):
    DRAFT = "draft", "Not published"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class Payslip(Record):
    """Has no history table, because a history row would keep a published amount."""

    employee = models.ForeignKey(Employee, models.PROTECT, related_name="payslips")
    period = models.DateField("month")  # The first day of the month.
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    status = models.CharField(max_length=10, choices=PayslipStatus, default=PayslipStatus.DRAFT)
    gross_minor_units = models.IntegerField("gross pay")
    net_minor_units = models.IntegerField("net pay")
    earnings = models.JSONField(default=list)  # list[PayLine]
    deductions = models.JSONField(default=list)  # list[PayLine]
    pdf = models.OneToOneField(MediaFile, models.PROTECT, null=True, related_name="payslip")
    published_at = models.DateTimeField("published on", null=True)
    published_by = models.ForeignKey(Employee, models.PROTECT, null=True, related_name="+")
    withdrawn_at = models.DateTimeField("withdrawn on", null=True)
    withdrawn_by = models.ForeignKey(Employee, models.PROTECT, null=True, related_name="+")

    class Meta:
        indexes = (models.Index(fields=("period", "status"), name="payslip_period_status"),)
        constraints = (
            # A draft may exist beside the published payslip that it is going to replace.
            models.UniqueConstraint(
                "employee",
                "period",
                Lower("title"),
                "status",
                condition=~models.Q(status=PayslipStatus.WITHDRAWN),
                name="unique_payslip_title_in_period",
            ),
            models.CheckConstraint(
                condition=models.Q(period__day=1), name="payslip_period_is_first_day"
            ),
            models.CheckConstraint(
                condition=models.Q(status=PayslipStatus.DRAFT)
                | models.Q(published_at__isnull=False),
                name="published_payslip_has_time",
            ),
        )

    def __str__(self) -> str:
        return ", ".join(filter(None, [self.employee.name, f"{self.period:%B %Y}", self.title]))

    @property
    def is_draft(self) -> bool:
        return self.status == PayslipStatus.DRAFT

    @property
    def deductions_minor_units(self) -> int:
        return self.gross_minor_units - self.net_minor_units


class ColumnRole(models.TextChoices):
    IGNORED = "ignored", "Leave out"
    EMPLOYEE_NUMBER = "employee_number", "Employee number"
    EARNING = "earning"
    DEDUCTION = "deduction"
    GROSS = "gross", "Gross pay"
    NET = "net", "Net pay"
    PERIOD = "period", "Month"


class PayrollColumn(models.Model):
    """The saved meaning of one heading in the payroll package's export."""

    heading = models.TextField(unique=True)  # Reduced to lower-case letters and digits.
    role = models.CharField(max_length=20, choices=ColumnRole)
    label = models.CharField(max_length=MAX_LABEL_LENGTH, blank=True)

    def __str__(self) -> str:
        return self.heading


class PayRun(Record):
    """An uploaded export that awaits publication. Publishing or discarding deletes the row.

    Uploads are staged in the database, so an abandoned pay run leaves nothing in file storage.
    """

    period = models.DateField()
    title = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    file_name = models.CharField(max_length=255)
    header = models.JSONField()  # list[str]
    rows = models.JSONField()  # list[tuple[row number, list[str]]]

    def __str__(self) -> str:
        return ", ".join(filter(None, [f"{self.period:%B %Y}", self.title]))


class PayRunPdf(models.Model):
    pay_run = models.ForeignKey(PayRun, models.CASCADE, related_name="pdfs")
    name = models.TextField()
    sha256 = models.CharField(max_length=64)
    content = models.BinaryField()

    def __str__(self) -> str:
        return self.name
