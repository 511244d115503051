"""A company in which one employee, the owner, has a record of every kind."""

from datetime import date, timedelta
from types import SimpleNamespace

import pytest
import time_machine
from django.utils import timezone

from rakan.accounts.sessions import create_device_session
from rakan.accounts.tests.factories import AdminFactory, EmployeeFactory, ManagerFactory
from rakan.announcements.tests.factories import AnnouncementFactory
from rakan.attendance.tests.factories import (
    AttendanceCorrectionFactory,
    ClockEventFactory,
    ShiftFactory,
)
from rakan.chat.message_services import send_message
from rakan.chat.tests.factories import create_group
from rakan.claims.tests.factories import ClaimFactory
from rakan.handbook.tests.factories import PdfDocumentFactory
from rakan.leave.tests.factories import LeaveRequestFactory, LeaveTypeFactory
from rakan.media.models import FilePurpose
from rakan.media.tests.factories import MediaFileFactory
from rakan.moments.services import create_comment, create_post
from rakan.notifications.tests.factories import NotificationFactory
from rakan.payslips.tests.factories import DraftPayslipFactory, PayslipFactory


def create_people():
    former_manager, manager = ManagerFactory(), ManagerFactory()
    owner = EmployeeFactory(
        manager=former_manager, phone="+60123456789", birthday=date(1987, 3, 19)
    )
    return {
        "owner": owner,
        "colleague": EmployeeFactory(manager=manager),
        "manager": manager,
        "former_manager": former_manager,
        "admin": AdminFactory(),
        # An admin and a member of the owner's group, so that only the deactivation bars them.
        "deactivated": AdminFactory(),
    }


def create_records(people, files):
    owner = people["owner"]
    yesterday = timezone.now() - timedelta(days=1)
    post, _ = create_post(author=owner, text="Hello", photo_ids=[files["moment"].id])
    leave_type = LeaveTypeFactory()
    return {
        "owner": owner,
        "colleague": people["colleague"],
        "shift": ShiftFactory(employee=owner),
        "clock_event": ClockEventFactory(employee=owner, at=yesterday, flags=["unscheduled"]),
        "correction": AttendanceCorrectionFactory(employee=owner),
        "draft_claim": ClaimFactory(employee=owner, status="draft"),
        "claim": ClaimFactory(employee=owner),
        "approved_claim": ClaimFactory(employee=owner, status="approved"),
        "rejected_claim": ClaimFactory(employee=owner, status="rejected"),
        "leave_type": leave_type,
        "leave": LeaveRequestFactory(
            employee=owner, leave_type=leave_type, attachment=files["leave_attachment"]
        ),
        "payslip": PayslipFactory(employee=owner, pdf=files["payslip"]),
        "draft_payslip": DraftPayslipFactory(employee=owner, period=date(2027, 3, 1)),
        "notification": NotificationFactory(employee=owner),
        "channel": create_group(owner, EmployeeFactory(), people["deactivated"]),
        "post": post,
        "comment": create_comment(author=owner, post_id=post.id, text="Hi")[0],
        "announcement": AnnouncementFactory(author=people["admin"]),
        "document": PdfDocumentFactory(file=files["handbook"]),
        "unattached_file": files["unattached"],
    }


@pytest.fixture
def company(db):
    with time_machine.travel("2027-03-16T10:00:00+08:00"):
        people = create_people()
        owner = people["owner"]
        files = {
            purpose: MediaFileFactory(uploader=owner, purpose=purpose) for purpose in FilePurpose
        }
        records = create_records(people, files)
        records["claim"].receipts.create(file=files["receipt"])
        records["announcement"].images.add(files["announcement"])
        send_message(sender=owner, channel_id=records["channel"].id, attachment_id=files["chat"].id)

        owner.photo = files["profile_photo"]
        owner.manager = people["manager"]
        owner.save()
        sessions = {role: create_device_session(employee=person) for role, person in people.items()}
        people["deactivated"].is_active = False
        people["deactivated"].save()

        ids = {name: str(record.id) for name, record in records.items()}
        yield SimpleNamespace(sessions=sessions, files=files, ids=ids)
