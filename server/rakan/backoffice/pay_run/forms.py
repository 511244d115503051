from django import forms
from django.http import QueryDict

from rakan.backoffice.imports.tables import MAX_FILE_SIZE, MAX_ROW_COUNT, MEGABYTE, normalize_label
from rakan.backoffice.pay_run import archive
from rakan.backoffice.pay_run.mapping import LINE_ROLES, ColumnMapping
from rakan.core.admin_forms import PageForm
from rakan.payslips.forms import PeriodForm
from rakan.payslips.models import MAX_LABEL_LENGTH, ColumnRole


class ExportForm(PeriodForm):
    file = forms.FileField(
        label="Payroll export",
        max_length=255,
        help_text="A CSV or Excel file with one row for each employee, "
        f"up to {MAX_FILE_SIZE // MEGABYTE} MB and {MAX_ROW_COUNT:,} rows.",
        widget=forms.FileInput({"accept": ".csv,.tsv,.txt,.xlsx", "data-max-size": MAX_FILE_SIZE}),
    )


class ArchiveForm(PageForm):
    archive_file = forms.FileField(
        label="ZIP of PDFs",
        help_text="Name each PDF by employee number, as in 00123.pdf. "
        f"Up to {archive.MAX_ARCHIVE_SIZE // MEGABYTE} MB "
        f"({archive.MAX_UNPACKED_SIZE // MEGABYTE} MB unpacked), and "
        f"{archive.MAX_PDF_SIZE // MEGABYTE} MB for one PDF.",
        widget=forms.FileInput({"accept": ".zip", "data-max-size": archive.MAX_ARCHIVE_SIZE}),
    )


class ColumnForm(PageForm):
    role = forms.TypedChoiceField(choices=ColumnRole.choices, coerce=ColumnRole)
    label = forms.CharField(required=False, max_length=MAX_LABEL_LENGTH)

    def __init__(
        self,
        data: QueryDict | None,
        *,
        prefix: str,
        mapping: ColumnMapping,
        sample: str,
        is_new: bool,
    ) -> None:
        """`is_new` marks a heading that earlier exports did not have."""
        super().__init__(
            data, prefix=prefix, initial={"role": mapping.role, "label": mapping.label}
        )
        self.heading = mapping.heading
        self.sample = sample
        self.is_new = is_new
        self.fields["role"].widget.attrs["aria-label"] = f"Meaning of {self.heading}"
        self.fields["label"].widget.attrs["aria-label"] = f"Name of {self.heading}"

    def clean(self) -> None:
        label = " ".join(self.cleaned_data.get("label", "").split())
        if self.cleaned_data.get("role") in LINE_ROLES and not normalize_label(label):
            raise forms.ValidationError({"label": "Name this line."})
        self.cleaned_data["label"] = label

    def get_mapping(self) -> ColumnMapping:
        return ColumnMapping(self.heading, **self.cleaned_data)
