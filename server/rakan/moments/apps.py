from django.apps import AppConfig


class MomentsConfig(AppConfig):
    name = "rakan.moments"

    def ready(self) -> None:
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose
        from rakan.moments.selectors import can_read_post_photo

        register_access_rule(FilePurpose.MOMENT, can_read_post_photo)
