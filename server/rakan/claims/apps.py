from django.apps import AppConfig


class ClaimsConfig(AppConfig):
    name = "rakan.claims"

    def ready(self) -> None:
        from rakan.claims.selectors import can_read_receipt
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose

        register_access_rule(FilePurpose.RECEIPT, can_read_receipt)
