from argparse import ArgumentParser
from typing import Any

from django.core.management import BaseCommand

from dev.deployment.deployment_checks import DEPLOYMENT_CHECKS
from dev.deployment.installation import start_installation


class Command(BaseCommand):
    help = "Run the configuration in deploy/ on loopback, and use it over HTTPS and WSS."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--install",
            action="store_true",
            help="Install only the main dependency group into a new virtual environment.",
        )

    def handle(self, *args: Any, install: bool, **options: Any) -> None:
        with start_installation(installs_packages=install) as installation:
            for verify in DEPLOYMENT_CHECKS:
                verify(installation)
                self.stdout.write(f"Passed: {verify.__doc__}")
