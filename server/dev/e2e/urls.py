from django.urls import include, path

from config.urls import handler404, handler500
from dev.e2e import views

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("e2e/reset", views.reset_database),
    path("e2e/demo", views.seed_demo),
    path("e2e/emails", views.list_emails),
    path("e2e/factories/<slug:app_label>.<slug:factory_name>", views.create_record),
    path("e2e/models/<slug:app_label>.<slug:model_name>", views.list_records),
    path("", include("config.urls")),
]
