from django.urls import path

from rakan.payslips import views

urlpatterns = [
    path("payslips", views.PayslipListView.as_view()),
    path("payslips/years", views.PayYearListView.as_view()),
    path("payslips/<uuid:id>", views.PayslipView.as_view()),
]
