from django.urls import path

from rakan.home.profile_views import ProfileView
from rakan.home.views import HomeView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("me", ProfileView.as_view()),
]
