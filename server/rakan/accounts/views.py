from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts import passwords, serializers, sessions
from rakan.accounts.authentication import get_device_session, get_employee
from rakan.accounts.selectors import search_colleagues
from rakan.core.pagination import create_page_response, create_page_schema
from rakan.core.serializers import parse_body, parse_query
from rakan.core.views import PublicView


class SignInView(PublicView):
    @extend_schema(
        operation_id="sign_in",
        request=serializers.CredentialsSerializer,
        responses=serializers.SignInResultSerializer,
    )
    def post(self, request: Request) -> Response:
        credentials = parse_body(serializers.CredentialsSerializer, request)
        # django-axes marks a lockout on Django's own request object, where its middleware reads it.
        device_session = sessions.sign_in(request._request, **credentials)
        result = {
            **asdict(sessions.issue_tokens(device_session)),
            "employee": device_session.employee,
        }
        return Response(serializers.SignInResultSerializer(result).data)


class TokenRefreshView(PublicView):
    @extend_schema(
        operation_id="refresh_tokens",
        request=serializers.TokenRefreshSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        tokens = sessions.refresh_tokens(**parse_body(serializers.TokenRefreshSerializer, request))
        return Response(serializers.TokenPairSerializer(tokens).data)


class SignOutView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="sign_out", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        sessions.sign_out(device_session=get_device_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ForgotPasswordView(PublicView):
    @extend_schema(
        operation_id="request_password_reset",
        request=serializers.ForgotPasswordSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        passwords.request_password_reset(
            **parse_body(serializers.ForgotPasswordSerializer, request)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordChangeView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(
        operation_id="change_password",
        request=serializers.PasswordChangeSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        passwords.change_password(
            request._request,
            device_session=get_device_session(request),
            **parse_body(serializers.PasswordChangeSerializer, request),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class ColleagueListView(APIView):
    @extend_schema(
        operation_id="list_colleagues",
        parameters=[serializers.ColleagueQuerySerializer],
        responses=create_page_schema(serializers.ColleagueSerializer),
    )
    def get(self, request: Request) -> Response:
        query = parse_query(serializers.ColleagueQuerySerializer, request)
        colleagues = search_colleagues(viewer=get_employee(request), search=query["search"])
        return create_page_response(
            request, colleagues, serializers.ColleagueSerializer, ordering=("name", "id")
        )
