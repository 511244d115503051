"""What `check_deployment` verifies through nginx. Each docstring is a line of its report."""

import io
import json
import re
import zipfile
from contextlib import closing

import httpx
import psycopg
from django.utils import timezone

from dev.deployment.expectations import expect_equal, verify_logs
from dev.deployment.installation import ADMIN_EMAIL, PASSWORD, STAFF_EMAILS, Installation
from dev.deployment.phone import PRIVATE_TEXT, Phone, build_clock_event, build_message, create_pdf
from dev.deployment.processes import wait_until
from rakan.backoffice.pay_run.archive import MAX_ARCHIVE_SIZE, MAX_PDF_SIZE
from rakan.media.services import MAX_FILE_BYTES
from rakan.payslips.models import ColumnRole

SECOND_LOOPBACK_ADDRESS = "127.0.0.2"
ZIP_ENTRY_OVERHEAD_BYTES = 200


def submit_form(
    browser: httpx.Client, path: str, data: dict[str, str], **files: tuple[str, bytes]
) -> str:
    """Open the page at `path`, submit its form, and return the path that it redirects to."""
    browser.get(path).raise_for_status()
    response = browser.post(
        path,
        data={**data, "csrfmiddlewaretoken": browser.cookies["csrftoken"]},
        files=files,
        headers={"Origin": str(browser.base_url).rstrip("/")},
    )
    expect_equal(f"Status of POST {path}", response.status_code, 302)
    return response.headers["Location"]


def sign_in_to_backoffice(browser: httpx.Client) -> None:
    submit_form(browser, "/admin/login/", {"username": ADMIN_EMAIL, "password": PASSWORD})


def verify_tls(installation: Installation) -> None:
    """`check --deploy` is clean, HTTP redirects to HTTPS, and HTTPS sends HSTS"""
    installation.run_script("manage.sh", "check", "--deploy", "--fail-level=WARNING")
    with installation.create_client() as client:
        redirect = client.get(f"{installation.proxy.plain_url}/health")
        expect_equal("Redirect", redirect.headers["Location"], "https://127.0.0.1/health")
        expect_equal("HSTS", "Strict-Transport-Security" in client.get("/health").headers, True)


def verify_clocking(installation: Installation) -> None:
    """An employee signs in, clocks in and clocks out"""
    with closing(Phone(installation, STAFF_EMAILS[0])) as phone:
        phone.post("/clock-events", build_clock_event("in"))
        clock_out = phone.post("/clock-events", build_clock_event("out"))
        last_event_id = phone.get("/home")["attendance"]["lastClockEventId"]
        expect_equal("Last clock event", last_event_id, clock_out["id"])


def verify_media(installation: Installation) -> None:
    """A 25 MB file uploads, and nginx sends it to its owner only; a larger one is refused"""
    content = create_pdf(MAX_FILE_BYTES)
    with (
        closing(Phone(installation, STAFF_EMAILS[0])) as owner,
        closing(Phone(installation, STAFF_EMAILS[1])) as colleague,
        installation.create_client() as anonymous_client,
    ):
        url = owner.upload_file("large.pdf", content)
        download = owner.http.get(url).raise_for_status()
        expect_equal("The download equals the upload", download.content == content, True)
        expected_headers = {
            # Django does not serve ranges, so this header shows that nginx sent the file.
            "Accept-Ranges": "bytes",
            "Cache-Control": "private, no-store",
            "Content-Type": "application/pdf",
            "X-Content-Type-Options": "nosniff",
        }
        for name, expected_value in expected_headers.items():
            expect_equal(name, download.headers.get(name), expected_value)
        expect_equal("Colleague's download", colleague.http.get(url).status_code, 404)
        expect_equal("Anonymous download", anonymous_client.get(url).status_code, 401)
        [(stored_name,)] = installation.postgres.fetch_rows("SELECT content FROM media_mediafile")
        direct_download = owner.http.get(f"/protected-media/{stored_name}")
        expect_equal("Direct download", direct_download.status_code, 404)
    with httpx.Client(verify=installation.proxy.create_ssl_context(), trust_env=False) as client:
        refusal = client.post(f"{installation.proxy.url}/media", content=content * 2)
    expect_equal("Error code of 50 MB", refusal.json()["code"], "file_too_large")


def verify_chat(installation: Installation) -> None:
    """A chat message and its notification from the worker arrive over WSS"""
    with (
        closing(Phone(installation, STAFF_EMAILS[0])) as sender,
        closing(Phone(installation, STAFF_EMAILS[1])) as recipient,
    ):
        recipient.connect_socket()
        message = build_message(sender.create_channel(recipient))
        sender.send_message(message)
        wait_until(lambda: recipient.messages and recipient.notifications, "both events arrive")
        expect_equal("Received message", recipient.messages[0]["id"], message["id"])


def verify_backoffice(installation: Installation) -> None:
    """The first admin signs in to the back office, and its static files load"""
    with installation.create_client() as browser:
        sign_in_to_backoffice(browser)
        static_paths = re.findall(r'"(/static/[^"]+)"', browser.get("/admin/").text)
        expect_equal(
            "The stylesheet is linked", "/static/rakan/backoffice.css" in static_paths, True
        )
        for path in static_paths:
            expect_equal(f"Status of {path}", browser.get(path).status_code, 200)


