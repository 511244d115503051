"""Other people's claims, for those who decide and pay them."""

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.permissions import require_admin
from rakan.approvals.serializers import ApprovalQuerySerializer
from rakan.claims import selectors
from rakan.claims.duplicates import build_duplicate_flag
from rakan.claims.models import Claim
from rakan.claims.serializers import ClaimReviewItemSerializer, ReimbursementTotalsSerializer
from rakan.core.pagination import PageQuerySerializer, create_page_response, create_page_schema
from rakan.core.serializers import parse_query


def create_review_page_response(
    request: Request, claims: QuerySet[Claim], *, ordering: str
) -> Response:
    claims = claims.select_related("employee", "category").annotate(
        is_possible_duplicate=build_duplicate_flag()
    )
    return create_page_response(
        request, claims, ClaimReviewItemSerializer, ordering=(ordering, "id")
    )


class ClaimApprovalListView(APIView):
    @extend_schema(
        operation_id="list_claim_approvals",
        parameters=[ApprovalQuerySerializer],
        responses=create_page_schema(ClaimReviewItemSerializer),
    )
    def get(self, request: Request) -> Response:
        """Waiting claims, longest wait first, or decided claims, latest decision first."""
        query = parse_query(ApprovalQuerySerializer, request)
        claims = selectors.list_claims_for_approver(
            approver=get_employee(request), state=query["state"], scope=query["scope"]
        )
        ordering = "submitted_at" if query["state"] == "waiting" else "-decided_at"
        return create_review_page_response(request, claims, ordering=ordering)


class ReimbursementListView(APIView):
    @extend_schema(
        operation_id="list_claims_to_reimburse",
        parameters=[PageQuerySerializer],
        responses=create_page_schema(ClaimReviewItemSerializer),
    )
    def get(self, request: Request) -> Response:
        """Approved claims outside any batch, earliest approval first."""
        require_admin(get_employee(request))
        claims = selectors.list_claims_to_reimburse()
        return create_review_page_response(request, claims, ordering="decided_at")


class ReimbursementTotalsView(APIView):
    @extend_schema(operation_id="get_reimbursement_totals", responses=ReimbursementTotalsSerializer)
    def get(self, request: Request) -> Response:
        require_admin(get_employee(request))
        batched_claims = selectors.list_approved_claims().filter(batch__isnull=False)
        totals = {
            "to_reimburse": selectors.compute_claim_total(selectors.list_claims_to_reimburse()),
            "in_open_batches": selectors.compute_claim_total(batched_claims),
        }
        return Response(ReimbursementTotalsSerializer(totals).data)
