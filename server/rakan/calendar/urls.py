from django.urls import path

from rakan.calendar.views import CalendarView

urlpatterns = [path("calendar", CalendarView.as_view())]
