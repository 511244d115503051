from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from rakan.accounts.serializers import ColleagueSerializer
from rakan.calendar.models import COUNTRY_CODE
from rakan.core.serializers import CalendarDateField, LocalizedTextSerializer, Serializer
from rakan.leave.models import CHARGED_STATUSES
from rakan.leave.serializers import HolidaySerializer


@extend_schema_field(str)
class MonthField(CalendarDateField):
    """`YYYY-MM` in a query, the month's first date in Python."""

    input_formats = ("%Y-%m",)


class CalendarQuerySerializer(Serializer):
    month = MonthField(help_text="YYYY-MM")


class CompanyEventSerializer(Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    date = serializers.DateField()
    all_day = serializers.BooleanField()
    start_time = serializers.TimeField(allow_null=True)
    end_time = serializers.TimeField(allow_null=True)
    location = serializers.CharField()
    description = serializers.CharField()


class PublicHolidaySerializer(HolidaySerializer):
    name = serializers.CharField(source="names.en")
    local_name = serializers.CharField(source="names.ms")
    country_code = serializers.SerializerMethodField()

    def get_country_code(self, holiday: object) -> str:
        return COUNTRY_CODE


class BirthdaySerializer(Serializer):
    employee = ColleagueSerializer()
    month = serializers.IntegerField()
    day = serializers.IntegerField()


class CalendarLeaveSerializer(Serializer):
    date = serializers.DateField()
    portion = serializers.ChoiceField(["full", "am", "pm"])
    request_id = serializers.UUIDField(source="request.id")
    status = serializers.ChoiceField(CHARGED_STATUSES, source="request.status")
    days = serializers.FloatField(source="request.days", help_text="Of the whole request.")
    type_names = LocalizedTextSerializer(source="request.leave_type.names")


class CalendarMonthSerializer(Serializer):
    events = CompanyEventSerializer(many=True)
    holidays = PublicHolidaySerializer(many=True)
    birthdays = BirthdaySerializer(many=True)
    leave = CalendarLeaveSerializer(many=True)
