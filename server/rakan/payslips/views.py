from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.core.pagination import create_page_response, create_page_schema
from rakan.core.serializers import parse_query
from rakan.payslips.selectors import list_published_payslips, list_year_totals
from rakan.payslips.serializers import (
    PayslipListItemSerializer,
    PayslipQuerySerializer,
    PayslipSerializer,
    PayYearSerializer,
)


class PayslipListView(APIView):
    @extend_schema(
        operation_id="list_payslips",
        parameters=[PayslipQuerySerializer],
        responses=create_page_schema(PayslipListItemSerializer),
    )
    def get(self, request: Request) -> Response:
        payslips = list_published_payslips(employee=get_employee(request))
        if year := parse_query(PayslipQuerySerializer, request).get("year"):
            payslips = payslips.filter(period__year=year)
        return create_page_response(
            request,
            payslips.defer("earnings", "deductions"),
            PayslipListItemSerializer,
            ordering=("-period", "title"),
        )


class PayYearListView(APIView):
    @extend_schema(operation_id="list_pay_years", responses=PayYearSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The totals of each calendar year that has a payslip, newest first."""
        year_totals = list_year_totals(employee=get_employee(request))
        return Response(PayYearSerializer(year_totals, many=True).data)


class PayslipView(APIView):
    @extend_schema(operation_id="get_payslip", responses=PayslipSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        payslips = list_published_payslips(employee=get_employee(request))
        return Response(PayslipSerializer(get_object_or_404(payslips, id=id)).data)
