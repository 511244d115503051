from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.views import APIView

from rakan.accounts.authentication import get_employee
from rakan.accounts.permissions import IsEmployee, require_admin


class IsAdminOrReadOnly(IsEmployee):
    """Answers 403 to any write by a non-admin, before the body or the method is examined."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        if not super().has_permission(request, view):
            return False
        if request.method not in SAFE_METHODS:
            require_admin(get_employee(request))
        return True
