from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.core.mail import EmailMessage
from django.urls import reverse
from django.utils.http import urlsafe_base64_encode

from rakan.accounts.models import AccountEmail, AccountEmailKind, Employee
from rakan.core.localization import LocalizedText

SUBJECTS: dict[str, LocalizedText] = {
    AccountEmailKind.PASSWORD_RESET: LocalizedText(
        en="Reset your Rakan password",
        ms="Set semula kata laluan Rakan anda",
        zh="重设您的 Rakan 密码",
    ),
    AccountEmailKind.INVITATION: LocalizedText(
        en="Welcome to Rakan", ms="Selamat datang ke Rakan", zh="欢迎使用 Rakan"
    ),
    AccountEmailKind.ACCESS_CHANGED: LocalizedText(
        en="HR changed your Rakan sign-in",
        ms="HR telah menukar butiran log masuk Rakan anda",
        zh="人事部已更改您的 Rakan 登录资料",
    ),
}

BODIES: dict[str, LocalizedText] = {
    AccountEmailKind.PASSWORD_RESET: LocalizedText(
        en="Hello {name},\n\nChoose a new password here:\n{link}\n\n"
        "The link works once, for 3 days. If you did not ask for it, ignore this e-mail.",
        ms="Salam {name},\n\nPilih kata laluan baharu di sini:\n{link}\n\n"
        "Pautan sekali guna ini sah selama 3 hari. Jika anda tidak memintanya, abaikan e-mel ini.",
        zh="{name}，您好：\n\n请在此设置新密码：\n{link}\n\n"
        "链接只能使用一次，3 天内有效。如果这不是您的操作，请忽略此电邮。",
    ),
    AccountEmailKind.INVITATION: LocalizedText(
        en="Hello {name},\n\nHR has created your account in Rakan, the staff app for clocking, "
        "leave, pay and claims. Choose your password here:\n{link}\n\n"
        "The link works once, for 3 days. Then sign in to the app with this e-mail address.",
        ms="Salam {name},\n\nHR telah membuka akaun anda dalam Rakan, aplikasi pekerja untuk "
        "kehadiran, cuti, gaji dan tuntutan. Pilih kata laluan anda di sini:\n{link}\n\n"
        "Pautan sekali guna ini sah selama 3 hari. Kemudian log masuk dengan alamat e-mel ini.",
        zh="{name}，您好：\n\n人事部已为您开设 Rakan 账户，可用于打卡、请假、查看薪水单和报销。"
        "请在此设置密码：\n{link}\n\n链接只能使用一次，3 天内有效。之后请用此电邮地址登录应用。",
    ),
    AccountEmailKind.ACCESS_CHANGED: LocalizedText(
        en="Hello {name},\n\nHR has changed the e-mail address or password of your Rakan account, "
        "and you were signed out on every phone. If you did not expect this, contact HR.",
        ms="Salam {name},\n\nHR telah menukar alamat e-mel atau kata laluan akaun Rakan anda, dan "
        "anda telah dilog keluar daripada semua telefon. Jika ini di luar jangkaan, hubungi HR.",
        zh="{name}，您好：\n\n人事部已更改您 Rakan 账户的电邮地址或密码，您已在所有手机上登出。"
        "如有疑问，请联络人事部。",
    ),
}


def create_set_password_link(employee: Employee) -> str:
    encoded_id = urlsafe_base64_encode(str(employee.id).encode())
    token = default_token_generator.make_token(employee)
    return f"{settings.PUBLIC_URL}{reverse('set-password', args=[encoded_id, token])}"


def create_email_message(account_email: AccountEmail) -> EmailMessage:
    employee = account_email.employee
    body = BODIES[account_email.kind].format(
        name=employee.preferred_name or employee.name, link=create_set_password_link(employee)
    )
    return EmailMessage(
        subject=SUBJECTS[account_email.kind].get_text(employee.locale),
        body=body.get_text(employee.locale),
        to=[account_email.address],
    )
