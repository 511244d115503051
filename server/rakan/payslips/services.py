from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from django.core.files import File
from django.db import connection, transaction
from django.utils import timezone

from rakan.accounts.models import Employee
from rakan.accounts.permissions import require_admin
from rakan.core.errors import ConflictError, InvalidFieldsError
from rakan.core.localization import LocalizedText, localize_date
from rakan.media.models import FilePurpose, MediaFile
from rakan.media.services import delete_files, store_pdf
from rakan.notifications.models import Notification, NotificationKind
from rakan.notifications.services import notify_employees
from rakan.payslips.models import Payslip, PayslipStatus
from rakan.payslips.selectors import get_payslip_key, index_counterparts
from rakan.payslips.validation import validate_payslip
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

NOTIFICATION_TITLE = LocalizedText(
    en="Your payslip is ready", ms="Slip gaji anda sudah tersedia", zh="您的薪水单已发布"
)
MONTH_PATTERNS = LocalizedText(en="F Y", ms="F Y", zh="Y年n月")
INSERT_BATCH_SIZE = 1000


def lock_payslips() -> None:
    """Serialize all payslip writes until the transaction ends.

    A lock on the employees' rows would hold up their clocking for the length of a pay run.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext('payslips'))")


def load_payslips(payslip_ids: Collection[UUID], *, status: PayslipStatus) -> list[Payslip]:
    payslips = list(
        Payslip.objects.filter(id__in=payslip_ids, status=status).select_related("employee")
    )
    if len(payslips) != len(payslip_ids):
        raise ConflictError(
            "payslip_changed", "A payslip has been published, withdrawn or replaced in the meantime"
        )
    return payslips


def store_payslip_pdf(*, actor: Employee, file: "File[bytes]") -> MediaFile:
    return store_pdf(uploader=actor, file=file, purpose=FilePurpose.PAYSLIP)


def delete_pdfs(payslips: Collection[Payslip]) -> None:
    delete_files(file_ids=[payslip.pdf_id for payslip in payslips if payslip.pdf_id])


@transaction.atomic
def save_drafts(*, drafts: Sequence[Payslip]) -> None:
    """Store new `drafts`. One that has the key of a stored draft replaces it, and inherits its PDF
    unless it brings its own.
    """
    lock_payslips()
    replaced_drafts = index_counterparts(drafts, status=PayslipStatus.DRAFT)
    for draft in drafts:
        validate_payslip(draft)
        replaced_draft = replaced_drafts.get(get_payslip_key(draft))
        if replaced_draft and not draft.pdf_id:
            draft.pdf_id, replaced_draft.pdf_id = replaced_draft.pdf_id, None
    Payslip.objects.filter(id__in=[draft.id for draft in replaced_drafts.values()]).delete()
    delete_pdfs(replaced_drafts.values())
    Payslip.objects.bulk_create(drafts, batch_size=INSERT_BATCH_SIZE)


@transaction.atomic
def enter_draft(
    *, actor: Employee, draft: Payslip, pdf_file: "File[bytes] | None", is_pdf_removed: bool
) -> None:
    """Store one draft that HR typed or edited. It never overwrites another draft."""
    require_admin(actor)
    lock_payslips()
    is_edit = not draft._state.adding
    previous_versions = load_payslips([draft.id], status=PayslipStatus.DRAFT) if is_edit else []
    counterparts = index_counterparts([draft], status=PayslipStatus.DRAFT)
    if any(counterpart.id != draft.id for counterpart in counterparts.values()):
        raise InvalidFieldsError(title="duplicate")
    validate_payslip(draft)
    is_pdf_changed = bool(pdf_file) or is_pdf_removed
    if is_pdf_changed:
        draft.pdf = store_payslip_pdf(actor=actor, file=pdf_file) if pdf_file else None
    draft.save()
    if is_pdf_changed:
        delete_pdfs(previous_versions)


@transaction.atomic
def delete_drafts(*, actor: Employee, payslip_ids: Collection[UUID]) -> None:
    require_admin(actor)
    lock_payslips()
    drafts = load_payslips(payslip_ids, status=PayslipStatus.DRAFT)
    Payslip.objects.filter(id__in=payslip_ids).delete()
    delete_pdfs(drafts)


def publish_changes(payslips: Collection[Payslip]) -> None:
    publish_record_change(
        target_type=TargetType.PAYSLIP,
        target_id=None,
        employee_ids={payslip.employee_id for payslip in payslips},
    )


def notify_owners(payslips: Collection[Payslip]) -> None:
    payslips_by_run: defaultdict[tuple[date, str], list[Payslip]] = defaultdict(list)
    for payslip in payslips:
        payslips_by_run[payslip.period, payslip.title].append(payslip)
    for (period, title), run_payslips in payslips_by_run.items():
        pattern = "{month} · {title}" if title else "{month}"
        notify_employees(
            recipients=[payslip.employee for payslip in run_payslips],
            kind=NotificationKind.REMINDER,
            title=NOTIFICATION_TITLE,
            body=LocalizedText(en=pattern, ms=pattern, zh=pattern).format(
                month=localize_date(period, patterns=MONTH_PATTERNS), title=title
            ),
            target_type=TargetType.PAYSLIP,
            target_id={payslip.employee_id: payslip.id for payslip in run_payslips},
        )


@transaction.atomic
def withdraw_payslips(*, actor: Employee, payslip_ids: Collection[UUID]) -> None:
    """Hide the payslips and erase their amounts and PDFs, which nobody may read from now on."""
    require_admin(actor)
    lock_payslips()
    payslips = load_payslips(payslip_ids, status=PayslipStatus.PUBLISHED)
    Payslip.objects.filter(id__in=payslip_ids).update(
        status=PayslipStatus.WITHDRAWN,
        withdrawn_at=timezone.now(),
        withdrawn_by=actor,
        gross_minor_units=0,
        net_minor_units=0,
        earnings=[],
        deductions=[],
        pdf=None,
    )
    delete_pdfs(payslips)
    Notification.objects.filter(
        employee__in=[payslip.employee_id for payslip in payslips],
        target_type=TargetType.PAYSLIP,
        target_id__in=payslip_ids,
    ).delete()
    publish_changes(payslips)


@transaction.atomic
def publish_payslips(*, actor: Employee, payslip_ids: Collection[UUID]) -> None:
    """Publish all of the drafts or none. Each withdraws the published payslip that has its key."""
    require_admin(actor)
    lock_payslips()
    drafts = load_payslips(payslip_ids, status=PayslipStatus.DRAFT)
    if replaced_payslips := index_counterparts(drafts, status=PayslipStatus.PUBLISHED):
        withdraw_payslips(
            actor=actor, payslip_ids=[payslip.id for payslip in replaced_payslips.values()]
        )
    Payslip.objects.filter(id__in=payslip_ids).update(
        status=PayslipStatus.PUBLISHED, published_at=timezone.now(), published_by=actor
    )
    notify_owners(drafts)
    publish_changes(drafts)
