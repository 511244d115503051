from django.apps import AppConfig


class HandbookConfig(AppConfig):
    name = "rakan.handbook"

    def ready(self) -> None:
        from rakan.handbook.selectors import can_read_document_file
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose

        register_access_rule(FilePurpose.HANDBOOK, can_read_document_file)
