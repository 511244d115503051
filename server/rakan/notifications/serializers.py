from rest_framework import serializers

from rakan.core.serializers import Serializer
from rakan.notifications.models import NotificationKind, Platform
from rakan.realtime.targets import TargetType


class NotificationSerializer(Serializer):
    id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField(allow_null=True)
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class DeviceTokenSerializer(Serializer):
    platform = serializers.ChoiceField(Platform.choices)
    # An APNs token becomes part of a URL path.
    token = serializers.RegexField(r"^[A-Za-z0-9_:-]+$", max_length=1024)
