from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.serializers import ColleagueSerializer
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_body
from rakan.moments import selectors, serializers, services


def create_post_response(request: Request, post_id: UUID, *, is_created: bool = False) -> Response:
    post = selectors.get_post(viewer=get_employee(request), post_id=post_id)
    return Response(
        serializers.PostSerializer(post).data,
        status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
    )


class PostListView(APIView):
    @extend_schema(
        operation_id="list_posts",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(serializers.PostSerializer),
    )
    def get(self, request: Request) -> Response:
        posts = selectors.list_posts(viewer=get_employee(request))
        return create_page_response(request, posts, serializers.PostSerializer)

    @extend_schema(
        operation_id="create_post",
        request=serializers.NewPostSerializer,
        responses={200: serializers.PostSerializer, 201: serializers.PostSerializer},
    )
    def post(self, request: Request) -> Response:
        post, is_created = services.create_post(
            author=get_employee(request), **parse_body(serializers.NewPostSerializer, request)
        )
        return create_post_response(request, post.id, is_created=is_created)


class PostDetailView(APIView):
    @extend_schema(operation_id="get_post", responses=serializers.PostSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return create_post_response(request, id)

    @extend_schema(operation_id="delete_post", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_post(employee=get_employee(request), post_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LikeView(APIView):
    @extend_schema(operation_id="like_post", request=None, responses=serializers.PostSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        services.like_post(employee=get_employee(request), post_id=id)
        return create_post_response(request, id)

    @extend_schema(operation_id="unlike_post", responses={200: serializers.PostSerializer})
    def delete(self, request: Request, id: UUID) -> Response:
        services.unlike_post(employee=get_employee(request), post_id=id)
        return create_post_response(request, id)


class LikerListView(APIView):
    @extend_schema(
        operation_id="list_post_likers",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(ColleagueSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        likers = selectors.list_likers(post_id=id)
        return create_page_response(request, likers, ColleagueSerializer, ordering=("-liked_at",))


class CommentListView(APIView):
    @extend_schema(
        operation_id="list_comments",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(serializers.CommentSerializer),
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Newest first."""
        comments = selectors.list_comments(post_id=id)
        return create_page_response(request, comments, serializers.CommentSerializer)

    @extend_schema(
        operation_id="create_comment",
        request=serializers.NewCommentSerializer,
        responses={200: serializers.CommentSerializer, 201: serializers.CommentSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        fields = parse_body(serializers.NewCommentSerializer, request)
        comment, is_created = services.create_comment(
            author=get_employee(request), post_id=id, **fields
        )
        return Response(
            serializers.CommentSerializer(comment).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class CommentDetailView(APIView):
    @extend_schema(operation_id="delete_comment", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.delete_comment(employee=get_employee(request), comment_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)
