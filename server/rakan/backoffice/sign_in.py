"""The admin's own account: sign-in, a forgotten password and a password change."""

from typing import Any

from django import forms
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth import update_session_auth_hash
from django.contrib.auth.forms import AuthenticationForm, PasswordChangeForm
from django.contrib.auth.views import LoginView
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect, render
from django.urls import reverse

from rakan.accounts.admin_requests import get_signed_in_admin
from rakan.accounts.email_messages import create_set_password_link
from rakan.accounts.passwords import request_password_reset, reset_password
from rakan.core.admin import confirm_action
from rakan.core.admin_forms import style_widgets


class SignInForm(AdminAuthenticationForm):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, label_suffix="", **kwargs)
        self.error_messages = {
            **self.error_messages,
            "invalid_login": "Invalid credentials. The back office is for HR admins only.",
        }


class SignInView(LoginView):
    template_name = "backoffice/sign_in.html"
    form_class = SignInForm

    def form_valid(self, form: AuthenticationForm) -> HttpResponse:
        employee = form.get_user()
        # A one-time password starts no session: it only lets its owner choose a password.
        if employee.must_change_password:
            return redirect(create_set_password_link(employee))
        return super().form_valid(form)


class ForgottenPasswordForm(forms.Form):
    email = forms.EmailField(label="Work e-mail", label_suffix="")


def show_forgotten_password(request: HttpRequest) -> HttpResponse:
    form = ForgottenPasswordForm(request.POST or None)
    if form.is_valid():
        request_password_reset(email=form.cleaned_data["email"])
    return render(request, "backoffice/forgotten_password.html", {"form": form})


def show_password_change(request: HttpRequest) -> HttpResponseBase:
    employee = get_signed_in_admin(request)

    def create_form(*args: Any, **kwargs: Any) -> forms.Form:
        form = PasswordChangeForm(employee, *args, **kwargs)
        form.fields["new_password1"].help_text = "At least 8 characters, and not only numbers."
        style_widgets(form)
        return form

    def save_password(data: dict[str, Any]) -> str:
        reset_password(employee=employee, password=data["new_password1"])
        update_session_auth_hash(request, employee)
        return "Your password was changed."

    return confirm_action(
        request,
        title="Change password",
        description="This also signs you out of the app.",
        form_class=create_form,
        submit_label="Change password",
        perform=save_password,
        return_url=reverse("admin:index"),
    )
