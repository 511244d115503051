import hashlib
from datetime import date
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction

from rakan.accounts.models import Employee
from rakan.backoffice.imports.tables import read_table
from rakan.backoffice.pay_run.archive import iterate_pdfs
from rakan.backoffice.pay_run.mapping import (
    ROLES_BY_HEADING,
    create_unique_headings,
    find_complete_mappings,
)
from rakan.backoffice.pay_run.plan import PayRunPlan, plan_pay_run
from rakan.core.errors import ConflictError, InvalidInputError
from rakan.payslips.models import PayRun, PayRunPdf
from rakan.payslips.services import lock_payslips, publish_payslips, save_drafts, store_payslip_pdf

PDF_FETCH_COUNT = 20


def get_pay_run(pay_run_id: UUID) -> PayRun:
    pay_run = PayRun.objects.filter(id=pay_run_id).first()
    if pay_run is None:
        raise ConflictError(
            "pay_run_closed", "This pay run has been published or discarded, or it has expired"
        )
    return pay_run


def start_pay_run(*, period: date, title: str, file: "File[bytes]") -> PayRun:
    table = read_table(file, known_headings=ROLES_BY_HEADING)
    if not table.rows:
        raise InvalidInputError("no_rows", "The file has headings but no rows")
    return PayRun.objects.create(
        period=period,
        title=title,
        file_name=file.name or "",
        header=create_unique_headings(table.header),
        rows=table.rows,
    )


@transaction.atomic
def replace_pdfs(*, pay_run_id: UUID, archive_file: "File[bytes] | None") -> None:
    """Stage the PDFs of `archive_file` in place of any earlier ones; None only removes those."""
    lock_payslips()
    pay_run = get_pay_run(pay_run_id)
    pay_run.pdfs.all().delete()
    for name, content in iterate_pdfs(archive_file) if archive_file else ():
        pay_run.pdfs.create(name=name, sha256=hashlib.sha256(content).hexdigest(), content=content)


@transaction.atomic
def discard_pay_run(*, pay_run_id: UUID) -> None:
    lock_payslips()
    PayRun.objects.filter(id=pay_run_id).delete()


def store_pdfs(plan: PayRunPlan, *, actor: Employee) -> None:
    payslips_by_pdf_id = {
        pdf.id: payslip
        for payslip in plan.payslips
        if (pdf := plan.pdfs_by_employee_id.get(payslip.employee_id))
    }
    for pdf in PayRunPdf.objects.filter(id__in=payslips_by_pdf_id).iterator(PDF_FETCH_COUNT):
        file = ContentFile(bytes(pdf.content), name=pdf.name)
        payslips_by_pdf_id[pdf.id].pdf = store_payslip_pdf(actor=actor, file=file)


@transaction.atomic
def publish_pay_run(*, actor: Employee, pay_run_id: UUID) -> int:
    """Publish every payslip of the pay run or none, and return their count."""
    lock_payslips()
    pay_run = get_pay_run(pay_run_id)
    mappings = find_complete_mappings(pay_run.header)
    plan = plan_pay_run(pay_run, mappings) if mappings else None
    if plan is None or plan.errors or plan.pdf_errors:
        raise ConflictError("pay_run_invalid", "Nothing was published: the pay run has problems")
    store_pdfs(plan, actor=actor)
    save_drafts(drafts=plan.payslips)
    publish_payslips(actor=actor, payslip_ids=[payslip.id for payslip in plan.payslips])
    # An earlier upload of this month would go on showing amounts that are now published.
    PayRun.objects.filter(
        period=pay_run.period, title__iexact=pay_run.title, created_at__lte=pay_run.created_at
    ).delete()
    return len(plan.payslips)
