from rest_framework import serializers

from rakan.company.models import ClaimCategoryIcon
from rakan.core.serializers import LocalizedTextSerializer, MoneyField, Serializer


class ClaimCategorySerializer(Serializer):
    id = serializers.UUIDField()
    names = LocalizedTextSerializer()
    icon = serializers.ChoiceField(ClaimCategoryIcon.choices)


class CompanySerializer(Serializer):
    name = serializers.CharField()
    utc_offset_minutes = serializers.IntegerField()
    mileage_rate = MoneyField()
    claim_categories = ClaimCategorySerializer(many=True)
