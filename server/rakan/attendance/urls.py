from django.urls import path

from rakan.attendance import correction_views, team_views, views
from rakan.attendance.admin import roster_pages, timesheet_pages
from rakan.core.admin import backoffice_view

urlpatterns = [
    path("clock-events", views.ClockEventListView.as_view()),
    path("clock-events/<uuid:id>", views.ClockEventDetailView.as_view()),
    path("clock-events/<uuid:id>/review", views.ClockEventReviewView.as_view()),
    path("shifts", views.ShiftListView.as_view()),
    path("attendance/days", views.AttendanceDayListView.as_view()),
    path("attendance/daily-log", views.DailyLogView.as_view()),
    path("attendance/team", team_views.TeamMemberListView.as_view()),
    path("attendance/team/counts", team_views.TeamCountsView.as_view()),
    path("attendance/team/departments", team_views.TeamDepartmentListView.as_view()),
    path("attendance/flagged-events", views.FlaggedEventListView.as_view()),
    path("attendance-corrections", correction_views.CorrectionListView.as_view()),
    path("attendance-corrections/preview", correction_views.CorrectionPreviewView.as_view()),
    path("attendance-corrections/<uuid:id>", correction_views.CorrectionDetailView.as_view()),
    path(
        "attendance-corrections/<uuid:id>/approve", correction_views.CorrectionApproveView.as_view()
    ),
    path(
        "attendance-corrections/<uuid:id>/reject", correction_views.CorrectionRejectView.as_view()
    ),
    path(
        "attendance-corrections/<uuid:id>/cancel", correction_views.CorrectionCancelView.as_view()
    ),
    path("approvals/attendance-corrections", correction_views.CorrectionApprovalListView.as_view()),
    path("admin/roster/", backoffice_view(roster_pages.show_roster), name="roster"),
    path(
        "admin/roster/pattern/", backoffice_view(roster_pages.assign_pattern), name="roster-pattern"
    ),
    path("admin/roster/copy/", backoffice_view(roster_pages.copy_week), name="roster-copy"),
    path("admin/roster/clear/", backoffice_view(roster_pages.clear_period), name="roster-clear"),
    path("admin/timesheet/", backoffice_view(timesheet_pages.show_timesheet), name="timesheet"),
    path(
        "admin/timesheet/open-items/",
        backoffice_view(timesheet_pages.show_open_items),
        name="timesheet-open-items",
    ),
    path(
        "admin/timesheet/download/",
        backoffice_view(timesheet_pages.download_timesheet),
        name="timesheet-download",
    ),
]
