from django.core.files.uploadedfile import SimpleUploadedFile

from rakan.accounts.tests.factories import AdminFactory
from rakan.announcements.models import Announcement
from rakan.announcements.services import mark_announcement_read, post_announcement
from rakan.announcements.tests.factories import AnnouncementFactory
from rakan.media.tests.factories import MediaFileFactory
from rakan.media.tests.samples import PDF_CONTENT

LIST_URL = "/admin/announcements/announcement/"


def test_adding_posts_and_notifies(
    backoffice_client, hr_admin, employee, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        backoffice_client.post(f"{LIST_URL}add/", {"title": "Town hall", "body_md": "At 15:00."})

    assert Announcement.objects.get().author == hr_admin
    assert employee.notifications.get().body == "Town hall"


def test_editing_notifies_nobody(backoffice_client, employee, django_capture_on_commit_callbacks):
    url = f"{LIST_URL}{AnnouncementFactory().id}/change/"

    with django_capture_on_commit_callbacks(execute=True):
        backoffice_client.post(url, {"title": "Town hall", "body_md": "Moved to *16:00*."})

    assert Announcement.objects.get().excerpt == "Moved to 16:00."
    assert not employee.notifications.exists()


def test_editing_keeps_an_image_that_another_admin_uploaded(backoffice_client):
    image = MediaFileFactory(uploader=AdminFactory())
    announcement, _ = post_announcement(
        author=image.uploader, title="Poster", body_md=f"![]({image.url})"
    )

    backoffice_client.post(
        f"{LIST_URL}{announcement.id}/change/", {"title": "New", "body_md": announcement.body_md}
    )

    assert Announcement.objects.values_list("title", "images").get() == ("New", image.id)


def test_unread_page_lists_only_those_who_have_not_read(backoffice_client, employee, colleague):
    announcement = AnnouncementFactory()
    mark_announcement_read(employee=employee, announcement_id=announcement.id)

    text = backoffice_client.get(f"{LIST_URL}{announcement.id}/unread/").text

    assert "Lim Wei Jie" in text
    assert "Nur Aisyah Rahman" not in text


def test_list_counts_those_who_have_not_read(backoffice_client, hr_admin, employee):
    announcement = AnnouncementFactory(author=hr_admin)
    mark_announcement_read(employee=employee, announcement_id=announcement.id)

    assert "2 people" in backoffice_client.get(LIST_URL).text


def test_preview_keeps_html_as_text(backoffice_client):
    response = backoffice_client.post("/admin/markdown/preview/", {"text": "**a** <i>b</i>"})

    assert response.text == "<p><strong>a</strong> &lt;i&gt;b&lt;/i&gt;</p>\n"


def test_picture_upload_refuses_a_pdf(backoffice_client):
    file = SimpleUploadedFile("a.pdf", PDF_CONTENT)

    response = backoffice_client.post("/admin/markdown/images/", {"file": file})

    assert response.json() == {"error": "Choose a JPEG, PNG or GIF picture."}
