from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("rakan.core.urls")),
    path("", include("rakan.company.urls")),
    path("", include("rakan.accounts.urls")),
    path("", include("rakan.media.urls")),
    path("", include("rakan.notifications.urls")),
    path("", include("rakan.leave.urls")),
    path("", include("rakan.attendance.urls")),
    path("", include("rakan.claims.urls")),
    path("", include("rakan.payslips.urls")),
    path("", include("rakan.announcements.urls")),
    path("", include("rakan.handbook.urls")),
    path("", include("rakan.chat.urls")),
    path("", include("rakan.moments.urls")),
    path("", include("rakan.calendar.urls")),
    path("", include("rakan.home.urls")),
    path("", include("rakan.backoffice.urls")),
    path("admin/", admin.site.urls),
]

handler404 = "rakan.core.error_handlers.render_not_found"
handler500 = "rakan.core.error_handlers.render_server_error"
