"""The sidebar, arranged by HR's tasks."""

from typing import Any

from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone

# {section title: [(page title, Material Symbols icon, URL name)]}
SECTIONS = {
    "": [("Dashboard", "space_dashboard", "admin:index")],
    "People": [
        ("Employees", "group", "admin:accounts_employee_changelist"),
        ("Import spreadsheets", "upload_file", "imports"),
    ],
    "Attendance": [
        ("Roster", "calendar_view_week", "roster"),
        ("Shifts", "schedule", "admin:attendance_shift_changelist"),
        ("Clock events", "pin_drop", "admin:attendance_clockevent_changelist"),
        ("Corrections", "edit_calendar", "admin:attendance_attendancecorrection_changelist"),
        ("Timesheet", "table_chart", "timesheet"),
    ],
    "Leave": [
        ("Leave requests", "beach_access", "admin:leave_leaverequest_changelist"),
        ("Leave balances", "donut_small", "admin:leave_leavebalance_changelist"),
    ],
    "Pay and claims": [
        ("Pay run", "payments", "pay-run"),
        ("Payslips", "request_quote", "admin:payslips_payslip_changelist"),
        ("Claims", "receipt_long", "admin:claims_claim_changelist"),
        ("Reimbursement batches", "account_balance", "admin:claims_reimbursementbatch_changelist"),
    ],
    "Company news": [
        ("Announcements", "campaign", "admin:announcements_announcement_changelist"),
        ("Handbook", "menu_book", "admin:handbook_document_changelist"),
        ("Company events", "event", "admin:calendar_companyevent_changelist"),
    ],
    "Settings": [
        ("Company", "apartment", "admin:company_companysettings_changelist"),
        ("Sites", "location_on", "admin:company_site_changelist"),
        ("Public holidays", "celebration", "admin:company_publicholiday_changelist"),
        ("Leave types", "tune", "admin:leave_leavetype_changelist"),
        ("Claim categories", "category", "admin:company_claimcategory_changelist"),
        ("Audit trail", "history", "audit-trail"),
    ],
}


def build_link(url_name: str) -> str:
    # Unfiltered, the holidays would open on the oldest year.
    is_holiday_list = url_name == "admin:company_publicholiday_changelist"
    query = {"date__year": timezone.localdate().year} if is_holiday_list else None
    return reverse(url_name, query=query)


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    return [
        {
            "title": section_title,
            "items": [
                {"title": title, "icon": icon, "link": build_link(url_name)}
                for title, icon, url_name in pages
            ],
        }
        for section_title, pages in SECTIONS.items()
    ]
