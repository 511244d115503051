from django.urls import path

from rakan.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read-all", views.NotificationReadAllView.as_view()),
    path("notifications/<uuid:notification_id>/read", views.NotificationReadView.as_view()),
    path("device-tokens", views.DeviceTokenView.as_view()),
]
