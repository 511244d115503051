from datetime import date

import factory
from django.utils import timezone

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.media.models import FileKind, FilePurpose
from rakan.media.tests.factories import MediaFileFactory
from rakan.media.tests.samples import PDF_CONTENT
from rakan.payslips.models import Payslip, PayslipStatus


class PayslipPdfFactory(MediaFileFactory):
    purpose = FilePurpose.PAYSLIP
    kind = FileKind.PDF
    name = "payslip.pdf"
    content_type = "application/pdf"
    content = factory.django.FileField(data=PDF_CONTENT)
    thumbnail = ""


class DraftPayslipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Payslip

    employee = factory.SubFactory(EmployeeFactory)
    period = date(2027, 2, 1)
    gross_minor_units = 555_000
    net_minor_units = 468_135
    earnings = factory.LazyFunction(
        lambda: [
            {"label": "Basic salary", "amount": 520_000},
            {"label": "Travel allowance", "amount": 35_000},
        ]
    )
    deductions = factory.LazyFunction(
        lambda: [
            {"label": "EPF", "amount": 61_200},
            {"label": "SOCSO", "amount": 2_775},
            {"label": "EIS", "amount": 1_110},
            {"label": "PCB", "amount": 21_780},
        ]
    )


class PayslipFactory(DraftPayslipFactory):
    status = PayslipStatus.PUBLISHED
    published_at = factory.LazyFunction(timezone.now)
