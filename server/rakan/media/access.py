"""Access to a file follows its parent record. Each feature registers its rule in `ready()`."""

from collections.abc import Callable

from rakan.accounts.models import Employee
from rakan.media.models import FilePurpose, MediaFile

AccessRule = Callable[[Employee, MediaFile], bool]

access_rules: dict[str, AccessRule] = {
    FilePurpose.UNATTACHED: lambda employee, file: file.uploader_id == employee.id,
    FilePurpose.PROFILE_PHOTO: lambda employee, file: file.profiles.exists(),
}


def register_access_rule(purpose: FilePurpose, rule: AccessRule) -> None:
    access_rules[purpose] = rule


def can_read_file(*, employee: Employee, file: MediaFile) -> bool:
    return access_rules[file.purpose](employee, file)
