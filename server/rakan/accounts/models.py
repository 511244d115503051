from calendar import SATURDAY, SUNDAY
from datetime import date
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Concat, Lower, Upper
from django.utils import timezone
from simple_history.models import HistoricalRecords

from rakan.accounts.placements import Placement, PlacementHistory
from rakan.company.models import Site
from rakan.core.localization import Locale
from rakan.core.models import Record


class Role(models.TextChoices):
    EMPLOYEE = "employee"
    MANAGER = "manager"
    ADMIN = "admin", "HR admin"


class Theme(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


def get_default_weekend_days() -> list[int]:
    return [SATURDAY, SUNDAY]


class EmployeeHistory(HistoricalRecords):
    """Skips a save that writes only excluded fields, such as each sign-in's `last_login`."""

    def post_save(
        self, instance: Any, created: bool, using: str | None = None, **kwargs: Any
    ) -> None:
        update_fields = kwargs.get("update_fields")
        if not update_fields or not update_fields.issubset(self.excluded_fields):
            HistoricalRecords.post_save(self, instance, created, using, **kwargs)


class EmployeeManager(BaseUserManager["Employee"]):
    def get_by_natural_key(self, username: str | None) -> "Employee":
        return self.get(email=(username or "").strip().lower())

    def create_superuser(self, *, email: str, password: str, **fields: str) -> "Employee":
        """Create the first admin, for `manage.py createsuperuser`."""
        employee = self.model(email=email.lower(), role=Role.ADMIN, dept="HR", **fields)
        employee.set_password(password)
        employee.save()
        return employee


class Employee(Record, AbstractBaseUser):
    employee_number = models.CharField(max_length=30, unique=True)
    email = models.EmailField("work e-mail", unique=True)
    name = models.CharField(max_length=120)
    preferred_name = models.CharField(max_length=40, blank=True)
    dept = models.CharField("department", max_length=80)
    role = models.CharField(max_length=10, choices=Role, default=Role.EMPLOYEE)
    manager = models.ForeignKey(
        "self", models.PROTECT, null=True, blank=True, related_name="direct_reports"
    )
    site = models.ForeignKey(
        Site,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="employees",
        verbose_name="home site",
    )
    weekend_days = ArrayField(
        models.PositiveSmallIntegerField(), default=get_default_weekend_days, blank=True
    )  # Values of date.weekday(): Monday is 0.
    # `site` and `weekend_days` are the latest values, which can start on a future date. The earlier
    # ones are on this row, so that get_placement() needs no query.
    earlier_placements = models.JSONField(
        "earlier home site and weekend", default=list, editable=False
    )
    join_date = models.DateField(null=True, blank=True)
    birthday = models.DateField(null=True, blank=True)
    phone = models.CharField(max_length=16, blank=True)
    emergency_contact_name = models.CharField(max_length=120, blank=True)
    emergency_contact_phone = models.CharField(max_length=16, blank=True)
    photo = models.ForeignKey(
        "media.MediaFile", models.SET_NULL, null=True, blank=True, related_name="profiles"
    )
    locale = models.CharField("language", max_length=2, choices=Locale, default=Locale.EN)
    theme = models.CharField(max_length=6, choices=Theme, default=Theme.SYSTEM)
    biometric_enabled = models.BooleanField(default=False)
    must_change_password = models.BooleanField(default=False)
    is_active = models.BooleanField("active", default=True)
    # Stored, because converting three columns of every row takes most of a search's time.
    search_text = models.GeneratedField(
        expression=Upper(
            Concat("name", models.Value("\n"), "preferred_name", models.Value("\n"), "dept")
        ),
        output_field=models.TextField(),
        db_persist=True,
    )
    history = EmployeeHistory(
        excluded_fields=[
            "password",
            "last_login",
            "photo",
            "theme",
            "biometric_enabled",
            "search_text",
        ]
    )

    objects: ClassVar[EmployeeManager] = EmployeeManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS: ClassVar[list[str]] = ["name", "employee_number"]

    class Meta:
        indexes = (
            models.Index(fields=("name",), name="employee_name"),
            models.Index(
                fields=("dept", "name", "id"),
                condition=models.Q(is_active=True),
                name="employee_active_dept",
            ),
            # A search reads this index alone, and not the table's much wider rows.
            models.Index(
                fields=("name", "id"),
                include=("dept", "photo", "search_text"),
                condition=models.Q(is_active=True),
                name="employee_directory",
            ),
            models.Index(fields=("role",), name="employee_role"),
            models.Index(
                fields=("id",), condition=models.Q(is_active=False), name="employee_inactive"
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="lower_case_email"
            ),
            models.CheckConstraint(
                condition=~models.Q(manager=models.F("id")),
                name="not_own_manager",
                violation_error_message="An employee cannot be their own manager.",
            ),
        )

    def __str__(self) -> str:
        return self.name

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def photo_url(self) -> str | None:
        return f"/media/{self.photo_id}" if self.photo_id else None

    def get_latest_placement(self) -> Placement:
        return Placement(self.site_id, self.weekend_days)

    def get_placement_history(self) -> PlacementHistory:
        return PlacementHistory.from_stored(self.earlier_placements, self.get_latest_placement())

    def set_placement_history(self, history: PlacementHistory) -> None:
        self.site_id, self.weekend_days = history.get_placement(date.max)
        self.earlier_placements = history.serialize_earlier_placements()

    def get_placement(self, day: date) -> Placement:
        """Return the home site and weekend days in force on `day`."""
        if not self.earlier_placements:
            return self.get_latest_placement()
        return self.get_placement_history().get_placement(day)

    # Django admin calls the members below. The role is the only permission.

    @property
    def is_staff(self) -> bool:
        return self.is_active and self.is_admin

    def get_full_name(self) -> str:
        return self.name

    def has_perm(self, perm: str, obj: object = None) -> bool:
        return self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_staff


class DeviceSessionQuerySet(models.QuerySet["DeviceSession"]):
    def filter_live(self) -> "DeviceSessionQuerySet":
        return self.filter(expires_at__gt=timezone.now(), employee__is_active=True)


class DeviceSession(Record):
    """One sign-in on one phone. Deleting the row revokes its tokens, socket room and push token."""

    employee = models.ForeignKey(Employee, models.CASCADE, related_name="device_sessions")
    expires_at = models.DateTimeField()

    objects = DeviceSessionQuerySet.as_manager()

    def __str__(self) -> str:
        return f"Device session {self.id}"


class AccountEmailKind(models.TextChoices):
    PASSWORD_RESET = "password_reset"
    INVITATION = "invitation"
    ACCESS_CHANGED = "access_changed"


class AccountEmail(Record):
    """An outbox row: the e-mail is sent even if Redis or SMTP is down when it is requested."""

    employee = models.ForeignKey(Employee, models.CASCADE, related_name="account_emails")
    kind = models.CharField(max_length=20, choices=AccountEmailKind)
    address = models.EmailField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # Null once the e-mail is sent or abandoned.
    next_attempt_at = models.DateTimeField(null=True, default=timezone.now, db_index=True)
    sent_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"{self.get_kind_display()} to {self.address}"
