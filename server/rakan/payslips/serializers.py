from typing import Any

from rest_framework import serializers

from rakan.company.selectors import get_company_settings
from rakan.core.pagination import PageQuerySerializer
from rakan.core.serializers import SUPPORTED_YEARS, MoneyField, Serializer
from rakan.media.serializers import MediaUrlField
from rakan.payslips.models import Payslip


class PayslipQuerySerializer(PageQuerySerializer):
    year = serializers.IntegerField(
        required=False, min_value=SUPPORTED_YEARS[0], max_value=SUPPORTED_YEARS[-1]
    )


class PayLineSerializer(Serializer):
    # Serializer declares a `label` attribute of its own, so the field is added here.
    def get_fields(self) -> dict[str, Any]:
        return {"label": serializers.CharField(), "amount": MoneyField()}


class PayslipListItemSerializer(Serializer):
    id = serializers.UUIDField()
    employee_id = serializers.UUIDField()
    period = serializers.SerializerMethodField(help_text="YYYY-MM")
    title = serializers.CharField()
    gross = MoneyField(source="gross_minor_units")
    net = MoneyField(source="net_minor_units")
    published_at = serializers.DateTimeField()

    def get_period(self, payslip: Payslip) -> str:
        return f"{payslip.period:%Y-%m}"


class PayslipSerializer(PayslipListItemSerializer):
    earnings = PayLineSerializer(many=True)
    deductions = PayLineSerializer(many=True)
    total_deductions = MoneyField(source="deductions_minor_units")
    pdf_url = MediaUrlField(source="pdf_id", allow_null=True)
    employee_name = serializers.CharField(source="employee.name")
    employee_number = serializers.CharField(source="employee.employee_number")
    dept = serializers.CharField(source="employee.dept")
    company_name = serializers.SerializerMethodField()

    def get_company_name(self, payslip: Payslip) -> str:
        return get_company_settings().name


class PayYearSerializer(Serializer):
    year = serializers.IntegerField()
    gross = MoneyField()
    total_deductions = MoneyField()
    net = MoneyField()
