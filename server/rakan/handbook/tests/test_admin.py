from django.core.files.uploadedfile import SimpleUploadedFile

from rakan.handbook.models import Document
from rakan.handbook.tests.factories import DocumentFactory, PdfDocumentFactory
from rakan.handbook.tests.samples import create_text_pdf
from rakan.media.tests.samples import PDF_CONTENT

LIST_URL = "/admin/handbook/document/"


def submit_form(client, document=None, **changes):
    url = f"{LIST_URL}{document.id}/change/" if document else f"{LIST_URL}add/"
    return client.post(url, {"title": "Dress code", "category": "Conduct", **changes})


def test_new_document_is_version_1(backoffice_client):
    submit_form(backoffice_client, body_md="Batik on **Thursdays**.")

    assert Document.objects.values_list("version", "plain_text").get() == (1, "Batik on Thursdays.")


def test_edit_raises_the_version(backoffice_client):
    submit_form(backoffice_client, DocumentFactory(), body_md="Batik on Fridays.")

    assert Document.objects.get().version == 2


def test_saving_without_a_change_keeps_the_version(backoffice_client):
    document = DocumentFactory(title="Dress code", category="Conduct", body_md="One\n\nTwo")

    submit_form(backoffice_client, document, body_md="One\r\n\r\nTwo")

    assert Document.objects.get().version == 1


def test_category_takes_the_spelling_of_an_existing_one(backoffice_client):
    DocumentFactory(category="Conduct")

    submit_form(backoffice_client, category="conduct", body_md="Text")

    assert Document.objects.get(title="Dress code").category == "Conduct"


def test_pdf_without_extractable_text_is_accepted(backoffice_client):
    submit_form(backoffice_client, pdf=SimpleUploadedFile("scan.pdf", PDF_CONTENT))

    assert Document.objects.values_list("file__name", "plain_text").get() == ("scan.pdf", "")


def test_renaming_keeps_the_pdf(backoffice_client):
    document = PdfDocumentFactory()

    submit_form(backoffice_client, document)

    assert Document.objects.values_list("title", "file").get() == ("Dress code", document.file_id)


def test_text_replaces_the_pdf(backoffice_client):
    submit_form(backoffice_client, PdfDocumentFactory(), body_md="Text")

    assert Document.objects.values_list("body_md", "file").get() == ("Text", None)


def test_document_without_content_is_refused(backoffice_client):
    assert "Write the text or choose a PDF." in submit_form(backoffice_client).text


def test_text_together_with_a_pdf_is_refused(backoffice_client):
    pdf = SimpleUploadedFile("code.pdf", PDF_CONTENT)

    assert "Clear the text" in submit_form(backoffice_client, body_md="Text", pdf=pdf).text


def test_text_of_an_uploaded_pdf_is_searchable(backoffice_client):
    pdf = SimpleUploadedFile("code.pdf", create_text_pdf(["# Footwear", "No slippers."]))

    submit_form(backoffice_client, pdf=pdf)

    assert Document.objects.get().plain_text == "Footwear No slippers."


def test_only_document_of_a_category_can_respell_it(backoffice_client):
    submit_form(backoffice_client, DocumentFactory(category="conduct"), body_md="Text")

    assert Document.objects.get().category == "Conduct"


def test_file_that_is_not_a_pdf_is_refused_and_not_stored(backoffice_client, settings):
    response = submit_form(backoffice_client, pdf=SimpleUploadedFile("code.docx", b"PK"))

    assert "Choose a PDF file." in response.text
    assert not settings.MEDIA_ROOT.exists()
