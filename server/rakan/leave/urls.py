from django.urls import path

from rakan.leave import views

urlpatterns = [
    path("leave-types", views.LeaveTypeListView.as_view()),
    path("leave-balances", views.LeaveBalanceListView.as_view()),
    path("leave-requests", views.LeaveRequestListView.as_view()),
    path("leave-requests/preview", views.LeavePreviewView.as_view()),
    path("leave-requests/<uuid:id>", views.LeaveRequestView.as_view()),
    path("leave-requests/<uuid:id>/approve", views.LeaveApprovalView.as_view()),
    path("leave-requests/<uuid:id>/reject", views.LeaveRejectionView.as_view()),
    path("leave-requests/<uuid:id>/cancel", views.LeaveCancellationView.as_view()),
    path("approvals/leave-requests", views.LeaveApprovalListView.as_view()),
]
