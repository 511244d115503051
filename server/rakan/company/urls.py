from django.urls import path

from rakan.company.views import CompanyView

urlpatterns = [path("company", CompanyView.as_view())]
