from django.apps import AppConfig


class PayslipsConfig(AppConfig):
    name = "rakan.payslips"

    def ready(self) -> None:
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose
        from rakan.payslips.selectors import can_read_payslip_pdf

        register_access_rule(FilePurpose.PAYSLIP, can_read_payslip_pdf)
