from django.urls import path

from rakan.accounts import views
from rakan.accounts.password_page import SetPasswordView

urlpatterns = [
    path("auth/login", views.SignInView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/logout", views.SignOutView.as_view()),
    path("auth/forgot", views.ForgotPasswordView.as_view()),
    path("auth/change-password", views.PasswordChangeView.as_view()),
    path("employees", views.ColleagueListView.as_view()),
    path("password/<uidb64>/<token>", SetPasswordView.as_view(), name="set-password"),
]
