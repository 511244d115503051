from django.urls import path, re_path

from rakan.backoffice.imports import views as import_views
from rakan.core.admin import backoffice_view

urlpatterns = [
    path("admin/imports/", backoffice_view(import_views.list_imports), name="imports"),
    path("admin/imports/<slug:kind>/", backoffice_view(import_views.show_import), name="import"),
    re_path(
        r"^admin/imports/(?P<kind>\w+)/template\.(?P<file_format>csv|xlsx)$",
        backoffice_view(import_views.download_template),
        name="import-template",
    ),
]
