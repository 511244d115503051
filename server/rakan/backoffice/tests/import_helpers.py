import io
from pathlib import Path

import openpyxl

from rakan.backoffice.imports.registry import IMPORTER_CLASSES_BY_KIND
from rakan.backoffice.imports.services import apply_import, read_import_file

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def read_sample(kind):
    return (SAMPLE_DIRECTORY / f"{kind}.csv").read_text(encoding="utf-8")


def create_workbook(*rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    file = io.BytesIO()
    workbook.save(file)
    return file.getvalue()


def import_content(kind, content, *, actor=None):
    """Import `content`, which is text or bytes, and return the report."""
    importer_class = IMPORTER_CLASSES_BY_KIND[kind]
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    table = read_import_file(importer=importer_class(), file=file)
    return apply_import(
        importer_class=importer_class, table=table, file_name="staff.csv", actor=actor
    )


def import_samples(*kinds):
    for kind in kinds:
        assert import_content(kind, read_sample(kind)).errors == []
