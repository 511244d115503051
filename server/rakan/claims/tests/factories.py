from datetime import date
from decimal import Decimal

import factory
from django.utils import timezone

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.claims.models import Claim, ClaimKind, ClaimReceipt, ClaimStatus
from rakan.company.tests.factories import ClaimCategoryFactory
from rakan.media.models import FilePurpose
from rakan.media.tests.factories import MediaFileFactory

HISTORY_BY_STATUS = {
    "draft": ["draft"],
    "submitted": ["draft", "submitted"],
    "approved": ["draft", "submitted", "approved"],
    "rejected": ["draft", "submitted", "rejected"],
    "reimbursed": ["draft", "submitted", "approved", "reimbursed"],
}


class ClaimFactory(factory.django.DjangoModelFactory):
    """A complete expense claim, with the history that leads to its `status`."""

    class Meta:
        model = Claim
        skip_postgeneration_save = True

    employee = factory.SubFactory(EmployeeFactory)
    kind = ClaimKind.EXPENSE
    status = ClaimStatus.SUBMITTED
    category = factory.SubFactory(ClaimCategoryFactory)
    date = date(2025, 3, 12)
    amount_minor_units = factory.Sequence(lambda index: 1000 + index)
    description = "Client lunch"
    submitted_at = factory.LazyAttribute(
        lambda claim: None if claim.status == "draft" else timezone.now()
    )
    decided_at = factory.LazyAttribute(
        lambda claim: None if claim.status in ("draft", "submitted") else timezone.now()
    )

    @factory.post_generation
    def receipt_count(self, create, count, **file_fields):
        default_count = 1 if self.kind == ClaimKind.EXPENSE else 0
        for _ in range(default_count if count is None else count):
            file = MediaFileFactory(
                uploader=self.employee, purpose=FilePurpose.RECEIPT, **file_fields
            )
            ClaimReceipt.objects.create(claim=self, file=file)

    @factory.post_generation
    def create_history(self, create, extracted):
        for status in HISTORY_BY_STATUS[self.status]:
            is_owner_step = status in ("draft", "submitted")
            actor = self.employee if is_owner_step else self.employee.manager or self.employee
            self.history.create(status=status, by=actor)


class MileageClaimFactory(ClaimFactory):
    kind = ClaimKind.MILEAGE
    category = None
    from_place = "HQ"
    to_place = "Seremban"
    distance_km = Decimal(125)
    rate_minor_units = 60
    amount_minor_units = 7500
    description = "Stock count"
