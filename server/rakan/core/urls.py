from django.urls import path

from rakan.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
