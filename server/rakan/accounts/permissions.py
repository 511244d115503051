from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from rakan.accounts.models import Employee
from rakan.core.errors import ForbiddenError

if TYPE_CHECKING:
    from rest_framework.views import APIView


def require_own_password(employee: Employee) -> None:
    if employee.must_change_password:
        raise ForbiddenError("password_change_required", "The one-time password must be changed")


def require_admin(employee: Employee) -> None:
    if not employee.is_admin:
        raise ForbiddenError("forbidden", "This action requires the admin role")


class IsEmployee(BasePermission):
    """The default permission: signed in, and not with a one-time password."""

    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not isinstance(request.user, Employee):
            return False
        require_own_password(request.user)
        return True
