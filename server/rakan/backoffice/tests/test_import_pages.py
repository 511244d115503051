import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError, call_command

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import EmployeeFactory
from rakan.backoffice.imports.registry import IMPORTER_CLASSES_BY_KIND
from rakan.backoffice.tests.import_helpers import (
    SAMPLE_DIRECTORY,
    import_content,
    import_samples,
    read_sample,
)
from rakan.company.models import Site
from rakan.company.tests.factories import SiteFactory

pytestmark = pytest.mark.django_db


def upload_content(client, kind, content):
    file = SimpleUploadedFile("staff.csv", content.encode())
    return client.post(f"/admin/imports/{kind}/", {"file": file})


def confirm_preview(client, preview):
    data = {"table": preview.context["encoded_table"]}
    return client.post(preview.request["PATH_INFO"], data, follow=True)


def test_preview_saves_nothing(backoffice_client):
    response = upload_content(backoffice_client, "sites", read_sample("sites"))

    assert "Import 3 rows" in response.text
    assert not Site.objects.exists()


def test_confirmed_preview_is_imported(backoffice_client):
    preview = upload_content(backoffice_client, "sites", read_sample("sites"))

    response = confirm_preview(backoffice_client, preview)

    assert "Imported staff.csv: 3 created, 0 changed." in response.text


def test_confirmation_checks_the_rows_again(backoffice_client):
    content = "employee_number,name,email,dept\n1,Ali,ali@x.my,Sales"
    preview = upload_content(backoffice_client, "employees", content)
    EmployeeFactory(name="Siti", email="ali@x.my")

    response = confirm_preview(backoffice_client, preview)

    assert "Siti already has this e-mail address." in response.text


def test_altered_preview_is_refused(backoffice_client):
    response = backoffice_client.post("/admin/imports/sites/", {"table": "altered"}, follow=True)

    assert "Upload the file again." in response.text


def test_file_with_errors_cannot_be_confirmed(backoffice_client):
    response = upload_content(backoffice_client, "sites", "name,lat,lng\nHQ,north,101")

    assert "“north” is not a number." in response.text
    assert 'name="table"' not in response.text


def test_unreadable_file_is_explained_beside_the_field(backoffice_client):
    response = upload_content(backoffice_client, "sites", "PK broken")

    assert response.context["form"].errors["file"] == [
        "The file is damaged or is not an Excel workbook (.xlsx)."
    ]


def test_preview_warns_when_every_date_could_be_month_first(backoffice_client):
    content = "date,name\n01/01/2027,New Year\n05/01/2027,Labour Day\n2027-08-31,National Day"

    response = upload_content(backoffice_client, "holidays", content)

    assert "In the column date, “05/01/2027” is read as 5 January 2027, not 1 May." in response.text


@pytest.mark.parametrize("dates", [("05/01/2027", "31/08/2027"), ("01/01/2027", "1 May 2027")])
def test_preview_does_not_warn_about_unambiguous_dates(backoffice_client, dates):
    content = "date,name\n{},First\n{},Second".format(*dates)

    assert upload_content(backoffice_client, "holidays", content).context["report"].warnings == []


def test_markup_in_a_cell_stays_text(backoffice_client):
    response = upload_content(backoffice_client, "sites", "name,lat,lng\n<b>HQ</b>,3,101")

    assert "&lt;b&gt;HQ&lt;/b&gt;" in response.text


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@pytest.mark.parametrize("kind", IMPORTER_CLASSES_BY_KIND)
def test_template_imports_without_errors(backoffice_client, kind, file_format):
    SiteFactory(name="Bangsar South HQ")
    EmployeeFactory(employee_number="00123")

    template = backoffice_client.get(f"/admin/imports/{kind}/template.{file_format}")

    assert import_content(kind, template.getvalue()).errors == []


@pytest.mark.parametrize(
    ("kind", "model", "url"),
    [("sites", Site, "/admin/company/site/"), ("employees", Employee, "/admin/accounts/employee/")],
)
def test_downloaded_records_import_as_unchanged(backoffice_client, kind, model, url):
    import_samples("sites", "employees")
    record_ids = list(model.objects.values_list("id", flat=True))
    data = {"action": "export_selected", "_selected_action": record_ids}

    report = import_content(kind, backoffice_client.post(url, data).getvalue())

    assert (report.unchanged_count, report.ignored_headings) == (len(record_ids), [])


def test_command_imports_the_file():
    call_command("import_records", "sites", SAMPLE_DIRECTORY / "sites.csv", stdout=io.StringIO())

    assert Site.objects.count() == 3


def test_command_dry_run_lists_changes_and_saves_nothing():
    output = io.StringIO()

    call_command(
        "import_records", "sites", SAMPLE_DIRECTORY / "sites.csv", "--dry-run", stdout=output
    )

    assert output.getvalue().endswith("Dry run: 3 created, 0 changed, 0 unchanged.\n")
    assert not Site.objects.exists()


def test_command_fails_and_names_the_row_and_column():
    errors = io.StringIO()

    with pytest.raises(CommandError, match="Nothing was imported"):
        call_command("import_records", "shifts", SAMPLE_DIRECTORY / "shifts.csv", stderr=errors)

    assert errors.getvalue().startswith("Row 2, column employee_number: No employee has the number")


def test_command_reports_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match="No such file"):
        call_command("import_records", "sites", tmp_path / "missing.csv")
