from collections.abc import Collection, Sequence
from uuid import UUID

from rakan.accounts.models import Employee
from rakan.core.errors import InvalidFieldsError
from rakan.media.models import FileKind, FilePurpose, MediaFile


def attach_files(
    *,
    uploader: Employee,
    file_ids: Sequence[UUID],
    purpose: FilePurpose,
    field_name: str,
    allowed_kinds: Collection[FileKind] = tuple(FileKind),
) -> list[MediaFile]:
    """Give the files their `purpose` and return them in the order of `file_ids`, without repeats.

    A file keeps its first purpose, so a private file cannot be republished under a wider rule.
    Call inside the parent record's transaction. Errors are reported on `field_name`.
    """
    unique_ids = list(dict.fromkeys(file_ids))
    files_by_id = (
        MediaFile.objects.select_for_update(no_key=True)
        .filter(uploader=uploader, purpose__in=[FilePurpose.UNATTACHED, purpose])
        .in_bulk(unique_ids)
    )
    if len(files_by_id) != len(unique_ids):
        raise InvalidFieldsError(**{field_name: "file_not_found"})
    files = [files_by_id[file_id] for file_id in unique_ids]
    if any(file.kind not in allowed_kinds for file in files):
        raise InvalidFieldsError(**{field_name: "file_type_not_allowed"})
    MediaFile.objects.filter(id__in=unique_ids).update(purpose=purpose)
    return files
