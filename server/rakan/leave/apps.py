from django.apps import AppConfig
from django.db.models.signals import post_migrate


class LeaveConfig(AppConfig):
    name = "rakan.leave"

    def ready(self) -> None:
        from rakan.leave.defaults import create_default_leave_types

        post_migrate.connect(create_default_leave_types, sender=self)
