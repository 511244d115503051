from rest_framework import serializers

from rakan.core.pagination import PageQuerySerializer
from rakan.core.serializers import Serializer


class DecisionSerializer(Serializer):
    note = serializers.CharField(default="", allow_blank=True, max_length=500)


class ApprovalQuerySerializer(PageQuerySerializer):
    state = serializers.ChoiceField(["waiting", "decided"], default="waiting")
    scope = serializers.ChoiceField(
        ["routed", "all"],
        default="routed",
        help_text="`all` adds the requests that an admin may decide in a manager's absence.",
    )
