from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rakan.core.serializers import Serializer
from rakan.media.models import FileKind


@extend_schema_field(str)
class MediaUrlField(serializers.Field[UUID, str, str, Any]):
    """A file id in Python, `/media/<id>` in JSON."""

    def to_representation(self, value: UUID) -> str:
        return f"/media/{value}"

    def to_internal_value(self, data: str) -> UUID:
        try:
            return UUID(str(data).removeprefix("/media/"))
        except ValueError:
            raise serializers.ValidationError("Expected /media/<id>", "file_not_found") from None


class MediaFileSerializer(Serializer):
    url = serializers.CharField()
    thumbnail_url = serializers.CharField(allow_null=True)
    kind = serializers.ChoiceField(FileKind.choices)
    name = serializers.CharField()
    content_type = serializers.CharField()
    size_bytes = serializers.IntegerField()
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
