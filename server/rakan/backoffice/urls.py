from django.urls import include, path, re_path

from rakan.backoffice import sign_in
from rakan.backoffice.audit.views import show_audit_trail
from rakan.backoffice.dashboard.views import show_attendance_panel
from rakan.backoffice.imports import views as import_views
from rakan.core.admin import backoffice_view

urlpatterns = [
    # These two precede, and so replace, the admin site's own views at the same paths.
    path("admin/login/", sign_in.SignInView.as_view()),
    path("admin/password_change/", backoffice_view(sign_in.show_password_change)),
    path("admin/forgotten-password/", sign_in.show_forgotten_password, name="forgotten-password"),
    path(
        "admin/dashboard/attendance/",
        backoffice_view(show_attendance_panel),
        name="dashboard-attendance",
    ),
    path("admin/audit-trail/", backoffice_view(show_audit_trail), name="audit-trail"),
    path("admin/pay-run/", include("rakan.backoffice.pay_run.urls")),
    path("admin/imports/", backoffice_view(import_views.list_imports), name="imports"),
    path("admin/imports/<slug:kind>/", backoffice_view(import_views.show_import), name="import"),
    re_path(
        r"^admin/imports/(?P<kind>\w+)/template\.(?P<file_format>csv|xlsx)$",
        backoffice_view(import_views.download_template),
        name="import-template",
    ),
]
