from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db import models
from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Subquery, Value, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from rakan.accounts.models import AccountEmail, AccountEmailKind, Employee, Role
from rakan.attendance.models import Shift

HAS_NO_PASSWORD = Q(password="") | Q(password__startswith=UNUSABLE_PASSWORD_PREFIX)


class AccountState(models.TextChoices):
    NOT_INVITED = "not_invited", "Not invited"
    SENDING = "sending", "Sending"
    RETRYING = "retrying", "Retrying e-mail"
    FAILED = "failed", "E-mail failed"
    INVITED = "invited", "Invited"
    EXPIRED = "expired", "Invitation expired"
    ONE_TIME_PASSWORD = "one_time_password", "One-time password"
    PASSWORD_SET = "password_set", "Password set"
    SIGNED_IN = "signed_in", "Signed in"
    DEACTIVATED = "deactivated", "Deactivated"


def build_account_state() -> Case:
    """Build the expression that gives an Employee row's AccountState."""
    link_cutoff = timezone.now() - timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT)
    invitation_states = (
        AccountEmail.objects.filter(
            employee=OuterRef("id"), address=OuterRef("email"), kind=AccountEmailKind.INVITATION
        )
        .order_by("-created_at")
        .values(
            state=Case(
                When(sent_at__gte=link_cutoff, then=Value(AccountState.INVITED)),
                When(sent_at__lt=link_cutoff, then=Value(AccountState.EXPIRED)),
                When(next_attempt_at=None, then=Value(AccountState.FAILED)),
                When(attempt_count=0, then=Value(AccountState.SENDING)),
                default=Value(AccountState.RETRYING),
            )
        )
    )
    return Case(
        When(is_active=False, then=Value(AccountState.DEACTIVATED)),
        When(
            HAS_NO_PASSWORD,
            then=Coalesce(Subquery(invitation_states[:1]), Value(AccountState.NOT_INVITED)),
        ),
        When(must_change_password=True, then=Value(AccountState.ONE_TIME_PASSWORD)),
        When(last_login=None, then=Value(AccountState.PASSWORD_SET)),
        default=Value(AccountState.SIGNED_IN),
    )


def filter_by_account_state(
    employees: QuerySet[Employee], *states: AccountState | str
) -> QuerySet[Employee]:
    return employees.alias(current_state=build_account_state()).filter(current_state__in=states)


def filter_invitable_employees(employees: QuerySet[Employee]) -> QuerySet[Employee]:
    """Keep the active employees who have no password and no invitation waiting to be sent."""
    return filter_by_account_state(
        employees,
        AccountState.NOT_INVITED,
        AccountState.FAILED,
        AccountState.INVITED,
        AccountState.EXPIRED,
    )


def filter_without_own_password(employees: QuerySet[Employee]) -> QuerySet[Employee]:
    return employees.filter(HAS_NO_PASSWORD | Q(must_change_password=True), is_active=True)


def filter_without_manager(employees: QuerySet[Employee]) -> QuerySet[Employee]:
    """Keep the active employees whose requests go to the admins. An admin needs no manager."""
    return employees.filter(Q(manager=None) | Q(manager__is_active=False), is_active=True).exclude(
        role=Role.ADMIN
    )


def filter_without_home_site(employees: QuerySet[Employee]) -> QuerySet[Employee]:
    return employees.filter(site=None, is_active=True)


def filter_without_shifts_next_week(employees: QuerySet[Employee]) -> QuerySet[Employee]:
    today = timezone.localdate()
    monday = today + timedelta(days=7 - today.weekday())
    shifts = Shift.objects.filter(
        employee=OuterRef("id"), date__range=(monday, monday + timedelta(days=6))
    )
    return employees.filter(~Exists(shifts), is_active=True)
