from datetime import timedelta
from pathlib import Path

from django.utils import timezone

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.media.models import FilePurpose, MediaFile
from rakan.media.tasks import delete_expired_file, delete_unattached_files
from rakan.media.tests.factories import MediaFileFactory


def create_file(*, age, **attributes):
    return MediaFileFactory(created_at=timezone.now() - age, **attributes)


def test_unattached_file_is_deleted_from_storage_after_7_days(
    db, django_capture_on_commit_callbacks
):
    file = create_file(age=timedelta(days=7, minutes=1))
    paths = [Path(file.content.path), Path(file.thumbnail.path)]

    with django_capture_on_commit_callbacks(execute=True):
        delete_unattached_files()

    assert not MediaFile.objects.exists()
    assert [path.exists() for path in paths] == [False, False]


def test_unattached_file_is_kept_for_7_days(db):
    create_file(age=timedelta(days=6, hours=23))

    delete_unattached_files()

    assert MediaFile.objects.count() == 1


def test_file_that_a_record_refers_to_is_kept(db):
    EmployeeFactory(photo=create_file(age=timedelta(days=400)))

    delete_unattached_files()

    assert MediaFile.objects.count() == 1


def test_file_whose_parent_dropped_it_is_deleted(db):
    create_file(age=timedelta(days=8), purpose=FilePurpose.PROFILE_PHOTO)

    delete_unattached_files()

    assert not MediaFile.objects.exists()


def test_file_attached_after_it_was_listed_is_kept(db):
    file = create_file(age=timedelta(days=8))
    EmployeeFactory(photo=file)

    delete_expired_file(file.id)

    assert MediaFile.objects.count() == 1
