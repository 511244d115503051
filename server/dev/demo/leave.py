import math
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal

from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image, ImageDraw, ImageFont

from dev.demo.people import DemoCompany
from dev.demo.receipts import INK_COLOR, PAPER_COLOR, photograph_paper
from rakan.accounts.models import Employee, Role
from rakan.accounts.working_days import is_working_day
from rakan.approvals.routing import list_approvers
from rakan.company.selectors import HolidayCalendar, load_holiday_calendar
from rakan.leave.balance_services import BalanceEntry, set_leave_balances
from rakan.leave.days import LeavePeriod, count_days_by_year, iterate_dates, set_request_days
from rakan.leave.models import HalfDay, LeaveRequest, LeaveStatus, LeaveType
from rakan.leave.notifications import SUBMITTED, notify_about_request
from rakan.leave.services import attach_leave_file
from rakan.media.services import store_file


@dataclass(frozen=True)
class DemoRequest:
    login: str
    type_name: str
    # Working days from today to the first date.
    offset: int
    date_count: int
    reason: str
    status: LeaveStatus = LeaveStatus.APPROVED
    half_day: HalfDay = HalfDay.NONE
    note: str = ""


PENDING, REJECTED = LeaveStatus.PENDING, LeaveStatus.REJECTED
UNPLANNED_TYPE_NAMES = ("Medical", "Emergency", "Compassionate")
SEED_WINDOW = timedelta(days=150)

REQUESTS = [
    DemoRequest("aisyah", "Annual", 24, 2, "Cousin's wedding in Kota Bharu", PENDING),
    DemoRequest("aisyah", "Annual", 5, 1, "Passport renewal", note="No problem."),
    DemoRequest("aisyah", "Medical", -4, 2, "Fever and flu", note="Get well soon."),
    DemoRequest("aisyah", "Annual", -16, 1, "Car service", REJECTED, HalfDay.PM,
                "We meet the Sunway buyers that afternoon. Any other day is fine."),
    DemoRequest("aisyah", "Annual", -45, 3, "Family trip to Langkawi"),
    DemoRequest("aisyah", "Emergency", -70, 1, "Burst pipe at home"),
    DemoRequest("meiling", "Annual", 12, 3, "Visiting my parents in Ipoh", PENDING),
    DemoRequest("hafiz", "Medical", -1, 1, "Food poisoning", PENDING),
    DemoRequest("weijie", "Annual", 13, 4, "Trip to Taipei"),
    DemoRequest("priya", "Annual", 0, 2, "Moving house"),
    DemoRequest("marcus", "Annual", -9, 1, "School registration", half_day=HalfDay.AM),
    DemoRequest("junhao", "Compassionate", -22, 3, "Grandfather's funeral"),
    DemoRequest("daniel", "Annual", 30, 5, "School holidays"),
    DemoRequest("joanne", "Annual", 8, 1, "Convocation", PENDING),
    DemoRequest("kumar", "Annual", 16, 2, "Temple festival"),
    DemoRequest("azlan", "Emergency", -6, 1, "Anak dimasukkan ke hospital"),
    DemoRequest("amirul", "Paternity", 18, 2, "Baby is due", PENDING),
    DemoRequest("huimin", "Annual", -12, 2, "Personal matters"),
    DemoRequest("xinyi", "Annual", 20, 3, "回乡探亲"),
    DemoRequest("siti", "Unpaid", 35, 5, "Umrah", PENDING),
]  # fmt: skip


