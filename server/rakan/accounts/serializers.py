from rest_framework import serializers

from rakan.accounts.models import Employee, Role, Theme
from rakan.company.selectors import get_utc_offset_minutes
from rakan.core.localization import Locale
from rakan.core.pagination import PageQuerySerializer
from rakan.core.serializers import Serializer

MAX_PASSWORD_LENGTH = 256


def create_password_field() -> serializers.CharField:
    return serializers.CharField(trim_whitespace=False, max_length=MAX_PASSWORD_LENGTH)


class ColleagueSerializer(Serializer):
    """The only fields of an employee that another employee receives."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    dept = serializers.CharField()
    photo_url = serializers.CharField(allow_null=True)


class ColleagueQuerySerializer(PageQuerySerializer):
    search = serializers.CharField(default="", allow_blank=True, max_length=100)


class SessionEmployeeSerializer(ColleagueSerializer):
    """What the app keeps about the signed-in employee. Reads no related row."""

    email = serializers.CharField()
    preferred_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    locale = serializers.ChoiceField(Locale.choices)
    theme = serializers.ChoiceField(Theme.choices)
    must_change_password = serializers.BooleanField()
    utc_offset_minutes = serializers.SerializerMethodField()

    def get_utc_offset_minutes(self, employee: Employee) -> int:
        return get_utc_offset_minutes()


class CredentialsSerializer(Serializer):
    email = serializers.CharField(max_length=254)
    password = create_password_field()


class TokenPairSerializer(Serializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SignInResultSerializer(TokenPairSerializer):
    employee = SessionEmployeeSerializer()


class TokenRefreshSerializer(Serializer):
    refresh_token = serializers.CharField()


class ForgotPasswordSerializer(Serializer):
    email = serializers.EmailField()


class PasswordChangeSerializer(Serializer):
    current_password = create_password_field()
    new_password = create_password_field()
