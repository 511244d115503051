from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "rakan.accounts"
    verbose_name = "People"
