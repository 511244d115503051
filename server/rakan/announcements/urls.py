from django.urls import path

from rakan.announcements import views
from rakan.core.admin import backoffice_view
from rakan.media.markdown_editor import render_preview, upload_image

urlpatterns = [
    path("announcements", views.AnnouncementListView.as_view()),
    path("announcements/<uuid:id>", views.AnnouncementView.as_view()),
    path("announcements/<uuid:id>/read", views.AnnouncementReadView.as_view()),
    path("admin/markdown/preview/", backoffice_view(render_preview), name="markdown_preview"),
    path("admin/markdown/images/", backoffice_view(upload_image), name="markdown_images"),
]
