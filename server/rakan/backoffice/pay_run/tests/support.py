import io
import zipfile

from django.core.files.uploadedfile import SimpleUploadedFile

from rakan.payslips.models import PayRun, Payslip

HEADER = "Staff ID,Name,Basic,OT,Gross Pay,EPF,Total Deductions,Nett Pay,EPF\n"
AISYAH_ROW = '123,Aisyah,"3,000.00",200,"3,200.00",(352.00),(352.00),"2,848.00",416\n'
KUMAR_ROW = "00456,Kumar,2000,-,2000,220,220,1780,260\n"
TOTAL_ROW = ",Grand Total,5000,200,5200,572,572,4628,676\n"
EXPORT = f"Seri Maju payroll\n\n{HEADER}{AISYAH_ROW}{KUMAR_ROW}{TOTAL_ROW}Printed by Aina\n"


def upload_export(client, text=EXPORT, **changes):
    file = SimpleUploadedFile("payroll.csv", text.encode())
    data = {"period": "2027-02-01", "file": file, **changes}
    return client.post("/admin/pay-run/", data, follow=True)


def confirm_columns(client, response, **changes):
    data = {
        field.html_name: field.value()
        for form in response.context["column_forms"]
        for field in form
    }
    return client.post(response.request["PATH_INFO"], data | changes, follow=True)


def review_export(client, text=EXPORT, **changes):
    response = upload_export(client, text, **changes)
    return confirm_columns(client, response) if "column_forms" in response.context else response


def post_to_pay_run(client, path="", data=None):
    return client.post(f"/admin/pay-run/{PayRun.objects.get().id}/{path}", data, follow=True)


def upload_archive(client, contents_by_name):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as zip_file:
        for name, content in contents_by_name.items():
            zip_file.writestr(name, content)
    file = SimpleUploadedFile("payslips.zip", output.getvalue())
    return post_to_pay_run(client, data={"archive_file": file})


def list_published(*field_names):
    payslips = Payslip.objects.filter(status="published").order_by("employee__employee_number")
    return list(payslips.values_list(*field_names))
