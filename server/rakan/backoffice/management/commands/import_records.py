from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from rakan.backoffice.imports.importer import Importer, ImportReport, RowChange
from rakan.backoffice.imports.registry import IMPORTER_CLASSES_BY_KIND
from rakan.backoffice.imports.services import apply_import, preview_import, read_import_file
from rakan.core.errors import DomainError


def import_file(importer_class: type[Importer], path: Path, *, is_dry_run: bool) -> ImportReport:
    importer = importer_class()
    with path.open("rb") as file:
        table = read_import_file(importer=importer, file=file)
    if is_dry_run:
        return preview_import(importer=importer, table=table)
    return apply_import(importer_class=importer_class, table=table, file_name=path.name, actor=None)


def format_change(change: RowChange) -> str:
    values = "; ".join(
        f"{field.label}: {field.new_value}"
        if change.is_new
        else f"{field.label}: {field.old_value or '(blank)'} -> {field.new_value}"
        for field in change.fields
    )
    return f"{'Create' if change.is_new else 'Change'} {change.label} ({values})"


class Command(BaseCommand):
    help = "Import a CSV or XLSX file. Every row is saved, or none."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("kind", choices=IMPORTER_CLASSES_BY_KIND)
        parser.add_argument("file", type=Path)
        parser.add_argument(
            "--dry-run", action="store_true", help="List the changes; save nothing."
        )

    def handle(self, *, kind: str, file: Path, dry_run: bool, **options: Any) -> None:
        try:
            report = import_file(IMPORTER_CLASSES_BY_KIND[kind], file, is_dry_run=dry_run)
        except (DomainError, OSError) as error:
            raise CommandError(f"{error}. Nothing was imported.") from error
        for heading in report.ignored_headings:
            self.stderr.write(f"Ignored the column “{heading}”.")
        for warning in report.warnings:
            self.stderr.write(warning)
        for row_number, column, message in report.errors:
            self.stderr.write(f"Row {row_number}{column and f', column {column}'}: {message}")
        if report.errors:
            raise CommandError(f"Error count: {len(report.errors)}. Nothing was imported.")
        if dry_run:
            for change in report.changes:
                self.stdout.write(format_change(change))
        self.stdout.write(
            f"{'Dry run: ' if dry_run else ''}{report.created_count} created, "
            f"{report.changed_count} changed, {report.unchanged_count} unchanged."
        )
