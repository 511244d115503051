from django.apps import AppConfig


class AnnouncementsConfig(AppConfig):
    name = "rakan.announcements"

    def ready(self) -> None:
        from rakan.announcements.selectors import can_read_announcement_image
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose

        register_access_rule(FilePurpose.ANNOUNCEMENT, can_read_announcement_image)
