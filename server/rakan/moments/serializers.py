from rest_framework import serializers

from rakan.accounts.serializers import ColleagueSerializer
from rakan.core.serializers import Serializer
from rakan.media.serializers import MediaFileSerializer, MediaUrlField
from rakan.moments.models import MAX_COMMENT_LENGTH, MAX_POST_LENGTH, MAX_POST_PHOTO_COUNT


class PostSerializer(Serializer):
    id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author = ColleagueSerializer()
    text = serializers.CharField()
    photo_urls = serializers.ListField(source="photo_ids", child=MediaUrlField())
    photos = MediaFileSerializer(source="photo_files", many=True)
    like_count = serializers.IntegerField()
    is_liked = serializers.BooleanField()
    comment_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class NewPostSerializer(Serializer):
    """A post needs text, a photo or both."""

    id = serializers.UUIDField(source="post_id", required=False)
    text = serializers.CharField(required=False, allow_blank=True, max_length=MAX_POST_LENGTH)
    photo_urls = serializers.ListField(
        source="photo_ids", child=MediaUrlField(), required=False, max_length=MAX_POST_PHOTO_COUNT
    )


class CommentSerializer(Serializer):
    id = serializers.UUIDField()
    post_id = serializers.UUIDField()
    author_id = serializers.UUIDField()
    author = ColleagueSerializer()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class NewCommentSerializer(Serializer):
    id = serializers.UUIDField(source="comment_id", required=False)
    text = serializers.CharField(max_length=MAX_COMMENT_LENGTH)
