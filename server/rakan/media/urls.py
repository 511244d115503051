from django.contrib import admin
from django.urls import path

from rakan.media import views

backoffice_file_view = admin.site.admin_view(views.serve_backoffice_file)

urlpatterns = [
    path("media", views.UploadView.as_view()),
    path("media/<uuid:file_id>", views.FileView.as_view()),
    path("media/<uuid:file_id>/thumbnail", views.ThumbnailView.as_view()),
    path("admin/media/<uuid:file_id>", backoffice_file_view),
    path("admin/media/<uuid:file_id>/thumbnail", backoffice_file_view, {"is_thumbnail": True}),
]
