from django.urls import path

from rakan.claims import batch_pages, claim_pages, review_views, views
from rakan.core.admin import backoffice_view

urlpatterns = [
    path("claims", views.ClaimListView.as_view()),
    path("claims/totals", views.ClaimTotalsView.as_view()),
    path("claims/recent-trips", views.RecentTripListView.as_view()),
    path("claims/<uuid:id>", views.ClaimView.as_view()),
    path("claims/<uuid:id>/copy", views.ClaimCopyView.as_view()),
    path("claims/<uuid:id>/submit", views.ClaimSubmissionView.as_view()),
    path("claims/<uuid:id>/approve", views.ClaimApprovalView.as_view()),
    path("claims/<uuid:id>/reject", views.ClaimRejectionView.as_view()),
    path("claims/<uuid:id>/reimburse", views.ClaimReimbursementView.as_view()),
    path("approvals/claims", review_views.ClaimApprovalListView.as_view()),
    path("approvals/reimbursements", review_views.ReimbursementListView.as_view()),
    path("approvals/reimbursements/totals", review_views.ReimbursementTotalsView.as_view()),
    path(
        "admin/claims/claim/<uuid:claim_id>/approve/",
        backoffice_view(claim_pages.confirm_approval),
        name="claim-approve",
    ),
    path(
        "admin/claims/claim/<uuid:claim_id>/reject/",
        backoffice_view(claim_pages.confirm_rejection),
        name="claim-reject",
    ),
    path(
        "admin/claims/claim/<uuid:claim_id>/reimburse/",
        backoffice_view(claim_pages.confirm_reimbursement),
        name="claim-reimburse",
    ),
    path(
        "admin/claims/batches/new/",
        backoffice_view(batch_pages.confirm_batch_of_all_claims),
        name="batch-create",
    ),
    path(
        "admin/claims/batches/<int:batch_id>/pay/",
        backoffice_view(batch_pages.confirm_payment),
        name="batch-pay",
    ),
    path(
        "admin/claims/batches/<int:batch_id>/cancel/",
        backoffice_view(batch_pages.confirm_cancellation),
        name="batch-cancel",
    ),
    path(
        "admin/claims/batches/<int:batch_id>/export/",
        backoffice_view(batch_pages.export_batch),
        name="batch-export",
    ),
]
