from decimal import Decimal

from django.db import models
from django.db.models import Q
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.company.models import ClaimCategory
from rakan.core.models import Record
from rakan.media.models import MediaFile

MAX_EXPENSE_MINOR_UNITS = 1_000_000
MAX_DISTANCE_KM = Decimal(2000)
MAX_RECEIPT_COUNT = 5
MAX_DESCRIPTION_LENGTH = 500
MAX_PLACE_LENGTH = 120
MAX_NOTE_LENGTH = 500
MAX_REFERENCE_LENGTH = 100


class BatchStatus(models.TextChoices):
    OPEN = "open"
    PAID = "paid"
    CANCELLED = "cancelled"


class ReimbursementBatch(models.Model):
    """A fixed set of approved claims that HR pays together. Its id is the number that HR quotes."""

    status = models.CharField(max_length=9, choices=BatchStatus, default=BatchStatus.OPEN)
    # Cancelling releases the claims, so the batch keeps its own count and total.
    claim_count = models.PositiveIntegerField("claims")
    total_minor_units = models.PositiveBigIntegerField()
    reference = models.CharField("payment reference", max_length=MAX_REFERENCE_LENGTH, blank=True)
    created_at = models.DateTimeField("created", default=timezone.now)
    created_by = models.ForeignKey(Employee, models.PROTECT, related_name="+")
    closed_at = models.DateTimeField("closed", null=True)
    closed_by = models.ForeignKey(Employee, models.PROTECT, null=True, related_name="+")

    class Meta:
        verbose_name_plural = "reimbursement batches"
        constraints = (
            models.CheckConstraint(
                condition=~Q(status=BatchStatus.PAID, reference=""), name="paid_batch_has_reference"
            ),
        )

    def __str__(self) -> str:
        return f"Batch {self.id}"


class ClaimKind(models.TextChoices):
    EXPENSE = "expense"
    MILEAGE = "mileage"


class ClaimStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    REIMBURSED = "reimbursed"


class Claim(Record):
    employee = models.ForeignKey(Employee, models.PROTECT, related_name="claims")
    kind = models.CharField(max_length=7, choices=ClaimKind)
    status = models.CharField(max_length=10, choices=ClaimStatus, default=ClaimStatus.DRAFT)
    category = models.ForeignKey(ClaimCategory, models.PROTECT, null=True, related_name="claims")
    date = models.DateField(default=timezone.localdate)
    amount_minor_units = models.PositiveBigIntegerField(default=0)
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)
    from_place = models.CharField("from", max_length=MAX_PLACE_LENGTH, blank=True)
    to_place = models.CharField("to", max_length=MAX_PLACE_LENGTH, blank=True)
    distance_km = models.DecimalField("distance in km", max_digits=7, decimal_places=2, null=True)
    rate_minor_units = models.PositiveIntegerField(null=True)
    submitted_at = models.DateTimeField("submitted", null=True)
    decided_at = models.DateTimeField("decided", null=True)
    batch = models.ForeignKey(ReimbursementBatch, models.PROTECT, null=True, related_name="claims")

    class Meta:
        indexes = (
            models.Index(fields=("employee", "-date", "-created_at"), name="claim_employee_date"),
            models.Index(fields=("status", "submitted_at"), name="claim_status_submitted_at"),
            models.Index(fields=("-decided_at",), name="claim_decided_at"),
            models.Index(
                fields=("decided_at", "id"),
                condition=Q(status=ClaimStatus.APPROVED, batch__isnull=True),
                name="claim_to_reimburse",
            ),
            models.Index(
                fields=("employee",),
                condition=Q(status=ClaimStatus.SUBMITTED),
                name="claim_owner_waiting",
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=Q(status=ClaimStatus.DRAFT)
                | Q(
                    kind=ClaimKind.EXPENSE,
                    category__isnull=False,
                    amount_minor_units__range=(1, MAX_EXPENSE_MINOR_UNITS),
                )
                | Q(
                    kind=ClaimKind.MILEAGE,
                    rate_minor_units__isnull=False,
                    distance_km__isnull=False,
                    distance_km__gt=0,
                    distance_km__lte=MAX_DISTANCE_KM,
                ),
                name="submitted_claim_is_within_limits",
            ),
            models.CheckConstraint(
                condition=Q(batch__isnull=True)
                | Q(status__in=(ClaimStatus.APPROVED, ClaimStatus.REIMBURSED)),
                name="batched_claim_is_approved",
            ),
        )

    def __str__(self) -> str:
        return self.title

    @property
    def title(self) -> str:
        if self.kind == ClaimKind.MILEAGE:
            return " → ".join(filter(None, (self.from_place, self.to_place)))
        return self.description


class ClaimReceipt(models.Model):
    """Rows are inserted in the order in which the owner attached the files."""

    claim = models.ForeignKey(Claim, models.CASCADE, related_name="receipts")
    file = models.ForeignKey(MediaFile, models.PROTECT, related_name="claim_receipts")

    class Meta:
        ordering = ("id",)
        constraints = (
            models.UniqueConstraint(fields=("claim", "file"), name="unique_claim_receipt"),
        )

    def __str__(self) -> str:
        return self.file.name


class ClaimStatusChange(models.Model):
    claim = models.ForeignKey(Claim, models.CASCADE, related_name="history")
    status = models.CharField(max_length=10, choices=ClaimStatus)
    at = models.DateTimeField(default=timezone.now)
    by = models.ForeignKey(Employee, models.PROTECT, related_name="+")
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)

    class Meta:
        ordering = ("id",)
        constraints = (
            # A second reimbursement or decision fails here even if a service forgets its lock.
            models.UniqueConstraint(fields=("claim", "status"), name="unique_claim_status_change"),
            models.UniqueConstraint(
                fields=("claim",),
                condition=Q(status__in=(ClaimStatus.APPROVED, ClaimStatus.REJECTED)),
                name="single_claim_decision",
            ),
        )

    def __str__(self) -> str:
        return self.get_status_display()
