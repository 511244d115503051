"""Django discovers this package; importing a module registers its pages."""

from rakan.leave.admin import balances, leave_types, requests

__all__ = ["balances", "leave_types", "requests"]
