from datetime import time, timedelta

import factory
from django.utils import timezone

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.attendance.models import AttendanceCorrection, ClockEvent, ClockType, Shift
from rakan.company.tests.factories import SiteFactory


class ShiftFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Shift

    employee = factory.SubFactory(EmployeeFactory)
    date = factory.LazyFunction(timezone.localdate)
    start = time(9)
    end = time(18)
    site = factory.SubFactory(SiteFactory)


class ClockEventFactory(factory.django.DjangoModelFactory):
    """Appends the employee's next event, so the types alternate starting with "in"."""

    class Meta:
        model = ClockEvent

    employee = factory.SubFactory(EmployeeFactory)
    sequence = factory.LazyAttribute(lambda event: event.employee.clock_events.count() + 1)
    type = factory.LazyAttribute(lambda event: "in" if event.sequence % 2 else "out")
    at = factory.LazyFunction(timezone.now)
    created_at = factory.SelfAttribute("at")
    lat = 3.1106
    lng = 101.6654
    accuracy_m = 10
    site = None
    distance_m = factory.LazyAttribute(lambda event: 0 if event.site else None)
    source = "online"
    flags = factory.LazyFunction(list)
    within_geofence = factory.LazyAttribute(
        lambda event: not {"outside_geofence", "unscheduled", "auto_closed"} & set(event.flags)
    )
    needs_review = factory.LazyAttribute(lambda event: bool(set(event.flags) - {"auto_closed"}))

    @factory.lazy_attribute
    def work_session_start_at(self):
        if self.type == ClockType.IN:
            return self.at
        return self.employee.clock_events.latest("sequence").at


class AttendanceCorrectionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AttendanceCorrection

    employee = factory.SubFactory(EmployeeFactory)
    start_at = factory.LazyFunction(lambda: timezone.now() - timedelta(days=2))
    end_at = factory.LazyAttribute(lambda correction: correction.start_at + timedelta(hours=9))
    date = factory.LazyAttribute(lambda correction: timezone.localdate(correction.start_at))
    reason = "Forgot to clock out"
    decided_at = factory.LazyAttribute(
        lambda correction: None if correction.status == "pending" else timezone.now()
    )
    status = "pending"