def verify_pay_run_archive(installation: Installation) -> None:
    """A pay run accepts a ZIP of 100 MB"""
    pdf_count = MAX_ARCHIVE_SIZE // MAX_PDF_SIZE
    archive = io.BytesIO()
    with zipfile.ZipFile(archive, "w") as zip_file:
        for index in range(pdf_count):
            zip_file.writestr(f"{index}.pdf", create_pdf(MAX_PDF_SIZE - ZIP_ENTRY_OVERHEAD_BYTES))
    pay_run = {"period": timezone.localdate().replace(day=1).isoformat(), "title": "Salary"}
    columns = {
        "0-role": ColumnRole.EMPLOYEE_NUMBER.value,
        "1-role": ColumnRole.EARNING.value,
        "1-label": "Basic",
        "2-role": ColumnRole.GROSS.value,
        "3-role": ColumnRole.NET.value,
    }
    with installation.create_client() as browser:
        sign_in_to_backoffice(browser)
        export = ("export.csv", b"Staff ID,Basic,Gross Pay,Net Pay\n1,3000,3000,3000\n")
        path = submit_form(browser, "/admin/pay-run/", pay_run, file=export)
        submit_form(browser, f"{path}columns/", columns)
        submit_form(browser, path, {}, archive_file=("payslips.zip", archive.getvalue()))
    stored_pdfs = installation.postgres.fetch_rows("SELECT name FROM payslips_payrunpdf")
    expect_equal("Stored PDF count", len(stored_pdfs), pdf_count)


def verify_sign_in_limit(installation: Installation) -> None:
    """The sign-in limit counts the client's real address and ignores a forged one"""

    def sign_in(client: httpx.Client, password: str, forged_address: str) -> int:
        headers = dict.fromkeys(("X-Forwarded-For", "X_Forwarded_For", "X-Real-IP"), forged_address)
        credentials = {"email": STAFF_EMAILS[2], "password": password}
        return client.post("/auth/login", json=credentials, headers=headers).status_code

    with installation.create_client(SECOND_LOOPBACK_ADDRESS) as client:
        for index in range(5):
            sign_in(client, "wrong-password", f"203.0.113.{index}")
        expect_equal("Status after 5 failures", sign_in(client, PASSWORD, "203.0.113.9"), 429)
    with installation.create_client() as client:
        status_code = sign_in(client, PASSWORD, SECOND_LOOPBACK_ADDRESS)
        expect_equal("Status from another address", status_code, 200)
    addresses = installation.postgres.fetch_rows("SELECT host(ip_address) FROM axes_accessattempt")
    expect_equal("Counted addresses", addresses, [(SECOND_LOOPBACK_ADDRESS,)])


def verify_request_id(installation: Installation) -> None:
    """One request id links the response to the logs of nginx, Django and the worker"""
    with closing(Phone(installation, STAFF_EMAILS[3])) as phone:
        response = phone.http.post("/clock-events", json=build_clock_event("in"))

    def is_logged(log_name: str) -> bool:
        lines = installation.read_logs()[log_name].splitlines(keepends=True)
        request_ids = [json.loads(line).get("request_id") for line in lines if line.endswith("}\n")]
        return response.headers["X-Request-Id"] in request_ids

    log_names = ("nginx-access", "rakan-web", "rakan-worker")
    wait_until(lambda: all(map(is_logged, log_names)), "every log has the request id")


def verify_log_privacy(installation: Installation) -> None:
    """Logs are JSON and hold no token, password, typed text or coordinate, also after errors"""
    with closing(Phone(installation, STAFF_EMAILS[4])) as phone:
        phone.http.post("/auth/forgot", json={"email": phone.email}).raise_for_status()
        [link] = re.findall(r"https://\S+", installation.wait_for_email(phone.email))
        phone.http.get(link, follow_redirects=True).raise_for_status()
        expect_equal("Status without a CSRF token", phone.http.post(link).status_code, 403)
        phone.get(f"/employees?search={PRIVATE_TEXT}")

        # PostgreSQL's message for a violated constraint quotes the whole row.
        with psycopg.connect(installation.postgres.url) as connection:
            connection.execute("ALTER TABLE attendance_clockevent ADD CHECK (lat < 0) NOT VALID")
        response = phone.http.post("/clock-events", json=build_clock_event("in"))
        expect_equal("Status of the violation", response.status_code, 500)

        installation.web.stop()
        for url in (link, f"/employees?search={PRIVATE_TEXT}"):
            expect_equal("Status without Uvicorn", phone.http.get(url).status_code, 502)
    is_logged = "CheckViolation" in installation.read_logs()["rakan-web"]
    expect_equal("The violation is logged", is_logged, True)
    verify_logs(installation, tokens=[link.rpartition("/")[2]])


DEPLOYMENT_CHECKS = (
    verify_tls,
    verify_clocking,
    verify_media,
    verify_chat,
    verify_backoffice,
    verify_pay_run_archive,
    verify_sign_in_limit,
    verify_request_id,
    # Last, because it breaks clocking and stops Uvicorn.
    verify_log_privacy,
)
