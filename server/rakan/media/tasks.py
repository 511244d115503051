from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import models, transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from rakan.media.models import MediaFile
from rakan.media.services import delete_files

UNATTACHED_FILE_LIFETIME = timedelta(days=7)


def list_referring_foreign_keys() -> list["models.ForeignKey[MediaFile, MediaFile]"]:
    """Include the join tables of many-to-many fields, but not history tables (no constraint)."""
    return [
        relation.field
        for relation in MediaFile._meta.get_fields(include_hidden=True)
        if isinstance(relation, models.ManyToOneRel)
        and getattr(relation.field, "db_constraint", True)
    ]


def list_expired_files() -> QuerySet[MediaFile]:
    files = MediaFile.objects.filter(created_at__lt=timezone.now() - UNATTACHED_FILE_LIFETIME)
    for foreign_key in list_referring_foreign_keys():
        parents = foreign_key.model._base_manager.filter(**{foreign_key.name: OuterRef("pk")})
        files = files.filter(~Exists(parents))
    return files


@transaction.atomic
def delete_expired_file(file_id: UUID) -> None:
    is_locked = MediaFile.objects.select_for_update().filter(id=file_id).exists()
    # A second statement, so that it sees a parent that was committed while the lock was awaited.
    if is_locked and list_expired_files().filter(id=file_id).exists():
        delete_files(file_ids=[file_id])


@shared_task
def delete_unattached_files() -> None:
    """Delete the files older than UNATTACHED_FILE_LIFETIME that no record refers to."""
    for file_id in list_expired_files().values_list("id", flat=True):
        delete_expired_file(file_id)
