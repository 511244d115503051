import factory

from rakan.handbook.models import Document
from rakan.handbook.tests.samples import create_text_pdf
from rakan.media.markdown import convert_to_plain_text
from rakan.media.models import FilePurpose
from rakan.payslips.tests.factories import PayslipPdfFactory


class DocumentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Document

    title = factory.Sequence(lambda index: f"Policy {index}")
    category = "Leave"
    body_md = "Apply at least **three days** ahead."
    plain_text = factory.LazyAttribute(lambda record: convert_to_plain_text(record.body_md))


class PdfDocumentFactory(DocumentFactory):
    body_md = ""
    file = factory.SubFactory(
        PayslipPdfFactory,
        purpose=FilePurpose.HANDBOOK,
        name="policy.pdf",
        content__data=create_text_pdf(["# Fire safety", "Leave by the nearest exit."]),
    )
