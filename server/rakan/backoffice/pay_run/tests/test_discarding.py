from datetime import timedelta

import pytest

from rakan.backoffice.pay_run.tests.support import post_to_pay_run, review_export, upload_archive
from rakan.media.tests.samples import PDF_CONTENT
from rakan.payslips.models import PayRun, PayRunPdf
from rakan.payslips.tasks import delete_abandoned_pay_runs

pytestmark = pytest.mark.usefixtures("create_staff")


def test_discarded_run_leaves_nothing(backoffice_client):
    review_export(backoffice_client)
    upload_archive(backoffice_client, {"123.pdf": PDF_CONTENT})

    post_to_pay_run(backoffice_client, "discard/")

    assert (PayRun.objects.count(), PayRunPdf.objects.count()) == (0, 0)


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_abandoned_run_writes_no_file_and_expires_after_a_day(
    backoffice_client, settings, time_machine, hours, expected_count
):
    review_export(backoffice_client)
    upload_archive(backoffice_client, {"123.pdf": PDF_CONTENT})

    time_machine.shift(timedelta(hours=hours))
    delete_abandoned_pay_runs()

    assert not settings.MEDIA_ROOT.exists()
    assert (PayRun.objects.count(), PayRunPdf.objects.count()) == (expected_count, expected_count)
