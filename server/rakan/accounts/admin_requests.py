from django.core.exceptions import PermissionDenied
from django.http import HttpRequest

from rakan.accounts.models import Employee


def get_signed_in_admin(request: HttpRequest) -> Employee:
    """Return the user of a back-office request, typed as an Employee."""
    if not isinstance(request.user, Employee) or not request.user.is_staff:
        raise PermissionDenied
    return request.user