def draw_medical_certificate(*, patient: str, period: LeavePeriod) -> "ContentFile[bytes]":
    number = period.start.toordinal() % 10_000
    paper = Image.new("RGB", (480, 560), PAPER_COLOR)
    canvas = ImageDraw.Draw(paper)
    canvas.rectangle((0, 0, 480, 96), "#0f766e")
    canvas.text((240, 48), "KLINIK SERI BANGSAR", "white", ImageFont.load_default(32), "mm")
    lines = [
        ("Sijil Cuti Sakit / Medical Certificate", 23, 140),
        (f"No. {number}", 17, 174),
        ("I have examined", 19, 236),
        (patient, 30, 278),
        ("and find the patient unfit for duty from", 19, 322),
        (f"{period.start:%d/%m/%Y} to {period.end:%d/%m/%Y}", 25, 362),
        ("Dr. Lee Mun Hoe (sample document)", 17, 516),
    ]
    for text, size, top in lines:
        canvas.text((240, top), text, INK_COLOR, ImageFont.load_default(size), "mm")
    signature = [
        (170 + 1.4 * step + 12 * math.cos(step / 3), 460 + (30 - step / 4) * math.sin(step / 3))
        for step in range(100)
    ]
    canvas.line(signature, "#1d4ed8", 2)
    return photograph_paper(paper, number=number)


def choose_period(
    demo: DemoRequest, *, employee: Employee, today: date, holidays: HolidayCalendar
) -> LeavePeriod:
    working_dates = [
        day
        for day in iterate_dates(today - SEED_WINDOW, today + SEED_WINDOW)
        if is_working_day(day, employee=employee, holidays=holidays)
    ]
    index = sum(day < today for day in working_dates) + demo.offset
    return LeavePeriod(
        start=working_dates[index],
        end=working_dates[index + demo.date_count - 1],
        half_day=demo.half_day,
    )


def create_request(demo: DemoRequest, company: DemoCompany, holidays: HolidayCalendar) -> None:
    employee = company.employees[demo.login]
    leave_type = LeaveType.objects.get(name_en=demo.type_name)
    period = choose_period(demo, employee=employee, today=company.today, holidays=holidays)
    is_pending = demo.status == PENDING
    if demo.type_name in UNPLANNED_TYPE_NAMES:
        created_on = period.start
    else:
        latest_date = company.today - timedelta(days=1 if is_pending else 6)
        created_on = min(period.start - timedelta(weeks=1), latest_date)
    created_at = timezone.make_aware(datetime.combine(created_on, time(8, 40)))
    leave_request = LeaveRequest(
        employee=employee,
        leave_type=leave_type,
        start=period.start,
        end=period.end,
        half_day=period.half_day,
        reason=demo.reason,
        status=demo.status,
        created_at=created_at,
        decided_by=None if is_pending else employee.manager,
        decided_at=None if is_pending else created_at + timedelta(hours=2, minutes=25),
        decision_note=demo.note,
    )
    if leave_type.needs_attachment:
        certificate = draw_medical_certificate(patient=employee.name, period=period)
        leave_request.attachment = attach_leave_file(
            uploader=employee,
            leave_type=leave_type,
            attachment_id=store_file(uploader=employee, file=certificate).id,
        )
    set_request_days(
        leave_request,
        count_days_by_year(period, employee=employee, leave_type=leave_type, holidays=holidays),
    )
    leave_request.save()
    if is_pending:
        approvers = list_approvers(owner=employee)
        notify_about_request(leave_request, SUBMITTED, recipients=approvers, actor=employee)


def seed_leave(company: DemoCompany) -> None:
    annual = LeaveType.objects.get(name_en="Annual")
    annual.carry_forward_cap = Decimal(5)
    annual.save()
    set_leave_balances(
        entries=(
            BalanceEntry(
                employee_id=employee.id,
                leave_type_id=annual.id,
                year=company.today.year - 1,
                entitled=Decimal(14 if employee.role == Role.EMPLOYEE else 18),
                opening_taken=Decimal(3 + index % 7),
            )
            for index, employee in enumerate(company.employees.values())
        ),
        actor=company.employees["aina"],
        change_reason="Opening balances",
    )
    holidays = load_holiday_calendar(
        start=company.today - SEED_WINDOW, end=company.today + SEED_WINDOW
    )
    for demo in REQUESTS:
        create_request(demo, company, holidays)
