"""Django discovers this package; importing a module registers its pages."""

from django.contrib import admin
from django.contrib.auth import admin as auth_admin
from django.contrib.auth.models import Group

from rakan.backoffice.admin import company, employees
from rakan.backoffice.holidays import admin as holidays

__all__ = ["auth_admin", "company", "employees", "holidays"]

# The role is the only permission, so the groups that auth_admin registers have no use.
admin.site.unregister(Group)
