from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from rakan.payslips.models import PayRun

PAY_RUN_LIFETIME = timedelta(hours=24)


@shared_task
def delete_abandoned_pay_runs() -> None:
    PayRun.objects.filter(created_at__lt=timezone.now() - PAY_RUN_LIFETIME).only("id").delete()
