from django.apps import AppConfig
from django.db.models.signals import post_migrate


class CompanyConfig(AppConfig):
    name = "rakan.company"

    def ready(self) -> None:
        from rakan.company.defaults import create_default_records

        post_migrate.connect(create_default_records, sender=self)
