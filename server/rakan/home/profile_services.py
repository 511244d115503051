from typing import Any

from django.core.exceptions import ValidationError
from django.db import transaction

from rakan.accounts.models import Employee
from rakan.accounts.phone_numbers import normalize_phone_number
from rakan.accounts.selectors import lock_employee
from rakan.core.errors import InvalidFieldsError
from rakan.media.attachments import attach_files
from rakan.media.models import FileKind, FilePurpose

PHONE_FIELDS = ("phone", "emergency_contact_phone")


def normalize_phone_fields(changes: dict[str, Any]) -> dict[str, str]:
    numbers, error_codes = {}, {}
    for field_name in changes.keys() & PHONE_FIELDS:
        try:
            numbers[field_name] = normalize_phone_number(changes[field_name])
        except ValidationError as error:
            error_codes[field_name] = str(error.code)
    if error_codes:
        raise InvalidFieldsError(**error_codes)
    return numbers


@transaction.atomic
def update_profile(*, employee: Employee, changes: dict[str, Any]) -> Employee:
    employee = lock_employee(employee.id)
    changes = changes | normalize_phone_fields(changes)
    if changes.get("photo_id"):
        attach_files(
            uploader=employee,
            file_ids=[changes["photo_id"]],
            purpose=FilePurpose.PROFILE_PHOTO,
            field_name="photo_url",
            allowed_kinds=[FileKind.PHOTO],
        )
    for field_name, value in changes.items():
        setattr(employee, field_name, value)
    employee.save(update_fields=changes)
    return employee
