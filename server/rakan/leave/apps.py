from django.apps import AppConfig
from django.db.models.signals import post_migrate


class LeaveConfig(AppConfig):
    name = "rakan.leave"

    def ready(self) -> None:
        from rakan.leave.defaults import create_default_leave_types
        from rakan.leave.selectors import can_read_attachment
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose

        post_migrate.connect(create_default_leave_types, sender=self)
        register_access_rule(FilePurpose.LEAVE_ATTACHMENT, can_read_attachment)
