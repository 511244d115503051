from collections.abc import Callable
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.approvals.serializers import DecisionSerializer
from rakan.claims import drafts, selectors, serializers, services
from rakan.claims.details import get_claim_detail
from rakan.claims.mileage import apply_current_mileage_rate
from rakan.claims.models import ClaimStatus
from rakan.core.pagination import create_page_schema, fetch_page
from rakan.core.serializers import parse_body, parse_query

CREATION_RESPONSES = {200: serializers.ClaimSerializer, 201: serializers.ClaimSerializer}


def create_claim_response(request: Request, claim_id: UUID, *, is_new: bool = False) -> Response:
    detail = get_claim_detail(viewer=get_employee(request), claim_id=claim_id)
    return Response(
        serializers.ClaimSerializer(detail).data,
        status=status.HTTP_201_CREATED if is_new else status.HTTP_200_OK,
    )


class ClaimListView(APIView):
    @extend_schema(
        operation_id="list_claims",
        parameters=[serializers.ClaimQuerySerializer],
        responses=create_page_schema(serializers.ClaimListItemSerializer),
    )
    def get(self, request: Request) -> Response:
        """The caller's own claims, latest date first."""
        query = parse_query(serializers.ClaimQuerySerializer, request)
        claims, next_cursor = fetch_page(
            request,
            selectors.list_own_claims(employee=get_employee(request), status=query.get("status")),
            ordering=("-date", "-created_at"),
        )
        apply_current_mileage_rate(claims)
        results = serializers.ClaimListItemSerializer(claims, many=True).data
        return Response({"results": results, "next_cursor": next_cursor})

    @extend_schema(
        operation_id="create_claim",
        request=serializers.NewClaimSerializer,
        responses=CREATION_RESPONSES,
    )
    def post(self, request: Request) -> Response:
        """Create a draft."""
        claim, is_new = drafts.create_draft(
            employee=get_employee(request), **parse_body(serializers.NewClaimSerializer, request)
        )
        return create_claim_response(request, claim.id, is_new=is_new)


class ClaimTotalsView(APIView):
    @extend_schema(operation_id="get_claim_totals", responses=serializers.OwnClaimTotalsSerializer)
    def get(self, request: Request) -> Response:
        claims = selectors.list_unpaid_claims(employee=get_employee(request))
        totals = {
            "submitted": selectors.compute_claim_total(claims.filter(status=ClaimStatus.SUBMITTED)),
            "approved": selectors.compute_claim_total(claims.filter(status=ClaimStatus.APPROVED)),
        }
        return Response(serializers.OwnClaimTotalsSerializer(totals).data)


class RecentTripListView(APIView):
    @extend_schema(
        operation_id="list_recent_trips", responses=serializers.TripSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        trips = selectors.list_recent_trips(employee=get_employee(request))
        return Response(serializers.TripSerializer(trips, many=True).data)


class ClaimView(APIView):
    @extend_schema(operation_id="get_claim", responses=serializers.ClaimSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return create_claim_response(request, id)

    @extend_schema(
        operation_id="update_claim",
        request=serializers.ClaimChangesSerializer,
        responses=serializers.ClaimSerializer,
    )
    def patch(self, request: Request, id: UUID) -> Response:
        changes = parse_body(serializers.ClaimChangesSerializer, request)
        drafts.update_draft(actor=get_employee(request), claim_id=id, **changes)
        return create_claim_response(request, id)

    @extend_schema(operation_id="delete_claim", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        drafts.delete_draft(actor=get_employee(request), claim_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ClaimCopyView(APIView):
    @extend_schema(
        operation_id="copy_claim",
        request=serializers.ClaimIdSerializer,
        responses=CREATION_RESPONSES,
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Copy a rejected claim and its receipts to a new draft."""
        claim, is_new = drafts.copy_rejected_claim(
            actor=get_employee(request),
            source_id=id,
            **parse_body(serializers.ClaimIdSerializer, request),
        )
        return create_claim_response(request, claim.id, is_new=is_new)


def create_transition_view(transition: Callable[..., None]) -> type[APIView]:
    """Serve one of the state machine's functions; its name is the operation id."""

    class ClaimTransitionView(APIView):
        @extend_schema(
            operation_id=transition.__name__,
            request=DecisionSerializer,
            responses=serializers.ClaimSerializer,
        )
        def post(self, request: Request, id: UUID) -> Response:
            note = parse_body(DecisionSerializer, request)["note"]
            transition(actor=get_employee(request), claim_id=id, note=note)
            return create_claim_response(request, id)

    return ClaimTransitionView


ClaimSubmissionView = create_transition_view(services.submit_claim)
ClaimApprovalView = create_transition_view(services.approve_claim)
ClaimRejectionView = create_transition_view(services.reject_claim)
ClaimReimbursementView = create_transition_view(services.reimburse_claim)
