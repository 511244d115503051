"""The web page that a reset or invitation link opens."""

from typing import Any

from django.contrib.auth.forms import SetPasswordForm
from django.contrib.auth.views import PasswordResetConfirmView
from django.http import HttpResponse
from django.shortcuts import render

from rakan.accounts.models import Employee
from rakan.accounts.passwords import reset_password
from rakan.accounts.selectors import list_active_employees
from rakan.core.localization import DJANGO_LANGUAGES, Locale, LocalizedText

PAGE_TEXTS = {
    "title": LocalizedText(en="Choose a password", ms="Pilih kata laluan", zh="设置密码"),
    "hint": LocalizedText(
        en="Use at least 8 characters, and not only numbers.",
        ms="Gunakan sekurang-kurangnya 8 aksara, bukan nombor sahaja.",
        zh="至少 8 个字符，不能全是数字。",
    ),
    "password": LocalizedText(en="New password", ms="Kata laluan baharu", zh="新密码"),
    "confirmation": LocalizedText(en="Type it again", ms="Taip sekali lagi", zh="再输入一次"),
    "submit": LocalizedText(en="Save password", ms="Simpan kata laluan", zh="保存密码"),
    "saved_title": LocalizedText(en="Password saved", ms="Kata laluan disimpan", zh="密码已保存"),
    "saved_body": LocalizedText(
        en="Open Rakan on your phone and sign in with your new password.",
        ms="Buka Rakan di telefon anda dan log masuk dengan kata laluan baharu.",
        zh="请在手机上打开 Rakan，并用新密码登录。",
    ),
    "open_app": LocalizedText(en="Open Rakan", ms="Buka Rakan", zh="打开 Rakan"),
}

ERROR_TEXTS = {
    "password_mismatch": LocalizedText(
        en="The two passwords are different.",
        ms="Kedua-dua kata laluan tidak sama.",
        zh="两次输入的密码不一致。",
    ),
    "password_too_common": LocalizedText(
        en="That password is too easy to guess.",
        ms="Kata laluan itu terlalu mudah diteka.",
        zh="此密码太容易被猜到。",
    ),
}


class SetPasswordView(PasswordResetConfirmView):
    template_name = "accounts/set_password.html"
    user: Employee

    def get_user(self, uidb64: str) -> Employee | None:
        employee = super().get_user(uidb64)
        return list_active_employees().filter(pk=employee.pk).first() if employee else None

    def get_locale(self) -> str:
        return self.user.locale if self.validlink else Locale.EN

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        locale = self.get_locale()
        return {
            **super().get_context_data(**kwargs),
            "language": DJANGO_LANGUAGES[locale],
            "email": self.user.email if self.validlink else "",
            "texts": {name: text.get_text(locale) for name, text in PAGE_TEXTS.items()},
        }

    def form_invalid(self, form: "SetPasswordForm[Employee]") -> HttpResponse:
        first_error = next(iter(form.errors.as_data().values()))[0]
        error_text = ERROR_TEXTS.get(first_error.code or "", PAGE_TEXTS["hint"])
        context = self.get_context_data(form=form, error=error_text.get_text(self.get_locale()))
        return self.render_to_response(context)

    def form_valid(self, form: "SetPasswordForm[Employee]") -> HttpResponse:
        reset_password(employee=self.user, password=form.cleaned_data["new_password1"])
        return render(
            self.request, "accounts/password_saved.html", self.get_context_data(form=form)
        )
