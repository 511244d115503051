from argparse import ArgumentParser
from contextlib import ExitStack
from typing import Any

from django.core.management import BaseCommand

from dev.deployment.durability import verify_backup, verify_notifications, verify_writes
from dev.deployment.expectations import verify_logs
from dev.deployment.faults import (
    create_workloads,
    inject_faults,
    restart_idle_postgres,
    run_traffic,
)
from dev.deployment.installation import start_installation


class Command(BaseCommand):
    help = "Kill each service of a private installation during traffic, then restore a backup."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--outage-seconds", type=float, default=5, help="How long each service stays down."
        )

    def handle(self, *args: Any, outage_seconds: float, **options: Any) -> None:
        report = self.stdout.write
        with start_installation() as installation, ExitStack() as stack:
            workloads = create_workloads(installation, stack)
            with run_traffic(workloads) as traffic:
                faults = inject_faults(installation, traffic, outage_seconds=outage_seconds)
                for name, seconds in faults:
                    report(f"Killed {name}: writes and socket events resumed in {seconds:.1f} s")

            verify_writes(installation, workloads)
            round_count = sum(len(workload.claim_ids) for workload in workloads)
            retry_count = sum(workload.failed_attempt_count for workload in workloads)
            report(
                f"Stored exactly once: {round_count} each of clock events, messages and"
                f" reimbursed claims, after {retry_count} failed attempts"
            )
            email_count, repeat_count = verify_notifications(installation, workloads)
            report(f"Delivered every notification: {email_count} e-mails, {repeat_count} repeated")

            seconds = restart_idle_postgres(installation)
            report(f"Restarted an idle PostgreSQL: no request failed, slowest {seconds:.2f} s")

            row_count, file_count = verify_backup(installation)
            verify_writes(installation, workloads)
            report(f"Restored a backup: {row_count} rows and {file_count} files are identical")
            verify_logs(installation)
