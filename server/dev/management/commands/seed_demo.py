from typing import Any

from django.core.management import BaseCommand
from django.db import transaction

from dev.demo.announcements import seed_announcements
from dev.demo.attendance import seed_attendance
from dev.demo.calendar import seed_calendar
from dev.demo.chat import seed_chat
from dev.demo.claims import seed_claims
from dev.demo.handbook import seed_handbook
from dev.demo.leave import seed_leave
from dev.demo.moments import seed_moments
from dev.demo.notifications import seed_notifications
from dev.demo.payslips import seed_payslips
from dev.demo.people import seed_people
from rakan.accounts.models import Employee


class Command(BaseCommand):
    help = "Fill an empty database with a demo company, dated relative to today."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if Employee.objects.exists():
            return
        company = seed_people()
        seed_calendar(company)
        seed_leave(company)
        seed_attendance(company)
        seed_claims(company)
        seed_payslips(company)
        seed_announcements(company)
        seed_handbook(company)
        seed_chat(company)
        seed_moments(company)
        seed_notifications(company)
