from django.urls import path

from rakan.backoffice.pay_run import views
from rakan.core.admin import backoffice_view

urlpatterns = [
    path("", backoffice_view(views.upload_export), name="pay-run"),
    path("<uuid:pay_run_id>/", backoffice_view(views.review_pay_run), name="pay-run-review"),
    path("<uuid:pay_run_id>/columns/", backoffice_view(views.map_columns), name="pay-run-columns"),
    path(
        "<uuid:pay_run_id>/remove-pdfs/",
        backoffice_view(views.remove_pdfs),
        name="pay-run-remove-pdfs",
    ),
    path(
        "<uuid:pay_run_id>/publish/", backoffice_view(views.publish_pay_run), name="pay-run-publish"
    ),
    path(
        "<uuid:pay_run_id>/discard/", backoffice_view(views.discard_pay_run), name="pay-run-discard"
    ),
]
