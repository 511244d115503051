import phonenumbers
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.models import Theme
from rakan.accounts.phone_numbers import DEFAULT_REGION
from rakan.accounts.serializers import ColleagueSerializer, SessionEmployeeSerializer
from rakan.core.localization import Locale
from rakan.core.serializers import Serializer, parse_body
from rakan.home.profile_services import update_profile
from rakan.media.serializers import MediaUrlField


class FormattedPhoneField(serializers.CharField):
    """Shows a stored E.164 number as "+60 12-345 6789"."""

    def to_representation(self, value: str) -> str:
        if not value:
            return ""
        number = phonenumbers.parse(value, DEFAULT_REGION)
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


class ProfileSerializer(SessionEmployeeSerializer):
    employee_number = serializers.CharField()
    phone = serializers.CharField()
    formatted_phone = FormattedPhoneField(source="phone")
    emergency_contact_name = serializers.CharField()
    emergency_contact_phone = serializers.CharField()
    formatted_emergency_contact_phone = FormattedPhoneField(source="emergency_contact_phone")
    manager_id = serializers.UUIDField(allow_null=True)
    manager = ColleagueSerializer(allow_null=True)
    site_name = serializers.CharField(source="site.name", allow_null=True)
    join_date = serializers.DateField(allow_null=True)
    birthday = serializers.DateField(allow_null=True)
    biometric_enabled = serializers.BooleanField()
    active = serializers.BooleanField(source="is_active")


class ProfileChangesSerializer(Serializer):
    """The fields that an employee may change. Any other field in the request is ignored."""

    preferred_name = serializers.CharField(required=False, allow_blank=True, max_length=40)
    phone = serializers.CharField(required=False, allow_blank=True, max_length=30)
    emergency_contact_name = serializers.CharField(required=False, allow_blank=True, max_length=120)
    emergency_contact_phone = serializers.CharField(required=False, allow_blank=True, max_length=30)
    photo_url = MediaUrlField(source="photo_id", required=False, allow_null=True)
    locale = serializers.ChoiceField(Locale.choices, required=False)
    theme = serializers.ChoiceField(Theme.choices, required=False)
    biometric_enabled = serializers.BooleanField(required=False)


class ProfileView(APIView):
    @extend_schema(operation_id="get_profile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_employee(request)).data)

    @extend_schema(
        operation_id="update_profile", request=ProfileChangesSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        employee = update_profile(
            employee=get_employee(request), changes=parse_body(ProfileChangesSerializer, request)
        )
        return Response(ProfileSerializer(employee).data)
