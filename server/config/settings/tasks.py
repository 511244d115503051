from datetime import timedelta

from celery.schedules import crontab

from config.settings.base import REDIS_TIMEOUT_SECONDS, REDIS_URL, TIME_ZONE

CELERY_BROKER_URL = REDIS_URL
CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

# A request must not wait for an unreachable Redis. The periodic tasks below find the work that
# could not be enqueued.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": 2,
}

TASK_SCHEDULES = {
    "rakan.accounts.tasks.send_pending_account_emails": timedelta(minutes=1),
    "rakan.accounts.tasks.delete_expired_device_sessions": crontab(hour=3, minute=0),
    "rakan.media.tasks.delete_unattached_files": crontab(hour=3, minute=10),
    "rakan.notifications.tasks.deliver_pending_notifications": timedelta(seconds=30),
    "rakan.announcements.tasks.create_announcement_notifications": timedelta(seconds=30),
    "rakan.attendance.tasks.send_shift_reminders": timedelta(minutes=1),
    "rakan.attendance.tasks.send_correction_approval_reminders": crontab(hour="9-17", minute=0),
    "rakan.claims.tasks.send_claim_approval_reminders": crontab(hour="9-17", minute=0),
    "rakan.leave.tasks.send_leave_approval_reminders": crontab(hour="9-17", minute=0),
    "rakan.payslips.tasks.delete_abandoned_pay_runs": crontab(minute=20),
}
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in TASK_SCHEDULES.items()
}
