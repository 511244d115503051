"""Notifications appear on lock screens, so none names the leave type, the reason or a note."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_admins
from rakan.core.localization import LocalizedText, localize_date
from rakan.leave.models import LeaveRequest
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType


@dataclass(frozen=True, kw_only=True)
class Message:
    """`body` may use `{name}` (who acted) and `{dates}`."""

    title: LocalizedText
    body: LocalizedText
    has_email_fallback: bool = True


SUBMITTED = Message(
    title=LocalizedText(en="Leave request", ms="Permohonan cuti", zh="请假申请"),
    body=LocalizedText(
        en="{name} asked for leave: {dates}.",
        ms="{name} memohon cuti: {dates}.",
        zh="{name} 提交了请假申请：{dates}。",
    ),
)
FILED = Message(
    title=LocalizedText(
        en="Leave filed for you", ms="Cuti dimohon untuk anda", zh="已代您提交请假申请"
    ),
    body=LocalizedText(
        en="{name} filed a leave request for you: {dates}.",
        ms="{name} memohon cuti bagi pihak anda: {dates}.",
        zh="{name} 已代您提交请假申请：{dates}。",
    ),
)
APPROVED = Message(
    title=LocalizedText(en="Leave approved", ms="Cuti diluluskan", zh="请假已批准"),
    body=LocalizedText(
        en="{name} approved your leave: {dates}.",
        ms="{name} meluluskan cuti anda: {dates}.",
        zh="{name} 批准了您的请假申请：{dates}。",
    ),
)
REJECTED = Message(
    title=LocalizedText(en="Leave rejected", ms="Cuti ditolak", zh="请假已拒绝"),
    body=LocalizedText(
        en="{name} rejected your leave: {dates}.",
        ms="{name} menolak permohonan cuti anda: {dates}.",
        zh="{name} 拒绝了您的请假申请：{dates}。",
    ),
)
WITHDRAWN = Message(
    title=LocalizedText(
        en="Leave request cancelled", ms="Permohonan cuti dibatalkan", zh="请假申请已取消"
    ),
    body=LocalizedText(
        en="{name} cancelled their leave request: {dates}.",
        ms="{name} membatalkan permohonan cuti: {dates}.",
        zh="{name} 取消了请假申请：{dates}。",
    ),
    has_email_fallback=False,
)
CANCELLED_BY_HR = Message(
    title=LocalizedText(en="Leave cancelled", ms="Cuti dibatalkan", zh="假期已取消"),
    body=LocalizedText(
        en="{name} cancelled your leave: {dates}. The days are back in your balance.",
        ms="{name} membatalkan cuti anda: {dates}. Hari cuti dikembalikan ke baki anda.",
        zh="{name} 取消了您的假期：{dates}。天数已退回。",
    ),
)
RECOUNTED_FOR_HOLIDAY = Message(
    title=LocalizedText(en="Leave recounted", ms="Cuti dikira semula", zh="假期天数已重算"),
    body=LocalizedText(
        en="A public holiday changed the number of days in your leave: {dates}.",
        ms="Perubahan cuti umum mengubah bilangan hari cuti anda: {dates}.",
        zh="公共假期有变动，您的请假天数已更新：{dates}。",
    ),
)
RECOUNTED_FOR_SETTINGS = Message(
    title=RECOUNTED_FOR_HOLIDAY.title,
    body=LocalizedText(
        en="HR changed which days count in your leave: {dates}.",
        ms="HR mengubah hari yang dikira dalam cuti anda: {dates}.",
        zh="人事部调整了计假方式，您的请假天数已更新：{dates}。",
    ),
)

DATE_RANGE = LocalizedText(en="{start} – {end}", ms="{start} – {end}", zh="{start} 至 {end}")


def localize_dates(leave_request: LeaveRequest) -> LocalizedText:
    start, end = localize_date(leave_request.start), localize_date(leave_request.end)
    is_single_date = leave_request.start == leave_request.end
    return start if is_single_date else DATE_RANGE.format(start=start, end=end)


def notify_about_request(
    leave_request: LeaveRequest,
    message: Message,
    *,
    recipients: Iterable[Employee],
    actor: Employee | None = None,
    replaces_previous: bool = False,
) -> None:
    notify_employees(
        recipients=recipients,
        kind=NotificationKind.APPROVAL,
        title=message.title,
        body=message.body.format(name=actor and actor.name, dates=localize_dates(leave_request)),
        target_type=TargetType.LEAVE_REQUEST,
        target_id=leave_request.id,
        replaces_previous=replaces_previous,
        has_email_fallback=message.has_email_fallback,
    )


def publish_request_change(leave_request: LeaveRequest) -> None:
    """Tell everyone who can open the request."""
    owner = leave_request.employee
    viewer_ids = {owner.id, *list_active_admins().values_list("id", flat=True)}
    if owner.manager_id is not None:
        viewer_ids.add(owner.manager_id)
    publish_record_change(
        target_type=TargetType.LEAVE_REQUEST, target_id=leave_request.id, employee_ids=viewer_ids
    )


def publish_balance_change(*, employee_ids: Iterable[UUID] | None) -> None:
    """Make the app of `employee_ids`, or of everyone when it is None, reload its leave data."""
    publish_record_change(
        target_type=TargetType.LEAVE_REQUEST, target_id=None, employee_ids=employee_ids
    )
