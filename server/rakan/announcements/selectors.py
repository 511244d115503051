from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_employees
from rakan.announcements.models import Announcement, ReadReceipt
from rakan.media.models import MediaFile


def build_is_read_condition(employee_id: UUID) -> Exists:
    return Exists(ReadReceipt.objects.filter(announcement=OuterRef("pk"), employee_id=employee_id))


def list_announcements(*, viewer: Employee) -> QuerySet[Announcement]:
    return Announcement.objects.select_related("author").annotate(
        is_read=build_is_read_condition(viewer.id)
    )


def list_employees_who_have_not_read(announcement: Announcement) -> QuerySet[Employee]:
    return (
        list_active_employees()
        .exclude(read_receipts__announcement=announcement)
        .order_by("dept", "name")
    )


def can_read_announcement_image(employee: Employee, file: MediaFile) -> bool:
    return file.announcements.exists()
