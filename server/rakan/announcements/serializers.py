from rest_framework import serializers

from rakan.accounts.serializers import ColleagueSerializer
from rakan.announcements.models import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from rakan.core.serializers import Serializer


class AnnouncementHeadlineSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    published_at = serializers.DateTimeField()
    author_dept = serializers.CharField()
    is_read = serializers.BooleanField()


class AnnouncementListItemSerializer(AnnouncementHeadlineSerializer):
    author_id = serializers.UUIDField()
    author_dept = serializers.CharField(source="author.dept")
    excerpt = serializers.CharField()


class AnnouncementSerializer(AnnouncementListItemSerializer):
    author = ColleagueSerializer()
    body_md = serializers.CharField()


class NewAnnouncementSerializer(Serializer):
    id = serializers.UUIDField(source="announcement_id", required=False)
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    body_md = serializers.CharField(max_length=MAX_BODY_LENGTH)
