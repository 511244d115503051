from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.announcements.permissions import IsAdminOrReadOnly
from rakan.core.serializers import Serializer, parse_query
from rakan.handbook.models import Document
from rakan.handbook.selectors import search_documents
from rakan.media.serializers import MediaUrlField


class DocumentQuerySerializer(Serializer):
    search = serializers.CharField(default="", allow_blank=True, max_length=100)
    category = serializers.CharField(default="", allow_blank=True, max_length=100)


class BaseDocumentSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    category = serializers.CharField()
    file_url = MediaUrlField(source="file_id", allow_null=True)
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()


class DocumentListItemSerializer(BaseDocumentSerializer):
    snippet = serializers.CharField(help_text="The text around the first match of `search`.")


class DocumentSerializer(BaseDocumentSerializer):
    body_md = serializers.CharField(help_text="Empty for a PDF.")
    image_urls = serializers.SerializerMethodField()

    def get_image_urls(self, document: Document) -> list[str]:
        return [image.url for image in document.images.all()]


class DocumentListView(APIView):
    permission_classes = (IsAdminOrReadOnly,)

    @extend_schema(
        operation_id="list_documents",
        parameters=[DocumentQuerySerializer],
        responses=DocumentListItemSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        matches = search_documents(**parse_query(DocumentQuerySerializer, request))
        items = [{**vars(document), "snippet": snippet} for document, snippet in matches]
        return Response(DocumentListItemSerializer(items, many=True).data)


class DocumentView(APIView):
    permission_classes = (IsAdminOrReadOnly,)

    @extend_schema(operation_id="get_document", responses=DocumentSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        document = get_object_or_404(Document.objects.defer("plain_text"), id=id)
        return Response(DocumentSerializer(document).data)
