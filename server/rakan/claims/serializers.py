from decimal import Decimal

from rest_framework import serializers

from rakan.accounts.serializers import ColleagueSerializer
from rakan.claims.details import ClaimAction
from rakan.claims.duplicates import DuplicateReason
from rakan.claims.models import MAX_DESCRIPTION_LENGTH, MAX_PLACE_LENGTH, ClaimKind, ClaimStatus
from rakan.company.models import ClaimCategoryIcon
from rakan.core.pagination import PageQuerySerializer
from rakan.core.serializers import (
    CalendarDateField,
    LocalizedTextSerializer,
    MoneyField,
    Serializer,
)
from rakan.media.serializers import MediaFileSerializer, MediaUrlField


class ClaimQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(ClaimStatus.choices, required=False)


class ClaimChangesSerializer(Serializer):
    kind = serializers.ChoiceField(ClaimKind.choices, required=False)
    category = serializers.UUIDField(source="category_id", required=False, allow_null=True)
    date = CalendarDateField(required=False)
    amount = MoneyField(
        source="amount_minor_units", required=False, help_text="Ignored for a mileage claim."
    )
    description = serializers.CharField(
        required=False, allow_blank=True, max_length=MAX_DESCRIPTION_LENGTH
    )
    from_place = serializers.CharField(
        required=False, allow_blank=True, max_length=MAX_PLACE_LENGTH
    )
    to_place = serializers.CharField(required=False, allow_blank=True, max_length=MAX_PLACE_LENGTH)
    distance_km = serializers.DecimalField(
        max_digits=7, decimal_places=2, min_value=Decimal(0), required=False, allow_null=True
    )
    receipt_urls = serializers.ListField(
        source="receipt_ids", child=MediaUrlField(), required=False
    )


class ClaimIdSerializer(Serializer):
    id = serializers.UUIDField(source="claim_id", required=False)


class NewClaimSerializer(ClaimIdSerializer, ClaimChangesSerializer):
    kind = serializers.ChoiceField(ClaimKind.choices)


class ClaimListItemSerializer(Serializer):
    id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    kind = serializers.ChoiceField(ClaimKind.choices)
    status = serializers.ChoiceField(ClaimStatus.choices)
    title = serializers.CharField(help_text="The description, or a mileage claim's route.")
    category = serializers.UUIDField(source="category_id", allow_null=True)
    category_names = LocalizedTextSerializer(source="category.names", allow_null=True)
    category_icon = serializers.ChoiceField(
        ClaimCategoryIcon.choices, source="category.icon", allow_null=True
    )
    date = serializers.DateField()
    amount = MoneyField(source="amount_minor_units")
    description = serializers.CharField()
    from_place = serializers.CharField()
    to_place = serializers.CharField()
    distance_km = serializers.FloatField(allow_null=True)


class ClaimReviewItemSerializer(ClaimListItemSerializer):
    employee = ColleagueSerializer()
    is_possible_duplicate = serializers.BooleanField()


class ClaimStatusChangeSerializer(Serializer):
    status = serializers.ChoiceField(ClaimStatus.choices)
    at = serializers.DateTimeField()
    by_id = serializers.UUIDField()
    by_name = serializers.CharField(source="by.name")
    note = serializers.CharField()


class DuplicateClaimSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    date = serializers.DateField()


class DuplicateWarningSerializer(Serializer):
    reason = serializers.ChoiceField(DuplicateReason.choices)
    claim = DuplicateClaimSerializer(allow_null=True)


class ClaimSerializer(ClaimListItemSerializer):
    """A claim with its receipts and history, and what the caller can do with it."""

    employee = ColleagueSerializer()
    rate_per_km = MoneyField(source="rate_minor_units", allow_null=True)
    submitted_at = serializers.DateTimeField(allow_null=True)
    batch_id = serializers.IntegerField(allow_null=True)
    receipt_urls = serializers.ListField(child=serializers.CharField())
    receipts = MediaFileSerializer(many=True)
    history = ClaimStatusChangeSerializer(many=True)
    approvers = ColleagueSerializer(many=True, help_text="Empty once the claim is decided.")
    duplicate_warnings = DuplicateWarningSerializer(many=True)
    available_action = serializers.ChoiceField(ClaimAction.choices, allow_null=True)


class ClaimTotalSerializer(Serializer):
    claim_count = serializers.IntegerField()
    amount = MoneyField(source="amount_minor_units")


class OwnClaimTotalsSerializer(Serializer):
    submitted = ClaimTotalSerializer()
    approved = ClaimTotalSerializer()


class ReimbursementTotalsSerializer(Serializer):
    to_reimburse = ClaimTotalSerializer()
    in_open_batches = ClaimTotalSerializer()


class TripSerializer(Serializer):
    from_place = serializers.CharField()
    to_place = serializers.CharField()
    distance_km = serializers.FloatField()
    description = serializers.CharField()
