from django.urls import path

from rakan.handbook import views

urlpatterns = [
    path("documents", views.DocumentListView.as_view()),
    path("documents/<uuid:id>", views.DocumentView.as_view()),
]
