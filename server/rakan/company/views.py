from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.company.models import ClaimCategory
from rakan.company.selectors import get_company_settings, get_utc_offset_minutes
from rakan.company.serializers import CompanySerializer


class CompanyView(APIView):
    @extend_schema(operation_id="get_company", responses=CompanySerializer)
    def get(self, request: Request) -> Response:
        company_settings = get_company_settings()
        company = {
            "name": company_settings.name,
            "utc_offset_minutes": get_utc_offset_minutes(),
            "mileage_rate": company_settings.mileage_rate_minor_units,
            "claim_categories": ClaimCategory.objects.filter(is_active=True),
        }
        return Response(CompanySerializer(company).data)
