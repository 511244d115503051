from uuid import uuid4

import pytest
from django.core.files.base import ContentFile

from rakan.core.errors import InvalidFieldsError
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose
from rakan.media.services import store_file
from rakan.media.tests.factories import MediaFileFactory
from rakan.media.tests.samples import PDF_CONTENT


@pytest.fixture
def photo(employee):
    return MediaFileFactory(uploader=employee)


@pytest.fixture
def pdf(employee):
    return store_file(uploader=employee, file=ContentFile(PDF_CONTENT, name="resit 收据.pdf"))


def test_download_streams_the_content(create_client, employee, pdf):
    response = create_client(employee).get(pdf.url)

    assert response.streaming
    assert response.getvalue() == PDF_CONTENT
    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"] == (
        "inline; filename*=utf-8''resit%20%E6%94%B6%E6%8D%AE.pdf"
    )


def test_download_is_not_stored_by_http_caches(create_client, employee, photo):
    assert create_client(employee).get(photo.url)["Cache-Control"] == "private, no-store"


def test_image_loader_accept_header_is_served(create_client, employee, photo):
    assert create_client(employee).get(photo.url, HTTP_ACCEPT="image/*").status_code == 200


def test_html_is_served_as_a_binary_attachment(create_client, employee):
    file = store_file(uploader=employee, file=ContentFile(b"<script></script>", name="page.html"))

    response = create_client(employee).get(file.url)

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == 'attachment; filename="page.html"'
    assert response["X-Content-Type-Options"] == "nosniff"


def test_download_is_handed_to_nginx_when_a_prefix_is_set(create_client, employee, pdf, settings):
    settings.MEDIA_ACCEL_REDIRECT_PREFIX = "/protected-media/"

    response = create_client(employee).get(pdf.url)

    assert response["X-Accel-Redirect"] == f"/protected-media/{pdf.content.name}"
    assert response.content == b""


@pytest.mark.parametrize("url_attribute", ["url", "thumbnail_url"])
def test_download_requires_a_token(anonymous_client, photo, url_attribute):
    assert anonymous_client.get(getattr(photo, url_attribute)).status_code == 401


@pytest.mark.parametrize("url_attribute", ["url", "thumbnail_url"])
@pytest.mark.parametrize("reader", ["colleague", "manager", "hr_admin"])
def test_unattached_file_is_hidden_from_others(
    request, create_client, photo, reader, url_attribute
):
    client = create_client(request.getfixturevalue(reader))

    assert client.get(getattr(photo, url_attribute)).status_code == 404


def test_unknown_file_is_not_found(create_client, employee):
    assert create_client(employee).get(f"/media/{uuid4()}").status_code == 404


def test_pdf_has_no_thumbnail(create_client, employee, pdf):
    assert create_client(employee).get(f"{pdf.url}/thumbnail").status_code == 404


@pytest.mark.parametrize("url_attribute", ["backoffice_url", "backoffice_thumbnail_url"])
def test_backoffice_session_reads_a_permitted_file(backoffice_client, hr_admin, url_attribute):
    file = MediaFileFactory(uploader=hr_admin)

    assert backoffice_client.get(getattr(file, url_attribute)).status_code == 200


def test_backoffice_session_follows_the_access_rules(backoffice_client, photo):
    assert backoffice_client.get(photo.backoffice_url).status_code == 404


@pytest.mark.parametrize(
    ("uploader", "purpose", "expected_code"),
    [
        ("colleague", FilePurpose.UNATTACHED, "file_not_found"),
        ("employee", FilePurpose.RECEIPT, "file_not_found"),
        ("employee", FilePurpose.UNATTACHED, "file_type_not_allowed"),
    ],
    ids=["other_uploader", "other_purpose", "other_kind"],
)
def test_attaching_is_refused(request, employee, uploader, purpose, expected_code):
    file = MediaFileFactory(uploader=request.getfixturevalue(uploader), purpose=purpose)

    with pytest.raises(InvalidFieldsError) as error:
        attach_files(
            uploader=employee,
            file_ids=[file.id],
            purpose=FilePurpose.MOMENT,
            field_name="photo_urls",
            allowed_kinds=[FileKind.GIF],
        )

    assert error.value.fields == {"photo_urls": [expected_code]}
