import logging

from django.core.mail import send_mail

from rakan.core.localization import LocalizedText
from rakan.notifications.models import Notification

logger = logging.getLogger(__name__)

EMAIL_BODY = LocalizedText(
    en="{body}\n\nOpen Rakan for the details. You get this e-mail because Rakan cannot send "
    "notifications to your phone.",
    ms="{body}\n\nBuka Rakan untuk melihat butirannya. Anda menerima e-mel ini kerana Rakan tidak "
    "dapat menghantar notifikasi ke telefon anda.",
    zh="{body}\n\n请打开 Rakan 查看详情。由于 Rakan 无法向您的手机发送通知，您收到了这封电邮。",
)


def send_notification_email(notification: Notification) -> bool:
    """Return False when the mail server did not accept the e-mail."""
    employee = notification.employee
    try:
        send_mail(
            # A header cannot contain a line break.
            subject=" ".join(notification.title.split()),
            message=EMAIL_BODY.format(body=notification.body).get_text(employee.locale),
            from_email=None,
            recipient_list=[employee.email],
        )
    except OSError as error:
        logger.warning(
            "E-mail of notification %s failed: %s", notification.id, type(error).__name__
        )
        return False
    return True
